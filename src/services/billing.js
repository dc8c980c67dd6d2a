/**
 * The app store's billing. A receipt is opaque to the app: only the server turns it into Pro.
 * @typedef {object} Billing
 * @property {() => Promise<{ priceText: string } | null>} getOffer The monthly price as the store
 *   formats it, or null when subscriptions are unavailable.
 * @property {() => Promise<{ receipt: string } | null>} purchaseSubscription Resolves to null when
 *   the user cancels, and rejects when the purchase fails.
 * @property {() => Promise<{ receipt: string } | null>} restorePurchases Resolves to null when the
 *   store account has no subscription. The store may prompt for a sign-in.
 * @property {() => Promise<{ receipt: string } | null>} getStatus The active subscription known to
 *   the device, without any prompt.
 */

/**
 * No native billing module is connected, so the app offers no subscription.
 * @type {Billing}
 */
export const billing = {
  getOffer: async () => null,
  purchaseSubscription: async () => {
    throw new Error('purchaseSubscription: no billing module is connected');
  },
  restorePurchases: async () => null,
  getStatus: async () => null,
};
