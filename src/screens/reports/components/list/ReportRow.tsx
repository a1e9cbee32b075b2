import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MiniBarChart } from '@/components/charts/MiniBarChart';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/List';
import { VirtualListItem, type ListPosition } from '@/components/ui/VirtualListItem';
import { formatNightShare } from '@/domain/format';
import type { CalendarPeriod } from '@/domain/periods';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getReportPreview } from '@/services/reportList.service';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { formatShortPeriod } from '../../describeReport';

const CHART_WIDTH = 68;
const CHART_HEIGHT = 26;
const SHORTEST_BAR_MIN = 60;
/** With less window width for each unit of font scale, the text needs the chart's space. */
const MIN_SCALED_WIDTH = 190;

export function ReportRow({
  kind,
  start,
  end,
  isFirst,
  isLast,
}: CalendarPeriod & ListPosition): ReactElement {
  const period = { kind, start, end };
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { nightCount, measuredNightCount, description, bars } = useJournalQuery(
    getReportPreview,
    period,
  );
  const title = formatShortPeriod(period, useDates().today, useLocale());
  const countText = formatNightShare(measuredNightCount, nightCount);
  const hasChart = measuredNightCount > 0 && width / fontScale >= MIN_SCALED_WIDTH;

  return (
    <VirtualListItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        hasChevron
        title={title}
        description={description}
        accessibilityLabel={`${title}, ${description}, ${countText}`}
        onPress={() => navigation.navigate('Report', { period })}
        suffix={
          <View className="-mr-1 items-center gap-0.5">
            {hasChart && (
              <MiniBarChart
                values={raiseBaseline(bars)}
                width={CHART_WIDTH}
                height={CHART_HEIGHT}
              />
            )}
            <AppText variant="axis" color="muted">
              {countText}
            </AppText>
          </View>
        }
      />
    </VirtualListItem>
  );
}

/** Starts the bars an hour below the shortest. From zero, every row of this size would look alike. */
function raiseBaseline(bars: readonly (number | null)[]): (number | null)[] {
  const baseline = Math.min(...bars.filter((bar) => bar !== null)) - SHORTEST_BAR_MIN;
  return bars.map((bar) => (bar === null ? null : bar - Math.max(baseline, 0)));
}
