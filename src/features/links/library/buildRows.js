import { getSections } from '../data/getSections';

/**
 * @typedef {import('@/api/schema').components['schemas']} Schemas
 * @typedef {{ type: 'header', key: string, groupId: string | null, name: string | null,
 *   links: Schemas['Link'][], isCollapsed: boolean,
 *   visibility: 'public' | 'private' | 'mixed' | 'empty', tapCount: number }} HeaderRow
 * @typedef {{ type: 'link', key: string, link: Schemas['Link'], isFirst: boolean,
 *   isLast: boolean }} LinkRow
 * @typedef {HeaderRow | LinkRow} Row
 */

function buildLinkRows(links, hasHeader) {
  return links.map((link, index) => ({
    type: 'link',
    key: link.id,
    link,
    isFirst: index === 0 && !hasHeader,
    isLast: index === links.length - 1,
  }));
}

function summarizeLinks(links) {
  const publicCount = links.filter((link) => link.isPublic).length;
  const tapCount = links.reduce((sum, link) => sum + link.tapCount, 0);
  if (links.length === 0) return { visibility: 'empty', tapCount };
  if (publicCount === 0) return { visibility: 'private', tapCount };
  return { visibility: publicCount === links.length ? 'public' : 'mixed', tapCount };
}

/**
 * Flattens a library into the rows of one list, so that a link can be dragged across groups. A
 * library without groups has no header rows.
 * @param {Schemas['LinkLibrary']} library
 * @param {(string | null)[]} collapsedGroupIds
 * @param {Schemas['Link'][] | null} searchResults Limits the rows to these links and their groups.
 * @returns {Row[]}
 */
export function buildRows(library, collapsedGroupIds, searchResults) {
  if (library.groups.length === 0) return buildLinkRows(searchResults ?? library.links, false);

  const matches = searchResults && new Set(searchResults);
  return getSections(library).flatMap(({ group, links: groupLinks }) => {
    const links = matches ? groupLinks.filter((link) => matches.has(link)) : groupLinks;
    if (links.length === 0 && (matches || !group)) return [];

    const { id: groupId = null, name = null } = group ?? {};
    const header = {
      type: 'header',
      key: `group:${groupId}`,
      groupId,
      name,
      links,
      isCollapsed: !matches && collapsedGroupIds.includes(groupId),
      ...summarizeLinks(groupLinks),
    };
    return header.isCollapsed ? [header] : [header, ...buildLinkRows(links, true)];
  });
}
