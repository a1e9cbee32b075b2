import { chunk } from 'es-toolkit/array';
import { getDisplayedDifference, type MetricField } from '@/domain/metrics';
import { hasTagsOrText } from '@/domain/notes';
import { summarizeMetric } from '@/domain/reports/periodSummary';
import { countDates, getEarlierDate, type DateKey, type DateRange } from '@/domain/time';
import { buildTrend, buildTrendWeek, summarizeDayTypes } from '@/domain/trend';
import type { DayTypeSummaries, Trend, TrendWeek } from '@/domain/trend';
import { listBands, type Band } from '@/domain/trendBands';
import type { NightSource } from '@/domain/trendFields';
import { getComparisonPeriod, listWeeks, type TrendPeriod } from '@/domain/trendPeriods';
import { yieldToUi } from '@/lib/scheduling';
import type { JournalView } from './journal/view';
import { getNote } from './note.service';

const RECENT_NIGHT_COUNT = 28;
const MAX_UNBATCHED_DATE_COUNT = 366;
const WEEKS_PER_BATCH = 26;

export interface TrendChange {
  /** The displayed difference of the two medians. */
  difference: number;
  periodName: string;
}

export interface TrendOverview extends Trend {
  bands: Band[];
  dayTypes: DayTypeSummaries | null;
  /** Null unless both this period and the one before have enough nights and a typical value. */
  change: TrendChange | null;
}

export interface TrendRequest {
  field: MetricField;
  period: TrendPeriod;
}

export function getTrend(
  view: JournalView,
  field: MetricField,
  period: TrendPeriod,
): TrendOverview {
  const weeks = listWeeks(period, view.locale).map((dates) => readWeek(view, field, dates));
  const trend = buildTrend(weeks, field, period);
  return getOverview(view, trend, listBands(trend));
}

/** Returns null for a period that is too long to read in one task. */
export function findUnbatchedTrend(
  view: JournalView,
  { field, period }: TrendRequest,
): TrendOverview | null {
  return isBatchedPeriod(period) ? null : getTrend(view, field, period);
}

/** Yields to the UI between batches. Returns null for a short period, and once `signal` aborts. */
export async function findBatchedTrend(
  view: JournalView,
  { field, period }: TrendRequest,
  signal: AbortSignal,
): Promise<TrendOverview | null> {
  if (!isBatchedPeriod(period)) return null;
  const weeks: TrendWeek[] = [];
  for (const batch of chunk(listWeeks(period, view.locale), WEEKS_PER_BATCH)) {
    await yieldToUi();
    if (signal.aborted) return null;
    weeks.push(...batch.map((dates) => readWeek(view, field, dates)));
  }
  await yieldToUi();
  const trend = buildTrend(weeks, field, period);
  await yieldToUi();
  const bands = listBands(trend);
  await yieldToUi();
  return signal.aborted ? null : getOverview(view, trend, bands);
}

/** Returns the sources of the latest counted nights, newest first. */
export function listRecentSources({ journal, tonightId }: JournalView): NightSource[] {
  return journal.nights
    .listCountedNightsBefore(tonightId, 'timeInBedMin', RECENT_NIGHT_COUNT)
    .map(({ source }) => source);
}

/** Returns those of `nightIds` whose note has tags or text. */
export function listNotedNightIds({ journal }: JournalView, nightIds: DateKey[]): DateKey[] {
  return nightIds.filter((nightId) => hasTagsOrText(getNote(journal, nightId)));
}

function isBatchedPeriod(period: DateRange): boolean {
  return countDates(period) > MAX_UNBATCHED_DATE_COUNT;
}

function readWeek(view: JournalView, field: MetricField, dates: DateRange): TrendWeek {
  const pastDates = { start: dates.start, end: getEarlierDate(dates.end, view.today) };
  return buildTrendWeek(view.journal.nights.listNights(pastDates), field, dates);
}

function getOverview(view: JournalView, trend: Trend, bands: Band[]): TrendOverview {
  return {
    ...trend,
    bands,
    dayTypes: summarizeDayTypes(trend),
    change: findTrendChange(view, trend),
  };
}

function findTrendChange(view: JournalView, { field, period, summary }: Trend): TrendChange | null {
  const previous = getComparisonPeriod(period, view.locale);
  if (!previous || !summary || summary.nightCount < previous.minNightCount) return null;
  const previousNights = view.journal.nights.listCountedNights(previous);
  const { median, isScattered } = summarizeMetric(previousNights, field, previous.minNightCount);
  if (median === null || isScattered || summary.isScattered) return null;
  return {
    difference: getDisplayedDifference(field, summary.median, median),
    periodName: previous.name,
  };
}
