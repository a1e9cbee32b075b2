import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { formatLongDate } from '@/domain/dateFormat';
import { capitalize } from '@/domain/format';
import { getPeriodId, PERIOD_KINDS, type PeriodKind } from '@/domain/periods';
import { SCREEN_PADDING, ScreenFrame } from '@/layouts/Screen.layout';
import { useFirstNightId } from '@/stores/nights/useFirstNightId';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getNextReportDate, listReportPeriods } from '@/services/report.service';
import { useLocale } from '@/stores/session/SessionContext';
import { ReportRow } from './ReportRow';

const PAGE_SIZE = 30;
type Filter = PeriodKind | 'all';
const FILTER_OPTIONS = ['all' as const, ...PERIOD_KINDS].map((value) => ({
  value,
  label: capitalize(value),
}));

export function ReportList(): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  return (
    <ScreenFrame isTab title="Reports">
      <View className="px-4 pt-4 pb-2">
        <SegmentedControl
          accessibilityLabel="Period"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FilteredReports key={filter} filter={filter} />
    </ScreenFrame>
  );
}

function FilteredReports({ filter }: { filter: Filter }): ReactElement {
  const kinds = useMemo(() => (filter === 'all' ? PERIOD_KINDS : [filter]), [filter]);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const periods = useJournalQuery(listReportPeriods, kinds, limit);
  return (
    <FlatList
      data={periods}
      keyExtractor={getPeriodId}
      renderItem={({ item }) => <ReportRow {...item} />}
      initialNumToRender={7}
      windowSize={5}
      onEndReached={() => setLimit(periods.length + PAGE_SIZE)}
      ListEmptyComponent={<NoReports kinds={kinds} />}
      contentContainerStyle={{ gap: 12, padding: SCREEN_PADDING, paddingTop: 8 }}
    />
  );
}

function NoReports({ kinds }: { kinds: readonly PeriodKind[] }): ReactElement {
  const dateText = formatLongDate(useJournalQuery(getNextReportDate, kinds), useLocale());
  const hasNights = useFirstNightId() !== undefined;
  return (
    <EmptyState
      icon={NotebookText}
      title="No reports yet"
      message={
        hasNights
          ? `Your first report comes on ${dateText}, once this ${kinds[0]} is complete.`
          : `Record some nights this ${kinds[0]}, and your first report comes on ${dateText}.`
      }
    />
  );
}
