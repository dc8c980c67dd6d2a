import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { ReportSheet } from './ReportSheet';
import { useBlockUser } from './useBlockUser';

/**
 * The Report and Block menu for `user`, with both flows. Keep it mounted while `visible` is false,
 * because the flows continue after the menu closes.
 */
export function SafetySheet({ user, visible, onClose, onBlocked }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const blockUser = useBlockUser({ onBlocked });
  const [isReportVisible, setIsReportVisible] = useState(false);
  const name = user.displayName;

  async function confirmBlock(dialogTexts) {
    const isConfirmed = await confirm({
      confirmTitle: t('moderation.block.action'),
      destructive: true,
      ...dialogTexts,
    });
    if (isConfirmed) blockUser.mutate(user);
  }

  function handleBlockPress() {
    confirmBlock({
      icon: 'ban',
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
    });
  }

  function handleReported() {
    confirmBlock({
      icon: 'shield-checkmark',
      title: t('moderation.report.sentTitle'),
      message: t('moderation.report.sentMessage', { name }),
      cancelTitle: t('moderation.report.skipBlock'),
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={name}
        actions={[
          {
            title: t('moderation.report.action'),
            subtitle: t('moderation.report.actionHint'),
            icon: 'flag',
            disabled: isOffline,
            onPress: () => setIsReportVisible(true),
          },
          {
            title: t('moderation.block.action'),
            subtitle: t('moderation.block.actionHint'),
            icon: 'ban',
            tone: 'danger',
            disabled: isOffline,
            onPress: handleBlockPress,
          },
        ]}
      />
      <ReportSheet
        user={user}
        visible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
        onReported={handleReported}
      />
    </>
  );
}
