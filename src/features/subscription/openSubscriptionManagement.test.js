import { Linking, Platform } from 'react-native';

import { openSubscriptionManagement } from './openSubscriptionManagement';

it("opens the subscription list of the platform's store", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await openSubscriptionManagement();

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
