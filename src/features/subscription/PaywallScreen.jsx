import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { Button, Screen, useAnnouncement, useGoBack } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PurchaseActions } from './PurchaseActions';
import { usePurchase } from './usePurchase';

// Below this window height, or with an outcome notice, the logo would push benefits out of view.
const LOGO_MIN_WINDOW_HEIGHT = 780;

function getReasonMessage(reason, freePlanLimits, t) {
  switch (reason) {
    case 'links':
      return t('subscription.reasons.links', { count: freePlanLimits.linkCount });
    case 'places':
      return t('subscription.reasons.places', { count: freePlanLimits.placeCount });
    case 'insights':
      return t('subscription.reasons.insights');
    default:
      return t('subscription.reasons.general');
  }
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams();
  const { billing } = useServices();
  const { formatDate } = useFormatters();
  const { plan, proUntil, freePlanLimits } = useCurrentUser();
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  const purchase = usePurchase();
  const isPro = plan === 'pro';
  const offerQuery = useQuery({
    queryKey: queryKeys.billingOffer,
    queryFn: () => billing.getOffer(),
    enabled: !isPro,
  });
  useAnnouncement(isPro ? t('subscription.activeTitle') : undefined);

  return (
    <Screen
      onDark
      topInset={false}
      showOfflineBanner={false}
      contentClassName="gap-0 px-0 pt-0"
      footer={
        isPro ? (
          <Button size="large" title={t('subscription.continue')} onPress={goBack} />
        ) : (
          <PurchaseActions offerQuery={offerQuery} purchase={purchase} />
        )
      }
    >
      {isPro ? (
        <PaywallHero
          isUnlocked
          title={t('subscription.activeTitle')}
          message={t('subscription.activeUntil', { date: formatDate(proUntil, 'long') })}
        />
      ) : (
        <PaywallHero
          showLogo={height >= LOGO_MIN_WINDOW_HEIGHT && !purchase.outcome}
          title={t('subscription.title')}
          message={getReasonMessage(reason, freePlanLimits, t)}
        />
      )}
      <View className="-mt-12 px-4">
        <BenefitList />
      </View>
    </Screen>
  );
}
