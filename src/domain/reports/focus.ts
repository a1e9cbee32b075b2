import type { SustainedChange } from '../change/sustainedChange';
import { formatMonthDay } from '../dateFormat';
import { describeEffect, type TagFinding } from '../findings';
import { formatClockTime, formatDurationInWords } from '../format';
import type { Locale } from '../locale';
import { formatMetric, getDisplayedDifference, getTone, METRICS } from '../metrics';
import type { DayTypeComparison } from './dayTypes';
import { describeChange } from './phrases';
import { describeOnsetRegularity, type Regularity } from './regularity';
import type { Report } from './report';

const MIN_LOST_MINUTES = 20;
const MAX_EXTRA_MINUTES = 30;
const MIN_WEEKEND_SHIFT_MINUTES = 60;
const MIN_REGULAR_SHARE = 0.5;

/** One thing to do in the next period, and the figure that suggests it. */
export interface Focus {
  action: string;
  reason: string;
}

export interface FocusInput {
  report: Report;
  /** A sustained change that still holds at the end of the period. */
  ongoingChange: SustainedChange | null;
  /** Strong ones first. */
  findings: readonly TagFinding[];
  dayTypes: DayTypeComparison | null;
  regularity: Regularity;
  locale: Locale;
}

export function suggestFocus(input: FocusInput): Focus {
  return (
    suggestChangeFocus(input) ??
    suggestTagFocus(input) ??
    suggestDurationFocus(input) ??
    suggestWeekendFocus(input) ??
    suggestSteadierOnset(input) ?? {
      action: 'Keep to your regular bedtime',
      reason: `${describeOnsetRegularity(input.regularity, input.locale)}.`,
    }
  );
}

/** Deep sleep and awakenings are not in the user's hands, so their changes give no action. */
function suggestChangeFocus({ ongoingChange, locale }: FocusInput): Focus | null {
  if (ongoingChange?.tone !== 'negative') return null;
  const { metric, since, earlierMedian, recentMedian } = ongoingChange;
  if (metric === 'deepMin' || metric === 'awakenings') return null;
  const earlier = formatMetric(metric, earlierMedian, locale);
  const amount = getDisplayedDifference(metric, recentMedian, earlierMedian);
  return {
    action: `Work back towards ${earlier}${METRICS[metric].unit === 'clock' ? '' : ' a night'}`,
    reason: `From about ${formatMonthDay(since, locale)}, you ${describeChange(metric, amount)} than before.`,
  };
}

/** A favourable finding gives no action, because the tag can be alcohol or a sleeping pill. */
function suggestTagFocus({ findings }: FocusInput): Focus | null {
  const finding = findings.find(
    ({ strength, metric, difference }) =>
      strength === 'strong' && getTone(metric, difference) === 'negative',
  );
  if (!finding) return null;
  const { tagLabel, taggedNightCount } = finding;
  return {
    action: `Try fewer “${tagLabel}” nights, if you can`,
    reason: `The ${taggedNightCount} nights with this tag went with ${describeEffect(finding)}.`,
  };
}

function suggestDurationFocus({ report }: FocusInput): Focus | null {
  const field = report.fieldPair.durationField;
  const change = report.changes[field] ?? 0;
  if (change > -MIN_LOST_MINUTES) return null;
  const minutes = Math.min(roundToStep(-change, 5), MAX_EXTRA_MINUTES);
  return {
    action: `Allow ${formatDurationInWords(minutes)} more for sleep`,
    reason: `You ${describeChange(field, change)} than the ${report.period.kind} before.`,
  };
}

function suggestWeekendFocus({ dayTypes }: FocusInput): Focus | null {
  const row = dayTypes?.rows.find(({ field }) => field === dayTypes.fieldPair.onsetField);
  if (!row || Math.abs(row.difference) < MIN_WEEKEND_SHIFT_MINUTES) return null;
  return {
    action: 'Bring weekend and weekday bedtimes closer',
    reason: `On weekends you ${describeChange(row.field, row.difference)}.`,
  };
}

function suggestSteadierOnset({ report, regularity, locale }: FocusInput): Focus | null {
  const { onsetField, onset, nightCount } = regularity;
  if (report.metrics[onsetField].isScattered) {
    return {
      action: 'Keep one bedtime where your days allow',
      reason: `Your bedtimes varied by hours across ${nightCount} nights.`,
    };
  }
  if (onset.regularNightCount >= nightCount * MIN_REGULAR_SHARE) return null;
  const state = onsetField === 'onsetMinutesFromMidnight' ? 'asleep' : 'in bed';
  return {
    action: `Aim to be ${state} around ${formatClockTime(roundToStep(onset.median, 15), locale)}`,
    reason: `${describeOnsetRegularity(regularity, locale)}.`,
  };
}

function roundToStep(minutes: number, stepMinutes: number): number {
  return Math.round(minutes / stepMinutes) * stepMinutes;
}
