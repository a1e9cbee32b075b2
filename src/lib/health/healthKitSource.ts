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
import type { SleepSample } from '@/domain/samples';

import { assertNotAborted } from './assertNotAborted';
import { toSleepSamples } from './healthKitSamples';
import type { HealthAccessStatus, HealthResult, HealthSource, OnHeartPage } from './types';
import { createZoneOffsetLookup, type ZoneOffsetLookup } from './zoneOffsets';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const READ_AUTHORIZATION = { toRead: [SLEEP_TYPE, HEART_RATE_TYPE] } as const;
const HEALTH_APP_URL = 'x-apple-health://';

const NO_LIMIT = 0;
const HEART_RATE_PAGE_SIZE = 1000;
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

/** Turns an empty read into a denial when `query` finds no sample at any time. */
async function confirmAccess<Value>(
  result: HealthResult<Value>,
  query: SampleQuery<unknown>,
): Promise<HealthResult<Value>> {
  const check = await captureResult(() => hasAnySample(query));
  if (check.kind !== 'success') return check;
  return check.value ? result : { kind: 'denied' };
}

async function readSleep(
  from: number,
  to: number,
  getZoneOffsetMin: ZoneOffsetLookup,
): Promise<HealthResult<SleepSample[]>> {
  const filter = { date: { startDate: new Date(from), endDate: new Date(to) } };
  const result = await captureResult(async () =>
    toSleepSamples(
      await querySleep({ limit: NO_LIMIT, ascending: true, filter }),
      getZoneOffsetMin,
    ),
  );
  const isEmpty = result.kind === 'success' && result.value.length === 0;
  return isEmpty ? confirmAccess(result, querySleep) : result;
}

/** HealthKit has no paging, so each query continues from the last start time of the previous one. */
async function readHeartRate(
  from: number,
  to: number,
  signal: AbortSignal,
  onPage: OnHeartPage,
): Promise<HealthResult<void>> {
  let sampleCount = 0;
  const result = await captureResult(async () => {
    let pageStart: number | null = from;
    while (pageStart !== null) {
      assertNotAborted(signal);
      const page = await queryHeartRatePage(pageStart, to);
      onPage(page);
      sampleCount += page.length;
      const lastOfFullPage = page[HEART_RATE_PAGE_SIZE - 1];
      pageStart = lastOfFullPage ? Math.max(lastOfFullPage.time, pageStart + 1) : null;
    }
  });
  const isEmpty = result.kind === 'success' && sampleCount === 0;
  return isEmpty ? confirmAccess(result, queryHeartRate) : result;
}

async function queryHeartRatePage(from: number, to: number): Promise<HeartSample[]> {
  const date = { startDate: new Date(from), endDate: new Date(to), strictStartDate: true };
  const samples = await queryHeartRate({
    limit: HEART_RATE_PAGE_SIZE,
    ascending: true,
    filter: { date },
  });
  return samples.map(({ startDate, quantity }) => ({ time: startDate.getTime(), bpm: quantity }));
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

async function queryEarliestSleepTime(from: number): Promise<number | null> {
  const filter = { date: { startDate: new Date(from), strictStartDate: true } };
  const [oldestSample] = await querySleep({ ...OLDEST_SAMPLE_QUERY, filter });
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
    hasReadQuota: false,
    requestAccess,
    getAccessStatus,
    readSleep: (from, to) => readSleep(from, to, getZoneOffsetMin),
    readHeartRate,
    getEarliestSleepTime: (from) => captureResult(() => queryEarliestSleepTime(from)),
    getReadableHistoryStart: () => captureResult(queryReadableHistoryStart),
    openAccessSettings: () => Linking.openSettings(),
    openHealthApp: () => Linking.openURL(HEALTH_APP_URL),
  };
}
