import { Children } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { palettes, useColors } from '@/theme';

import { Icon } from '../base/Icon';
import { Spinner } from '../base/Spinner';
import { Text } from '../base/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', token: 'onDark' },
  secondary: { className: 'border border-border bg-surface', token: 'text', iconToken: 'accent' },
  tinted: { className: 'bg-tint', token: 'accent' },
  danger: { className: 'bg-danger-fill', token: 'onDark' },
  text: { className: 'px-2', token: 'accent' },
  dangerText: { className: 'px-2', token: 'danger' },
  // The fill is white in both themes, so the title takes the Light accent.
  onDark: { className: 'bg-on-dark', token: 'accent', palette: palettes.light },
  overlay: { className: 'bg-overlay', token: 'onDark' },
  onDarkText: { className: 'px-2', token: 'onDark' },
};

const SIZES = {
  small: { className: 'min-h-11 px-3.5', fontSize: 14, iconSize: 16 },
  medium: { className: 'min-h-[46px] px-3.5', fontSize: 15, iconSize: 18 },
  large: { className: 'min-h-[54px] px-4', fontSize: 16, iconSize: 19 },
};

/** A pill button. `icon` is an icon name or an element; a spinner replaces it while `loading`. */
export function Button({
  title,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled = false,
  className,
  ...touchableProps
}) {
  const colors = useColors();
  const { token, iconToken = token, palette = colors } = VARIANTS[variant];
  const { fontSize, iconSize } = SIZES[size];
  const iconElement =
    typeof icon === 'string' ? (
      <Icon name={icon} size={iconSize} color={palette[iconToken]} />
    ) : (
      icon
    );

  return (
    <Touchable
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      className={twMerge(
        'min-w-11 flex-row items-center justify-center gap-1.5 rounded-full py-1.5',
        SIZES[size].className,
        VARIANTS[variant].className,
        loading && 'opacity-80',
        className,
      )}
      {...touchableProps}
    >
      {loading ? <Spinner aria-hidden color={palette[iconToken]} /> : iconElement}
      <Text
        weight="semibold"
        align="center"
        className="shrink"
        style={{ color: palette[token], fontSize }}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and stacks them when their titles do not fit on one line. */
export function ButtonRow({ className, children }) {
  return (
    <View className={twMerge('flex-row flex-wrap gap-2', className)}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} className="min-w-[46%] max-w-full grow justify-center">
          {child}
        </View>
      ))}
    </View>
  );
}
