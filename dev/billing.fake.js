import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

export const FAKE_PRICE_TEXT = '$4.99';

// A store keeps a purchase across launches, which Restore and receipt recovery depend on.
const RECEIPT_STORAGE_KEY = 'dev.billing.receipt';

/**
 * Creates a store whose receipts only the development server accepts.
 * @param {{ selectOutcome?: () => Promise<'succeed' | 'cancel' | 'fail'> }} [options]
 * @returns {import('@/services/billing').Billing}
 */
export function createFakeBilling({ selectOutcome = async () => 'succeed' } = {}) {
  return {
    async getOffer() {
      return { priceText: FAKE_PRICE_TEXT };
    },

    async purchaseSubscription() {
      const outcome = await selectOutcome();
      if (outcome === 'cancel') return null;
      if (outcome === 'fail') throw new Error('purchaseSubscription: outcome is "fail"');
      const receipt = `dev:${randomUUID()}`;
      await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
      return { receipt };
    },

    async restorePurchases() {
      const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
      return receipt ? { receipt } : null;
    },

    async getStatus() {
      const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
      return { isActive: receipt !== null, receipt };
    },
  };
}
