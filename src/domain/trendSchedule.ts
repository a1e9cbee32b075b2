import { getMetricValue, type MetricField, type OnsetField } from './metrics';
import type { NightSummary } from './nights/types';
import { getMedian } from './statistics';
import { toMinuteOfDay, wrapClockMinutes } from './time';
import { listWakeMinutes } from './wakeTime';

/** Two local clock times in minutes from midnight. `end` is later, so it can exceed 1440. */
export interface ClockSpan {
  start: number;
  end: number;
}

/** The metrics that are drawn on a clock axis, and the time at which their bars start. */
export const SPAN_START_FIELDS: Partial<Record<MetricField, OnsetField>> = {
  onsetMinutesFromMidnight: 'onsetMinutesFromMidnight',
  timeInBedMin: 'bedtimeMinutesFromMidnight',
  bedtimeMinutesFromMidnight: 'bedtimeMinutesFromMidnight',
};

/** Returns null when `field` has no clock axis or `night` lacks the times. */
export function getClockSpan(night: NightSummary, field: MetricField): ClockSpan | null {
  const startField = SPAN_START_FIELDS[field];
  if (!startField) return null;
  const [wakeMinute = null] = listWakeMinutes([night], startField);
  return createSpan(getMetricValue(night, startField), wakeMinute);
}

/** Returns the median start and the median end, or null when `spans` is empty. */
export function getMedianSpan(spans: readonly ClockSpan[]): ClockSpan | null {
  const starts = spans.map(({ start }) => start);
  const ends = spans.map(({ end }) => end);
  return createSpan(getClockMedian(starts), getClockMedian(ends));
}

/** Shifts `span` by whole days, so that it starts within 720 minutes of `reference`. */
export function alignSpan({ start, end }: ClockSpan, reference: number): ClockSpan {
  const alignedStart = reference + wrapClockMinutes(start - reference);
  return { start: alignedStart, end: alignedStart + end - start };
}

function createSpan(start: number | null, end: number | null): ClockSpan | null {
  return start === null || end === null ? null : { start, end: start + toMinuteOfDay(end - start) };
}

function getClockMedian(times: readonly number[]): number | null {
  return getMedian('bedtimeMinutesFromMidnight', times);
}
