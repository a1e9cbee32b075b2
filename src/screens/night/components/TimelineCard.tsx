import { clamp } from 'es-toolkit/math';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { getValueAxis, getY } from '@/components/charts/axes';
import { BottomAxis, SideAxis } from '@/components/charts/AxisLabels';
import { createScrubGesture, createTapGesture } from '@/components/charts/scrubGesture';
import { useWidth } from '@/components/charts/useWidth';
import { formatNightTimes } from '@/domain/dateFormat';
import { formatDuration } from '@/domain/format';
import { getBounds } from '@/domain/intervals';
import { MIN_AWAKENING_MS } from '@/domain/nights/measureNight';
import { getStageMinutes } from '@/domain/nights/segments';
import type { Night, Segment } from '@/domain/nights/types';
import type { HeartSample } from '@/domain/nights/heart';
import { useLocale } from '@/stores/session/SessionContext';
import { describeMoment, getHourLabels, listLanes, STAGES } from '../timelineModel';
import { HEART_HEIGHT, HeartLine } from './HeartLine';
import { Hypnogram, LANE_HEIGHT } from './Hypnogram';

const AXIS_WIDTH = 46;
const HEART_TITLE_HEIGHT = 48;

interface TimelineCardProps {
  night: Night;
  /** Not empty. */
  segments: Segment[];
  heartSamples: HeartSample[];
}

/** The stages and the heart rate on one time axis. Touching either reads out that moment. */
export function TimelineCard({ night, segments, heartSamples }: TimelineCardProps): ReactElement {
  const locale = useLocale();
  const [width, measureWidth] = useWidth();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const bounds = useMemo(() => getBounds(segments), [segments]);
  const lanes = useMemo(() => listLanes(night, segments), [night, segments]);
  const heartAxis = useMemo(() => {
    const bpms = heartSamples.map(({ bpm }) => bpm);
    return bpms.length > 0 ? getValueAxis('hrLowBpm', bpms, false, locale) : null;
  }, [heartSamples, locale]);

  const moveCursor = (x: number): void => setCursorFraction(clamp(x / width, 0, 1));
  const gesture = Gesture.Race(createScrubGesture(moveCursor), createTapGesture(moveCursor));
  const readout =
    cursorFraction === null
      ? formatNightTimes(night, locale)
      : describeMoment(
          bounds.start + cursorFraction * (bounds.end - bounds.start),
          night,
          segments,
          heartSamples,
          locale,
        );
  const stageTotals = lanes.map(
    (stage) => `${STAGES[stage].label} ${formatDuration(getStageMinutes(segments, stage))}`,
  );
  const footnote = [describeLimitation(night, heartSamples), explainBriefWaking(segments)]
    .filter(Boolean)
    .join(' ');

  return (
    <Card>
      <View>
        <Heading>{night.hasStages ? 'Stages' : 'Timeline'}</Heading>
        <AppText
          variant="detail"
          color={cursorFraction === null ? 'muted' : 'foreground'}
          className="tabular-nums"
        >
          {readout}
        </AppText>
      </View>
      <View className="flex-row">
        <View>
          <SideAxis
            align="left"
            width={AXIS_WIDTH}
            height={lanes.length * LANE_HEIGHT}
            labels={lanes.map((stage, index) => ({
              fraction: (index + 0.5) / lanes.length,
              label: STAGES[stage].label,
            }))}
          />
          {heartAxis && (
            <View style={{ marginTop: HEART_TITLE_HEIGHT }}>
              <SideAxis
                align="left"
                width={AXIS_WIDTH}
                height={HEART_HEIGHT}
                labels={[heartAxis.max, heartAxis.min].map((bpm) => ({
                  fraction: getY(bpm, heartAxis, 1),
                  label: String(bpm),
                }))}
              />
            </View>
          )}
        </View>
        <View className="flex-1">
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              accessibilityLabel={`Timeline: ${stageTotals.join(', ')}${describeHeartRange(heartSamples)}`}
              collapsable={false}
              onLayout={measureWidth}
            >
              <Hypnogram segments={segments} lanes={lanes} width={width} />
              {heartAxis && (
                <>
                  <View
                    className="justify-center"
                    style={{ height: HEART_TITLE_HEIGHT, marginLeft: -AXIS_WIDTH }}
                  >
                    <AppText variant="strong" maxFontSizeMultiplier={1.4}>
                      Heart rate
                    </AppText>
                  </View>
                  <HeartLine
                    samples={heartSamples}
                    axis={heartAxis}
                    bounds={bounds}
                    width={width}
                  />
                </>
              )}
              {cursorFraction !== null && (
                <View
                  className="absolute inset-y-0 w-px bg-foreground"
                  style={{ left: cursorFraction * width }}
                />
              )}
            </View>
          </GestureDetector>
          <BottomAxis labels={getHourLabels(bounds, night, locale)} />
        </View>
      </View>
      {footnote !== '' && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

function describeHeartRange(samples: readonly HeartSample[]): string {
  if (samples.length === 0) return '';
  const bpms = samples.map(({ bpm }) => Math.round(bpm));
  return `. Heart rate from ${Math.min(...bpms)} to ${Math.max(...bpms)} bpm`;
}

/** Explains why the timeline can show more awake marks than the night has awakenings. */
function explainBriefWaking(segments: readonly Segment[]): string | null {
  const hasBriefWaking = segments
    .slice(1, -1)
    .some(({ stage, start, end }) => stage === 'awake' && end - start < MIN_AWAKENING_MS);
  return hasBriefWaking ? 'Waking for under 2 minutes isn’t counted as an awakening.' : null;
}

function describeLimitation(night: Night, heartSamples: readonly HeartSample[]): string | null {
  if (night.source === 'phoneOnly') return 'Stages and heart rate need a watch.';
  if (!night.hasStages)
    return 'This night has no stages. A watch records them only with its sleep mode on.';
  return heartSamples.length === 0 ? 'No heart rate was recorded for this night.' : null;
}
