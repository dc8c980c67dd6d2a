import { buildLibraryRecords, buildLink, buildLinks } from '@test/fixtures/links';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { screen } from '@testing-library/react-native';

const TEXT = 'Instagram: @sample.maker\nhttps://github.com/sample\nPrints - example.org/shop';

async function pasteText(text, options) {
  const app = await renderApp('/links/paste', options);
  await fillField('Text with links', text);
  return app;
}

test('saves the detected links in one request', async () => {
  const { api } = await pasteText(TEXT);

  await pressButton('Save 3 links');

  expect(api.getRequests('createLinks')).toHaveLength(1);
  expect(api.records.links).toMatchObject([
    { platform: 'instagram', handle: 'sample.maker', title: null },
    { platform: 'github', handle: 'sample', title: null },
    { platform: 'website', url: 'https://example.org/shop', title: 'Prints' },
  ]);
});

test('applies the chosen group and visibility', async () => {
  const { api } = await pasteText('github.com/sample', { records: buildLibraryRecords() });
  await pressControl('radio', 'Work');
  await pressControl('switch', 'Public');

  await pressButton('Save 1 link');

  const groupId = api.records.linkGroups[1].id;
  expect(api.records.links.at(-1)).toMatchObject({ platform: 'github', groupId, isPublic: false });
});

test('saves a title that was edited in the review', async () => {
  const { api } = await pasteText('github.com/sample');
  await pressButton('Edit title of GitHub');
  await fillField('Title (optional)', 'Code');
  await pressButton('Done');

  await pressButton('Save 1 link');

  expect(api.records.links[0].title).toBe('Code');
});

test('leaves a link that is already in the library unselected', async () => {
  await pasteText(TEXT, { records: { links: [buildLink()] } });
  expect(screen.getByRole('checkbox', { name: /Already in your library/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Save 2 links' })).toBeEnabled();
});

test('names the cause for an entry that cannot be added', async () => {
  await pasteText('WhatsApp: 0171 2345678');
  expect(screen.getByText(/^Start with \+ and your country code/)).toBeOnTheScreen();
});

test('refuses more than 100 links', async () => {
  const urls = buildLinks(101).map(({ url }) => url);
  await pasteText(urls.join('\n'));
  expect(screen.getByRole('alert', { name: /up to 100 links.*has 101/ })).toBeOnTheScreen();
});

test('retries with the same IDs after a failure', async () => {
  const { api } = await pasteText(TEXT, { errors: { createLinks: 'network_error' } });
  await pressButton('Save 3 links');
  api.clearError('createLinks');

  await pressButton('Retry');

  const expectedIds = api.getRequests('createLinks')[0].body.links.map(({ id }) => id);
  expect(api.records.links.map(({ id }) => id)).toEqual(expectedIds);
});

describe('with more links than the free plan allows', () => {
  const options = { records: { links: buildLinks(8) } };

  test('saves the links that the user chose', async () => {
    const { api } = await pasteText(TEXT, options);
    expect(screen.getByText(/has room for 2 more links/)).toBeOnTheScreen();

    await pressControl('checkbox', /Instagram/);
    await pressControl('checkbox', /Prints/);
    await pressButton('Save 2 links');

    expect(api.records.links.slice(8).map(({ platform }) => platform)).toEqual([
      'github',
      'website',
    ]);
  });

  test('does not save a selection that exceeds the limit', async () => {
    await pasteText(TEXT, options);
    await pressControl('checkbox', /Prints/);
    expect(screen.getByRole('alert', { name: /^Deselect 1 link/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 3 links' })).toBeDisabled();
  });
});
