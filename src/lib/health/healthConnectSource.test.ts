import { isEqual } from 'es-toolkit/predicate';
import { Linking, NativeModules } from 'react-native';

import type { SleepSample } from '@/domain/samples';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createHealthConnectSource } from './healthConnectSource';

// The library's JavaScript runs unmodified. The replies below have the shapes that its Kotlin
// module writes, including the nulls and fields that its types omit.
jest.mock('react-native', () => ({
  Platform: { select: (options: { android?: unknown }) => options.android },
  Linking: { openURL: jest.fn() },
  NativeModules: {
    HealthConnect: {
      getGrantedPermissions: jest.fn(),
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      openHealthConnectSettings: jest.fn(),
      readRecords: jest.fn(),
      requestPermission: jest.fn(),
    },
  },
}));

const FROM = Date.parse('2025-01-09T22:00:00Z');
const TO = FROM + 8 * HOUR_MS;
const SDK_STATUS = { unavailable: 1, updateRequired: 2, available: 3 };
const DEVICE = {
  watch: { type: 1, manufacturer: 'Samsung', model: 'SM-R930' },
  phone: { type: 2, manufacturer: 'Google', model: 'Pixel 8' },
  ring: { type: 4, manufacturer: null, model: null },
};
const SIGNAL = new AbortController().signal;
const MANUAL_ENTRY = 3;
const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' };
const READ_HEART_RATE = { accessType: 'read', recordType: 'HeartRate' };
const READ_HISTORY = { accessType: 'read', recordType: 'ReadHealthDataHistory' };
const PERMISSION_ERROR = Object.assign(new Error('Caller lacks permission'), {
  code: 'PERMISSION_ERROR',
});
const QUOTA_ERROR = Object.assign(new Error('API call quota exceeded'), {
  code: 'SERVICE_UNAVAILABLE',
});

const nativeModule = NativeModules.HealthConnect;
const source = createHealthConnectSource();

const toIsoString = (time: number) => new Date(time).toISOString();

interface SessionOptions {
  stageValues?: number[];
  device?: object | null;
  recordingMethod?: number;
  startZoneOffset?: object | null;
}

function createMetadata({ device = DEVICE.watch, recordingMethod = 2 }: SessionOptions = {}) {
  return {
    id: '5f0c8f0e-6a2d-4b7e-9c13-2e8d4a6b7c90',
    clientRecordId: null,
    clientRecordVersion: 0,
    dataOrigin: 'com.sec.android.app.shealth',
    lastModifiedTime: toIsoString(TO),
    device,
    recordingMethod,
  };
}

/** Creates a session over `FROM`..`TO` with one hour for each of `stageValues`. */
function createSession(options: SessionOptions = {}) {
  const { stageValues = [], startZoneOffset = { id: '+05:30', totalSeconds: 19800 } } = options;
  return {
    startTime: toIsoString(FROM),
    endTime: toIsoString(TO),
    startZoneOffset,
    endZoneOffset: startZoneOffset,
    title: null,
    notes: null,
    stages: stageValues.map((stage, index) => ({
      startTime: toIsoString(FROM + index * HOUR_MS),
      endTime: toIsoString(FROM + (index + 1) * HOUR_MS),
      stage,
    })),
    metadata: createMetadata(options),
  };
}

function createHeartRateRecord(times: number[]) {
  return {
    startTime: toIsoString(Math.min(...times)),
    endTime: toIsoString(Math.max(...times)),
    startZoneOffset: null,
    endZoneOffset: null,
    samples: times.map((time) => ({ time: toIsoString(time), beatsPerMinute: 55 })),
    metadata: createMetadata(),
  };
}

function addPage(records: object[], pageToken: string | null = null): void {
  nativeModule.readRecords.mockResolvedValueOnce({ records, pageToken });
}

async function readSleepSamples(): Promise<SleepSample[]> {
  const result = await source.readSleep(FROM, TO, SIGNAL);
  if (result.kind !== 'success') throw new Error(`readSleep returned "${result.kind}"`);
  return result.value;
}

