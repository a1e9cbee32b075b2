import { isEqual } from 'es-toolkit/predicate';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Deferred } from '@/components/ui/Deferred';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { capitalize } from '@/domain/format';
import { getPeriodId, PERIOD_KINDS, type PeriodKind } from '@/domain/periods';
import { SCREEN_PADDING, ScreenFrame } from '@/layouts/Screen.layout';
import { listReportPeriods } from '@/services/report.service';
import { findLatestReport } from '@/services/reportList.service';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { REPORT_NAMES } from '../../describeReport';
import { HabitList } from './HabitList';
import { LatestReportCard } from './LatestReportCard';
import { NextReportNotice } from './NextReportNotice';
import { ReportRow } from './ReportRow';

const PAGE_SIZE = 12;
const ROW_BATCH_SIZE = 4;
type Filter = PeriodKind | 'all';
const FILTER_OPTIONS = ['all' as const, ...PERIOD_KINDS].map((value) => ({
  value,
  label: capitalize(value),
}));

/** The latest report, the user's habits, then a row for each report. */
export function ReportList(): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The first frame shows the latest report alone.
  const areRowsMounted = useDeferredValue(true, false);
  const kinds = filter === 'all' ? PERIOD_KINDS : [filter];
  const latest = useJournalQuery(findLatestReport);
  const allPeriods = useJournalQuery(listReportPeriods, kinds, areRowsMounted ? limit : 0);
  const isFirstRowRepeated = filter === 'all' && !!latest && isEqual(latest.period, allPeriods[0]);
  const periods = isFirstRowRepeated ? allPeriods.slice(1) : allPeriods;
  const isFilterShown = filter !== 'all' || periods.length > 0;

  function selectFilter(nextFilter: Filter): void {
    setFilter(nextFilter);
    setLimit(PAGE_SIZE);
  }

  return (
    <ScreenFrame isTab title="Reports">
      <FlatList
        data={periods}
        keyExtractor={getPeriodId}
        renderItem={({ item, index }) => (
          <ReportRow {...item} isFirst={index === 0} isLast={index === periods.length - 1} />
        )}
        initialNumToRender={ROW_BATCH_SIZE}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={5}
        onEndReached={areRowsMounted ? () => setLimit(allPeriods.length + PAGE_SIZE) : null}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            {latest ? (
              <LatestReportCard report={latest} />
            ) : (
              <NextReportNotice kind="week" title="Your next report" />
            )}
            <Deferred>
              <HabitList />
              {isFilterShown && (
                <SegmentedControl
                  accessibilityLabel="Period"
                  options={FILTER_OPTIONS}
                  value={filter}
                  onChange={selectFilter}
                />
              )}
            </Deferred>
          </View>
        }
        ListEmptyComponent={
          filter === 'all' ? null : (
            <NextReportNotice
              kind={filter}
              title={`No ${REPORT_NAMES[filter].toLowerCase()} report yet`}
            />
          )
        }
        contentContainerStyle={{ padding: SCREEN_PADDING }}
      />
    </ScreenFrame>
  );
}
