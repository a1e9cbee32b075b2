import type { Settings } from '@/domain/settings';
import { commitChange } from './commitChange';
import { eraseJournal, updateSettings } from '@/services/journal/journal';
import { createStarterTags } from '@/services/tag.service';
import { refreshEntitlement } from '../billing/billing.actions';
import { scheduleReminders } from '../reminders/reminder.actions';
import { createInitialState, getJournal, refreshClock, refreshView } from './session';
import type { Session } from './session';
import { startSync } from '../health/sync.actions';
import { showPermissionDialog } from '../health/healthAccess.actions';
import { showError } from './toasts';

export function handleLaunch(session: Session): void {
  try {
    session.adapters.files.deleteExpiredFiles();
  } catch (error) {
    session.adapters.logger.logError('Deleting expired files failed', error);
  }
  void scheduleReminders(session);
  handleForeground(session);
}

export function handleForeground(session: Session): void {
  followTimeZone(session);
  refreshClock(session);
  if (!session.store.getState().settings.onboarded) return;
  void startSync(session, 'incremental');
  void refreshEntitlement(session);
}

export function handleMinuteTick(session: Session): void {
  followTimeZone(session);
  if (refreshClock(session)) void startSync(session, 'incremental');
}

function followTimeZone(session: Session): void {
  if (!session.adapters.clock.refreshTimeZone()) return;
  refreshView(session);
  // Android schedules a daily reminder as an instant, which stays in the previous zone.
  void scheduleReminders(session);
}

/** Leads to Today whatever the user answers in the permission dialog. */
export async function finishOnboarding(session: Session): Promise<void> {
  await showPermissionDialog(session);
  commitChange(session, (journal, now) => {
    createStarterTags(journal, now);
    updateSettings(journal, { onboarded: true });
  });
  handleForeground(session);
}

export function setTheme(session: Session, theme: Settings['theme']): void {
  commitChange(session, (journal) => updateSettings(journal, { theme }));
}

export async function eraseAllData(session: Session): Promise<void> {
  const { adapters, store } = session;
  try {
    adapters.files.deleteTemporaryFiles();
    store.setState(createInitialState(adapters, eraseJournal(getJournal(session))));
  } catch (error) {
    adapters.logger.logError('Erasing the journal failed', error);
    showError('Couldn’t erase your data', 'Your journal is unchanged. Please try again.');
  }
  await scheduleReminders(session);
}
