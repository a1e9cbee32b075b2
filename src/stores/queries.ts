import { useMemo } from 'react';
import { formatFullDate, formatMonthDay, isSameYear } from '@/domain/calendar';
import { formatClockTime } from '@/domain/format';
import type { MetricField } from '@/domain/metrics';
import type { Tag } from '@/domain/notes';
import type { CalendarPeriod, PeriodKind } from '@/domain/periods';
import type { Report } from '@/domain/reports/report';
import { getMinuteOfDay, type DateKey, type DateRange } from '@/domain/time';
import { getDateAt, type JournalView } from '@/services/journal/view';
import * as nightService from '@/services/night.service';
import { getNote, type NoteWithTags } from '@/services/note.service';
import { suggestReminderMinutes, type ReminderKind } from '@/services/reminder.service';
import * as reportService from '@/services/report.service';
import { getLastSyncTime } from '@/services/sync/sync.service';
import { listTags } from '@/services/tag.service';
import { getTodayOverview, type TodayOverview } from '@/services/today.service';
import { useAppState, useSession } from './SessionContext';

// Each hook runs its query again when the journal, the date or the locale changes.

function useView(): JournalView {
  return useAppState((state) => state.view);
}

export function useDates(): Pick<JournalView, 'today' | 'lastNightId' | 'tonightId'> {
  return useView();
}

export function useTodayOverview(): TodayOverview {
  const view = useView();
  return useMemo(() => getTodayOverview(view), [view]);
}

export function useNightReview(nightId: DateKey): nightService.NightReview | undefined {
  const view = useView();
  return useMemo(() => nightService.getNightReview(view, nightId), [view, nightId]);
}

export function useNightDetail(nightId: DateKey): nightService.NightDetail | undefined {
  const view = useView();
  return useMemo(() => nightService.getNightDetail(view, nightId), [view, nightId]);
}

export function useCalendarDays({ start, end }: DateRange): nightService.CalendarDay[] {
  const view = useView();
  return useMemo(() => nightService.listCalendarDays(view, { start, end }), [view, start, end]);
}

export function useNightCount(): number {
  const view = useView();
  return useMemo(() => view.journal.nights.countNights(), [view]);
}

export function useFirstNightId(): DateKey | undefined {
  const view = useView();
  return useMemo(() => view.journal.nights.findFirstNightId(), [view]);
}

export function useTags(): Tag[] {
  const view = useView();
  return useMemo(() => listTags(view.journal), [view]);
}

/** Returns a function that reads the current note of a night. */
export function useNoteLookup(): (nightId: DateKey) => NoteWithTags | undefined {
  const { journal } = useView();
  return (nightId) => getNote(journal, nightId);
}

/** Returns total sleep, or time in bed for a user who has no night from a watch. */
export function useDefaultTrendField(): MetricField {
  const view = useView();
  return useMemo(() => {
    const { journal, tonightId } = view;
    const watchNights = journal.nights.listCountedNightsBefore(tonightId, 'totalSleepMin', 1);
    return watchNights.length > 0 ? 'totalSleepMin' : 'timeInBedMin';
  }, [view]);
}

export function useReportPeriods(kinds: readonly PeriodKind[], limit: number): CalendarPeriod[] {
  const view = useView();
  return useMemo(() => reportService.listReportPeriods(view, kinds, limit), [view, kinds, limit]);
}

export function useNextReportDate(kinds: readonly PeriodKind[]): DateKey {
  return reportService.getNextReportDate(useView(), kinds);
}

export function useReport({ kind, start, end }: CalendarPeriod): Report {
  const view = useView();
  return useMemo(
    () => reportService.getReport(view, { kind, start, end }),
    [view, kind, start, end],
  );
}

export function useReportDetail(period: CalendarPeriod): reportService.ReportDetail {
  const view = useView();
  return useMemo(() => reportService.getReportDetail(view, period), [view, period]);
}

export function useSuggestedReminderMinutes(): Record<ReminderKind, number> {
  const view = useView();
  return useMemo(() => suggestReminderMinutes(view), [view]);
}

export function useLastSyncTime(): number | null {
  return useAppState((state) => getLastSyncTime(state.view.journal));
}

/** Describes an instant in the phone's zone: "at 7:02 AM" today, otherwise "on Jan 8". */
export function useMomentText(time: number | null): string | null {
  const { clock } = useSession().services;
  const { today, locale } = useView();
  if (time === null) return null;
  const date = getDateAt(time, clock);
  if (date === today) {
    const minuteOfDay = Math.floor(getMinuteOfDay(time, clock.getUtcOffsetMin(time)));
    return `at ${formatClockTime(minuteOfDay, locale)}`;
  }
  return `on ${(isSameYear(date, today) ? formatMonthDay : formatFullDate)(date, locale)}`;
}
