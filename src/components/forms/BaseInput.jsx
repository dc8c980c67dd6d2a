import { TextInput } from 'react-native';

import { FONT_FAMILIES, TYPE_SCALE, useIsRtl, useTheme } from '@/theme';

/** A themed TextInput without a frame. The parent draws the outline and the focus state. */
export function BaseInput({ ltr = false, style, ...inputProps }) {
  const { name, colors } = useTheme();
  const isRtl = useIsRtl() && !ltr;

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={name === 'indigo' ? 'dark' : 'light'}
      maxFontSizeMultiplier={TYPE_SCALE.body.maxScale}
      {...inputProps}
      style={[
        {
          flex: 1,
          minWidth: 0,
          color: colors.text,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          // Unlike Text, TextInput does not swap 'left' and 'right' in a mirrored layout.
          textAlign: isRtl ? 'right' : 'left',
        },
        ltr && { writingDirection: 'ltr' },
        style,
      ]}
    />
  );
}
