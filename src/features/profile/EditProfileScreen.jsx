import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  ScreenHeader,
  SubmitFooter,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ProfileFields } from './ProfileFields';
import { useSaveProfile } from './useSaveProfile';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { photoUrl, displayName, category, bio } = useCurrentUser();
  const goBack = useGoBack();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { photoUrl, displayName, category, bio },
  });
  const saveProfile = useSaveProfile({ isPhotoChanged: formState.dirtyFields.photoUrl });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  function finishEditing() {
    showToast({ message: t('profile.edit.saved') });
    allowLeave();
    goBack();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('profile.edit.title')} />}
      offlineMessage={t('profile.form.offline')}
      footer={
        <SubmitFooter
          title={t('common.save')}
          mutation={saveProfile}
          onPress={handleSubmit((values) =>
            saveProfile.mutate(values, { onSuccess: finishEditing }),
          )}
        />
      }
    >
      <ProfileFields control={control} />
    </FormScreen>
  );
}
