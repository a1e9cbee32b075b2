import { getPeriod } from '@/domain/periods';
import { createPhoneSleep, createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getNightReview } from './night.service';
import {
  deleteManualNight,
  getManualNightInput,
  hasManualNight,
  moveManualNight,
  saveManualNight,
  setNightExcluded,
  findNightEntryError,
} from './nightEdit.service';
import { getReport } from './report.service';

describe('a manual night', () => {
  const input = { nightId: TODAY, bedMinute: 23 * 60 + 30, wakeMinute: 7 * 60 };

  function createPhone() {
    const phone = new TestPhone();
    saveManualNight(phone.journal, input, phone.clock);
    return phone;
  }

  test('is a phone-only night that survives a sync and a relaunch', async () => {
    const phone = createPhone();
    await phone.sync('full');
    phone.relaunch();
    expect(phone.getNight(TODAY)).toMatchObject({
      origin: 'manual',
      source: 'phoneOnly',
      metrics: { timeInBedMin: 450, onsetMinutesFromMidnight: -30 },
    });
  });

  test('can be edited', () => {
    const phone = createPhone();
    saveManualNight(phone.journal, { ...input, wakeMinute: 8 * 60 }, phone.clock);
    expect(phone.getNight(TODAY).metrics.timeInBedMin).toBe(510);
  });

  test('can be deleted', () => {
    const phone = createPhone();
    deleteManualNight(phone.journal, TODAY);
    expect(phone.listNights()).toEqual([]);
  });

  test("replaces the phone's time in bed", async () => {
    const phone = createPhone();
    phone.setSamples(createPhoneSleep(TODAY));
    await phone.sync();
    expect(phone.getNight(TODAY).metrics.timeInBedMin).toBe(450);
  });

  test('is ignored but kept when watch data arrives', async () => {
    const phone = createPhone();
    phone.setSamples(createWatchSleep(TODAY, 300));
    await phone.sync();
    expect(phone.getNight(TODAY)).toMatchObject({
      source: 'watch',
      metrics: { timeInBedMin: 300 },
    });
    expect(hasManualNight(phone.journal, TODAY)).toBe(true);
  });

  test('shows again when the watch data is deleted', async () => {
    const phone = createPhone();
    phone.setWatchNights([TODAY]);
    await phone.sync();
    phone.setWatchNights([]);
    await phone.sync();
    expect(phone.getNight(TODAY).origin).toBe('manual');
  });

  test('takes its exclusion with it when it is deleted', async () => {
    const phone = createPhone();
    setNightExcluded(phone.journal, TODAY, true, phone.now);
    deleteManualNight(phone.journal, TODAY);
    phone.setWatchNights([TODAY]);
    await phone.sync();
    expect(phone.getNight(TODAY).isExcluded).toBe(false);
  });

  test('takes its exclusion with it to another date', () => {
    const phone = createPhone();
    setNightExcluded(phone.journal, TODAY, true, phone.now);
    moveManualNight(phone.journal, TODAY, { ...input, nightId: getPastDate(1) }, phone.clock);
    expect(phone.listNights()).toMatchObject([{ id: getPastDate(1), isExcluded: true }]);
  });

  test('prefills the form with its own times', () => {
    expect(getManualNightInput(createPhone().journal, TODAY)).toEqual(input);
  });

  test('is prefilled with the usual times when new', async () => {
    const phone = new TestPhone();
    phone.setSamples([3, 2, 1].map(getPastDate).flatMap(createPhoneSleep));
    await phone.sync();
    expect(getManualNightInput(phone.journal, TODAY)).toEqual({
      nightId: TODAY,
      bedMinute: 1350,
      wakeMinute: 390,
    });
  });

  test('cannot be added twice, but can be saved again', () => {
    const { journal, clock } = createPhone();
    expect(findNightEntryError(journal, input, true, clock).field).toBe('nightId');
    expect(findNightEntryError(journal, input, false, clock)).toBeNull();
  });

  test('cannot be added for a watch night', async () => {
    const { journal, clock } = await TestPhone.createWithNights([TODAY]);
    expect(findNightEntryError(journal, input, true, clock).message).toBe(
      'Your watch already recorded this night.',
    );
  });
});

describe('an excluded night', () => {
  const excludedId = getPastDate(2);

  async function createPhone() {
    const phone = await TestPhone.createWithNights(listRecentDates(9));
    setNightExcluded(phone.journal, excludedId, true, phone.now);
    return phone;
  }

  test('leaves the baseline', async () => {
    const phone = await createPhone();
    expect(getNightReview(phone.view, TODAY).reading.baselineNights).toBe(7);
  });

  test('leaves its report', async () => {
    const { view } = await createPhone();
    expect(getReport(view, getPeriod('week', excludedId, view.locale)).nightCount).toBe(6);
  });

  test('stays visible and excluded after a sync changes it', async () => {
    const phone = await createPhone();
    phone.setSamples(createWatchSleep(excludedId, 300));
    await phone.sync();
    expect(phone.getNight(excludedId)).toMatchObject({
      isExcluded: true,
      metrics: { totalSleepMin: 300 },
    });
  });

  test('can be included again', async () => {
    const phone = await createPhone();
    setNightExcluded(phone.journal, excludedId, false, phone.now);
    expect(getNightReview(phone.view, TODAY).reading.baselineNights).toBe(8);
  });
});
