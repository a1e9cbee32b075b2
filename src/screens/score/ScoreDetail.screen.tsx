import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { formatNightDates } from '@/domain/dateFormat';
import { SCORE_PART_NAMES } from '@/domain/score';
import { getScoreFigures } from '@/domain/scoreFigures';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { MissingNightScreen } from '@/screens/night/MissingNight.screen';
import { getNightReview } from '@/services/night.service';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { describeNightScore, NightScoreRing } from './components/NightScoreRing';
import { ScorePartCard } from './components/ScorePartCard';
import { ScoreSum } from './components/ScoreSum';
import { describeStatus } from './scoreText';

export function ScoreDetailScreen({ route }: RootScreenProps<'ScoreDetail'>): ReactElement {
  const { nightId } = route.params;
  const locale = useLocale();
  const { lastNightId } = useDates();
  const review = useJournalQuery(getNightReview, nightId);
  if (!review) return <MissingNightScreen nightId={nightId} />;

  const { night, score } = review;
  const figures = score && getScoreFigures(score);
  const status = describeStatus(review, nightId === lastNightId);
  return (
    <Screen title="Sleep score" subtitle={formatNightDates(nightId, locale)}>
      <Card className="items-center gap-1 py-5">
        <View
          accessible
          role="img"
          accessibilityLabel={describeNightScore(review)}
          className="mb-3"
        >
          <NightScoreRing size={120} review={review} caption="of 100" />
        </View>
        <AppText variant="label" className="text-center">
          {status.title}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">
          {status.detail}
        </AppText>
      </Card>
      {SCORE_PART_NAMES.map((name) => (
        <ScorePartCard
          key={name}
          name={name}
          part={figures?.parts.find((part) => part.name === name)}
          night={night}
        />
      ))}
      {score && figures && (
        <Deferred>
          <ScoreSum score={score} figures={figures} />
          <AppText variant="caption" color="muted" className="px-4 text-center">
            The score compares this night with your own usual, not with an ideal. It uses exact
            times, so your own sums can differ by a few tenths.
          </AppText>
        </Deferred>
      )}
    </Screen>
  );
}
