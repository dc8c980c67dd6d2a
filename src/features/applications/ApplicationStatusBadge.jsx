import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

const BADGE_PROPS = {
  submitted: { tone: 'success', icon: 'checkmark' },
  shortlisted: { tone: 'warning', icon: 'star' },
  declined: { tone: 'danger' },
  withdrawn: { tone: 'neutral' },
};

export function ApplicationStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`applications.statuses.${status}`)} {...BADGE_PROPS[status]} />;
}
