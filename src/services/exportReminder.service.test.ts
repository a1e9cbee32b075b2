import { listRecentDates, TestPhone } from '../../tests/logic/TestPhone';
import { getExportReminderStatus } from './exportReminder.service';
import { updateSettings } from './journal/journal';

function addNotes(phone: TestPhone, count: number) {
  phone.advanceDays(1);
  for (const nightId of listRecentDates(count)) phone.saveNote(nightId, [], `At ${phone.now}`);
}

test.each([
  [29, 'notDue'],
  [30, 'due'],
])('without an export, %i notes are %s', (noteCount, expectedStatus) => {
  const phone = new TestPhone();
  addNotes(phone, noteCount);
  expect(getExportReminderStatus(phone.view)).toBe(expectedStatus);
});

test.each([
  ['savedExportAt', 29, 'notDue'],
  ['savedExportAt', 30, 'due'],
  ['exportReminderDismissedAt', 29, 'dismissed'],
  ['exportReminderDismissedAt', 30, 'due'],
])('after %s, %i newer notes are %s', (setting, noteCount, expectedStatus) => {
  const phone = new TestPhone();
  addNotes(phone, 40);
  updateSettings(phone.journal, { [setting]: phone.now });
  addNotes(phone, noteCount);
  expect(getExportReminderStatus(phone.view)).toBe(expectedStatus);
});
