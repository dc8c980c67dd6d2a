import { screen } from '@testing-library/react-native';

import { renderReview } from '@test/applicantReview';
import { buildApplication, buildApplications } from '@test/fixtures/applications';
import { buildPublicLink } from '@test/fixtures/links';
import { renderApp } from '@test/renderApp';
import { pressButton, pressDialogButton } from '@test/userActions';

async function openFirstApplication(applications) {
  const app = await renderReview(applications);
  await pressButton(applications[0].applicant.displayName);
  return app;
}

function expectPosition(position, displayName) {
  expect(screen.getByRole('heading', { name: position })).toBeOnTheScreen();
  expect(screen.getByText(displayName)).toBeOnTheScreen();
}

test('shows the profile and every link without requesting the profile', async () => {
  const links = [1, 2, 3, 4].map((number) => buildPublicLink({ title: `Reel ${number}` }));
  const { api } = await openFirstApplication([
    buildApplication('Ana', { applicant: { bio: 'Editor in Porto.', links } }),
  ]);

  expect(await screen.findByRole('link', { name: /Reel 4/ })).toBeOnTheScreen();
  expect(screen.getByText('Editor in Porto.')).toBeOnTheScreen();
  expect(api.getRequests('getProfile')).toEqual([]);
});

test('opening an application removes its unread mark', async () => {
  const { api } = await openFirstApplication(buildApplications(2));

  await pressButton('Back');

  expect(screen.getAllByLabelText('Not opened yet')).toHaveLength(1);
  expect(api.records.applications.map(({ viewedAt }) => viewedAt)).toEqual([
    expect.any(String),
    null,
  ]);
});

test('Next continues into the following page', async () => {
  await openFirstApplication(buildApplications(21));
  expectPosition('1 of 21', 'Applicant 1');

  for (let step = 0; step < 20; step += 1) await pressButton('Next applicant');

  expectPosition('21 of 21', 'Applicant 21');
  expect(screen.getByRole('button', { name: 'Next applicant' })).toBeDisabled();
});

test('a decision advances to the next applicant', async () => {
  await openFirstApplication(buildApplications(3));

  await pressButton('Decline Applicant 1');

  expectPosition('2 of 3', 'Applicant 2');
});

test('Undo returns to the applicant', async () => {
  const { api } = await openFirstApplication(buildApplications(3));
  await pressButton('Decline Applicant 1');

  await pressButton('Undo');

  expectPosition('1 of 3', 'Applicant 1');
  expect(api.records.applications[0].status).toBe('submitted');
});

test('Previous returns to a decided applicant that a refetch removed from the list', async () => {
  const { emitEvent } = await openFirstApplication(buildApplications(3));
  await pressButton('Shortlist Applicant 1');
  await emitEvent({ type: 'application.updated' });

  await pressButton('Previous applicant');

  expectPosition('1 of 3', 'Applicant 1');
  expect(screen.getByText('Shortlisted')).toBeOnTheScreen();
});

test('an application that arrives during the review joins the end of the queue', async () => {
  const { api, emitEvent } = await openFirstApplication(buildApplications(1));

  api.records.applications.unshift(buildApplication('Ben', { createdAt: '2026-03-03T09:00:00Z' }));
  await emitEvent({ type: 'application.new' });
  await screen.findByText('1 of 2');
  await pressButton('Next applicant');

  expectPosition('2 of 2', 'Ben');
});

test('a withdrawal replaces the application and keeps Next available', async () => {
  const { api, emitEvent } = await openFirstApplication(buildApplications(2));

  api.setError('getApplication', 'application_withdrawn');
  await emitEvent({ type: 'application.updated' });

  expect(await screen.findByText('This applicant withdrew their application.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Shortlist Applicant 1' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next applicant' })).toBeEnabled();
});

test('without list parameters it shows the application alone', async () => {
  const application = buildApplication('Ana');
  await renderApp(`/applications/${application.id}`, { records: { applications: [application] } });

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next applicant' })).not.toBeOnTheScreen();
});

test('the menu blocks the applicant', async () => {
  const { api } = await openFirstApplication([buildApplication('Ana')]);

  await pressButton('Report or block');
  await pressButton(/^Block/);
  await pressDialogButton('Block');

  expect(api.getRequests('blockUser')[0].params).toEqual({ shortId: 'R4TW8NB3' });
});

test('links after the fourth are shown on request', async () => {
  const links = [1, 2, 3, 4, 5].map((number) => buildPublicLink({ title: `Reel ${number}` }));
  await openFirstApplication([buildApplication('Ana', { applicant: { links } })]);
  expect(screen.queryByText('Reel 5')).not.toBeOnTheScreen();

  await pressButton('Show more links');

  expect(screen.getByText('Reel 5')).toBeOnTheScreen();
});
