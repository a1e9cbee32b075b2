import { DAY_MS } from '@/domain/time';
import {
  createHeartSample,
  createPhoneSleep,
  createWatchSleep,
} from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { getLastSyncTime } from './sync.service';
import { findBackfillStatus } from './syncStateRow';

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

/** Runs a sync, and returns what `getValue` gave after each `step`. */
async function recordAtStep(phone, step, getValue, mode = 'incremental') {
  const values = [];
  await phone.sync(mode, (completedStep) => {
    if (completedStep === step) values.push(getValue());
  });
  return values;
}

async function getPlannedStatus(phone, mode) {
  const getStatus = () => findBackfillStatus(phone.journal);
  const [status] = await recordAtStep(phone, 'recentNightsStored', getStatus, mode);
  return status;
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
    expect(await recordAtStep(phone, 'recentNightsStored', () => phone.listNightIds())).toEqual([
      [getPastDate(34), TODAY],
    ]);
  });

  test('reads history newest first, across empty chunks, to the earliest sample', async () => {
    const phone = createPhone();
    const oldestIds = await recordAtStep(phone, 'chunkStored', () => phone.listNightIds()[0]);
    expect([...new Set(oldestIds)]).toEqual([35, 100, 400].map(getPastDate));
  });

  test('reports a progress that increases to 1', async () => {
    const phone = createPhone();
    const getFraction = () => findBackfillStatus(phone.journal).fraction;
    const fractions = await recordAtStep(phone, 'chunkStored', getFraction);
    expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('leaves no unfinished backfill', async () => {
    const phone = createPhone();
    await phone.sync();
    expect(findBackfillStatus(phone.journal)).toBeNull();
  });

  test('resumes after a restart without reading finished history again', async () => {
    const phone = createPhone();
    failSleepRead(phone, 5);
    await phone.sync();
    phone.relaunch();
    phone.health.readSleep.mockClear();
    await phone.sync();
    const finishedTime = Date.parse(getPastDate(100));
    expect(phone.listNightIds()).toEqual(nightIds);
    expect(
      phone.health.readSleep.mock.calls.filter(
        ([from, to]) => from < finishedTime && to > finishedTime,
      ),
    ).toEqual([]);
  });

  test('still has an unfinished backfill after a failure and a restart', async () => {
    const phone = createPhone();
    failSleepRead(phone, 5);
    await phone.sync();
    phone.relaunch();
    expect(findBackfillStatus(phone.journal)).toMatchObject({ isSilent: false });
  });

  test('completes on an empty store', async () => {
    const phone = new TestPhone();
    expect(await phone.sync()).toEqual({ kind: 'completed' });
    expect(getLastSyncTime(phone.journal)).toBe(phone.now);
  });

  test('ignores a sample dated 1970', async () => {
    const phone = new TestPhone();
    const readSleep = jest.spyOn(phone.health, 'readSleep');
    phone.setWatchNights(['1970-01-02', TODAY]);
    await phone.sync();
    expect(phone.journal.nights.listNightIds()).toEqual([TODAY]);
    expect(readSleep).toHaveBeenCalledTimes(1);
  });
});

describe('the first sync after an update from storage format 1', () => {
  async function createUpdatedPhone() {
    const phone = await TestPhone.createWithNights([100, 0].map(getPastDate));
    const row = {
      lastSyncAt: phone.now,
      oldestReadNightId: getPastDate(101),
      unfinishedNightId: null,
    };
    phone.journal.tables.syncState.setRow('current', row);
    phone.relaunch();
    return phone;
  }

  test('has an unfinished backfill from the launch on', async () => {
    const { journal } = await createUpdatedPhone();
    expect(findBackfillStatus(journal)).toEqual({ fraction: 0, isSilent: false });
  });

  test('reads all history again', async () => {
    const phone = await createUpdatedPhone();
    phone.setSamples(createWatchSleep(getPastDate(100), 400));
    await phone.sync();
    expect(phone.getNight(getPastDate(100)).metrics.totalSleepMin).toBe(400);
  });

  test('removes a stored night of 1970', async () => {
    const phone = await createUpdatedPhone();
    const { nights } = phone.journal.tables;
    nights.setRow('1970-01-02', { ...nights.getRow(TODAY), id: '1970-01-02' });
    await phone.sync();
    expect(phone.journal.nights.findFirstNightId()).toBe(getPastDate(100));
  });
});

