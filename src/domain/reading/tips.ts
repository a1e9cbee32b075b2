import type { TagFinding } from '../findings';
import { formatClockTime } from '../format';
import type { MetricField } from '../metrics';
import { toMinuteOfDay } from '../time';
import type { Aspect, AspectComparison } from './deviations';
import type { PhraseContext } from './phrases';
import { pickVariant, type Variants } from './variants';

const WIND_DOWN_LEAD_MIN = 30;

export interface TipTrial {
  tagLabel: string;
  metric: MetricField;
}

/** What "Try it" starts. */
export interface TipExperiment {
  /** The action, such as "No coffee after 2:00 PM". */
  label: string;
  /** The metric that the action aims at. */
  metric: MetricField;
  /** A night that carries this tag counts as a night without the action. */
  avoidedTagId: string | null;
}

export interface Tip {
  text: string;
  experiment: TipExperiment | null;
}

/** Formats the time that lies `leadMin` before the user's usual sleep onset. */
type FormatLeadTime = (leadMin: number) => string;

interface TipTemplate extends TipTrial {
  write: (formatLeadTime: FormatLeadTime) => string;
}

type Situation = Aspect | 'good' | 'ordinary';

// No tip is in two lists and each list has several, so consecutive nights never share a tip.
// Phone-only nights reach `duration`, `onset`, `good` and `ordinary`, which therefore need no watch.
const TIPS: Record<Situation, Variants<TipTemplate>> = {
  duration: [
    {
      write: (before) => `Be in bed with the lights out by ${before(30)}.`,
      tagLabel: 'Early lights out',
      metric: 'totalSleepMin',
    },
    {
      write: (before) => `Charge your phone out of reach from ${before(60)}.`,
      tagLabel: 'Phone out of reach',
      metric: 'totalSleepMin',
    },
    {
      write: (before) => `Wrap up chores and messages by ${before(90)}.`,
      tagLabel: 'Clear evening',
      metric: 'totalSleepMin',
    },
  ],
  deep: [
    {
      write: (before) => `Have your last coffee or tea by ${before(9 * 60)}.`,
      tagLabel: 'Early caffeine cutoff',
      metric: 'deepMin',
    },
    {
      write: () => 'Cool your bedroom a little before you turn in.',
      tagLabel: 'Cool bedroom',
      metric: 'deepMin',
    },
    {
      write: (before) => `Take a brisk 20-minute walk before ${before(4 * 60)}.`,
      tagLabel: 'Brisk walk',
      metric: 'deepMin',
    },
  ],
  onset: [
    {
      write: (before) => `Start winding down by ${before(WIND_DOWN_LEAD_MIN)}.`,
      tagLabel: 'Wound down',
      metric: 'onsetMinutesFromMidnight',
    },
    {
      write: (before) => `Dim the lights from ${before(60)}.`,
      tagLabel: 'Dim lights',
      metric: 'onsetMinutesFromMidnight',
    },
    {
      write: (before) => `Swap screens for a book at ${before(45)}.`,
      tagLabel: 'Book before bed',
      metric: 'onsetMinutesFromMidnight',
    },
  ],
  awakenings: [
    {
      write: (before) => `Have your last big drink by ${before(2 * 60)}.`,
      tagLabel: 'No late drinks',
      metric: 'awakenings',
    },
    {
      write: () => 'Make your bedroom as dark and quiet as you can.',
      tagLabel: 'Dark, quiet room',
      metric: 'awakenings',
    },
    {
      write: (before) => `Finish your last meal by ${before(3 * 60)}.`,
      tagLabel: 'Early dinner',
      metric: 'awakenings',
    },
  ],
  good: [
    {
      write: () => 'Repeat whatever you did in your last hour before bed.',
      tagLabel: 'Same routine',
      metric: 'totalSleepMin',
    },
    {
      write: (before) => `Keep it going: be in bed by ${before(15)} at the latest.`,
      tagLabel: 'In bed on time',
      metric: 'onsetMinutesFromMidnight',
    },
    {
      write: () => 'Take five slow minutes to stretch before bed.',
      tagLabel: 'Stretched',
      metric: 'totalSleepMin',
    },
  ],
  ordinary: [
    {
      write: (before) => `Set a reminder to start getting ready at ${before(45)}.`,
      tagLabel: 'Ready on time',
      metric: 'onsetMinutesFromMidnight',
    },
    {
      write: () => 'Write down tomorrow’s to-dos before you turn in.',
      tagLabel: 'To-do list',
      metric: 'onsetMinutesFromMidnight',
    },
    {
      write: (before) => `Take a warm shower or bath around ${before(90)}.`,
      tagLabel: 'Warm shower',
      metric: 'totalSleepMin',
    },
  ],
};

const FORMING_WATCH_TIPS: Variants<string> = [
  'Wear your watch to bed again.',
  'Charge your watch this evening, so it lasts the night.',
];

const FORMING_PHONE_TIPS: Variants<string> = [
  'Go to bed when you normally would.',
  'Keep your evening as it normally is.',
];

export function selectFormingTip({ night }: PhraseContext): Tip {
  const tips = night.source === 'watch' ? FORMING_WATCH_TIPS : FORMING_PHONE_TIPS;
  return { text: pickVariant(tips, night.id), experiment: null };
}

export function createFindingTip({ tagId, tagLabel, metric }: TagFinding): Tip {
  return {
    text: `If you can, steer clear of “${tagLabel}” today.`,
    experiment: { label: `No ${tagLabel}`, metric, avoidedTagId: tagId },
  };
}

/** Returns a tip on the largest negative one of the ranked `deviations`, or a general one. */
export function selectDeviationTip(
  deviations: readonly AspectComparison[],
  usualOnset: number,
  { night, locale }: PhraseContext,
): Tip {
  const generalSituation = deviations.length > 0 ? 'good' : 'ordinary';
  const situation = deviations.find(({ tone }) => tone === 'negative')?.aspect ?? generalSituation;
  const { write, tagLabel, metric } = pickVariant(TIPS[situation], night.id);
  const text = write((leadMin) => formatClockTime(getLeadMinute(usualOnset, leadMin), locale));
  return { text, experiment: { label: tagLabel, metric, avoidedTagId: null } };
}

/** Returns the minute of the day at which to start winding down. */
export function getWindDownMinute(usualOnset: number): number {
  return getLeadMinute(usualOnset, WIND_DOWN_LEAD_MIN);
}

/** Returns the minute of the day `leadMin` before `usualOnset`, to the nearest quarter hour. */
function getLeadMinute(usualOnset: number, leadMin: number): number {
  return toMinuteOfDay(Math.round((usualOnset - leadMin) / 15) * 15);
}
