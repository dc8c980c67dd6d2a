import { useState } from 'react';
import { View } from 'react-native';

import { Avatar, QrCode, Text } from '@/components';
import { PlatformIcon } from '@/features/links/PlatformIcon';
import { ThemeScope, useTheme } from '@/theme';
import { formatShortId } from '@/utils/formatShortId';
import { buildProfileCode } from '@/utils/parseShortId';

const CANVAS_SIZE = 390;
const MAX_SCALE = 1.15;
const EXAMPLE_USER = { shortId: 'K7M2QX9D', displayName: 'Maya Okafor' };

// Offsets from the center of the canvas, in points.
const TILES = [
  { platform: 'instagram', x: -134, y: -124, angle: -12 },
  { platform: 'youtube', x: 136, y: -144, angle: 10 },
  { platform: 'tiktok', x: 144, y: 16, angle: -6 },
  { platform: 'whatsapp', x: -140, y: 56, angle: 8 },
  { platform: 'spotify', x: -86, y: 162, angle: -10 },
  { platform: 'linkedin', x: 98, y: 152, angle: 12 },
];

function CanvasItem({ x, y, angle, borderRadius, children }) {
  const { shadows } = useTheme();
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }];

  return (
    <View className="absolute" style={{ borderRadius, boxShadow: shadows.floating, transform }}>
      {children}
    </View>
  );
}

/** A profile card among platform icons, scaled to the available space. */
export function SignInIllustration() {
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CANVAS_SIZE, layout.height / CANVAS_SIZE, MAX_SCALE));
  }

  return (
    <View aria-hidden className="min-h-44 grow" onLayout={updateScale}>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ transform: [{ scale }] }}
      >
        <CanvasItem x={0} y={-22} angle={-5} borderRadius={28}>
          <ThemeScope name="light" className="items-center rounded-sheet bg-surface px-4 py-5">
            <Avatar user={EXAMPLE_USER} size={56} shape="square" />
            <QrCode value={buildProfileCode(EXAMPLE_USER.shortId)} size={168} />
            <Text ltr weight="bold" allowFontScaling={false} style={{ letterSpacing: 2 }}>
              {formatShortId(EXAMPLE_USER.shortId)}
            </Text>
          </ThemeScope>
        </CanvasItem>
        {TILES.map(({ platform, ...position }) => (
          <CanvasItem key={platform} borderRadius={16} {...position}>
            <PlatformIcon platform={platform} size={54} />
          </CanvasItem>
        ))}
      </View>
    </View>
  );
}
