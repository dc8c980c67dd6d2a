// A colon that is followed by a port number does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
// Two or more labels, the last of which starts with a letter. The phone's URL does not convert an
// internationalized host to ASCII, so labels may be in any script.
const HOSTNAME_PATTERN = /^(?:[\p{L}\p{M}\p{N}_-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_[^=]*|fbclid|igsh|igshid|si|mibextid|_t|_r)(?:=|$)/;

/**
 * Parses a web address, with or without a scheme, and upgrades it to https.
 * @param {string} text
 * @returns {URL | null} Null for whitespace, another scheme, credentials or an invalid host.
 */
export function parseHttpsUrl(text) {
  const absoluteUrl = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  if (/\s/.test(text) || !URL.canParse(absoluteUrl)) return null;

  const url = new URL(absoluteUrl);
  if (url.protocol === 'http:') url.protocol = 'https:';
  // The parser drops empty credentials, which would turn the handle "@name.com" into a host.
  const hasCredentials = url.username !== '' || url.password !== '' || text.startsWith('@');
  const isValid = url.protocol === 'https:' && !hasCredentials;
  return isValid && HOSTNAME_PATTERN.test(url.hostname) ? url : null;
}

/**
 * Serializes url without share-tracking parameters. The query is filtered as text, because
 * URLSearchParams would re-encode the parameters that remain.
 * @param {URL} url
 */
export function removeTrackingParameters(url) {
  const query = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return `${url.origin}${url.pathname}${query && `?${query}`}${url.hash}`;
}
