import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from './deviceLocale';

test.each([
  [['pt'], 'pt'],
  [['sv', 'de', 'en'], 'de'],
  [['ja'], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expected);
});
