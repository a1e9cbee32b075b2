import type { Clock } from '@/lib/device/types';
import type { Adapters } from '@/lib/adapters';
import { FakeBilling } from './FakeBilling';
import { FakeDevice } from './FakeDevice';
import { FakeFileAccess } from './FakeFileAccess';
import { FakeHealthSource, type HealthData } from './FakeHealthSource';
import { FakeLogger } from './FakeLogger';
import { FakeNotifications } from './FakeNotifications';
import { MemoryStorage } from './MemoryStorage';

export interface FakeAdapters<ClockType extends Clock = Clock> extends Adapters {
  billing: FakeBilling;
  clock: ClockType;
  device: FakeDevice;
  files: FakeFileAccess;
  health: FakeHealthSource;
  logger: FakeLogger;
  notifications: FakeNotifications;
  storage: MemoryStorage;
}

/** Returns the adapters of a fresh installation whose health store holds `healthData`. */
export function createFakeAdapters<ClockType extends Clock>(
  clock: ClockType,
  healthData?: HealthData,
): FakeAdapters<ClockType> {
  return {
    billing: new FakeBilling(clock),
    clock,
    device: new FakeDevice(),
    files: new FakeFileAccess(),
    health: new FakeHealthSource(healthData),
    logger: new FakeLogger(),
    notifications: new FakeNotifications(),
    storage: new MemoryStorage(),
  };
}
