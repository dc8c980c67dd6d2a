import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, QrCode, Sheet, Text } from '@/components';

import { formatDisplayUrl } from './formatDisplayUrl';
import { getLinkTitle } from './getLinkTitle';
import { PlatformIcon } from './PlatformIcon';
import { useLinkSharing } from './useLinkSharing';

const QR_CODE_SIZE = 272;

/** Shows the URL of `link` as a QR code. `link` may be null while the sheet is hidden. */
export function LinkQrSheet({ link, visible, onClose }) {
  const { t } = useTranslation();
  const { copyLink, shareLink } = useLinkSharing();
  const title = link ? getLinkTitle(link, t) : undefined;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="copy-outline"
            title={t('common.copy')}
            onPress={() => copyLink(link)}
          />
          <Button icon="share-outline" title={t('common.share')} onPress={() => shareLink(link)} />
        </ButtonRow>
      }
    >
      {link && (
        <View className="items-center gap-2 pb-1">
          <View className="mb-1 overflow-hidden rounded-card border border-border">
            <QrCode value={link.url} size={QR_CODE_SIZE} label={t('links.qr.label', { title })} />
          </View>
          <View className="max-w-full flex-row items-center gap-2">
            <PlatformIcon platform={link.platform} size={24} />
            <Text ltr weight="semibold" numberOfLines={2} className="min-w-0 shrink">
              {formatDisplayUrl(link.url)}
            </Text>
          </View>
          <Text variant="caption" tone="secondary" align="center">
            {t('links.qr.hint')}
          </Text>
        </View>
      )}
    </Sheet>
  );
}
