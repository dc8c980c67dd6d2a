import { useErrorToast } from '@/components';
import { openSubscriptionManagement } from '@/features/subscription/openSubscriptionManagement';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Returns a function that opens the store's subscription page on Pro, and the paywall otherwise. */
export function useManageSubscription() {
  const user = useCurrentUser();
  const { openPaywall } = usePaywall();
  const showErrorToast = useErrorToast();

  return function manageSubscription() {
    if (user.plan === 'pro') {
      openSubscriptionManagement().catch(showErrorToast);
    } else {
      openPaywall();
    }
  };
}
