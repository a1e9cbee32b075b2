import type { Correction, SourceChoice } from './correction';
import { selectHeartSamples, type HeartSample } from './heart';
import { createManualRecording, type ManualNight } from './manualNight';
import {
  applyLowestHeartRate,
  createTimeline,
  EMPTY_TIMELINE,
  getSummary,
  isSameSource,
  listRecordings,
} from './recordings';
import { isRicherNight, isWholeWatchNight } from './sources';
import { trimRecording } from './trimRecording';
import type { Night, NightSummary, RecordedNight, Recording, Timeline } from './types';

/** All that is stored for one date. The functions read the rows that most nights do not need. */
export interface NightFacts {
  recorded: RecordedNight | undefined;
  manual: ManualNight | undefined;
  correction: Correction | undefined;
  getPreferredSourceName: () => string | null;
  getTimeline: () => Timeline;
  getHeartSamples: () => HeartSample[];
}

/** What decides a night. */
export type NightBasis =
  | { kind: 'manual'; manual: ManualNight }
  | { kind: 'chosen'; choice: SourceChoice; updatedAt: number }
  | { kind: 'recorded'; recorded: RecordedNight; isConfirmed: boolean };

/** Of the user's own times and their correction, the later one applies. */
export function findNightBasis(facts: NightFacts): NightBasis | undefined {
  const { recorded, manual, correction } = facts;
  const latestManual = findLatestManualNight(facts);
  if (latestManual) {
    const isSuperseded = recorded && isWholeWatchNight(recorded) && !latestManual.overridesWatch;
    return isSuperseded
      ? { kind: 'recorded', recorded, isConfirmed: false }
      : { kind: 'manual', manual: latestManual };
  }
  if (correction?.decision.kind === 'chosen') {
    return { kind: 'chosen', choice: correction.decision, updatedAt: correction.updatedAt };
  }
  const isConfirmed = correction?.decision.kind === 'confirmed';
  if (recorded) return { kind: 'recorded', recorded, isConfirmed };
  return manual && { kind: 'manual', manual };
}

/** Returns the user's own times, unless they corrected the night after entering them. */
export function findLatestManualNight({ manual, correction }: NightFacts): ManualNight | undefined {
  return manual && manual.updatedAt > (correction?.updatedAt ?? -Infinity) ? manual : undefined;
}

export function resolveNight(facts: NightFacts): Omit<Night, 'isExcluded'> | undefined {
  const basis = findNightBasis(facts);
  switch (basis?.kind) {
    case undefined:
      return undefined;
    case 'manual':
      return {
        ...createManualRecording(basis.manual).summary,
        origin: 'manual',
        importedAt: basis.manual.updatedAt,
        isCorrected: false,
      };
    case 'chosen': {
      const { summary } = getChosenRecording(facts, basis.choice);
      return {
        ...applyLowestHeartRate(summary, listAllHeartSamples(facts)),
        isPartial: false,
        origin: facts.recorded?.origin ?? 'restore',
        importedAt: facts.recorded?.importedAt ?? basis.updatedAt,
        isCorrected: true,
      };
    }
    case 'recorded': {
      const summary = getPreferredSummary(facts, basis.recorded);
      return {
        ...summary,
        isPartial: summary.isPartial && !basis.isConfirmed,
        origin: basis.recorded.origin,
        importedAt: basis.recorded.importedAt,
        isCorrected: false,
      };
    }
  }
}

export function resolveTimeline(facts: NightFacts): Timeline {
  const timeline = facts.getTimeline();
  const loadedFacts = { ...facts, getTimeline: (): Timeline => timeline };
  const basis = findNightBasis(facts);
  const recordings = listAvailableRecordings(loadedFacts);
  switch (basis?.kind) {
    case undefined:
      return EMPTY_TIMELINE;
    case 'manual':
      return createTimeline(createManualRecording(basis.manual), timeline.naps, recordings);
    case 'chosen': {
      const chosen = getChosenRecording(loadedFacts, basis.choice);
      return createTimeline(chosen, timeline.naps, omitSource(recordings, chosen.summary));
    }
    case 'recorded': {
      const summary = getPreferredSummary(facts, basis.recorded);
      const shown = findSource(recordings, summary);
      return shown
        ? createTimeline(shown, timeline.naps, omitSource(recordings, summary))
        : timeline;
    }
  }
}

export function resolveHeartSamples(facts: NightFacts): HeartSample[] {
  const night = resolveNight(facts);
  return night ? selectHeartSamples(listAllHeartSamples(facts), night) : [];
}

/** Returns the untrimmed recordings that the user can choose from, one for each source. */
export function listAvailableRecordings(facts: NightFacts): Recording[] {
  const stored = facts.recorded ? listRecordings(facts.recorded, facts.getTimeline()) : [];
  const choice = findStoredChoice(facts);
  if (!choice) return stored;

  const copy = choice.recording;
  const current = findSource(stored, copy.summary);
  if (!current) return [...stored, copy];
  const isCurrentUsable =
    !isRicherNight(copy.summary, current.summary) && trimRecording(current, choice.trim);
  return isCurrentUsable ? stored : stored.map((item) => (item === current ? copy : item));
}

/** Returns the stored heart rate and the copy in the user's choice. A sample can occur twice. */
export function listAllHeartSamples(facts: NightFacts): HeartSample[] {
  return [...facts.getHeartSamples(), ...(findStoredChoice(facts)?.heart ?? [])];
}

function findStoredChoice({ correction }: NightFacts): SourceChoice | undefined {
  return correction?.decision.kind === 'chosen' ? correction.decision : undefined;
}

function getChosenRecording(facts: NightFacts, choice: SourceChoice): Recording {
  const recording =
    findSource(listAvailableRecordings(facts), choice.recording.summary) ?? choice.recording;
  return trimRecording(recording, choice.trim) ?? recording;
}

function getPreferredSummary(facts: NightFacts, recorded: RecordedNight): NightSummary {
  const preferred = recorded.alternatives.find(
    ({ sourceName }) => sourceName === facts.getPreferredSourceName(),
  );
  return preferred ?? getSummary(recorded);
}

function findSource(recordings: readonly Recording[], source: NightSummary): Recording | undefined {
  return recordings.find(({ summary }) => isSameSource(summary, source));
}

function omitSource(recordings: readonly Recording[], source: NightSummary): Recording[] {
  return recordings.filter(({ summary }) => !isSameSource(summary, source));
}
