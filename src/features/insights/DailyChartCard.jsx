import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { DailyChart } from './DailyChart';
import { describePreviousCount, findPeakIndex, getChartPoints, WEEK_DAY_COUNT } from './metrics';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function PreviousPeriodLegend({ dayCount }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="flex-row items-center gap-[3px]">
      <View className="h-0.5 w-[5px] rounded-full bg-text-secondary" />
      <View className="h-0.5 w-[5px] rounded-full bg-text-secondary" />
      <Text variant="caption" tone="secondary" className="ps-1">
        {dayCount === WEEK_DAY_COUNT
          ? t('insights.chart.previousWeek')
          : t('insights.chart.previousPeriod')}
      </Text>
    </View>
  );
}

/** The chart of `metric`, with the values of the selected day: at first, the peak. */
export function DailyChartCard({ metric, dailyCounts }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const points = getChartPoints(dailyCounts, metric);
  const peakIndex = findPeakIndex(points);
  const selectedIndex = touchedIndex ?? peakIndex;
  const { date, currentCount, previousCount } = points[selectedIndex];

  const title = t(`insights.chart.titles.${metric}`);
  const describeCount = (count) => t(`insights.counts.${metric}`, { count });
  const dateText = formatDate(date, 'weekdayMonthDay');
  const previousText = describePreviousCount(previousCount, points.length, t);

  function selectIndex(index) {
    if (index === selectedIndex || !points[index]) return;
    Haptics.selectionAsync();
    setTouchedIndex(index);
  }

  return (
    <Card className="gap-1.5 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} weight="semibold">
          {title}
        </Text>
        <PreviousPeriodLegend dayCount={points.length} />
      </View>
      {/* A screen reader steps through the days here, as touch does on the chart. */}
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('insights.chart.selectedDay')}
        aria-valuemin={1}
        aria-valuemax={points.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={[dateText, describeCount(currentCount), previousText].join(', ')}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        className="mt-1 flex-row items-center gap-3 rounded-xl bg-surface-muted px-3 py-2"
      >
        <View className="flex-1">
          <Text weight="bold" tone="accent">
            {describeCount(currentCount)}
          </Text>
          <Text variant="caption" tone="secondary">
            {previousText}
          </Text>
        </View>
        <Text variant="caption" weight="semibold" align="end" className="max-w-[45%]">
          {dateText}
        </Text>
      </View>
      <DailyChart
        points={points}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
        label={t('insights.chart.summary', {
          title,
          startDate: formatDate(points[0].date, 'monthDay'),
          endDate: formatDate(points.at(-1).date, 'monthDay'),
          peakCount: describeCount(points[peakIndex].currentCount),
          peakDate: formatDate(points[peakIndex].date, 'monthDay'),
        })}
      />
    </Card>
  );
}
