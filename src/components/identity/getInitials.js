const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ARABIC_LETTER = /[\u0620-\u064A]/;

/** Returns the first letters of the first and last word of `displayName`, ignoring symbols. */
export function getInitials(displayName) {
  const initials = displayName
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT)?.[0].toUpperCase() ?? []);
  const [first = ''] = initials;
  // Two Arabic letters would join and read as a word.
  return initials.length < 2 || ARABIC_LETTER.test(first) ? first : first + initials.at(-1);
}
