import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  UnavailableState,
} from '@/components';
import { COUNT_FIELDS } from '@/features/opportunities/applicantSummary';
import { useSearchText } from '@/hooks/useSearchText';

import { useApplicants } from '../useApplicants';
import { ApplicantList } from './ApplicantList';
import { EmptyApplicantList } from './EmptyApplicantList';
import { ReviewMenu } from './ReviewMenu';
import { ReviewProgress, ReviewProgressSkeleton } from './ReviewProgress';

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const { opportunityId } = useLocalSearchParams();
  const search = useSearchText();
  const searchQuery = search.searchText || undefined;
  const [status, setStatus] = useState('submitted');
  const [sort, setSort] = useState('newest');
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const filters = useMemo(() => ({ status, sort, q: searchQuery }), [searchQuery, sort, status]);
  const applicants = useApplicants(opportunityId, filters);
  const { listQuery, opportunity, opportunityQuery } = applicants;

  function toggleSearch() {
    search.setText('');
    setIsSearchVisible(!isSearchVisible);
  }

  if (listQuery.error?.code === 'opportunity_unavailable') {
    return (
      <Screen header={<ScreenHeader title={t('applications.review.title')} />}>
        <UnavailableState message={t('opportunities.unavailable')} />
      </Screen>
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon={isSearchVisible ? 'close' : 'search'}
        label={isSearchVisible ? t('applications.review.closeSearch') : t('common.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('opportunities.menu.open')}
        disabled={!opportunity}
        onPress={() => setIsMenuVisible(true)}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('applications.review.title')} actions={headerActions} />}
    >
      <View className="gap-2.5 px-4 pb-2">
        {isSearchVisible && (
          <SearchField
            autoFocus
            placeholder={t('applications.review.search')}
            value={search.text}
            onChangeText={search.setText}
          />
        )}
        {!isSearchVisible && opportunity && <ReviewProgress opportunity={opportunity} />}
        {!isSearchVisible && opportunityQuery.isLoading && <ReviewProgressSkeleton />}
        <SegmentedControl
          segments={Object.entries(COUNT_FIELDS).map(([value, countField]) => ({
            value,
            label: t(`applications.review.tabs.${value}`),
            count: opportunity?.applicantSummary[countField],
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <ApplicantList
        // Each list starts at its first row.
        key={JSON.stringify(filters)}
        applicants={applicants}
        filters={filters}
        empty={
          <EmptyApplicantList
            opportunity={opportunity}
            filters={filters}
            onStatusChange={setStatus}
            onClearSearch={toggleSearch}
          />
        }
      />
      {opportunity && (
        <ReviewMenu
          opportunity={opportunity}
          sort={sort}
          onSortChange={setSort}
          visible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}
