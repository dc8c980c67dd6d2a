import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { LANGUAGES } from '@/constants/languages';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

import { NOTIFICATION_TYPES } from './notificationTypes';
import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';
import { ThemePicker } from './ThemePicker';
import { useSaveSettings } from './useSaveSettings';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, title: name }));

export function AppSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const saveSettings = useSaveSettings();
  const enabledNotifications = NOTIFICATION_TYPES.filter(({ name }) => user.notificationPrefs[name])
    .map(({ name }) => t(`settings.notifications.types.${name}`))
    .join(t('settings.listSeparator'));

  return (
    <SettingsSection title={t('settings.app')}>
      <ThemePicker
        value={user.theme}
        disabled={isOffline}
        onChange={(theme) => saveSettings({ theme })}
      />
      <OptionRow
        icon="language"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={user.locale}
        disabled={isOffline}
        onChange={(locale) => saveSettings({ locale })}
      />
      <ListRow
        icon="notifications"
        title={t('settings.notifications.title')}
        subtitle={enabledNotifications || t('settings.notifications.off')}
        onPress={() => router.push('/settings/notifications')}
      />
    </SettingsSection>
  );
}
