import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the store's subscription list, the only place where a subscription can be cancelled. */
export function openSubscriptionManagement() {
  return Linking.openURL(Platform.OS === 'android' ? PLAY_STORE_URL : APP_STORE_URL);
}
