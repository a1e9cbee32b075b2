import { minBy } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatShortDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatMetric, METRICS } from '@/domain/metrics';
import { countDates, type DateKey } from '@/domain/time';
import type { Trend, TrendPoint } from '@/domain/trend';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getDateLabels, getValueAxis, getY } from './axes';
import { BottomAxis, SideAxis } from './AxisLabels';
import { createScrubGesture, createTapGesture } from './scrubGesture';
import { getPointX, MedianLine, TrendBars, TrendLine, type PlotProps } from './TrendMarks';
import { useWidth } from './useWidth';

const MAX_BAR_COUNT = 31;
const LABEL_CHARACTER_WIDTH = 7;
/** A tap further than this from every night is a tap on a gap. */
const MAX_TAP_DISTANCE = 22;

interface OpensNight {
  onOpenNight: (nightId: DateKey) => void;
}

/** Bars for a short range and a line for a long one. `trend` has at least one point. */
export function TrendChart({
  trend,
  height,
  onOpenNight,
}: { trend: Trend; height: number } & OpensNight): ReactElement {
  const locale = useLocale();
  const [width, measureWidth] = useWidth();
  const [selectedNightId, setSelectedNightId] = useState<DateKey | null>(null);
  const hasBars = countDates(trend.period) <= MAX_BAR_COUNT;
  const axis = useMemo(() => {
    const values = trend.points.map(({ value }) => value);
    return getValueAxis(trend.field, values, hasBars, locale);
  }, [trend, hasBars, locale]);

  const plot: PlotProps = { trend, axis, width, height };
  const selectedPoint = trend.points.find(({ nightId }) => nightId === selectedNightId);
  const findPoint = (x: number): TrendPoint | undefined =>
    minBy(trend.points, (point) => Math.abs(getPointX(point, plot) - x));
  const gesture = Gesture.Race(
    createScrubGesture((x) => setSelectedNightId(findPoint(x)?.nightId ?? null)),
    createTapGesture((x) => {
      const point = findPoint(x);
      if (point && Math.abs(getPointX(point, plot) - x) <= MAX_TAP_DISTANCE)
        onOpenNight(point.nightId);
    }).enabled(!hasBars),
  );
  const longestLabelLength = Math.max(...axis.ticks.map(({ label }) => label.length));

  return (
    <View>
      <View className="flex-row pt-3">
        <View className="flex-1">
          <GestureDetector gesture={gesture}>
            <View collapsable={false} onLayout={measureWidth} style={{ height }}>
              <View
                accessible
                role="img"
                accessibilityLabel={describeTrend(trend, locale)}
                className="absolute inset-0"
              >
                {axis.ticks.map(({ value }) => (
                  <View
                    key={value}
                    className="absolute inset-x-0 h-px bg-separator"
                    style={{ top: getY(value, axis, height) }}
                  />
                ))}
                {hasBars ? <TrendBars {...plot} /> : <TrendLine {...plot} />}
                <MedianLine {...plot} />
              </View>
              {selectedPoint && <Cursor point={selectedPoint} plot={plot} />}
              {hasBars && <BarButtons {...plot} onOpenNight={onOpenNight} />}
            </View>
          </GestureDetector>
          <BottomAxis labels={getDateLabels(trend.period, locale)} />
        </View>
        <SideAxis
          align="right"
          width={longestLabelLength * LABEL_CHARACTER_WIDTH + 10}
          height={height}
          labels={axis.ticks.map(({ value, label }) => ({ fraction: getY(value, axis, 1), label }))}
        />
      </View>
      <SelectionRow trend={trend} point={selectedPoint} onOpenNight={onOpenNight} />
    </View>
  );
}

function BarButtons({ trend, onOpenNight }: PlotProps & OpensNight): ReactElement[] {
  const locale = useLocale();
  const slotPercent = 100 / countDates(trend.period);
  return trend.points.map((point) => (
    <Pressable
      key={point.nightId}
      role="button"
      accessibilityLabel={describePoint(trend, point, locale)}
      onPress={() => onOpenNight(point.nightId)}
      className="absolute inset-y-0 rounded-md active:bg-fill"
      style={{ left: `${point.dayIndex * slotPercent}%`, width: `${slotPercent}%` }}
    />
  ));
}

function Cursor({ point, plot }: { point: TrendPoint; plot: PlotProps }): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-y-0 w-px bg-foreground"
      style={{ left: getPointX(point, plot) }}
    >
      <View
        className="absolute -mt-1.5 -left-[5.5px] size-3 rounded-full border-2 border-surface bg-foreground"
        style={{ top: getY(point.value, plot.axis, plot.height) }}
      />
    </View>
  );
}

function SelectionRow({
  trend,
  point,
  onOpenNight,
}: { trend: Trend; point?: TrendPoint } & OpensNight): ReactElement {
  const locale = useLocale();
  if (!point) {
    return (
      <View className="mt-2 -mb-2 min-h-11 justify-center">
        <AppText variant="caption" color="muted" className="text-center">
          Tap a night to open it, or slide to explore
        </AppText>
      </View>
    );
  }
  const text = describePoint(trend, point, locale);
  return (
    <Touchable
      accessibilityLabel={`Open ${text}`}
      onPress={() => onOpenNight(point.nightId)}
      className="mt-2 -mb-2 min-h-11 flex-row items-center justify-center gap-1"
    >
      <AppText variant="detail" color="accent" className="shrink font-semibold tabular-nums">
        {text}
      </AppText>
      <Icon icon={ChevronRight} color="accent" size={16} />
    </Touchable>
  );
}

function describePoint({ field }: Trend, point: TrendPoint, locale: Locale): string {
  const text = `${formatShortDate(point.nightId, locale)} · ${formatMetric(field, point.value, locale)}`;
  return point.isExcluded ? `${text} · Left out` : text;
}

function describeTrend({ field, points, lowest, highest }: Trend, locale: Locale): string {
  const summary = `${METRICS[field].label} chart of ${formatCount(points.length, 'night')}`;
  if (!lowest || !highest) return summary;
  return `${summary}, from ${formatMetric(field, lowest.value, locale)} to ${formatMetric(field, highest.value, locale)}`;
}
