import { decodePercentEncoding } from './decodePercentEncoding';

const DEVICE_SUBDOMAIN_PATTERN = '(?:(?:www|m|mobile)\\.)?';

/** Compiles "host/path", in which "*" is one label or segment and "{handle}" is captured. */
function compileLocationPattern(location) {
  const source = location
    .replaceAll('.', '\\.')
    .replaceAll('*', '[^./]+')
    .replace('@', '(?:@|%40)')
    .replace('{handle}', '([^/]+)');
  return new RegExp(`^${DEVICE_SUBDOMAIN_PATTERN}${source}/*$`, 'i');
}

function matchTemplate(template, url) {
  const [location, query] = template.replace('https://', '').split('?');
  const match = compileLocationPattern(location).exec(`${url.host}${url.pathname}`);
  if (!match) return null;
  return query ? url.searchParams.get(query.split('=')[0]) : decodePercentEncoding(match[1]);
}

/**
 * Returns the unvalidated text at the handle's position in a profile URL, or null for another URL.
 * @param {import('../platforms').Platform} platform
 * @param {URL} url
 */
export function extractHandle(platform, url) {
  const { urlTemplate, profileAliases = [], actionParameters = [] } = platform;
  // Rebuilding from the template would drop an action, such as WhatsApp's prefilled message.
  if (!urlTemplate || actionParameters.some((name) => url.searchParams.get(name))) return null;

  const templates = [urlTemplate, ...profileAliases];
  return templates.map((template) => matchTemplate(template, url)).find(Boolean) ?? null;
}
