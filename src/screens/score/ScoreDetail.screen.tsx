import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MissingNightScreen } from '@/screens/night/MissingNight.screen';
import { describeScore, ScoreRing } from '@/components/nights/ScoreRing';
import { MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { formatNightDates } from '@/domain/dateFormat';
import { formatList } from '@/domain/format';
import { findScorePart, SCORE_PART_NAMES } from '@/domain/score';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getNightReview } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { ScorePartCard } from './components/ScorePartCard';

export function ScoreDetailScreen({ route }: RootScreenProps<'ScoreDetail'>): ReactElement {
  const { nightId } = route.params;
  const locale = useLocale();
  const review = useJournalQuery(getNightReview, nightId);
  if (!review) return <MissingNightScreen nightId={nightId} />;

  const { night, score, baselineProgress } = review;
  return (
    <Screen title="Sleep score" subtitle={formatNightDates(nightId, locale)}>
      <Card className="items-center gap-1 py-5">
        <View
          accessible
          role="img"
          accessibilityLabel={describeScore(score?.total, baselineProgress)}
          className="mb-3"
        >
          <ScoreRing
            size={144}
            score={score?.total}
            baselineProgress={baselineProgress}
            caption="of 100"
          />
        </View>
        <AppText className="text-center">
          {score
            ? `${score.earnedPoints.toFixed(1)} of ${score.measuredWeight} measured points`
            : 'No score yet'}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">
          {score
            ? `Includes ${formatList(score.parts.map(({ name }) => name))}`
            : `Scores start once there are ${MIN_BASELINE_NIGHTS} nights to compare with`}
        </AppText>
      </Card>
      {SCORE_PART_NAMES.map((name) => (
        <ScorePartCard key={name} name={name} part={findScorePart(score, name)} night={night} />
      ))}
      <AppText variant="caption" color="muted" className="px-4 text-center">
        The score compares this night with your own usual, not with an ideal.
      </AppText>
    </Screen>
  );
}
