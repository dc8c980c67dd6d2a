import { screen } from '@testing-library/react-native';

import { buildOwnApplication } from '@test/fixtures/applications';
import { buildOpportunity, buildOwnOpportunity } from '@test/fixtures/opportunities';
import { renderApp } from '@test/renderApp';
import { pressButton, pressDialogButton } from '@test/userActions';

function renderOpportunity(opportunity, records) {
  return renderApp(`/opportunities/${opportunity.id}`, {
    records: { opportunities: [opportunity], ...records },
  });
}

const queryApplyButton = () => screen.queryByRole('button', { name: 'Apply' });

test("the poster's row opens their profile", async () => {
  await renderOpportunity(buildOpportunity());

  await pressButton(/Jonas Lind/);

  expect(screen).toHavePathname('/p/R4TW8NB3');
});

test('a closed opportunity does not offer Apply', async () => {
  await renderOpportunity(buildOpportunity({ status: 'closed' }));

  expect(await screen.findByText(/takes no new applications/)).toBeOnTheScreen();
  expect(queryApplyButton()).not.toBeOnTheScreen();
});

test('the poster is offered the review instead of Apply', async () => {
  await renderOpportunity(buildOwnOpportunity());

  expect(await screen.findByRole('button', { name: 'Review applicants' })).toBeOnTheScreen();
  expect(queryApplyButton()).not.toBeOnTheScreen();
});

test('an applicant sees their status instead of Apply', async () => {
  const opportunity = buildOpportunity();
  await renderOpportunity(opportunity, {
    ownApplications: [buildOwnApplication(opportunity, { status: 'shortlisted' })],
  });

  expect(await screen.findByText(/Jonas Lind shortlisted you/)).toBeOnTheScreen();
  expect(queryApplyButton()).not.toBeOnTheScreen();
});

test('an unavailable opportunity reads "No longer available"', async () => {
  await renderOpportunity(buildOpportunity(), { opportunities: [] });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the menu blocks the poster', async () => {
  const { api } = await renderOpportunity(buildOpportunity());

  await pressButton('Report or block');
  await pressButton(/^Block/);
  await pressDialogButton('Block');

  expect(api.getRequests('blockUser')[0].params).toEqual({ shortId: 'R4TW8NB3' });
});
