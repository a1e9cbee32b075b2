import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Bar } from '@/components/ui/ProgressBar';
import { MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { capitalize, formatCount, formatDurationInWords } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { formatMetric, METRICS } from '@/domain/metrics';
import type { Night } from '@/domain/nights/types';
import { SCORE_WEIGHTS, type ScorePart, type ScorePartName } from '@/domain/score';
import { useLocale } from '@/stores/session/SessionContext';

const ICONS: Record<ScorePartName, LucideIcon> = {
  duration: Clock,
  consistency: Moon,
  interruptions: Eye,
};

interface ScorePartCardProps {
  name: ScorePartName;
  /** Undefined when the part was not measured. */
  part: ScorePart | undefined;
  night: Night;
}

export function ScorePartCard({ name, part, night }: ScorePartCardProps): ReactElement {
  const locale = useLocale();
  const weight = SCORE_WEIGHTS[name];
  const title = capitalize(name);
  const explanation = part
    ? describeInput(part, night, locale)
    : `Worth ${weight} points. ${explainMissingPart(name, night)}`;
  const pointsText = part ? `${part.points.toFixed(1)} of ${weight} points` : 'Not measured';

  return (
    <Card
      accessible
      accessibilityLabel={`${title}, ${pointsText}. ${explanation}`}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={ICONS[name]} isMuted={!part} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText variant="heading" color={part ? 'foreground' : 'muted'} className="grow">
            {title}
          </AppText>
          {part ? (
            <AppText variant="subheading">
              {part.points.toFixed(1)}
              <AppText variant="caption" color="muted">{` of ${weight}`}</AppText>
            </AppText>
          ) : (
            <AppText variant="detail" color="muted">
              Not measured
            </AppText>
          )}
        </View>
      </View>
      <Bar fraction={(part?.points ?? 0) / weight} />
      <AppText variant="detail" color="muted">
        {explanation}
      </AppText>
    </Card>
  );
}

function describeInput({ name, comparison }: ScorePart, night: Night, locale: Locale): string {
  const { field, value, baseline, displayedDifference } = comparison;
  const valueText = formatMetric(field, value, locale);
  const usualText = formatMetric(field, baseline.median, locale);
  switch (name) {
    case 'duration':
      return `${field === 'totalSleepMin' ? 'Slept' : 'In bed'} ${valueText}, against your usual ${usualText}`;
    case 'consistency': {
      const action = `${METRICS[field].label} at ${valueText}`;
      if (displayedDifference === 0) return `${action}, your usual time`;
      return `${action}, ${formatDurationInWords(Math.abs(displayedDifference))} from your usual ${usualText}`;
    }
    case 'interruptions':
      return `${formatCount(value, 'awakening')}, against your usual ${usualText}`;
  }
}

function explainMissingPart(name: ScorePartName, night: Night): string {
  if (name !== 'interruptions' || night.metrics.awakenings !== null) {
    return `Needs ${MIN_BASELINE_NIGHTS} earlier nights to compare with.`;
  }
  return night.source === 'phoneOnly'
    ? 'Needs a watch worn to bed, so it is left out.'
    : 'Waking wasn’t recorded this night, so it is left out.';
}
