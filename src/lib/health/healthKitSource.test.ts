import * as HealthKit from '@kingstinct/react-native-healthkit';
import { range } from 'es-toolkit/math';
import { Linking } from 'react-native';

import type { SleepSample } from '@/domain/samples';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import type { HealthKitSleepSample } from './healthKitSamples';
import { createHealthKitSource } from './healthKitSource';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: { openSettings: jest.fn(), openURL: jest.fn() },
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const SYSTEM_BUNDLE_ID = 'com.apple.health.7C1D0A52-3B4E-4F60-9A81-5D2E6F708192';
const FROM = Date.parse('2025-01-09T22:00:00Z');
const TO = FROM + 8 * HOUR_MS;
const SIGNAL = new AbortController().signal;
const LOCKED_ERROR = new Error('Protected health data is inaccessible');

const healthKit = jest.mocked(HealthKit);
const source = createHealthKitSource();

function createRevision(productType: string | undefined, bundleIdentifier: string, name = 'Watch') {
  return { source: { name, bundleIdentifier }, operatingSystemVersion: '11.2.0', productType };
}

function createBaseSample(identifier: string, start: number, end: number) {
  return {
    uuid: '0B6F5C1E-8A47-4D39-B2F0-1C9E7A3D5B64',
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    startDate: new Date(start),
    endDate: new Date(end),
    hasUndeterminedDuration: false,
    sourceRevision: createRevision('Watch7,1', SYSTEM_BUNDLE_ID, 'Apple Watch'),
    metadata: {},
  };
}

function createSleepSample(overrides: Partial<HealthKitSleepSample> = {}): HealthKitSleepSample {
  return {
    ...createBaseSample(SLEEP_TYPE, FROM, FROM + HOUR_MS),
    categoryType: SLEEP_TYPE,
    value: 3,
    metadata: { HKTimeZone: 'Europe/Prague' },
    ...overrides,
  };
}

function createHeartSample(time: number, quantity: number) {
  return {
    ...createBaseSample(HEART_RATE_TYPE, time, time),
    quantityType: HEART_RATE_TYPE,
    quantity,
    unit: 'count/min',
  } as const;
}

async function readConvertedSamples(
  overrides: Partial<HealthKitSleepSample>,
): Promise<SleepSample[]> {
  healthKit.queryCategorySamples.mockResolvedValue([createSleepSample(overrides)]);
  const result = await source.readSleep(FROM, TO, SIGNAL);
  if (result.kind !== 'success') throw new Error(`readSleep returned "${result.kind}"`);
  return result.value;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.unnecessary,
  );
  healthKit.queryCategorySamples.mockResolvedValue([]);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
});

afterEach(() => jest.useRealTimers());

describe('requestAccess', () => {
  test('requests read access only, for sleep and heart rate', async () => {
    await source.requestAccess();

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [SLEEP_TYPE, HEART_RATE_TYPE],
    });
  });

  test('requests nothing on a device without HealthKit', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);
    await source.requestAccess();

    expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('getAccessStatus', () => {
  test('is unavailable on a device without HealthKit', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await source.getAccessStatus()).toBe('unavailable');
  });

  test('is notRequested before the dialog has been shown', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(
      HealthKit.AuthorizationRequestStatus.shouldRequest,
    );

    expect(await source.getAccessStatus()).toBe('notRequested');
  });

  test('is granted when a sleep sample is readable', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([createSleepSample()]);

    expect(await source.getAccessStatus()).toBe('granted');
  });

  test('is unknown when the store appears empty, as it does after a refusal', async () => {
    expect(await source.getAccessStatus()).toBe('unknown');
  });

  test('rejects when the phone stays locked', async () => {
    healthKit.queryCategorySamples.mockRejectedValue(LOCKED_ERROR);

    await Promise.all([
      expect(source.getAccessStatus()).rejects.toBe(LOCKED_ERROR),
      jest.runAllTimersAsync(),
    ]);
  });
});

