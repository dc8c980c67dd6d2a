import { getLocales } from 'expo-localization';

import { getFormatters } from './formatters';
import { i18n } from './index';

beforeAll(() => {
  getLocales.mockReturnValue([
    { languageCode: 'en', languageTag: 'en-GB' },
    { languageCode: 'ar', languageTag: 'ar-EG' },
  ]);
  jest.useFakeTimers({ now: new Date('2026-03-10T12:00:00Z') });
});

test.each([
  ['en', '1,234,567'],
  ['de', '1.234.567'],
  ['hi', '12,34,567'],
  ['ar', '١٬٢٣٤٬٥٦٧'],
])('formats a number in %s', (language, expected) => {
  expect(getFormatters(language).formatNumber(1_234_567)).toBe(expected);
});

test.each([
  ['en', 50, '+50%'],
  ['en', -33.3, '-33%'],
  ['en', -0.2, '0%'],
  ['de', 1250, '+1.250\u00A0%'],
  ['ar', 50, '\u061C+٥٠٪\u061C'],
])('formats a percent change in %s of %d', (language, percent, expected) => {
  expect(getFormatters(language).formatPercentChange(percent)).toBe(expected);
});

test.each([
  ['en', '1 March 2026'],
  ['de', '1. März 2026'],
  ['pt', '1 de março de 2026'],
])("formats a date in %s, in the device's regional variant", (language, expected) => {
  expect(getFormatters(language).formatDate('2026-03-01', 'long')).toBe(expected);
});

test.each([
  ['en', '5 hours ago'],
  ['de', 'vor 5 Stunden'],
  ['es', 'hace 5 horas'],
  ['fr', 'il y a 5 heures'],
  ['hi', '5 घंटे पहले'],
  ['pt', 'há 5 horas'],
  ['ar', 'منذ ٥ ساعات'],
])('formats a relative time in %s', (language, expected) => {
  expect(getFormatters(language).formatRelativeTime('2026-03-10T06:10:00Z')).toBe(expected);
});

test('formats the Arabic dual in the genitive', () => {
  expect(getFormatters('ar').formatRelativeTime('2026-03-10T10:00:00Z')).toBe('منذ ساعتين');
});

test("formats a time ahead of the device's clock as past", () => {
  expect(getFormatters('en').formatRelativeTime('2026-03-10T12:00:20Z')).toBe('1 minute ago');
});

test.each([
  [1, 'احذف حرفًا واحدًا.'],
  [2, 'احذف حرفين.'],
  [3, 'احذف ٣ أحرف.'],
  [11, 'احذف ١١ حرفًا.'],
  [100, 'احذف ١٠٠ حرف.'],
])('selects the Arabic plural form and digits for %d', (count, expected) => {
  expect(i18n.t('common.textTooLong', { count, lng: 'ar' })).toContain(expected);
});
