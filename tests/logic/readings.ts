import type { SustainedChange } from '@/domain/change/sustainedChange';
import type { TagFinding } from '@/domain/findings';
import type { Metrics } from '@/domain/metrics';
import { writeReading, type Reading, type ReadingInput } from '@/domain/reading/writeReading';
import { UK_LOCALE } from '../../dev/FakeDevice';
import { createBaselineSource, createNight, repeatMetrics } from './nights';

export const COFFEE = { id: 'coffee', label: 'Coffee', createdAt: 0 };

interface ReadingOptions extends Partial<ReadingInput> {
  /** The earlier nights' metrics, oldest first. Defaults to 20 usual nights. */
  history?: Partial<Metrics>[];
}

/** Returns the reading of `createNight(changes)`. */
export function createReading(changes: Partial<Metrics>, options: ReadingOptions = {}): Reading {
  const { history = repeatMetrics(20), ...input } = options;
  return writeReading({
    night: createNight(changes),
    baselineSource: createBaselineSource(history),
    tags: [],
    findings: [],
    change: null,
    experiment: null,
    locale: UK_LOCALE,
    ...input,
  });
}

/** Returns a strong finding of 15 minutes less deep sleep with Coffee, but for `changes`. */
export function createFinding(changes: Partial<TagFinding> = {}): TagFinding {
  return {
    tagId: COFFEE.id,
    tagLabel: COFFEE.label,
    metric: 'deepMin',
    taggedMedian: 45,
    untaggedMedian: 60,
    difference: -15,
    taggedNightCount: 6,
    untaggedNightCount: 20,
    strength: 'strong',
    confoundingDayType: null,
    ...changes,
  };
}

/** Returns a drop of 80 minutes of sleep, from an earlier onset of 22:00, but for `changes`. */
export function createChange(changes: Partial<SustainedChange> = {}): SustainedChange {
  return {
    metric: 'totalSleepMin',
    since: '2026-02-10',
    difference: -80,
    tone: 'negative',
    zScore: -5,
    earlierMedian: 500,
    recentMedian: 420,
    earlierPoints: [],
    recentPoints: [],
    earlierOnset: -120,
    shouldMentionDoctor: true,
    ...changes,
  };
}
