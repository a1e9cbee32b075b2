import { createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { acceptChange, findActiveChange, findChange } from './change.service';

/** Syncs a run of nights for each `[nightCount, sleepMin]`. The last run ends with `TODAY`. */
async function createPhone(...runs) {
  const durations = runs.flatMap(([nightCount, sleepMin]) => Array(nightCount).fill(sleepMin));
  const phone = new TestPhone();
  phone.setSamples(
    listRecentDates(durations.length).flatMap((id, index) =>
      createWatchSleep(id, durations[index]),
    ),
  );
  await phone.sync();
  return phone;
}

test('an accepted change stays hidden when it has lasted over 56 nights', async () => {
  const { journal, now } = await createPhone([60, 450], [70, 345]);
  expect(findChange(journal, TODAY)).not.toBeNull();
  acceptChange(journal, getPastDate(69), now);
  expect(findActiveChange(journal, TODAY)).toBeNull();
});

test('a further change after an accepted one is found', async () => {
  const { journal, now } = await createPhone([40, 450], [40, 390], [20, 300]);
  acceptChange(journal, getPastDate(59), now);
  expect(findActiveChange(journal, TODAY)).toMatchObject({ difference: -90 });
});

test('an accepted change stays hidden on a phone that restores the export', async () => {
  const oldPhone = await createPhone([40, 450], [20, 345]);
  acceptChange(oldPhone.journal, getPastDate(19), oldPhone.now);
  const phone = new TestPhone();
  await phone.restoreText(await oldPhone.exportText());
  expect(findActiveChange(phone.journal, TODAY)).toBeNull();
});
