import { twMerge } from 'tailwind-merge';

import { Text, Touchable } from '@/components';

/** An icon above its label. It is a radio when `selected` is a boolean, otherwise a button. */
export function PlatformTile({ icon, label, selected, className, ...touchableProps }) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      className={twMerge(
        'items-center gap-1 rounded-input px-1 pb-1.5 pt-2',
        selected && 'bg-tint',
        className,
      )}
      {...touchableProps}
    >
      {icon}
      <Text
        variant="badge"
        tone={selected ? 'accent' : 'secondary'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}
