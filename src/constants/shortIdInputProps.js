import { Platform } from 'react-native';

/** The TextField props of an input that takes a short ID. */
export const SHORT_ID_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  // Both types show Latin letters, whatever the keyboard's language is.
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  ltr: true,
  style: { letterSpacing: 2 },
};
