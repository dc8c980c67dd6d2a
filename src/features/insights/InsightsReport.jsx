import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareCodeEmptyState } from '@/components';

import { DailyChartCard } from './DailyChartCard';
import { METRICS } from './metrics';
import { TotalCard } from './TotalCard';

const hasEvents = (total) => total.currentCount > 0 || total.previousCount > 0;

/**
 * The totals and the chart of `selectedMetric`, or an invitation to share without any event.
 * @param {{ insights: import('@/api/schema').components['schemas']['Insights'] }} props
 */
export function InsightsReport({ insights, selectedMetric, onSelectMetric }) {
  const { t } = useTranslation();
  const dayCount = insights.dailyCounts.length;

  if (!hasEvents(insights.views) && !hasEvents(insights.taps)) {
    return (
      <ShareCodeEmptyState
        icon="stats-chart"
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage')}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('insights.metric')} className="flex-row gap-3">
        {Object.keys(METRICS).map((metric) => (
          <TotalCard
            key={metric}
            metric={metric}
            total={insights[metric]}
            dayCount={dayCount}
            selected={metric === selectedMetric}
            onPress={() => onSelectMetric(metric)}
          />
        ))}
      </View>
      {/* The key resets the selected day, whose index is only valid within one range. */}
      <DailyChartCard key={dayCount} metric={selectedMetric} dailyCounts={insights.dailyCounts} />
    </>
  );
}
