import type { Billing } from './billing/types';
import type { Clock, Device } from './device/types';
import type { FileAccess } from './files/types';
import type { HealthSource } from './health/types';
import type { Logger } from './logger/types';
import type { Notifications } from './notifications/types';
import type { StorageBackend } from './storage/types';

/** Everything outside the app. Each entry point builds its own set. */
export interface Adapters {
  billing: Billing;
  clock: Clock;
  device: Device;
  files: FileAccess;
  health: HealthSource;
  logger: Logger;
  notifications: Notifications;
  storage: StorageBackend;
}
