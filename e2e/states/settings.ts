import { press, fill, openSettings, openReminders, small, type ScreenState } from './steps';

export const SETTINGS_STATES: Record<string, ScreenState> = {
  settings: { steps: [openSettings] },
  'settings-reminders': {
    options: small,
    steps: [...openReminders, press('Wind down', 'switch'), fill('Wind down time', '21:00')],
  },
  'settings-reminders-denied': {
    options: { ...small, notifications: 'deny' },
    steps: [...openReminders, press('Wind down', 'switch')],
  },
  'settings-disclaimer': { options: small, steps: [openSettings, press(/^Not medical advice/)] },
  'settings-privacy': { options: small, steps: [openSettings, press(/^Privacy/)] },
  'settings-erase': { options: small, steps: [openSettings, press('Erase all data')] },
};
