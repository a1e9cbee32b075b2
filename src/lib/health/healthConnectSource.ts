import { Linking } from 'react-native';
import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  type ReadRecordsResult,
} from 'react-native-health-connect';

import type { SleepSample } from '@/domain/samples';
import { DAY_MS } from '@/domain/time';

import { assertNotAborted } from './assertNotAborted';
import { toHeartSamples, toSleepSamples } from './healthConnectSamples';
import type { HealthAccessStatus, HealthResult, HealthSource, OnHeartPage } from './types';

type ReadableRecordType = 'SleepSession' | 'HeartRate';
type Availability = 'available' | 'installRequired' | 'unavailable';

const INSTALL_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

/** A range matches records by start time, so reads begin this long before `from`. */
const MAX_RECORD_DURATION_MS = DAY_MS;

async function getAvailability(): Promise<Availability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'installRequired';
    default:
      return 'unavailable';
  }
}

/** Runs before each operation, because Health Connect can be installed while the app is open. */
async function initializeIfAvailable(): Promise<Availability> {
  const availability = await getAvailability();
  if (availability === 'available') await initialize();
  return availability;
}

function assertAvailable(availability: Availability): void {
  if (availability !== 'available') {
    throw new Error(`Health Connect availability is "${availability}", expected "available"`);
  }
}

async function hasReadPermission(recordType: ReadableRecordType): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === 'read' && permission.recordType === recordType,
  );
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

/** A read that is interrupted by backgrounding also fails with `PERMISSION_ERROR`. */
async function confirmDenial(
  permissionError: unknown,
  recordType: ReadableRecordType,
): Promise<HealthResult<never>> {
  try {
    const isGranted = await hasReadPermission(recordType);
    return isGranted ? { kind: 'failed', cause: permissionError } : { kind: 'denied' };
  } catch (cause) {
    return { kind: 'failed', cause };
  }
}

async function captureResult<Value>(
  recordType: ReadableRecordType,
  read: () => Promise<Value>,
): Promise<HealthResult<Value>> {
  try {
    assertAvailable(await initializeIfAvailable());
    return { kind: 'success', value: await read() };
  } catch (cause) {
    return isPermissionError(cause) ? confirmDenial(cause, recordType) : { kind: 'failed', cause };
  }
}

/** Reads one page of the records that can overlap `from`..`to`, newest first. */
function readPage<Type extends ReadableRecordType>(
  recordType: Type,
  from: number,
  to: number,
  pageToken: string | undefined,
): Promise<ReadRecordsResult<Type>> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(from - MAX_RECORD_DURATION_MS).toISOString(),
    endTime: new Date(to).toISOString(),
  } as const;
  return readRecords(recordType, { timeRangeFilter, ascendingOrder: false, pageToken });
}

function readSleep(
  from: number,
  to: number,
  signal: AbortSignal,
): Promise<HealthResult<SleepSample[]>> {
  return captureResult('SleepSession', async () => {
    const samplePages: SleepSample[][] = [];
    let pageToken: string | undefined;
    do {
      assertNotAborted(signal);
      const page = await readPage('SleepSession', from, to, pageToken);
      samplePages.push(page.records.flatMap(toSleepSamples));
      // The last page's token is null or an empty string.
      pageToken = page.pageToken;
    } while (pageToken);
    return samplePages.flat();
  });
}

function readHeartRate(
  from: number,
  to: number,
  signal: AbortSignal,
  onPage: OnHeartPage,
): Promise<HealthResult<void>> {
  return captureResult('HeartRate', async () => {
    let pageToken: string | undefined;
    do {
      assertNotAborted(signal);
      const page = await readPage('HeartRate', from, to, pageToken);
      onPage(page.records.flatMap(toHeartSamples).filter(({ time }) => time >= from && time <= to));
      // With a record every few seconds, the rest of the day before `from` would use up the quota.
      const hasPassedRange = page.records.some(({ endTime }) => Date.parse(endTime) < from);
      pageToken = hasPassedRange ? undefined : page.pageToken;
    } while (pageToken);
  });
}

async function queryEarliestSleepTime(from: number): Promise<number | null> {
  const { records } = await readRecords('SleepSession', {
    timeRangeFilter: { operator: 'after', startTime: new Date(from).toISOString() },
    ascendingOrder: true,
    pageSize: 1,
  });
  const [oldestSession] = records;
  return oldestSession ? Date.parse(oldestSession.startTime) : null;
}

async function requestAccess(): Promise<void> {
  if ((await initializeIfAvailable()) !== 'available') return;
  await requestPermission([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'HeartRate' },
  ]);
  // The library cannot tell whether a device has the history feature. In a request of its own, the
  // permission cannot affect the grant of sleep on a device without it.
  if (await hasReadPermission('SleepSession')) {
    await requestPermission([{ accessType: 'read', recordType: 'ReadHealthDataHistory' }]);
  }
}

/** Never returns `notRequested`: Health Connect does not distinguish it from a refusal. */
async function getAccessStatus(): Promise<HealthAccessStatus> {
  const availability = await initializeIfAvailable();
  if (availability !== 'available') return availability;
  return (await hasReadPermission('SleepSession')) ? 'granted' : 'denied';
}

async function openHealthApp(): Promise<void> {
  // Without Health Connect, the native call throws an exception that JavaScript cannot catch.
  assertAvailable(await getAvailability());
  openHealthConnectSettings();
}

async function openAccessSettings(): Promise<void> {
  if ((await getAvailability()) === 'installRequired') await Linking.openURL(INSTALL_URL);
  else await openHealthApp();
}

export function createHealthConnectSource(): HealthSource {
  return {
    healthStoreKind: 'healthConnect',
    hasReadQuota: true,
    requestAccess,
    getAccessStatus,
    readSleep,
    readHeartRate,
    getEarliestSleepTime: (from) =>
      captureResult('SleepSession', () => queryEarliestSleepTime(from)),
    // The library never reports the history permission. The last 30 days are always readable.
    getReadableHistoryStart: async () => ({ kind: 'success', value: null }),
    openAccessSettings,
    openHealthApp,
  };
}
