import { press, slideOverChart, openNight, openScore, small, type ScreenState } from './steps';

export const NIGHT_STATES: Record<string, ScreenState> = {
  night: { steps: [openNight] },
  'night-touched': { steps: [openNight, slideOverChart] },
  'night-phone-only': { options: { scenario: 'phoneOnlyNight' }, steps: [openNight] },
  'night-no-stages': { options: { scenario: 'noStages' }, steps: [openNight] },
  'night-naps': { options: { scenario: 'naps' }, steps: [openNight, press('Previous night')] },
  'night-partial': { options: { scenario: 'partialNight' }, steps: [press(/partial night$/)] },
  'score-partial': {
    options: { scenario: 'partialNight' },
    steps: [press(/partial night$/), openScore],
  },
  'night-forming': { options: { scenario: 'threeNights' }, steps: [openNight] },
  'night-extreme': { options: { scenario: 'extremeNight' }, steps: [openNight] },
  'night-excluded': { options: small, steps: [openNight, press('Leave this night out', 'switch')] },
};
