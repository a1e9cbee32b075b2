import { clamp } from 'es-toolkit/math';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { describeComparison, formatUsual } from '@/components/nights/nightText';
import { useColor } from '@/components/ui/useColor';
import type { Comparison } from '@/domain/baseline';
import { formatMetric, METRICS } from '@/domain/metrics';
import { useOpenNight } from '@/navigation/useOpenNight';
import type { NightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { describeMissingMetrics } from '../nightCardText';
import { findShownMetric, type ShownMetric } from '../shownMetric';

const CHIPS = [
  { field: 'totalSleepMin', icon: Clock },
  { field: 'deepMin', icon: Waves },
  { field: 'onsetMinutesFromMidnight', icon: Moon },
  { field: 'awakenings', icon: Eye },
] as const;

/** A chip for each aspect that the night has, and one line on those that it lacks. */
export function MetricChips({ review }: { review: NightReview }): ReactElement {
  const openNight = useOpenNight();
  const chips = CHIPS.map((chip) => ({ ...chip, metric: findShownMetric(review, chip.field) }));
  const missingFields = chips.filter(({ metric }) => !metric).map(({ field }) => field);
  return (
    <View className="gap-3">
      <TileGrid>
        {chips.map(
          ({ field, icon, metric }) =>
            metric && (
              <MetricChip
                key={field}
                metric={metric}
                icon={icon}
                onPress={() => openNight(review.night.id)}
              />
            ),
        )}
      </TileGrid>
      {missingFields.length > 0 && (
        <AppText variant="caption" color="muted" className="text-center">
          {describeMissingMetrics(review.night, missingFields)}
        </AppText>
      )}
    </View>
  );
}

interface MetricChipProps {
  metric: ShownMetric;
  icon: LucideIcon;
  onPress: () => void;
}

function MetricChip({ metric, ...tileProps }: MetricChipProps): ReactElement {
  const locale = useLocale();
  const { field, value, comparison } = metric;
  const title = field === 'totalSleepMin' ? 'Duration' : METRICS[field].label;
  const valueText = formatMetric(field, value, locale);
  return (
    <Tile
      {...tileProps}
      title={title}
      accessibilityLabel={`${title}, ${valueText}, ${describeComparison(comparison, locale)}`}
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <Figure text={valueText} />
        {comparison && <Arrow comparison={comparison} />}
      </View>
      {comparison && <UsualRangeBar comparison={comparison} />}
      <AppText variant="caption" color="muted">
        {formatUsual(comparison, locale)}
      </AppText>
    </Tile>
  );
}

function Arrow({ comparison }: { comparison: Comparison }): ReactElement {
  const { displayedDifference } = comparison;
  const direction = displayedDifference === 0 ? 'level' : displayedDifference > 0 ? 'up' : 'down';
  const icon = { up: ArrowUp, level: ArrowRight, down: ArrowDown }[direction];
  return (
    <View testID={`arrow-${direction}`} className="-mr-1">
      <Icon icon={icon} color={getMarkColor(comparison)} size={18} />
    </View>
  );
}

/** The user's 25th to 75th percentile, with a dot for the night. */
function UsualRangeBar({ comparison }: { comparison: Comparison }): ReactElement {
  const { lowerQuartile, median, upperQuartile } = comparison.baseline;
  const span = 3 * Math.max(upperQuartile - lowerQuartile, METRICS[comparison.field].minChange);
  const center = (lowerQuartile + upperQuartile) / 2;
  const toPercent = (value: number): number => clamp(50 + ((value - center) / span) * 100, 4, 96);
  return (
    <View className="h-3 justify-center">
      <View className="h-1 rounded-full bg-default" />
      <View
        className="absolute h-1 rounded-full bg-muted/70"
        style={{
          left: `${toPercent(lowerQuartile)}%`,
          right: `${100 - toPercent(upperQuartile)}%`,
        }}
      />
      <View
        className="absolute -ml-1.5 size-3 rounded-full border-2 border-surface"
        style={{
          left: `${toPercent(median + comparison.difference)}%`,
          backgroundColor: useColor(getMarkColor(comparison)),
        }}
      />
    </View>
  );
}

function getMarkColor({ tone }: Comparison): 'foreground' | 'success' | 'warning' {
  return tone === 'neutral' ? 'foreground' : TONE_COLORS[tone];
}
