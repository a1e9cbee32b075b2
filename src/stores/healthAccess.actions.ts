import { HEALTH_WORDING } from './healthWording';
import { type Session } from './session';
import { showError } from './toasts';
import { startSync } from './sync.actions';

async function requestHealthAccess(session: Session): Promise<void> {
  await showPermissionDialog(session);
  await startSync(session, 'refresh');
}

export async function showPermissionDialog({ services }: Session): Promise<void> {
  const { storeName } = HEALTH_WORDING[services.health.storeKind];
  await services.health
    .requestAccess()
    .catch(() => showError(`Couldn’t reach ${storeName}`, 'You can try again from Settings.'));
}

/** Asks for access if the user has never been asked, and otherwise opens the system's settings. */
export async function resolveAccessProblem(session: Session): Promise<void> {
  if (session.store.getState().accessStatus === 'notRequested') return requestHealthAccess(session);
  return openAccessSettings(session);
}

export async function openAccessSettings({ services: { health } }: Session): Promise<void> {
  const { settingsPath } = HEALTH_WORDING[health.storeKind];
  await health
    .openAccessSettings()
    .catch(() => showError('Couldn’t open Settings', `Go to ${settingsPath}.`));
}

export async function openHealthApp({ services: { health } }: Session): Promise<void> {
  const { storeName } = HEALTH_WORDING[health.storeKind];
  await health
    .openHealthApp()
    .catch(() => showError(`Couldn’t open ${storeName}`, 'You can open it from your home screen.'));
}
