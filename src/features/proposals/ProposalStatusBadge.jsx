import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

const TONES = { pending: 'accent', accepted: 'success', declined: 'danger', withdrawn: 'neutral' };

export function ProposalStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`proposals.statuses.${status}`)} />;
}
