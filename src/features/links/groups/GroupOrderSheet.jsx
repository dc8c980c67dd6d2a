import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListRow, Sheet } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { SCREEN_MARGIN } from '@/theme';

import { DraggableList } from '../drag/DraggableList';
import { DraggableRow } from '../drag/DraggableRow';
import { DragHandle } from '../drag/DragHandle';

function GroupOrderRow({ group: { name }, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <DraggableRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon="folder"
        title={name}
        numberOfLines={2}
        className="min-h-14 ps-2"
        accessory={
          <>
            <IconButton
              icon="arrow-up"
              iconSize={18}
              variant="plain"
              label={t('links.groups.moveUp', { name })}
              disabled={isFirst || isOffline}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              iconSize={18}
              variant="plain"
              label={t('links.groups.moveDown', { name })}
              disabled={isLast || isOffline}
              onPress={() => onMove(1)}
            />
            <DragHandle testID={`drag-handle-${name}`} disabled={isOffline} />
          </>
        }
      />
    </DraggableRow>
  );
}

/** Reorders `groups` by drag or by button. `onReorder` is that of DraggableList. */
export function GroupOrderSheet({ visible, groups, onClose, onReorder }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      scroll={false}
      title={t('links.groups.reorder')}
      footer={<Button size="large" title={t('common.done')} onPress={onClose} />}
    >
      <DraggableList
        data={groups}
        keyExtractor={(group) => group.id}
        onReorder={onReorder}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN / 2, paddingVertical: 4 }}
        renderItem={({ item, index }) => (
          <GroupOrderRow
            group={item}
            isFirst={index === 0}
            isLast={index === groups.length - 1}
            onMove={(offset) => onReorder(groups, { from: index, to: index + offset })}
          />
        )}
      />
    </Sheet>
  );
}
