/** The icon of each metric, and its fields in a DailyCount. */
export const METRICS = {
  views: { icon: 'eye', currentKey: 'viewCount', previousKey: 'previousViewCount' },
  taps: { icon: 'hand-left', currentKey: 'tapCount', previousKey: 'previousTapCount' },
};

export const WEEK_DAY_COUNT = 7;

/** @typedef {{ date: string, currentCount: number, previousCount: number }} ChartPoint */

/**
 * @param {import('@/api/schema').components['schemas']['DailyCount'][]} dailyCounts
 * @param {'views' | 'taps'} metric
 * @returns {ChartPoint[]}
 */
export function getChartPoints(dailyCounts, metric) {
  const { currentKey, previousKey } = METRICS[metric];
  return dailyCounts.map((day) => ({
    date: day.date,
    currentCount: day[currentKey],
    previousCount: day[previousKey],
  }));
}

/** Returns the index of the latest point with the highest current count. */
export function findPeakIndex(points) {
  const counts = points.map((point) => point.currentCount);
  return counts.lastIndexOf(Math.max(...counts));
}

/** Returns a round axis maximum that covers both periods and whose half is an integer. */
export function getAxisMaximum(points) {
  const counts = points.flatMap((point) => [point.currentCount, point.previousCount]);
  const half = Math.max(2, ...counts) / 2;
  const step = Math.max(1, 10 ** Math.floor(Math.log10(half)) / 2);
  return Math.ceil(half / step) * step * 2;
}

/** Describes `value` as a count from `dayCount` days earlier. */
export function describePreviousCount(value, dayCount, t) {
  return dayCount === WEEK_DAY_COUNT
    ? t('insights.previousWeekCount', { value })
    : t('insights.previousPeriodCount', { value });
}
