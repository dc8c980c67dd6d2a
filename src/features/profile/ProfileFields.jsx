import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';

import { CategoryPicker } from './CategoryPicker';
import { PhotoField } from './PhotoField';

/** The fields of Onboarding and Edit profile. */
export function ProfileFields({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <PhotoField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.form.name')}
        maxCount={TEXT_LIMITS.displayName}
        requiredMessage={t('profile.form.nameRequired')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="category"
        rules={{ required: t('profile.form.categoryRequired') }}
        render={({ field, fieldState }) => (
          <CategoryPicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        maxCount={TEXT_LIMITS.bio}
        multiline
      />
    </>
  );
}
