import { formatFullDate } from '@/domain/dateFormat';
import { formatClockTime } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import type { DateTimePickerProps } from '../controls';

export function formatPickerValue({ mode, value }: DateTimePickerProps, locale: Locale): string {
  return mode === 'date' ? formatFullDate(value, locale) : formatClockTime(value, locale);
}
