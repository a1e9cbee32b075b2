import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { ChipSelect } from '@/components/ui/forms/ChipSelect';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { LoadingState } from '@/components/ui/LoadingState';
import { capitalize } from '@/domain/format';
import { METRICS, type MetricField } from '@/domain/metrics';
import { PERIOD_KINDS } from '@/domain/periods';
import { getDefaultField, listTrendFields } from '@/domain/trendFields';
import { Screen } from '@/layouts/Screen.layout';
import { HistoryButton } from '@/navigation/HistoryButton';
import { listRecentSources } from '@/services/trend.service';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { CustomRangeFields } from './components/CustomRangeFields';
import { TrendBody } from './components/TrendBody';
import { TrendPager } from './components/TrendPager';
import { TrendTiles } from './components/TrendTiles';
import { WeekCard } from './components/WeekCard';
import { useTrend } from './hooks/useTrend';
import { useTrendRange } from './hooks/useTrendRange';

const RANGE_OPTIONS = [...PERIOD_KINDS, 'custom' as const].map((value) => ({
  value,
  label: capitalize(value),
}));

export function TrendsScreen(): ReactElement {
  const { kind, period, weekEnd, selectKind, selectPeriod, selectWeek } = useTrendRange();
  const recentSources = useJournalQuery(listRecentSources);
  const [chosenField, setChosenField] = useState<MetricField | null>(null);
  const field = chosenField ?? getDefaultField(recentSources);
  const trend = useTrend(field, period);
  const fields = listTrendFields([...recentSources, ...(trend?.sources ?? [])], field);
  const selectedWeek = trend?.weeks.find(({ end }) => end === weekEnd);

  return (
    <Screen isTab title="Trends" headerActions={<HistoryButton date={weekEnd ?? period.end} />}>
      <ChipSelect
        accessibilityLabel="Metric"
        options={fields.map((value) => ({ value, label: METRICS[value].label }))}
        value={field}
        onChange={setChosenField}
      />
      <SegmentedControl
        accessibilityLabel="Range"
        options={RANGE_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      <Card>
        {period.kind === 'custom' ? (
          <CustomRangeFields period={period} onChange={selectPeriod} />
        ) : (
          <TrendPager period={period} onChange={selectPeriod} />
        )}
        {trend ? (
          <TrendBody trend={trend} selectedWeek={selectedWeek} onSelectWeek={selectWeek} />
        ) : (
          <LoadingState message="Reading your nights…" />
        )}
      </Card>
      {trend && selectedWeek && (
        <WeekCard trend={trend} week={selectedWeek} onSelectWeek={selectWeek} />
      )}
      <Deferred>{trend && <TrendTiles trend={trend} />}</Deferred>
    </Screen>
  );
}
