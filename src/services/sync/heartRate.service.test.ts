import { DAY_MS, HOUR_MS } from '@/domain/time';
import { createHeartSample, createWatchSleep } from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { syncHeartRate } from './heartRate.service';
import { syncSleep } from './sync.service';

const QUOTA_FAILURE = { kind: 'failed', cause: new Error('API call quota exceeded') };

/** Returns a phone whose store holds `count` nights with heart rate every 5 minutes. */
function createPhone(count) {
  const phone = new TestPhone();
  phone.setWatchNights(listRecentDates(count));
  phone.health.heartRateIntervalMs = 300_000;
  return phone;
}

function listIdsWithHeartRate(phone) {
  return phone
    .listNights()
    .filter(({ metrics }) => metrics.hrLowBpm !== null)
    .map(({ id }) => id);
}

/** Runs a sync, and returns the wake dates of the intervals that it read heart rate for. */
async function listReadDates(phone) {
  const readHeartRate = jest.spyOn(phone.health, 'readHeartRate');
  await phone.sync();
  const dates = readHeartRate.mock.calls.map(([, to]) => new Date(to).toISOString().slice(0, 10));
  readHeartRate.mockRestore();
  return dates;
}

afterEach(() => jest.useRealTimers());

test('heart rate is stored with its night', async () => {
  const phone = new TestPhone();
  phone.setWatchNights([TODAY], [createHeartSample(TODAY, 48)]);
  await phone.sync();
  expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(48);
  expect(phone.journal.nights.getHeartSamples(TODAY)).toEqual([createHeartSample(TODAY, 48)]);
});

test('each read covers the sleep of one night, newest first', async () => {
  const phone = createPhone(2);
  const readHeartRate = jest.spyOn(phone.health, 'readHeartRate');
  await phone.sync();
  const midnight = Date.parse(TODAY);
  expect(readHeartRate.mock.calls.map(([from, to]) => [from, to])).toEqual([
    [midnight - HOUR_MS, midnight + 7 * HOUR_MS],
    [midnight - DAY_MS - HOUR_MS, midnight - DAY_MS + 7 * HOUR_MS],
  ]);
});

test('a year with heart rate every 5 seconds gets all of its nights and their heart rate', async () => {
  const phone = createPhone(365);
  phone.health.heartRateIntervalMs = 5000;
  jest.useFakeTimers();
  await Promise.all([phone.sync(), jest.runAllTimersAsync()]);
  expect(listIdsWithHeartRate(phone)).toHaveLength(365);
});

test('heart rate every second is reduced to the lowest sample of each 5 minutes', async () => {
  const phone = createPhone(1);
  phone.health.heartRateIntervalMs = 1000;
  await phone.sync();
  const samples = phone.journal.nights.getHeartSamples(TODAY);
  // The sample at the final wake is alone in its 5 minutes.
  expect(samples.slice(0, -1).map(({ bpm }) => bpm)).toEqual(Array(96).fill(50));
});

test('heart rate that is granted later is added to every night', async () => {
  const phone = createPhone(730);
  phone.health.isHeartRateDenied = true;
  await phone.sync();
  phone.relaunch();
  phone.health.isHeartRateDenied = false;
  await phone.sync();
  expect(listIdsWithHeartRate(phone)).toHaveLength(730);
});

