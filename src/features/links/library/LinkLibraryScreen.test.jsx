import { buildLinks } from '@test/fixtures/links';
import { getRow, getRowTitles, renderLibrary } from '@test/linkLibrary';
import { advanceTime } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';
import { screen, userEvent } from '@testing-library/react-native';

describe('an empty library', () => {
  test('leads to the editor', async () => {
    await renderLibrary({ records: {} });
    expect(screen.getByRole('heading', { name: 'Add your first link' })).toBeOnTheScreen();

    await pressButton('Add link');

    expect(screen).toHavePathname('/links/edit');
  });
});

describe('the free limit', () => {
  test('is shown with the number of links', async () => {
    await renderLibrary();
    expect(screen.getByText('5 of 10 links')).toBeOnTheScreen();
  });

  test('makes Add open the paywall', async () => {
    await renderLibrary({ records: { links: buildLinks(10) } });
    await pressButton('Add');
    expect(screen).toHavePathnameWithParams('/paywall?reason=links');
  });

  test('does not apply on Pro', async () => {
    await renderLibrary({ user: { plan: 'pro' }, records: { links: buildLinks(10) } });
    await pressButton('Add');
    expect(screen).toHavePathname('/links/edit');
  });

  test('leaves links editable after Pro has lapsed', async () => {
    const { api } = await renderLibrary({ records: { links: buildLinks(12) } });

    await pressButton(/^Link 1,/);
    await pressButton('Edit');
    await fillField('Title (optional)', 'Prints');
    await pressButton('Save link');

    expect(api.records.links[0].title).toBe('Prints');
  });
});

describe('search', () => {
  async function searchLinks(text) {
    await pressButton('Search');
    await userEvent.paste(screen.getByRole('searchbox'), text);
  }

  test.each([
    ['a title without its accent', 'CAFE', ['Ungrouped', 'Café shop']],
    ['a handle', '@sample.maker', ['Social', 'Showreel', 'Instagram']],
    ['a pasted URL', 'https://www.instagram.com/sample.maker/', ['Social', 'Instagram']],
    ['a group and a platform', 'work website', ['Work', 'Portfolio', 'Rates']],
  ])('matches %s', async (description, text, expectedTitles) => {
    await renderLibrary();
    await searchLinks(text);
    expect(getRowTitles()).toEqual(expectedTitles);
  });

  test('finds a link in a collapsed group', async () => {
    await renderLibrary();
    await pressButton(/^Work,/);
    await searchLinks('rates');
    expect(getRowTitles()).toEqual(['Work', 'Rates']);
  });

  test('keeps the badge of the whole group', async () => {
    await renderLibrary();
    await searchLinks('rates');
    expect(getRow('Work')).toHaveAccessibleName('Work, Mixed, 1 tap');
  });

  test('offers to clear a search without results', async () => {
    await renderLibrary();
    await searchLinks('podcast');
    expect(getRowTitles()).toEqual([]);

    await pressButton('Clear search');

    expect(getRowTitles()).toHaveLength(8);
  });
});

describe('after a cold start without a connection', () => {
  beforeEach(async () => {
    const { restartApp } = await renderLibrary();
    await restartApp('/links', { isOffline: true });
  });

  test('the cached links appear under the banner', () => {
    expect(screen.getByText(/Showing your saved links/)).toBeOnTheScreen();
    expect(getRow('Showreel')).toBeOnTheScreen();
  });

  test('the write controls are disabled', () => {
    for (const name of ['Add', 'Paste several', 'Pin Showreel', 'Options for Work', 'New group']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(getRow('Instagram')).toHaveProp('accessibilityActions', []);
  });

  test('a link can be shown as a QR code but not edited', async () => {
    await pressButton(/^Showreel,/);
    expect(screen.getByRole('button', { name: 'QR code' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });
});

test('a load that times out after 15 s offers Retry', async () => {
  const { resumeRequests } = await renderLibrary({ paused: ['getLinkLibrary'] });
  await advanceTime(15_100);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  await resumeRequests();
  await pressButton('Retry');

  expect(getRow('Showreel')).toBeOnTheScreen();
});
