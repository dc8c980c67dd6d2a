import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from './ThemeScope';
import { palettes } from './tokens';

/** @param {{ preference: 'system' | 'indigo' | 'light', children: React.ReactNode }} props */
export function ThemeProvider({ preference = 'system', children }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'indigo' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(palettes[name].background);
  }, [name]);

  return (
    <ThemeScope name={name} className="flex-1">
      <StatusBar style={name === 'indigo' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
