import { TestPhone } from './TestPhone';

/** Returns a phone with the same data and clock, but without any row that derives from others. */
export function createFreshCopy(phone: TestPhone): TestPhone {
  const copy = new TestPhone(phone.storage.clone());
  copy.clock.time = phone.now;
  const { reading, nightIndex, periodSummaries, summaryWatermark } = copy.journal.tables;
  for (const table of [reading, nightIndex, periodSummaries, summaryWatermark]) {
    for (const id of table.listIds()) table.removeRow(id);
  }
  return copy;
}
