import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { getInputErrorMessage } from '../getInputErrorMessage';
import { PasteButton } from '../PasteButton';
import { getPlatform, isBrand } from '../platforms';

// A partly typed input is usually invalid, so its error waits for a pause in typing.
const ERROR_DELAY_MS = 900;
const INPUT_PROPS = {
  handle: { inputMode: 'email', placeholder: '@name' },
  phone: { inputMode: 'tel', placeholder: '+1 202 555 0123' },
  url: { inputMode: 'url', placeholder: 'https://' },
};

function getHint(platform, target, t) {
  if (target && target.platform !== platform.id) {
    return t('links.editor.hints.detected', { platform: getPlatform(target.platform).name });
  }
  if (!isBrand(platform)) return t('links.editor.hints.anyUrl');
  return t(`links.editor.hints.${platform.inputKind}`, { platform: platform.name });
}

/** The form field `input`. Exactly one of `target` and `errorCode` is set by parsing it. */
export function LinkInputField({ control, platformId, target, errorCode, ...fieldProps }) {
  const { t } = useTranslation();
  const platform = getPlatform(platformId);
  const {
    field: { ref, value, onChange },
    formState: { isSubmitted },
  } = useController({ control, name: 'input', rules: { validate: () => !errorCode } });
  const isIdle = useDebouncedValue(value, ERROR_DELAY_MS) === value;
  const isErrorVisible = errorCode && (isSubmitted || (isIdle && errorCode !== 'input_required'));

  return (
    <TextField
      ref={ref}
      ltr
      label={t(`links.editor.labels.${platform.inputKind}`)}
      value={value}
      onChangeText={onChange}
      hint={getHint(platform, target, t)}
      error={
        isErrorVisible ? getInputErrorMessage({ errorCode, platform: platformId }, t) : undefined
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      accessory={
        value ? (
          <IconButton
            icon="close-circle"
            iconSize={18}
            variant="plain"
            label={t('components.clear')}
            onPress={() => onChange('')}
          />
        ) : (
          <PasteButton variant="text" size="small" onPaste={onChange} />
        )
      }
      {...INPUT_PROPS[platform.inputKind]}
      {...fieldProps}
    />
  );
}
