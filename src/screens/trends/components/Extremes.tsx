import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { Figure } from '@/components/ui/Figure';
import { formatFullDate, formatShortDate, isSameYear } from '@/domain/dateFormat';
import { formatMetric, METRICS, type MetricUnit } from '@/domain/metrics';
import type { Trend } from '@/domain/trend';
import { useOpenNight } from '@/navigation/useOpenNight';
import { useLocale } from '@/stores/session/SessionContext';

const TITLES: Record<MetricUnit, { highest: string; lowest: string }> = {
  duration: { highest: 'Longest', lowest: 'Shortest' },
  clock: { highest: 'Latest', lowest: 'Earliest' },
  count: { highest: 'Most', lowest: 'Fewest' },
  bpm: { highest: 'Highest', lowest: 'Lowest' },
};
const ICONS = { highest: ArrowUpToLine, lowest: ArrowDownToLine };

export function Extremes({ trend }: { trend: Trend }): ReactElement {
  const locale = useLocale();
  const openNight = useOpenNight();
  const formatDate = isSameYear(trend.period.start, trend.period.end)
    ? formatShortDate
    : formatFullDate;

  return (
    <TileGrid>
      {(['highest', 'lowest'] as const).map((extreme) => {
        const point = trend[extreme];
        if (!point) return null;
        const title = TITLES[METRICS[trend.field].unit][extreme];
        const valueText = formatMetric(trend.field, point.value, locale);
        const dateText = formatDate(point.nightId, locale);
        return (
          <Tile
            key={extreme}
            icon={ICONS[extreme]}
            title={title}
            accessibilityLabel={`${title}, ${valueText}, ${dateText}`}
            onPress={() => openNight(point.nightId)}
          >
            <Figure text={valueText} />
            <AppText variant="caption" color="muted">
              {dateText}
            </AppText>
          </Tile>
        );
      })}
    </TileGrid>
  );
}
