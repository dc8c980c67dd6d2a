import { buildLink, buildLinkGroup } from '@test/fixtures/links';

import { getPublicLinks } from './getPublicLinks';

test('orders public links as pinned, grouped, then ungrouped', () => {
  const groups = [buildLinkGroup(), buildLinkGroup()];
  const links = [
    buildLink({ title: 'Ungrouped' }),
    buildLink({ title: 'Second group', groupId: groups[1].id }),
    buildLink({ title: 'Private', pinned: true, isPublic: false }),
    buildLink({ title: 'First group', groupId: groups[0].id }),
    buildLink({ title: 'Pinned', pinned: true }),
  ];

  const titles = getPublicLinks({ groups, links }).map(({ title }) => title);

  expect(titles).toEqual(['Pinned', 'First group', 'Second group', 'Ungrouped']);
});
