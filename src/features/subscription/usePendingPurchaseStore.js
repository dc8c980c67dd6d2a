import { createUserStore } from '@/utils/createUserStore';

/**
 * Whether this account started a purchase that the server has not confirmed. The store keeps the
 * receipt; without this flag, resending it would move Pro to whichever account is signed in.
 */
export const usePendingPurchaseStore = createUserStore('pendingPurchase', (set) => ({
  isPending: false,
  setIsPending: (isPending) => set({ isPending }),
}));
