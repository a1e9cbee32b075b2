import { useState } from 'react';
import type { PeriodKind } from '@/domain/periods';
import type { DateKey, DateRange } from '@/domain/time';
import { getPagedPeriod, type CustomPeriod, type TrendPeriod } from '@/domain/trendPeriods';
import { useDates, useLocale } from '@/stores/session/SessionContext';

export type RangeKind = PeriodKind | 'custom';

/** `date` lies in the calendar period shown, or is null to follow last night. */
type Selection = { kind: PeriodKind; date: DateKey | null } | CustomPeriod;

interface TrendRange {
  kind: RangeKind;
  period: TrendPeriod;
  /** The last date of the week that the user selected in a long range. */
  weekEnd: DateKey | null;
  selectKind: (kind: RangeKind) => void;
  selectPeriod: (period: TrendPeriod) => void;
  selectWeek: (week: DateRange) => void;
}

/** The dates that Trends shows. A change of the range's kind stays near them. */
export function useTrendRange(): TrendRange {
  const locale = useLocale();
  const { lastNightId } = useDates();
  const [selection, setSelection] = useState<Selection>({ kind: 'week', date: null });
  const [weekEnd, setWeekEnd] = useState<DateKey | null>(null);

  const period =
    selection.kind === 'custom'
      ? selection
      : getPagedPeriod(selection.kind, selection.date, lastNightId, locale);

  function select(nextSelection: Selection): void {
    setSelection(nextSelection);
    setWeekEnd(null);
  }

  function getShownDate(): DateKey | null {
    if (selection.kind !== 'custom') return selection.date;
    return selection.end < lastNightId ? selection.end : null;
  }

  function selectKind(kind: RangeKind): void {
    if (kind === 'custom') select({ kind, start: period.start, end: period.end });
    else select({ kind, date: weekEnd ?? getShownDate() });
  }

  function selectPeriod(nextPeriod: TrendPeriod): void {
    if (nextPeriod.kind === 'custom') select(nextPeriod);
    else if (nextPeriod.kind === 'recent') select({ kind: nextPeriod.length, date: null });
    else select({ kind: nextPeriod.kind, date: nextPeriod.end });
  }

  return {
    kind: selection.kind,
    period,
    weekEnd,
    selectKind,
    selectPeriod,
    selectWeek: ({ end }) => setWeekEnd(end),
  };
}
