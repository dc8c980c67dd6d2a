import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';
import { TINTS } from './tones';

export function IconCircle({ icon, tone = 'accent', size = 34, className }) {
  const tint = TINTS[tone];
  return (
    <View
      className={twMerge('items-center justify-center rounded-full', tint.className, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={tint.contentTone} />
    </View>
  );
}
