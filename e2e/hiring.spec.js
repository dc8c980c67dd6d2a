import { expect, test } from './support/fixtures';
import { applyToOpportunity, postOpportunity } from './support/hiring';

// The server announces a decision after its 15-second Undo period.
const DECISION_EVENT_TIMEOUT_MS = 40_000;

/** Opens the review of a new opportunity with one application from each of `displayNames`. */
async function openReview({ createUser, openApp }, displayNames, contextOptions) {
  const poster = await createUser({ displayName: 'Ana Costa' });
  const opportunity = await postOpportunity(poster);
  const applicants = await Promise.all(
    displayNames.map((displayName) => createUser({ displayName })),
  );
  for (const applicant of applicants) {
    await applyToOpportunity(applicant, opportunity, { addPosterAsContact: true });
  }
  const page = await openApp(poster, `/opportunities/${opportunity.id}/applicants`, contextOptions);
  await page.getByRole('tab', { name: `New ${displayNames.length}` }).waitFor();
  return { applicants, opportunity, page };
}

async function swipeHorizontally(locator, distance) {
  const box = await locator.boundingBox();
  const devTools = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, offset) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + box.width / 2 + offset, y: box.y + box.height / 2 }],
    });

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= 10; step += 1)
    await dispatchTouch('touchMove', (distance * step) / 10);
  await dispatchTouch('touchEnd', distance);
}

test('an application arrives live, is shortlisted, and the applicant sees the decision', async ({
  createUser,
  openApp,
}) => {
  test.slow();
  const { opportunity, page: posterPage } = await openReview({ createUser, openApp }, []);
  const applicant = await createUser({ displayName: 'Ben Adler' });
  const applicantPage = await openApp(applicant, `/opportunities/${opportunity.id}`);

  await applicantPage.getByRole('button', { name: 'Apply' }).click();
  await applicantPage.getByLabel('Message (optional)').fill('I can start on Monday.');
  await applicantPage.getByRole('button', { name: 'Send application' }).click();
  await expect(applicantPage.getByText('Applied', { exact: true })).toBeVisible();

  await expect(posterPage.getByText('I can start on Monday.')).toBeVisible();
  await posterPage.getByRole('button', { name: 'Shortlist Ben Adler' }).click();
  await expect(posterPage.getByRole('tab', { name: 'Shortlisted 1' })).toBeVisible();

  await expect(applicantPage.getByText('Ana Costa shortlisted you')).toBeVisible({
    timeout: DECISION_EVENT_TIMEOUT_MS,
  });
});

test("a posted request appears in another user's Crew", async ({ createUser, openApp }) => {
  const poster = await createUser();
  const title = `Stills on set ${poster.shortId}`;
  const posterPage = await openApp(poster, '/workspace?segment=hiring');

  await posterPage.getByRole('button', { name: 'Post a request' }).click();
  await posterPage.getByLabel('Title').fill(title);
  await posterPage.getByLabel('Description').fill('One day in Lisbon.');
  await posterPage.getByRole('radio', { name: 'Photographer' }).click();
  await posterPage.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(posterPage.getByRole('button', { name: title })).toBeVisible();

  const readerPage = await openApp(await createUser(), '/workspace?segment=crew');
  await readerPage.getByRole('searchbox').fill(poster.shortId);
  await expect(readerPage.getByRole('button', { name: title })).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a swipe decides with reducedMotion ${reducedMotion}`, async ({ createUser, openApp }) => {
    const { page } = await openReview({ createUser, openApp }, ['Ben Adler', 'Cai Wen'], {
      reducedMotion,
    });

    await swipeHorizontally(page.getByRole('button', { name: /^Cai Wen/ }), 170);
    await expect(page.getByRole('tab', { name: 'Shortlisted 1' })).toBeVisible();
    await swipeHorizontally(page.getByRole('button', { name: /^Ben Adler/ }), -170);

    await expect(page.getByRole('tab', { name: 'Declined 1' })).toBeVisible();
    await expect(page.getByText('All reviewed')).toBeVisible();
  });
}

test('Decline the rest spares the shortlist and a later applicant', async ({
  createUser,
  openApp,
}) => {
  const { opportunity, page } = await openReview({ createUser, openApp }, ['Ben', 'Cai', 'Dev']);
  await page.getByRole('button', { name: 'Shortlist Ben' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Decline the rest' }).click();
  await page.getByText('Decline 2 applicants?').waitFor();

  await applyToOpportunity(await createUser({ displayName: 'Eva' }), opportunity);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Decline 2' }).click();

  await expect(page.getByRole('tab')).toHaveText(['New 1', 'Shortlisted 1', 'Declined 2']);
  await expect(page.getByRole('button', { name: 'Shortlist Eva' })).toBeVisible();
});

test('reviewing an application records no profile view', async ({ createUser, openApp }) => {
  const { applicants, page } = await openReview({ createUser, openApp }, ['Ben Adler']);

  await page.getByRole('button', { name: /^Ben Adler/ }).click();
  await page.getByLabel('Private note').fill('Strong reel');
  await page.getByText('Saved. Only you can see it.').waitFor();

  expect((await applicants[0].api.GET('/network/viewed-me')).items).toEqual([]);
});

test('the poster sends a proposal to a shortlisted applicant', async ({ createUser, openApp }) => {
  const { applicants, page } = await openReview({ createUser, openApp }, ['Ben Adler']);
  await page.getByRole('button', { name: 'Shortlist Ben Adler' }).click();
  await page.getByRole('tab', { name: 'Shortlisted 1' }).click();

  await page.getByRole('button', { name: 'Send proposal' }).click();
  const composer = page.getByRole('dialog', { name: 'New proposal' });
  await composer.getByLabel('Title').fill('A test cut');
  await composer.getByLabel('Message').fill('One paid day next week.');
  await composer.getByRole('button', { name: 'Send proposal' }).click();
  await page.getByText('Proposal sent').waitFor();

  expect((await applicants[0].api.GET('/proposals')).items).toMatchObject([
    { title: 'A test cut' },
  ]);
});
