import { renderHook } from '@testing-library/react-native';
import * as SystemUI from 'expo-system-ui';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from './ThemeProvider';
import { useTheme } from './ThemeScope';

jest.mock('expo-system-ui');

function renderTheme(preference) {
  const wrapper = ({ children }) => (
    <ThemeProvider preference={preference}>{children}</ThemeProvider>
  );
  return renderHook(useTheme, { wrapper }).result.current;
}

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'indigo'],
  ['light', 'dark', 'light'],
  ['indigo', 'light', 'indigo'],
])('the preference %s on a %s device selects %s', (preference, colorScheme, expectedName) => {
  useColorScheme.mockReturnValue(colorScheme);

  expect(renderTheme(preference).name).toBe(expectedName);
});

test("sets the native root view to the theme's background", () => {
  renderTheme('indigo');

  expect(SystemUI.setBackgroundColorAsync).toHaveBeenLastCalledWith('#11112B');
});
