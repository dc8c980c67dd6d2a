import { screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from '@/components';
import { advanceTime, renderWithProviders } from '@test/renderApp';

import { useCurrentUser } from './useCurrentUser';
import { useUpdateSettings } from './useUpdateSettings';

function Toggles() {
  const { notificationPrefs } = useCurrentUser();
  const updateSettings = useUpdateSettings();

  return ['proposals', 'weekly'].map((name) => (
    <SwitchRow
      key={name}
      title={name}
      value={notificationPrefs[name]}
      onValueChange={(value) => updateSettings.mutate({ notificationPrefs: { [name]: value } })}
    />
  ));
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

async function pressSwitch(name) {
  await userEvent.press(getSwitch(name));
  await advanceTime(10);
}

test('shows a setting before the response', async () => {
  await renderWithProviders(<Toggles />, { paused: ['updateSettings'] });

  await pressSwitch('weekly');

  expect(getSwitch('weekly')).toBeChecked();
  expect(getSwitch('proposals')).not.toBeChecked();
});

test('reverts a setting when the server is unreachable', async () => {
  const { api } = await renderWithProviders(<Toggles />);
  api.setError('updateSettings', 'network_error');
  api.setError('getCurrentUser', 'network_error');

  await pressSwitch('weekly');

  expect(getSwitch('weekly')).not.toBeChecked();
});

test('keeps a pending setting when an earlier response arrives', async () => {
  const { api } = await renderWithProviders(<Toggles />);
  const resumeFirstRequest = api.pause('updateSettings');
  await pressSwitch('weekly');
  await pressSwitch('proposals');
  api.pause('updateSettings');

  resumeFirstRequest();
  await advanceTime(10);

  expect(api.records.user.notificationPrefs).toMatchObject({ weekly: true, proposals: false });
  expect(getSwitch('proposals')).toBeChecked();
});
