import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { countCharacters } from '@/utils/text';

import { Text } from '../base/Text';
import { BaseInput } from './BaseInput';
import { FieldError, FieldLabel } from './FieldText';

function CharacterCounter({ value, maxCount }) {
  const { t } = useTranslation();
  const length = countCharacters(value ?? '');
  return (
    <FieldLabel tone={length > maxCount ? 'danger' : 'secondary'}>
      {t('components.characterCounter', { length, max: maxCount })}
    </FieldLabel>
  );
}

/** A labeled input. `maxCount` only drives the counter: longer input is kept, never truncated. */
export function TextField({
  label,
  value,
  maxCount,
  hint,
  error,
  accessory,
  multiline = false,
  disabled = false,
  onFocus,
  onBlur,
  className,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={twMerge('gap-1.5', className)}>
      <View className="flex-row items-end gap-3">
        <FieldLabel className="flex-1">{label}</FieldLabel>
        {maxCount !== undefined && <CharacterCounter value={value} maxCount={maxCount} />}
      </View>
      <View
        className={twMerge(
          // The padding compensates for the thinner idle border, so focus does not shift the text.
          'flex-row items-center rounded-input border border-border bg-surface p-px',
          isFocused && 'border-2 border-primary p-0',
          error && 'border-2 border-danger p-0',
          disabled && 'opacity-50',
        )}
      >
        <BaseInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          editable={!disabled}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={twMerge('min-h-12 px-3.5 py-3', multiline && 'max-h-56 min-h-28')}
          {...inputProps}
        />
        {accessory && <View className="min-w-11 items-center pe-1.5">{accessory}</View>}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
