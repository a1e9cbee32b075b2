import { press, type ScreenState } from './steps';

const openChange = press(/^What changed/);
const decline = { scenario: 'decline' } as const;

export const CHANGE_STATES: Record<string, ScreenState> = {
  change: { options: decline, steps: [openChange] },
  'change-accept': { options: decline, steps: [openChange, press('This is my new normal')] },
};
