import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { DECISION_ICONS } from './useDecisions';

/** The statuses that a poster can move an application to, by its current status. */
export const NEXT_STATUSES = {
  submitted: ['declined', 'shortlisted'],
  shortlisted: ['submitted', 'declined'],
  declined: ['submitted', 'shortlisted'],
};

/**
 * Calls `onDecide(application, status)`. Its accessible name includes the applicant's name.
 * At the small `size`, "Move to New" is an icon, so that it fits beside a card's links.
 */
export function DecisionButton({ application, status, size, onDecide }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isPrimary = status === 'shortlisted';
  const name = application.applicant.displayName;
  const label = t(`applications.decisions.${status}.label`, { name });
  const pressProps = { disabled: isOffline, onPress: () => onDecide(application, status) };

  if (size === 'small' && status === 'submitted') {
    return <IconButton icon={DECISION_ICONS.submitted} label={label} {...pressProps} />;
  }
  return (
    <Button
      size={size}
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={isPrimary ? DECISION_ICONS.shortlisted : undefined}
      title={t(`applications.decisions.${status}.title`)}
      aria-label={label}
      {...pressProps}
    />
  );
}
