import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWidth } from '@/components/charts/useWidth';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatNightTimes } from '@/domain/dateFormat';
import { getBounds } from '@/domain/intervals';
import { listRecordedStages } from '@/domain/nightBreakdown';
import type { HeartSample } from '@/domain/nights/heart';
import type { Night, Segment } from '@/domain/nights/types';
import { getStageLabel } from '@/domain/stageLabel';
import { useLocale } from '@/stores/session/SessionContext';
import { getHourLabels } from '../timelineModel';
import {
  describeHeartRate,
  describeMoment,
  describeTimeline,
  writeFootnote,
} from '../timelineText';
import { HeartSection } from './HeartSection';
import { Hypnogram, LANE_HEIGHT } from './Hypnogram';
import { StageShares } from './StageShares';
import { SIDE_AXIS_WIDTH, TimeChart } from './TimeChart';

interface TimelineCardProps {
  night: Night;
  /** Not empty. */
  segments: Segment[];
  heartSamples: HeartSample[];
}

/** The stages and the heart rate on one time axis. Touching either reads out that moment. */
export function TimelineCard({ night, segments, heartSamples }: TimelineCardProps): ReactElement {
  const locale = useLocale();
  const [contentWidth, measureWidth] = useWidth();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const bounds = getBounds(segments);
  const lanes = listRecordedStages(night, segments);
  const footnote = writeFootnote(night, segments, heartSamples);
  const timeAxis = {
    width: contentWidth - SIDE_AXIS_WIDTH,
    labels: getHourLabels(bounds, night, locale),
    cursorFraction,
    onMoveCursor: setCursorFraction,
  };
  const cursorTime =
    cursorFraction === null ? null : bounds.start + cursorFraction * (bounds.end - bounds.start);

  return (
    <Card className="gap-3">
      <View onLayout={measureWidth}>
        <Heading>{night.hasStages ? 'Stages' : 'Timeline'}</Heading>
        <AppText
          variant="detail"
          color={cursorTime === null ? 'muted' : 'foreground'}
          className="tabular-nums"
        >
          {cursorTime === null
            ? formatNightTimes(night, locale)
            : describeMoment(cursorTime, night, segments, heartSamples, locale)}
        </AppText>
      </View>
      <TimeChart
        accessibilityLabel={describeTimeline(night, locale)}
        timeAxis={timeAxis}
        height={lanes.length * LANE_HEIGHT}
        sideLabels={lanes.map((stage, index) => ({
          fraction: (index + 0.5) / lanes.length,
          label: getStageLabel(stage, night.sourceName),
        }))}
      >
        <Hypnogram segments={segments} lanes={lanes} width={timeAxis.width} />
      </TimeChart>
      {night.hasStages && <StageShares night={night} segments={segments} />}
      {heartSamples.length > 0 && (
        <HeartSection
          samples={heartSamples}
          caption={describeHeartRate(cursorTime, night, heartSamples, locale)}
          bounds={bounds}
          timeAxis={timeAxis}
        />
      )}
      {footnote !== '' && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}
