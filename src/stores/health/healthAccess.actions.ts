import { HEALTH_WORDING } from './healthWording';
import { type Session } from '../session/session';
import { createErrorHandler } from '../session/toasts';
import { startSync } from './sync.actions';

async function requestHealthAccess(session: Session): Promise<void> {
  await showPermissionDialog(session);
  await startSync(session, 'refresh');
}

export async function showPermissionDialog({ adapters }: Session): Promise<void> {
  const { healthStoreName } = HEALTH_WORDING[adapters.health.healthStoreKind];
  await adapters.health
    .requestAccess()
    .catch(
      createErrorHandler(
        adapters.logger,
        'Requesting health access failed',
        `Couldn’t reach ${healthStoreName}`,
        'You can try again from Settings.',
      ),
    );
}

/** Asks for access if the user has never been asked, and otherwise opens the system's settings. */
export async function resolveAccessProblem(session: Session): Promise<void> {
  if (session.store.getState().accessStatus === 'notRequested') return requestHealthAccess(session);
  return openAccessSettings(session);
}

export async function openAccessSettings({ adapters: { health, logger } }: Session): Promise<void> {
  const { settingsPath } = HEALTH_WORDING[health.healthStoreKind];
  await health
    .openAccessSettings()
    .catch(
      createErrorHandler(
        logger,
        'Opening the access settings failed',
        'Couldn’t open Settings',
        `Go to ${settingsPath}.`,
      ),
    );
}

export async function openHealthApp({ adapters: { health, logger } }: Session): Promise<void> {
  const { healthStoreName } = HEALTH_WORDING[health.healthStoreKind];
  await health
    .openHealthApp()
    .catch(
      createErrorHandler(
        logger,
        'Opening the health app failed',
        `Couldn’t open ${healthStoreName}`,
        'You can open it from your home screen.',
      ),
    );
}
