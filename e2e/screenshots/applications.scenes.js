import { postOpportunity } from '../support/hiring';
import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';
import { findListItem } from './findListItem';

async function openReview({ page, open, user }, isMatch) {
  // Keeps decisions and read marks out of the sample data.
  await stallRequests(page, 'PATCH /applications/*');
  const { id } = await findListItem(user, '/me/opportunities', isMatch);
  await open(`/opportunities/${id}/applicants`, { user });
  return id;
}

/** Opens the tab of `status` and returns the button that opens its first application. */
async function openTab(scene, status) {
  const { page, t, user } = scene;
  const id = await openReview(scene);
  const { applicant } = await findListItem(user, '/opportunities/{id}/applications', undefined, {
    path: { id },
    query: { status },
  });
  await page.getByRole('tab', { name: t(`applications.review.tabs.${status}`) }).click();
  const card = page.getByRole('button').filter({ hasText: applicant.displayName });
  await card.waitFor();
  return card;
}

async function openApplication(scene, status) {
  await (await openTab(scene, status)).click();
  await scene.page.getByLabel(scene.t('applications.note.label')).waitFor();
}

async function openMenu(scene, actionKey) {
  const { page, t } = scene;
  await openTab(scene, 'submitted');
  await page.getByRole('button', { name: t('opportunities.menu.open') }).click();
  if (actionKey) await page.getByRole('button', { name: t(actionKey) }).click();
}

const withLongContent = async (scene) => ({
  ...scene,
  user: await scene.signInUser('maximiliane'),
});

defineScene('applicants', async (scene) => {
  const { page, t } = scene;
  await openTab(scene, 'submitted');
  await page
    .getByLabel(t('applications.decisions.shortlisted.label', { name: 'Lea Novak' }))
    .click();
  await page.getByRole('button', { name: t('common.undo') }).waitFor();
});

defineScene('applicants-swipe', async (scene) => {
  const { mouse } = scene.page;
  const box = await (await openTab(scene, 'submitted')).boundingBox();
  // The card's margin below the button, which would be captured in its dimmed, pressed state.
  const y = box.y + box.height + 8;
  await mouse.move(box.x + 4, y);
  await mouse.down();
  await mouse.move(box.x + 150, y, { steps: 10 });
});

defineScene('applicants-shortlisted', (scene) => openTab(scene, 'shortlisted'));

defineScene('applicants-shortlist-end', async (scene) => {
  const { page, t } = scene;
  await openTab(scene, 'shortlisted');
  await page
    .getByRole('button', { name: t('applications.declineRest.title') })
    .scrollIntoViewIfNeeded();
});

defineScene('applicants-declined-offline', async (scene) => {
  await openTab(scene, 'declined');
  await setOffline(scene.page, true);
});

defineScene('applicants-long', async (scene) => openTab(await withLongContent(scene), 'submitted'));

defineScene('applicants-no-matches', async (scene) => {
  const { page, t } = scene;
  await openReview(scene);
  await page.getByRole('button', { name: t('common.search'), exact: true }).click();
  await page.getByRole('searchbox').fill('underwater');
  await page.getByText(t('applications.review.empty.noMatches.title')).waitFor();
});

defineScene('applicants-menu', (scene) => openMenu(scene));

defineScene('applicants-sort', async (scene) => {
  await openMenu(scene, 'applications.review.sort');
  await scene.page.getByRole('radio').first().waitFor();
});

defineScene('applicants-decline-rest', async (scene) => {
  await openMenu(scene, 'applications.declineRest.title');
  await scene.page.getByRole('alertdialog').waitFor();
});

defineScene('applicants-close-request', async (scene) => {
  await openMenu(scene, 'opportunities.menu.close');
  await scene.page.getByRole('alertdialog').waitFor();
});

defineScene('applicants-all-reviewed', async (scene) => {
  await openReview(scene, ({ applicantSummary }) => applicantSummary.submittedCount === 0);
  await scene.page.getByText(scene.t('applications.review.openShortlist')).waitFor();
});

defineScene('applicants-empty', async (scene) => {
  const user = await scene.createUser();
  const { id } = await postOpportunity(user);
  await openReview({ ...scene, user });
  await scene.page.getByText(scene.t('applications.review.empty.noApplicants.message')).waitFor();
  // Closing sends no event, and removes the opportunity from the Crew scenes.
  await user.api.PATCH('/opportunities/{id}', {
    params: { path: { id } },
    body: { status: 'closed' },
  });
});

defineScene('applicants-loading', async (scene) => {
  await stallRequests(scene.page, 'GET /opportunities/*');
  await stallRequests(scene.page, 'GET /opportunities/*/applications');
  await openReview(scene);
  await scene.page.getByRole('tablist').waitFor();
});

defineScene('applicants-error', async (scene) => {
  await failRequests(scene.page, 'GET /opportunities/*/applications');
  await openReview(scene);
  await scene.page.getByText(scene.t('errors.internal_error')).waitFor();
});

defineScene('application', (scene) => openApplication(scene, 'submitted'));

defineScene('application-shortlisted', (scene) => openApplication(scene, 'shortlisted'));

defineScene('application-long', async (scene) => {
  await openApplication(await withLongContent(scene), 'submitted');
});

defineScene('application-note-failed', async (scene) => {
  const { page, t } = scene;
  await openApplication(scene, 'submitted');
  await failRequests(page, 'PATCH /applications/*');
  await page.getByLabel(t('applications.note.label')).fill('Best reel so far. Ask about the 18th.');
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
});

defineScene('application-withdrawn', async (scene) => {
  const { page, t } = scene;
  await failRequests(page, 'GET /applications/*', 'application_withdrawn');
  await (await openTab(scene, 'submitted')).click();
  await page.getByText(t('applications.detail.unavailable.application_withdrawn')).waitFor();
});

async function openOwnApplications({ page, t, open }) {
  await open('/applications');
  const withdrawButton = page.getByText(t('applications.withdraw.title'), { exact: true }).first();
  await withdrawButton.waitFor();
  return withdrawButton;
}

defineScene('own-applications', openOwnApplications);

defineScene('own-applications-ended', async (scene) => {
  const { page, t } = scene;
  await (await openOwnApplications(scene)).hover();
  await page.mouse.wheel(0, 2000);
  await page.getByText(t('common.noLongerAvailable')).waitFor();
});

defineScene('own-applications-withdraw', async (scene) => {
  await (await openOwnApplications(scene)).click();
  await scene.page.getByRole('alertdialog').waitFor();
});

defineScene('own-applications-empty', async ({ page, t, open, createUser }) => {
  await open('/applications', { user: await createUser() });
  await page.getByText(t('applications.own.emptyTitle')).waitFor();
});
