import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { palettes, SHADOWS } from './tokens';

function createTheme(name) {
  const colors = palettes[name];
  const variables = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);
  return { name, colors, shadows: SHADOWS[name], variables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), indigo: createTheme('indigo') };

const ThemeContext = createContext(THEMES.light);

/** A View whose descendants use the theme `name`, both in class names and through `useTheme`. */
export function ThemeScope({ name, children, ...viewProps }) {
  const theme = THEMES[name];
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

export function useColors() {
  return useTheme().colors;
}

/** @param {'text'|'secondary'|'accent'|'success'|'warning'|'danger'|'onDark'} tone */
export function useToneColor(tone) {
  return useColors()[tone === 'secondary' ? 'textSecondary' : tone];
}
