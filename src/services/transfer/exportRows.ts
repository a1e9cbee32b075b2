import { pick } from 'es-toolkit/object';
import {
  RULES_VERSION,
  type Night,
  type RecordedNight,
  type Timeline,
} from '@/domain/nights/types';
import { getPeriodId, type CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import type { Journal } from '../journal/journal';
import type { JournalView } from '../journal/view';
import { getReportWithFindings, type ReportWithFindings } from '../report.service';
import { ROW_SCHEMAS, type ParsedRow, type RecordedRows } from './exportFormat';

export interface ReportRow extends Pick<
  ReportWithFindings,
  'nightCount' | 'status' | 'headline' | 'summary' | 'deltas' | 'tagFindings'
> {
  id: string;
  period: CalendarPeriod['kind'];
  start: DateKey;
  end: DateKey;
}

export function createNightRow(
  night: Night | RecordedNight,
  timeline: Timeline,
): ParsedRow<'nights'> {
  return {
    alternatives: [],
    rulesVersion: RULES_VERSION,
    ...night,
    ...timeline,
    isManual: night.origin === 'manual',
  };
}

/** The file's segments also carry an `id` and a `sourceName`, which a restore does not need. */
export function encodeSegmentRows({ id, sourceName }: Night, { segments }: Timeline): object[] {
  return segments.map((segment, index) => ({
    id: `${id}-${index}`,
    ...ROW_SCHEMAS.segments.encode({ nightId: id, ...segment }),
    sourceName,
  }));
}

/** Returns the recorded night beneath the user's entry for `nightId`, or null when it has none. */
export function createRecordedRows({ nights, tables }: Journal, nightId: DateKey): RecordedRows {
  const night = tables.nights.getRow(nightId);
  if (!night) return null;
  const timeline = nights.getRecordedTimeline(nightId);
  return {
    night: createNightRow(night, timeline),
    segments: timeline.segments.map((segment) => ({ nightId, ...segment })),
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
