import { fill, openNight, openSettings, press, type ScreenState, type Step } from './steps';

const EVENING = new Date('2027-01-24T22:40:00-05:00');
const NEXT_MORNING = new Date('2027-01-25T07:10:00-05:00');
const NEXT_AFTERNOON = new Date('2027-01-25T15:00:00-05:00');

const twoSources = { scenario: 'twoSources' } as const;
const manualUser = { scenario: 'manualUser' } as const;
const openFixSheet = press(/^Fix this night, /);
const save = press(/^Save · /);
const trimOura = [
  openNight,
  openFixSheet,
  press(/^Oura/, 'radio'),
  press('From, 15 minutes later'),
  press('From, 15 minutes later'),
];

const waitForToastToClose: Step = (page) => page.clock.fastForward('00:10');

/** Sets the clock, and lets the app's minute timer notice it. */
function advanceClock(time: Date): Step {
  return async (page) => {
    await page.clock.setSystemTime(time);
    await page.clock.fastForward('01:00');
  };
}

export const NIGHT_EDIT_STATES: Record<string, ScreenState> = {
  'fix-night': {
    options: twoSources,
    steps: [...trimOura, save, waitForToastToClose, openFixSheet],
  },
  'fix-night-own-times': {
    options: twoSources,
    steps: [openNight, openFixSheet, press(/^Your own times/, 'radio')],
  },
  'preferred-source': { options: twoSources, steps: [openSettings, press(/^Health access/)] },
  'manual-sheet-error': {
    options: { scenario: 'missedLastNight' },
    steps: [press('Add a night yourself'), fill('Got up', '11:00'), save],
  },
  'manual-long-night': { options: { scenario: 'none' }, steps: [fill('Bedtime', '11:00'), save] },
  'night-manual': { options: manualUser, steps: [openNight] },
  'bedtime-in-bed': {
    options: manualUser,
    now: EVENING,
    steps: [press('Going to bed'), advanceClock(NEXT_MORNING)],
  },
  'bedtime-forgotten': {
    options: manualUser,
    now: EVENING,
    steps: [press('Going to bed'), advanceClock(NEXT_AFTERNOON)],
  },
};
