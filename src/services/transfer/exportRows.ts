import { pick } from 'es-toolkit/object';
import { isSameSource } from '@/domain/nights/recordings';
import {
  RULES_VERSION,
  type Night,
  type NightSummary,
  type RecordedNight,
  type Timeline,
} from '@/domain/nights/types';
import { getPeriodId, type CalendarPeriod } from '@/domain/periods';
import { formatInstant } from '@/domain/rowSchema';
import type { DateKey } from '@/domain/time';
import type { Journal } from '../journal/journal';
import type { JournalView } from '../journal/view';
import { getReportWithFindings, type ReportWithFindings } from '../report.service';
import type { FileRow, ParsedRow, RecordedRows } from './exportFormat';

export interface ReportRow extends Pick<
  ReportWithFindings,
  'nightCount' | 'status' | 'headline' | 'summary' | 'deltas' | 'tagFindings'
> {
  id: string;
  period: CalendarPeriod['kind'];
  start: DateKey;
  end: DateKey;
}

/** Returns `night` as the user sees it, with what a restore needs to compute it again. */
export function createNightRow(journal: Journal, night: Night): ParsedRow<'nights'> {
  const { nights } = journal;
  const recorded = nights.getRecordedNight(night.id);
  const isManual = night.origin === 'manual';
  if (recorded && !isManual && !differsFromRecorded(night, recorded)) {
    return { ...recorded, ...nights.getRecordedTimeline(night.id), isManual };
  }
  return {
    ...night,
    ...nights.getTimeline(night.id),
    alternatives: [],
    otherRecordings: [],
    rulesVersion: RULES_VERSION,
    isManual,
    recorded: isManual ? undefined : createRecordedRows(journal, night.id),
  };
}

function createSegmentRows(
  { id, sourceName }: NightSummary,
  { segments }: Timeline,
): ParsedRow<'segments'>[] {
  return segments.map((segment, index) => ({
    id: `${id}-${index}`,
    nightId: id,
    ...segment,
    sourceName,
  }));
}

function differsFromRecorded(night: Night, recorded: RecordedNight): boolean {
  return (
    night.isCorrected || night.isPartial !== recorded.isPartial || !isSameSource(night, recorded)
  );
}

// Segments and heart samples are 95% of the rows, and `encode` would validate each of them again.

export function encodeSegmentRows(night: NightSummary, timeline: Timeline): FileRow<'segments'>[] {
  return createSegmentRows(night, timeline).map((row) => ({
    ...row,
    start: formatInstant(row.start),
    end: formatInstant(row.end),
  }));
}

export function encodeHeartRows({ tables }: Journal, nightId: DateKey): FileRow<'heart'>[] {
  const samples = tables.heart.getRow(nightId) ?? [];
  return samples.map((sample) => ({ nightId, ...sample, time: formatInstant(sample.time) }));
}

/** Returns the recorded night beneath the user's version of `nightId`, or null when it has none. */
export function createRecordedRows({ nights }: Journal, nightId: DateKey): RecordedRows {
  const night = nights.getRecordedNight(nightId);
  if (!night) return null;
  const timeline = nights.getRecordedTimeline(nightId);
  return {
    night: { ...night, ...timeline, isManual: false },
    segments: createSegmentRows(night, timeline),
  };
}

export function createReportRow(view: JournalView, period: CalendarPeriod): ReportRow {
  const report = getReportWithFindings(view, period);
  return {
    id: getPeriodId(period),
    period: period.kind,
    start: period.start,
    end: period.end,
    ...pick(report, ['nightCount', 'status', 'headline', 'summary', 'deltas', 'tagFindings']),
  };
}
