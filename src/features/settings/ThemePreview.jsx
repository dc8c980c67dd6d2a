import Svg, { Polygon, Rect } from 'react-native-svg';

import { palettes } from '@/theme';

/** A miniature screen in `theme`. System is split diagonally between both palettes. */
export function ThemePreview({ theme }) {
  const { light, indigo } = palettes;
  const palette = theme === 'indigo' ? indigo : light;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 104 52" preserveAspectRatio="none">
      <Rect width={104} height={52} fill={palette.background} />
      {theme === 'system' && <Polygon points="62,0 104,0 104,52 42,52" fill={indigo.background} />}
      <Rect x={13} y={14} width={46} height={8} rx={4} fill={palette.primary} />
      <Rect x={13} y={29} width={76} height={8} rx={4} fill={palette.textSecondary} opacity={0.4} />
    </Svg>
  );
}
