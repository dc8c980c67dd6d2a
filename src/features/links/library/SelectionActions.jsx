import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { ActionBar } from './ActionBar';

/** The actions on the selected `links`. `onDone` runs after one of them was applied. */
export function SelectionActions({ links, actions, onMove, onDone }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function setVisibility(isPublic) {
    actions.setVisibility(links, isPublic);
    onDone();
  }

  async function deleteLinks() {
    if (await actions.deleteLinks(links)) onDone();
  }

  const barActions = [
    { icon: 'folder-outline', title: t('links.selection.move'), onPress: onMove },
    {
      icon: 'earth',
      title: t('links.visibility.public'),
      'aria-label': t('links.actions.makePublic'),
      onPress: () => setVisibility(true),
    },
    {
      icon: 'lock-closed-outline',
      title: t('links.visibility.private'),
      'aria-label': t('links.actions.makePrivate'),
      onPress: () => setVisibility(false),
    },
    { icon: 'trash-outline', tone: 'danger', title: t('common.delete'), onPress: deleteLinks },
  ];

  return (
    <ActionBar
      actions={barActions}
      disabled={isOffline || links.length === 0}
      buttonClassName="border border-border bg-surface"
    />
  );
}
