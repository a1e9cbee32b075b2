import { getBaseline } from '@/domain/baseline';
import { getShownField } from '@/domain/metrics';
import { getWindDownMinute } from '@/domain/reading/tips';
import { toMinuteOfDay } from '@/domain/time';
import type { DailyNotification } from '@/lib/notifications/types';
import type { Settings } from '@/domain/settings';
import { getBaselineSource } from './journal/journal';
import type { JournalView } from './journal/view';
import { getUsualBedTimes } from './nightEdit.service';

/** Gives the watch time to write the night before the morning reminder. */
const MORNING_DELAY_MIN = 30;

export type ReminderKind = keyof Settings['reminders'];

// Notifications show on the lock screen, so they hold no health figure.
const REMINDER_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  morning: { title: 'Good morning', body: 'See how last night went.' },
  windDown: { title: 'Time to wind down', body: 'Anything to note about today?' },
};

export function listReminderNotifications({ reminders }: Settings): DailyNotification[] {
  return (['morning', 'windDown'] as const).flatMap((kind) => {
    const { isEnabled, minuteOfDay } = reminders[kind];
    if (!isEnabled || minuteOfDay === null) return [];
    return { id: kind, minuteOfDay, ...REMINDER_TEXTS[kind] };
  });
}

/** Returns each reminder's suggested minute of the day, from the user's usual times. */
export function suggestReminderMinutes(view: JournalView): Record<ReminderKind, number> {
  const { journal, lastNightId } = view;
  const { bedMinute, wakeMinute } = getUsualBedTimes(journal, lastNightId);
  return {
    morning: toMinuteOfDay(wakeMinute + MORNING_DELAY_MIN),
    windDown: getWindDownMinute(findUsualOnset(view) ?? bedMinute),
  };
}

/** Returns the usual sleep onset, or the usual bedtime when the latest night has no onset. */
function findUsualOnset({ journal, tonightId }: JournalView): number | undefined {
  const baselineSource = getBaselineSource(journal);
  const [latestNight] = baselineSource.listNightsBefore(tonightId, 'timeInBedMin', 1);
  if (!latestNight) return undefined;
  const field = getShownField(latestNight, 'onsetMinutesFromMidnight');
  return getBaseline(baselineSource, tonightId, field)?.median;
}
