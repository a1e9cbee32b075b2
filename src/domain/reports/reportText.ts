import { partition } from 'es-toolkit/array';
import {
  capitalize,
  formatClockTime,
  formatCount,
  formatDuration,
  formatDurationInWords,
  formatList,
  formatSentence,
} from '../format';
import type { Locale } from '../locale';
import { getDirectionWord, METRICS, type MetricField } from '../metrics';
import { describeComparisonPeriod, getPreviousPeriod, type CalendarPeriod } from '../periods';
import type { PeriodSummary } from './periodSummary';

interface ReportText {
  headline: string;
  summary: string;
}

interface Change {
  field: MetricField;
  amount: number;
}

/** The headline words for an increase and a decrease. */
const HEADLINE_WORDS: Partial<Record<MetricField, [string, string]>> = {
  totalSleepMin: ['longer nights', 'shorter nights'],
  timeInBedMin: ['longer nights', 'shorter nights'],
  deepMin: ['deeper sleep', 'lighter sleep'],
  onsetMinutesFromMidnight: ['later starts', 'earlier starts'],
  awakenings: ['more waking', 'less waking'],
};

export function writeInsufficientText(
  { kind }: CalendarPeriod,
  nightCount: number,
  minNightCount: number,
): ReportText {
  return {
    headline: 'Not enough nights yet',
    summary: `Not enough nights yet: this ${kind} has ${formatCount(nightCount, 'night')}, and a report needs at least ${minNightCount}.`,
  };
}

/** `changes` holds each metric's displayed change from the previous period, if there is one. */
export function writeReportText(
  period: CalendarPeriod,
  summary: PeriodSummary,
  changes: ReadonlyMap<MetricField, number>,
  locale: Locale,
): ReportText {
  const opening = describeTypicalNight(summary, locale);
  if (changes.size === 0) {
    return {
      headline: `Your ${period.kind} at a glance`,
      summary: `${opening} The ${period.kind} before has too few nights to compare.`,
    };
  }

  const durationField = changes.has(summary.durationField) ? summary.durationField : 'timeInBedMin';
  const fields: MetricField[] = [
    durationField,
    'onsetMinutesFromMidnight',
    'deepMin',
    'awakenings',
  ];
  const [moved, steady] = partition(
    fields.flatMap((field): Change | [] => {
      const amount = changes.get(field);
      return amount === undefined ? [] : { field, amount };
    }),
    (change) => getRelativeSize(change) >= 1,
  );
  moved.sort((a, b) => getRelativeSize(b) - getRelativeSize(a));

  const previousName = describeComparisonPeriod(getPreviousPeriod(period, locale));
  if (moved.length === 0) {
    return {
      headline: `A steady ${period.kind}`,
      summary: `${opening} That is much the same as ${previousName}.`,
    };
  }
  const actions = formatList(moved.map((change) => describeChange(change, summary)));
  const sentences = [opening, formatSentence(`you ${actions} than ${previousName}`)];
  if (steady.length > 0) {
    const nouns = formatList(steady.map(({ field }) => getSteadyNoun(field)));
    sentences.push(formatSentence(`${nouns} held steady`));
  }
  const headline = moved
    .slice(0, 2)
    .map(({ field, amount }) => HEADLINE_WORDS[field]?.[amount > 0 ? 0 : 1])
    .join(', ');
  return { headline: capitalize(headline), summary: sentences.join(' ') };
}

function describeTypicalNight(summary: PeriodSummary, locale: Locale): string {
  const { nightCount, durationField, medians } = summary;
  const duration = formatDuration(medians[durationField] ?? 0);
  const onset = formatClockTime(
    medians.onsetMinutesFromMidnight ?? medians.bedtimeMinutesFromMidnight ?? 0,
    locale,
  );
  const durationAction =
    durationField === 'totalSleepMin' ? `slept ${duration}` : `spent ${duration} in bed`;
  return `Across ${nightCount} nights, you typically ${getOnsetVerb(summary)} at ${onset} and ${durationAction}.`;
}

function describeChange({ field, amount }: Change, summary: PeriodSummary): string {
  const direction = getDirectionWord(field, amount);
  const minutes = formatDurationInWords(Math.abs(amount));
  switch (field) {
    case 'totalSleepMin':
      return `slept ${minutes} ${direction}`;
    case 'onsetMinutesFromMidnight':
      return `${getOnsetVerb(summary)} ${minutes} ${direction}`;
    case 'awakenings':
      return `woke ${amount > 0 ? 'more' : 'less'} often`;
    default:
      return `had ${minutes} ${direction} ${METRICS[field].noun}`;
  }
}

function getOnsetVerb({ durationField }: PeriodSummary): string {
  return durationField === 'totalSleepMin' ? 'fell asleep' : 'went to bed';
}

function getSteadyNoun(field: MetricField): string {
  return field === 'totalSleepMin' ? 'total sleep' : METRICS[field].noun;
}

function getRelativeSize({ field, amount }: Change): number {
  return Math.abs(amount) / METRICS[field].minChange;
}
