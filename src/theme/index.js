export { ThemeProvider } from './ThemeProvider';
export { ThemeScope, useColors, useTheme, useToneColor } from './ThemeScope';
export { AVATAR_GRADIENTS, MOTION_DURATION_MS, palettes, SCREEN_MARGIN } from './tokens';
export { FONT_FAMILIES, getFontStyle, TYPE_SCALE } from './typography';
export { useAppFonts } from './useAppFonts';
export { useIsRtl } from './useIsRtl';