describe('readSleep', () => {
  test('queries the range without a limit', async () => {
    await source.readSleep(FROM, TO, SIGNAL);

    expect(healthKit.queryCategorySamples).toHaveBeenCalledWith(SLEEP_TYPE, {
      limit: 0,
      ascending: true,
      filter: { date: { startDate: new Date(FROM), endDate: new Date(TO) } },
    });
  });

  test("converts a watch's sample", async () => {
    expect(await readConvertedSamples({})).toEqual([
      {
        stage: 'core',
        start: FROM,
        end: FROM + HOUR_MS,
        sourceName: 'Apple Watch',
        deviceType: 'watch',
        utcOffsetMin: 60,
      },
    ]);
  });

  test.each([
    [0, 'inBed'],
    [1, 'asleepUnspecified'],
    [2, 'awake'],
    [3, 'core'],
    [4, 'deep'],
    [5, 'rem'],
  ])('maps value %i to %s', async (value, stage) => {
    expect(await readConvertedSamples({ value })).toMatchObject([{ stage }]);
  });

  test.each([6, -1])('drops the unknown value %i', async (value) => {
    expect(await readConvertedSamples({ value })).toEqual([]);
  });

  test.each([
    ["a watch app's sample", 'Watch6,2', 'com.example.sleep.watchkitapp', 'watch'],
    ["the iPhone's sample", 'iPhone16,1', SYSTEM_BUNDLE_ID, 'phone'],
    ['a manual entry in Health', 'iPhone16,1', 'com.apple.Health', 'phone'],
    ["a ring's sample", 'iPhone16,1', 'com.ouraring.oura', 'unknown'],
    ['a sample without a product type', undefined, SYSTEM_BUNDLE_ID, 'unknown'],
  ])('classifies the device of %s', async (_, productType, bundleIdentifier, deviceType) => {
    const sourceRevision = createRevision(productType, bundleIdentifier);

    expect(await readConvertedSamples({ sourceRevision })).toMatchObject([{ deviceType }]);
  });

  test.each<Record<string, string>>([{}, { HKTimeZone: 'Nowhere/Invalid' }])(
    'has no offset for metadata %j',
    async (metadata) => {
      expect(await readConvertedSamples({ metadata })).toMatchObject([{ utcOffsetMin: null }]);
    },
  );

  test('succeeds for an empty range when other sleep is readable', async () => {
    healthKit.queryCategorySamples
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([createSleepSample()]);

    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({ kind: 'success', value: [] });
  });

  test('is denied when no sleep is readable at all', async () => {
    expect(await source.readSleep(FROM, TO, SIGNAL)).toEqual({ kind: 'denied' });
  });

  test('retries 1 s after a locked-phone error', async () => {
    healthKit.queryCategorySamples
      .mockRejectedValueOnce(LOCKED_ERROR)
      .mockResolvedValueOnce([createSleepSample()]);
    const result = source.readSleep(FROM, TO, SIGNAL);

    await jest.advanceTimersByTimeAsync(999);
    expect(healthKit.queryCategorySamples).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(await result).toMatchObject({ kind: 'success', value: [{ stage: 'core' }] });
  });

  test('fails after one retry when the phone stays locked', async () => {
    healthKit.queryCategorySamples.mockRejectedValue(LOCKED_ERROR);
    const result = source.readSleep(FROM, TO, SIGNAL);
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ kind: 'failed', cause: LOCKED_ERROR });
    expect(healthKit.queryCategorySamples).toHaveBeenCalledTimes(2);
  });
});

