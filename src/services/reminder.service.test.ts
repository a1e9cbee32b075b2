import { settingsSchema } from '@/domain/settings';
import { createPhoneSleep, createWatchSleep } from '../../tests/logic/samples';
import { listRecentDates, TestPhone } from '../../tests/logic/TestPhone';
import { listReminderNotifications, suggestReminderMinutes } from './reminder.service';

test('reminders are off by default', () => {
  expect(listReminderNotifications(settingsSchema.parse({ onboarded: true }))).toEqual([]);
});

test('only an enabled reminder is scheduled, with a text that holds no figure', () => {
  const reminders = {
    morning: { isEnabled: false, minuteOfDay: 450 },
    windDown: { isEnabled: true, minuteOfDay: 1350 },
  };
  expect(
    listReminderNotifications({ ...settingsSchema.parse({ onboarded: true }), reminders }),
  ).toEqual([
    {
      id: 'windDown',
      minuteOfDay: 1350,
      title: 'Time to wind down',
      body: 'Anything to note about today?',
    },
  ]);
});

test('suggestions are 30 minutes after the usual wake and before the usual onset', async () => {
  const phone = new TestPhone();
  phone.setSamples(listRecentDates(7).flatMap(createPhoneSleep));
  await phone.sync();
  expect(suggestReminderMinutes(phone.view)).toEqual({ morning: 420, windDown: 1320 });
});

test('the wind-down time follows bedtime when only older nights have a sleep onset', async () => {
  const phone = new TestPhone();
  const dates = listRecentDates(30);
  phone.setSamples([
    ...dates.slice(0, 10).flatMap((id) => createWatchSleep(id)),
    ...dates.slice(10).flatMap(createPhoneSleep),
  ]);
  await phone.sync();
  expect(suggestReminderMinutes(phone.view).windDown).toBe(22 * 60);
});

test('without nights the suggestions are 07:30 and 22:30', () => {
  expect(suggestReminderMinutes(new TestPhone().view)).toEqual({ morning: 450, windDown: 1350 });
});
