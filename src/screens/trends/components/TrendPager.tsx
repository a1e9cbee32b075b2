import type { ReactElement } from 'react';
import { Pager, PagerTitle } from '@/components/periods/Pager';
import { formatPagedPeriod, getNextPage, getPreviousPage } from '@/domain/trendPeriods';
import type { PagedPeriod } from '@/domain/trendPeriods';
import { useFirstNightId } from '@/stores/nights/useFirstNightId';
import { useDates, useLocale } from '@/stores/session/SessionContext';

interface TrendPagerProps {
  period: PagedPeriod;
  onChange: (period: PagedPeriod) => void;
}

/** Steps from the recent nights back through the calendar periods, as far as the first night. */
export function TrendPager({ period, onChange }: TrendPagerProps): ReactElement {
  const locale = useLocale();
  const { lastNightId } = useDates();
  const firstNightId = useFirstNightId();
  const previous = getPreviousPage(period, locale);
  return (
    <Pager
      unit={previous.kind}
      previous={firstNightId && firstNightId <= previous.end ? previous : null}
      next={period.kind === 'recent' ? null : getNextPage(period, lastNightId, locale)}
      onChange={onChange}
    >
      <PagerTitle>{formatPagedPeriod(period, locale)}</PagerTitle>
    </Pager>
  );
}
