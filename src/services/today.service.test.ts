import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getTodayOverview, storeLatestReading } from './today.service';

const TOMORROW = '2026-03-11';

describe('Today', () => {
  test('shows last night and the last seven dates', async () => {
    const phone = await TestPhone.createWithNights([2, 0].map(getPastDate));
    const overview = getTodayOverview(phone.view);
    expect(overview).toMatchObject({
      isLastNight: true,
      latest: { night: { id: TODAY }, baselinePosition: 2 },
    });
    expect(overview.recentDays.map(({ date }) => date)).toEqual(listRecentDates(7));
  });

  test('offers the newest night when last night is missing', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(3)]);
    expect(getTodayOverview(phone.view)).toMatchObject({
      isLastNight: false,
      latest: { night: { id: '2026-03-07' } },
    });
  });

  test('never shows a night dated after today', async () => {
    const phone = await TestPhone.createWithNights([TODAY, TOMORROW]);
    expect(phone.listNightIds()).toEqual([TODAY, TOMORROW]);
    expect(getTodayOverview(phone.view).latest.night.id).toBe(TODAY);
  });

  test('at 01:00 still shows the previous morning, and the note for the night ahead', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.saveNote(TOMORROW, [], 'Late film');
    phone.clock.time = Date.parse(`${TOMORROW}T01:00Z`);
    expect(getTodayOverview(phone.view)).toMatchObject({
      isLastNight: true,
      tonightNote: { text: 'Late film' },
    });
  });

  test("keeps last night's note in view until that night arrives", () => {
    const phone = new TestPhone();
    phone.saveNote(TODAY, [], 'Late film');
    expect(getTodayOverview(phone.view).pendingNote.text).toBe('Late film');
  });

  test('reads as many bytes with 400 nights as with 60, apart from the index', async () => {
    const byteCounts = [];
    for (const nightCount of [60, 400]) {
      const phone = await TestPhone.createWithNights(listRecentDates(nightCount));
      phone.storage.bytesRead = 0;
      phone.relaunch();
      getTodayOverview(phone.view);
      byteCounts.push(phone.storage.bytesRead);
    }
    expect(byteCounts[1] - byteCounts[0]).toBe(340);
  });
});

describe('the stored reading', () => {
  async function createPhoneWithStoredReading() {
    const phone = await TestPhone.createWithNights(listRecentDates(40));
    storeLatestReading(phone.view);
    phone.relaunch();
    return phone;
  }

  test('spares a launch from reading the baseline', async () => {
    const phone = await createPhoneWithStoredReading();
    const getRow = jest.spyOn(phone.journal.tables.nights, 'getRow');
    getTodayOverview(phone.view);
    expect(new Set(getRow.mock.calls.map(([id]) => id))).toEqual(new Set(listRecentDates(7)));
  });

  test('gives way to a saved note', async () => {
    const phone = await createPhoneWithStoredReading();
    phone.saveNote(TODAY, ['Coffee']);
    expect(getTodayOverview(phone.view).latest.reading.paragraph).toContain('Coffee');
  });

  test('gives way to another clock format', async () => {
    const { view } = await createPhoneWithStoredReading();
    const overview = getTodayOverview({
      ...view,
      locale: { ...view.locale, uses24HourClock: false },
    });
    expect(overview.latest.reading.paragraph).toContain('11:00 PM');
  });

  test('is replaced when a release words it differently', async () => {
    const { journal, view } = await createPhoneWithStoredReading();
    const row = structuredClone(journal.tables.reading.getRow('current'));
    row.review.reading.headline = 'Earlier wording';
    journal.tables.reading.setRow('current', row);
    expect(storeLatestReading(view)).toBe(true);
    expect(getTodayOverview(view).latest.reading.headline).toBe('A steady night');
  });
});
