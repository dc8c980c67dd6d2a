import { getSections } from '../data/getSections';

/**
 * @typedef {import('@/api/schema').components['schemas']} Schemas
 * @typedef {{ type: 'header', key: string, groupId: string | null, name: string | null,
 *   links: Schemas['Link'][], isCollapsed: boolean }} HeaderRow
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

/**
 * Flattens a library into the rows of one list, so that a link can be dragged across groups. A
 * library without groups has no header rows.
 * @param {Schemas['LinkLibrary']} library
 * @param {(string | null)[]} collapsedGroupIds
 * @returns {Row[]}
 */
export function buildRows(library, collapsedGroupIds) {
  if (library.groups.length === 0) return buildLinkRows(library.links, false);

  return getSections(library)
    .filter(({ group, links }) => group || links.length > 0)
    .flatMap(({ group, links }) => {
      const { id: groupId = null, name = null } = group ?? {};
      const isCollapsed = collapsedGroupIds.includes(groupId);
      const header = { type: 'header', key: `group:${groupId}`, groupId, name, links, isCollapsed };
      return isCollapsed ? [header] : [header, ...buildLinkRows(links, true)];
    });
}
