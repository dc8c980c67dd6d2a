import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

import { usePendingPurchaseStore } from './usePendingPurchaseStore';
import { useSubmitReceipt } from './useSubmitReceipt';

/**
 * @typedef {'activated' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed'
 *   | 'receiptUnsent' | 'receiptRejected'} PurchaseOutcome
 */

/** Runs the 'subscribe' and 'restore' actions. `outcome` is the last one's PurchaseOutcome. */
export function usePurchase() {
  const { billing } = useServices();
  const { isPending, setIsPending } = usePendingPurchaseStore();
  const submitReceipt = useSubmitReceipt();

  async function activatePurchase({ receipt }) {
    try {
      const user = await submitReceipt(receipt);
      return user.plan === 'pro' ? 'activated' : 'nothingToRestore';
    } catch (error) {
      return error.code === 'invalid_receipt' ? 'receiptRejected' : 'receiptUnsent';
    }
  }

  async function purchaseSubscription() {
    const unsentPurchase = isPending && (await billing.getStatus());
    if (unsentPurchase) return activatePurchase(unsentPurchase);

    // Set first, because the system can terminate the app while the store's sheet is open.
    setIsPending(true);
    let purchase = null;
    try {
      purchase = await billing.purchaseSubscription();
    } finally {
      setIsPending(purchase !== null);
    }
    return purchase ? activatePurchase(purchase) : 'cancelled';
  }

  async function restorePurchases() {
    const purchase = await billing.restorePurchases();
    return purchase ? activatePurchase(purchase) : 'nothingToRestore';
  }

  const mutation = useMutation({
    mutationFn: (action) =>
      action === 'subscribe'
        ? purchaseSubscription().catch(() => 'purchaseFailed')
        : restorePurchases().catch(() => 'restoreFailed'),
  });

  return {
    runAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : null,
    outcome: mutation.data,
  };
}
