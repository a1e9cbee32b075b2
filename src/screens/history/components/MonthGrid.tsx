import { chunk } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '@/components/ui/AppText';
import { describeCalendarDay, formatDayScore } from '@/components/nights/nightText';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/domain/dateFormat';
import { getPeriod, type CalendarPeriod } from '@/domain/periods';
import { countDates, listDates, type DateKey } from '@/domain/time';
import { useOpenNight } from '@/navigation/useOpenNight';
import type { CalendarDay } from '@/services/night.service';
import { useLocale, useDates } from '@/stores/session/SessionContext';

interface MonthGridProps {
  month: CalendarPeriod;
  days: CalendarDay[];
  onAddNight: (nightId: DateKey) => void;
}

export function MonthGrid({ month, days, onAddNight }: MonthGridProps): ReactElement {
  const firstWeek = getPeriod('week', month.start, useLocale());
  const blankCount = countDates({ start: firstWeek.start, end: month.start }) - 1;
  const weeks = chunk([...Array<undefined>(blankCount).fill(undefined), ...days], 7);

  return (
    <View className="-mx-2">
      <View aria-hidden className="flex-row pb-1">
        {listDates(firstWeek).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {range(7).map((weekdayIndex) => {
            const day = week[weekdayIndex];
            return (
              <View key={weekdayIndex} className="flex-1">
                {day && <DayCell day={day} onAddNight={onAddNight} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day,
  onAddNight,
}: { day: CalendarDay } & Pick<MonthGridProps, 'onAddNight'>): ReactElement {
  const locale = useLocale();
  const openNight = useOpenNight();
  const isFuture = day.date > useDates().today;
  const { date, scoredNight } = day;
  const isExcluded = scoredNight?.night.isExcluded;

  return (
    <Touchable
      accessibilityLabel={describeCalendarDay(day, locale)}
      isDisabled={isFuture}
      onPress={() => (scoredNight ? openNight(date) : onAddNight(date))}
      className="p-0.5"
    >
      <View className="h-12 items-center justify-center overflow-hidden rounded-xl">
        {scoredNight && (
          <View
            className={cn('absolute inset-0', isExcluded ? 'bg-muted' : 'bg-accent')}
            style={{ opacity: getShade(isExcluded ? null : scoredNight.score) }}
          />
        )}
        <AppText variant="axis" color={scoredNight ? 'foreground' : 'muted'}>
          {Number(date.slice(8))}
        </AppText>
        <AppText
          variant="strong"
          color={scoredNight && !isExcluded ? 'foreground' : 'muted'}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          className={cn('text-[15px] leading-5', isExcluded && 'line-through')}
        >
          {isFuture ? ' ' : formatDayScore(day)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Returns the accent's opacity. Most scores lie in 55..100, so the shades span that range. */
function getShade(score: number | null): number {
  return 0.08 + 0.42 * clamp(((score ?? 0) - 55) / 45, 0, 1) ** 1.5;
}
