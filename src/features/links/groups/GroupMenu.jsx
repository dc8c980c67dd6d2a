import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components';

import { useAddLink } from '../useAddLink';

/** The menu of the group `groupId`, or of the ungrouped links when it is null. */
export function GroupMenu({ visible, groupId, groups, links, actions, onClose, onOpenSheet }) {
  const { t } = useTranslation();
  const { addLink } = useAddLink();
  const group = groups.find(({ id }) => id === groupId);
  const groupLinks = links.filter((link) => link.groupId === groupId);

  const menuActions = [
    { icon: 'add', title: t('links.actions.addLink'), onPress: () => addLink({ groupId }) },
    group && {
      icon: 'pencil',
      title: t('links.groups.rename'),
      onPress: () => onOpenSheet({ name: 'groupName', groupId }),
    },
    group &&
      groups.length > 1 && {
        icon: 'swap-vertical',
        title: t('links.groups.reorder'),
        onPress: () => onOpenSheet({ name: 'groupOrder' }),
      },
    groupLinks.some((link) => !link.isPublic) && {
      icon: 'earth',
      title: t('links.groups.makePublic'),
      onPress: () => actions.setVisibility(groupLinks, true),
    },
    groupLinks.some((link) => link.isPublic) && {
      icon: 'lock-closed',
      title: t('links.groups.makePrivate'),
      onPress: () => actions.setVisibility(groupLinks, false),
    },
    group && {
      icon: 'trash',
      tone: 'danger',
      title: t('links.groups.delete'),
      onPress: () => actions.deleteGroup(group),
    },
  ];

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={group?.name ?? t('links.groups.ungrouped')}
      actions={menuActions}
    />
  );
}
