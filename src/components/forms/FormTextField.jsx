import { Controller } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. `rules` return translated messages. */
export function FormTextField({ control, name, rules, error, ...fieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
          {...fieldProps}
        />
      )}
    />
  );
}
