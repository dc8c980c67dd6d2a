/** Returns text unchanged when its percent-encoding is malformed. */
export function decodePercentEncoding(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
