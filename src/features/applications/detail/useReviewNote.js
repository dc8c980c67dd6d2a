import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useApi } from '@/hooks/useApi';
import { useIsOffline } from '@/hooks/useIsOffline';
import { countCharacters, normalizeText } from '@/utils/text';

import { isApplicationUnavailable, updateCachedApplication } from '../applicationCache';
import { useNoteDraftStore } from '../noteDraftStore';

const AUTOSAVE_DELAY_MS = 800;

function useSaveNote({ id, applicant }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const removeDraft = useNoteDraftStore((state) => state.removeDraft);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    // A scope sends one request at a time, so an older text cannot overwrite a newer one.
    scope: { id: `reviewNote:${id}` },
    mutationFn: (text) =>
      api.PATCH('/applications/{id}', {
        params: { path: { id } },
        body: { reviewNote: normalizeText(text) },
      }),
    onSuccess: (_, text) => {
      updateCachedApplication(queryClient, id, { reviewNote: normalizeText(text) });
      removeDraft(id, text);
    },
    onError: (error, text) => {
      if (isApplicationUnavailable(error)) {
        removeDraft(id, text);
        return;
      }
      // While the field is mounted it shows the error itself.
      if (isMountedRef.current) return;
      const message = t('applications.note.failed', { name: applicant.displayName });
      showToast({ tone: 'danger', message });
    },
  });
}

/**
 * The private note of `application`. Each change is kept as a draft on the device, and is sent
 * after AUTOSAVE_DELAY_MS, on unmount, and on reconnect. Mount it once per application.
 */
export function useReviewNote(application) {
  const isOffline = useIsOffline();
  const draft = useNoteDraftStore((state) => state.drafts[application.id]);
  const setDraft = useNoteDraftStore((state) => state.setDraft);
  const saveNote = useSaveNote(application);
  // The stored note is trimmed, so showing it after a save would remove a space just typed.
  const [typedText, setTypedText] = useState();

  const text = typedText ?? draft ?? application.reviewNote;
  const hasDraft = draft !== undefined;
  const isTooLong = countCharacters(text) > TEXT_LIMITS.note;

  function saveDraft() {
    const isBeingSaved = saveNote.isPending && saveNote.variables === draft;
    if (hasDraft && !isTooLong && !isOffline && !isBeingSaved) saveNote.mutate(draft);
  }

  const autosaveDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const timer = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, isOffline]);
  useEffect(() => () => autosaveDraft(), []);

  function changeText(newText) {
    setTypedText(newText);
    setDraft(application.id, newText);
  }

  return {
    text,
    changeText,
    saveDraft,
    hasDraft,
    isTooLong,
    isSaved: saveNote.isSuccess && !hasDraft,
    saveError: saveNote.error,
  };
}
