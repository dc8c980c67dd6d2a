import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Text, waitForModalDismissal } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { formatDisplayUrl } from '../formatDisplayUrl';
import { getLinkTitle } from '../getLinkTitle';
import { PlatformIcon } from '../PlatformIcon';
import { useLinkSharing } from '../useLinkSharing';
import { useOpenLink } from '../useOpenLink';
import { ActionBar } from './ActionBar';

/** The URL of `link` and the actions on it that also work offline. */
function SharingActions({ link, onClose, onShowQrCode }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { copyLink, shareLink } = useLinkSharing();

  // iOS dismisses a system sheet together with the modal that presented it.
  const runAfterClose = (action) => async () => {
    onClose();
    await waitForModalDismissal();
    action(link);
  };
  const actions = [
    { icon: 'open-outline', title: t('links.actions.open'), onPress: runAfterClose(openLink) },
    { icon: 'copy-outline', title: t('common.copy'), onPress: runAfterClose(copyLink) },
    { icon: 'share-outline', title: t('common.share'), onPress: runAfterClose(shareLink) },
    { icon: 'qr-code-outline', title: t('links.actions.showQrCode'), onPress: onShowQrCode },
  ];

  return (
    <View className="gap-3.5 px-2.5 pb-2">
      <View className="flex-row items-center gap-2">
        <PlatformIcon platform={link.platform} size={24} />
        <Text ltr tone="secondary" numberOfLines={2} className="min-w-0 flex-1">
          {formatDisplayUrl(link.url)}
        </Text>
      </View>
      <ActionBar actions={actions} buttonClassName="bg-tint" />
    </View>
  );
}

/** The menu of `link`. It is hidden while `link` is undefined. */
export function LinkMenu({ link, actions, onClose, onOpenSheet, onSelect }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  const writeActions = link && [
    {
      icon: 'pencil',
      title: t('common.edit'),
      onPress: () => router.navigate({ pathname: '/links/edit', params: { linkId: link.id } }),
    },
    {
      icon: link.pinned ? 'pushpin-outline' : 'pushpin',
      title: link.pinned ? t('links.actions.unpin') : t('links.actions.pin'),
      onPress: () => actions.togglePin(link),
    },
    {
      icon: link.isPublic ? 'lock-closed' : 'earth',
      title: link.isPublic ? t('links.actions.makePrivate') : t('links.actions.makePublic'),
      onPress: () => actions.setVisibility([link], !link.isPublic),
    },
    {
      icon: 'folder',
      title: t('links.actions.moveToGroup'),
      onPress: () => onOpenSheet({ name: 'moveToGroup', links: [link] }),
    },
    {
      icon: 'checkmark-circle',
      title: t('links.actions.select'),
      onPress: () => onSelect([link], true),
    },
    {
      icon: 'trash',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => actions.deleteLinks([link]),
    },
  ];

  return (
    <ActionSheet
      visible={Boolean(link)}
      onClose={onClose}
      title={link && getLinkTitle(link, t)}
      actions={writeActions?.map((action) => ({ ...action, disabled: isOffline })) ?? []}
    >
      <SharingActions
        link={link}
        onClose={onClose}
        onShowQrCode={() => onOpenSheet({ name: 'qrCode', linkId: link.id })}
      />
    </ActionSheet>
  );
}