function readSession(options: SessionOptions): Promise<SleepSample[]> {
  addPage([createSession(options)]);
  return readSleepSamples();
}

async function readStages(options: SessionOptions): Promise<string[]> {
  return (await readSession(options)).map(({ stage }) => stage);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.available);
  nativeModule.initialize.mockResolvedValue(true);
  nativeModule.getGrantedPermissions.mockResolvedValue([READ_SLEEP, READ_HEART_RATE]);
});

describe('requestAccess', () => {
  test('requests history only after sleep and heart rate have been answered', async () => {
    await source.requestAccess();

    expect(nativeModule.requestPermission.mock.calls).toEqual([
      [[READ_SLEEP, READ_HEART_RATE]],
      [[READ_HISTORY]],
    ]);
  });

  test('does not request history when sleep is refused', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([]);
    await source.requestAccess();

    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('obtains sleep on a device that grants nothing of a request with history', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([]);
    nativeModule.requestPermission.mockImplementation(async (permissions: object[]) => {
      if (permissions.some((permission) => isEqual(permission, READ_HISTORY))) return [];
      nativeModule.getGrantedPermissions.mockResolvedValue(permissions);
      return permissions;
    });
    await source.requestAccess();

    expect(await source.getAccessStatus()).toBe('granted');
  });

  test('requests nothing when Health Connect is not installed', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.updateRequired);
    await source.requestAccess();

    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });
});

describe('getAccessStatus', () => {
  test.each([
    [SDK_STATUS.unavailable, 'unavailable'],
    [SDK_STATUS.updateRequired, 'installRequired'],
  ])('maps SDK status %i to %s without initializing', async (sdkStatus, expectedStatus) => {
    nativeModule.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await source.getAccessStatus()).toBe(expectedStatus);
    expect(nativeModule.initialize).not.toHaveBeenCalled();
  });

  test.each([
    ['sleep and heart rate', 'granted', [READ_SLEEP, READ_HEART_RATE]],
    ['sleep only', 'granted', [READ_SLEEP]],
    ['heart rate only', 'denied', [READ_HEART_RATE]],
    ['writing sleep only', 'denied', [{ ...READ_SLEEP, accessType: 'write' }]],
    ['nothing', 'denied', []],
  ])('with permission for %s is %s', async (_, expectedStatus, permissions) => {
    nativeModule.getGrantedPermissions.mockResolvedValue(permissions);

    expect(await source.getAccessStatus()).toBe(expectedStatus);
  });

  test('detects an installation made while the app is open', async () => {
    nativeModule.getSdkStatus.mockResolvedValueOnce(SDK_STATUS.updateRequired);
    await source.getAccessStatus();

    expect(await source.getAccessStatus()).toBe('granted');
  });
});

