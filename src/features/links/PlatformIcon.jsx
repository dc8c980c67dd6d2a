import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components';
import { useColors } from '@/theme';

import { BRAND_GLYPH_PATHS } from './brandGlyphPaths';
import { getPlatform, isBrand } from './platforms';

const CORNER_RADIUS_RATIO = 0.29;
const GLYPH_SIZE_RATIO = 0.54;

function PlatformGlyph({ platform, size, color }) {
  const path = BRAND_GLYPH_PATHS[platform.icon];
  if (path) {
    return (
      <Svg width={size} height={size} viewBox="-1 -1 26 26">
        <Path d={path} fill={color} />
      </Svg>
    );
  }
  if (!isBrand(platform)) return <Icon name={platform.icon} size={size} color={color} />;
  return <FontAwesome6 iconStyle="brand" name={platform.icon} size={size} color={color} />;
}

/** A decorative tile: the glyph of the platform with the ID `platform`, on its brand color. */
export function PlatformIcon({ platform: platformId, size = 42 }) {
  const { onDark, overlay } = useColors();
  const platform = getPlatform(platformId);
  const hasGradient = platform.colors.length > 1;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
        backgroundColor: platform.colors[0],
        // Outlines a black tile on the dark theme.
        borderColor: overlay,
        borderWidth: hasGradient ? 0 : StyleSheet.hairlineWidth,
      }}
    >
      {hasGradient && (
        <LinearGradient
          colors={platform.colors}
          start={{ x: 0, y: 1 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PlatformGlyph
        platform={platform}
        size={Math.round(size * GLYPH_SIZE_RATIO)}
        color={platform.glyphColor ?? onDark}
      />
    </View>
  );
}
