import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm, useErrorToast, useToast } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useUpdateOpportunity } from '../opportunityQueries';

/** The poster's actions on `opportunity`, listed after the screen's own `leadingActions`. */
export function OpportunityMenu({ opportunity, leadingActions = [], visible, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const updateOpportunity = useUpdateOpportunity(opportunity.id);

  async function saveStatus(status) {
    try {
      await updateOpportunity.mutateAsync({ status });
      showToast({ message: t(`opportunities.toasts.${status}`) });
    } catch (error) {
      showErrorToast(error, () => saveStatus(status));
    }
  }

  async function confirmClose() {
    const isConfirmed = await confirm({
      icon: 'lock-closed',
      title: t('opportunities.menu.closeTitle'),
      message: t('opportunities.menu.closeMessage'),
      confirmTitle: t('opportunities.menu.close'),
      destructive: true,
    });
    if (isConfirmed) await saveStatus('closed');
  }

  const editAction = {
    title: t('opportunities.editor.editTitle'),
    icon: 'pencil',
    onPress: () => router.push(`/opportunities/edit?opportunityId=${opportunity.id}`),
  };
  const duplicateAction = {
    title: t('opportunities.menu.duplicate'),
    icon: 'copy',
    onPress: () => router.push(`/opportunities/edit?duplicateId=${opportunity.id}`),
  };
  const closeAction = {
    title: t('opportunities.menu.close'),
    icon: 'lock-closed',
    tone: 'danger',
    onPress: confirmClose,
  };
  const reopenAction = {
    title: t('opportunities.menu.reopen'),
    icon: 'lock-open',
    onPress: () => saveStatus('open'),
  };
  const writeActions = [
    editAction,
    duplicateAction,
    opportunity.status === 'open' ? closeAction : reopenAction,
  ].map((action) => ({ ...action, disabled: isOffline || updateOpportunity.isPending }));

  return (
    <ActionSheet
      title={opportunity.title}
      actions={[...leadingActions, ...writeActions]}
      visible={visible}
      onClose={onClose}
    />
  );
}
