import AsyncStorage from '@react-native-async-storage/async-storage';

import { createClientId } from '@/utils/createClientId';

// A store keeps a purchase across launches, which Restore and receipt recovery depend on.
const RECEIPT_STORAGE_KEY = 'dev.billing.receipt';
// The offer loads before any dialog could open, so a stored key of OFFER_RESPONSES selects it.
const OFFER_RESPONSE_STORAGE_KEY = 'dev.billing.offerResponse';
const OFFER_RESPONSES = {
  succeed: async () => ({ priceText: '$4.99' }),
  unavailable: async () => null,
  fail: () => Promise.reject(new Error('getOffer: response is "fail"')),
  stall: () => new Promise(() => {}),
};

async function getOffer() {
  const response = await AsyncStorage.getItem(OFFER_RESPONSE_STORAGE_KEY);
  return OFFER_RESPONSES[response ?? 'succeed']();
}

async function readPurchase() {
  const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
  return receipt ? { receipt } : null;
}

/**
 * Creates a store whose receipts only the development server accepts.
 * @param {{ selectOutcome?: () => Promise<'succeed' | 'cancel' | 'fail'> }} [options]
 * @returns {import('@/services/billing').Billing}
 */
export function createFakeBilling({ selectOutcome = async () => 'succeed' } = {}) {
  async function purchaseSubscription() {
    const outcome = await selectOutcome();
    if (outcome === 'cancel') return null;
    if (outcome === 'fail') throw new Error('purchaseSubscription: outcome is "fail"');
    await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, `dev:${createClientId()}`);
    return readPurchase();
  }

  return {
    getOffer,
    purchaseSubscription,
    restorePurchases: readPurchase,
    getStatus: readPurchase,
  };
}
