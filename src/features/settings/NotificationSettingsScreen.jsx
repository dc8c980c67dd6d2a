import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, ScreenHeader, SwitchRow, Text, useErrorToast } from '@/components';
import { useEnableNotifications } from '@/features/notifications/useEnableNotifications';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

import { NOTIFICATION_TYPES } from './notificationTypes';
import { useSaveSettings } from './useSaveSettings';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const saveSettings = useSaveSettings();
  const enableNotifications = useEnableNotifications();
  const showErrorToast = useErrorToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function setNotification(name, isEnabled) {
    if (isEnabled) {
      const isGranted = await enableNotifications();
      setIsPermissionDenied(!isGranted);
      if (!isGranted) return;
    }
    await saveSettings({ notificationPrefs: { [name]: isEnabled } });
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.notifications.title')} />}>
      {isPermissionDenied && (
        <Notice
          tone="danger"
          icon="notifications-off"
          message={t('settings.notifications.denied')}
          action={{ title: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <Card divided>
        {NOTIFICATION_TYPES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.notifications.types.${name}`)}
            subtitle={t(`settings.notifications.hints.${name}`)}
            value={user.notificationPrefs[name]}
            disabled={isOffline}
            onValueChange={(isEnabled) => setNotification(name, isEnabled).catch(showErrorToast)}
          />
        ))}
      </Card>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('settings.notifications.footnote')}
      </Text>
    </Screen>
  );
}
