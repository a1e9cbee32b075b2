import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { getY, type ValueAxis } from '@/components/charts/axes';
import { BARE_PLOT_PROPS, GiftedPlot } from '@/components/charts/GiftedPlot';
import { useColor } from '@/components/ui/useColor';
import type { Interval } from '@/domain/intervals';
import type { HeartSample } from '@/domain/nights/heart';
import { getFraction, splitHeartRuns } from '../timelineModel';

export const HEART_HEIGHT = 64;

interface HeartLineProps {
  samples: HeartSample[];
  axis: ValueAxis;
  bounds: Interval;
  width: number;
}

export function HeartLine({ samples, axis, bounds, width }: HeartLineProps): ReactElement {
  const color = useColor('danger');
  const getX = ({ time }: HeartSample): number => getFraction(time, bounds) * width;
  const getTop = ({ bpm }: HeartSample): number => getY(bpm, axis, HEART_HEIGHT);

  return (
    <View style={{ height: HEART_HEIGHT }}>
      {splitHeartRuns(samples).map((run) => {
        const [first] = run;
        if (!first) return null;
        if (run.length === 1) {
          const style = { left: getX(first), top: getTop(first) };
          return (
            <View
              key={first.time}
              className="absolute -m-0.5 size-1 rounded-full bg-danger"
              style={style}
            />
          );
        }
        const data = run.map((sample, index) => ({
          value: HEART_HEIGHT - getTop(sample),
          spacing: getX(run[index + 1] ?? sample) - getX(sample),
        }));
        return (
          <GiftedPlot key={first.time} left={getX(first)}>
            <LineChart
              {...BARE_PLOT_PROPS}
              areaChart
              hideDataPoints
              data={data}
              width={width - getX(first)}
              height={HEART_HEIGHT}
              maxValue={HEART_HEIGHT}
              thickness={2}
              color={color}
              startFillColor={color}
              endFillColor={color}
              startOpacity={0.22}
              endOpacity={0.02}
            />
          </GiftedPlot>
        );
      })}
    </View>
  );
}
