const MAX_LINK_COUNT = 3;
// The capacity of a version 14 QR code at level M. Denser codes scan poorly from a phone screen.
const MAX_BYTE_COUNT = 362;

/** Escapes a text value as RFC 2426, section 4 requires. */
function escapeText(text) {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function formatVCard({ displayName, shortId }, links) {
  const name = escapeText(displayName);
  // Long lines are not folded: folding is optional, and it would only make the code denser.
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    // A display name has no known family name, so all of it is the given name.
    `N:;${name};;;`,
    `FN:${name}`,
    // A URL is a URI value, which takes no backslash escapes.
    ...links.map((link) => `URL:${link.url.replace(/[\s\\]/g, encodeURIComponent)}`),
    `NOTE:Octavo ID ${shortId}`,
    'END:VCARD',
  ];
  return lines.map((line) => `${line}\r\n`).join('');
}

/**
 * Returns a vCard 3.0 for `user`, and the links in it: the first three of `publicLinks` that fit.
 * @returns {{ vCard: string, links: object[] }}
 */
export function buildContactCard(user, publicLinks) {
  const links = [];
  for (const link of publicLinks) {
    const byteCount = new TextEncoder().encode(formatVCard(user, [...links, link])).length;
    if (byteCount <= MAX_BYTE_COUNT) links.push(link);
    if (links.length === MAX_LINK_COUNT) break;
  }
  return { vCard: formatVCard(user, links), links };
}
