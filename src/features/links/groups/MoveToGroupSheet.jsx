import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components';

/** Lets the user choose the group of `links`. `onMove` receives the group, or null for none. */
export function MoveToGroupSheet({ visible, links = [], groups, onClose, onMove, onCreateGroup }) {
  const { t } = useTranslation();
  const groupOptions = [...groups, null].map((group) => ({
    icon: group ? 'folder' : 'file-tray',
    title: group?.name ?? t('links.groups.ungrouped'),
    selected: links.every(({ groupId }) => groupId === (group?.id ?? null)),
    onPress: () => onMove(group),
  }));
  const createAction = { icon: 'add', title: t('links.groups.new'), onPress: onCreateGroup };

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={t('links.actions.moveToGroup')}
      actions={[...groupOptions, createAction]}
    />
  );
}