describe('a later sync', () => {
  test('reads only the nights that changed', async () => {
    const phone = createPhone(5);
    await phone.sync();
    phone.setSamples(
      listRecentDates(5).flatMap((id) => createWatchSleep(id, id === getPastDate(3) ? 490 : 480)),
    );
    expect(await listReadDates(phone)).toEqual([getPastDate(3)]);
  });

  test("completes last night's heart rate when the watch uploads the rest", async () => {
    const phone = new TestPhone();
    const laterSample = { time: Date.parse(`${TODAY}T06:45Z`), bpm: 45 };
    phone.setWatchNights([TODAY], [createHeartSample(TODAY, 55)]);
    await phone.sync();
    phone.setWatchNights([TODAY], [createHeartSample(TODAY, 55), laterSample]);
    await phone.sync();
    expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(45);
  });

  describe('of nights without heart rate', () => {
    const nightIds = [60, 10].map(getPastDate);

    async function createSyncedPhone() {
      const phone = new TestPhone();
      phone.setWatchNights(nightIds, [createHeartSample(TODAY, 50)]);
      await phone.sync();
      return phone;
    }

    test('reads only the recent ones', async () => {
      expect(await listReadDates(await createSyncedPhone())).toEqual([getPastDate(10)]);
    });

    test('reads the old ones with a backfill', async () => {
      const phone = await createSyncedPhone();
      phone.advanceDays(7);
      expect(await listReadDates(phone)).toEqual([10, 60].map(getPastDate));
    });
  });

  test('keeps the stored samples of a changed night when heart rate is refused', async () => {
    const phone = createPhone(1);
    await phone.sync();
    phone.health.isHeartRateDenied = true;
    phone.setSamples(createWatchSleep(TODAY, 400));
    await phone.sync();
    expect(phone.getNight(TODAY).metrics).toMatchObject({ totalSleepMin: 400, hrLowBpm: 50 });
  });

  test('keeps the stored samples that have left the store', async () => {
    const phone = new TestPhone();
    phone.setWatchNights([TODAY], [createHeartSample(TODAY, 48)]);
    await phone.sync();
    phone.setSamples(createWatchSleep(TODAY, 500), [
      { time: Date.parse(`${TODAY}T07:10Z`), bpm: 60 },
    ]);
    await phone.sync();
    expect(phone.journal.nights.getHeartSamples(TODAY).map(({ bpm }) => bpm)).toEqual([48, 60]);
  });
});

describe('with a read quota', () => {
  function createQuotaPhone() {
    const phone = createPhone(100);
    phone.health.healthStoreKind = 'healthConnect';
    return phone;
  }

  test('one sync reads the newest 45 nights', async () => {
    const phone = createQuotaPhone();
    await phone.sync();
    expect(listIdsWithHeartRate(phone)).toEqual(listRecentDates(45));
  });

  test('the next sync continues with older nights', async () => {
    const phone = createQuotaPhone();
    await phone.sync();
    await phone.sync();
    expect(listIdsWithHeartRate(phone)).toEqual(listRecentDates(90));
  });
});

describe('a failed read', () => {
  test('leaves the sync completed with all history', async () => {
    const phone = createPhone(80);
    jest.spyOn(phone.health, 'readHeartRate').mockResolvedValue(QUOTA_FAILURE);
    expect(await phone.sync()).toEqual({ kind: 'completed' });
    expect(phone.listNights()).toHaveLength(80);
  });

  test('is logged with its cause', async () => {
    const phone = createPhone(1);
    jest.spyOn(phone.health, 'readHeartRate').mockResolvedValue(QUOTA_FAILURE);
    await phone.sync();
    expect(phone.logger.entries).toMatchObject([{ cause: { cause: QUOTA_FAILURE.cause } }]);
  });

  test('of an old night that changed is repeated by the next sync', async () => {
    const phone = createPhone(50);
    await phone.sync();
    phone.setSamples(
      listRecentDates(50).flatMap((id) => createWatchSleep(id, id === getPastDate(40) ? 490 : 480)),
    );
    const readHeartRate = jest
      .spyOn(phone.health, 'readHeartRate')
      .mockResolvedValue(QUOTA_FAILURE);
    await phone.sync('full');
    readHeartRate.mockRestore();
    expect(await listReadDates(phone)).toEqual([getPastDate(40)]);
  });
});

test('a read is aborted after 20 seconds, and the sync completes', async () => {
  jest.useFakeTimers();
  const phone = createPhone(1);
  const readHeartRate = jest
    .spyOn(phone.health, 'readHeartRate')
    .mockReturnValue(new Promise(() => {}));
  const [outcome] = await Promise.all([phone.sync(), jest.runAllTimersAsync()]);
  const [[, , signal]] = readHeartRate.mock.calls;
  expect(outcome).toEqual({ kind: 'completed' });
  expect(signal.aborted).toBe(true);
});

test('an abort stops the pass before the next night is stored', async () => {
  const phone = createPhone(3);
  const controller = new AbortController();
  await syncSleep(phone, 'incremental', () => {});
  await syncHeartRate(phone, controller.signal, () => controller.abort());
  expect(listIdsWithHeartRate(phone)).toEqual([TODAY]);
});
