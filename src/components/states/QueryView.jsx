import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Spinner } from '../base/Spinner';
import { Text } from '../base/Text';
import { EmptyState } from './EmptyState';
import { ErrorNotice, ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

const SLOW_REQUEST_DELAY_MS = 3000;

function LoadingState({ skeleton }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('components.loading')} className="gap-3">
      {isSlow && (
        <View className="flex-row items-center justify-center gap-2 py-1">
          <Spinner aria-hidden />
          <Text variant="caption" tone="secondary" className="shrink">
            {t('components.slowRequest')}
          </Text>
        </View>
      )}
      {skeleton}
    </View>
  );
}

/** The state of a query that has no data: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList /> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('components.offlineTitle')}
        message={t('components.offlineMessage')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState skeleton={skeleton} />;
}

/** Reports a failed refetch above the content that stays. Offline, the banner covers it. */
export function RefetchErrorNotice({ query, className }) {
  const isOffline = useIsOffline();
  if (!query.isRefetchError || query.isFetching || isOffline) return null;

  return (
    <View className={className}>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </View>
  );
}

/** Renders `children(data)` when `query` has data, and the query's state until then. */
export function QueryView({ query, skeleton, stateClassName, children }) {
  if (query.data === undefined) {
    return (
      <View className={stateClassName}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </View>
    );
  }

  return (
    <>
      <RefetchErrorNotice query={query} className={stateClassName} />
      {children(query.data)}
    </>
  );
}
