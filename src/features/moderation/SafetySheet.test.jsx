import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Screen } from '@/components';
import { renderWithProviders } from '@test/renderApp';
import { fillField, pressButton, pressControl, pressDialogButton } from '@test/userActions';

import { SafetySheet } from './SafetySheet';

const USER = { shortId: 'R4TB8WZN', displayName: 'Jonas Lind' };

function OpenSafetySheet({ onBlocked }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Screen>
      <SafetySheet
        user={USER}
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        onBlocked={onBlocked}
      />
    </Screen>
  );
}

async function fillReport(note) {
  await pressButton(/^Report/);
  await pressControl('radio', 'Impersonation');
  await fillField('Note (optional)', note);
}

test('blocks the user after confirmation', async () => {
  const onBlocked = jest.fn();
  const { api } = await renderWithProviders(<OpenSafetySheet onBlocked={onBlocked} />);

  await pressButton(/^Block/);
  await pressDialogButton('Block');

  await waitFor(() => expect(onBlocked).toHaveBeenCalledTimes(1));
  expect(api.records.blocks).toMatchObject([{ shortId: 'R4TB8WZN' }]);
});

test('offers Retry when the block fails', async () => {
  const { api } = await renderWithProviders(<OpenSafetySheet />, {
    errors: { blockUser: 'internal_error' },
  });
  await pressButton(/^Block/);
  await pressDialogButton('Block');
  await screen.findByRole('button', { name: 'Retry' });

  api.clearError('blockUser');
  await pressButton('Retry');

  expect(await screen.findByText('Jonas Lind blocked')).toBeOnTheScreen();
});

test('sends the reason and the note of a report', async () => {
  const { api } = await renderWithProviders(<OpenSafetySheet />);

  await fillReport('Uses my photos');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(api.getRequests('createReport')).toMatchObject([
    { body: { targetShortId: 'R4TB8WZN', reason: 'impersonation', note: 'Uses my photos' } },
  ]);
});

test('offers to block after a report', async () => {
  await renderWithProviders(<OpenSafetySheet />);
  await fillReport('');
  await pressButton('Send report');

  await pressDialogButton('Block');

  expect(await screen.findByText('Jonas Lind blocked')).toBeOnTheScreen();
});

test('requires a reason for a report', async () => {
  const { api } = await renderWithProviders(<OpenSafetySheet />);
  await pressButton(/^Report/);

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(api.getRequests('createReport')).toEqual([]);
});

test('repeats the ID and the note when a failed report is sent again', async () => {
  const { api } = await renderWithProviders(<OpenSafetySheet />, {
    errors: { createReport: 'network_error' },
  });
  await fillReport('Uses my photos');
  await pressButton('Send report');
  await screen.findByText(/^Couldn't reach Octavo/);

  api.clearError('createReport');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  const [firstRequest, secondRequest] = api.getRequests('createReport');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test.each(['Report', 'Block'])('disables %s while offline', async (title) => {
  const { setOffline } = await renderWithProviders(<OpenSafetySheet />);

  await setOffline(true);

  expect(await screen.findByRole('button', { name: new RegExp(`^${title}`) })).toBeDisabled();
});
