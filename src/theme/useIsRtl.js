import { useTranslation } from 'react-i18next';

/** Returns true when the interface language is written right to left. */
export function useIsRtl() {
  const { i18n } = useTranslation();
  return i18n.language === 'ar';
}
