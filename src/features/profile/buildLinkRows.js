/** @typedef {import('@/api/schema').components['schemas']['PublicLink']} PublicLink */

function isSameSection(link, other) {
  return link.pinned === other?.pinned && (link.pinned || link.groupName === other.groupName);
}

function getSectionTitle(link, index, t) {
  if (link.pinned) return t('profile.view.pinnedLinks');
  return link.groupName ?? (index === 0 ? t('profile.view.links') : t('profile.view.otherLinks'));
}

/**
 * Returns one list row per link, marked with its position in its section.
 * @param {PublicLink[]} links In profile order: pinned, then by group, then ungrouped.
 */
export function buildLinkRows(links, t) {
  return links.map((link, index) => {
    const isFirst = !isSameSection(link, links[index - 1]);
    return {
      id: link.id,
      link,
      isFirst,
      isLast: !isSameSection(link, links[index + 1]),
      sectionTitle: isFirst ? getSectionTitle(link, index, t) : null,
    };
  });
}
