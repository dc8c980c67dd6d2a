import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsRtl } from '@/theme';

import { PlatformIcon } from '../PlatformIcon';
import { useAddLink } from '../useAddLink';

const TILT_DEGREES = 12;

function PlatformIllustration() {
  const tilt = useIsRtl() ? -TILT_DEGREES : TILT_DEGREES;
  return (
    <View className="flex-row items-end pt-3">
      <View style={{ transform: [{ rotate: `${-tilt}deg` }] }}>
        <PlatformIcon platform="youtube" size={56} />
      </View>
      <View className="z-10 -mx-3 rounded-3xl bg-surface p-1">
        <PlatformIcon platform="instagram" size={68} />
      </View>
      <View style={{ transform: [{ rotate: `${tilt}deg` }] }}>
        <PlatformIcon platform="tiktok" size={56} />
      </View>
    </View>
  );
}

export function EmptyLibrary() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addLink, pasteLinks } = useAddLink();

  return (
    <EmptyState
      illustration={<PlatformIllustration />}
      title={t('links.library.emptyTitle')}
      message={t('links.library.emptyMessage')}
      action={{
        icon: 'add',
        title: t('links.actions.addLink'),
        disabled: isOffline,
        onPress: () => addLink(),
      }}
      secondaryAction={{
        icon: 'clipboard-outline',
        title: t('links.paste.title'),
        disabled: isOffline,
        onPress: pasteLinks,
      }}
      className="mt-1"
    />
  );
}
