import { chooseSource } from '../../tests/logic/createCorrectedPhone';
import {
  createPhoneSample,
  createRingSample,
  createWatchSample,
  createWatchSleep,
  parseTime,
} from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { confirmNight, listSourceNames, undoCorrection } from './correction.service';
import { updateSettings } from './journal/journal';
import { getNightReview } from './night.service';
import { deleteManualNight, saveManualNight } from './nightEdit.service';

const WATCH = [
  createWatchSample('deep', '09 23:00', '10 00:00'),
  createWatchSample('awake', '10 00:00', '10 00:10'),
  createWatchSample('core', '10 00:10', '10 04:00'),
  createWatchSample('rem', '10 04:00', '10 05:00'),
];
const RING = [createRingSample('asleepUnspecified', '09 23:00', '10 07:00')];
const FRAGMENT = [createWatchSample('core', '09 23:00', '10 00:10')];
const PHONE = [createPhoneSample('inBed', '09 22:30', '10 07:30')];
const HEART = [
  { time: parseTime('09 23:30'), bpm: 50 },
  { time: parseTime('10 03:00'), bpm: 55 },
  { time: parseTime('10 06:00'), bpm: 45 },
];

async function syncSamples(samples, phone = new TestPhone()) {
  phone.setSamples(samples, HEART);
  await phone.sync();
  return phone;
}

function enterOwnTimes({ journal, clock }) {
  saveManualNight(journal, { nightId: TODAY, bedMinute: 90, wakeMinute: 360 }, clock);
}

function getNight(phone) {
  const night = phone.getNight(TODAY);
  return { ...night, ...night.metrics };
}

describe('a chosen source', () => {
  async function createPhone() {
    const phone = await syncSamples([...WATCH, ...RING, ...PHONE]);
    chooseSource(phone, TODAY, 'Ring');
    return phone;
  }
  const ringNight = { sourceName: 'Ring', isCorrected: true, totalSleepMin: 480, hrLowBpm: 45 };

  test('decides the metrics, with the lowest heart rate of its own sleep', async () => {
    expect(getNight(await createPhone())).toMatchObject({ ...ringNight, deepMin: null });
  });

  test('decides the timeline', async () => {
    const { journal } = await createPhone();
    expect(journal.nights.getTimeline(TODAY).segments).toMatchObject([
      { stage: 'asleepUnspecified' },
    ]);
  });

  test.each([
    ['it', WATCH],
    ['the whole night', []],
  ])('stays when %s leaves the health store', async (_, remainingSamples) => {
    const phone = await syncSamples(remainingSamples, await createPhone());
    phone.relaunch();
    expect(getNight(phone)).toMatchObject(ringNight);
  });

  test('follows a later edit by that source', async () => {
    const edited = createRingSample('asleepUnspecified', '09 23:30', '10 07:00');
    const phone = await syncSamples([...WATCH, edited], await createPhone());
    expect(getNight(phone)).toMatchObject({ sourceName: 'Ring', totalSleepMin: 450 });
  });

  test("can be the phone's time in bed", async () => {
    const phone = await createPhone();
    chooseSource(phone, TODAY, 'Phone');
    expect(getNight(phone)).toMatchObject({
      source: 'phoneOnly',
      timeInBedMin: 540,
      hrLowBpm: null,
    });
  });

  test('reaches another phone in an export', async () => {
    const otherPhone = new TestPhone();
    await otherPhone.restoreText(await (await createPhone()).exportText());
    expect(getNight(otherPhone)).toMatchObject(ringNight);
  });

  test('can be undone on the phone that restored it', async () => {
    const otherPhone = new TestPhone();
    await otherPhone.restoreText(await (await createPhone()).exportText());
    undoCorrection(otherPhone.journal, TODAY, otherPhone.now);
    expect(getNight(otherPhone)).toMatchObject({ sourceName: 'Watch', hrLowBpm: 50 });
  });

  test('stays undone after an older export is restored', async () => {
    const phone = await createPhone();
    const exportText = await phone.exportText();
    undoCorrection(phone.journal, TODAY, phone.now);
    await phone.restoreText(exportText);
    expect(getNight(phone)).toMatchObject({ sourceName: 'Watch', isCorrected: false });
  });
});

describe('a trim', () => {
  test('at the start moves onset, bedtime and every metric', async () => {
    const phone = await syncSamples([...WATCH, ...PHONE]);
    chooseSource(phone, TODAY, 'Watch', { start: parseTime('10 00:05') });
    expect(phone.getNight(TODAY).metrics).toEqual({
      totalSleepMin: 290,
      timeInBedMin: 445,
      deepMin: 0,
      remMin: 60,
      onsetMinutesFromMidnight: 10,
      awakenings: 0,
      hrLowBpm: 55,
    });
  });

  test('at the end keeps the recorded bedtime', async () => {
    const phone = await syncSamples([...WATCH, ...PHONE]);
    chooseSource(phone, TODAY, 'Watch', { end: parseTime('10 04:00') });
    expect(getNight(phone)).toMatchObject({ inBedStart: parseTime('09 22:30'), remMin: 0 });
  });

  test('to under 3 hours leaves a night that counts', async () => {
    const phone = await syncSamples(WATCH);
    chooseSource(phone, TODAY, 'Watch', { end: parseTime('10 01:00') });
    expect(getNight(phone)).toMatchObject({ totalSleepMin: 110, isPartial: false });
  });

  test('shortens a phone-only night', async () => {
    const phone = await syncSamples(PHONE);
    chooseSource(phone, TODAY, 'Phone', { start: parseTime('09 23:30') });
    expect(getNight(phone)).toMatchObject({ timeInBedMin: 480, onsetMinutesFromMidnight: -30 });
  });

  test('keeps its sleep when the source later deletes the part that was kept', async () => {
    const phone = await syncSamples(RING);
    chooseSource(phone, TODAY, 'Ring', { start: parseTime('10 04:00') });
    await syncSamples([createRingSample('asleepUnspecified', '09 23:00', '10 03:00')], phone);
    expect(getNight(phone).totalSleepMin).toBe(180);
  });

  test('lowers the score', async () => {
    const phone = await TestPhone.createWithNights(listRecentDates(8));
    chooseSource(phone, TODAY, 'Watch', { end: Date.parse(`${TODAY}T03:00Z`) });
    expect(getNightReview(phone.view, TODAY).score.total).toBe(75);
  });
});

