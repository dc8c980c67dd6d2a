import { useTranslation } from 'react-i18next';

import { ErrorNotice, TextField } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useReviewNote } from './useReviewNote';

export function ReviewNoteField({ application }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const note = useReviewNote(application);

  function getHint() {
    if (note.isSaved) return t('applications.note.saved');
    if (!note.hasDraft) return t('applications.note.hint');
    return isOffline || note.saveError
      ? t('applications.note.keptOnDevice')
      : t('applications.note.saving');
  }

  return (
    <>
      <TextField
        multiline
        label={t('applications.note.label')}
        placeholder={t('applications.note.placeholder')}
        value={note.text}
        onChangeText={note.changeText}
        maxCount={TEXT_LIMITS.note}
        hint={getHint()}
        error={
          note.isTooLong ? t('applications.note.tooLong', { max: TEXT_LIMITS.note }) : undefined
        }
        disabled={isOffline}
      />
      <ErrorNotice error={note.saveError} onRetry={note.saveDraft} />
    </>
  );
}
