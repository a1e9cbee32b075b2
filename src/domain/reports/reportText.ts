import { partition } from 'es-toolkit/array';
import { capitalize, formatClockTime, formatCount, formatList, formatSentence } from '../format';
import type { Locale } from '../locale';
import { listMetricNames, METRICS, type MetricField } from '../metrics';
import { describeComparisonPeriod, getPreviousPeriod, type CalendarPeriod } from '../periods';
import type { FieldPair, PeriodSummary } from './periodSummary';
import { describeChange, describeDuration, describeMinutesChange, ONSET_VERBS } from './phrases';

export interface ReportText {
  headline: string;
  /** The headline's first part, or null when the period is not compared. */
  shortHeadline: string | null;
  summary: string;
  /** One sentence with the duration and the change that leads the headline. */
  shortSummary: string;
}

/** Each metric's displayed change from the previous period. A scattered clock time has none. */
export type MetricChanges = Partial<Record<MetricField, number>>;

interface ReportTextInput {
  period: CalendarPeriod;
  summary: PeriodSummary;
  fieldPair: FieldPair;
  changes: MetricChanges;
  locale: Locale;
}

interface Change {
  field: MetricField;
  amount: number;
}

/** The headline words for an increase and a decrease. */
const HEADLINE_WORDS: Partial<Record<MetricField, [string, string]>> = {
  totalSleepMin: ['longer nights', 'shorter nights'],
  timeInBedMin: ['longer nights', 'shorter nights'],
  deepMin: ['more deep sleep', 'less deep sleep'],
  onsetMinutesFromMidnight: ['later starts', 'earlier starts'],
  bedtimeMinutesFromMidnight: ['later bedtimes', 'earlier bedtimes'],
  awakenings: ['more awakenings', 'fewer awakenings'],
};

export function writeInsufficientText(
  { kind }: CalendarPeriod,
  nightCount: number,
  minNightCount: number,
): ReportText {
  const headline = 'Not enough nights yet';
  const reason = `this ${kind} has ${formatCount(nightCount, 'night')}, and a report needs at least ${minNightCount}`;
  return {
    headline,
    shortHeadline: null,
    summary: `${headline}: ${reason}.`,
    shortSummary: formatSentence(reason),
  };
}

export function writeReportText(input: ReportTextInput): ReportText {
  const { period, fieldPair, changes, locale } = input;
  const opening = describeTypicalNight(input);
  const previousName = describeComparisonPeriod(getPreviousPeriod(period, locale));
  const durationText = `${describeBasis(input)}, you typically ${describeMedianDuration(input)}`;
  if (changes[fieldPair.durationField] === undefined) {
    return {
      headline: `Your ${period.kind} at a glance`,
      shortHeadline: null,
      summary: `${opening} The ${period.kind} before has too few nights to compare.`,
      shortSummary: `${durationText}.`,
    };
  }

  const fields = [fieldPair.durationField, fieldPair.onsetField, 'deepMin', 'awakenings'] as const;
  const [moved, steady] = partition(
    fields.flatMap((field): Change | [] => {
      const amount = changes[field];
      return amount === undefined ? [] : { field, amount };
    }),
    (change) => getRelativeSize(change) >= 1,
  );
  moved.sort((a, b) => getRelativeSize(b) - getRelativeSize(a));
  const steadyNouns = listMetricNames(steady.map(({ field }) => field));

  const [largest] = moved;
  if (!largest) {
    const isScattered = input.summary.metrics[fieldPair.onsetField].isScattered;
    const headline = isScattered ? 'Varied times' : `A steady ${period.kind}`;
    const verb = steady.length === 1 ? 'was' : 'were';
    const comparison = formatSentence(`${steadyNouns} ${verb} much the same as ${previousName}`);
    return {
      headline,
      shortHeadline: headline,
      summary: `${opening} ${comparison}`,
      shortSummary: `${durationText}, much the same as ${previousName}.`,
    };
  }
  const actions = formatList(moved.map(({ field, amount }) => describeChange(field, amount)));
  const sentences = [opening, formatSentence(`you ${actions} than ${previousName}`)];
  if (steady.length > 0) sentences.push(formatSentence(`${steadyNouns} held steady`));
  const largestText =
    largest.field === fieldPair.durationField
      ? describeMinutesChange(largest.field, largest.amount)
      : `and ${describeChange(largest.field, largest.amount)}`;
  return {
    headline: capitalize(moved.slice(0, 2).map(getHeadlineWords).join(', ')),
    shortHeadline: capitalize(getHeadlineWords(largest)),
    summary: sentences.join(' '),
    shortSummary: `${durationText}, ${largestText} than ${previousName}.`,
  };
}

function describeTypicalNight(input: ReportTextInput): string {
  const { summary, fieldPair, locale } = input;
  const { median, isScattered } = summary.metrics[fieldPair.onsetField];
  const verb = ONSET_VERBS[fieldPair.onsetField];
  const actions =
    median === null || isScattered
      ? `${describeMedianDuration(input)}, and ${verb} at widely varying times`
      : `${verb} at ${formatClockTime(median, locale)} and ${describeMedianDuration(input)}`;
  return `${describeBasis(input)}, you typically ${actions}.`;
}

/** "Across 29 nights", "Across 15 nights with a watch". */
function describeBasis({ summary, fieldPair }: ReportTextInput): string {
  const { nightCount } = summary.metrics[fieldPair.durationField];
  return `Across ${nightCount} nights${nightCount < summary.nightCount ? ' with a watch' : ''}`;
}

function describeMedianDuration({ summary, fieldPair }: ReportTextInput): string {
  const field = fieldPair.durationField;
  return describeDuration(field, summary.metrics[field].median ?? 0);
}

function getHeadlineWords({ field, amount }: Change): string {
  return HEADLINE_WORDS[field]?.[amount > 0 ? 0 : 1] ?? '';
}

function getRelativeSize({ field, amount }: Change): number {
  return Math.abs(amount) / METRICS[field].minChange;
}
