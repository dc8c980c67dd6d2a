import { useTranslation } from 'react-i18next';

import { Avatar, Button, IconCircle, ListRow, useConfirm } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatShortId } from '@/utils/formatShortId';

/** One entry of the blocked list. A block has no name if the profile was already unavailable. */
export function BlockRow({ block, isPending, onUnblock }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const name = block.displayName ?? block.shortId;

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: t('moderation.unblock.title', { name }),
      message: t('moderation.unblock.message'),
      confirmTitle: t('moderation.unblock.action'),
    });
    if (isConfirmed) onUnblock({ shortId: block.shortId, name });
  }

  return (
    <ListRow
      leading={
        block.displayName ? (
          <Avatar user={block} />
        ) : (
          <IconCircle icon="person" tone="neutral" size={44} />
        )
      }
      title={block.displayName ?? t('moderation.list.unknownName')}
      subtitle={formatShortId(block.shortId)}
      subtitleLtr
      wideTrailing={
        <Button
          variant="secondary"
          size="small"
          title={t('moderation.unblock.action')}
          aria-label={t('moderation.unblock.label', { name })}
          loading={isPending}
          disabled={isOffline}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
