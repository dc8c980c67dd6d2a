import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '@/components';
import { useColors } from '@/theme';

export const PLACE_KIND_ICONS = { city: 'business', airport: 'airplane' };

/** A decorative map tile. Its streets are not real: `rotation` only makes the tiles differ. */
export function PlaceTile({ icon, rotation = 0, size = 56 }) {
  const colors = useColors();
  const markerSize = size * 0.54;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-tint"
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-28 -28 56 56">
          <G transform={`rotate(${rotation})`}>
            <Circle cx={24} cy={-24} r={17} fill={colors.successTint} />
            <G fill="none" stroke={colors.surface}>
              <Path d="M-40 12C-14 20 8-14 40-6" strokeWidth={4} />
              <Path d="M-18-40L-13 40M8-40L19 40M-40-17H11M-15 22L40 18" strokeWidth={1.75} />
            </G>
          </G>
        </Svg>
      </View>
      <View
        className="items-center justify-center rounded-full border-2 border-surface bg-primary"
        style={{ width: markerSize, height: markerSize }}
      >
        <Icon name={icon} size={Math.round(markerSize * 0.48)} tone="onDark" />
      </View>
    </View>
  );
}
