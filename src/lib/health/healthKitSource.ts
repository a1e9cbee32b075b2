import {
  AuthorizationRequestStatus,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
  type QueryOptionsWithSortOrder,
} from '@kingstinct/react-native-healthkit';
import { retry } from 'es-toolkit/function';
import { Linking } from 'react-native';

import type { HeartSample } from '@/domain/nights/heart';

import { toSleepSamples } from './healthKitSamples';
import type { HealthAccessStatus, HealthResult, HealthSource } from './types';
import { createZoneOffsetLookup } from './zoneOffsets';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const READ_AUTHORIZATION = { toRead: [SLEEP_TYPE, HEART_RATE_TYPE] } as const;
const HEALTH_APP_URL = 'x-apple-health://';

const NO_LIMIT = 0;
const OLDEST_SAMPLE_QUERY: QueryOptionsWithSortOrder = { limit: 1, ascending: true };

/** Queries fail while the phone is locked and for a moment after it is unlocked. */
const LOCKED_PHONE_RETRY = { retries: 1, delay: 1000 };

type SampleQuery<Sample> = (options: QueryOptionsWithSortOrder) => Promise<readonly Sample[]>;

const querySleep = (options: QueryOptionsWithSortOrder) =>
  retry(() => queryCategorySamples(SLEEP_TYPE, options), LOCKED_PHONE_RETRY);

const queryHeartRate = (options: QueryOptionsWithSortOrder) =>
  retry(
    () => queryQuantitySamples(HEART_RATE_TYPE, { ...options, unit: 'count/min' }),
    LOCKED_PHONE_RETRY,
  );

/** HealthKit reports refused read access as an empty store, so only a sample proves access. */
async function hasAnySample(query: SampleQuery<unknown>): Promise<boolean> {
  return (await query(OLDEST_SAMPLE_QUERY)).length > 0;
}

async function captureResult<Value>(read: () => Promise<Value>): Promise<HealthResult<Value>> {
  try {
    return { kind: 'success', value: await read() };
  } catch (cause) {
    return { kind: 'failed', cause };
  }
}

/** Reads the samples that overlap `from`..`to`. A type with no sample at all counts as denied. */
async function readRange<Sample, Value>(
  query: SampleQuery<Sample>,
  from: number,
  to: number,
  convertSamples: (samples: readonly Sample[]) => Value,
): Promise<HealthResult<Value>> {
  try {
    const filter = { date: { startDate: new Date(from), endDate: new Date(to) } };
    const samples = await query({ limit: NO_LIMIT, ascending: true, filter });
    if (samples.length === 0 && !(await hasAnySample(query))) return { kind: 'denied' };
    return { kind: 'success', value: convertSamples(samples) };
  } catch (cause) {
    return { kind: 'failed', cause };
  }
}

function readHeartRate(from: number, to: number): Promise<HealthResult<HeartSample[]>> {
  return readRange(queryHeartRate, from, to, (samples) =>
    samples
      .map(({ startDate, quantity }) => ({ time: startDate.getTime(), bpm: quantity }))
      .filter(({ time }) => time >= from && time <= to),
  );
}

async function requestAccess(): Promise<void> {
  if (isHealthDataAvailable()) await requestAuthorization(READ_AUTHORIZATION);
}

async function getAccessStatus(): Promise<HealthAccessStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization(READ_AUTHORIZATION);
  if (requestStatus === AuthorizationRequestStatus.shouldRequest) return 'notRequested';
  return (await hasAnySample(querySleep)) ? 'granted' : 'unknown';
}

async function queryEarliestSleepTime(): Promise<number | null> {
  const [oldestSample] = await querySleep(OLDEST_SAMPLE_QUERY);
  return oldestSample?.startDate.getTime() ?? null;
}

async function queryReadableHistoryStart(): Promise<number | null> {
  const datesByType = await retry(
    () => getEarliestAuthorizedSampleDates([SLEEP_TYPE]),
    LOCKED_PHONE_RETRY,
  );
  return datesByType[SLEEP_TYPE]?.getTime() ?? null;
}

export function createHealthKitSource(): HealthSource {
  const getZoneOffsetMin = createZoneOffsetLookup();
  return {
    healthStoreKind: 'healthKit',
    requestAccess,
    getAccessStatus,
    readSleep: (from, to) =>
      readRange(querySleep, from, to, (samples) => toSleepSamples(samples, getZoneOffsetMin)),
    readHeartRate,
    getEarliestSleepTime: () => captureResult(queryEarliestSleepTime),
    getReadableHistoryStart: () => captureResult(queryReadableHistoryStart),
    openAccessSettings: () => Linking.openSettings(),
    openHealthApp: () => Linking.openURL(HEALTH_APP_URL),
  };
}
