import { View } from 'react-native';

import { Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { WEEK_DAY_COUNT } from './metrics';

const LABEL_HEIGHT = 20;

function AxisLabel(textProps) {
  return (
    <Text
      variant="badge"
      weight="regular"
      tone="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={{ fontSize: 11, lineHeight: LABEL_HEIGHT }}
      {...textProps}
    />
  );
}

/** Centers `ticks` (highest first) on the evenly spaced grid lines inside `plotInsets`. */
export function CountAxis({ ticks, height, plotInsets }) {
  const { formatNumber } = useFormatters();

  return (
    <View
      aria-hidden
      className="justify-between"
      style={{
        height,
        paddingTop: plotInsets.top - LABEL_HEIGHT / 2,
        paddingBottom: plotInsets.bottom - LABEL_HEIGHT / 2,
      }}
    >
      {ticks.map((tick) => (
        <AxisLabel key={tick}>{formatNumber(tick)}</AxisLabel>
      ))}
    </View>
  );
}

/** Labels every day of a week, or the first, middle and last day of a longer period. */
export function DateAxis({ points, plotWidth, startInset }) {
  const { formatDate } = useFormatters();
  const isWeek = points.length === WEEK_DAY_COUNT;
  const dateStyle = isWeek ? 'weekday' : 'monthDay';

  if (isWeek) {
    const dayWidth = plotWidth / (WEEK_DAY_COUNT - 1);
    return (
      <View
        aria-hidden
        className="flex-row"
        style={{ width: plotWidth + dayWidth, marginStart: startInset - dayWidth / 2 }}
      >
        {points.map(({ date }) => (
          <AxisLabel key={date} align="center" className="flex-1">
            {formatDate(date, dateStyle)}
          </AxisLabel>
        ))}
      </View>
    );
  }

  const labeledPoints = [points[0], points[Math.floor(points.length / 2)], points.at(-1)];
  return (
    <View
      aria-hidden
      className="flex-row justify-between"
      style={{ width: plotWidth, marginStart: startInset }}
    >
      {labeledPoints.map(({ date }) => (
        <AxisLabel key={date}>{formatDate(date, dateStyle)}</AxisLabel>
      ))}
    </View>
  );
}
