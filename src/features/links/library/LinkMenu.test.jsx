import { getRow, getRowTitles, renderLibrary } from '@test/linkLibrary';
import { pressButton, pressControl, pressDialogButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Share } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');

const SHOWREEL_URL = 'https://youtube.com/@sample.maker';

async function runMenuAction(name) {
  await pressButton(/^Showreel,/);
  await pressButton(name);
}

test('pins a link, with a haptic, before the server responds', async () => {
  await renderLibrary({ paused: ['updateLink'] });
  await runMenuAction('Pin to top of profile');
  expect(screen.getByRole('button', { name: 'Pin Showreel' })).toBeSelected();
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('makes a link private before the server responds', async () => {
  await renderLibrary({ paused: ['updateLinks'] });
  await runMenuAction('Make private');
  expect(getRow('Showreel')).toHaveAccessibleName(/Private, 236 taps$/);
});

test('moves a link to the end of another group', async () => {
  await renderLibrary();
  await runMenuAction('Move to group');
  await pressControl('radio', 'Work');
  expect(getRowTitles().slice(2, 6)).toEqual(['Work', 'Portfolio', 'Rates', 'Showreel']);
});

test('copies the full URL', async () => {
  await renderLibrary();
  await runMenuAction('Copy');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(SHOWREEL_URL);
});

test('passes the URL to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderLibrary();
  await runMenuAction('Share');
  expect(Share.share).toHaveBeenCalledWith({ message: SHOWREEL_URL });
});

test('shows the URL as a QR code', async () => {
  await renderLibrary();
  await runMenuAction('QR code');
  const image = screen.getByRole('img', { name: 'QR code for Showreel' });
  expect(image.findByType(QrCodeSvg).props.value).toBe(SHOWREEL_URL);
});

test('deletes a link after confirmation', async () => {
  const { api } = await renderLibrary();
  await runMenuAction('Delete');
  await pressDialogButton('Delete');
  expect(getRowTitles()).not.toContain('Showreel');
  expect(api.records.links).toHaveLength(4);
});

test('keeps a link when the confirmation is cancelled', async () => {
  const { api } = await renderLibrary();
  await runMenuAction('Delete');
  await pressDialogButton('Cancel');
  expect(api.getRequests('deleteLinks')).toEqual([]);
});
