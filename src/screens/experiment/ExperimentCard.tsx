import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { countAnswers } from '@/domain/experiment';
import { describeResult } from '@/domain/experimentResult';
import { formatCount } from '@/domain/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findCurrentExperiment, type ExperimentReview } from '@/services/experiment.service';
import { markResultSeen } from '@/stores/experiments/experiment.actions';
import { useNightWording } from '@/stores/nights/useNightWording';
import { useNoteNightId } from '@/stores/notes/useNoteNightId';
import { useDates, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AnswerBar } from './components/AnswerBar';
import { AnswerRow } from './components/AnswerRow';
import { ResultHeadline } from './components/ResultHeadline';
import { describeProgress } from './experimentText';

/** Asks about the running experiment, and tells its result until the user has seen it. */
export function ExperimentCard(): ReactElement | null {
  const session = useSession();
  const navigation = useRootNavigation();
  const noteNightId = useNoteNightId();
  const experiment = useJournalQuery(findCurrentExperiment);
  if (!experiment) return null;

  const { id, label, nights, result } = experiment;
  const status = result
    ? 'Your experiment has ended'
    : `You’re trying · ${describeProgress(experiment, noteNightId)}`;

  function openExperiment(): void {
    navigation.navigate('Experiment', { id });
    if (result) markResultSeen(session, id);
  }

  return (
    <Card className="gap-3">
      <Touchable
        accessibilityLabel={`${status}, ${label}`}
        onPress={openExperiment}
        className="min-h-11 flex-row items-center gap-3"
      >
        <IconTile icon={FlaskConical} />
        <View className="flex-1">
          <AppText variant="caption" color="muted">
            {status}
          </AppText>
          <AppText variant="strong">{label}</AppText>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Touchable>
      <AnswerBar nights={nights} />
      {result ? (
        <>
          <ResultHeadline result={result} />
          <AppText variant="detail" color="muted">
            {describeResult(result)}
          </AppText>
          <Button variant="tertiary" label="Got it" onPress={() => markResultSeen(session, id)} />
        </>
      ) : (
        <DailyQuestion experiment={experiment} />
      )}
    </Card>
  );
}

function DailyQuestion({ experiment }: { experiment: ExperimentReview }): ReactElement {
  const noteNightId = useNoteNightId();
  const { tonightId } = useDates();
  const { lastNight, tonight } = useNightWording();
  const nights = experiment.nights.filter(({ nightId }) => nightId <= noteNightId);
  const night = nights.at(-1);
  if (!night) {
    return (
      <AppText variant="detail" color="muted">
        From later today, you’ll be asked here once a day whether you did it.
      </AppText>
    );
  }
  const question = (night.nightId === tonightId ? tonight : lastNight).experimentQuestion;
  const unansweredCount = countAnswers(nights.slice(0, -1), null);
  return (
    <>
      <AnswerRow experiment={experiment} night={night} question={question} />
      {unansweredCount > 0 && (
        <AppText variant="caption" color="muted">
          {`${formatCount(unansweredCount, 'earlier night')} still to answer`}
        </AppText>
      )}
    </>
  );
}
