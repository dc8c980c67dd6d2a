import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, useConfirm, useErrorToast, useToast } from '@/components';
import { openProfile } from '@/features/network/openProfile';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useUpdateProposal } from './proposalQueries';

/** The buttons of a pending or accepted proposal. */
export function ProposalActions({ proposal }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const updateProposal = useUpdateProposal(proposal.id);

  async function saveStatus(status) {
    try {
      await updateProposal.mutateAsync(status);
      showToast({ message: t(`proposals.toasts.${status}`) });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmStatus(status) {
    const isConfirmed = await confirm({
      title: t(`proposals.confirmations.${status}`),
      message: t('proposals.confirmations.message', { name: proposal.otherUser.displayName }),
      confirmTitle: t(`proposals.actions.${status}`),
      destructive: true,
    });
    if (isConfirmed) await saveStatus(status);
  }

  const getButtonProps = (status, onPress) => ({
    title: t(`proposals.actions.${status}`),
    size: 'large',
    loading: updateProposal.isPending && updateProposal.variables === status,
    disabled: isOffline || updateProposal.isPending,
    onPress: () => onPress(status),
  });
  const acceptProps = getButtonProps('accepted', saveStatus);
  const declineProps = getButtonProps('declined', confirmStatus);
  const withdrawProps = getButtonProps('withdrawn', confirmStatus);

  if (proposal.status === 'accepted') {
    return (
      <Button
        size="large"
        icon="person"
        title={t('proposals.openProfile')}
        onPress={() => openProfile(proposal.otherUser.shortId)}
      />
    );
  }
  if (proposal.direction === 'sent') {
    return <Button variant="secondary" icon="arrow-undo" {...withdrawProps} />;
  }
  return (
    <ButtonRow>
      <Button variant="secondary" {...declineProps} />
      <Button icon="checkmark" {...acceptProps} />
    </ButtonRow>
  );
}
