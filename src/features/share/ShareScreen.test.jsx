import { screen, userEvent } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as Clipboard from 'expo-clipboard';
import { AppState, Linking, Platform } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { buildLink } from '@test/fixtures/links';
import { advanceTime, renderApp } from '@test/renderApp';

jest.mock('expo-brightness');
jest.mock('expo-clipboard');

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const getCodeContent = () => screen.UNSAFE_getByType(QrCodeSvg).props.value;

test('shows the profile code and the ID', async () => {
  await renderApp('/share');

  expect(getCodeContent()).toBe('app://p/K7M2QX9D');
  expect(screen.getByText('K7M2 QX9D')).toBeOnTheScreen();
});

test('shows the profile code after a cold offline start', async () => {
  const { restartApp } = await renderApp('/');

  await restartApp('/share', { isOffline: true });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getCodeContent()).toBe('app://p/K7M2QX9D');
});

test('puts only public links in the contact card', async () => {
  const links = [
    buildLink({ url: 'https://instagram.com/private', isPublic: false }),
    buildLink({ url: 'https://instagram.com/public', isPublic: true }),
  ];
  await renderApp('/share', { records: { links } });

  await userEvent.press(screen.getByRole('tab', { name: 'Contact card' }));
  await screen.findByText(/^Includes/);

  expect(getCodeContent().match(/^URL:.*$/gm)).toEqual(['URL:https://instagram.com/public']);
});

test('Copy ID copies the eight characters', async () => {
  await renderApp('/share');

  await pressButton('Copy ID');

  expect(await screen.findByText('ID copied')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M2QX9D');
});

test('Share image exports a PNG named after the ID', async () => {
  const { services } = await renderApp('/share');

  await pressButton('Share image');

  expect(services.imageExporter.shareImage).toHaveBeenCalledWith(expect.anything(), {
    fileName: 'octavo-profile-K7M2QX9D.png',
  });
});

test('reports a failed export', async () => {
  const { services } = await renderApp('/share');
  services.imageExporter.shareImage.mockRejectedValue(new Error('capture failed'));

  await pressButton('Share image');

  expect(await screen.findByText("The image couldn't be created. Try again.")).toBeOnTheScreen();
});

test('confirms Save to photos', async () => {
  const { services } = await renderApp('/share');
  services.imageExporter.saveImage.mockResolvedValue('saved');

  await pressButton('Save to photos');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
});

test('offers the system settings when the photo permission is denied', async () => {
  const { services } = await renderApp('/share');
  services.imageExporter.saveImage.mockResolvedValue('denied');

  await pressButton('Save to photos');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('brightness', () => {
  const USER_BRIGHTNESS = 0.4;
  const restoredBrightness = Platform.select({ ios: USER_BRIGHTNESS, android: 'system' });
  let brightness;

  beforeEach(() => {
    brightness = USER_BRIGHTNESS;
    Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
    Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (brightness = 'system'));
  });

  async function changeAppState(appState) {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
    await advanceTime(0);
  }

  test('is raised while Share is open', async () => {
    await renderApp('/share');

    expect(brightness).toBe(1);
  });

  test('is restored when Share closes', async () => {
    await renderApp('/share');

    await pressButton('Close');

    expect(brightness).toBe(restoredBrightness);
  });

  test('is restored only while the app is in the background', async () => {
    await renderApp('/share');

    await changeAppState('background');
    expect(brightness).toBe(restoredBrightness);

    await changeAppState('active');
    expect(brightness).toBe(1);
  });
});
