import { buildLibraryRecords } from '@test/fixtures/links';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { screen, userEvent, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

jest.mock('expo-clipboard');

const renderEditor = (options) => renderApp('/links/edit', options);
const enterInput = (text) => fillField('Username or link', text);
const getPreview = () => within(screen.getByLabelText('Preview'));

test('previews the URL and the icon of a typed handle', async () => {
  await renderEditor();
  await enterInput('@sample.maker');
  expect(getPreview().getByText('instagram.com/sample.maker')).toBeOnTheScreen();
  expect(getPreview().UNSAFE_getByProps({ iconStyle: 'brand' }).props.name).toBe('instagram');
});

test('selects the platform of a URL from the clipboard', async () => {
  Clipboard.getStringAsync.mockResolvedValue('https://www.twitch.tv/samplemaker');
  await renderEditor();
  await pressButton('Paste');
  expect(screen.getByRole('radio', { name: 'Twitch' })).toBeChecked();
});

test('opens the link before it is saved, without recording a tap', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await renderEditor();
  await enterInput('sample.maker');

  await pressButton('Try this link');

  expect(openUrl).toHaveBeenCalledWith('https://instagram.com/sample.maker');
  expect(api.getRequests('recordLinkTap')).toEqual([]);
});

describe('the platform picker', () => {
  async function searchPlatforms(text) {
    await renderEditor();
    await pressButton('All platforms');
    await userEvent.paste(screen.getByRole('searchbox'), text);
  }

  test('lists 30 platforms', async () => {
    await searchPlatforms('');
    expect(within(screen.getByTestId('platform-grid')).getAllByRole('radio')).toHaveLength(30);
  });

  test.each([
    ['whats', 'WhatsApp', 'Phone number or link', 'tel'],
    ['SPOT', 'Spotify', 'Link', 'url'],
    ['kofi', 'Ko-fi', 'Username or link', 'email'],
  ])('finds %j and sets the keyboard of %s', async (text, name, label, inputMode) => {
    await searchPlatforms(text);
    await pressControl('radio', name);
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
  });

  test('offers a custom link for an unknown platform', async () => {
    await searchPlatforms('bandcamp');
    await pressButton('Add a custom link');
    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
  });
});

describe('invalid input', () => {
  test('is reported after a pause in typing', async () => {
    await renderEditor();
    await enterInput('sample!');
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceTime(1000);

    expect(screen.getByRole('alert', { name: /valid Instagram username/ })).toBeOnTheScreen();
  });

  test('is not sent', async () => {
    const { api } = await renderEditor();
    await pressButton('Save link');
    expect(screen.getByRole('alert', { name: 'Type or paste your link first.' })).toBeOnTheScreen();
    expect(api.getRequests('createLink')).toEqual([]);
  });

  test('on another host can be saved as a website', async () => {
    const { api } = await renderEditor();
    await enterInput('https://example.com/shop');
    await pressButton('Save link');

    await pressButton('Use as a website');
    await pressButton('Save link');

    expect(api.records.links).toMatchObject([
      { platform: 'website', url: 'https://example.com/shop' },
    ]);
  });

  test('with several links continues in Paste several', async () => {
    await renderEditor();
    await enterInput('x.com/sample github.com/sample');
    await pressButton('Add them all');
    expect(screen.getByRole('button', { name: 'Save 2 links' })).toBeEnabled();
  });
});

test('keeps the chosen visibility when continuing in Paste several', async () => {
  await renderEditor();
  await pressControl('switch', 'Public');
  await enterInput('x.com/sample github.com/sample');
  await pressButton('Add them all');
  expect(screen.getByRole('switch', { name: 'Public' })).not.toBeChecked();
});

test('points out a duplicate URL', async () => {
  await renderEditor({ records: buildLibraryRecords() });
  await enterInput('https://m.youtube.com/@Sample.Maker');
  expect(screen.getByText('You already have this link, as “Showreel”.')).toBeOnTheScreen();
});

test('suggests the handle that the user has on other platforms', async () => {
  await renderEditor({ records: buildLibraryRecords() });
  await pressControl('radio', 'TikTok');
  await pressButton('Use @sample.maker');
  expect(getPreview().getByText('tiktok.com/@sample.maker')).toBeOnTheScreen();
});

test('asks before discarding input', async () => {
  await renderEditor();
  await enterInput('sample.maker');
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
