import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/components';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { DraggableRow } from '../drag/DraggableRow';
import { DragHandle } from '../drag/DragHandle';
import { getMoveActionProps } from '../drag/getMoveActionProps';
import { formatDisplayUrl } from '../formatDisplayUrl';
import { getLinkTitle } from '../getLinkTitle';
import { LinkListRow } from '../LinkListRow';

/** `isSelected` is undefined outside selection mode. The callbacks must keep their identity. */
export const LibraryLinkRow = memo(function LibraryLinkRow({
  link,
  isFirst,
  isLast,
  isSelected,
  isOffline,
  canMoveUp,
  canMoveDown,
  onOpenMenu,
  onSelect,
  onTogglePin,
  onMove,
}) {
  const { t } = useTranslation();
  const title = getLinkTitle(link, t);
  const isSelecting = isSelected !== undefined;
  const visibility = link.isPublic ? t('links.visibility.public') : t('links.visibility.private');
  const taps = t('links.tapCount', { count: link.tapCount });
  // The short form leaves "Public" to the icon, and omits the taps of a private link.
  const hasShortDetails = useIsNarrow() || (!link.isPublic && link.tapCount === 0);
  const shortDetails = link.isPublic ? taps : visibility;

  const controls = (
    <>
      <IconButton
        icon={link.pinned ? 'pushpin' : 'pushpin-outline'}
        iconSize={19}
        variant={link.pinned ? 'tinted' : 'plain'}
        label={t('links.actions.pinNamed', { title })}
        selected={link.pinned}
        disabled={isOffline}
        onPress={() => onTogglePin(link)}
        className="border-4 border-surface"
      />
      <DragHandle testID={`drag-handle-${title}`} disabled={!canMoveUp && !canMoveDown} />
    </>
  );

  return (
    <DraggableRow isFirst={isFirst} isLast={isLast}>
      <LinkListRow
        link={link}
        checked={isSelected}
        aria-label={[title, formatDisplayUrl(link.url), visibility, taps].join(', ')}
        onPress={() => (isSelecting ? onSelect([link], !isSelected) : onOpenMenu(link))}
        onLongPress={() => onSelect([link], !isSelected)}
        accessory={<>{!isSelecting && controls}</>}
        className="pe-0"
        {...getMoveActionProps(
          { canMoveUp, canMoveDown, onMove: (offset) => onMove(link, offset) },
          t,
        )}
      >
        <View className="flex-row items-center gap-1 pt-0.5">
          <Icon name={link.isPublic ? 'earth' : 'lock-closed'} size={12} tone="secondary" />
          <Text variant="badge" weight="regular" tone="secondary" className="shrink">
            {hasShortDetails ? shortDetails : [visibility, taps].join(t('components.separator'))}
          </Text>
        </View>
      </LinkListRow>
    </DraggableRow>
  );
});
