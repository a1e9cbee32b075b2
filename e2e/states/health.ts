import { press, openSettings, small, type ScreenState } from './steps';

export const HEALTH_STATES: Record<string, ScreenState> = {
  'settings-health': { options: small, steps: [openSettings, press(/^Health access/)] },
  'settings-health-denied': {
    options: { health: 'deny' },
    steps: [openSettings, press(/^Health access/)],
  },
};
