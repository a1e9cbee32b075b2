import { minBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getValueAxis, getY } from '@/components/charts/axes';
import { BandChart } from '@/components/charts/BandChart';
import { createPlot, type Plot } from '@/components/charts/ChartFrame';
import { getDateFraction } from '@/components/charts/dateAxis';
import { Legend } from '@/components/charts/Legend';
import { createScrubGesture, createTapGesture } from '@/components/charts/scrubGesture';
import { useTint } from '@/components/charts/useTint';
import { AppText } from '@/components/ui/AppText';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { useColor } from '@/components/ui/useColor';
import { METRICS } from '@/domain/metrics';
import type { TrendWeek } from '@/domain/trend';
import { getWeeksPerBand, type Band } from '@/domain/trendBands';
import type { TrendOverview } from '@/services/trend.service';
import { useLocale } from '@/stores/session/SessionContext';
import { Cursor, PLOT_HEIGHT, PlotArea } from './PlotArea';

/** The axis reaches this many smallest changes from the median, so that steady weeks look steady. */
const MINUTE_AXIS_MARGIN_FACTOR = 7;

export interface WeekSelection {
  selectedWeek: TrendWeek | undefined;
  onSelectWeek: (week: TrendWeek) => void;
}

interface WeekChartProps extends WeekSelection {
  /** Has at least one counted point. */
  trend: TrendOverview;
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
  const weeksPerBand = getWeeksPerBand(trend);

  const points = trend.bands.map((band) => ({
    fraction: getDateFraction(band, trend.period),
    quartiles: band.quartiles,
  }));
  const medians = trend.summary ? [trend.summary.median] : [];
  const axis = getValueAxis(trend.field, listAxisValues(trend), false, locale);
  const plot = createPlot(axis, width, PLOT_HEIGHT);
  const getX = (week: TrendWeek): number => getDateFraction(week, trend.period) * plot.width;

  function selectNearestWeek(x: number): void {
    const candidates = trend.weeks.filter((week) => week.points.length > 0);
    const nearest = minBy(candidates, (week) => Math.abs(getX(week) - x));
    if (nearest) onSelectWeek(nearest);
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
        {selectedWeek && (
          <Cursor x={getX(selectedWeek)}>
            <MedianDot bands={trend.bands} week={selectedWeek} plot={plot} />
          </Cursor>
        )}
      </PlotArea>
      <Legend
        items={[
          {
            label: weeksPerBand === 1 ? 'Week’s median' : `${weeksPerBand}-week median`,
            color: lineColor,
          },
          { label: 'Middle half of nights', color: bandColor },
        ]}
      />
      {!selectedWeek && (
        <PlainPressable
          accessibilityLabel="Tap a week to see its nights"
          accessibilityHint="Selects the latest week"
          onPress={() => selectNearestWeek(plot.width)}
          className="-my-2 min-h-11 justify-center"
        >
          <AppText variant="detail" color="accent" className="text-center font-medium">
            Tap a week to see its nights
          </AppText>
        </PlainPressable>
      )}
    </>
  );
}

/** Returns the values that the axis has to cover. */
function listAxisValues({ field, bands, summary }: TrendOverview): number[] {
  const values = bands.flatMap(({ quartiles }) =>
    quartiles ? [quartiles.lowerQuartile, quartiles.upperQuartile] : [],
  );
  if (!summary) return values;
  const { unit, minChange } = METRICS[field];
  const isMinutes = unit === 'duration' || unit === 'clock';
  const margin = minChange * (isMinutes ? MINUTE_AXIS_MARGIN_FACTOR : 1);
  const lowest = summary.median - margin;
  return [...values, unit === 'clock' ? lowest : Math.max(lowest, 0), summary.median + margin];
}

/** A dot on the line, where the selected week is one of its points. */
function MedianDot({
  bands,
  week,
  plot,
}: {
  bands: Band[];
  week: TrendWeek;
  plot: Plot;
}): ReactElement | null {
  const band = bands.find(({ start, end }) => start === week.start && end === week.end);
  if (!band?.quartiles) return null;
  return (
    <View
      className="absolute -left-[6.5px] -mt-[7px] size-3.5 rounded-full border-2 border-surface bg-accent"
      style={{ top: getY(band.quartiles.median, plot.axis, plot.height) }}
    />
  );
}
