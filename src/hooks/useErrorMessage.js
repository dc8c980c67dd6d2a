import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that describes any thrown error in the user's language. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error?.code}`, 'errors.unknown']), [t]);
}
