import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/theme';

// The paths use units in which the frame spans 0 to FRAME_UNITS.
const FRAME_UNITS = 268;
const OUTER_PATH = 'M-2000-2000H2000V2000H-2000Z';
const OPENING_PATH =
  'M3 40A37 37 0 0 1 40 3H228A37 37 0 0 1 265 40V228A37 37 0 0 1 228 265H40A37 37 0 0 1 3 228Z';
const CORNERS_PATH = [
  'M3 64V40A37 37 0 0 1 40 3H64',
  'M204 3H228A37 37 0 0 1 265 40V64',
  'M265 204V228A37 37 0 0 1 228 265H204',
  'M64 265H40A37 37 0 0 1 3 228V204',
].join('');

/** Dims the screen around a square frame, and shows `children` under the frame. */
export function ViewfinderMask({ children }) {
  const colors = useColors();
  const { width, height } = useSafeAreaFrame();
  const size = Math.min(width * 0.69, height * 0.36);
  const left = (width - size) / 2;
  const top = height * 0.44 - size / 2;

  return (
    <View className="absolute inset-0">
      <View aria-hidden>
        <Svg width={width} height={height}>
          <G transform={`translate(${left} ${top}) scale(${size / FRAME_UNITS})`}>
            {/* At this opacity, white text has a contrast above 4.5:1 over a white image. */}
            <Path
              d={OUTER_PATH + OPENING_PATH}
              fill={colors.camera}
              fillOpacity={0.68}
              fillRule="evenodd"
            />
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colors.onDark}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </G>
        </Svg>
      </View>
      <View className="absolute inset-x-0 items-center gap-5 px-4 pt-6" style={{ top: top + size }}>
        {children}
      </View>
    </View>
  );
}
