/** Returns `shortId` as two groups of four characters, for display only. */
export function formatShortId(shortId) {
  return `${shortId.slice(0, 4)} ${shortId.slice(4)}`;
}
