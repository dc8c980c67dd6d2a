import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

/**
 * @typedef {object} PushMessage
 * @property {import('@/api/schema').components['schemas']['Event']} event
 * @property {boolean} wasOpened False if the notification only arrived in the foreground.
 */

function getEvent(notification) {
  return notification.request.content.data ?? {};
}

export function createPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    /** @returns {Promise<boolean>} Whether notifications are allowed. */
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync('default', {
          name: i18n.t('notifications.channelName'),
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    /** @returns {Promise<string | null>} Null, because no remote push transport is connected. */
    getToken: async () => null,

    /**
     * Calls `listener` for each notification, including the one that launched the app.
     * @param {(message: PushMessage) => void} listener
     * @returns {() => void} A function that removes the listener.
     */
    onMessage(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener({ event: getEvent(response.notification), wasOpened: true });
      }

      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        Notifications.addNotificationReceivedListener((notification) =>
          listener({ event: getEvent(notification), wasOpened: false }),
        ),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
