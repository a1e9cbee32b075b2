import { maxBy, zipWith } from 'es-toolkit/array';
import { median } from 'simple-statistics';
import { z } from 'zod';
import { MIN_BASELINE_NIGHTS } from '../baseline';
import { getMetricValue, getTone, IN_BED_FIELDS, type MetricField, type Tone } from '../metrics';
import type { NightSummary } from '../nights/types';
import { dateKeySchema, defineRow } from '../rowSchema';
import { getMedian, listRanks, listValues, toLinearValues, toZScore } from '../statistics';
import { shiftDate, type DateKey } from '../time';

export const CHANGE_WINDOW_DAYS = 180;
const MAX_VALUE_COUNT = 112;
const MIN_RECENT_COUNT = 14;
const MAX_RECENT_COUNT = 56;
const MIN_EARLIER_COUNT = 28;
const LATEST_COUNT = 7;
const MIN_Z_SCORE = 3.3;
const MIN_DOCTOR_NIGHT_COUNT = 28;

interface ChangeRule {
  field: MetricField;
  minDifference: number;
  /** Whether a lasting change for the worse warrants the advice to see a doctor. */
  canNeedDoctor: boolean;
}

const RULES: ChangeRule[] = [
  { field: 'totalSleepMin', minDifference: 30, canNeedDoctor: true },
  { field: 'onsetMinutesFromMidnight', minDifference: 45, canNeedDoctor: false },
  { field: 'deepMin', minDifference: 15, canNeedDoctor: false },
  { field: 'awakenings', minDifference: 2, canNeedDoctor: true },
];

/** A change that the user accepted as their new normal. Later searches start at `since`. */
export const acceptedChangeRow = defineRow((instant) =>
  z.object({ since: dateKeySchema, updatedAt: instant }),
);
export type AcceptedChange = z.infer<typeof acceptedChangeRow.stored>;

export interface ChangePoint {
  nightId: DateKey;
  /** Clock times are on one linear scale with the medians, so they can lie outside -720..720. */
  value: number;
}

export interface SustainedChange {
  metric: MetricField;
  /** The first of the recent nights. */
  since: DateKey;
  /** `recentMedian - earlierMedian`. */
  difference: number;
  tone: Tone;
  zScore: number;
  earlierMedian: number;
  recentMedian: number;
  /** Both lists are oldest first. */
  earlierPoints: ChangePoint[];
  recentPoints: ChangePoint[];
  /** The median sleep onset before the change, or the median bedtime without a watch. */
  earlierOnset: number | null;
  shouldMentionDoctor: boolean;
}

/** `nights` are the counted nights of the 180 days that end with `lastNightId`, oldest first. */
export function findSustainedChange(
  nights: readonly NightSummary[],
  lastNightId: DateKey,
): SustainedChange | null {
  const changes = RULES.flatMap((rule) => findMetricChange(nights, lastNightId, rule) ?? []);
  const strongest = maxBy(changes, ({ zScore }) => Math.abs(zScore));
  if (strongest?.tone !== 'negative') return strongest ?? null;
  // Later nights are often shorter too, and the advice must not depend on which of the two leads.
  return {
    ...strongest,
    shouldMentionDoctor: changes.some((change) => change.shouldMentionDoctor),
  };
}

function findMetricChange(
  nights: readonly NightSummary[],
  lastNightId: DateKey,
  { field, minDifference, canNeedDoctor }: ChangeRule,
): SustainedChange | null {
  const inBedField = IN_BED_FIELDS[field];
  const series =
    readSeries(nights, lastNightId, field) ??
    (inBedField && readSeries(nights, lastNightId, inBedField));
  if (!series) return null;

  const { metric, points } = series;
  const { recentCount, zScore } = findStrongestSplit(points);
  const earlierPoints = points.slice(0, -recentCount);
  const recentPoints = points.slice(-recentCount);
  const since = recentPoints[0]?.nightId;
  if (since === undefined || Math.abs(zScore) <= MIN_Z_SCORE) return null;

  const earlierMedian = getPointMedian(earlierPoints);
  const recentMedian = getPointMedian(recentPoints);
  const difference = recentMedian - earlierMedian;
  const latestDifference = getPointMedian(points.slice(-LATEST_COUNT)) - earlierMedian;
  const isOngoing = latestDifference * Math.sign(difference) >= minDifference / 2;
  if (Math.abs(difference) < minDifference || !isOngoing) return null;

  const tone = getTone(metric, difference);
  const earlierIds = new Set(earlierPoints.map(({ nightId }) => nightId));
  return {
    metric,
    since,
    difference,
    tone,
    zScore,
    earlierMedian,
    recentMedian,
    earlierPoints,
    recentPoints,
    earlierOnset: getUsualOnset(nights.filter(({ id }) => earlierIds.has(id))),
    shouldMentionDoctor:
      canNeedDoctor && tone === 'negative' && recentCount >= MIN_DOCTOR_NIGHT_COUNT,
  };
}

/** Returns null when `metric` has too few values, or none in the week up to `lastNightId`. */
function readSeries(
  nights: readonly NightSummary[],
  lastNightId: DateKey,
  metric: MetricField,
): { metric: MetricField; points: ChangePoint[] } | null {
  const measured = nights
    .filter((night) => getMetricValue(night, metric) !== null)
    .slice(-MAX_VALUE_COUNT);
  const weekStart = shiftDate(lastNightId, 1 - LATEST_COUNT);
  const isCurrent = measured.some(({ id }) => id >= weekStart);
  if (!isCurrent || measured.length < MIN_EARLIER_COUNT + MIN_RECENT_COUNT) return null;

  const values = toLinearValues(metric, listValues(measured, metric));
  return { metric, points: zipWith(measured, values, ({ id }, value) => ({ nightId: id, value })) };
}

/** Returns the number of last `points` that differ most, by rank, from those before them. */
function findStrongestSplit(points: readonly ChangePoint[]): {
  recentCount: number;
  zScore: number;
} {
  const maxRecentCount = Math.min(MAX_RECENT_COUNT, points.length - MIN_EARLIER_COUNT);
  const newestRanks = listRanks(points.map(({ value }) => value))
    .reverse()
    .slice(0, maxRecentCount);
  let strongest = { recentCount: MIN_RECENT_COUNT, zScore: 0 };
  let rankSum = 0;
  for (const [index, rank] of newestRanks.entries()) {
    rankSum += rank;
    const recentCount = index + 1;
    const zScore = toZScore(rankSum, recentCount, points.length - recentCount);
    if (recentCount >= MIN_RECENT_COUNT && Math.abs(zScore) > Math.abs(strongest.zScore)) {
      strongest = { recentCount, zScore };
    }
  }
  return strongest;
}

function getPointMedian(points: readonly ChangePoint[]): number {
  return median(points.map(({ value }) => value));
}

function getUsualOnset(nights: readonly NightSummary[]): number | null {
  const hasWatch = listValues(nights, 'onsetMinutesFromMidnight').length >= MIN_BASELINE_NIGHTS;
  const field = hasWatch ? 'onsetMinutesFromMidnight' : 'bedtimeMinutesFromMidnight';
  return getMedian(field, listValues(nights, field));
}
