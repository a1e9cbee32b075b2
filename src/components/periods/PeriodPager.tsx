import type { ReactElement, ReactNode } from 'react';
import { formatPeriod, getNextPeriod, getPreviousPeriod } from '@/domain/periods';
import type { CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import { useFirstNightId } from '@/stores/nights/useFirstNightId';
import { useLocale, useDates } from '@/stores/session/SessionContext';
import { Pager, PagerTitle } from './Pager';

interface PeriodPagerProps {
  period: CalendarPeriod;
  onChange: (period: CalendarPeriod) => void;
  /** The earliest date to reach. Defaults to the first night. */
  firstDate?: DateKey;
  /** Replaces the period's name. */
  children?: ReactNode;
}

/** Steps through the calendar periods up to today. */
export function PeriodPager(props: PeriodPagerProps): ReactElement {
  const { period, onChange, children } = props;
  const locale = useLocale();
  const { today } = useDates();
  const firstNightId = useFirstNightId();
  const firstDate = props.firstDate ?? firstNightId ?? today;
  return (
    <Pager
      unit={period.kind}
      previous={period.start > firstDate ? getPreviousPeriod(period, locale) : null}
      next={period.end < today ? getNextPeriod(period, locale) : null}
      onChange={onChange}
    >
      {children ?? <PagerTitle>{formatPeriod(period, locale)}</PagerTitle>}
    </Pager>
  );
}
