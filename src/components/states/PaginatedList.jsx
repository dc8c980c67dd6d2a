import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';

import { Spinner } from '../base/Spinner';
import { CardRow } from '../layout/Card';
import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ErrorNotice } from './ErrorState';
import { QueryPlaceholder, RefetchErrorNotice } from './QueryView';
import { SkeletonList } from './Skeleton';

const getItemId = (item) => item.id;

function NextPageState({ query }) {
  if (query.isFetchingNextPage) return <Spinner className="py-5" />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} className="mt-3" />;
}

/**
 * A virtualized list with pull to refresh and every state of `query`, which may be paginated.
 * `variant` is 'rows' (joined in one card), 'cards' (spaced apart) or 'plain' (as rendered).
 */
export function PaginatedList({
  query,
  items = query.items ?? [],
  renderItem,
  keyExtractor = getItemId,
  variant = 'rows',
  header,
  footer,
  empty,
  skeleton = <SkeletonList variant={variant} />,
  onRefresh = query.refetch,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const hasData = query.data !== undefined;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    // After a failure, only Retry requests the page again.
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderCell(cell) {
    if (variant === 'plain') return renderItem(cell);
    if (variant === 'cards') {
      return <View className={cell.index === 0 ? 'pt-0' : 'pt-3'}>{renderItem(cell)}</View>;
    }
    return (
      <CardRow isFirst={cell.index === 0} isLast={cell.index === items.length - 1}>
        {renderItem(cell)}
      </CardRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={keyExtractor}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList keeps the old first row in place, which hides rows added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View className="pt-1">
          {header && <View className="gap-3 pb-3">{header}</View>}
          <RefetchErrorNotice query={query} className="pb-3" />
        </View>
      }
      ListEmptyComponent={hasData ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <>
          <NextPageState query={query} />
          {footer && <View className="gap-3 pt-3">{footer}</View>}
        </>
      }
      {...listProps}
    />
  );
}
