/**
 * @typedef {import('@/api/schema').components['schemas']} Schemas
 * @typedef {{ group: Schemas['LinkGroup'] | null, links: Schemas['Link'][] }} Section
 */

/**
 * Splits a library into one section per group, followed by the section of ungrouped links. The
 * order is that of the arrays; `position` is not read, so local updates need not maintain it.
 * @param {Schemas['LinkLibrary']} library
 * @returns {Section[]}
 */
export function getSections({ groups, links }) {
  const groupSections = new Map(groups.map((group) => [group.id, { group, links: [] }]));
  const ungroupedSection = { group: null, links: [] };
  for (const link of links) {
    (groupSections.get(link.groupId) ?? ungroupedSection).links.push(link);
  }
  return [...groupSections.values(), ungroupedSection];
}
