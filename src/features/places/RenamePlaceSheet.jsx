import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet, SubmitFooter, useToast } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useTextRules } from '@/hooks/useTextRules';
import { normalizeText } from '@/utils/text';

import { usePlaceMutations } from './usePlaceMutations';

export function RenamePlaceSheet({ place, visible, onClose }) {
  const { t } = useTranslation();
  const getTextRules = useTextRules();
  const showToast = useToast();
  const { renamePlace } = usePlaceMutations();
  const { control, formState, handleSubmit, reset } = useForm({ values: { name: place.name } });

  const submitForm = handleSubmit(({ name }) =>
    renamePlace.mutate(
      { id: place.id, name: normalizeText(name) },
      {
        onSuccess: () => {
          showToast({ message: t('places.rename.done') });
          onClose();
        },
      },
    ),
  );

  function resetForm() {
    reset();
    renamePlace.reset();
  }

  return (
    <Sheet
      visible={visible}
      title={t('places.rename.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      onDismiss={resetForm}
      footer={<SubmitFooter title={t('common.save')} mutation={renamePlace} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        rules={getTextRules({
          maxCount: TEXT_LIMITS.placeName,
          requiredMessage: t('places.rename.required'),
        })}
        label={t('places.rename.label')}
        hint={place.address}
        maxCount={TEXT_LIMITS.placeName}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
