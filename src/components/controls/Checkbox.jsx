import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

/** Without `onChange` it renders only the mark, for a row that has the checkbox role itself. */
export function Checkbox({ checked, onChange, label, disabled, className }) {
  const mark = (
    <View
      aria-hidden
      className={twMerge(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        checked ? 'border-primary bg-primary' : 'border-control',
        !onChange && className,
      )}
    >
      {checked && <Icon name="checkmark" size={16} tone="onDark" />}
    </View>
  );
  if (!onChange) return mark;

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={twMerge('h-11 w-11 items-center justify-center', className)}
    >
      {mark}
    </Touchable>
  );
}
