import {
  press,
  fill,
  openSettings,
  openReminders,
  small,
  waitForText,
  type ScreenState,
} from './steps';

const openDiary = [openSettings, press(/^Sleep diary/)];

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
  'settings-terms': { options: small, steps: [openSettings, press('Terms of use')] },
  'settings-trial': { options: { ...small, plan: 'trial' }, steps: [openSettings] },
  'settings-export-saved': {
    options: small,
    steps: [openSettings, press(/^Export JSON/), waitForText('Did you save the export?')],
  },
  diary: { options: { scenario: 'naps' }, steps: openDiary },
  'diary-custom': {
    options: { scenario: 'nightWorker' },
    steps: [...openDiary, press('28 nights', 'radio'), press('Custom', 'radio')],
  },
  'diary-empty': { options: { scenario: 'none' }, steps: openDiary },
  'settings-erase': { options: small, steps: [openSettings, press('Erase all data')] },
};
