import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Screen, ScreenHeader, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

/** A screen of `sections` ({ icon, title, body }), last changed on the ISO date `revisionDate`. */
export function LegalDocument({ title, revisionDate, sections }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Screen showOfflineBanner={false} header={<ScreenHeader title={title} />}>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('legal.revisionDate', { date: formatDate(revisionDate, 'long') })}
      </Text>
      {sections.map((section) => (
        <Card key={section.title} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconCircle icon={section.icon} />
            <Text variant="section" role="heading" className="flex-1">
              {section.title}
            </Text>
          </View>
          <Text selectable>{section.body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
