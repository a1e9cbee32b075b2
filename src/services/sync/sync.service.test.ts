import { DAY_MS } from '@/domain/time';
import { createPhoneSleep, createWatchSleep } from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { saveManualNight } from '../nightEdit.service';
import { getLastSyncTime } from './sync.service';

/** Makes the sleep read with the given 1-based number fail. */
function failSleepRead({ health }, readNumber) {
  const readSleep = health.readSleep.bind(health);
  let readCount = 0;
  jest
    .spyOn(health, 'readSleep')
    .mockImplementation(async (from, to) =>
      ++readCount === readNumber ? { kind: 'failed', cause: null } : readSleep(from, to),
    );
}

describe('the first sync', () => {
  const nightIds = [400, 100, 35, 34, 0].map(getPastDate);

  function createPhone() {
    const phone = new TestPhone();
    phone.setWatchNights(nightIds);
    return phone;
  }

  test('stores the last 35 days before it reads older history', async () => {
    const phone = createPhone();
    const idsAtProgress = [];
    await phone.sync('incremental', () => idsAtProgress.push(phone.listNightIds()));
    expect(idsAtProgress[0]).toEqual([getPastDate(34), TODAY]);
  });

  test('reads history newest first, across empty chunks, to the earliest sample', async () => {
    const phone = createPhone();
    const oldestIds = new Set();
    const outcome = await phone.sync('incremental', () => oldestIds.add(phone.listNightIds()[0]));
    expect(outcome).toEqual({ kind: 'completed' });
    expect([...oldestIds]).toEqual([34, 35, 100].map(getPastDate));
    expect(phone.listNightIds()).toEqual(nightIds);
  });

  test('reports rising progress through history', async () => {
    const percentages = [];
    await createPhone().sync('incremental', (fraction) =>
      percentages.push(Math.round(fraction * 100)),
    );
    expect(percentages).toEqual([100, 8, 17, 26, 35, 44, 53, 62, 71, 80, 89, 98]);
  });

  test('resumes after a restart without reading finished history again', async () => {
    const phone = createPhone();
    failSleepRead(phone, 11);
    await phone.sync();
    phone.relaunch();
    phone.health.readSleep.mockClear();
    await phone.sync();
    expect(phone.listNightIds()).toEqual(nightIds);
    expect(phone.health.readSleep).toHaveBeenCalledTimes(3);
  });

  test('completes on an empty store', async () => {
    const phone = new TestPhone();
    expect(await phone.sync()).toEqual({ kind: 'completed' });
    expect(getLastSyncTime(phone.journal)).toBe(phone.now);
  });
});

describe('a later sync', () => {
  async function listShortenedIds(mode, dayCount = 0) {
    const phone = await TestPhone.createWithNights(listRecentDates(40));
    phone.setSamples(listRecentDates(40).flatMap((id) => createWatchSleep(id, 400)));
    phone.advanceDays(dayCount);
    await phone.sync(mode);
    return phone
      .listNights()
      .filter(({ metrics }) => metrics.totalSleepMin === 400)
      .map(({ id }) => id);
  }

  test('covers the nights from 2 days before the last sync', async () => {
    expect(await listShortenedIds('incremental', 5)).toEqual(listRecentDates(3));
  });

  test('covers 28 days on a refresh', async () => {
    expect(await listShortenedIds('refresh')).toEqual(listRecentDates(29));
  });

  test('covers all history in full mode', async () => {
    expect(await listShortenedIds('full')).toEqual(listRecentDates(40));
  });

  test('keeps the first half of the oldest night that it covers', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(5));
    await phone.sync();
    expect(phone.listNights().map(({ metrics }) => metrics.deepMin)).toEqual([60, 60, 60, 60, 60]);
  });

  test('writes only its own state when nothing changed', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(5));
    const { writeCount } = phone.storage;
    await phone.sync('refresh');
    expect(phone.storage.writeCount - writeCount).toBe(2);
  });

  test('picks up late uploads since the newest stored night', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(10)]);
    phone.setWatchNights(listRecentDates(11));
    await phone.sync();
    expect(phone.listNightIds()).toEqual(listRecentDates(11));
  });

  test('picks up late uploads from before a manual night', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(10)]);
    saveManualNight(
      phone.journal,
      { nightId: TODAY, bedMinute: 1380, wakeMinute: 420 },
      phone.clock,
    );
    phone.setWatchNights([10, 9].map(getPastDate));
    await phone.sync();
    expect(phone.listNightIds()).toEqual([10, 9, 0].map(getPastDate));
  });

  test('picks up late uploads since an old manual night', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(70)]);
    const input = { nightId: getPastDate(60), bedMinute: 1380, wakeMinute: 420 };
    saveManualNight(phone.journal, input, phone.clock);
    phone.setWatchNights([70, 50].map(getPastDate));
    await phone.sync();
    expect(phone.listNightIds()).toEqual([70, 60, 50].map(getPastDate));
  });

  test('picks up a backfill from before the earliest night', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.setWatchNights(listRecentDates(20));
    await phone.sync();
    expect(phone.listNightIds()).toEqual(listRecentDates(20));
  });

  test('picks up a backfill of a store that was empty for months', async () => {
    const phone = new TestPhone();
    await phone.sync();
    phone.advanceDays(90);
    await phone.sync();
    phone.setWatchNights([TODAY]);
    await phone.sync();
    expect(phone.listNightIds()).toEqual([TODAY]);
  });

  test('picks up the nights that a wider grant reveals, and completes a cut one', async () => {
    const phone = new TestPhone();
    phone.setWatchNights(listRecentDates(45));
    phone.health.readableHistoryStart = Date.parse(getPastDate(30));
    await phone.sync();
    phone.health.readableHistoryStart = null;
    await phone.sync();
    expect(phone.listNights().map(({ metrics }) => metrics.totalSleepMin)).toEqual(
      Array(45).fill(480),
    );
  });

  test('covers the range of a refresh that failed', async () => {
    const phone = await TestPhone.createWithNights([20, 0].map(getPastDate));
    phone.setWatchNights([20, 10, 0].map(getPastDate));
    failSleepRead(phone, 1);
    await phone.sync('refresh');
    await phone.sync();
    expect(phone.listNightIds()).toEqual([20, 10, 0].map(getPastDate));
  });

  test('replaces a phone-only night when watch data arrives', async () => {
    const phone = new TestPhone();
    phone.setSamples(createPhoneSleep(TODAY));
    await phone.sync();
    phone.setSamples([...createPhoneSleep(TODAY), ...createWatchSleep(TODAY)]);
    await phone.sync();
    expect(phone.getNight(TODAY)).toMatchObject({
      source: 'watch',
      metrics: { timeInBedMin: 510 },
    });
  });
});

