import { screen } from '@testing-library/react-native';

import { buildOwnApplication } from '@test/fixtures/applications';
import { buildOpportunity } from '@test/fixtures/opportunities';
import { renderApp } from '@test/renderApp';
import { pressButton, pressDialogButton } from '@test/userActions';

const WITHDRAW_LABEL = 'Withdraw from Sound recordist in Porto';

function renderOwnApplication(application = buildOwnApplication()) {
  return renderApp('/applications', { records: { ownApplications: [application] } });
}

test('application.updated shows the decision', async () => {
  const { api, emitEvent } = await renderOwnApplication();
  await screen.findByText('Applied');

  api.records.ownApplications[0].status = 'shortlisted';
  await emitEvent({ type: 'application.updated' });

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
});

test('marks an application whose opportunity is closed', async () => {
  await renderOwnApplication(buildOwnApplication(buildOpportunity({ status: 'closed' })));

  expect(await screen.findByText('Request closed')).toBeOnTheScreen();
});

test('an application without its opportunity reads "No longer available"', async () => {
  await renderOwnApplication({ ...buildOwnApplication(), opportunity: null });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Withdraw/ })).not.toBeOnTheScreen();
});

test('Withdraw is stored after its confirmation', async () => {
  const { api } = await renderOwnApplication();

  await pressButton(WITHDRAW_LABEL);
  expect(api.records.ownApplications[0].status).toBe('submitted');
  await pressDialogButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: WITHDRAW_LABEL })).not.toBeOnTheScreen();
});

test('a failed withdrawal is reported and can be repeated', async () => {
  const { api } = await renderOwnApplication();
  api.setError('updateApplication', 'network_error');

  await pressButton(WITHDRAW_LABEL);
  await pressDialogButton('Withdraw');

  expect(await screen.findByText(/Couldn't reach Octavo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: WITHDRAW_LABEL })).toBeEnabled();
});

test('the empty state leads to Crew', async () => {
  await renderApp('/applications');

  await pressButton('Browse requests');

  expect(await screen.findByRole('tab', { name: 'Crew' })).toBeSelected();
});
