import { getSections } from './data/getSections';

/**
 * Returns the public links in profile order: pinned links, then groups, then ungrouped links.
 * @param {import('@/api/schema').components['schemas']['LinkLibrary']} library
 */
export function getPublicLinks(library) {
  const links = getSections(library).flatMap((section) => section.links);
  const publicLinks = links.filter((link) => link.isPublic);
  return [
    ...publicLinks.filter((link) => link.pinned),
    ...publicLinks.filter((link) => !link.pinned),
  ];
}
