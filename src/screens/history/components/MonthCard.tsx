import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Legend, type LegendItem } from '@/components/charts/Legend';
import { MonthGrid } from '@/components/periods/MonthGrid';
import { PagerTitle } from '@/components/periods/Pager';
import { PeriodPager } from '@/components/periods/PeriodPager';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { hasTagsOrText } from '@/domain/notes';
import { formatPeriod, type CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import { getFirstHistoryDate, type HistoryDay } from '@/services/history.service';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { listLegendShades } from '../dayShades';
import { MonthSheet } from '../Month.sheet';
import { DayCell } from './DayCell';

const NOTE_ITEM: LegendItem = {
  label: 'Has a note',
  className: 'bg-foreground',
  shape: 'smallDot',
};

interface MonthCardProps {
  month: CalendarPeriod;
  days: HistoryDay[];
  onSelectMonth: (month: CalendarPeriod) => void;
  onOpenDay: (day: HistoryDay) => void;
}

/** The calendar of scores. Its title opens the choice of any other month. */
export function MonthCard({ month, days, onSelectMonth, onOpenDay }: MonthCardProps): ReactElement {
  const locale = useLocale();
  const { today } = useDates();
  const firstDate = useJournalQuery(getFirstHistoryDate);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const title = formatPeriod(month, locale);
  const legendItems = listLegendShades(days).map(({ label, className }): LegendItem => ({
    label,
    className,
    shape: 'square',
  }));
  if (days.some(({ note }) => hasTagsOrText(note))) legendItems.push(NOTE_ITEM);

  function renderDay(date: DateKey): ReactElement | undefined {
    const day = days.find((candidate) => candidate.date === date);
    return (
      day && <DayCell day={day} isFuture={date > today} locale={locale} onOpenDay={onOpenDay} />
    );
  }

  return (
    <Card className="mb-4">
      <PeriodPager period={month} firstDate={firstDate} onChange={onSelectMonth}>
        <PlainPressable
          accessibilityLabel={`${title}, choose a month`}
          onPress={() => setIsChoosingMonth(true)}
          className="min-h-11 max-w-full flex-row items-center gap-1 px-2"
        >
          <PagerTitle>{title}</PagerTitle>
          <Icon icon={ChevronDown} color="muted" size={18} />
        </PlainPressable>
      </PeriodPager>
      <MonthGrid month={month} renderDay={renderDay} />
      {legendItems.length > 0 && <Legend items={legendItems} />}
      {isChoosingMonth && (
        <MonthSheet
          month={month}
          firstDate={firstDate}
          onSelect={onSelectMonth}
          onClose={() => setIsChoosingMonth(false)}
        />
      )}
    </Card>
  );
}
