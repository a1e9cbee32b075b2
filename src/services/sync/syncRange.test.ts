import { listRecordings } from '@/domain/nights/recordings';
import { MINUTE_MS } from '@/domain/time';
import { readRawStorage } from '../../../tests/logic/journalContent';
import {
  createPhoneSleep,
  createRingSleep,
  createWatchNap,
  createWatchSample,
  createWatchSleep,
} from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { confirmNight } from '../correction.service';
import { updateSettings } from '../journal/journal';
import { saveManualNight, setNightExcluded } from '../nightEdit.service';

const YESTERDAY = getPastDate(1);

async function createWatchExport(nightIds) {
  return (await TestPhone.createWithNights(nightIds)).exportText();
}

function removeZone(samples) {
  return samples.map((sample) => ({ ...sample, utcOffsetMin: null }));
}

function listSourceNames({ journal: { nights } }, nightId) {
  return listRecordings(nights.getRecordedNight(nightId), nights.getRecordedTimeline(nightId)).map(
    ({ summary }) => summary.sourceName,
  );
}

test('a night at the edge of a chunk has all of its sleep, in any zone', async () => {
  const phone = new TestPhone();
  const nightIds = listRecentDates(80).slice(0, -1);
  const nightsByOffset = [];
  for (const utcOffsetMin of [-720, 840]) {
    const samples = nightIds.flatMap((id) =>
      [
        [-5, -1],
        [3, 13],
      ].map(([startHour, endHour]) => ({
        ...createWatchSleep(id)[0],
        start: Date.parse(id) + (startHour * 60 - utcOffsetMin) * MINUTE_MS,
        end: Date.parse(id) + (endHour * 60 - utcOffsetMin) * MINUTE_MS,
        utcOffsetMin,
      })),
    );
    phone.erase();
    phone.setSamples(samples);
    await phone.sync();
    nightsByOffset.push(phone.listNights().map(({ metrics }) => metrics.totalSleepMin));
  }
  expect(nightsByOffset).toEqual([Array(79).fill(840), Array(79).fill(840)]);
});

