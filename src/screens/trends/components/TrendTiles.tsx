import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { capitalize, formatCount } from '@/domain/format';
import { formatMetric, METRICS, type MetricUnit } from '@/domain/metrics';
import { useOpenNight } from '@/navigation/useOpenNight';
import type { TrendOverview } from '@/services/trend.service';
import { useLocale } from '@/stores/session/SessionContext';
import { describeMedianSpan, formatTrendDate } from '../trendText';

const EXTREME_TITLES: Record<MetricUnit, { highest: string; lowest: string }> = {
  duration: { highest: 'Longest', lowest: 'Shortest' },
  clock: { highest: 'Latest', lowest: 'Earliest' },
  count: { highest: 'Most', lowest: 'Fewest' },
  bpm: { highest: 'Highest', lowest: 'Lowest' },
};
const ICONS = {
  weekdays: Briefcase,
  weekends: Sun,
  highest: ArrowUpToLine,
  lowest: ArrowDownToLine,
};

/** The medians of weekdays and weekends, and the two extreme nights. */
export function TrendTiles({ trend }: { trend: TrendOverview }): ReactElement | null {
  const locale = useLocale();
  const openNight = useOpenNight();
  const { field, period, dayTypes, extremes } = trend;
  if (!dayTypes && !extremes) return null;

  return (
    <TileGrid>
      {dayTypes &&
        (['weekdays', 'weekends'] as const).map((dayType) => (
          <FigureTile
            key={dayType}
            icon={ICONS[dayType]}
            title={capitalize(dayType)}
            figure={formatMetric(field, dayTypes[dayType].median, locale)}
            captions={[
              describeMedianSpan(dayTypes[dayType], field, locale),
              formatCount(dayTypes[dayType].nightCount, 'night'),
            ]}
          />
        ))}
      {extremes &&
        (['highest', 'lowest'] as const).map((extreme) => (
          <FigureTile
            key={extreme}
            icon={ICONS[extreme]}
            title={EXTREME_TITLES[METRICS[field].unit][extreme]}
            figure={formatMetric(field, extremes[extreme].value, locale)}
            captions={[formatTrendDate(extremes[extreme].night.id, period, locale)]}
            onPress={() => openNight(extremes[extreme].night.id)}
          />
        ))}
    </TileGrid>
  );
}

interface FigureTileProps extends Pick<ComponentProps<typeof Tile>, 'icon' | 'title' | 'onPress'> {
  figure: string;
  captions: (string | null)[];
}

function FigureTile({ figure, captions, ...props }: FigureTileProps): ReactElement {
  return (
    <Tile {...props} accessibilityLabel={[props.title, figure, ...captions].join(', ')}>
      <Figure text={figure} />
      <AppText variant="caption" color="muted">
        {captions.join('\n')}
      </AppText>
    </Tile>
  );
}
