import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormScreen, SubmitFooter, Text } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ProfileFields } from './ProfileFields';
import { useSaveProfile } from './useSaveProfile';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { displayName, photoUrl } = useCurrentUser();
  const signOut = useSignOut();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { photoUrl, displayName, category: null, bio: '' },
  });
  const saveProfile = useSaveProfile({ isPhotoChanged: formState.dirtyFields.photoUrl });

  return (
    <FormScreen
      offlineMessage={t('profile.form.offline')}
      footer={
        <SubmitFooter
          title={t('profile.onboarding.submit')}
          mutation={saveProfile}
          onPress={handleSubmit((values) => saveProfile.mutate(values))}
        />
      }
    >
      <View className="gap-1 px-1 pb-1 pt-3">
        <Text role="heading" variant="display">
          {t('profile.onboarding.title')}
        </Text>
        <Text tone="secondary">{t('profile.onboarding.subtitle')}</Text>
      </View>
      <ProfileFields control={control} />
      <Button
        variant="text"
        size="small"
        title={t('profile.onboarding.signOut')}
        disabled={saveProfile.isPending}
        onPress={() => signOut()}
        className="self-center"
      />
    </FormScreen>
  );
}
