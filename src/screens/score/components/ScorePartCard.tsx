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
import { capitalize } from '@/domain/format';
import type { Night } from '@/domain/nights/types';
import { SCORE_WEIGHTS, type ScorePart, type ScorePartName } from '@/domain/score';
import { useLocale } from '@/stores/session/SessionContext';
import { describeMissingPart, explainPart, formatPoints } from '../scoreText';

const ICONS: Record<ScorePartName, LucideIcon> = {
  duration: Clock,
  consistency: Moon,
  interruptions: Eye,
};

interface ScorePartCardProps {
  name: ScorePartName;
  /** Undefined when the part has no points. */
  part: ScorePart | undefined;
  night: Night;
}

export function ScorePartCard({ name, part, night }: ScorePartCardProps): ReactElement {
  const locale = useLocale();
  const weight = SCORE_WEIGHTS[name];
  const title = capitalize(name);
  const { title: pointsText, detail: explanation } = part
    ? {
        title: `${formatPoints(part.points)} of ${weight} points`,
        detail: explainPart(part, locale),
      }
    : describeMissingPart(name, night);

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
              {formatPoints(part.points)}
              <AppText variant="caption" color="muted">{` of ${weight}`}</AppText>
            </AppText>
          ) : (
            <AppText variant="detail" color="muted">
              {pointsText}
            </AppText>
          )}
        </View>
      </View>
      {part && <Bar fraction={part.points / weight} />}
      <AppText variant="detail" color="muted">
        {explanation}
      </AppText>
    </Card>
  );
}
