import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

// The server stops counting at 100.
const MAX_DISPLAYED_COUNT = 99;

function formatCount(t, count) {
  return count > MAX_DISPLAYED_COUNT
    ? t('components.numberOverflow', { value: MAX_DISPLAYED_COUNT })
    : t('components.number', { value: count });
}

/** Returns the accessible name of a control that has `label` and a CountBadge with `count`. */
export function getLabelWithBadge(t, label, count) {
  return count ? t('components.labelWithBadge', { label, total: formatCount(t, count) }) : label;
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
        {formatCount(t, count)}
      </Text>
    </View>
  );
}
