import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldLabel, Text } from '@/components';

import { getInputErrorMessage } from '../getInputErrorMessage';

/** The entries of a pasted text that will not be saved, each with its cause. */
export function InvalidEntryList({ entries }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <FieldLabel>{t('links.paste.invalid')}</FieldLabel>
      <Card divided className="rounded-input border border-border">
        {entries.map((entry, index) => (
          <View key={index} className="px-3.5 py-2.5">
            <Text ltr weight="semibold" numberOfLines={1}>
              {entry.input}
            </Text>
            <Text variant="caption" tone="danger">
              {getInputErrorMessage(entry, t)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
