import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PrivacySection />
      <AppSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
