export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' };

/** `maxScale` caps the system text size; large styles need less of it to stay legible. */
export const TYPE_SCALE = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 21, lineHeight: 27, letterSpacing: -0.4, weight: 'bold', maxScale: 1.6 },
  section: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2, weight: 'bold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  badge: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'semibold', maxScale: 2 },
};

// Arabic and Devanagari: Inter has no glyphs for them, and letter spacing breaks their joins.
const SYSTEM_FONT_SCRIPTS = /[\u0600-\u06FF]|[\u0900-\u097F]/;
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.6;

/**
 * Returns the font style for `text`. The script of the text selects the font, not the interface
 * language, because names and bios can be in any script.
 */
export function getFontStyle({ text, variant, weight = TYPE_SCALE[variant].weight }) {
  const { fontSize, lineHeight, letterSpacing } = TYPE_SCALE[variant];
  if (SYSTEM_FONT_SCRIPTS.test(text)) {
    return {
      fontSize,
      fontWeight: SYSTEM_FONT_WEIGHTS[weight],
      lineHeight: Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO),
    };
  }
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}
