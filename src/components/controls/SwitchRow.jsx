import * as Haptics from 'expo-haptics';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { MOTION_DURATION_MS, useIsRtl } from '@/theme';

import { ListRow } from '../layout/ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const onOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <View
      className={twMerge(
        'w-[50px] flex-row rounded-full p-[3px]',
        isOn ? 'bg-primary' : 'bg-control',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-on-dark" />
      </Animated.View>
    </View>
  );
}

/** A ListRow that is one switch: a press anywhere on the row toggles `value`. */
export function SwitchRow({ title, subtitle, value, onValueChange, ...rowProps }) {
  function toggleValue() {
    Haptics.selectionAsync();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
      {...rowProps}
    />
  );
}
