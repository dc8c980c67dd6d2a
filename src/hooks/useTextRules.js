import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/utils/text';

/**
 * Returns a function that builds the react-hook-form rules of a text field. The field is optional
 * unless `requiredMessage` is given.
 */
export function useTextRules() {
  const { t } = useTranslation();

  return ({ maxCount, requiredMessage }) => ({
    validate(value) {
      const characterCount = countCharacters(value ?? '');
      if (characterCount === 0 && requiredMessage) return requiredMessage;
      if (characterCount <= maxCount) return true;
      return t('common.textTooLong', { count: characterCount - maxCount });
    },
  });
}
