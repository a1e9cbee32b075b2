import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPeriod, getNextPeriod, getPreviousPeriod } from '@/domain/periods';
import type { CalendarPeriod } from '@/domain/periods';
import { useFirstNightId } from '@/stores/nights/useFirstNightId';
import { useLocale, usePlayHaptic, useDates } from '@/stores/session/SessionContext';
import { Heading } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PeriodPagerProps {
  period: CalendarPeriod;
  onChange: (period: CalendarPeriod) => void;
}

/** Steps through the periods from the first night to today. */
export function PeriodPager({ period, onChange }: PeriodPagerProps): ReactElement {
  const locale = useLocale();
  const playHaptic = usePlayHaptic();
  const { today } = useDates();
  const firstNightId = useFirstNightId() ?? today;

  function selectPeriod(nextPeriod: CalendarPeriod): void {
    playHaptic('selection');
    onChange(nextPeriod);
  }

  return (
    <View className="-mx-2 -mt-2 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={`Previous ${period.kind}`}
        isDisabled={period.start <= firstNightId}
        onPress={() => selectPeriod(getPreviousPeriod(period, locale))}
      />
      <Heading aria-live="polite" className="flex-1 text-center text-[17px]">
        {formatPeriod(period, locale)}
      </Heading>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={`Next ${period.kind}`}
        isDisabled={period.end >= today}
        onPress={() => selectPeriod(getNextPeriod(period, locale))}
      />
    </View>
  );
}
