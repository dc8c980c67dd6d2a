import { Children } from 'react';
import { I18nManager, Text as NativeText } from 'react-native';

import { getFontStyle, TYPE_SCALE, useIsRtl, useToneColor } from '@/theme';

function getTextAlign(align, isRtl) {
  if (align === 'center') return 'center';
  // React Native swaps 'left' and 'right' itself while I18nManager.isRTL is set.
  const isStartLeft = isRtl === Boolean(I18nManager.isRTL);
  return (align === 'start') === isStartLeft ? 'left' : 'right';
}

/** Text on the type scale. `ltr` keeps an ID, URL or handle left to right in every language. */
export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  align = 'start',
  ltr = false,
  style,
  children,
  ...textProps
}) {
  const color = useToneColor(tone);
  const isRtl = useIsRtl();
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      {...textProps}
      style={[
        getFontStyle({ text, variant, weight }),
        { color, textAlign: getTextAlign(align, isRtl) },
        ltr && { writingDirection: 'ltr' },
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}
