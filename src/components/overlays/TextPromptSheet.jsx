import { useForm } from 'react-hook-form';

import { normalizeText } from '@/utils/text';

import { Button } from '../controls/Button';
import { FormTextField } from '../forms/FormTextField';
import { ErrorNotice } from '../states/ErrorState';
import { Sheet } from './Sheet';

/**
 * A sheet that edits one line of text. `validate` and `onSubmit` receive it normalized. `error` is
 * the failure of the request that `onSubmit` sent.
 */
export function TextPromptSheet({
  visible,
  onClose,
  onDismiss,
  title,
  initialText,
  validate = () => true,
  submitButton,
  onSubmit,
  error,
  ...fieldProps
}) {
  const { control, formState, handleSubmit, reset } = useForm({ values: { text: initialText } });
  const submitText = handleSubmit(({ text }) => onSubmit(normalizeText(text)));

  return (
    <Sheet
      visible={visible}
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      onDismiss={() => {
        reset();
        onDismiss?.();
      }}
      footer={<Button size="large" onPress={submitText} {...submitButton} />}
    >
      <FormTextField
        control={control}
        name="text"
        validate={(text) => validate(normalizeText(text))}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      <ErrorNotice error={error} onRetry={submitText} />
    </Sheet>
  );
}
