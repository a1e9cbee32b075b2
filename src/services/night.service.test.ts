import { createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getNightDetail, getNightReview } from './night.service';

const TOMORROW = '2026-03-11';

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
