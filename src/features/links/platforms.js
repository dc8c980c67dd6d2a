import catalog from '../../../server/api/platforms.json';

/**
 * A row of the catalog. docs/links.md describes each field.
 * @typedef {object} Platform
 * @property {string} id
 * @property {string} name
 * @property {string} icon
 * @property {string[]} colors
 * @property {string} [glyphColor]
 * @property {'handle' | 'phone' | 'url'} inputKind
 * @property {string[]} hosts
 * @property {string} [urlTemplate]
 * @property {string} [handlePattern]
 * @property {string[]} [profileAliases]
 * @property {string[]} [reservedHandles]
 * @property {string[]} [actionParameters]
 * @property {string} [defaultDomain]
 */

/** @type {Platform[]} */
export const PLATFORMS = catalog;

const PLATFORMS_BY_ID = new Map(PLATFORMS.map((platform) => [platform.id, platform]));

/** An ID from a newer server's catalog resolves to the custom platform. */
export function getPlatform(platformId) {
  return PLATFORMS_BY_ID.get(platformId) ?? PLATFORMS_BY_ID.get('custom');
}

/** Returns false for Website and Custom, which accept any host. */
export function isBrand(platform) {
  return platform.hosts.length > 0;
}

/** Matches a lowercase hostname by whole labels. */
export function findPlatformByHost(hostname) {
  return PLATFORMS.find(({ hosts }) =>
    hosts.some((host) => hostname === host || hostname.endsWith(`.${host}`)),
  );
}

export function getPlatformName(platform, t) {
  if (platform.id === 'website') return t('links.platforms.website');
  if (platform.id === 'custom') return t('links.platforms.custom');
  return platform.name;
}
