import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { arSA } from 'date-fns/locale/ar-SA';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';

import { toAsciiDigits } from '@/utils/text';

import { getFormatLocale } from './deviceLocale';

const MINUTE_MS = 60_000;
// The generic Arabic locale of date-fns puts the dual in the wrong grammatical case.
const DATE_FNS_LOCALES = { ar: arSA, de, en: enUS, es, fr, hi, pt: ptBR };
const DATE_STYLES = {
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
};

// Constructing an Intl formatter is slow on Hermes, and list rows format on every render.
function memoize(createValue) {
  const valuesByKey = new Map();
  return (argument) => {
    const key = JSON.stringify(argument);
    if (!valuesByKey.has(key)) valuesByKey.set(key, createValue(argument));
    return valuesByKey.get(key);
  };
}

/** Unlike the Date constructor, parseISO reads "2026-03-01" as a local day. */
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/**
 * Returns the number and date formatters of a language. They avoid what Hermes lacks:
 * Intl.RelativeTimeFormat, and the signDisplay and compact options of Intl.NumberFormat.
 */
export const getFormatters = memoize((language) => {
  const locale = getFormatLocale(language);
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const getDateFormat = memoize((options) => new Intl.DateTimeFormat(locale, options));

  return {
    formatNumber: (value) => numberFormat.format(value),

    /** Formats 50 as "+50%". */
    formatPercentChange(percent) {
      const magnitude = Math.round(Math.abs(percent));
      if (magnitude === 0) return percentFormat.format(0);
      // The negative pattern has the locale's sign position and direction marks.
      const negativeText = percentFormat.format(-magnitude / 100);
      return percent < 0 ? negativeText : negativeText.replace(/[-\u2212]/, '+');
    },

    /** @param {keyof typeof DATE_STYLES | Intl.DateTimeFormatOptions} style */
    formatDate: (value, style = 'medium') =>
      getDateFormat(DATE_STYLES[style] ?? style).format(parseDate(value)),

    /** Formats a past time as "2 hours ago". The minimum of one minute hides clock skew. */
    formatRelativeTime(value) {
      const now = Date.now();
      const text = formatDistanceStrict(Math.min(parseDate(value), now - MINUTE_MS), now, {
        addSuffix: true,
        locale: DATE_FNS_LOCALES[language],
        roundingMethod: 'floor',
      });
      // date-fns and Intl disagree on the digits of Hindi and Arabic.
      return toAsciiDigits(text).replace(/\d+/, (digits) => numberFormat.format(Number(digits)));
    },
  };
});
