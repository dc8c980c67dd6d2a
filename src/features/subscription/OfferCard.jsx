import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, Skeleton, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

/** The store's price, or the reason why nothing can be bought. */
export function OfferCard({ offerQuery }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const offer = offerQuery.data;

  if (offer === null) {
    return (
      <Notice
        icon="time"
        title={t('subscription.offer.unavailableTitle')}
        message={t('subscription.offer.unavailableMessage')}
      />
    );
  }
  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('common.offline')}
        message={t('subscription.offer.offline')}
      />
    );
  }
  if (offerQuery.isLoadingError) {
    return (
      <Notice
        tone="danger"
        message={t('subscription.offer.failed')}
        action={{ title: t('common.retry'), onPress: () => offerQuery.refetch() }}
      />
    );
  }

  return (
    <Card selected className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="min-w-28 flex-1">
        <Text weight="semibold">{t('subscription.offer.monthly')}</Text>
        <Text variant="caption" tone="secondary">
          {t('subscription.offer.renewal')}
        </Text>
      </View>
      {offer ? (
        <View accessible className="flex-row items-baseline gap-1">
          <Text variant="title">{offer.priceText}</Text>
          <Text variant="caption" tone="secondary">
            {t('subscription.offer.perMonth')}
          </Text>
        </View>
      ) : (
        <View accessible role="progressbar" aria-label={t('subscription.offer.loading')}>
          <Skeleton className="h-6 w-28" />
        </View>
      )}
    </Card>
  );
}
