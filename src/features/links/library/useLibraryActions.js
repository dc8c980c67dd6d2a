import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useConfirm, useToast } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import * as changes from '../data/libraryChanges';
import { useLibraryMutation } from '../data/useLibraryMutation';
import { getLinkTitle } from '../getLinkTitle';
import { getDropTarget } from './getDropTarget';

const getIds = (records) => records.map(({ id }) => id);

/** Returns the library's optimistic actions. Each reports a failure in a toast with Retry. */
export function useLibraryActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync } = useLibraryMutation();

  // The callbacks of mutate() would run only for the last of several overlapping changes.
  function saveChange(change, failureMessage) {
    mutateAsync(change).catch((error) => {
      if (error.code === 'unauthorized') return;
      showToast({
        tone: 'danger',
        message: failureMessage ?? getErrorMessage(error),
        action: { title: t('common.retry'), onPress: () => saveChange(change, failureMessage) },
      });
    });
  }

  function showMovedToast(groupName) {
    const group = groupName ?? t('links.groups.ungrouped');
    showToast({ message: t('links.library.movedToGroup', { group }) });
  }

  function confirmDeletion(title, message) {
    return confirm({
      icon: 'trash',
      title,
      message,
      confirmTitle: t('common.delete'),
      destructive: true,
    });
  }

  return {
    togglePin(link) {
      Haptics.selectionAsync();
      saveChange(changes.pinLink(link.id, !link.pinned));
    },

    setVisibility(links, isPublic) {
      Haptics.selectionAsync();
      saveChange(changes.updateLinks(getIds(links), { isPublic }));
    },

    /** @param {{ id: string, name: string } | null} group */
    moveToGroup(links, group) {
      saveChange(changes.updateLinks(getIds(links), { groupId: group?.id ?? null }));
      showMovedToast(group?.name);
    },

    moveLink(rows, { from, to }) {
      const { header, nextLinkId, index } = getDropTarget(rows, { from, to });
      const move = { linkId: rows[from].link.id, groupId: header?.groupId ?? null, nextLinkId };
      saveChange(changes.moveLink(move), t('links.library.orderFailed'));

      if (header?.isCollapsed) return showMovedToast(header.name);
      const group = header?.name ?? t('links.groups.ungrouped');
      AccessibilityInfo.announceForAccessibility(
        t('links.library.movedToPosition', { position: index + 1, group }),
      );
    },

    moveGroup(groups, { from, to }) {
      const nextGroupId = groups.toSpliced(from, 1)[to]?.id ?? null;
      const change = changes.moveGroup({ groupId: groups[from].id, nextGroupId });
      saveChange(change, t('links.library.orderFailed'));
    },

    /** Resolves to whether the user confirmed. */
    async deleteLinks(links) {
      const count = links.length;
      const title =
        count === 1
          ? t('links.delete.namedTitle', { name: getLinkTitle(links[0], t) })
          : t('links.delete.countedTitle', { count });
      if (!(await confirmDeletion(title, t('links.delete.linkMessage')))) return false;
      saveChange(changes.deleteLinks(getIds(links)));
      showToast({ message: t('links.delete.done', { count }) });
      return true;
    },

    async deleteGroup(group) {
      const title = t('links.delete.namedTitle', { name: group.name });
      if (await confirmDeletion(title, t('links.delete.groupMessage'))) {
        saveChange(changes.deleteGroup(group.id));
      }
    },
  };
}
