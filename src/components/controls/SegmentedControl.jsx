import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { palettes, useColors } from '@/theme';

import { CountBadge, getLabelWithBadge } from '../base/CountBadge';
import { Text } from '../base/Text';
import { Touchable } from './Touchable';

function Segment({ segment, isSelected, onDark, ...touchableProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, count, badgeCount } = segment;
  const title =
    count === undefined ? label : t('components.labelWithTotal', { label, total: count });
  const selectedColor = onDark ? palettes.light.accent : colors.accent;
  const idleColor = onDark ? colors.onDark : colors.textSecondary;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={getLabelWithBadge(t, title, badgeCount)}
      {...touchableProps}
    >
      <View
        className={twMerge(
          'min-h-10 grow flex-row items-center justify-center gap-1 rounded-xl px-1 py-1',
          isSelected && (onDark ? 'bg-on-dark' : 'bg-tint'),
        )}
      >
        <Text
          variant="caption"
          weight="semibold"
          align="center"
          className="shrink"
          style={{ color: isSelected ? selectedColor : idleColor }}
        >
          {title}
        </Text>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

/** Tabs in a card. Labels that do not fit on one line form two columns, so none is truncated. */
export function SegmentedControl({ segments, value, onChange, onDark = false, className }) {
  const [isWrapped, setIsWrapped] = useState(false);

  function selectSegment(segmentValue) {
    if (segmentValue === value) return;
    Haptics.selectionAsync();
    onChange(segmentValue);
  }

  function detectWrap({ nativeEvent: { layout } }) {
    if (layout.y > layout.height / 2) setIsWrapped(true);
  }

  return (
    <View
      role="tablist"
      className={twMerge(
        'flex-row flex-wrap rounded-2xl p-0.5',
        onDark ? 'bg-overlay-dim' : 'bg-surface',
        className,
      )}
    >
      {segments.map((segment) => (
        <Segment
          key={segment.value}
          segment={segment}
          isSelected={segment.value === value}
          onDark={onDark}
          onPress={() => selectSegment(segment.value)}
          onLayout={detectWrap}
          className={twMerge('max-w-full grow p-0.5', isWrapped && 'min-w-[49%]')}
        />
      ))}
    </View>
  );
}
