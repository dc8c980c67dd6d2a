import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Spinner, useConfirm } from '@/components';
import { DownloadDataRow } from '@/features/account/DownloadDataRow';
import { useManageSubscription } from '@/features/account/useManageSubscription';
import { useSignOut } from '@/features/auth/useSignOut';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const manageSubscription = useManageSubscription();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      icon: 'log-out',
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmTitle: t('settings.signOut'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <SettingsSection title={t('settings.account')}>
      <ListRow
        icon="sparkles"
        title={t('account.manageSubscription')}
        subtitle={
          user.plan === 'pro'
            ? t('settings.proPlan', { date: formatDate(user.proUntil, 'medium') })
            : t('settings.freePlan')
        }
        disabled={isOffline}
        onPress={manageSubscription}
      />
      <DownloadDataRow subtitle={t('settings.downloadHint')} />
      <ListRow
        icon="log-out"
        title={t('settings.signOut')}
        subtitle={user.email}
        subtitleLtr
        trailing={signOut.isPending ? <Spinner /> : undefined}
        disabled={signOut.isPending}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title={t('account.deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </SettingsSection>
  );
}
