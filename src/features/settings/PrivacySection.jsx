import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSummary } from '@/hooks/useSummary';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';
import { useSaveSettings } from './useSaveSettings';

const PROPOSAL_POLICIES = [
  { value: 'everyone', icon: 'earth' },
  { value: 'contacts', icon: 'people' },
  { value: 'nobody', icon: 'lock-closed' },
];

export function PrivacySection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const saveSettings = useSaveSettings();
  const blockCount = useSummary().data?.blockCount;

  return (
    <SettingsSection title={t('settings.privacy')}>
      <SwitchRow
        icon="search"
        title={t('settings.discoverable')}
        subtitle={t('settings.discoverableHint')}
        value={user.discoverable}
        disabled={isOffline}
        onValueChange={(discoverable) => saveSettings({ discoverable })}
      />
      <OptionRow
        icon="paper-plane"
        title={t('settings.proposalPolicy')}
        options={PROPOSAL_POLICIES.map(({ value, icon }) => ({
          value,
          icon,
          title: t(`settings.proposalPolicies.${value}`),
          subtitle: t(`settings.proposalPolicyHints.${value}`),
        }))}
        value={user.proposalPolicy}
        disabled={isOffline}
        onChange={(proposalPolicy) => saveSettings({ proposalPolicy })}
      />
      <ListRow
        icon="ban"
        title={t('moderation.list.title')}
        subtitle={blockCount > 0 ? t('settings.blockCount', { count: blockCount }) : undefined}
        onPress={() => router.push('/settings/blocked')}
      />
    </SettingsSection>
  );
}
