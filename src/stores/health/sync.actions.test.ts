import { FakeHealthSource } from '../../../dev/FakeHealthSource';
import { createWatchSleep } from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TODAY } from '../../../tests/logic/TestPhone';
import { createTestSession } from '../../../tests/logic/testSession';
import { getJournal } from '../session/session';
import { startSync } from './sync.actions';
import { waitForBackfill } from './waitForBackfill';

jest.mock('react-native', () => ({ AppState: { currentState: 'active' } }));
jest.mock('../session/toasts', () => ({ createErrorHandler: jest.fn(), showError: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setNights(health, nightIds, sleepMin = 480) {
  const sleepSamples = nightIds.flatMap((id) => createWatchSleep(id, sleepMin));
  health.setData({ sleepSamples, heartSamples: [] });
}

function createSetup(nightCount) {
  const health = new FakeHealthSource();
  health.accessStatus = 'granted';
  health.heartRateIntervalMs = 300_000;
  setNights(health, listRecentDates(nightCount));
  const session = createTestSession(health);
  return { health, session, nights: getJournal(session).nights };
}

async function runSyncs(session, ...modes) {
  for (const mode of modes) void startSync(session, mode);
  await jest.runAllTimersAsync();
}

describe('a sync that is requested during another', () => {
  test('starts only after it', async () => {
    const { health, session } = createSetup(3);
    const readSleep = jest.spyOn(health, 'readSleep');
    health.delayMs = 1000;
    void startSync(session, 'incremental');
    void startSync(session, 'incremental');
    await jest.advanceTimersByTimeAsync(900);
    expect(readSleep).toHaveBeenCalledTimes(1);
  });

  test('stores what arrived during the first', async () => {
    const { health, session, nights } = createSetup(3);
    jest.spyOn(health, 'readSleep').mockResolvedValueOnce({ kind: 'success', value: [] });
    await runSyncs(session, 'incremental', 'incremental');
    expect(nights.listNightIds()).toEqual(listRecentDates(3));
  });

  test('stays a full sync when an incremental one is requested after it', async () => {
    const { health, session, nights } = createSetup(50);
    await runSyncs(session, 'incremental');
    setNights(health, listRecentDates(50), 400);
    await runSyncs(session, 'incremental', 'full', 'incremental');
    expect(nights.getNight(getPastDate(49)).metrics.totalSleepMin).toBe(400);
  });
});

test('a sync that changes nothing keeps the view, so that no query runs again', async () => {
  const { session } = createSetup(40);
  await runSyncs(session, 'incremental');
  const { view } = session.store.getState();
  await runSyncs(session, 'full');
  expect(session.store.getState().view).toBe(view);
});

describe('while heart rate is being read', () => {
  async function startHeartRatePass() {
    const setup = createSetup(20);
    const readHeartRate = setup.health.readHeartRate.bind(setup.health);
    jest.spyOn(setup.health, 'readHeartRate').mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return readHeartRate(...parameters);
    });
    void startSync(setup.session, 'incremental');
    await jest.advanceTimersByTimeAsync(500);
    return setup;
  }

  test("the view is refreshed as soon as last night's has been stored", async () => {
    const { session } = await startHeartRatePass();
    const { view } = session.store.getState();
    await jest.advanceTimersByTimeAsync(1000);
    expect(session.store.getState().view).not.toBe(view);
  });

  test('a new sync reads sleep at once', async () => {
    const { health, session, nights } = await startHeartRatePass();
    setNights(health, listRecentDates(20), 400);
    void startSync(session, 'incremental');
    await jest.advanceTimersByTimeAsync(100);
    expect(nights.getNight(TODAY).metrics.totalSleepMin).toBe(400);
  });

  test('a new sync completes the heart rate', async () => {
    const { session, nights } = await startHeartRatePass();
    await runSyncs(session, 'incremental');
    expect(nights.getNight(getPastDate(19)).metrics.hrLowBpm).toBe(50);
  });
});

describe('waitForBackfill', () => {
  async function startBackfill() {
    const setup = createSetup(80);
    setup.health.delayMs = 1000;
    void startSync(setup.session, 'incremental');
    await jest.advanceTimersByTimeAsync(1500);
    return setup;
  }

  test('resolves once all history is stored', async () => {
    const { session, nights } = await startBackfill();
    const nightCount = waitForBackfill(session).then(() => nights.listNightIds().length);
    await jest.runAllTimersAsync();
    expect(await nightCount).toBe(80);
  });

  test('resolves when the sync fails', async () => {
    const { health, session } = await startBackfill();
    const onResolved = jest.fn();
    void waitForBackfill(session).then(onResolved);
    health.isFailing = true;
    await jest.runAllTimersAsync();
    expect(onResolved).toHaveBeenCalled();
  });
});
