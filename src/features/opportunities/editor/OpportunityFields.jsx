import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { CategoryPicker } from '@/features/profile/CategoryPicker';

import { KindPicker } from './KindPicker';

export function OpportunityFields({ form: { control, setFocus } }) {
  const { t } = useTranslation();
  const focusDescription = () => setFocus('description');

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <KindPicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('opportunities.editor.titleLabel')}
        placeholder={t('opportunities.editor.titlePlaceholder')}
        maxCount={TEXT_LIMITS.opportunityTitle}
        requiredMessage={t('opportunities.editor.titleRequired')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusDescription}
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('opportunities.editor.descriptionLabel')}
        placeholder={t('opportunities.editor.descriptionPlaceholder')}
        maxCount={TEXT_LIMITS.opportunityDescription}
        requiredMessage={t('opportunities.editor.descriptionRequired')}
      />
      <Controller
        control={control}
        name="category"
        rules={{ required: t('opportunities.editor.categoryRequired') }}
        render={({ field, fieldState }) => (
          <CategoryPicker
            label={t('opportunities.category')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
