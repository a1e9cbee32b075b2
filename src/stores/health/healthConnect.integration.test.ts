import { AppState, NativeModules } from 'react-native';
import { createHealthConnectSource } from '@/lib/health/healthConnectSource';
import { TODAY } from '../../../tests/logic/TestPhone';
import { createTestSession } from '../../../tests/logic/testSession';
import { getJournal } from '../session/session';
import { showError } from '../session/toasts';
import { resolveAccessProblem } from './healthAccess.actions';
import { startSync } from './sync.actions';

// The actions, the adapter and the library's JavaScript run unmodified over its Kotlin module's replies.
jest.mock('react-native', () => ({
  AppState: { currentState: 'active' },
  Platform: { select: (options) => options.android },
  NativeModules: {
    HealthConnect: {
      getGrantedPermissions: jest.fn(),
      getSdkStatus: async () => 3,
      initialize: async () => true,
      openHealthConnectSettings: jest.fn(),
      readRecords: jest.fn(),
      requestPermission: jest.fn(),
    },
  },
}));
jest.mock('../session/toasts', () => ({ createErrorHandler: jest.fn(), showError: jest.fn() }));

const PERMISSIONS = [
  { accessType: 'read', recordType: 'SleepSession' },
  { accessType: 'read', recordType: 'HeartRate' },
];
const BACKGROUND_ERROR = Object.assign(new Error('Must be in foreground to read'), {
  code: 'PERMISSION_ERROR',
});
const SLEEP_SESSION = {
  startTime: `${TODAY}T00:00:00Z`,
  endTime: `${TODAY}T07:00:00Z`,
  startZoneOffset: { id: 'Z', totalSeconds: 0 },
  stages: [],
  metadata: { dataOrigin: 'com.ouraring.oura', device: null, recordingMethod: 2 },
};

const nativeModule = NativeModules.HealthConnect;

function answerReads() {
  nativeModule.readRecords.mockImplementation(async (recordType) => ({
    records: recordType === 'SleepSession' ? [SLEEP_SESSION] : [],
    pageToken: '',
  }));
}

async function launchApp(grantedPermissions) {
  nativeModule.getGrantedPermissions.mockResolvedValue(grantedPermissions);
  const session = createTestSession(createHealthConnectSource());
  await startSync(session, 'incremental');
  return session;
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  answerReads();
});

describe('after a dismissed dialog', () => {
  function allowInDialog() {
    nativeModule.requestPermission.mockImplementation(async () => {
      nativeModule.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
      return PERMISSIONS;
    });
  }

  test('the app asks again, and reads the nights without opening the settings', async () => {
    const session = await launchApp([]);
    allowInDialog();
    await resolveAccessProblem(session);
    expect(getJournal(session).nights.listNightIds()).toEqual([TODAY]);
    expect(nativeModule.openHealthConnectSettings).not.toHaveBeenCalled();
  });

  test('the app opens the settings when the request grants nothing', async () => {
    const session = await launchApp([]);
    nativeModule.requestPermission.mockResolvedValue([]);
    await resolveAccessProblem(session);
    expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('a grant followed by a failed read is no longer a denial', async () => {
    const session = await launchApp([]);
    allowInDialog();
    nativeModule.readRecords.mockRejectedValue(new Error('Binder transaction failed'));
    await resolveAccessProblem(session);
    expect(session.store.getState()).toMatchObject({ accessStatus: null, hasSyncFailed: true });
  });
});

test('a read that fails in the background is completed on return, without an error', async () => {
  AppState.currentState = 'background';
  nativeModule.readRecords.mockRejectedValue(BACKGROUND_ERROR);
  const session = await launchApp(PERMISSIONS);
  AppState.currentState = 'active';
  answerReads();
  await startSync(session, 'incremental');
  expect(getJournal(session).nights.listNightIds()).toEqual([TODAY]);
  expect(showError).not.toHaveBeenCalled();
});

test('a read that fails in the foreground shows an error', async () => {
  nativeModule.readRecords.mockRejectedValue(BACKGROUND_ERROR);
  await launchApp(PERMISSIONS);
  expect(showError).toHaveBeenCalledWith('Couldn’t read Health Connect', expect.any(String));
});
