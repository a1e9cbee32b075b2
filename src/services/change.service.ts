import {
  CHANGE_WINDOW_DAYS,
  findSustainedChange,
  type SustainedChange,
} from '@/domain/change/sustainedChange';
import { getLaterDate, shiftDate, type DateKey } from '@/domain/time';
import type { Journal } from './journal/journal';

/** Returns the sustained change as of `nightId`, whether or not the user has accepted it. */
export function findChange(journal: Journal, nightId: DateKey): SustainedChange | null {
  return findChangeFrom(journal, getWindowStart(nightId), nightId);
}

/** As `findChange`, without the nights before a change that the user accepted as their new normal. */
export function findActiveChange(journal: Journal, nightId: DateKey): SustainedChange | null {
  const start = journal.tables.acceptedChanges
    .listRows()
    .map(({ since }) => since)
    .filter((since) => since <= nightId)
    .reduce(getLaterDate, getWindowStart(nightId));
  return findChangeFrom(journal, start, nightId);
}

export function acceptChange({ tables }: Journal, since: DateKey, now: number): void {
  tables.acceptedChanges.setRow(since, { since, updatedAt: now });
}

function findChangeFrom(journal: Journal, start: DateKey, end: DateKey): SustainedChange | null {
  return findSustainedChange(journal.nights.listCountedNights({ start, end }), end);
}

function getWindowStart(nightId: DateKey): DateKey {
  return shiftDate(nightId, 1 - CHANGE_WINDOW_DAYS);
}
