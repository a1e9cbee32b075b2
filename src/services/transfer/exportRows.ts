import { pick } from 'es-toolkit/object';
import type { Interval } from '@/domain/intervals';
import type { Night, NightSummary, Timeline } from '@/domain/nights/types';
import type { NightNote, Tag } from '@/domain/notes';
import { getPeriodId, type CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import type { Journal } from '../journal/journal';
import type { JournalView } from '../journal/view';
import { getReportWithFindings, type ReportWithFindings } from '../report.service';
import type { FileRow } from './exportFormat';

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
  night: Omit<Night, 'isExcluded' | 'isCorrected'>,
  { naps }: Timeline,
): FileRow<'nights'> {
  return {
    id: night.id,
    inBedStart: formatInstant(night.inBedStart),
    inBedEnd: formatInstant(night.inBedEnd),
    sleepOnset: night.sleepOnset === null ? null : formatInstant(night.sleepOnset),
    finalWake: night.finalWake === null ? null : formatInstant(night.finalWake),
    importedAt: formatInstant(night.importedAt),
    ...pick(night, ['source', 'hasStages', 'sourceName', 'utcOffsetMin', 'wakeUtcOffsetMin']),
    isPartial: night.isPartial,
    isManual: night.origin === 'manual',
    metrics: night.metrics,
    naps: naps.map(formatInterval),
  };
}

export function createSegmentRows(
  { id, sourceName }: NightSummary,
  { segments }: Timeline,
): (FileRow<'segments'> & { id: string; sourceName: string })[] {
  return segments.map((segment, index) => ({
    id: `${id}-${index}`,
    nightId: id,
    stage: segment.stage,
    ...formatInterval(segment),
    sourceName,
  }));
}

export function createHeartRows({ nights }: Journal, nightId: DateKey): FileRow<'heart'>[] {
  return nights
    .getHeartSamples(nightId)
    .map(({ time, bpm }) => ({ nightId, time: formatInstant(time), bpm }));
}

export function createNoteRow(note: NightNote): FileRow<'notes'> {
  return {
    ...pick(note, ['nightId', 'tagIds', 'text', 'rating', 'triedTip']),
    updatedAt: formatInstant(note.updatedAt),
  };
}

export function createTagRow(tag: Tag): FileRow<'tags'> {
  return { ...tag, createdAt: formatInstant(tag.createdAt) };
}

export function createManualNightRows(
  { nights, tables }: Journal,
  nightId: DateKey,
): FileRow<'manualNights'>[] {
  const manual = tables.manualNights.getRow(nightId);
  if (!manual) return [];
  const night = tables.nights.getRow(nightId);
  let recorded: FileRow<'manualNights'>['recorded'] = null;
  if (night?.source === 'phoneOnly') {
    const timeline = nights.getRecordedTimeline(nightId);
    recorded = {
      night: createNightRow(night, timeline),
      segments: createSegmentRows(night, timeline),
    };
  }
  const updatedAt = formatInstant(manual.updatedAt);
  return [{ ...manual, ...formatInterval(manual), updatedAt, recorded }];
}

export function createExclusionRows(
  { tables }: Journal,
  nightId: DateKey,
): FileRow<'exclusions'>[] {
  const exclusion = tables.exclusions.getRow(nightId);
  return exclusion?.isExcluded ? [{ nightId, updatedAt: formatInstant(exclusion.updatedAt) }] : [];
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

export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

function formatInterval({ start, end }: Interval): { start: string; end: string } {
  return { start: formatInstant(start), end: formatInstant(end) };
}
