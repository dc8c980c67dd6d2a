import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet, SubmitFooter, SwitchRow, useToast } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { normalizeText } from '@/utils/text';

import { ApplicantDisclosure } from './ApplicantDisclosure';
import { useCreateApplication } from './ownApplicationQueries';

export function ApplySheet({ opportunity, visible, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { proposalPolicy } = useCurrentUser();
  const createApplication = useCreateApplication(opportunity);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { message: '', addPosterAsContact: true },
  });

  function reportSuccess() {
    onClose();
    showToast({ message: t('applications.apply.toast') });
  }

  function resetForm() {
    reset();
    createApplication.reset();
  }

  const submitForm = handleSubmit(({ message, addPosterAsContact }) =>
    createApplication.mutate(
      { message: normalizeText(message), addPosterAsContact },
      { onSuccess: reportSuccess },
    ),
  );

  return (
    <Sheet
      title={t('applications.apply.title')}
      visible={visible}
      isDirty={Boolean(formState.dirtyFields.message)}
      onClose={onClose}
      onDismiss={resetForm}
      footer={
        <SubmitFooter
          mutation={createApplication}
          icon="paper-plane"
          title={t('applications.apply.send')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="message"
        multiline
        label={t('applications.apply.messageLabel')}
        placeholder={t('applications.apply.messagePlaceholder')}
        maxCount={TEXT_LIMITS.applicationMessage}
      />
      <Controller
        control={control}
        name="addPosterAsContact"
        render={({ field }) => (
          <SwitchRow
            icon="person-add"
            title={t('applications.apply.addContact', { name: opportunity.poster.displayName })}
            subtitle={t(`applications.apply.addContactHints.${proposalPolicy}`)}
            value={field.value}
            onValueChange={field.onChange}
            className="p-0"
          />
        )}
      />
      <ApplicantDisclosure poster={opportunity.poster} />
    </Sheet>
  );
}
