import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, Text, Touchable } from '@/components';

/** A row of buttons, each an icon above its title. */
export function ActionBar({ actions, disabled, buttonClassName }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ title, icon, tone = 'accent', ...touchableProps }) => (
        <Touchable
          key={icon}
          aria-label={title}
          disabled={disabled}
          className={twMerge(
            'min-w-[22.5%] grow items-center gap-1 rounded-input px-1 py-2.5',
            buttonClassName,
          )}
          {...touchableProps}
        >
          <Icon name={icon} size={21} tone={tone} />
          <Text variant="badge" tone={tone} align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
