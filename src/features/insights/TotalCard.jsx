import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { describePreviousCount, METRICS } from './metrics';

function ChangeBadge({ changePercent }) {
  const { t } = useTranslation();
  const { formatPercentChange } = useFormatters();
  if (changePercent === null) return <Badge tone="accent" label={t('insights.new')} />;

  const trendTone = changePercent > 0 ? 'success' : 'danger';
  const roundsToZero = Math.abs(changePercent) < 0.5;
  return (
    <Badge tone={roundsToZero ? 'neutral' : trendTone} label={formatPercentChange(changePercent)} />
  );
}

/**
 * The total of one metric. Pressing it selects that metric for the chart.
 * @param {{ total: import('@/api/schema').components['schemas']['InsightTotal'] }} props
 */
export function TotalCard({ metric, total, dayCount, selected, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrow();

  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      onPress={onPress}
      className="flex-1 gap-1 p-3.5"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={METRICS[metric].icon} size={16} tone="accent" />
        <Text variant="caption" tone="secondary" className="shrink">
          {t(`insights.totals.${metric}`)}
        </Text>
      </View>
      <View className={isNarrow ? 'items-start' : 'flex-row flex-wrap items-center gap-x-2'}>
        <Text variant="display">{formatNumber(total.currentCount)}</Text>
        <ChangeBadge changePercent={total.changePercent} />
      </View>
      <Text variant="caption" tone="secondary">
        {describePreviousCount(total.previousCount, dayCount, t)}
      </Text>
    </Card>
  );
}
