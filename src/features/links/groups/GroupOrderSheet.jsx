import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListRow, Sheet } from '@/components';
import { SCREEN_MARGIN } from '@/theme';

import { DraggableList } from '../drag/DraggableList';
import { DraggableRow } from '../drag/DraggableRow';
import { DragHandle } from '../drag/DragHandle';

function GroupOrderRow({ group: { name }, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  return (
    <DraggableRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={name}
        numberOfLines={2}
        className="min-h-14"
        accessory={
          <>
            <IconButton
              icon="arrow-up"
              iconSize={18}
              variant="plain"
              label={t('links.groups.moveUp', { name })}
              disabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              iconSize={18}
              variant="plain"
              label={t('links.groups.moveDown', { name })}
              disabled={isLast}
              onPress={() => onMove(1)}
            />
            <DragHandle testID={`drag-handle-${name}`} />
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
