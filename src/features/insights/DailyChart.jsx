import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useColors, useIsRtl } from '@/theme';

import { CountAxis, DateAxis } from './ChartAxes';
import { getAxisMaximum, WEEK_DAY_COUNT } from './metrics';

const CHART_HEIGHT = 150;
// LineChart's padding around the plot when it draws no labels.
const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

function buildSeries(colors, isDense) {
  return [
    {
      yKey: 'previousCount',
      color: colors.textSecondary,
      strokeWidth: isDense ? 1 : 1.5,
      strokeOpacity: isDense ? 0.7 : 1,
      strokeDasharray: isDense ? [2, 3] : [3, 5],
    },
    {
      yKey: 'currentCount',
      color: colors.accent,
      strokeWidth: isDense ? 2 : 3,
      area: true,
      areaFill: { fromOpacity: 0.24, toOpacity: 0.03 },
    },
  ];
}

/**
 * Draws both periods of `points`. The axis labels are native text, because LineChart cannot mirror
 * its axes or follow the app's font and text size.
 */
export function DailyChart({ points, selectedIndex, onSelectIndex, label }) {
  const colors = useColors();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(points);
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const mirrorIndex = (index) => (isRtl ? points.length - 1 - index : index);

  return (
    <View className="flex-row">
      <CountAxis ticks={ticks} height={CHART_HEIGHT} plotInsets={PLOT_INSETS} />
      <View
        accessible
        role="img"
        aria-label={label}
        className="flex-1"
        // Makes the visible insets equal. They are physical, so they do not mirror.
        style={{ [isRtl ? 'marginStart' : 'marginEnd']: PLOT_INSETS.left - PLOT_INSETS.right }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden>
            <LineChart
              data={isRtl ? [...points].reverse() : points}
              xKey="date"
              series={buildSeries(colors, points.length > WEEK_DAY_COUNT)}
              width={width}
              height={CHART_HEIGHT}
              yDomain={[0, axisMaximum]}
              curve="monotone"
              theme={{ background: 'transparent', plotBackground: 'transparent' }}
              referenceLines={ticks.map((y) => ({ y, color: colors.border, opacity: 1 }))}
              legend={false}
              labelStrategy="hide"
              formatYLabel={() => ''}
              yAxisLabelWidth={0}
              showDots={false}
              selectedIndex={mirrorIndex(selectedIndex)}
              activeDot={{ radius: 4.5, fill: colors.surface, stroke: 'series', strokeWidth: 2.5 }}
              crosshair={{ color: colors.accent, opacity: 0.3 }}
              interaction={{
                mode: 'scrub',
                deselectOnOutsidePress: false,
                onSelect: ({ index }) => onSelectIndex(mirrorIndex(index)),
              }}
            />
            <DateAxis
              points={points}
              plotWidth={width - PLOT_INSETS.left - PLOT_INSETS.right}
              startInset={isRtl ? PLOT_INSETS.right : PLOT_INSETS.left}
            />
          </View>
        )}
      </View>
    </View>
  );
}
