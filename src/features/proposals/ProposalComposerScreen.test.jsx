import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function renderDraft({ title = 'Spring film', body = 'Three days in April.' } = {}) {
  const app = await renderApp('/proposals/new?shortId=R4TW8NB3&displayName=Jonas');
  await fillField('Title', title);
  await fillField('Message', body);
  return app;
}

const getSentIds = (api) => api.getRequests('createProposal').map(({ body }) => body.id);

test('sends the normalized text to the recipient and closes', async () => {
  const { api } = await renderDraft({ title: '  Spring film ', body: 'Line 1\r\nLine 2\n' });

  await pressButton('Send proposal');

  expect(api.getRequests('createProposal')[0].body).toEqual({
    id: expect.any(String),
    recipientShortId: 'R4TW8NB3',
    title: 'Spring film',
    body: 'Line 1\nLine 2',
  });
  expect(screen).toHavePathname('/');
});

test('blank fields show their errors and send nothing', async () => {
  const { api } = await renderDraft({ title: ' ', body: '\n' });

  await pressButton('Send proposal');

  expect(screen.getByText('Give your proposal a title.')).toBeOnTheScreen();
  expect(screen.getByText("Say what you're proposing.")).toBeOnTheScreen();
  expect(api.getRequests('createProposal')).toEqual([]);
});

test.each([
  ['proposal_not_allowed', "This creator isn't accepting proposals from you"],
  ['proposal_pending_limit_reached', /5 pending proposals/],
  ['proposal_daily_limit_reached', /20 proposals in 24 hours/],
  ['profile_unavailable', 'Profile unavailable'],
])('%s shows its message and keeps the draft', async (code, expectedMessage) => {
  const { api } = await renderDraft();
  api.setError('createProposal', code);

  await pressButton('Send proposal');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Three days in April.');
});

test('a retry of the same draft repeats its ID', async () => {
  const { api } = await renderDraft();
  api.setError('createProposal', 'network_error');

  await pressButton('Send proposal');
  await pressButton('Send proposal');

  const [firstId] = getSentIds(api);
  expect(getSentIds(api)).toEqual([firstId, firstId]);
});

test('a draft that is edited after a failure has a new ID', async () => {
  const { api } = await renderDraft();
  api.setError('createProposal', 'network_error');

  await pressButton('Send proposal');
  await fillField('Message', 'Four days in April.');
  await pressButton('Send proposal');

  expect(new Set(getSentIds(api)).size).toBe(2);
});

test('closing a draft asks before discarding it', async () => {
  await renderDraft();

  await pressButton('Close');

  expect(await screen.findByTestId('confirm-dialog')).toBeOnTheScreen();
  expect(screen).toHavePathname('/proposals/new');
});
