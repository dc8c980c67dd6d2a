import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { TINTS } from '../base/tones';
import { useAnnouncement } from '../base/useAnnouncement';
import { Touchable } from '../controls/Touchable';

const TONES = {
  info: { ...TINTS.accent, icon: 'information-circle' },
  success: { ...TINTS.success, icon: 'checkmark-circle' },
  warning: { ...TINTS.warning, icon: 'warning' },
  danger: { ...TINTS.danger, icon: 'alert-circle' },
};

/** A tinted message inside the content. Screen readers announce the `danger` tone. */
export function Notice({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  className,
}) {
  const { contentTone } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View className={twMerge('flex-row gap-3 rounded-card p-4', TONES[tone].className, className)}>
      <Icon name={icon} tone={contentTone} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && (
          <Text weight="semibold" tone={contentTone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text role={isAlert ? 'alert' : undefined} tone={contentTone} style={{ fontSize: 14 }}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable
            disabled={action.disabled}
            onPress={action.onPress}
            className="-my-2.5 min-h-11 min-w-11 justify-center self-start"
          >
            <Text
              weight="bold"
              tone={contentTone}
              style={{ fontSize: 14, textDecorationLine: 'underline' }}
            >
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
