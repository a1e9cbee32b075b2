import type { SustainedChange } from '@/domain/change/sustainedChange';
import { compareTag, sortFindings, sortTagResults } from '@/domain/findings';
import type { TaggedNight, TagResult } from '@/domain/findings';
import { listPeriods, type CalendarPeriod } from '@/domain/periods';
import { describeBestNights, type BestNights } from '@/domain/reports/bestNights';
import { compareDayTypes, type DayTypeComparison } from '@/domain/reports/dayTypes';
import { suggestFocus, type Focus } from '@/domain/reports/focus';
import { findMonthExtremes, listMonthFigures, type MonthExtremes } from '@/domain/reports/months';
import { findNightExtremes } from '@/domain/reports/nightRanking';
import type { NightExtremes, RankedNight } from '@/domain/reports/nightRanking';
import { summarizeRatings, type RatedNight, type RatingSummary } from '@/domain/reports/ratings';
import { measureRegularity, type Regularity } from '@/domain/reports/regularity';
import { scoreNights } from '@/domain/score';
import { shiftDate, type DateKey } from '@/domain/time';
import { processInBatches, yieldToUi } from '@/lib/scheduling';
import { findChange } from './change.service';
import { getBaselineSource, type Journal } from './journal/journal';
import type { JournalView } from './journal/view';
import { getReport } from './report.service';
import { listTags } from './tag.service';

const NIGHT_BATCH_SIZE = 40;
const TAG_BATCH_SIZE = 2;
const NO_CHANGES: PeriodChanges = { changes: [], ongoingChange: null };

interface PeriodChanges {
  changes: SustainedChange[];
  /** The last of `changes`, when it still holds at the end of the period. */
  ongoingChange: SustainedChange | null;
}

/** The parts of a ready report that take too long to compute in one task. */
export interface ReportInsights {
  focus: Focus;
  dayTypes: DayTypeComparison | null;
  regularity: Regularity;
  ratings: RatingSummary;
  nightExtremes: NightExtremes | null;
  bestNights: BestNights | null;
  /** Null, and no changes, for a week or a month. */
  monthExtremes: MonthExtremes | null;
  changes: SustainedChange[];
  /** The tags that the period's nights use, by their leading finding. */
  tagResults: TagResult[];
}

/** Computes the insights in batches, and yields to the UI after each. */
export async function getReportInsights(
  view: JournalView,
  period: CalendarPeriod,
): Promise<ReportInsights> {
  const { journal, locale } = view;
  await yieldToUi();
  const report = getReport(view, period);
  const { durationField, onsetField } = report.fieldPair;
  const hasMonths = period.kind === 'quarter' || period.kind === 'year';
  await yieldToUi();
  const { nights, rankedNights } = await readNights(journal, period);
  const tagResults = await compareUsedTags(journal, nights);
  const { changes, ongoingChange } = hasMonths ? await findChanges(view, period) : NO_CHANGES;
  const tags = tagResults.map(({ tag }) => tag);
  const bestNights = describeBestNights(rankedNights, tags, report.fieldPair, locale);
  await yieldToUi();

  const findings = sortFindings(tagResults.flatMap((result) => result.findings));
  const dayTypes = compareDayTypes(nights, period.kind, report.fieldPair);
  const regularity = measureRegularity(nights, onsetField);
  const months = hasMonths ? listMonthFigures(nights, durationField) : [];
  return {
    focus: suggestFocus({ report, ongoingChange, findings, dayTypes, regularity, locale }),
    dayTypes,
    regularity,
    ratings: summarizeRatings(nights, durationField),
    nightExtremes: findNightExtremes(rankedNights, durationField),
    bestNights,
    monthExtremes: findMonthExtremes(months, durationField),
    changes,
    tagResults,
  };
}

/** Returns the counted nights with their notes, and those of them that have a score. */
async function readNights(
  journal: Journal,
  period: CalendarPeriod,
): Promise<{ nights: (TaggedNight & RatedNight)[]; rankedNights: RankedNight[] }> {
  const baselineSource = getBaselineSource(journal);
  const nights: (TaggedNight & RatedNight)[] = [];
  const rankedNights: RankedNight[] = [];
  await processInBatches(journal.nights.listCountedNights(period), NIGHT_BATCH_SIZE, (batch) => {
    const scores = scoreNights(batch, baselineSource);
    for (const [index, countedNight] of batch.entries()) {
      const note = journal.tables.notes.getRow(countedNight.id);
      const night = { ...countedNight, tagIds: note?.tagIds ?? [], rating: note?.rating ?? null };
      const score = scores[index];
      nights.push(night);
      if (score) rankedNights.push({ night, score });
    }
  });
  return { nights, rankedNights };
}

async function compareUsedTags(
  journal: Journal,
  nights: readonly TaggedNight[],
): Promise<TagResult[]> {
  const usedTagIds = new Set(nights.flatMap(({ tagIds }) => tagIds));
  const usedTags = listTags(journal).filter(({ id }) => usedTagIds.has(id));
  const results: TagResult[] = [];
  await processInBatches(usedTags, TAG_BATCH_SIZE, (tags) => {
    results.push(...tags.map((tag) => compareTag(nights, tag)));
  });
  return sortTagResults(results);
}

/** Looks for a sustained change at the end of each month, and returns each change once. */
async function findChanges(
  { journal, locale }: JournalView,
  period: CalendarPeriod,
): Promise<PeriodChanges> {
  const changes: SustainedChange[] = [];
  const previousEnd = shiftDate(period.start, -1);
  // A change that starts before the last date that showed one is the same change, seen later.
  let lastChangeDate: DateKey | null = findChange(journal, previousEnd) && previousEnd;
  for (const month of listPeriods('month', period, locale)) {
    await yieldToUi();
    const change = findChange(journal, month.end);
    if (!change) continue;
    if (lastChangeDate === null || change.since > lastChangeDate) changes.push(change);
    lastChangeDate = month.end;
  }
  const ongoingChange = lastChangeDate === period.end ? (changes.at(-1) ?? null) : null;
  return { changes, ongoingChange };
}
