import { getEarlierDate, type DateKey, type DateRange } from '@/domain/time';
import type { JournalView } from './journal/view';
import { listCalendarDays, type CalendarDay } from './night.service';
import { getNote, type NoteWithTags } from './note.service';

export interface HistoryDay extends CalendarDay {
  /** A date without a night can have a note too. */
  note: NoteWithTags | undefined;
}

export function listHistoryDays(view: JournalView, range: DateRange): HistoryDay[] {
  return listCalendarDays(view, range).map((day) => ({
    ...day,
    note: getNote(view.journal, day.date),
  }));
}

/** Returns the date of the first night or note, or today when there is neither. */
export function getFirstHistoryDate({ journal, today }: JournalView): DateKey {
  const [firstNoteId = today] = journal.tables.notes.listIds();
  return getEarlierDate(journal.nights.findFirstNightId() ?? today, firstNoteId);
}
