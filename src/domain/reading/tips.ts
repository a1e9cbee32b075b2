import type { SustainedChange } from '../change/sustainedChange';
import type { ExperimentPlan } from '../experiment';
import type { TagFinding } from '../findings';
import { formatClockTime, formatCount } from '../format';
import type { Locale } from '../locale';
import { getTone, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { getLabelKey } from '../notes';
import { areTimesScattered } from '../statistics';
import { toMinuteOfDay } from '../time';
import { findAspect, rankDeviations, type AspectComparison } from './deviations';
import { DAY_TIPS, NIGHT_TIPS, STARTER_TAG_TIPS, WIND_DOWN_LEAD_MIN } from './tipTemplates';
import type { TipTemplate } from './tipTemplates';
import { pickVariant, type Variants } from './variants';

/** A usual onset in this part of the day makes a day sleeper. */
const DAY_SLEEP_START_MINUTE = 5 * 60;
const DAY_SLEEP_END_MINUTE = 17 * 60;

export interface Tip {
  /** "Try tonight", or its counterpart for a day sleeper or a running experiment. */
  title: string;
  text: string;
  /** What "Try it" starts, or the running experiment. Null for a night that is not compared. */
  experiment: ExperimentPlan | null;
}

export interface TipInput {
  night: NightSummary;
  /** The sustained change that stands on this night. */
  change: SustainedChange | null;
  /** The experiment that covers the next night. */
  experiment: ExperimentPlan | null;
  locale: Locale;
}

/** `comparisons` is empty for a night that is not compared. `findings` are those of its tags. */
export function selectTip(
  comparisons: readonly AspectComparison[],
  findings: readonly TagFinding[],
  { night, change, experiment, locale }: TipInput,
): Tip {
  // Any other tip could contradict the experiment, and would confound its result.
  if (experiment) return { title: 'Keep to your experiment', text: experiment.label, experiment };

  const worseChange = change?.tone === 'negative' ? change : null;
  const baseline = comparisons.find(({ aspect }) => aspect === 'onset')?.baseline;
  const usualOnset =
    worseChange?.earlierOnset ?? baseline?.median ?? night.metrics.onsetMinutesFromMidnight;
  const isRegular = baseline && !areTimesScattered(baseline);
  const isDaySleeper = isDaySleep(usualOnset);

  const finding = findings.find(isStrongAndNegative);
  const negativeDeviation = rankDeviations(comparisons).find(({ tone }) => tone === 'negative');
  const targetField = finding?.metric ?? negativeDeviation?.field ?? worseChange?.metric;
  const templates = findStarterTagTips(finding) ?? getTopicTips(targetField, isDaySleeper);
  const template = pickVariant(templates, night.id);

  const label = writeAction(template, isRegular ? usualOnset : null, locale);
  const metric = targetField ?? comparisons.find(({ aspect }) => aspect === 'duration')?.field;
  const avoidedTagId = finding && template.isAvoidance ? finding.tagId : null;
  return {
    title: isDaySleeper ? 'Try before your next sleep' : 'Try tonight',
    text: `${label}.`,
    experiment: baseline && metric ? { label, metric, avoidedTagId } : null,
  };
}

/** Returns the minute of the day at which to start winding down. */
export function getWindDownMinute(usualOnset: number): number {
  return getLeadMinute(usualOnset, WIND_DOWN_LEAD_MIN);
}

function isDaySleep(onset: number): boolean {
  const minuteOfDay = toMinuteOfDay(onset);
  return minuteOfDay >= DAY_SLEEP_START_MINUTE && minuteOfDay < DAY_SLEEP_END_MINUTE;
}

function isStrongAndNegative({ strength, metric, difference }: TagFinding): boolean {
  return strength === 'strong' && getTone(metric, difference) === 'negative';
}

function findStarterTagTips(finding: TagFinding | undefined): Variants<TipTemplate> | undefined {
  if (!finding) return undefined;
  const labelKey = getLabelKey(finding.tagLabel);
  return Object.entries(STARTER_TAG_TIPS).find(([label]) => getLabelKey(label) === labelKey)?.[1];
}

function getTopicTips(
  field: MetricField | undefined,
  isDaySleeper: boolean,
): Variants<TipTemplate> {
  const topic = (field && findAspect(field)) ?? 'general';
  return (isDaySleeper ? DAY_TIPS : NIGHT_TIPS)[topic];
}

/** "Dim the lights from 10:15 PM", or without `usualOnset`, "Dim the lights 1 hour before bed". */
function writeAction(
  { action, timing }: TipTemplate,
  usualOnset: number | null,
  locale: Locale,
): string {
  if (!timing) return action;
  const { preposition, leadMin } = timing;
  if (usualOnset !== null) {
    return `${action} ${preposition} ${formatClockTime(getLeadMinute(usualOnset, leadMin), locale)}`;
  }
  const lead = leadMin % 60 === 0 ? formatCount(leadMin / 60, 'hour') : `${leadMin} minutes`;
  return `${action} ${lead} before bed`;
}

/** Returns the minute of the day `leadMin` before `usualOnset`, to the nearest quarter hour. */
function getLeadMinute(usualOnset: number, leadMin: number): number {
  return toMinuteOfDay(Math.round((usualOnset - leadMin) / 15) * 15);
}
