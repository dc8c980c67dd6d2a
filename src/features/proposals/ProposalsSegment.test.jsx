import { screen } from '@testing-library/react-native';

import { buildProposal } from '@test/fixtures/proposals';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const received = buildProposal();
const sent = buildProposal({ direction: 'sent', title: 'Score for a short' });
const records = { proposals: [received, sent] };

test('Inbox lists only received proposals', async () => {
  await renderApp('/workspace', { records });

  expect(await screen.findByText('Spring campaign film')).toBeOnTheScreen();
  expect(screen.queryByText('Score for a short')).not.toBeOnTheScreen();
});

test('Sent lists only sent proposals', async () => {
  await renderApp('/workspace', { records });

  await pressControl('radio', 'Sent');

  expect(await screen.findByText('Score for a short')).toBeOnTheScreen();
  expect(screen.queryByText('Spring campaign film')).not.toBeOnTheScreen();
});

test('a card opens its proposal', async () => {
  await renderApp('/workspace', { records });

  await pressButton(/Spring campaign film/);

  expect(screen).toHavePathname(`/proposals/${received.id}`);
});

test('proposal.new adds the proposal to Inbox', async () => {
  const { api, emitEvent } = await renderApp('/workspace');
  await screen.findByText('No proposals yet');

  api.records.proposals.push(received);
  await emitEvent({ type: 'proposal.new', proposalId: received.id });

  expect(await screen.findByText('Spring campaign film')).toBeOnTheScreen();
});

test('an empty Inbox explains that the policy is nobody', async () => {
  await renderApp('/workspace', { user: { proposalPolicy: 'nobody' } });

  expect(await screen.findByText(/Proposals are turned off/)).toBeOnTheScreen();
});
