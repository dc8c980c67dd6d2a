import { getPlatform, getPlatformName } from './platforms';

/**
 * Returns the link's title, else its platform's name, or its host for a custom link.
 * @param {{ platform: string, url: string, title?: string | null }} link
 */
export function getLinkTitle(link, t) {
  if (link.title) return link.title;
  const platform = getPlatform(link.platform);
  if (platform.id === 'custom') return link.url.split(/[/?#]/)[2].replace(/^www\./, '');
  return getPlatformName(platform, t);
}
