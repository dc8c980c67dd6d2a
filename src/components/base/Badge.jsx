import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';
import { Text } from './Text';
import { TINTS } from './tones';

export function Badge({ label, tone = 'neutral', icon, ltr, className }) {
  const tint = TINTS[tone];
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        tint.className,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tint.contentTone} />}
      <Text variant="badge" tone={tint.contentTone} ltr={ltr} className="shrink">
        {label}
      </Text>
    </View>
  );
}
