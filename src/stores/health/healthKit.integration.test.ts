import * as HealthKit from '@kingstinct/react-native-healthkit';
import { AppState } from 'react-native';
import { createHealthKitSource } from '@/lib/health/healthKitSource';
import { TODAY } from '../../../tests/logic/TestPhone';
import { createTestSession } from '../../../tests/logic/testSession';
import { getJournal } from '../session/session';
import { showError } from '../session/toasts';
import { startSync } from './sync.actions';

// The actions and the adapter run unmodified over replies in the library's shapes.
jest.mock('react-native', () => ({
  AppState: { currentState: 'active' },
  Platform: { OS: 'ios' },
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getEarliestAuthorizedSampleDates: async () => ({}),
  getRequestStatusForAuthorization: async () => 2,
  isHealthDataAvailable: () => true,
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: async () => [],
}));
jest.mock('../session/toasts', () => ({ createErrorHandler: jest.fn(), showError: jest.fn() }));

const LOCKED_ERROR = new Error('Protected health data is inaccessible');
const SLEEP_SAMPLE = {
  value: 3,
  startDate: new Date(`${TODAY}T00:00Z`),
  endDate: new Date(`${TODAY}T07:00Z`),
  sourceRevision: {
    productType: 'Watch7,1',
    source: { name: 'Apple Watch', bundleIdentifier: 'com.apple.health.7C1D0A52' },
  },
  metadata: { HKTimeZone: 'Europe/London' },
};

const querySleep = jest.mocked(HealthKit.queryCategorySamples);
let session;

async function returnToForeground() {
  AppState.currentState = 'active';
  querySleep.mockResolvedValue([SLEEP_SAMPLE]);
  await Promise.all([startSync(session, 'incremental'), jest.runAllTimersAsync()]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
  session = createTestSession(createHealthKitSource());
});

afterEach(() => jest.useRealTimers());

test('a sync that fails while the phone is locked is completed on return, without an error', async () => {
  querySleep.mockResolvedValueOnce([SLEEP_SAMPLE]).mockRejectedValue(LOCKED_ERROR);
  void startSync(session, 'incremental');
  AppState.currentState = 'background';
  await jest.runAllTimersAsync();
  await returnToForeground();
  expect(getJournal(session).nights.listNightIds()).toEqual([TODAY]);
  expect(showError).not.toHaveBeenCalled();
});

test('a read that times out just after the return is repeated, without an error', async () => {
  querySleep.mockReturnValueOnce(new Promise(() => {}));
  void startSync(session, 'incremental');
  await returnToForeground();
  expect(getJournal(session).nights.listNightIds()).toEqual([TODAY]);
  expect(showError).not.toHaveBeenCalled();
});

test('a failed access check replaces an earlier access problem', async () => {
  querySleep.mockResolvedValue([]);
  await startSync(session, 'incremental');
  querySleep.mockRejectedValue(LOCKED_ERROR);
  await Promise.all([startSync(session, 'incremental'), jest.runAllTimersAsync()]);
  expect(session.store.getState()).toMatchObject({ accessStatus: null, hasSyncFailed: true });
});
