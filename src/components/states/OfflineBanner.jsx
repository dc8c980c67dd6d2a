import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Renders only while the device is offline. `message` says what the screen still offers. */
export function OfflineBanner({ message, className }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={twMerge(
        'flex-row flex-wrap items-center gap-x-2 rounded-input bg-warning-tint px-3.5 py-2.5',
        className,
      )}
    >
      <Icon name="cloud-offline" size={17} tone="warning" />
      <Text variant="caption" weight="bold" tone="warning">
        {t('common.offline')}
      </Text>
      {Boolean(message) && (
        <Text variant="caption" tone="warning" className="shrink">
          {message}
        </Text>
      )}
    </View>
  );
}
