import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Logo, Screen, ScreenHeader, Text, useErrorToast } from '@/components';
import { SettingsSection } from '@/features/settings/SettingsSection';

import { CREDIT_SECTIONS } from './credits';

export function CreditsScreen() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();

  return (
    <Screen showOfflineBanner={false} header={<ScreenHeader title={t('legal.credits.title')} />}>
      <Card className="items-center gap-2 py-6">
        <Logo size={36} wordmark />
        <Text tone="secondary" align="center">
          {t('legal.credits.intro')}
        </Text>
      </Card>
      {CREDIT_SECTIONS.map((section) => (
        <SettingsSection key={section.name} title={t(`legal.credits.sections.${section.name}`)}>
          {section.credits.map(({ name, license, url }) => (
            <ListRow
              key={name}
              role="link"
              icon={section.icon}
              title={name}
              subtitle={license}
              subtitleLtr
              trailing={<Icon name="open-outline" tone="secondary" size={18} />}
              onPress={() => Linking.openURL(url).catch(showErrorToast)}
            />
          ))}
        </SettingsSection>
      ))}
      <Text variant="caption" tone="secondary" className="px-1">
        {t('legal.credits.footnote')}
      </Text>
    </Screen>
  );
}
