import { useTranslation } from 'react-i18next';

import { isRtlLanguage } from '@/constants/languages';

/** Returns true when the interface language is written right to left. */
export function useIsRtl() {
  const { i18n } = useTranslation();
  return isRtlLanguage(i18n.language);
}
