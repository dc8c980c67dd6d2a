import { buildLink, buildPublicLink } from '@test/fixtures/links';
import { renderWithProviders } from '@test/renderApp';
import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { PublicLinkRow } from './PublicLinkRow';

async function pressLink(link, options) {
  const app = await renderWithProviders(<PublicLinkRow link={link} />, options);
  await userEvent.press(screen.getByRole('link'));
  return app;
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

test('opens the URL while the tap is still being recorded', async () => {
  const link = buildPublicLink();
  const { api } = await pressLink(link, { paused: ['recordLinkTap'] });
  expect(Linking.openURL).toHaveBeenCalledWith('https://vimeo.com/samplemaker');
  expect(api.getRequests('recordLinkTap')).toMatchObject([{ params: { id: link.id } }]);
});

test("does not record the owner's tap", async () => {
  const { api } = await pressLink(buildLink());
  expect(api.getRequests('recordLinkTap')).toEqual([]);
});

test('reports a URL that no app can open', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await pressLink(buildPublicLink());
  expect(await screen.findByText('No app on this phone can open this link.')).toBeOnTheScreen();
});

test('titles a link of an unknown platform with its host', async () => {
  const link = buildPublicLink({
    platform: 'unknown',
    title: null,
    url: 'https://www.example.com/a',
  });
  await renderWithProviders(<PublicLinkRow link={link} />);
  expect(screen.getByText('example.com')).toBeOnTheScreen();
});
