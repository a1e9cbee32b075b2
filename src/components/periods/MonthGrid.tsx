import { chunk } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/domain/dateFormat';
import { getPeriod, type CalendarPeriod } from '@/domain/periods';
import { isDateInRange, listDates, type DateKey } from '@/domain/time';
import { useLocale } from '@/stores/session/SessionContext';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '../ui/AppText';

interface MonthGridProps {
  month: CalendarPeriod;
  /** Renders the content of the cell of `date`, which is a seventh of the grid's width. */
  renderDay: (date: DateKey) => ReactNode;
}

/** The dates of a month in rows of one week. It reaches into the padding of the card around it. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const locale = useLocale();
  const firstWeek = getPeriod('week', month.start, locale);
  const lastWeek = getPeriod('week', month.end, locale);
  const weeks = chunk(listDates({ start: firstWeek.start, end: lastWeek.end }), 7);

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
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map((date) => (
            <View key={date} className="flex-1">
              {isDateInRange(date, month) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
