import { screen } from '@testing-library/react-native';

import { buildOpportunity } from '@test/fixtures/opportunities';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl, pressDialogButton } from '@test/userActions';

const MESSAGE_LABEL = 'Message (optional)';

async function openDraft(message = 'I have my own kit.') {
  const opportunity = buildOpportunity();
  const app = await renderApp(`/opportunities/${opportunity.id}`, {
    records: { opportunities: [opportunity] },
  });
  await pressButton('Apply');
  await fillField(MESSAGE_LABEL, message);
  return app;
}

test('says what the poster will see', async () => {
  await openDraft();

  expect(screen.getByText('What Jonas Lind will see')).toBeOnTheScreen();
  expect(screen.getByText(/Your message, profile and public links/)).toBeOnTheScreen();
});

test('sends the message and shows the application', async () => {
  const { api } = await openDraft();

  await pressButton('Send application');

  expect(api.getRequests('createApplication')[0].body).toEqual({
    id: expect.any(String),
    message: 'I have my own kit.',
    addPosterAsContact: true,
  });
  expect(await screen.findByText(/Jonas Lind has your application/)).toBeOnTheScreen();
});

test('with the switch off, the poster is not added as a contact', async () => {
  const { api } = await openDraft();

  await pressControl('switch', 'Add Jonas Lind as a contact');
  await pressButton('Send application');

  expect(api.getRequests('createApplication')[0].body.addPosterAsContact).toBe(false);
});

test('a message over the limit is not sent', async () => {
  const { api } = await openDraft('a'.repeat(501));

  await pressButton('Send application');

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(api.getRequests('createApplication')).toEqual([]);
});

test.each([
  ['already_applied', "You've already applied to this request."],
  ['opportunity_closed', 'This request is closed to new applications.'],
  ['own_opportunity', "You can't apply to your own request."],
])('%s shows its message and keeps the draft', async (code, expectedMessage) => {
  const { api } = await openDraft();
  api.setError('createApplication', code);

  await pressButton('Send application');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('I have my own kit.');
});

test('the draft stays when the opportunity has become unavailable', async () => {
  const { api } = await openDraft();
  api.records.opportunities.pop();

  await pressButton('Send application');

  expect(screen.getByRole('alert', { name: /no longer available/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('I have my own kit.');
});

test('closing a draft asks before discarding it', async () => {
  await openDraft();

  await pressButton('Close');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('I have my own kit.');
});