describe('readSleep conversion', () => {
  test('converts a session to in-bed, unspecified-asleep and stage samples', async () => {
    const origin = { sourceName: 'Samsung Health', deviceType: 'watch', utcOffsetMin: 330 };

    expect(await readSession({ stageValues: [5] })).toEqual([
      { ...origin, stage: 'inBed', start: FROM, end: TO },
      { ...origin, stage: 'asleepUnspecified', start: FROM, end: TO },
      { ...origin, stage: 'deep', start: FROM, end: FROM + HOUR_MS },
    ]);
  });

  test.each([
    [1, 'awake'],
    [2, 'asleepUnspecified'],
    [3, 'awake'],
    [4, 'core'],
    [5, 'deep'],
    [6, 'rem'],
    [7, 'awake'],
  ])('maps stage %i to %s', async (value, stage) => {
    expect(await readStages({ stageValues: [value] })).toEqual([
      'inBed',
      'asleepUnspecified',
      stage,
    ]);
  });

  test.each([0, 8])('drops the unknown stage %i', async (value) => {
    expect(await readStages({ stageValues: [value] })).toEqual(['inBed', 'asleepUnspecified']);
  });

  test.each([
    ['a watch', DEVICE.watch],
    ['an unreported device', null],
  ])('counts a session without stages from %s as sleep', async (_, device) => {
    expect(await readStages({ device })).toEqual(['inBed', 'asleepUnspecified']);
  });

  test("counts a phone's session without stages as in-bed only", async () => {
    expect(await readSession({ device: DEVICE.phone })).toMatchObject([
      { stage: 'inBed', deviceType: 'phone' },
    ]);
  });

  test('counts a manual session without stages as in-bed only', async () => {
    expect(await readStages({ device: null, recordingMethod: MANUAL_ENTRY })).toEqual(['inBed']);
  });

  test.each([
    ['a phone', DEVICE.phone],
    ['a ring', DEVICE.ring],
    ['an unreported device', null],
  ])('classifies a session with stages from %s as unknown', async (_, device) => {
    const samples = await readSession({ device, stageValues: [4] });

    expect(samples.map(({ deviceType }) => deviceType)).toEqual(['unknown', 'unknown', 'unknown']);
  });

  test.each([
    [null, null],
    [{ id: 'Z', totalSeconds: 0 }, 0],
    [{ id: '-08:00', totalSeconds: -28800 }, -480],
  ])('maps the zone %j to offset %p', async (startZoneOffset, utcOffsetMin) => {
    const [sample] = await readSession({ startZoneOffset });

    expect(sample).toMatchObject({ utcOffsetMin });
  });
});

describe('readSleep queries', () => {
  test('initializes the client, without which the module rejects a read', async () => {
    nativeModule.readRecords.mockRejectedValue(
      new Error('Health Connect client is not initialized'),
    );
    nativeModule.initialize.mockImplementation(async () => addPage([createSession()]));

    expect(await source.readSleep(FROM, TO, SIGNAL)).toMatchObject({ kind: 'success' });
  });

  test('starts a day early, to include a session that began before the range', async () => {
    await readSession({});

    expect(nativeModule.readRecords).toHaveBeenCalledWith('SleepSession', {
      timeRangeFilter: {
        operator: 'between',
        startTime: toIsoString(FROM - DAY_MS),
        endTime: toIsoString(TO),
      },
      ascendingOrder: false,
    });
  });

  test.each(['', null])('follows page tokens until the token is %p', async (lastToken) => {
    addPage([createSession({ device: DEVICE.phone })], 'page-2');
    addPage([], 'page-3');
    addPage([createSession({ device: DEVICE.phone })], lastToken);

    expect(await readSleepSamples()).toHaveLength(2);
    expect(nativeModule.readRecords.mock.calls).toMatchObject([
      ['SleepSession', { pageToken: undefined }],
      ['SleepSession', { pageToken: 'page-2' }],
      ['SleepSession', { pageToken: 'page-3' }],
    ]);
  });

  test('requests no further page after an abort', async () => {
    const controller = new AbortController();
    nativeModule.readRecords.mockImplementation(async () => {
      controller.abort();
      return { records: [createSession()], pageToken: 'page-2' };
    });

    expect(await source.readSleep(FROM, TO, controller.signal)).toMatchObject({ kind: 'failed' });
    expect(nativeModule.readRecords).toHaveBeenCalledTimes(1);
  });

  test('fails as a whole when a later page fails', async () => {
    addPage([createSession()], 'page-2');
    nativeModule.readRecords.mockRejectedValueOnce(QUOTA_ERROR);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({
      kind: 'failed',
      cause: QUOTA_ERROR,
    });
  });

  test('is denied when the permission has been revoked', async () => {
    nativeModule.readRecords.mockRejectedValue(PERMISSION_ERROR);
    nativeModule.getGrantedPermissions.mockResolvedValue([]);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({ kind: 'denied' });
  });

  test('fails when a permission error occurs while the permission is granted', async () => {
    nativeModule.readRecords.mockRejectedValue(PERMISSION_ERROR);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({
      kind: 'failed',
      cause: PERMISSION_ERROR,
    });
  });

  test('fails when a permission error cannot be confirmed', async () => {
    nativeModule.readRecords.mockRejectedValue(PERMISSION_ERROR);
    nativeModule.getGrantedPermissions.mockRejectedValue(QUOTA_ERROR);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({
      kind: 'failed',
      cause: QUOTA_ERROR,
    });
  });

  test('fails without reading when Health Connect is not installed', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.updateRequired);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toMatchObject({ kind: 'failed' });
    expect(nativeModule.readRecords).not.toHaveBeenCalled();
  });
});

