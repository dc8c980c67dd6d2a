import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { Button, Text } from '@/components';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { advanceTime, renderApp, renderWithProviders } from '@test/renderApp';

function ArabicButton() {
  const updateSettings = useUpdateSettings();
  return <Button title="Arabic" onPress={() => updateSettings.mutate({ locale: 'ar' })} />;
}

async function selectArabic() {
  await userEvent.press(screen.getByRole('button', { name: 'Arabic' }));
  await advanceTime(10);
}

function listAppliedDirections({ layoutDirection }) {
  return layoutDirection.applyDirection.mock.calls.map(([direction]) => direction);
}

describe('language', () => {
  test("follows the user's locale", async () => {
    await renderApp('/unknown', { user: { locale: 'de' } });

    expect(screen.getByText('Dieser Link führt ins Leere')).toBeOnTheScreen();
  });

  test("applies only the user's direction at start, not the device's", async () => {
    const { services } = await renderApp('/', { user: { locale: 'ar' } });

    expect(listAppliedDirections(services)).toEqual(['rtl']);
  });

  test('keeps the direction when the server refuses the language', async () => {
    const errors = { updateSettings: 'internal_error' };
    const { services } = await renderWithProviders(<ArabicButton />, { errors });

    await selectArabic();

    expect(listAppliedDirections(services)).toEqual(['ltr']);
  });

  test('stores the new language before the reload', async () => {
    const { api, services } = await renderWithProviders(<ArabicButton />);
    await selectArabic();

    const [direction, { beforeReload }] = services.layoutDirection.applyDirection.mock.lastCall;
    await beforeReload();

    expect(direction).toBe('rtl');
    expect(await AsyncStorage.getItem(`user:${api.records.user.id}:queries`)).toContain(
      '"locale":"ar"',
    );
  });
});

test('an unknown route offers the way to Home', async () => {
  await renderApp('/unknown');

  await userEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('a render error shows the crash screen, whose Retry renders the route again', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => renderContent();
  await renderWithProviders(<Content />);
  expect(screen.getByText('Octavo ran into a problem')).toBeOnTheScreen();

  renderContent.mockReturnValue(<Text>Recovered</Text>);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
