import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///input' }] }),
}));
jest.mock('./preparePhoto', () => ({ preparePhoto: async () => 'file:///square.jpg' }));

const renderOnboarding = () =>
  renderApp('/', { user: { shortId: null, displayName: '', bio: '', category: 'other' } });
const submitForm = () => userEvent.press(screen.getByRole('button', { name: 'Get my code' }));

async function fillForm(displayName) {
  await userEvent.paste(await screen.findByLabelText('Name'), displayName);
  await userEvent.press(screen.getByRole('radio', { name: 'Musician' }));
}

test('saves the profile and opens Home with the new ID', async () => {
  const { api } = await renderOnboarding();
  await fillForm('  Priya Shah ');

  await submitForm();

  expect(await screen.findByText('N3WU 5ER8')).toBeOnTheScreen();
  expect(api.getRequests('updateProfile').map(({ body }) => body)).toEqual([
    { displayName: 'Priya Shah', category: 'musician', bio: '' },
  ]);
});

test('requires a name and a category', async () => {
  const { api } = await renderOnboarding();
  await userEvent.paste(await screen.findByLabelText('Name'), '   ');

  await submitForm();

  expect(await screen.findByText('Choose the category that fits you best.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the name people know you by.')).toBeOnTheScreen();
  expect(api.getRequests('updateProfile')).toEqual([]);
});

test('refuses a bio of 161 characters', async () => {
  const { api } = await renderOnboarding();
  await fillForm('Priya Shah');
  await userEvent.paste(screen.getByLabelText('Bio (optional)'), 'a'.repeat(161));

  await submitForm();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(api.getRequests('updateProfile')).toEqual([]);
});

test('More reveals all 15 categories', async () => {
  await renderOnboarding();

  await userEvent.press(await screen.findByRole('button', { name: 'More' }));

  expect(screen.getAllByRole('radio')).toHaveLength(15);
});

test('Retry after a failed save sends the same input', async () => {
  const { api } = await renderOnboarding();
  api.setError('updateProfile', 'network_error');
  await fillForm('Priya Shah');
  await submitForm();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.clearError('updateProfile');
  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Priya Shah' })).toBeOnTheScreen();
});

test('stays open until a failed photo upload succeeds', async () => {
  const { api } = await renderOnboarding();
  api.setError('uploadPhoto', 'network_error');
  await fillForm('Priya Shah');
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  await userEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
  await screen.findByRole('button', { name: 'Change photo' });
  await submitForm();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.clearError('uploadPhoto');
  await userEvent.press(retryButton);

  expect(await screen.findByText('N3WU 5ER8')).toBeOnTheScreen();
  expect(api.records.user.photoUrl).toMatch(/^\/photos\//);
});

test('Use another account returns to Sign-in', async () => {
  await renderOnboarding();

  await userEvent.press(await screen.findByRole('button', { name: 'Use another account' }));

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
