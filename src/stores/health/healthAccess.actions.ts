import { HEALTH_WORDING } from './healthWording';
import { type Session } from '../session/session';
import { createErrorHandler } from '../session/toasts';
import { clearAccessProblem, startSync } from './sync.actions';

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

/** Shows the permission dialog if it can help, and otherwise opens the system's settings. */
export async function resolveAccessProblem(session: Session): Promise<void> {
  const { accessStatus } = session.store.getState();
  if (accessStatus !== 'notRequested' && accessStatus !== 'denied')
    return openAccessSettings(session);

  await showPermissionDialog(session);
  // Health Connect reports a dismissed dialog as a denial, and shows none after two refusals.
  if (accessStatus === 'denied' && (await isAccessMissing(session)))
    return openAccessSettings(session);
  clearAccessProblem(session);
  await startSync(session, 'incremental');
}

/** After an error the answer is false, so that a sync follows and reports it. */
async function isAccessMissing({ adapters: { health, logger } }: Session): Promise<boolean> {
  try {
    return (await health.getAccessStatus()) !== 'granted';
  } catch (error) {
    logger.logError('Reading the access status failed', error);
    return false;
  }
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
