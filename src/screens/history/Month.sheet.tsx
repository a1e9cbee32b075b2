import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodPager } from '@/components/periods/PeriodPager';
import { AppText } from '@/components/ui/AppText';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { formatDate } from '@/domain/dateFormat';
import { formatPeriod, getPeriod, listPeriods, type CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import { useDates, useLocale } from '@/stores/session/SessionContext';

interface MonthSheetProps {
  month: CalendarPeriod;
  /** Months that end before this date are disabled. */
  firstDate: DateKey;
  onSelect: (month: CalendarPeriod) => void;
  onClose: () => void;
}

export function MonthSheet(props: MonthSheetProps): ReactElement {
  return (
    <SheetPortal>
      <MonthPicker {...props} />
    </SheetPortal>
  );
}

function MonthPicker({ month, firstDate, onSelect, onClose }: MonthSheetProps): ReactElement {
  const locale = useLocale();
  const { today } = useDates();
  const [year, setYear] = useState(() => getPeriod('year', month.start, locale));

  return (
    <Sheet title="Go to a month" hasUnsavedChanges={false} onClose={onClose}>
      <PeriodPager period={year} firstDate={firstDate} onChange={setYear} />
      <View role="radiogroup" accessibilityLabel="Month" className="-m-1 flex-row flex-wrap">
        {listPeriods('month', year, locale).map((option) => {
          const isSelected = option.start === month.start;
          const isDisabled = option.end < firstDate || option.start > today;
          return (
            <View key={option.start} className="w-1/3 p-1">
              <PlainPressable
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={formatPeriod(option, locale)}
                isDisabled={isDisabled}
                onPress={() => {
                  onSelect(option);
                  onClose();
                }}
                className={cn(
                  'min-h-12 items-center justify-center rounded-3xl',
                  isSelected ? 'bg-accent' : 'bg-default',
                  isDisabled && 'opacity-40',
                )}
              >
                <AppText variant="label" color={isSelected ? 'accent-foreground' : 'foreground'}>
                  {formatDate(option.start, 'MMM')}
                </AppText>
              </PlainPressable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
