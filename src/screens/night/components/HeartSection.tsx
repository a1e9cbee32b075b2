import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getValueAxis, getY } from '@/components/charts/axes';
import { AppText, Heading } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import type { Interval } from '@/domain/intervals';
import type { HeartSample } from '@/domain/nights/heart';
import { useLocale } from '@/stores/session/SessionContext';
import { HEART_HEIGHT, HeartLine } from './HeartLine';
import { TimeChart, type TimeAxis } from './TimeChart';

interface HeartSectionProps {
  /** Not empty. */
  samples: HeartSample[];
  caption: string;
  bounds: Interval;
  timeAxis: TimeAxis;
}

export function HeartSection(props: HeartSectionProps): ReactElement {
  const { samples, caption, bounds, timeAxis } = props;
  const locale = useLocale();
  const bpms = samples.map(({ bpm }) => bpm);
  const axis = getValueAxis('hrLowBpm', bpms, false, locale);
  const [lowestBpm, highestBpm] = [Math.min(...bpms), Math.max(...bpms)].map(Math.round);
  return (
    <View className="mt-2 gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading variant="strong">Heart rate</Heading>
        <AppText variant="caption" color="muted" className="tabular-nums">
          {caption}
        </AppText>
      </View>
      <TimeChart
        accessibilityLabel={`Heart rate from ${lowestBpm} to ${highestBpm} bpm`}
        timeAxis={timeAxis}
        height={HEART_HEIGHT}
        sideLabels={[axis.max, axis.min].map((bpm) => ({
          fraction: getY(bpm, axis, 1),
          label: String(bpm),
        }))}
      >
        <Deferred>
          <HeartLine samples={samples} axis={axis} bounds={bounds} width={timeAxis.width} />
        </Deferred>
      </TimeChart>
    </View>
  );
}
