import { Ionicons } from '@react-native-vector-icons/ionicons';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useIsRtl, useToneColor } from '@/theme';

const DIRECTIONAL_NAME =
  /^((arrow|chevron|caret)-(back|forward|undo|redo)|log-(in|out)|exit|enter|send|paper-plane|open)/;

function Pushpin({ size, color, isFilled }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G transform="rotate(40 12 12)" stroke={color} strokeWidth={1.7} strokeLinejoin="round">
        <Path
          d="M8.5 2.5h7v1.8l-1 1v4.4l3 3.1v1.7h-11v-1.7l3-3.1V5.3l-1-1z"
          fill={isFilled ? color : 'none'}
        />
        <Path d="M12 14.5v8" strokeLinecap="round" />
      </G>
    </Svg>
  );
}

/** A decorative glyph. `name` is an Ionicons name, `pushpin` or `pushpin-outline`. */
export function Icon({ name, size = 20, tone = 'text', color, className }) {
  const toneColor = useToneColor(tone);
  const isMirrored = useIsRtl() && DIRECTIONAL_NAME.test(name);
  const glyphProps = { size, color: color ?? toneColor };

  return (
    <View
      aria-hidden
      className={className}
      style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}
    >
      {name.startsWith('pushpin') ? (
        <Pushpin {...glyphProps} isFilled={name === 'pushpin'} />
      ) : (
        <Ionicons {...glyphProps} name={name} />
      )}
    </View>
  );
}
