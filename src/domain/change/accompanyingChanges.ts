import { mean } from 'es-toolkit/math';
import { MIN_BASELINE_NIGHTS } from '../baseline';
import type { TaggedNight } from '../findings';
import { getDisplayedDifference, getTone, METRICS } from '../metrics';
import type { MetricField, OnsetField, Tone } from '../metrics';
import type { Tag } from '../notes';
import { getMedian, isDifferenceSignificant, listValues } from '../statistics';
import { listWakeMinutes, WAKE_LABELS } from '../wakeTime';

const SIGNIFICANCE_LEVEL = 0.05;
const NIGHTS_PER_WEEK = 7;
const MIN_WEEKLY_TAG_DIFFERENCE = 2;
/** With fewer tagged nights, a period shows that the user did not tag, not what they did. */
const MIN_TAGGED_NIGHT_COUNT = 3;

/** The nights before a sustained change and since it, each oldest first. */
export interface ChangePeriods {
  earlier: readonly TaggedNight[];
  recent: readonly TaggedNight[];
}

export interface FigureShift {
  label: string;
  /** The metric whose unit and format the figure has. */
  field: MetricField;
  earlierMedian: number;
  /** 0 when it is under the metric's smallest change. */
  difference: number;
  tone: Tone;
}

export interface TagShift {
  tag: Tag;
  /** Tagged nights out of 7, rounded. */
  earlierWeeklyCount: number;
  recentWeeklyCount: number;
}

/** Compares duration, onset and waking, like with like, apart from `changedMetric` itself. */
export function listFigureShifts(
  periods: ChangePeriods,
  changedMetric: MetricField,
): FigureShift[] {
  const isFromWatch = METRICS[changedMetric].requirement !== null;
  const onsetField: OnsetField = isFromWatch
    ? 'onsetMinutesFromMidnight'
    : 'bedtimeMinutesFromMidnight';
  const fields: MetricField[] = [isFromWatch ? 'totalSleepMin' : 'timeInBedMin', onsetField];

  const metricShifts = fields
    .filter((field) => field !== changedMetric)
    .flatMap((field) => {
      const shift = comparePeriods(periods, field, (nights) => listValues(nights, field));
      if (!shift) return [];
      return { ...shift, label: METRICS[field].label, tone: getTone(field, shift.difference) };
    });
  const wakeShift = comparePeriods(periods, onsetField, (nights) =>
    listWakeMinutes(nights, onsetField),
  );
  if (!wakeShift) return metricShifts;
  // Waking later is neither better nor worse.
  return [...metricShifts, { ...wakeShift, label: WAKE_LABELS[onsetField], tone: 'neutral' }];
}

/** Returns the tags that became clearly more or less frequent, the largest shift first. */
export function listTagShifts(
  { earlier, recent }: ChangePeriods,
  tags: readonly Tag[],
): TagShift[] {
  if ([earlier, recent].some((nights) => nights.filter(hasTags).length < MIN_TAGGED_NIGHT_COUNT))
    return [];

  const earlierSinceTagging = earlier.slice(earlier.findIndex(hasTags));
  return tags
    .flatMap((tag) => {
      const earlierUses = listUses(earlierSinceTagging, tag);
      const recentUses = listUses(recent, tag);
      if (!isDifferenceSignificant(recentUses, earlierUses, SIGNIFICANCE_LEVEL)) return [];
      return {
        tag,
        earlierWeeklyCount: getWeeklyCount(earlierUses),
        recentWeeklyCount: getWeeklyCount(recentUses),
      };
    })
    .filter((shift) => getShiftSize(shift) >= MIN_WEEKLY_TAG_DIFFERENCE)
    .sort((a, b) => getShiftSize(b) - getShiftSize(a));
}

function comparePeriods(
  { earlier, recent }: ChangePeriods,
  field: MetricField,
  readValues: (nights: readonly TaggedNight[]) => number[],
): Omit<FigureShift, 'label' | 'tone'> | null {
  const earlierValues = readValues(earlier);
  const recentValues = readValues(recent);
  const earlierMedian = getMedian(field, earlierValues);
  const recentMedian = getMedian(field, recentValues);
  const hasEnoughNights =
    Math.min(earlierValues.length, recentValues.length) >= MIN_BASELINE_NIGHTS;
  if (earlierMedian === null || recentMedian === null || !hasEnoughNights) return null;

  const difference = getDisplayedDifference(field, recentMedian, earlierMedian);
  const isNoticeable = Math.abs(difference) >= METRICS[field].minChange;
  return { field, earlierMedian, difference: isNoticeable ? difference : 0 };
}

function hasTags({ tagIds }: TaggedNight): boolean {
  return tagIds.length > 0;
}

/** Returns 1 for each night with `tag`, and 0 for each without. */
function listUses(nights: readonly TaggedNight[], tag: Tag): number[] {
  return nights.map(({ tagIds }) => Number(tagIds.includes(tag.id)));
}

function getWeeklyCount(uses: readonly number[]): number {
  return Math.round(mean(uses) * NIGHTS_PER_WEEK);
}

function getShiftSize({ earlierWeeklyCount, recentWeeklyCount }: TagShift): number {
  return Math.abs(recentWeeklyCount - earlierWeeklyCount);
}
