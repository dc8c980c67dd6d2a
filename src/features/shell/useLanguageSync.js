import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { flushQueryPersistence } from '@/api/queryPersistence';
import { isRtlLanguage } from '@/constants/languages';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/i18n';

/**
 * Applies `language` to the texts and the layout direction.
 * @param {string | undefined} language Undefined until it is known, since applying a temporary
 *   language could cost an extra reload.
 */
export function useLanguageSync(language) {
  const queryClient = useQueryClient();
  const { layoutDirection } = useServices();

  useLayoutEffect(() => {
    if (language === undefined) return;
    if (language !== i18n.language) i18n.changeLanguage(language);
    layoutDirection.applyDirection(isRtlLanguage(language) ? 'rtl' : 'ltr', {
      // After the reload, the language comes from the stored user.
      beforeReload: () => flushQueryPersistence(queryClient),
    });
  }, [language, layoutDirection, queryClient]);
}
