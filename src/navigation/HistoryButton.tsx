import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import type { DateKey } from '@/domain/time';
import { useRootNavigation } from './useRootNavigation';
import { IconButton } from '@/components/ui/IconButton';

/** Opens History on the month of `date`. */
export function HistoryButton({ date }: { date: DateKey }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <IconButton
      isFilled
      icon={CalendarDays}
      accessibilityLabel="History"
      onPress={() => navigation.navigate('History', { date })}
    />
  );
}
