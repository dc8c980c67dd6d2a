import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  IconCircle,
  ListRow,
  Logo,
  PaginatedList,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components';
import { getPublicLinks } from '@/features/links/getPublicLinks';
import { PublicLinkRow } from '@/features/links/PublicLinkRow';
import { useAddLink } from '@/features/links/useAddLink';
import { useLinkLibrary } from '@/features/links/useLinkLibrary';
import { usePlaces } from '@/features/places/usePlaces';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

import { HomeShortcuts } from './HomeShortcuts';
import { ProfileCard } from './ProfileCard';

const HOME_QUERY_KEYS = [queryKeys.currentUser, queryKeys.summary, queryKeys.links];

function HomeHeader({ linkCount }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();

  return (
    <>
      <ProfileCard user={user}>
        <ButtonRow>
          <Button
            icon="qr-code"
            title={t('share.title')}
            onPress={() => router.navigate('/share')}
          />
          <Button
            variant="secondary"
            icon="pencil"
            title={t('profile.edit.title')}
            disabled={isOffline}
            onPress={() => router.navigate('/edit-profile')}
          />
        </ButtonRow>
      </ProfileCard>
      <HomeShortcuts linkCount={linkCount} />
      <SectionHeader
        title={t('profile.home.publicLinks')}
        action={{
          title: t('profile.home.preview'),
          disabled: isOffline,
          onPress: () => router.navigate(`/p/${user.shortId}`),
        }}
      />
    </>
  );
}

/** More compact than an EmptyState, so that its button is clear of the tab bar without scrolling. */
function NoPublicLinks({ hasPrivateLinks }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addLink } = useAddLink();

  return (
    <Card className="gap-3">
      <ListRow
        leading={<IconCircle icon={hasPrivateLinks ? 'lock-closed' : 'link'} size={44} />}
        title={t('profile.home.emptyTitle')}
        subtitle={
          hasPrivateLinks ? t('profile.home.allPrivateMessage') : t('profile.home.emptyMessage')
        }
        className="p-0"
      />
      {hasPrivateLinks ? (
        <Button title={t('profile.home.manageLinks')} onPress={() => router.navigate('/links')} />
      ) : (
        <Button
          icon="add"
          title={t('profile.home.addLink')}
          disabled={isOffline}
          onPress={() => addLink()}
        />
      )}
    </Card>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const libraryQuery = useLinkLibrary();
  const library = libraryQuery.data;
  const publicLinks = useMemo(() => (library ? getPublicLinks(library) : []), [library]);
  // Fills the persisted cache, so that places are readable offline without an earlier visit.
  usePlaces();

  return (
    <Screen
      scroll={false}
      offlineMessage={t('profile.home.offline')}
      header={
        <ScreenHeader
          leading="none"
          title={<Logo wordmark className="px-1" />}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('profile.home.settings')}
              onPress={() => router.navigate('/settings')}
            />
          }
        />
      }
    >
      <PaginatedList
        query={libraryQuery}
        items={publicLinks}
        renderItem={({ item }) => <PublicLinkRow link={item} />}
        header={<HomeHeader linkCount={library?.links.length} />}
        empty={<NoPublicLinks hasPrivateLinks={library?.links.length > 0} />}
        onRefresh={() => invalidateQueries(queryClient, HOME_QUERY_KEYS)}
      />
    </Screen>
  );
}
