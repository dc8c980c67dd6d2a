import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, Icon, Text } from '@/components';
import { useContactMutations } from '@/features/network/useContactMutations';
import { useIsOffline } from '@/hooks/useIsOffline';

function ContactAction({ applicant }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addContact } = useContactMutations();
  const addApplicant = () => addContact.mutate({ user: applicant, source: 'id' });

  if (applicant.isContact) {
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-1.5">
        <Icon name="checkmark-circle" size={18} tone="success" />
        <Text variant="caption" weight="semibold" tone="success" className="shrink">
          {t('applications.shortlist.isContact')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      size="small"
      variant="secondary"
      icon="person-add"
      title={t('applications.shortlist.addContact')}
      loading={addContact.isPending}
      disabled={isOffline}
      onPress={addApplicant}
    />
  );
}

/** The footer band of a shortlisted applicant's card: add the contact, or send a proposal. */
export function ShortlistActions({ applicant }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { canSendProposal, displayName, shortId } = applicant;

  function openComposer() {
    router.push({ pathname: '/proposals/new', params: { shortId, displayName } });
  }

  return (
    <View className="gap-2 bg-surface-muted p-3">
      <ButtonRow>
        <ContactAction key={shortId} applicant={applicant} />
        {canSendProposal && (
          <Button
            size="small"
            icon="paper-plane"
            title={t('proposals.composer.send')}
            disabled={isOffline}
            onPress={openComposer}
          />
        )}
      </ButtonRow>
      {!canSendProposal && (
        <Text variant="caption" tone="secondary" align="center">
          {t('errors.proposal_not_allowed')}
        </Text>
      )}
    </View>
  );
}
