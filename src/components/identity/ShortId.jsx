import { useTranslation } from 'react-i18next';
import { twMerge } from 'tailwind-merge';

import { formatShortId } from '@/utils/formatShortId';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';
import { useCopyText } from '../overlays/useToast';

const SIZES = {
  medium: { variant: 'body', style: { letterSpacing: 2 } },
  large: { variant: 'display', style: { letterSpacing: 4 } },
};

/** Displays `shortId` as two groups of four; a press copies the eight characters. */
export function ShortId({ shortId, copyable = true, size = 'medium', className }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const text = (
    <Text ltr weight="bold" className={copyable ? 'shrink' : className} {...SIZES[size]}>
      {formatShortId(shortId)}
    </Text>
  );
  if (!copyable) return text;

  return (
    <Touchable
      // Spaces make a screen reader spell the ID instead of pronouncing it.
      aria-label={t('components.copyShortId', { shortId: [...shortId].join(' ') })}
      onPress={() => copyText(shortId, t('components.shortIdCopied'))}
      className={twMerge('min-h-11 max-w-full flex-row items-center gap-1.5 self-start', className)}
    >
      {text}
      <Icon name="copy-outline" size={16} tone="secondary" />
    </Touchable>
  );
}
