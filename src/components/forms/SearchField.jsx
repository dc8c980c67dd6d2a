import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { BaseInput } from './BaseInput';

/** A search input named by `placeholder`. With `onPress` it is a button with the same look. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  icon = 'search',
  onPress,
  disabled,
  className,
  ...inputProps
}) {
  const { t } = useTranslation();
  const frameClassName = twMerge(
    'min-h-[46px] flex-row items-center gap-2 rounded-input border border-border bg-surface ps-3',
    className,
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={placeholder}
        disabled={disabled}
        onPress={onPress}
        className={frameClassName}
      >
        <Icon name={icon} size={18} tone="secondary" />
        <Text tone="secondary" className="shrink py-1 pe-3">
          {placeholder}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className={frameClassName}>
      <Icon name={icon} size={18} tone="secondary" />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        editable={!disabled}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 py-2"
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          variant="plain"
          label={t('components.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