describe('a sync that cannot finish', () => {
  afterEach(() => jest.useRealTimers());

  test.each(['denied', 'unknown', 'notRequested', 'unavailable', 'installRequired'])(
    'reads nothing and keeps the nights with access %s',
    async (status) => {
      const phone = await TestPhone.createWithNights([TODAY]);
      const readSleep = jest.spyOn(phone.health, 'readSleep');
      phone.health.accessStatus = status;
      expect(await phone.sync()).toEqual({ kind: 'noAccess', status });
      expect(readSleep).not.toHaveBeenCalled();
      expect(phone.listNightIds()).toEqual([TODAY]);
    },
  );

  test('keeps the nights and the time of the last sync after a failed read', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.advanceDays(1);
    failSleepRead(phone, 1);
    expect(await phone.sync()).toMatchObject({ kind: 'failed', reason: 'read' });
    expect(phone.listNightIds()).toEqual([TODAY]);
    expect(getLastSyncTime(phone.journal)).toBe(phone.now - DAY_MS);
  });

  test('fails when the access status cannot be read', async () => {
    const phone = new TestPhone();
    jest.spyOn(phone.health, 'getAccessStatus').mockRejectedValue(new Error('native error'));
    expect(await phone.sync()).toMatchObject({ kind: 'failed', reason: 'read' });
  });

  test.each([
    ['stored nights', [TODAY]],
    ['no stored nights', []],
  ])('takes an empty read after revocation for no access, with %s', async (_, nightIds) => {
    const phone = await TestPhone.createWithNights(nightIds);
    phone.advanceDays(1);
    jest.spyOn(phone.health, 'readSleep').mockImplementation(async () => {
      phone.health.accessStatus = 'unknown';
      return { kind: 'success', value: [] };
    });
    expect(await phone.sync()).toEqual({ kind: 'noAccess', status: 'unknown' });
    expect(phone.listNightIds()).toEqual(nightIds);
    expect(getLastSyncTime(phone.journal)).toBe(phone.now - DAY_MS);
  });

  test('abandons a read after 20 seconds and discards its late result', async () => {
    jest.useFakeTimers();
    const phone = new TestPhone();
    phone.setWatchNights([TODAY]);
    phone.health.delayMs = 20_001;
    const outcome = phone.sync();
    await jest.runAllTimersAsync();
    expect(await outcome).toMatchObject({ kind: 'failed', reason: 'timeout' });
    expect(phone.listNights()).toEqual([]);
  });

  test('allows 20 seconds for each read, not for the whole sync', async () => {
    jest.useFakeTimers();
    const phone = new TestPhone();
    phone.setWatchNights([100, 0].map(getPastDate));
    phone.health.delayMs = 19_999;
    const outcome = phone.sync();
    await jest.runAllTimersAsync();
    expect(await outcome).toEqual({ kind: 'completed' });
  });

  test('writes nothing after an erase', async () => {
    const phone = new TestPhone();
    phone.setWatchNights([TODAY]);
    const outcome = phone.sync();
    phone.erase();
    const { writeCount } = phone.storage;
    expect(await outcome).toEqual({ kind: 'erased' });
    expect(phone.storage.writeCount).toBe(writeCount);
  });

  test('reports an erase that follows its last write', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    expect(await phone.sync('incremental', () => phone.erase())).toEqual({ kind: 'erased' });
  });
});
