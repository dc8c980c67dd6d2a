import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

const CORNER_PATHS = [
  'M3 64V40A37 37 0 0 1 40 3H64',
  'M204 3H228A37 37 0 0 1 265 40V64',
  'M265 204V228A37 37 0 0 1 228 265H204',
  'M64 265H40A37 37 0 0 1 3 228V204',
].join('');

export function ViewfinderFrame({ size }) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 268 268">
        <Path
          d={CORNER_PATHS}
          fill="none"
          stroke={colors.onDark}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
