import type { Aspect } from './deviations';
import type { Variants } from './variants';

export interface TipTemplate {
  /** One action, without a full stop. */
  action: string;
  /** When to act, in minutes before the usual onset, and the word that leads a clock time. */
  timing?: { preposition: 'by' | 'from' | 'around'; leadMin: number };
  /** True when the action is to go without the tag that selected the tip. */
  isAvoidance?: boolean;
}

export type TipTopic = Aspect | 'general';

export const WIND_DOWN_LEAD_MIN = 30;

function createTimedTip(
  action: string,
  preposition: 'by' | 'from' | 'around',
  leadMin: number,
): TipTemplate {
  return { action, timing: { preposition, leadMin } };
}

// No tip in this file is in two lists and each list has several, so consecutive nights never share a tip.
// No tip needs a watch.
export const NIGHT_TIPS: Record<TipTopic, Variants<TipTemplate>> = {
  duration: [
    createTimedTip('Switch off the TV and laptop', 'by', 60),
    createTimedTip('Put your phone out of reach', 'from', 60),
    createTimedTip('Wrap up chores and messages', 'by', 90),
  ],
  deep: [
    createTimedTip('Switch to caffeine-free drinks', 'from', 9 * 60),
    { action: 'Cool your bedroom a little before bed' },
    createTimedTip('Fit in a brisk 20-minute walk', 'by', 4 * 60),
  ],
  onset: [
    createTimedTip('Start winding down', 'by', WIND_DOWN_LEAD_MIN),
    createTimedTip('Dim the lights', 'from', 60),
    createTimedTip('Swap screens for a book', 'from', 45),
  ],
  awakenings: [
    createTimedTip('Have your last glass of water', 'by', 2 * 60),
    { action: 'Make your bedroom as dark as you can' },
    createTimedTip('Finish your last meal', 'by', 3 * 60),
  ],
  general: [
    { action: 'Write down tomorrow’s tasks before bed' },
    createTimedTip('Take a warm shower or bath', 'around', 90),
    { action: 'Stretch for five minutes before bed' },
    { action: 'Take ten slow breaths once the light is out' },
    { action: 'Air your bedroom before you turn in' },
  ],
};

/** For someone who sleeps in daylight, often straight after a shift. */
export const DAY_TIPS: Record<TipTopic, Variants<TipTemplate>> = {
  duration: [
    { action: 'Silence your phone and doorbell before bed' },
    { action: 'Leave errands until after you have slept' },
  ],
  deep: [
    createTimedTip('Have your last caffeine', 'by', 6 * 60),
    { action: 'Close the blinds early to keep your bedroom cool' },
  ],
  onset: [
    { action: 'Keep out of bright light in the hour before bed' },
    createTimedTip('Darken your bedroom and wind down', 'from', WIND_DOWN_LEAD_MIN),
  ],
  awakenings: [
    { action: 'Wear earplugs against daytime noise' },
    { action: 'Block out the daylight with an eye mask' },
  ],
  general: [
    { action: 'Keep your last meal before bed light' },
    { action: 'Unwind with a warm shower before bed' },
    { action: 'Take ten slow breaths once you lie down' },
  ],
};

/** The tips for a strong negative finding of each starter tag, by the tag's label. */
export const STARTER_TAG_TIPS: Record<string, Variants<TipTemplate>> = {
  Coffee: [
    createTimedTip('Have your last cup of coffee', 'by', 9 * 60),
    createTimedTip('Finish your last coffee', 'by', 9 * 60),
  ],
  'Phone in bed': [
    { action: 'Charge your phone outside the bedroom', isAvoidance: true },
    { action: 'Leave your phone across the room', isAvoidance: true },
  ],
  Alcohol: [
    { action: 'Choose alcohol-free drinks', isAvoidance: true },
    { action: 'Swap alcohol for water or herbal tea', isAvoidance: true },
  ],
  'Late meal': [
    { ...createTimedTip('Finish eating', 'by', 3 * 60), isAvoidance: true },
    { ...createTimedTip('Have your main meal', 'by', 4 * 60), isAvoidance: true },
  ],
  Exercise: [
    createTimedTip('Finish any hard exercise', 'by', 4 * 60),
    createTimedTip('Keep to gentle exercise', 'from', 4 * 60),
  ],
  Stress: [
    { action: 'Write your worries down before bed' },
    { action: 'Write down each worry, with one next step' },
  ],
};
