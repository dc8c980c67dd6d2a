import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { Button, Screen, useAnnouncement, useGoBack } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { BenefitList } from './BenefitList';
import { OfferCard } from './OfferCard';
import { PaywallHero } from './PaywallHero';
import { PurchaseActions } from './PurchaseActions';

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
          <PurchaseActions offer={offerQuery.data} />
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
          title={t('subscription.title')}
          message={getReasonMessage(reason, freePlanLimits, t)}
        />
      )}
      <View className="-mt-12 gap-3 px-4">
        <BenefitList />
        {!isPro && <OfferCard offerQuery={offerQuery} />}
      </View>
    </Screen>
  );
}
