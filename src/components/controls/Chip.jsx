import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { FieldError, FieldLabel } from '../forms/FieldText';
import { Touchable } from './Touchable';

/** A 38-point pill inside a 44-point target. It is a radio when `selected` is a boolean. */
export function Chip({
  label,
  selected,
  icon,
  showCheck = true,
  role = selected === undefined ? 'button' : 'radio',
  className,
  ...touchableProps
}) {
  const tone = selected ? 'accent' : 'secondary';
  const iconName = selected && showCheck ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      className={twMerge('max-w-full py-[3px]', className)}
      {...touchableProps}
    >
      <View
        className={twMerge(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-1',
          selected ? 'border-tint bg-tint' : 'border-border bg-surface',
        )}
      >
        {iconName && <Icon name={iconName} size={15} tone={tone} />}
        <Text weight="semibold" tone={tone} className="shrink" style={{ fontSize: 14 }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap, or with `scroll` one line that scrolls across the screen margins. */
export function ChipGroup({ label, error, scroll = false, className, children, ...viewProps }) {
  return (
    <View role="group" aria-label={label} className={twMerge('gap-1', className)} {...viewProps}>
      {label && <FieldLabel>{label}</FieldLabel>}
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">{children}</View>
      )}
      <FieldError message={error} />
    </View>
  );
}
