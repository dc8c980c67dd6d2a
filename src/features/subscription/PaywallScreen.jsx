import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { queryKeys } from '@/api/queryKeys';
import { Button, Screen, useAnnouncement, useGoBack } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useIsNarrow';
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

/** Keeps the light status bar readable after the hero has scrolled away. */
function StatusBarBackdrop() {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0 z-10 bg-primary" style={{ height: insets.top }} />
  );
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams();
  const { billing } = useServices();
  const { formatDate } = useFormatters();
  const { plan, proUntil, freePlanLimits } = useCurrentUser();
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const purchase = usePurchase();
  const isPro = plan === 'pro';
  const offerQuery = useQuery({
    queryKey: queryKeys.billingOffer,
    queryFn: () => billing.getOffer(),
    enabled: !isPro,
  });
  useAnnouncement(isPro ? t('subscription.activeTitle') : undefined);

  const actions = isPro ? (
    <Button size="large" title={t('subscription.continue')} onPress={goBack} />
  ) : (
    <PurchaseActions offerQuery={offerQuery} purchase={purchase} />
  );

  return (
    <Screen
      onDark
      topInset={false}
      showOfflineBanner={false}
      contentClassName="gap-0 px-0 pt-0"
      header={hasLargeText && <StatusBarBackdrop />}
      // With large text, fixed actions would cover the benefits and might not fit.
      footer={hasLargeText ? undefined : actions}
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
      <View className="-mt-12 gap-3 px-4">
        <BenefitList />
        {hasLargeText && actions}
      </View>
    </Screen>
  );
}
