import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/theme';

import { Card } from '../layout/Card';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. `className` gives it its size and shape. */
export function Skeleton({ className, style }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View
      aria-hidden
      className={twMerge('h-3 overflow-hidden rounded-xl', className)}
      style={style}
    >
      <Animated.View style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
}

function SkeletonRow({ className }) {
  return (
    <View className={twMerge('flex-row items-center gap-3', className)}>
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="w-2/5" />
        <Skeleton className="h-2.5 w-3/4" />
      </View>
    </View>
  );
}

/** A placeholder in the shape of a list: 'rows' in one card, or separate 'cards'. */
export function SkeletonList({
  variant = 'rows',
  rowCount = variant === 'rows' ? 5 : 3,
  className,
}) {
  const indexes = Array.from({ length: rowCount }, (_, index) => index);

  if (variant === 'rows') {
    return (
      <Card divided className={className}>
        {indexes.map((index) => (
          <SkeletonRow key={index} className="px-3.5 py-2.5" />
        ))}
      </Card>
    );
  }

  return (
    <View className={twMerge('gap-3', className)}>
      {indexes.map((index) => (
        <Card key={index} className="gap-3">
          <SkeletonRow />
          <Skeleton />
          <Skeleton className="w-2/3" />
        </Card>
      ))}
    </View>
  );
}
