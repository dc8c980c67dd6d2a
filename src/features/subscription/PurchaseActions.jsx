import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, useAnnouncement, useGoBack } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { OfferCard } from './OfferCard';

const TONES_BY_OUTCOME = {
  cancelled: 'info',
  nothingToRestore: 'info',
  receiptUnsent: 'warning',
  receiptRejected: 'danger',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
};

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation();
  const tone = TONES_BY_OUTCOME[outcome];
  const message = t(`subscription.outcomes.${outcome}`);
  // Notice announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? undefined : message);

  return <Notice tone={tone} message={message} />;
}

/** The Paywall's footer, which keeps the price beside Subscribe. `purchase` is from usePurchase. */
export function PurchaseActions({ offerQuery, purchase: { runAction, runningAction, outcome } }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const offer = offerQuery.data;
  const isUnavailable = offer === null;
  const isPaid = outcome === 'receiptUnsent';

  return (
    <View className="gap-3">
      {outcome in TONES_BY_OUTCOME && <OutcomeNotice outcome={outcome} />}
      {!isPaid && <OfferCard offerQuery={offerQuery} />}
      {isUnavailable ? (
        <Button size="large" title={t('subscription.continueFree')} onPress={goBack} />
      ) : (
        <Button
          size="large"
          title={isPaid ? t('subscription.activate') : t('subscription.subscribe')}
          loading={runningAction === 'subscribe'}
          disabled={!offer || isOffline || runningAction === 'restore'}
          onPress={() => runAction('subscribe')}
        />
      )}
      <View className="-my-1.5 flex-row flex-wrap justify-center gap-x-1">
        {!isUnavailable && (
          <Button
            variant="text"
            size="small"
            title={t('subscription.restore')}
            loading={runningAction === 'restore'}
            disabled={isOffline || runningAction === 'subscribe'}
            onPress={() => runAction('restore')}
          />
        )}
        <Button
          variant="text"
          size="small"
          title={t('subscription.terms')}
          onPress={() => router.navigate('/legal/terms')}
        />
        <Button
          variant="text"
          size="small"
          title={t('subscription.privacy')}
          onPress={() => router.navigate('/legal/privacy')}
        />
      </View>
    </View>
  );
}
