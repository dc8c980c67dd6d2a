import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/utils/text';

import { TextField } from './TextField';

/**
 * A TextField bound to the react-hook-form field `name`. It refuses more than `maxCount` characters,
 * and is optional unless `requiredMessage` is given. `validate` returns true or a translated message.
 */
export function FormTextField({
  control,
  name,
  maxCount,
  requiredMessage,
  validate = () => true,
  error,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateText(value) {
    const characterCount = countCharacters(value ?? '');
    if (characterCount === 0 && requiredMessage) return requiredMessage;
    if (characterCount > (maxCount ?? Infinity)) {
      return t('common.textTooLong', { count: characterCount - maxCount });
    }
    return validate(value);
  }

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: validateText }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          maxCount={maxCount}
          error={fieldState.error?.message ?? error}
          {...fieldProps}
        />
      )}
    />
  );
}