describe('readHeartRate', () => {
  async function readPages() {
    const onPage = jest.fn();
    await source.readHeartRate(FROM, TO, SIGNAL, onPage);
    return onPage.mock.calls.map(([samples]) => samples);
  }

  test('delivers the samples of each page that are within the range', async () => {
    addPage([createHeartRateRecord([TO - 1, TO + 1])], 'page-2');
    addPage([createHeartRateRecord([FROM - 1, FROM])], '');

    expect(await readPages()).toEqual([[{ time: TO - 1, bpm: 55 }], [{ time: FROM, bpm: 55 }]]);
  });

  test('requests no further page after a record that ends before the range', async () => {
    addPage([createHeartRateRecord([FROM]), createHeartRateRecord([FROM - 5000])], 'page-2');
    await readPages();

    expect(nativeModule.readRecords).toHaveBeenCalledTimes(1);
  });

  test('requests no further page after an abort', async () => {
    const controller = new AbortController();
    addPage([createHeartRateRecord([TO])], 'page-2');
    await source.readHeartRate(FROM, TO, controller.signal, () => controller.abort());

    expect(nativeModule.readRecords).toHaveBeenCalledTimes(1);
  });

  test('is denied when only heart rate is refused', async () => {
    nativeModule.readRecords.mockRejectedValue(PERMISSION_ERROR);
    nativeModule.getGrantedPermissions.mockResolvedValue([READ_SLEEP]);

    expect(await source.readHeartRate(FROM, TO, SIGNAL, jest.fn())).toEqual({ kind: 'denied' });
  });
});

describe('getEarliestSleepTime', () => {
  test('returns the start of the oldest session, from one record', async () => {
    addPage([createSession()], 'page-2');

    expect(await source.getEarliestSleepTime(FROM - DAY_MS)).toEqual({
      kind: 'success',
      value: FROM,
    });
    expect(nativeModule.readRecords.mock.calls).toMatchObject([
      [
        'SleepSession',
        {
          timeRangeFilter: { startTime: toIsoString(FROM - DAY_MS) },
          ascendingOrder: true,
          pageSize: 1,
        },
      ],
    ]);
  });

  test('returns null for an empty store', async () => {
    addPage([]);

    expect(await source.getEarliestSleepTime(FROM - DAY_MS)).toEqual({
      kind: 'success',
      value: null,
    });
  });
});

test('getReadableHistoryStart reports no known limit', async () => {
  expect(await source.getReadableHistoryStart()).toEqual({ kind: 'success', value: null });
});

describe('opening Health Connect', () => {
  test.each(['openAccessSettings', 'openHealthApp'] as const)(
    '%s opens its settings',
    async (methodName) => {
      await source[methodName]();

      expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('openAccessSettings opens the store listing when it is missing or out of date', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.updateRequired);
    await source.openAccessSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('market://details?id=com.google.android.apps.healthdata'),
    );
  });

  test.each(['openAccessSettings', 'openHealthApp'] as const)(
    '%s rejects without a native call when it is unavailable',
    async (methodName) => {
      nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.unavailable);

      await expect(source[methodName]()).rejects.toThrow('unavailable');
      expect(nativeModule.openHealthConnectSettings).not.toHaveBeenCalled();
    },
  );
});
