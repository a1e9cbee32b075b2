import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatDate } from '@/domain/dateFormat';
import { isCounted } from '@/domain/nights/types';
import type { CalendarDay } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { useWidth } from '../charts/useWidth';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '../ui/AppText';
import { PlainPressable } from '../ui/PlainPressable';
import { useColor } from '../ui/useColor';
import { describeCalendarDay, formatDayScore } from './nightText';

const RING_SIZE = 36;
const RING_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;

interface WeekStripProps {
  days: readonly CalendarDay[];
  /** Also called for a day without a night. */
  onOpenDay: (day: CalendarDay) => void;
}

/** A row of days, each with its score in a ring. A partial night's ring is dotted. */
export function WeekStrip({ days, onOpenDay }: WeekStripProps): ReactElement {
  const locale = useLocale();
  return (
    <View className="flex-row">
      <Rings days={days} />
      {days.map((day) => (
        <PlainPressable
          key={day.date}
          accessibilityLabel={describeCalendarDay(day, locale)}
          onPress={() => onOpenDay(day)}
          className="flex-1 items-center gap-1.5"
        >
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {formatDate(day.date, 'EEE')}
          </AppText>
          <AppText
            variant="caption"
            color={day.scoredNight && isCounted(day.scoredNight.night) ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1}
            className="font-bold"
            style={{ lineHeight: RING_SIZE }}
          >
            {formatDayScore(day)}
          </AppText>
        </PlainPressable>
      ))}
    </View>
  );
}

/** Draws the rings of all `days` as three paths. */
function Rings({ days }: Pick<WeekStripProps, 'days'>): ReactElement {
  const [width, measureWidth] = useWidth();
  const rings = days.map(({ scoredNight }, index) => ({
    centerX: ((index + 0.5) * width) / days.length,
    isPartial: scoredNight?.night.isPartial ?? false,
    score: scoredNight && isCounted(scoredNight.night) ? scoredNight.score : null,
  }));
  const [dottedPath, trackPath] = partition(rings, ({ isPartial }) => isPartial).map((group) =>
    group.map(({ centerX }) => drawArc(centerX, 100)).join(''),
  );
  const scorePath = rings.map(({ centerX, score }) => (score ? drawArc(centerX, score) : ''));
  const stroke = { fill: 'none', strokeWidth: RING_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0" onLayout={measureWidth}>
      <Svg width="100%" height={RING_SIZE}>
        <Path {...stroke} d={trackPath} stroke={useColor('default')} />
        <Path {...stroke} d={scorePath.join('')} stroke={useColor('accent')} />
        <Path {...stroke} d={dottedPath} stroke={useColor('muted')} strokeDasharray={[0.1, 7.2]} />
      </Svg>
    </View>
  );
}

/** Returns a clockwise arc from the ring's top, in two halves, since one arc cannot close a circle. */
function drawArc(centerX: number, percent: number): string {
  const [start, middle, end] = [0, percent / 2, percent].map((stop) => {
    const angle = (stop / 100) * 2 * Math.PI;
    const x = centerX + RING_RADIUS * Math.sin(angle);
    const y = RING_SIZE / 2 - RING_RADIUS * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 0 1 `;
  return `M${start}${arc}${middle}${arc}${end}`;
}
