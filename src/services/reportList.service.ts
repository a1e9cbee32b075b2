import { formatDate } from '@/domain/dateFormat';
import type { DurationField } from '@/domain/metrics';
import type { Night } from '@/domain/nights/types';
import {
  getPeriod,
  getPreviousPeriod,
  type CalendarPeriod,
  type PeriodKind,
} from '@/domain/periods';
import { findMonthExtremes, listMonthFigures } from '@/domain/reports/months';
import { listPeriodBars } from '@/domain/reports/periodBars';
import { selectFieldPair, summarizeMetric } from '@/domain/reports/periodSummary';
import { formatLabelledDuration } from '@/domain/reports/phrases';
import { MIN_REPORT_NIGHTS, type Report } from '@/domain/reports/report';
import { yieldToUi } from '@/lib/scheduling';
import type { JournalView } from './journal/view';
import { findUnbatchedReport, getReport, listReportPeriods } from './report.service';

/** A year ends together with a quarter, whose report reads a fourth as many nights. */
const LATEST_KINDS: readonly PeriodKind[] = ['week', 'month', 'quarter'];
/** How many periods back the latest report may lie. */
const LATEST_SEARCH_LIMIT = 8;
const PERIOD_BATCH_SIZE = 25;

/** What a report's row shows. */
export interface ReportPreview {
  nightCount: number;
  /** The nights behind the row's figure and bars. */
  measuredNightCount: number;
  description: string;
  bars: (number | null)[];
}

export function findLatestReport(view: JournalView): Report | undefined {
  const period = listReportPeriods(view, LATEST_KINDS, LATEST_SEARCH_LIMIT).find((candidate) =>
    hasEnoughNights(view, candidate),
  );
  return period && getReport(view, period);
}

/** The row of a year names its best month, so it does not read the year before. */
export function getReportPreview(view: JournalView, period: CalendarPeriod): ReportPreview {
  const nights = view.journal.nights.listCountedNights(period);
  const minNightCount = MIN_REPORT_NIGHTS[period.kind];
  const report = findUnbatchedReport(view, period);
  const field = (report?.fieldPair ?? selectFieldPair([nights], minNightCount)).durationField;
  const nightCount = nights.length;
  const { median, nightCount: measuredNightCount } = summarizeMetric(nights, field, minNightCount);
  const bars = listPeriodBars(period, nights, field);
  const preview = { nightCount, measuredNightCount, bars };
  if (median === null) return { ...preview, description: 'Not enough nights' };

  const headline = report ? report.shortHeadline : describeBestMonth(nights, field);
  const duration = formatLabelledDuration(field, median);
  return { ...preview, description: headline ? `${headline} · ${duration}` : duration };
}

/**
 * Counts the reports that have enough nights. It reads every night, so it yields to the UI.
 * `kinds` starts with the shortest, whose batches read the fewest nights.
 */
export async function getReadyReportCount(
  view: JournalView,
  kinds: readonly PeriodKind[],
  signal: AbortSignal,
): Promise<number> {
  const { journal, today, locale } = view;
  const firstNightId = journal.nights.findFirstNightId() ?? today;
  let periodCount = 0;
  let readyCount = 0;
  for (const kind of kinds) {
    let period = getPreviousPeriod(getPeriod(kind, today, locale), locale);
    for (; period.end >= firstNightId; period = getPreviousPeriod(period, locale)) {
      if (periodCount++ % PERIOD_BATCH_SIZE === 0) await yieldToUi();
      if (signal.aborted) return readyCount;
      if (hasEnoughNights(view, period)) readyCount++;
    }
  }
  return readyCount;
}

function hasEnoughNights({ journal }: JournalView, period: CalendarPeriod): boolean {
  return journal.nights.listCountedNights(period).length >= MIN_REPORT_NIGHTS[period.kind];
}

function describeBestMonth(nights: readonly Night[], field: DurationField): string | null {
  const extremes = findMonthExtremes(listMonthFigures(nights, field), field);
  return extremes && `Best in ${formatDate(extremes.best.start, 'MMMM')}`;
}
