import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.about')}>
      <ListRow
        icon="document-text"
        title={t('common.terms')}
        onPress={() => router.push('/legal/terms')}
      />
      <ListRow
        icon="shield-checkmark"
        title={t('common.privacyNotice')}
        onPress={() => router.push('/legal/privacy')}
      />
      <ListRow
        icon="heart"
        title={t('legal.credits.title')}
        onPress={() => router.push('/legal/credits')}
      />
    </SettingsSection>
  );
}
