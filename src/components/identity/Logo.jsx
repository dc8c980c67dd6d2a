import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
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
            <Circle cx={35} cy={30} r={24} stroke={colors.logo} />
            <Circle cx={35} cy={66} r={28} stroke={lowerColor} />
            {/* Redraws one side of the upper link above the lower one, so that they interlock. */}
            <Path d="M59 30a24 24 0 0 1-24 24" stroke={colors.logo} />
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
