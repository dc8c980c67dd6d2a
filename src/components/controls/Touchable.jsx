import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** The base of every control: a Pressable that dims while pressed and when disabled. */
export function Touchable({ role = 'button', disabled = false, className, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={twMerge('active:opacity-60', disabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
