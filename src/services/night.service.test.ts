import { createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getNightDetail, getNightReview, getTodayOverview } from './night.service';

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
    expect(getTodayOverview(phone.view).waitingNote.text).toBe('Late film');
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

test("a night's detail links to its neighbours across gaps, but not beyond today", async () => {
  const phone = await TestPhone.createWithNights([getPastDate(50), TODAY, TOMORROW]);
  expect(getNightDetail(phone.view, getPastDate(50)).nextNightId).toBe(TODAY);
  expect(getNightDetail(phone.view, TODAY)).toMatchObject({
    previousNightId: getPastDate(50),
    nextNightId: undefined,
  });
});

test("a tag's finding covers the 90 nights that end with the night", async () => {
  const phone = new TestPhone();
  const coffeeIds = [90, 89, 40, 30, 20, 10, 0].map(getPastDate);
  phone.setSamples(
    listRecentDates(100).flatMap((id) => createWatchSleep(id, coffeeIds.includes(id) ? 400 : 480)),
  );
  await phone.sync();
  for (const id of coffeeIds) phone.saveNote(id, ['Coffee']);
  expect(getNightReview(phone.view, TODAY).reading.paragraph).toContain(
    '1h 20m less sleep (6 nights with, 84 without)',
  );
});
