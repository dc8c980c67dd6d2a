import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardRow,
  EmptyState,
  IconButton,
  Notice,
  PaginatedList,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonList,
  UnavailableState,
  useGoBack,
} from '@/components';
import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import { PublicLinkRow } from '@/features/links/PublicLinkRow';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { formatShortId } from '@/utils/formatShortId';
import { normalizeShortId } from '@/utils/parseShortId';

import { buildLinkRows } from './buildLinkRows';
import { ProfileActions } from './ProfileActions';
import { ProfileCard, ProfileCardSkeleton } from './ProfileCard';
import { useProfile } from './useProfile';

const UNAVAILABLE_ERROR_CODES = ['profile_unavailable', 'invalid_short_id'];
const CONTACT_SOURCES = ['scan', 'id', 'search'];

function ProfileContent({ query, source }) {
  const { t } = useTranslation();
  const profile = query.data;
  const rows = useMemo(() => buildLinkRows(profile?.links ?? [], t), [profile, t]);

  function renderRow({ item: { link, isFirst, isLast, sectionTitle }, index }) {
    return (
      <>
        {isFirst && (
          <SectionHeader title={sectionTitle} className={index === 0 ? 'mb-2' : 'mb-2 pt-4'} />
        )}
        <CardRow isFirst={isFirst} isLast={isLast}>
          <PublicLinkRow
            link={link}
            accessory={profile.isOwn ? undefined : <BookmarkButton link={link} />}
          />
        </CardRow>
      </>
    );
  }

  return (
    <PaginatedList
      query={query}
      items={rows}
      variant="plain"
      renderItem={renderRow}
      header={
        profile && (
          <>
            {profile.isOwn && <Notice icon="eye" message={t('profile.view.ownProfile')} />}
            <ProfileCard user={profile}>
              {!profile.isOwn && <ProfileActions profile={profile} source={source} />}
            </ProfileCard>
          </>
        )
      }
      empty={
        <EmptyState
          icon="link"
          title={t('profile.view.emptyTitle')}
          message={t('profile.view.emptyMessage')}
        />
      }
      skeleton={
        <>
          <ProfileCardSkeleton />
          <SkeletonList rowCount={3} />
        </>
      }
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const goBack = useGoBack();
  const shortId = normalizeShortId(params.shortId);
  const query = useProfile(shortId);
  const [isSafetySheetVisible, setIsSafetySheetVisible] = useState(false);
  const source = CONTACT_SOURCES.includes(params.source) ? params.source : 'id';
  const isUnavailable = UNAVAILABLE_ERROR_CODES.includes(query.error?.code);
  // Report and Block also work against someone who blocked first, whose profile is unavailable.
  const canReport = query.data?.isOwn === false || query.error?.code === 'profile_unavailable';

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          actions={
            canReport && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('profile.view.moreActions')}
                onPress={() => setIsSafetySheetVisible(true)}
              />
            )
          }
        />
      }
    >
      {isUnavailable ? (
        <UnavailableState
          title={t('profile.view.unavailableTitle')}
          message={t('profile.view.unavailableMessage')}
          className="mx-4 mt-1"
        />
      ) : (
        <ProfileContent query={query} source={source} />
      )}
      {canReport && (
        <SafetySheet
          user={query.data ?? { shortId, displayName: formatShortId(shortId) }}
          visible={isSafetySheetVisible}
          onClose={() => setIsSafetySheetVisible(false)}
          onBlocked={goBack}
        />
      )}
    </Screen>
  );
}
