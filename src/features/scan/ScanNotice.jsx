import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, Text, useAnnouncement } from '@/components';
import { ThemeScope } from '@/theme';
import { formatShortId } from '@/utils/formatShortId';

const APPEARANCES = {
  invalid: { icon: 'alert-circle', tone: 'warning', className: 'bg-warning-tint' },
  saved: { icon: 'checkmark-circle', tone: 'success', className: 'bg-success-tint' },
};

/** The result of a scan that opens no profile. Light tints stand out on the camera image. */
export function ScanNotice({ notice: { kind, shortId } }) {
  const { t } = useTranslation();
  const { icon, tone, className } = APPEARANCES[kind];
  const message =
    kind === 'saved'
      ? t('scan.savedForLater', { shortId: formatShortId(shortId) })
      : t('scan.notProfileCode');
  useAnnouncement(message);

  return (
    <ThemeScope name="light" className="max-w-full">
      <View className={twMerge('flex-row items-center gap-2 rounded-3xl px-4 py-2.5', className)}>
        <Icon name={icon} size={18} tone={tone} />
        <Text role="alert" weight="semibold" tone={tone} className="shrink">
          {message}
        </Text>
      </View>
    </ThemeScope>
  );
}
