import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { Button, ErrorState, Logo, Screen, Spinner } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';

/** Shown for a stored session without a cached user, as after a reinstall on iOS. */
export function AccountLoadingScreen({ query }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const error = query.isPaused ? new ApiError('offline') : query.error;

  return (
    <Screen showOfflineBanner={false} contentClassName="justify-center">
      <View className="items-center gap-6 pb-3">
        <Logo size={40} wordmark />
        {!error && <Spinner />}
      </View>
      {error && (
        <>
          <ErrorState error={error} onRetry={query.refetch} />
          <Button variant="text" title={t('auth.signOut')} onPress={signOut} />
        </>
      )}
    </Screen>
  );
}
