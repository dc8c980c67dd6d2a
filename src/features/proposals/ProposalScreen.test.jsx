import { screen } from '@testing-library/react-native';

import { buildProposal } from '@test/fixtures/proposals';
import { renderApp } from '@test/renderApp';
import { pressButton, pressDialogButton } from '@test/userActions';

function renderProposal(overrides) {
  const proposal = buildProposal(overrides);
  return renderApp(`/proposals/${proposal.id}`, { records: { proposals: [proposal] } });
}

test('Accept stores the status and offers the profile', async () => {
  const { api } = await renderProposal();

  await pressButton('Accept');

  expect(api.records.proposals[0].status).toBe('accepted');
  expect(screen.getByRole('button', { name: 'See profile and links' })).toBeOnTheScreen();
});

test("an accepted proposal leads to the other user's profile", async () => {
  await renderProposal({ direction: 'sent', status: 'accepted' });

  await pressButton('See profile and links');

  expect(screen).toHavePathname('/p/R4TW8NB3');
});

test.each([
  { direction: 'received', title: 'Decline', expectedStatus: 'declined' },
  { direction: 'sent', title: 'Withdraw', expectedStatus: 'withdrawn' },
])('$title is stored after its confirmation', async ({ direction, title, expectedStatus }) => {
  const { api } = await renderProposal({ direction });

  await pressButton(title);
  expect(api.records.proposals[0].status).toBe('pending');
  await pressDialogButton(title);

  expect(await screen.findByText(`Proposal ${expectedStatus}`)).toBeOnTheScreen();
  expect(api.records.proposals[0].status).toBe(expectedStatus);
});

test('the sender is not offered Accept', async () => {
  await renderProposal({ direction: 'sent' });

  expect(await screen.findByText("Jonas Lind hasn't answered yet.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

test('accepting a proposal that was withdrawn meanwhile shows its current status', async () => {
  const { api } = await renderProposal();
  await screen.findByText('Pending');
  api.records.proposals[0].status = 'withdrawn';
  api.setError('updateProposal', 'proposal_not_pending');

  await pressButton('Accept');

  expect(screen.getByText('This proposal was already answered or withdrawn.')).toBeOnTheScreen();
  expect(await screen.findByText('Jonas Lind withdrew this proposal.')).toBeOnTheScreen();
});

test('a proposal that becomes unavailable no longer shows its text', async () => {
  const { api, emitEvent } = await renderProposal();
  await screen.findByText('Spring campaign film');

  api.records.proposals.pop();
  await emitEvent({ type: 'proposal.updated' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Spring campaign film')).not.toBeOnTheScreen();
});

test('Accept and Decline are disabled offline', async () => {
  const { setOffline } = await renderProposal();
  await screen.findByText('Pending');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('the menu blocks the other user', async () => {
  const { api } = await renderProposal();

  await pressButton('Report or block');
  await pressButton(/^Block/);
  await pressDialogButton('Block');

  expect(api.getRequests('blockUser')[0].params).toEqual({ shortId: 'R4TW8NB3' });
});
