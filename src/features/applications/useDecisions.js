import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useToast } from '@/components';
import { moveApplicantCount } from '@/features/opportunities/applicantSummary';
import { getOpportunityKey } from '@/features/opportunities/opportunityQueries';
import { useApi } from '@/hooks/useApi';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import {
  getApplicationListKey,
  isApplicationUnavailable,
  updateCachedApplication,
} from './applicationCache';

/**
 * A poster's move of `application` from the status that it has to `status`.
 *
 * The query cache holds only what the server has confirmed. Screens apply the pending decisions on
 * top of it, so a refetch cannot revert a decision and a failed decision needs no rollback.
 *
 * @typedef {object} Decision
 * @property {import('@/api/schema').components['schemas']['Application']} application
 * @property {'submitted' | 'shortlisted' | 'declined'} status
 */

const MUTATION_KEY = ['decision'];
const COUNT_REFETCH_DELAY_MS = 2000;

export const DECISION_ICONS = { submitted: 'file-tray', shortlisted: 'star', declined: 'close' };

/** @returns {Decision[]} The decisions that the server has not confirmed, oldest first. */
export function usePendingDecisions() {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
}

/** Returns `application` with the status that the last of its `decisions` gives it. */
export function applyDecisions(application, decisions) {
  const decision = decisions.findLast((candidate) => candidate.application.id === application.id);
  return decision ? { ...application, status: decision.status } : application;
}

async function storeDecision(queryClient, { application, status }) {
  const { id, opportunityId } = application;
  updateCachedApplication(queryClient, id, { status });
  queryClient.setQueryData(
    getOpportunityKey(opportunityId),
    (opportunity) => opportunity && moveApplicantCount(opportunity, application.status, status),
  );
  // Only the server knows the application's index in the lists of its new status.
  // Invalidation alone would not restart a list's first fetch.
  const queryKey = getApplicationListKey(opportunityId, { status });
  await queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

let countRefetchTimer;

/** Refetches the counts and badges once after a series of decisions. */
function scheduleCountRefetch(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.opportunities, refetchType: 'none' });
  clearTimeout(countRefetchTimer);
  countRefetchTimer = setTimeout(() => {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    invalidateQueries(queryClient, [queryKeys.opportunities, queryKeys.summary]);
  }, COUNT_REFETCH_DELAY_MS);
}

function useSaveDecision() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const { mutate: saveDecision } = useMutation({
    mutationKey: MUTATION_KEY,
    // A scope sends one request at a time, so an Undo cannot overtake its decision.
    scope: { id: 'decision' },
    mutationFn: ({ application: { id }, status }) =>
      api.PATCH('/applications/{id}', { params: { path: { id } }, body: { status } }),
    // Counts that arrive while the decision is pending could include it, and count it twice.
    onMutate: ({ application }) =>
      queryClient.cancelQueries({ queryKey: getOpportunityKey(application.opportunityId) }),
    onSuccess: (_, decision) => storeDecision(queryClient, decision),
    onError: (error, decision) => {
      const name = decision.application.applicant.displayName;
      const retryAction = { title: t('common.retry'), onPress: () => saveDecision(decision) };
      showToast({
        tone: 'danger',
        message: t('applications.decisionFailed', { name, reason: getErrorMessage(error) }),
        action: isApplicationUnavailable(error) ? undefined : retryAction,
      });
      // After a timeout the server may have stored the decision.
      invalidateQueries(queryClient, [queryKeys.applications, queryKeys.opportunities]);
    },
    onSettled: () => scheduleCountRefetch(queryClient),
  });
  return saveDecision;
}

/** Returns `makeDecision(application, status, onUndo)`, which takes effect at once, with Undo. */
export function useMakeDecision() {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveDecision = useSaveDecision();

  return useCallback(
    (application, status, onUndo) => {
      function undoDecision() {
        saveDecision({ application: { ...application, status }, status: application.status });
        onUndo?.();
      }

      saveDecision({ application, status });
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      showToast({
        tone: status === 'shortlisted' ? 'warning' : 'info',
        icon: DECISION_ICONS[status],
        message: t(`applications.decisions.${status}.toast`, {
          name: application.applicant.displayName,
        }),
        action: { title: t('common.undo'), onPress: undoDecision },
      });
    },
    [saveDecision, showToast, t],
  );
}
