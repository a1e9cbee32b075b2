import { getSettings, type Journal } from './journal/journal';
import type { JournalView } from './journal/view';

const REMINDER_NOTE_COUNT = 30;

/** `dismissed` hides the card on Today until as many notes again are newer than the dismissal. */
export type ExportReminderStatus = 'notDue' | 'due' | 'dismissed';

export function getExportReminderStatus({ journal }: JournalView): ExportReminderStatus {
  const { savedExportAt, exportReminderDismissedAt } = getSettings(journal);
  if (!areLatestNotesNewer(journal, savedExportAt)) return 'notDue';
  return areLatestNotesNewer(journal, exportReminderDismissedAt) ? 'due' : 'dismissed';
}

/** Reads at most the notes of the 30 latest nights. Every note is newer than a `time` of null. */
function areLatestNotesNewer({ tables: { notes } }: Journal, time: number | null): boolean {
  const ids = notes.listIds().slice(-REMINDER_NOTE_COUNT);
  if (ids.length < REMINDER_NOTE_COUNT) return false;
  return time === null || ids.every((id) => (notes.getRow(id)?.updatedAt ?? Infinity) > time);
}