describe('a later sync', () => {
  /** Shortens each of 60 stored nights in the health store, and returns those that a sync updates. */
  async function listUpdatedIds(dayCount, mode) {
    const phone = await TestPhone.createWithNights(listRecentDates(60));
    phone.setSamples(listRecentDates(60).flatMap((id) => createWatchSleep(id, 400)));
    phone.advanceDays(dayCount);
    await phone.sync(mode);
    return phone
      .listNights()
      .filter(({ metrics }) => metrics.totalSleepMin === 400)
      .map(({ id }) => id);
  }

  test('covers the last 28 days', async () => {
    expect(await listUpdatedIds(0)).toEqual(listRecentDates(29));
  });

  test('covers no older night until 7 days after the last backfill', async () => {
    expect(await listUpdatedIds(6)).toEqual(listRecentDates(23));
  });

  test('covers all history 7 days after the last backfill', async () => {
    expect(await listUpdatedIds(7)).toEqual(listRecentDates(60));
  });

  test('covers all history in full mode', async () => {
    expect(await listUpdatedIds(0, 'full')).toEqual(listRecentDates(60));
  });

  test('resumes a full sync that failed', async () => {
    const phone = await TestPhone.createWithNights([100, 0].map(getPastDate));
    phone.setWatchNights([100, 50, 0].map(getPastDate));
    failSleepRead(phone, 1);
    await phone.sync('full');
    await phone.sync();
    expect(phone.listNightIds()).toEqual([100, 50, 0].map(getPastDate));
  });

  test('changes no night when the health store is unchanged', async () => {
    const phone = new TestPhone();
    phone.setWatchNights(listRecentDates(40), [createHeartSample(TODAY, 50)]);
    await phone.sync();
    const { changeCount } = phone.journal.nights;
    await phone.sync('full');
    expect(phone.journal.nights.changeCount).toBe(changeCount);
  });

  test('stores every night of a watch that uploads weekly, beside a phone that records daily', async () => {
    const nightIds = listRecentDates(85);
    const phone = new TestPhone();
    phone.advanceDays(-85);
    for (const index of nightIds.keys()) {
      phone.advanceDays(1);
      phone.setSamples([
        ...nightIds.slice(0, index + 1).flatMap((id) => createPhoneSleep(id)),
        ...nightIds.slice(0, index + 1 - (index % 7)).flatMap((id) => createWatchSleep(id)),
      ]);
      await phone.sync();
    }
    expect(phone.listNights().filter(({ source }) => source === 'watch')).toHaveLength(85);
  });

  test('stores a correction that arrives after four days', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(10));
    phone.setSamples(
      listRecentDates(10).flatMap((id) => createWatchSleep(id, id === getPastDate(4) ? 400 : 480)),
    );
    await phone.sync();
    expect(phone.getNight(getPastDate(4)).metrics.totalSleepMin).toBe(400);
  });

  test('stores two years that are imported before the earliest night', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(150));
    phone.setWatchNights(listRecentDates(730));
    await phone.sync();
    expect(phone.listNights()).toHaveLength(730);
  });

  test('stores the middle of a history that arrives last, within a week', async () => {
    const nightIds = listRecentDates(730);
    const phone = await TestPhone.createWithNights([
      ...nightIds.slice(0, 75),
      ...nightIds.slice(-75),
    ]);
    phone.setWatchNights(nightIds);
    phone.advanceDays(7);
    await phone.sync();
    expect(phone.listNights()).toHaveLength(730);
  });

  test('stores old nights that arrive in a store that was empty', async () => {
    const phone = await TestPhone.createWithNights([]);
    phone.setWatchNights([getPastDate(90)]);
    await phone.sync();
    expect(phone.listNightIds()).toEqual([getPastDate(90)]);
  });

  test('stores the nights that a wider grant makes readable, and completes a truncated one', async () => {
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

  test('covers the days since the last sync when it resumes a backfill months later', async () => {
    const phone = new TestPhone();
    phone.advanceDays(-90);
    phone.setWatchNights([300, 90].map(getPastDate));
    failSleepRead(phone, 3);
    await phone.sync();
    phone.advanceDays(90);
    phone.setWatchNights([300, 90, 60].map(getPastDate));
    await phone.sync();
    expect(phone.listNightIds()).toEqual([300, 90, 60].map(getPastDate));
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

describe('the backfill status', () => {
  const createPhone = () => TestPhone.createWithNights([100, 0].map(getPastDate));

  test('is null for a journal that never had access', async () => {
    const phone = new TestPhone();
    phone.health.accessStatus = 'denied';
    await phone.sync();
    expect(findBackfillStatus(phone.journal)).toBeNull();
  });

  test('is null during the weekly backfill', async () => {
    const phone = await createPhone();
    phone.advanceDays(7);
    expect(await getPlannedStatus(phone)).toBeNull();
  });

  test('shows progress in full mode', async () => {
    expect(await getPlannedStatus(await createPhone(), 'full')).toMatchObject({ isSilent: false });
  });

  test('is silent when older sleep has become readable', async () => {
    const phone = await createPhone();
    phone.setWatchNights([200, 100, 0].map(getPastDate));
    expect(await getPlannedStatus(phone)).toMatchObject({ isSilent: true });
  });

  test('is silent after months without a sync', async () => {
    const phone = await createPhone();
    phone.advanceDays(90);
    expect(await getPlannedStatus(phone)).toMatchObject({ isSilent: true });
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
  ])('treats an empty read after a revocation as no access, with %s', async (_, nightIds) => {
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

  test('aborts the signal of an abandoned read', async () => {
    jest.useFakeTimers();
    const phone = new TestPhone();
    const readSleep = jest.spyOn(phone.health, 'readSleep');
    phone.health.delayMs = 20_001;
    await Promise.all([phone.sync(), jest.runAllTimersAsync()]);
    const [[, , signal]] = readSleep.mock.calls;
    expect(signal.aborted).toBe(true);
  });

  test('does not report a TypeError as a failed write', async () => {
    const phone = new TestPhone();
    jest.spyOn(phone.health, 'readSleep').mockResolvedValue({ kind: 'success', value: [null] });
    expect(await phone.sync()).toMatchObject({
      reason: 'unexpected',
      cause: { name: 'TypeError' },
    });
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
    const eraseAtEnd = (step) => step === 'recentNightsStored' && phone.erase();
    expect(await phone.sync('incremental', eraseAtEnd)).toEqual({ kind: 'erased' });
  });
});
