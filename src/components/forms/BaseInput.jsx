import { useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';

import { FONT_FAMILIES, MOTION_DURATION_MS, TYPE_SCALE, useIsRtl, useTheme } from '@/theme';

import { useIsInModal } from '../overlays/ModalLayer';

/** A themed TextInput without a frame. The parent draws the outline and the focus state. */
export function BaseInput({ ref, ltr = false, autoFocus = false, style, ...inputProps }) {
  const { name, colors } = useTheme();
  const isRtl = useIsRtl() && !ltr;
  const inputRef = useRef(null);
  // Android shows no keyboard for an input that takes focus before its modal's window does.
  const isFocusDeferred = useIsInModal() && autoFocus;

  useImperativeHandle(ref, () => inputRef.current);
  useEffect(() => {
    if (!isFocusDeferred) return undefined;
    const timer = setTimeout(() => inputRef.current.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDeferred]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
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
        // Android ignores writingDirection and orders digits by the layout direction.
        ltr && { direction: 'ltr', writingDirection: 'ltr' },
        style,
      ]}
    />
  );
}
