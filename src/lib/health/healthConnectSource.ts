import { Linking } from 'react-native';
import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  type RecordResult,
} from 'react-native-health-connect';

import type { SleepSample } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { DAY_MS } from '@/domain/time';

import { toHeartSamples, toSleepSamples } from './healthConnectSamples';
import type { HealthAccessStatus, HealthResult, HealthSource } from './types';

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

/** A read that is interrupted by backgrounding also fails with `PERMISSION_ERROR`. */
async function isConfirmedDenial(error: unknown, recordType: ReadableRecordType): Promise<boolean> {
  const isPermissionError =
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === 'PERMISSION_ERROR';
  if (!isPermissionError) return false;
  try {
    return !(await hasReadPermission(recordType));
  } catch {
    return false;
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
    const isDenied = await isConfirmedDenial(cause, recordType);
    return isDenied ? { kind: 'denied' } : { kind: 'failed', cause };
  }
}

/** Reads every page of the records that can overlap `from`..`to`. A failed page fails the read. */
function readRange<Type extends ReadableRecordType, Sample>(
  recordType: Type,
  from: number,
  to: number,
  convertRecord: (record: RecordResult<Type>) => Sample[],
): Promise<HealthResult<Sample[]>> {
  return captureResult(recordType, async () => {
    const timeRangeFilter = {
      operator: 'between',
      startTime: new Date(from - MAX_RECORD_DURATION_MS).toISOString(),
      endTime: new Date(to).toISOString(),
    } as const;
    const samplePages: Sample[][] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      samplePages.push(page.records.flatMap(convertRecord));
      // The last page's token is null or an empty string.
      pageToken = page.pageToken;
    } while (pageToken);
    return samplePages.flat();
  });
}

function readSleep(from: number, to: number): Promise<HealthResult<SleepSample[]>> {
  return readRange('SleepSession', from, to, toSleepSamples);
}

function readHeartRate(from: number, to: number): Promise<HealthResult<HeartSample[]>> {
  return readRange('HeartRate', from, to, (record) =>
    toHeartSamples(record).filter(({ time }) => time >= from && time <= to),
  );
}

async function queryEarliestSleepTime(): Promise<number | null> {
  const { records } = await readRecords('SleepSession', {
    timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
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
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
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
    requestAccess,
    getAccessStatus,
    readSleep,
    readHeartRate,
    getEarliestSleepTime: () => captureResult('SleepSession', queryEarliestSleepTime),
    // The library never reports the history permission. The last 30 days are always readable.
    getReadableHistoryStart: async () => ({ kind: 'success', value: null }),
    openAccessSettings,
    openHealthApp,
  };
}
