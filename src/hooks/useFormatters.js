import { useTranslation } from 'react-i18next';

import { getFormatters } from '@/i18n/formatters';

/** Returns the number and date formatters of the interface language. */
export function useFormatters() {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
