import { formatFullDate, formatMonthDay, isSameYear } from '@/domain/dateFormat';
import { formatClockTime } from '@/domain/format';
import { getMinuteOfDay } from '@/domain/time';
import { getDateAt } from '@/services/journal/view';
import { useDates, useLocale, useSession } from './SessionContext';

/** Describes an instant in the phone's zone: "at 7:02 AM" today, otherwise "on Jan 8". */
export function useMomentText(time: number | null): string | null {
  const { clock } = useSession().adapters;
  const { today } = useDates();
  const locale = useLocale();
  if (time === null) return null;
  const date = getDateAt(time, clock);
  if (date === today) {
    const minuteOfDay = Math.floor(getMinuteOfDay(time, clock.getUtcOffsetMin(time)));
    return `at ${formatClockTime(minuteOfDay, locale)}`;
  }
  return `on ${(isSameYear(date, today) ? formatMonthDay : formatFullDate)(date, locale)}`;
}
