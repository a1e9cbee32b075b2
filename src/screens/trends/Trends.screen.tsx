import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipSelect } from '@/components/ui/forms/ChipSelect';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { HistoryButton } from '@/navigation/HistoryButton';
import { PeriodPager } from '@/components/periods/PeriodPager';
import { capitalize } from '@/domain/format';
import { METRIC_FIELDS, METRICS, type MetricField } from '@/domain/metrics';
import { getPeriod, PERIOD_KINDS, type CustomPeriod, type Period } from '@/domain/periods';
import { getEarlierDate, shiftDate, type DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getDefaultTrendField, getTrend } from '@/services/trend.service';
import { useLocale, useDates } from '@/stores/session/SessionContext';
import { CustomRangeFields } from './components/CustomRangeFields';
import { Extremes } from './components/Extremes';
import { TrendBody } from './components/TrendBody';

const DEFAULT_CUSTOM_DAY_COUNT = 14;
const METRIC_OPTIONS = METRIC_FIELDS.map((value) => ({ value, label: METRICS[value].label }));
const RANGE_OPTIONS = [...PERIOD_KINDS, 'custom' as const].map((value) => ({
  value,
  label: capitalize(value),
}));

export function TrendsScreen(): ReactElement {
  const locale = useLocale();
  const { lastNightId } = useDates();
  const defaultField = useJournalQuery(getDefaultTrendField);
  const [chosenField, setChosenField] = useState<MetricField | null>(null);
  const [kind, setKind] = useState<Period['kind']>('month');
  /** A date in the period that the user paged to, or null to follow last night. */
  const [pagedDate, setPagedDate] = useState<DateKey | null>(null);
  const [customPeriod, setCustomPeriod] = useState<CustomPeriod>({
    kind: 'custom',
    start: shiftDate(lastNightId, 1 - DEFAULT_CUSTOM_DAY_COUNT),
    end: lastNightId,
  });

  const field = chosenField ?? defaultField;
  const period = useMemo(
    () => (kind === 'custom' ? customPeriod : getPeriod(kind, pagedDate ?? lastNightId, locale)),
    [kind, customPeriod, pagedDate, lastNightId, locale],
  );
  const trend = useJournalQuery(getTrend, field, period);

  function selectKind(nextKind: Period['kind']): void {
    setKind(nextKind);
    setPagedDate(null);
  }

  return (
    <Screen
      isTab
      title="Trends"
      headerActions={<HistoryButton date={getEarlierDate(period.end, lastNightId)} />}
    >
      <ChipSelect
        accessibilityLabel="Metric"
        options={METRIC_OPTIONS}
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
          <CustomRangeFields period={period} onChange={setCustomPeriod} />
        ) : (
          <PeriodPager period={period} onChange={({ start }) => setPagedDate(start)} />
        )}
        <TrendBody trend={trend} />
      </Card>
      {trend.highest !== trend.lowest && <Extremes trend={trend} />}
    </Screen>
  );
}
