import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/theme';

import { Text } from '../base/Text';

const APP_NAME = 'Octavo';

/** Two chain links that form an 8. `size` is the height of the mark. */
export function Logo({ size = 28, wordmark = false, onDark = false, className }) {
  const colors = useColors();
  const lowerColor = onDark ? colors.onDark : colors.accent;

  return (
    <View className={twMerge('flex-row items-center', className)} style={{ gap: size * 0.3 }}>
      <View aria-hidden>
        <Svg width={size * 0.7} height={size} viewBox="0 0 70 100">
          <G fill="none" strokeWidth={11}>
            <Rect x={13} y={6} width={44} height={52} rx={22} stroke={colors.logo} />
            <Rect x={8} y={38} width={54} height={56} rx={27} stroke={lowerColor} />
            {/* Redraws one side of the upper link above the lower one, so that they interlock. */}
            <Path d="M57 30v6a22 22 0 0 1-22 22" stroke={colors.logo} />
          </G>
        </Svg>
      </View>
      {wordmark && (
        <Text
          role="heading"
          variant="display"
          tone={onDark ? 'onDark' : 'text'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.88, lineHeight: size * 1.15 }}
        >
          {APP_NAME}
        </Text>
      )}
    </View>
  );
}
