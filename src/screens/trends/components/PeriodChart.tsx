import { useState, type ReactElement } from 'react';
import { Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { METRICS, type MetricField } from '@/domain/metrics';
import type { CalendarPeriod } from '@/domain/periods';
import type { DateKey } from '@/domain/time';
import type { TrendWeek } from '@/domain/trend';
import { getTrend } from '@/services/trend.service';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { TrendChart } from './TrendChart';
import { WeekCard } from './WeekCard';

interface PeriodChartProps {
  field: MetricField;
  period: CalendarPeriod;
  /** For a period with too few nights to state a median. */
  isMedianHidden?: boolean;
}

/** The chart of one metric as a card for another screen. Renders nothing when no night has it. */
export function PeriodChart({
  field,
  period,
  isMedianHidden,
}: PeriodChartProps): ReactElement | null {
  const overview = useJournalQuery(getTrend, field, period);
  const trend = isMedianHidden ? { ...overview, summary: null } : overview;
  const [weekEnd, setWeekEnd] = useState<DateKey | null>(null);
  if (trend.points.length === 0) return null;

  const selectedWeek = trend.weeks.find(({ end }) => end === weekEnd);
  const selectWeek = ({ end }: TrendWeek): void => setWeekEnd(end);
  return (
    <>
      <Card>
        <Heading>{METRICS[field].label}</Heading>
        <TrendChart trend={trend} selectedWeek={selectedWeek} onSelectWeek={selectWeek} />
      </Card>
      {selectedWeek && <WeekCard trend={trend} week={selectedWeek} onSelectWeek={selectWeek} />}
    </>
  );
}
