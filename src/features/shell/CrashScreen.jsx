import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

import { AppProviders } from './AppProviders';

/**
 * Replaces the root layout, including its providers, after a render error.
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <AppProviders user={null}>
      <Screen contentClassName="justify-center">
        <EmptyState
          icon="construct-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          action={{ title: t('common.retry'), icon: 'refresh', onPress: retry }}
        />
      </Screen>
    </AppProviders>
  );
}
