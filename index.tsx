import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { App } from '@/App';
import type { Controls } from '@/components/controls';
import { NativeDateTimePicker } from '@/components/forms/NativeDateTimePicker';
import { unavailableBilling } from '@/lib/billing/unavailableBilling';
import { expoDevice } from '@/lib/device/expoDevice';
import { systemClock } from '@/lib/device/systemClock';
import { expoFileAccess } from '@/lib/files/expoFileAccess';
import { createHealthSource } from '@/lib/health/createHealthSource';
import { createExpoNotifications } from '@/lib/notifications/expoNotifications';
import type { Services } from '@/lib/services';
import { mmkvStorage } from '@/lib/storage/mmkvStorage';

const services: Services = {
  billing: unavailableBilling,
  clock: systemClock,
  device: expoDevice,
  files: expoFileAccess,
  health: createHealthSource(),
  notifications: createExpoNotifications(),
  storage: mmkvStorage,
};

const controls: Controls = { DateTimePicker: NativeDateTimePicker, RefreshControl };

function Root(): ReactElement {
  return <App services={services} controls={controls} />;
}

registerRootComponent(Root);