describe('samples without a zone', () => {
  test('keep the offset of a night that was first read within 2 days of waking', async () => {
    const phone = new TestPhone();
    phone.advanceDays(1);
    phone.setSamples(removeZone(createWatchSleep(TODAY)));
    await phone.sync();
    phone.clock.timeZone = 'Asia/Tokyo';
    await phone.sync();
    expect(phone.listNights()).toMatchObject([{ id: TODAY, utcOffsetMin: 0 }]);
  });

  test('take the nearest recorded offset within 2 days', async () => {
    const phone = new TestPhone();
    const createZonedSleep = (age, utcOffsetMin) =>
      createWatchSleep(getPastDate(age)).map((sample) => ({ ...sample, utcOffsetMin }));
    phone.setSamples([
      ...createZonedSleep(12, 120),
      ...removeZone(createWatchSleep(getPastDate(10))),
      ...createZonedSleep(9, 60),
    ]);
    await phone.sync();
    expect(phone.getNight(getPastDate(10)).utcOffsetMin).toBe(60);
  });

  test("take the phone's zone when the nearest recorded offset is 3 days away", async () => {
    const phone = new TestPhone();
    phone.clock.timeZone = 'Europe/Berlin';
    phone.setSamples([
      ...removeZone(createWatchSleep(getPastDate(10))),
      ...createWatchSleep(getPastDate(7)),
    ]);
    await phone.sync();
    expect(phone.getNight(getPastDate(10)).utcOffsetMin).toBe(60);
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'that were first read in %s get their home times at home',
    async (timeZone) => {
      const phone = new TestPhone();
      // Every tenth night is missing, so a night that changes its date leaves a date without a night.
      const nightIds = listRecentDates(438)
        .slice(0, -5)
        .filter((_, index) => index % 10 !== 9);
      phone.clock.timeZone = timeZone;
      phone.setSamples(removeZone(nightIds.flatMap((id) => createWatchSleep(id))));
      await phone.sync();
      phone.clock.timeZone = 'UTC';
      await phone.sync('full');
      expect(
        phone.listNights().map(({ id, metrics }) => [id, metrics.onsetMinutesFromMidnight]),
      ).toEqual(nightIds.map((id) => [id, -60]));
    },
  );
});

test('a night from another zone keeps its offset when a late upload extends it', async () => {
  const phone = new TestPhone();
  const evening = createWatchSample('core', '09 19:00', '09 22:00');
  phone.setSamples([evening]);
  await phone.sync();
  phone.setSamples([evening, createWatchSample('core', '10 01:00', '10 09:00')]);
  await phone.sync();
  expect(phone.getNight(TODAY)).toMatchObject({ utcOffsetMin: 60, wakeUtcOffsetMin: 60 });
});

describe('a night over 28 days old', () => {
  const OLD_ID = getPastDate(40);

  async function syncTwice(firstSamples, laterSamples) {
    const phone = new TestPhone();
    phone.setSamples(firstSamples);
    await phone.sync();
    phone.setSamples(laterSamples);
    await phone.sync('full');
    return phone;
  }

  test("stays a watch night after the tracker's data has left the store", async () => {
    const oldIds = listRecentDates(730).slice(0, 700);
    const phoneSamples = oldIds.flatMap((id) => createPhoneSleep(id));
    const watchSamples = oldIds.flatMap((id) => createWatchSleep(id));
    const phone = await syncTwice([...phoneSamples, ...watchSamples], phoneSamples);
    expect(phone.listNights().filter(({ source }) => source === 'watch')).toHaveLength(700);
  });

  test('stays a watch night when its source holds only time in bed', async () => {
    const inBed = { ...createPhoneSleep(OLD_ID)[0], sourceName: 'Watch', deviceType: 'watch' };
    const phone = await syncTwice([inBed, ...createWatchSleep(OLD_ID)], [inBed]);
    expect(phone.getNight(OLD_ID).source).toBe('watch');
  });

  test('is kept when only a fragment of it is left in the store', async () => {
    const [firstHour] = createWatchSleep(OLD_ID);
    const fragment = { ...firstHour, end: firstHour.start + 10 * MINUTE_MS };
    const phone = await syncTwice(createWatchSleep(OLD_ID), [fragment]);
    expect(phone.getNight(OLD_ID).metrics.totalSleepMin).toBe(480);
  });

  test.each([
    ['a phone-only night', 10],
    ['a partial night', 90],
  ])('does not become %s when %i minutes of it are left in the store', async (_, minutes) => {
    const [firstHour] = createWatchSleep(OLD_ID);
    const fragment = { ...firstHour, end: firstHour.start + minutes * MINUTE_MS };
    const phone = await syncTwice(createWatchSleep(OLD_ID), [
      fragment,
      ...createPhoneSleep(OLD_ID),
    ]);
    expect(phone.getNight(OLD_ID).metrics.totalSleepMin).toBe(480);
  });

  test('follows its source when that shortens it to another whole night', async () => {
    const phone = await syncTwice(createWatchSleep(OLD_ID), createWatchSleep(OLD_ID, 300));
    expect(phone.getNight(OLD_ID).metrics.totalSleepMin).toBe(300);
  });

  test('keeps a nap that has left the store', async () => {
    const nap = createWatchNap(`${OLD_ID}T13:00Z`);
    const phone = await syncTwice([...createPhoneSleep(OLD_ID), nap], createPhoneSleep(OLD_ID));
    expect(phone.journal.nights.getTimeline(OLD_ID).naps).toEqual([
      { start: nap.start, end: nap.end },
    ]);
  });

  test('is replaced by a richer night, and keeps its own recording beside it', async () => {
    const phone = await syncTwice(createRingSleep(OLD_ID), createWatchSleep(OLD_ID));
    expect(listSourceNames(phone, OLD_ID)).toEqual(['Watch', 'Ring']);
  });

  test('keeps the recording of another source that has left the store', async () => {
    const watchSamples = createWatchSleep(OLD_ID);
    const phone = await syncTwice([...watchSamples, ...createRingSleep(OLD_ID)], watchSamples);
    expect(listSourceNames(phone, OLD_ID)).toEqual(['Watch', 'Ring']);
  });

  test('still shows a preferred source that has left the store', async () => {
    const watchSamples = createWatchSleep(OLD_ID);
    const phone = await syncTwice([...watchSamples, ...createRingSleep(OLD_ID)], watchSamples);
    updateSettings(phone.journal, { preferredSourceName: 'Ring' });
    expect(phone.getNight(OLD_ID).sourceName).toBe('Ring');
  });

  test('with a kept recording is not written again', async () => {
    const phone = await syncTwice(createRingSleep(OLD_ID), createWatchSleep(OLD_ID));
    const { changeCount } = phone.journal.nights;
    await phone.sync('full');
    expect(phone.journal.nights.changeCount).toBe(changeCount);
  });
});

describe("an old night that a change of zone makes another date's night", () => {
  const nightId = getPastDate(40);
  const movedId = getPastDate(41);
  const samples = removeZone(createWatchSleep(nightId));

  async function createPhone() {
    const phone = new TestPhone();
    phone.setSamples(samples);
    await phone.sync();
    return phone;
  }

  /** At UTC-10 the sleep lasts from 13:00 to 21:00 of the previous date. */
  async function syncInHonolulu(phone) {
    phone.clock.timeZone = 'Pacific/Honolulu';
    phone.setSamples(samples);
    await phone.sync('full');
  }

  test('is removed', async () => {
    const phone = await createPhone();
    await syncInHonolulu(phone);
    expect(phone.listNightIds()).toEqual([movedId]);
  });

  test.each([
    ['a note', (phone) => phone.saveNote(nightId, ['Coffee'])],
    ['a correction', ({ journal, now }) => confirmNight(journal, nightId, now)],
    ['an exclusion', ({ journal, now }) => setNightExcluded(journal, nightId, true, now)],
    [
      "the user's own times",
      ({ journal, clock }) =>
        saveManualNight(journal, { nightId, bedMinute: 90, wakeMinute: 360 }, clock),
    ],
  ])('is kept when it has %s', async (_, edit) => {
    const phone = await createPhone();
    edit(phone);
    await syncInHonolulu(phone);
    expect(phone.journal.tables.nights.listIds()).toEqual([movedId, nightId]);
  });

  test('is kept when it was restored', async () => {
    const phone = new TestPhone();
    await phone.restoreText(await (await createPhone()).exportText());
    await syncInHonolulu(phone);
    expect(phone.listNightIds()).toEqual([movedId, nightId]);
  });
});

describe('deletion', () => {
  test('a night deleted from the health store is removed with its timeline and heart rate', async () => {
    const phone = await TestPhone.createWithNights([YESTERDAY, TODAY]);
    phone.setWatchNights([YESTERDAY]);
    await phone.sync();
    expect(phone.listNightIds()).toEqual([YESTERDAY]);
    expect(readRawStorage(phone)).not.toContain(`:${TODAY}`);
  });

  test('a night over 28 days old is never deleted', async () => {
    const phone = await TestPhone.createWithNights([29, 28, 0].map(getPastDate));
    phone.setWatchNights([TODAY]);
    await phone.sync('full');
    expect(phone.listNightIds()).toEqual([29, 0].map(getPastDate));
  });

  test('a note is kept when its night is deleted', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.saveNote(TODAY, ['Coffee']);
    phone.setWatchNights([]);
    await phone.sync();
    expect(phone.getNight(TODAY)).toBeUndefined();
    expect(phone.getNoteContent(TODAY)).toEqual({ tagLabels: ['Coffee'], text: '' });
  });

  test('nights from before the readable history are neither deleted nor truncated', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(5));
    phone.health.readableHistoryStart = Date.parse(getPastDate(2));
    await phone.sync();
    expect(phone.listNights().map(({ metrics }) => metrics.totalSleepMin)).toEqual(
      Array(5).fill(480),
    );
  });
});

