import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormTextField,
  ListRow,
  SheetScreen,
  SubmitFooter,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { formatShortId } from '@/utils/formatShortId';
import { normalizeText } from '@/utils/text';

import { useSendProposal } from './proposalQueries';

export function ProposalComposerScreen() {
  const { t } = useTranslation();
  const { shortId = '', displayName = formatShortId(shortId) } = useLocalSearchParams();
  const goBack = useGoBack();
  const showToast = useToast();
  const sendProposal = useSendProposal();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { title: '', body: '' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  function closeComposer(proposal) {
    allowLeave();
    goBack();
    showToast({
      message: t('proposals.toasts.sent'),
      action: {
        title: t('proposals.composer.view'),
        onPress: () => router.push(`/proposals/${proposal.id}`),
      },
    });
  }

  const focusBody = () => setFocus('body');
  const submitForm = handleSubmit(({ title, body }) =>
    sendProposal.mutate(
      { recipientShortId: shortId, title: normalizeText(title), body: normalizeText(body) },
      { onSuccess: closeComposer },
    ),
  );

  return (
    <SheetScreen
      title={t('proposals.composer.title')}
      footer={
        <SubmitFooter
          mutation={sendProposal}
          icon="paper-plane"
          title={t('proposals.composer.send')}
          onPress={submitForm}
        />
      }
    >
      <ListRow
        icon="lock-closed"
        title={t('proposals.composer.recipient', { name: displayName })}
        subtitle={t('proposals.composer.privacy')}
        className="rounded-input bg-surface-muted"
      />
      <FormTextField
        control={control}
        name="title"
        label={t('proposals.composer.titleLabel')}
        placeholder={t('proposals.composer.titlePlaceholder')}
        maxCount={TEXT_LIMITS.proposalTitle}
        requiredMessage={t('proposals.composer.titleRequired')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusBody}
      />
      <FormTextField
        control={control}
        name="body"
        multiline
        label={t('proposals.composer.bodyLabel')}
        placeholder={t('proposals.composer.bodyPlaceholder')}
        maxCount={TEXT_LIMITS.proposalBody}
        requiredMessage={t('proposals.composer.bodyRequired')}
      />
    </SheetScreen>
  );
}
