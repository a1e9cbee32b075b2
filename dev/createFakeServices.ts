import type { Clock } from '@/lib/device/types';
import type { Services } from '@/lib/services';
import { FakeBilling } from './FakeBilling';
import { FakeDevice } from './FakeDevice';
import { FakeFileAccess } from './FakeFileAccess';
import { FakeHealthSource, type HealthData } from './FakeHealthSource';
import { FakeNotifications } from './FakeNotifications';
import { MemoryStorage } from './MemoryStorage';

export interface FakeServices<ClockType extends Clock = Clock> extends Services {
  billing: FakeBilling;
  clock: ClockType;
  device: FakeDevice;
  files: FakeFileAccess;
  health: FakeHealthSource;
  notifications: FakeNotifications;
  storage: MemoryStorage;
}

/** Returns the services of a fresh installation whose health store holds `healthData`. */
export function createFakeServices<ClockType extends Clock>(
  clock: ClockType,
  healthData?: HealthData,
): FakeServices<ClockType> {
  return {
    billing: new FakeBilling(clock),
    clock,
    device: new FakeDevice(),
    files: new FakeFileAccess(),
    health: new FakeHealthSource(healthData),
    notifications: new FakeNotifications(),
    storage: new MemoryStorage(),
  };
}
