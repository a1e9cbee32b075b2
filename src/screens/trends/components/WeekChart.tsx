import { minBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getValueAxis, getY } from '@/components/charts/axes';
import { BandChart, type BandPoint } from '@/components/charts/BandChart';
import { createPlot, type Plot } from '@/components/charts/ChartFrame';
import { Legend } from '@/components/charts/Legend';
import { createScrubGesture, createTapGesture } from '@/components/charts/scrubGesture';
import { useTint } from '@/components/charts/useTint';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useColor } from '@/components/ui/useColor';
import type { Trend, TrendWeek } from '@/domain/trend';
import { useLocale } from '@/stores/session/SessionContext';
import { getBandPoint } from '../weekBands';
import { Cursor, PLOT_HEIGHT, PlotArea } from './PlotArea';

export interface WeekSelection {
  selectedWeek: TrendWeek | undefined;
  onSelectWeek: (week: TrendWeek) => void;
}

interface WeekChartProps extends WeekSelection {
  /** Has at least one counted point. */
  trend: Trend;
  width: number;
}

/** Weekly medians in a band of the middle half. A tap or a slide selects the nearest week. */
export function WeekChart({
  trend,
  width,
  selectedWeek,
  onSelectWeek,
}: WeekChartProps): ReactElement {
  const locale = useLocale();
  const lineColor = useColor('accent');
  const bandColor = useTint('accent', 0.22);

  const points = trend.weeks.map((week) => ({ ...getBandPoint(week, trend), week }));
  const medians = trend.summary ? [trend.summary.median] : [];
  const values = points.flatMap(({ quartiles }) =>
    quartiles ? [quartiles.lowerQuartile, quartiles.upperQuartile] : [],
  );
  const axis = getValueAxis(trend.field, [...values, ...medians], false, locale);
  const plot = createPlot(axis, width, PLOT_HEIGHT);

  function selectNearestWeek(x: number): void {
    const candidates = points.filter(({ week }) => week.points.length > 0);
    const nearest = minBy(candidates, ({ fraction }) => Math.abs(fraction * plot.width - x));
    if (nearest) onSelectWeek(nearest.week);
  }

  return (
    <>
      <PlotArea
        trend={trend}
        plot={plot}
        gesture={Gesture.Race(
          createScrubGesture(selectNearestWeek),
          createTapGesture(selectNearestWeek),
        )}
        chart={
          <BandChart
            plot={plot}
            medians={medians}
            points={points}
            lineColor={lineColor}
            bandColor={bandColor}
          />
        }
      >
        {selectedWeek && <WeekCursor point={getBandPoint(selectedWeek, trend)} plot={plot} />}
      </PlotArea>
      <Legend
        items={[
          { label: 'Week’s median', color: lineColor },
          { label: 'Middle half of nights', color: bandColor },
        ]}
      />
      {!selectedWeek && (
        <Touchable
          accessibilityLabel="Tap a week to see its nights"
          accessibilityHint="Selects the latest week"
          onPress={() => selectNearestWeek(plot.width)}
          className="-my-2 min-h-11 justify-center"
        >
          <AppText variant="detail" color="accent" className="text-center font-medium">
            Tap a week to see its nights
          </AppText>
        </Touchable>
      )}
    </>
  );
}

function WeekCursor({ point, plot }: { point: BandPoint; plot: Plot }): ReactElement {
  return (
    <Cursor x={point.fraction * plot.width}>
      {point.quartiles && (
        <View
          className="absolute -left-[6.5px] -mt-[7px] size-3.5 rounded-full border-2 border-surface bg-accent"
          style={{ top: getY(point.quartiles.median, plot.axis, plot.height) }}
        />
      )}
    </Cursor>
  );
}
