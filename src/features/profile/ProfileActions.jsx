import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '@/components';
import { useContactMutations } from '@/features/network/useContactMutations';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Add or Remove contact, and Send proposal or the reason why it is not offered. */
export function ProfileActions({ profile, source }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addContact, removeContact } = useContactMutations();
  const { shortId, displayName, isContact, canSendProposal } = profile;
  const user = { shortId, displayName };

  return (
    <>
      <ButtonRow>
        <Button
          variant={isContact ? 'secondary' : 'primary'}
          icon={isContact ? undefined : 'person-add'}
          title={isContact ? t('profile.view.removeContact') : t('profile.view.addContact')}
          loading={addContact.isPending || removeContact.isPending}
          disabled={isOffline}
          onPress={() =>
            isContact ? removeContact.mutate({ user }) : addContact.mutate({ user, source })
          }
        />
        {canSendProposal && (
          <Button
            variant={isContact ? 'primary' : 'secondary'}
            icon="paper-plane"
            title={t('profile.view.sendProposal')}
            disabled={isOffline}
            onPress={() => router.navigate({ pathname: '/proposals/new', params: user })}
          />
        )}
      </ButtonRow>
      {!canSendProposal && (
        <Text variant="caption" tone="secondary" align="center">
          {t('errors.proposal_not_allowed')}
        </Text>
      )}
    </>
  );
}
