import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components';

import { useDeclineRemaining } from './useDeclineRemaining';

/** Ends the shortlist with the step that completes a review. */
export function DeclineRemainingPrompt({ opportunity }) {
  const { t } = useTranslation();
  const declineAction = useDeclineRemaining(opportunity);
  const count = opportunity.applicantSummary.submittedCount;

  return (
    <Card className="gap-3">
      <Text tone="secondary" align="center">
        {t('applications.declineRest.waitingCount', { count })}
      </Text>
      <Button variant="secondary" {...declineAction} />
    </Card>
  );
}
