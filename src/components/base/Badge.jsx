import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';
import { Text } from './Text';
import { TINTS } from './tones';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, tone = 'neutral', icon, ltr, className }) {
  const tint = TINTS[tone];
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        tint.className,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tint.contentTone} />}
      <Text variant="badge" tone={tint.contentTone} ltr={ltr} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The number of items that wait for the user. Renders nothing when `count` is 0. */
export function CountBadge({ count, className }) {
  const { t } = useTranslation();
  if (!count) return null;

  return (
    <View
      className={twMerge(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-fill px-1',
        className,
      )}
    >
      <Text variant="badge" tone="onDark" maxFontSizeMultiplier={1.1} style={{ fontSize: 11 }}>
        {count > MAX_DISPLAYED_COUNT
          ? t('components.numberOverflow', { value: MAX_DISPLAYED_COUNT })
          : t('components.number', { value: count })}
      </Text>
    </View>
  );
}
