import { getCoveredMinutes } from '../intervals';
import { isAsleepStage, type SleepStage } from '../samples';
import type { Segment } from './types';

const STAGES_BY_PRECEDENCE: SleepStage[] = [
  'awake',
  'deep',
  'rem',
  'core',
  'asleepUnspecified',
  'inBed',
];

/** Resolves overlapping `samples` into sorted segments. Uncovered time yields no segment. */
export function resolveSegments(samples: readonly Segment[]): Segment[] {
  const boundaries = samples
    .flatMap(({ stage, start, end }) => [
      { stage, time: start, countChange: 1 },
      { stage, time: end, countChange: -1 },
    ])
    .sort((a, b) => a.time - b.time);

  const openCounts = { awake: 0, deep: 0, rem: 0, core: 0, asleepUnspecified: 0, inBed: 0 };
  const isOpen = (stage: SleepStage): boolean => openCounts[stage] > 0;
  const segments: Segment[] = [];
  let start = -Infinity;
  for (const boundary of boundaries) {
    const stage = boundary.time > start ? STAGES_BY_PRECEDENCE.find(isOpen) : undefined;
    if (stage) appendSegment(segments, { stage, start, end: boundary.time });
    openCounts[boundary.stage] += boundary.countChange;
    start = boundary.time;
  }
  return segments;
}

/** Turns each gap between the sorted `segments` into awake time. */
export function fillGapsWithAwake(segments: readonly Segment[]): Segment[] {
  const filled: Segment[] = [];
  for (const segment of segments) {
    const gapStart = filled[filled.length - 1]?.end ?? segment.start;
    if (gapStart < segment.start) {
      appendSegment(filled, { stage: 'awake', start: gapStart, end: segment.start });
    }
    appendSegment(filled, { ...segment });
  }
  return filled;
}

export function getStageMinutes(segments: readonly Segment[], stage: SleepStage): number {
  return getCoveredMinutes(segments.filter((segment) => segment.stage === stage));
}

export function filterAsleep<Item extends Segment>(segments: readonly Item[]): Item[] {
  return segments.filter(({ stage }) => isAsleepStage(stage));
}

function appendSegment(segments: Segment[], segment: Segment): void {
  const previous = segments[segments.length - 1];
  if (previous?.stage === segment.stage && previous.end === segment.start) {
    previous.end = segment.end;
  } else {
    segments.push(segment);
  }
}
