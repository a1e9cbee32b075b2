import { getNightUtcOffsetMin } from '../dateFormat';
import { clipIntervals, getBounds, type Interval } from '../intervals';
import type { Trim } from './correction';
import { createInBedRecording, summarizeSleep } from './measureNight';
import { filterAsleep } from './segments';
import type { Recording } from './types';

/** Returns `recording` within `trim`, without heart rate, or undefined when no sleep is left. */
export function trimRecording(recording: Recording, trim: Trim): Recording | undefined {
  if (trim.start === null && trim.end === null) return recording;
  const { summary } = recording;
  const kept = { start: trim.start ?? -Infinity, end: trim.end ?? Infinity };
  const inBed = clipIntervals(listInBedIntervals(recording), kept);
  if (inBed.length === 0) return undefined;

  const bounds = getBounds(inBed);
  const header = {
    ...summary,
    utcOffsetMin: getNightUtcOffsetMin(bounds.start, summary),
    wakeUtcOffsetMin: getNightUtcOffsetMin(bounds.end, summary),
  };
  if (summary.source === 'phoneOnly') return createInBedRecording(header, inBed);

  const segments = clipIntervals(recording.segments, kept);
  const [firstAsleep] = filterAsleep(segments);
  if (!firstAsleep) return undefined;
  const traits = {
    hasStages: summary.hasStages,
    hasDeep: summary.metrics.deepMin !== null,
    hasRem: summary.metrics.remMin !== null,
  };
  const onsetUtcOffsetMin = getNightUtcOffsetMin(firstAsleep.start, summary);
  return {
    summary: summarizeSleep({ ...header, onsetUtcOffsetMin }, traits, segments, inBed),
    segments,
    inBed,
    // A trimmed start no longer shows when the user lay down.
    isInBedRecorded: recording.isInBedRecorded && trim.start === null,
  };
}

/** Version 1 of the rules stored only the bounds of a watch night's time in bed. */
function listInBedIntervals({ summary, segments, inBed }: Recording): Interval[] {
  if (inBed.length > 0) return inBed;
  if (summary.source === 'phoneOnly') return segments.map(({ start, end }) => ({ start, end }));
  return [{ start: summary.inBedStart, end: summary.inBedEnd }];
}
