import { minBy } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getValueAxis } from '@/components/charts/axes';
import { createPlot } from '@/components/charts/ChartFrame';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { createRectanglesPath } from '@/components/charts/paths';
import { createScrubGesture } from '@/components/charts/scrubGesture';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { useColor } from '@/components/ui/useColor';
import type { DateKey } from '@/domain/time';
import type { Trend, TrendPoint } from '@/domain/trend';
import { SPAN_START_FIELDS } from '@/domain/trendSchedule';
import { useOpenNight } from '@/navigation/useOpenNight';
import { listNotedNightIds } from '@/services/trend.service';
import { useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { useShadeColors } from '../hooks/useShadeColors';
import { getColumnIndex, listMedians, listNightColumns } from '../nightColumns';
import { describePoint } from '../trendText';
import { NightLegend } from './NightLegend';
import { Cursor, PLOT_HEIGHT, PlotArea } from './PlotArea';

const NOTE_DOT_SIZE = 5;

/** A bar for each night. A tap opens the night, and a slide reads it out. */
export function NightChart({ trend, width }: { trend: Trend; width: number }): ReactElement {
  const locale = useLocale();
  const openNight = useOpenNight();
  const colors = useShadeColors();
  const [selectedId, setSelectedId] = useState<DateKey | null>(null);
  // A slide starts as a press on a bar, and its release must not open that bar.
  const [hasSlid, setHasSlid] = useState(false);
  const nightIds = trend.points.map(({ night }) => night.id);
  const notedIds = useJournalQuery(listNotedNightIds, nightIds);

  const columns = listNightColumns(trend);
  const medians = listMedians(trend);
  const values = [...columns.flat().flatMap(({ from, to }) => [from, to]), ...medians];
  const axisField = SPAN_START_FIELDS[trend.field] ?? trend.field;
  const plot = createPlot(getValueAxis(axisField, values, true, locale), width, PLOT_HEIGHT);
  const coloredColumns = columns.map((segments) =>
    segments.map((segment) => ({ ...segment, color: colors[segment.shade] })),
  );

  const columnWidth = plot.width / columns.length;
  const getX = (point: TrendPoint): number => (getColumnIndex(point, trend) + 0.5) * columnWidth;
  const notedPoints = trend.points.filter(({ night }) => notedIds.includes(night.id));
  const selectedPoint = trend.points.find(({ night }) => night.id === selectedId);
  const gesture = createScrubGesture((x) => {
    setHasSlid(true);
    setSelectedId(minBy(trend.points, (point) => Math.abs(getX(point) - x))?.night.id ?? null);
  });

  return (
    <>
      <PlotArea
        trend={trend}
        plot={plot}
        gesture={gesture}
        chart={<ColumnChart plot={plot} medians={medians} columns={coloredColumns} />}
        footer={notedPoints.length > 0 && <NoteDots centers={notedPoints.map(getX)} />}
      >
        {selectedPoint && <Cursor x={getX(selectedPoint)} />}
        <BarButtons
          trend={trend}
          columnWidth={columnWidth}
          notedIds={notedIds}
          onPressIn={() => setHasSlid(false)}
          onPress={(nightId) => !hasSlid && openNight(nightId)}
        />
      </PlotArea>
      <NightLegend trend={trend} columns={columns} hasNotes={notedPoints.length > 0} />
      {selectedPoint && <Readout trend={trend} point={selectedPoint} />}
    </>
  );
}

interface BarButtonsProps {
  trend: Trend;
  columnWidth: number;
  notedIds: DateKey[];
  onPressIn: () => void;
  onPress: (nightId: DateKey) => void;
}

/** Each button covers one night's column only, so that a tap on a gap opens nothing. */
function BarButtons(props: BarButtonsProps): ReactElement[] {
  const { trend, columnWidth, notedIds, onPressIn, onPress } = props;
  const locale = useLocale();
  return trend.points.map((point) => {
    const noteText = notedIds.includes(point.night.id) ? ' · Has a note' : '';
    return (
      <Pressable
        key={point.night.id}
        role="button"
        accessibilityLabel={describePoint(point, trend, locale) + noteText}
        onPressIn={onPressIn}
        onPress={() => onPress(point.night.id)}
        className="absolute inset-y-0 rounded-md active:bg-foreground/10"
        style={{ left: getColumnIndex(point, trend) * columnWidth, width: columnWidth }}
      />
    );
  });
}

function NoteDots({ centers }: { centers: number[] }): ReactElement {
  const dots = centers.map((x) => ({
    left: x - NOTE_DOT_SIZE / 2,
    top: 0,
    width: NOTE_DOT_SIZE,
    height: NOTE_DOT_SIZE,
  }));
  return (
    <View aria-hidden className="mt-2 -mb-1">
      <Svg width="100%" height={NOTE_DOT_SIZE}>
        <Path d={createRectanglesPath(dots, NOTE_DOT_SIZE)} fill={useColor('foreground')} />
      </Svg>
    </View>
  );
}

function Readout({ trend, point }: { trend: Trend; point: TrendPoint }): ReactElement {
  const openNight = useOpenNight();
  const text = describePoint(point, trend, useLocale());
  return (
    <PlainPressable
      accessibilityLabel={`Open ${text}`}
      onPress={() => openNight(point.night.id)}
      className="min-h-11 flex-row items-center justify-center gap-1 rounded-3xl bg-default px-3 py-2"
    >
      <AppText variant="detail" className="shrink font-semibold tabular-nums">
        {text}
      </AppText>
      <Icon icon={ChevronRight} color="muted" size={16} />
    </PlainPressable>
  );
}
