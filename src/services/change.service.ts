import { partition } from 'es-toolkit/array';
import { listFigureShifts, listTagShifts } from '@/domain/change/accompanyingChanges';
import type { FigureShift, TagShift } from '@/domain/change/accompanyingChanges';
import {
  CHANGE_WINDOW_DAYS,
  findSustainedChange,
  type SustainedChange,
} from '@/domain/change/sustainedChange';
import { getLaterDate, shiftDate, type DateKey } from '@/domain/time';
import type { Journal } from './journal/journal';
import type { JournalView } from './journal/view';
import { attachTagIds } from './note.service';
import { listTags } from './tag.service';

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

export interface ChangeDetail {
  change: SustainedChange;
  figureShifts: FigureShift[];
  tagShifts: TagShift[];
}

/** Returns the change that Today tells of. */
export function findCurrentChange({ journal, lastNightId }: JournalView): SustainedChange | null {
  return findActiveChange(journal, lastNightId);
}

export function findChangeDetail(view: JournalView): ChangeDetail | null {
  const change = findCurrentChange(view);
  if (!change) return null;
  const { journal, lastNightId } = view;
  const start = change.earlierPoints[0]?.nightId ?? change.since;
  const nights = attachTagIds(
    journal,
    journal.nights.listCountedNights({ start, end: lastNightId }),
  );
  const [earlier, recent] = partition(nights, ({ id }) => id < change.since);
  return {
    change,
    figureShifts: listFigureShifts({ earlier, recent }, change.metric),
    tagShifts: listTagShifts({ earlier, recent }, listTags(journal)),
  };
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
