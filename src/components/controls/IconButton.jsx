import { twMerge } from 'tailwind-merge';

import { Icon } from '../base/Icon';
import { Spinner } from '../base/Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  tinted: { className: 'bg-tint', tone: 'accent' },
  plain: { tone: 'secondary' },
  primary: { className: 'bg-primary', tone: 'onDark' },
  overlay: { className: 'bg-overlay', tone: 'onDark' },
};

/** A round 44-point button. `label` is its accessible name; `selected` makes it a toggle. */
export function IconButton({
  icon,
  iconSize = 21,
  label,
  variant = 'tinted',
  selected,
  tone = selected && variant === 'plain' ? 'accent' : VARIANTS[variant].tone,
  loading = false,
  disabled = false,
  className,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled || loading}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        className,
      )}
      {...touchableProps}
    >
      {loading ? (
        <Spinner aria-hidden tone={tone} />
      ) : (
        <Icon name={icon} size={iconSize} tone={tone} />
      )}
    </Touchable>
  );
}
