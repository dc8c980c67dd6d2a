import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldLabel, Icon, IconButton, Text } from '@/components';
import { normalizeText } from '@/utils/text';

import { LinkListRow } from '../LinkListRow';
import { PlatformIcon } from '../PlatformIcon';
import { useOpenLink } from '../useOpenLink';

/** Shows `target` as it will appear on the profile. It is null while the input is invalid. */
export function LinkPreview({ control, platformId, target }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const title = normalizeText(useWatch({ control, name: 'title' }));

  return (
    <View role="group" aria-label={t('links.editor.preview')} className="gap-1.5">
      <View className="flex-row items-center gap-1">
        <FieldLabel>{t('links.editor.preview')}</FieldLabel>
        {target && <Icon name="checkmark-circle" size={15} tone="success" />}
      </View>
      <View className="rounded-input border border-dashed border-border bg-surface-muted">
        {target ? (
          <LinkListRow
            link={{ ...target, title }}
            numberOfLines={2}
            accessory={
              <IconButton
                icon="open-outline"
                iconSize={19}
                label={t('links.editor.tryLink')}
                onPress={() => openLink(target)}
              />
            }
          />
        ) : (
          <View className="flex-row items-center gap-3 px-3.5 py-2.5">
            <View className="opacity-40">
              <PlatformIcon platform={platformId} />
            </View>
            <Text variant="caption" tone="secondary" className="flex-1">
              {t('links.editor.previewEmpty')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
