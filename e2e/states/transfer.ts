import { pickFile } from '../fixtures';
import { press, eraseAndRestore, openSettings, small, type ScreenState } from './steps';

export const TRANSFER_STATES: Record<string, ScreenState> = {
  'settings-export': {
    options: { scenario: 'tenYears' },
    steps: [openSettings, press(/^Export JSON/)],
  },
  'restore-preview': { options: small, steps: [openSettings, eraseAndRestore] },
  'restore-refused': {
    options: small,
    steps: [
      openSettings,
      (page) => pickFile(page, 'Restore from an export', '{"version":1,"nights":['),
    ],
  },
};
