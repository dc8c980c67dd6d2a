import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { advanceTime, renderApp } from '@test/renderApp';

import { preparePhoto } from './preparePhoto';

jest.mock('expo-image-picker');
jest.mock('./preparePhoto');

const DISMISSAL_MS = 300;

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function openEditor() {
  const app = await renderApp('/', { user: { photoUrl: '/photos/old.jpg' } });
  await pressButton('Edit profile');
  return app;
}

async function selectPhotoAction(name) {
  await pressButton('Change photo');
  await pressButton(name);
  await advanceTime(DISMISSAL_MS);
}

beforeEach(() => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///input' }] });
  preparePhoto.mockResolvedValue('file:///square.jpg');
});

test('shows the saved name on Home', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Name'), 'Maya O.');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Maya O.' })).toBeOnTheScreen();
  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
});

test('leaves an unchanged form without asking', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test('Keep editing keeps the changed input', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Name'), 'Maya O.');

  await pressButton('Back');
  await pressButton('Keep editing');
  await advanceTime(DISMISSAL_MS);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya O.');
});

test('Discard leaves without saving', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Name'), 'Maya O.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('disables Save while offline', async () => {
  const { setOffline } = await openEditor();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('photo', () => {
  test('is uploaded only on Save', async () => {
    const { api } = await openEditor();
    await selectPhotoAction('Choose from library');
    expect(api.getRequests('uploadPhoto')).toHaveLength(0);

    await pressButton('Save');

    await waitFor(() => expect(api.getRequests('uploadPhoto')).toHaveLength(1));
  });

  test('stays when the picker is cancelled', async () => {
    const { api } = await openEditor();
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await selectPhotoAction('Choose from library');

    await pressButton('Save');
    await screen.findByText('Profile saved');

    expect(api.records.user.photoUrl).toBe('/photos/old.jpg');
  });

  test('is removed on Save', async () => {
    const { api } = await openEditor();
    await selectPhotoAction('Remove photo');

    await pressButton('Save');
    await screen.findByText('Profile saved');

    expect(api.records.user.photoUrl).toBeNull();
  });

  test('that the server refuses keeps the form open with an error', async () => {
    const { api } = await openEditor();
    api.setError('uploadPhoto', 'photo_invalid');
    await selectPhotoAction('Choose from library');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
    expect(screen).toHavePathname('/edit-profile');
  });

  test('that cannot be decoded is reported', async () => {
    await openEditor();
    preparePhoto.mockRejectedValue(new Error('decode failed'));

    await selectPhotoAction('Choose from library');

    expect(await screen.findByText(/^That photo couldn't be opened/)).toBeOnTheScreen();
  });

  test('from a denied camera offers the system settings', async () => {
    await openEditor();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await selectPhotoAction('Take photo');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});
