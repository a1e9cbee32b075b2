import { readRawStorage } from '../../../tests/logic/journalContent';
import {
  createHeartSample,
  createPhoneSleep,
  createWatchSample,
  createWatchSleep,
} from '../../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';

const YESTERDAY = getPastDate(1);

async function createWatchExport(nightIds) {
  return (await TestPhone.createWithNights(nightIds)).exportText();
}

test('a night from another zone keeps its offset when a late upload extends it', async () => {
  const phone = new TestPhone();
  const evening = createWatchSample('core', '09 19:00', '09 22:00');
  phone.setSamples([evening]);
  await phone.sync();
  phone.setSamples([evening, createWatchSample('core', '10 01:00', '10 09:00')]);
  await phone.sync();
  expect(phone.getNight(TODAY)).toMatchObject({ utcOffsetMin: 60, wakeUtcOffsetMin: 60 });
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

  test('a note outlives its night', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.saveNote(TODAY, ['Coffee']);
    phone.setWatchNights([]);
    await phone.sync();
    expect(phone.getNight(TODAY)).toBeUndefined();
    expect(phone.getNoteContent(TODAY)).toEqual({ tagLabels: ['Coffee'], text: '' });
  });

  test('nights from before the readable history are neither deleted nor cut', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(5));
    phone.health.readableHistoryStart = Date.parse(getPastDate(2));
    await phone.sync('refresh');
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
    await phone.sync('refresh');
    expect(phone.listNightIds()).toEqual([TODAY]);
  });

  test('is not replaced by a phone-only night', async () => {
    const phone = await createRestoredPhone();
    phone.setSamples(createPhoneSleep(TODAY));
    await phone.sync();
    expect(phone.getNight(TODAY).source).toBe('watch');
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
    jest.spyOn(phone.health, 'readHeartRate').mockImplementationOnce(async () => {
      await phone.restoreText(exportText);
      return { kind: 'success', value: [] };
    });
    await phone.sync();
    expect(phone.getNight(TODAY).source).toBe('watch');
  });
});

describe('heart rate', () => {
  async function createPhoneWithHeartRate() {
    const phone = new TestPhone();
    phone.setWatchNights([TODAY], [createHeartSample(TODAY, 48)]);
    await phone.sync();
    return phone;
  }

  test('is stored with its night', async () => {
    const phone = await createPhoneWithHeartRate();
    expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(48);
    expect(phone.journal.nights.getHeartSamples(TODAY)).toEqual([createHeartSample(TODAY, 48)]);
  });

  test('that is refused neither fails the sync nor wipes stored samples', async () => {
    const phone = await createPhoneWithHeartRate();
    phone.health.isHeartRateDenied = true;
    phone.setSamples(createWatchSleep(TODAY, 400));
    expect(await phone.sync()).toEqual({ kind: 'completed' });
    expect(phone.getNight(TODAY).metrics).toMatchObject({ totalSleepMin: 400, hrLowBpm: 48 });
  });

  test('that fails still lets last night be stored after a long absence', async () => {
    const phone = new TestPhone();
    phone.advanceDays(-90);
    await phone.sync();
    phone.advanceDays(90);
    phone.setWatchNights([80, 0].map(getPastDate));
    jest.spyOn(phone.health, 'readHeartRate').mockResolvedValue({ kind: 'failed', cause: null });
    expect(await phone.sync()).toMatchObject({ kind: 'failed', reason: 'read' });
    expect(phone.listNightIds()).toEqual([TODAY]);
  });

  test('that failed for late uploads is read by the next sync', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(10)]);
    phone.setWatchNights(listRecentDates(11), [createHeartSample(getPastDate(8), 48)]);
    jest
      .spyOn(phone.health, 'readHeartRate')
      .mockResolvedValueOnce({ kind: 'failed', cause: null });
    await phone.sync();
    await phone.sync();
    expect(phone.getNight(getPastDate(8)).metrics.hrLowBpm).toBe(48);
  });
});
