import { CHANGE_STATES } from './change';
import { HEALTH_STATES } from './health';
import { NIGHT_STATES } from './night';
import { NIGHT_EDIT_STATES } from './nightEdits';
import { NOTES_STATES } from './notes';
import { ONBOARDING_STATES } from './onboarding';
import { REPORTS_STATES } from './reports';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';
import { TRANSFER_STATES } from './transfer';
import { TRENDS_STATES } from './trends';

/** Every screen in every state, by the name of its screenshot. */
export const STATES = {
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...NIGHT_STATES,
  ...NIGHT_EDIT_STATES,
  ...NOTES_STATES,
  ...CHANGE_STATES,
  ...TRENDS_STATES,
  ...REPORTS_STATES,
  ...HEALTH_STATES,
  ...TRANSFER_STATES,
  ...SETTINGS_STATES,
};
