import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { OPPORTUNITY_KIND_ICONS } from './opportunityKinds';

export function OpportunityKindBadge({ kind }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="accent"
      icon={OPPORTUNITY_KIND_ICONS[kind]}
      label={t(`opportunities.kinds.${kind}.label`)}
    />
  );
}

export function OpportunityStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={status === 'open' ? 'success' : 'neutral'}
      label={t(`opportunities.statuses.${status}`)}
    />
  );
}

/** The first line of an opportunity: the badges in `children`, its category and its age. */
export function OpportunityBadgeRow({ opportunity, children }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {children}
      <Badge label={t(`categories.${opportunity.category}`)} />
      <Text variant="caption" tone="secondary" align="end" className="grow">
        {formatRelativeTime(opportunity.createdAt)}
      </Text>
    </View>
  );
}
