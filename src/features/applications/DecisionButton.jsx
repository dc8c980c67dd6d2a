import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { DECISION_ICONS } from './useDecisions';

/** The statuses that a poster can move an application to, by its current status. */
export const NEXT_STATUSES = {
  submitted: ['declined', 'shortlisted'],
  shortlisted: ['submitted', 'declined'],
  declined: ['submitted', 'shortlisted'],
};

/** Calls `onDecide(application, status)`. Its accessible name includes the applicant's name. */
export function DecisionButton({ application, status, onDecide, ...buttonProps }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isPrimary = status === 'shortlisted';
  const name = application.applicant.displayName;

  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={isPrimary ? DECISION_ICONS.shortlisted : undefined}
      title={t(`applications.decisions.${status}.title`)}
      aria-label={t(`applications.decisions.${status}.label`, { name })}
      disabled={isOffline}
      onPress={() => onDecide(application, status)}
      {...buttonProps}
    />
  );
}
