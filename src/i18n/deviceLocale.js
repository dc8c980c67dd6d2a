import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@/constants/languages';

/** Returns the first of the device's preferred languages that the app is translated into. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some(({ code }) => code === languageCode),
  );
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

/** Returns the locale for numbers and dates: the device's variant of `language`, such as ar-EG. */
export function getFormatLocale(language) {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

/** @returns {string | undefined} An IANA name. */
export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? undefined;
}
