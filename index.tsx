import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { App } from '@/App';
import type { Controls } from '@/components/ui/controls';
import { NativeDateTimePicker } from '@/components/ui/forms/NativeDateTimePicker';
import { unavailableBilling } from '@/lib/billing/unavailableBilling';
import { createExpoDevice } from '@/lib/device/expoDevice';
import { systemClock } from '@/lib/device/systemClock';
import { expoFileAccess } from '@/lib/files/expoFileAccess';
import { createHealthSource } from '@/lib/health/createHealthSource';
import { consoleLogger } from '@/lib/logger/consoleLogger';
import { createExpoNotifications } from '@/lib/notifications/expoNotifications';
import type { Adapters } from '@/lib/adapters';
import { mmkvStorage } from '@/lib/storage/mmkvStorage';

const adapters: Adapters = {
  billing: unavailableBilling,
  clock: systemClock,
  device: createExpoDevice(consoleLogger),
  files: expoFileAccess,
  health: createHealthSource(),
  logger: consoleLogger,
  notifications: createExpoNotifications(),
  storage: mmkvStorage,
};

const controls: Controls = { DateTimePicker: NativeDateTimePicker, RefreshControl };

function Root(): ReactElement {
  return <App adapters={adapters} controls={controls} />;
}

registerRootComponent(Root);