describe('a restored night', () => {
  async function createRestoredPhone() {
    const phone = new TestPhone();
    await phone.restoreText(await createWatchExport([TODAY]));
    return phone;
  }

  test('is not deleted when the health store lacks it', async () => {
    const phone = await createRestoredPhone();
    await phone.sync();
    expect(phone.listNightIds()).toEqual([TODAY]);
  });

  test('is not replaced by a phone-only night', async () => {
    const phone = await createRestoredPhone();
    phone.setSamples(createPhoneSleep(TODAY));
    await phone.sync();
    expect(phone.getNight(TODAY).source).toBe('watch');
  });

  test('keeps its stages when the store holds only an app without stages', async () => {
    const phone = await createRestoredPhone();
    phone.setSamples(createRingSleep(TODAY));
    await phone.sync();
    expect(phone.getNight(TODAY)).toMatchObject({ hasStages: true, metrics: { deepMin: 60 } });
  });

  test('is updated by watch data and stays protected from deletion', async () => {
    const phone = await createRestoredPhone();
    phone.setSamples(createWatchSleep(TODAY, 400));
    await phone.sync();
    phone.setSamples([]);
    await phone.sync();
    expect(phone.getNight(TODAY).metrics.totalSleepMin).toBe(400);
  });

  test('is not replaced by a phone-only night of a sync that started before the restore', async () => {
    const exportText = await createWatchExport([TODAY]);
    const phone = new TestPhone();
    phone.setSamples([...createWatchSleep(YESTERDAY), ...createPhoneSleep(TODAY)]);
    const readSleep = phone.health.readSleep.bind(phone.health);
    jest.spyOn(phone.health, 'readSleep').mockImplementationOnce(async (from, to) => {
      await phone.restoreText(exportText);
      return readSleep(from, to);
    });
    await phone.sync();
    expect(phone.getNight(TODAY).source).toBe('watch');
  });
});
