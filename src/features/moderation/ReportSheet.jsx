import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FormTextField, Sheet, SubmitFooter, Text } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useApi } from '@/hooks/useApi';
import { useIdempotentBody } from '@/hooks/useIdempotentBody';

const REPORT_REASONS = ['spam', 'impersonation', 'abuse', 'other'];

/** The report form. `onReported` runs after a sent report's sheet has closed. */
export function ReportSheet({ user, visible, onClose, onReported }) {
  const { t } = useTranslation();
  const api = useApi();
  const addClientId = useIdempotentBody();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { reason: null, note: '' },
  });
  const reason = useController({
    control,
    name: 'reason',
    rules: { required: t('moderation.report.reasonRequired') },
  });
  const createReport = useMutation({
    mutationFn: (values) =>
      api.POST('/reports', { body: addClientId({ targetShortId: user.shortId, ...values }) }),
    onSuccess: onClose,
  });

  function handleDismiss() {
    if (createReport.isSuccess) onReported();
    createReport.reset();
    reset();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onDismiss={handleDismiss}
      isDirty={Boolean(formState.dirtyFields.note)}
      title={t('moderation.report.action')}
      footer={
        <SubmitFooter
          mutation={createReport}
          title={t('moderation.report.submit')}
          onPress={handleSubmit((values) => createReport.mutate(values))}
        />
      }
    >
      <Text tone="secondary">{t('moderation.report.intro', { name: user.displayName })}</Text>
      <ChipGroup label={t('moderation.report.reason')} error={reason.fieldState.error?.message}>
        {REPORT_REASONS.map((value) => (
          <Chip
            key={value}
            label={t(`moderation.report.reasons.${value}`)}
            selected={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('moderation.report.note')}
        placeholder={t('moderation.report.notePlaceholder')}
        maxCount={TEXT_LIMITS.note}
        multiline
      />
    </Sheet>
  );
}
