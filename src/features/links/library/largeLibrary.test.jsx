import { buildLinkGroup, buildLinks } from '@test/fixtures/links';
import { getRowTitles, renderLibrary } from '@test/linkLibrary';
import { pressButton } from '@test/userActions';

import { LinkListRow } from '../LinkListRow';

// Every render of a link's row renders this component once.
jest.mock('../LinkListRow', () => ({
  LinkListRow: jest.fn(jest.requireActual('../LinkListRow').LinkListRow),
}));

function renderLargeLibrary() {
  const group = buildLinkGroup();
  // Private links keep Home, which is mounted under the library, from rendering rows of its own.
  const links = buildLinks(500, { groupId: group.id, isPublic: false });
  return renderLibrary({ user: { plan: 'pro' }, records: { linkGroups: [group], links } });
}

test('a library of 500 links mounts only its first rows', async () => {
  await renderLargeLibrary();
  expect(getRowTitles()).toHaveLength(10);
});

test('a pin toggle renders only the row of that link', async () => {
  const { api } = await renderLargeLibrary();
  LinkListRow.mockClear();

  await pressButton('Pin Link 3');

  const renderedTitles = new Set(LinkListRow.mock.calls.map(([{ link }]) => link.title));
  expect(api.records.links[2].pinned).toBe(true);
  expect([...renderedTitles]).toEqual(['Link 3']);
});