describe('readHeartRate', () => {
  /** Answers queries as HealthKit does for a store with one sample every second from `FROM`. */
  function storeSamples(count: number): void {
    const samples = range(count).map((index) => createHeartSample(FROM + index * 1000, 52.5));
    healthKit.queryQuantitySamples.mockImplementation(async (_, { filter, limit }) =>
      samples
        .filter(({ startDate }) => startDate >= (filter?.date?.startDate ?? 0))
        .slice(0, limit),
    );
  }

  test('queries the samples that start within the range, in beats per minute', async () => {
    await source.readHeartRate(FROM, TO, SIGNAL, jest.fn());

    expect(healthKit.queryQuantitySamples).toHaveBeenCalledWith(
      HEART_RATE_TYPE,
      expect.objectContaining({
        unit: 'count/min',
        filter: {
          date: { startDate: new Date(FROM), endDate: new Date(TO), strictStartDate: true },
        },
      }),
    );
  });

  test('converts a sample', async () => {
    const onPage = jest.fn();
    storeSamples(1);
    await source.readHeartRate(FROM, TO, SIGNAL, onPage);

    expect(onPage.mock.calls).toEqual([[[{ time: FROM, bpm: 52.5 }]]]);
  });

  test('delivers every sample, in pages of at most 1,000', async () => {
    const pages: { time: number }[][] = [];
    storeSamples(2500);
    await source.readHeartRate(FROM, TO, SIGNAL, (page) => pages.push(page));

    expect(new Set(pages.flat().map(({ time }) => time)).size).toBe(2500);
    expect(Math.max(...pages.map(({ length }) => length))).toBe(1000);
  });

  test('requests no further page after an abort', async () => {
    const controller = new AbortController();
    storeSamples(2500);
    await source.readHeartRate(FROM, TO, controller.signal, () => controller.abort());

    expect(healthKit.queryQuantitySamples).toHaveBeenCalledTimes(1);
  });

  test('is denied while sleep stays granted when only heart rate is refused', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([createSleepSample()]);

    expect(await source.readHeartRate(FROM, TO, SIGNAL, jest.fn())).toEqual({ kind: 'denied' });
    expect(await source.getAccessStatus()).toBe('granted');
  });

  test('retries after a locked-phone error', async () => {
    healthKit.queryQuantitySamples
      .mockRejectedValueOnce(LOCKED_ERROR)
      .mockResolvedValueOnce([createHeartSample(FROM, 50)]);
    const result = source.readHeartRate(FROM, TO, SIGNAL, jest.fn());
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ kind: 'success' });
  });
});

describe('getEarliestSleepTime', () => {
  test('returns the start of the oldest sample', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([createSleepSample()]);

    expect(await source.getEarliestSleepTime(FROM - DAY_MS)).toEqual({
      kind: 'success',
      value: FROM,
    });
    expect(healthKit.queryCategorySamples).toHaveBeenCalledWith(SLEEP_TYPE, {
      limit: 1,
      ascending: true,
      filter: { date: { startDate: new Date(FROM - DAY_MS), strictStartDate: true } },
    });
  });

  test('returns null for an empty store', async () => {
    expect(await source.getEarliestSleepTime(FROM - DAY_MS)).toEqual({
      kind: 'success',
      value: null,
    });
  });

  test('fails without rejecting when the phone stays locked', async () => {
    healthKit.queryCategorySamples.mockRejectedValue(LOCKED_ERROR);
    const result = source.getEarliestSleepTime(FROM - DAY_MS);
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ kind: 'failed', cause: LOCKED_ERROR });
  });
});

describe('getReadableHistoryStart', () => {
  test('returns the bound when the user granted recent history only', async () => {
    const bound = FROM - 30 * DAY_MS;
    healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({ [SLEEP_TYPE]: new Date(bound) });

    expect(await source.getReadableHistoryStart()).toEqual({ kind: 'success', value: bound });
  });

  test('returns null when the user granted all history', async () => {
    healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({});

    expect(await source.getReadableHistoryStart()).toEqual({ kind: 'success', value: null });
  });
});

test('openAccessSettings opens Settings', async () => {
  await source.openAccessSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('openHealthApp opens Health', async () => {
  await source.openHealthApp();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
