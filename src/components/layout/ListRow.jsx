import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useHasLargeText } from '@/hooks/useIsNarrow';

import { Icon } from '../base/Icon';
import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';

/**
 * A row with a title and a subtitle. `trailing` is part of the press target; `accessory` renders
 * beside it, because a screen reader cannot reach a control that is nested in another.
 * `wideTrailing` is a `trailing` with text of its own, which large text moves under the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  subtitleLtr = false,
  numberOfLines,
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  trailing,
  wideTrailing,
  accessory,
  onPress,
  chevron = Boolean(onPress) && !trailing && !wideTrailing && !accessory,
  className,
  children,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  const row = (
    <Container
      onPress={onPress}
      className={twMerge(
        'min-h-11 flex-row items-center gap-3 py-2.5',
        // In a mirrored layout `px-*` would override `pe-*`, so the two are never combined.
        accessory ? 'flex-1 pe-1 ps-3.5' : 'px-3.5',
        className,
      )}
      {...containerProps}
    >
      {leading}
      <View className="flex-1">
        <Text weight="semibold" tone={tone} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary" ltr={subtitleLtr} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {children}
        {hasLargeText && wideTrailing && <View className="flex-row pt-1">{wideTrailing}</View>}
      </View>
      {!hasLargeText && wideTrailing}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Container>
  );
  if (!accessory) return row;

  return (
    <View className="flex-row items-center pe-2">
      {row}
      {accessory}
    </View>
  );
}
