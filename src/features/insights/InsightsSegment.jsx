import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { QueryView, useBottomInset, useRefreshControl } from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useApi } from '@/hooks/useApi';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { InsightsReport } from './InsightsReport';
import { InsightsSkeleton } from './InsightsSkeleton';
import { WEEK_DAY_COUNT } from './metrics';
import { RangePicker } from './RangePicker';
import { LockedTopLinksCard, TopLinksCard } from './TopLinksCard';

export function InsightsSegment() {
  const api = useApi();
  const isFocused = useIsFocused();
  const isPro = useCurrentUser().plan === 'pro';
  const { openPaywall, openPaywallForError } = usePaywall();
  const [selectedDayCount, setSelectedDayCount] = useState(WEEK_DAY_COUNT);
  const [selectedMetric, setSelectedMetric] = useState('views');
  const dayCount = isPro ? selectedDayCount : WEEK_DAY_COUNT;
  const query = useQuery({
    queryKey: [...queryKeys.insights, dayCount],
    queryFn: ({ signal }) =>
      api.GET('/insights', { params: { query: { days: dayCount } }, signal }),
    // Views and taps send no event, so the counts are read again on every return to the tab.
    subscribed: isFocused,
    staleTime: 0,
  });
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  // The server responds with pro_required if Pro lapsed after the user was last read.
  useEffect(() => {
    if (isFocused && isPro) openPaywallForError(query.error);
  }, [isFocused, isPro, query.error, openPaywallForError]);

  function unlockRange(lockedDayCount) {
    openPaywall('insights', () => setSelectedDayCount(lockedDayCount));
  }

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <View className="gap-3 px-4">
        <RangePicker
          value={dayCount}
          isPro={isPro}
          onChange={setSelectedDayCount}
          onPressLocked={unlockRange}
        />
        <QueryView query={query} skeleton={<InsightsSkeleton />}>
          {(insights) => (
            <>
              <InsightsReport
                insights={insights}
                selectedMetric={selectedMetric}
                onSelectMetric={setSelectedMetric}
              />
              {isPro && insights.topLinks && <TopLinksCard links={insights.topLinks} />}
              {!isPro && <LockedTopLinksCard onUnlock={() => openPaywall('insights')} />}
            </>
          )}
        </QueryView>
      </View>
    </ScrollView>
  );
}
