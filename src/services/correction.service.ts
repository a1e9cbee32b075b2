import { uniq } from 'es-toolkit/array';
import { NO_TRIM, type Decision, type Trim } from '@/domain/nights/correction';
import { selectHeartSamples } from '@/domain/nights/heart';
import type { ManualNight } from '@/domain/nights/manualNight';
import { isSameSource } from '@/domain/nights/recordings';
import {
  findNightBasis,
  listAllHeartSamples,
  listAvailableRecordings,
} from '@/domain/nights/resolveNight';
import type { Night, Recording } from '@/domain/nights/types';
import type { DateKey } from '@/domain/time';
import { getSettings, type Journal } from './journal/journal';
import type { JournalView } from './journal/view';

/** How many of the newest nights show which sources still write. */
const RECENT_NIGHT_COUNT = 30;

/** What the user can choose for a night, and what applies now. */
export interface NightChoices {
  night: Night;
  /** Untrimmed, one for each source. */
  recordings: Recording[];
  /** The one of `recordings` that the night shows. Undefined when it shows the user's own times. */
  shownRecording: Recording | undefined;
  trim: Trim;
  /** The user's own times, also while a recording is shown instead. */
  manual: ManualNight | undefined;
  canUndo: boolean;
}

export function findNightChoices(
  { journal }: JournalView,
  nightId: DateKey,
): NightChoices | undefined {
  const night = journal.nights.getNight(nightId);
  const facts = journal.nights.getFacts(nightId);
  const basis = findNightBasis(facts);
  if (!night || !basis) return undefined;

  const recordings = listAvailableRecordings(facts);
  const isManual = basis.kind === 'manual';
  return {
    night,
    recordings,
    shownRecording: recordings.find(({ summary }) => !isManual && isSameSource(summary, night)),
    trim: basis.kind === 'chosen' ? basis.choice.trim : NO_TRIM,
    manual: facts.manual,
    canUndo: basis.kind === 'recorded' ? basis.isConfirmed : !isManual || !!facts.recorded,
  };
}

/** `recording` is one of the night's choices, and `trim` leaves some of its sleep. */
export function chooseRecording(
  journal: Journal,
  recording: Recording,
  trim: Trim,
  now: number,
): void {
  const { summary } = recording;
  const heart = selectHeartSamples(
    listAllHeartSamples(journal.nights.getFacts(summary.id)),
    summary,
  );
  saveDecision(journal, summary.id, { kind: 'chosen', recording, heart, trim }, now);
}

/** Makes a partial night count. */
export function confirmNight(journal: Journal, nightId: DateKey, now: number): void {
  saveDecision(journal, nightId, { kind: 'confirmed' }, now);
}

/** Returns the night to what was recorded. The user's own times stay, to be chosen again. */
export function undoCorrection(journal: Journal, nightId: DateKey, now: number): void {
  saveDecision(journal, nightId, { kind: 'undone' }, now);
}

/** Returns an `updatedAt` after that of every earlier decision, even if the clock was set back. */
export function getDecisionTime({ tables }: Journal, nightId: DateKey, now: number): number {
  const earlierRows = [tables.corrections.getRow(nightId), tables.manualNights.getRow(nightId)];
  return Math.max(now, ...earlierRows.map((row) => (row ? row.updatedAt + 1 : now)));
}

/** Returns the sources of recent watch nights and the preferred one, sorted. */
export function listSourceNames({ journal }: JournalView): string[] {
  const names = journal.nights
    .listNightIds()
    .slice(-RECENT_NIGHT_COUNT)
    .flatMap((id) => journal.tables.nights.getRow(id) ?? [])
    .filter(({ source }) => source === 'watch')
    .flatMap((night) => [night, ...night.alternatives].map(({ sourceName }) => sourceName));
  const { preferredSourceName } = getSettings(journal);
  return uniq(preferredSourceName === null ? names : [...names, preferredSourceName]).sort();
}

function saveDecision(journal: Journal, nightId: DateKey, decision: Decision, now: number): void {
  const updatedAt = getDecisionTime(journal, nightId, now);
  journal.tables.corrections.setRow(nightId, { nightId, decision, updatedAt });
}