describe('own times', () => {
  test('replace a whole watch night that was already stored', async () => {
    const phone = await syncSamples(WATCH);
    enterOwnTimes(phone);
    await phone.sync();
    expect(getNight(phone)).toMatchObject({ origin: 'manual', timeInBedMin: 270 });
  });

  test('are not replaced by a watch fragment', async () => {
    const phone = new TestPhone();
    enterOwnTimes(phone);
    expect(getNight(await syncSamples(FRAGMENT, phone)).origin).toBe('manual');
  });

  test('that replaced a fragment are superseded once the rest of it arrives', async () => {
    const phone = await syncSamples(FRAGMENT);
    enterOwnTimes(phone);
    expect(getNight(await syncSamples(WATCH, phone)).sourceName).toBe('Watch');
  });

  test('replace an earlier choice of source', async () => {
    const phone = await syncSamples([...WATCH, ...RING]);
    chooseSource(phone, TODAY, 'Ring');
    enterOwnTimes(phone);
    expect(getNight(phone).origin).toBe('manual');
  });

  test('do not bring an earlier trim back when they are deleted', async () => {
    const phone = await syncSamples(PHONE);
    chooseSource(phone, TODAY, 'Phone', { start: parseTime('09 23:30') });
    enterOwnTimes(phone);
    await syncSamples([...PHONE, ...WATCH], phone);
    deleteManualNight(phone.journal, TODAY);
    expect(getNight(phone).sourceName).toBe('Watch');
  });

  test('are replaced by a later choice of source, also after the clock was set back', async () => {
    const phone = await syncSamples(PHONE);
    enterOwnTimes(phone);
    phone.clock.time -= 60_000;
    chooseSource(phone, TODAY, 'Phone');
    expect(getNight(phone).timeInBedMin).toBe(540);
  });

  test.each([
    ['undone', ({ journal, now }) => undoCorrection(journal, TODAY, now)],
    ['deleted', ({ journal }) => deleteManualNight(journal, TODAY)],
  ])('that were %s stay so after an older export is restored', async (_, revertNight) => {
    const phone = await syncSamples(PHONE);
    enterOwnTimes(phone);
    const exportText = await phone.exportText();
    revertNight(phone);
    await phone.restoreText(exportText);
    expect(getNight(phone).timeInBedMin).toBe(540);
  });
});

describe('a confirmed partial night', () => {
  async function createPhone() {
    const phone = await syncSamples(FRAGMENT);
    confirmNight(phone.journal, TODAY, phone.now);
    return phone;
  }

  test('counts', async () => {
    expect(getNight(await createPhone())).toMatchObject({ totalSleepMin: 70, isPartial: false });
  });

  test('is replaced by a whole recording that arrives later', async () => {
    const phone = await syncSamples([...FRAGMENT, ...RING], await createPhone());
    expect(getNight(phone).sourceName).toBe('Ring');
  });

  test('is partial again after an undo', async () => {
    const phone = await createPhone();
    undoCorrection(phone.journal, TODAY, phone.now);
    expect(getNight(phone).isPartial).toBe(true);
  });
});

describe('the preferred source', () => {
  async function createPhone(samples) {
    const phone = await syncSamples(samples);
    getNight(phone);
    updateSettings(phone.journal, { preferredSourceName: 'Ring' });
    return phone;
  }

  test('represents a night that is already stored', async () => {
    expect(getNight(await createPhone([...WATCH, ...RING]))).toMatchObject({
      sourceName: 'Ring',
      hrLowBpm: 45,
      isCorrected: false,
    });
  });

  test('is ignored when it recorded under two thirds of the night', async () => {
    const shortRing = createRingSample('asleepUnspecified', '09 23:00', '10 02:30');
    expect(getNight(await createPhone([...WATCH, shortRing])).sourceName).toBe('Watch');
  });

  test('is overridden by the choice for one night', async () => {
    const phone = await createPhone([...WATCH, ...RING]);
    chooseSource(phone, TODAY, 'Watch');
    expect(getNight(phone).sourceName).toBe('Watch');
  });

  test('can be changed for restored nights', async () => {
    const exportText = await (await createPhone([...WATCH, ...RING])).exportText();
    const otherPhone = new TestPhone();
    await otherPhone.restoreText(exportText);
    updateSettings(otherPhone.journal, { preferredSourceName: null });
    expect(getNight(otherPhone).sourceName).toBe('Watch');
  });

  test('is one of the sources that record sleep', async () => {
    const phone = await syncSamples([...createWatchSleep(getPastDate(3)), ...RING, ...PHONE]);
    expect(listSourceNames(phone.view)).toEqual(['Ring', 'Watch']);
  });
});
