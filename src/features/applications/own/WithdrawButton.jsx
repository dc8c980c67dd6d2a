import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useErrorToast, useToast } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useWithdrawApplication } from './ownApplicationQueries';

const WITHDRAWABLE_STATUSES = ['submitted', 'shortlisted'];

/** Withdraws `application` after a confirmation. Renders nothing once it has ended. */
export function WithdrawButton({ application, ...buttonProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const withdrawApplication = useWithdrawApplication();

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      icon: 'arrow-undo',
      title: t('applications.withdraw.confirmTitle'),
      message: t('applications.withdraw.confirmMessage'),
      confirmTitle: t('applications.withdraw.title'),
      destructive: true,
    });
    if (!isConfirmed) return;

    try {
      await withdrawApplication.mutateAsync(application.id);
      showToast({ message: t('applications.withdraw.toast') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (!WITHDRAWABLE_STATUSES.includes(application.status)) return null;
  return (
    <Button
      size="small"
      variant="dangerText"
      title={t('applications.withdraw.title')}
      loading={withdrawApplication.isPending && withdrawApplication.variables === application.id}
      disabled={isOffline}
      onPress={confirmWithdrawal}
      {...buttonProps}
    />
  );
}
