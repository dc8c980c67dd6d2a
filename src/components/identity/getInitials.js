const ARABIC_LETTER = /[\u0620-\u064A\u066E-\u06D3]/;

/** Returns the first characters of the first and last word of `displayName`. */
export function getInitials(displayName) {
  const initials = displayName
    .split(/\s+/)
    .filter(Boolean)
    .map(([firstCodePoint]) => firstCodePoint.toUpperCase());
  const [first = ''] = initials;
  // Two Arabic letters would join and read as a word.
  return initials.length < 2 || ARABIC_LETTER.test(first) ? first : first + initials.at(-1);
}
