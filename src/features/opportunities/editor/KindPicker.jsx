import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldLabel, Icon, IconCircle, Text } from '@/components';

import { OPPORTUNITY_KIND_ICONS, OPPORTUNITY_KINDS } from '../opportunityKinds';

export function KindPicker({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('opportunities.editor.kindLabel');

  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <View className="flex-row gap-3">
        {OPPORTUNITY_KINDS.map((kind) => (
          <Card
            key={kind}
            role="radio"
            aria-checked={kind === value}
            selected={kind === value}
            onPress={() => onChange(kind)}
            className="flex-1 p-3"
          >
            <View className="mb-2 flex-row justify-between">
              <IconCircle icon={OPPORTUNITY_KIND_ICONS[kind]} />
              {kind === value && <Icon name="checkmark-circle" tone="accent" />}
            </View>
            <Text weight="semibold">{t(`opportunities.kinds.${kind}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`opportunities.kinds.${kind}.description`)}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}
