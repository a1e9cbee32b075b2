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
import type { NoteNight } from '@/domain/noteNight';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findCurrentExperiment, type ExperimentReview } from '@/services/experiment.service';
import { markResultSeen } from '@/stores/experiments/experiment.actions';
import { useNoteNight } from '@/stores/notes/useNoteNight';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AnswerBar } from './components/AnswerBar';
import { AnswerRow } from './components/AnswerRow';
import { ResultHeadline } from './components/ResultHeadline';
import { describeProgress } from './experimentText';

const QUESTIONS: Record<NoteNight['name'], string> = {
  'last night': 'Did you last night?',
  tonight: 'Did you today?',
  'today’s sleep': 'Did you, for today’s sleep?',
  'tomorrow’s sleep': 'Did you, for tomorrow’s sleep?',
};

/** Asks about the running experiment, and tells its result until the user has seen it. */
export function ExperimentCard(): ReactElement | null {
  const session = useSession();
  const navigation = useRootNavigation();
  const noteNight = useNoteNight();
  const experiment = useJournalQuery(findCurrentExperiment);
  if (!experiment) return null;

  const { id, label, nights, result } = experiment;
  const status = result
    ? 'Your experiment has ended'
    : `You’re trying · ${describeProgress(experiment, noteNight.nightId)}`;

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
        <DailyQuestion experiment={experiment} noteNight={noteNight} />
      )}
    </Card>
  );
}

interface DailyQuestionProps {
  experiment: ExperimentReview;
  noteNight: NoteNight;
}

function DailyQuestion({ experiment, noteNight }: DailyQuestionProps): ReactElement {
  const nights = experiment.nights.filter(({ nightId }) => nightId <= noteNight.nightId);
  const night = nights.at(-1);
  if (!night) {
    return (
      <AppText variant="detail" color="muted">
        From this evening on, you’ll be asked here once a day whether you did it.
      </AppText>
    );
  }
  // On the afternoon after the final night, the question stays with that night.
  const question = QUESTIONS[night.nightId === noteNight.nightId ? noteNight.name : 'last night'];
  const missedCount = countAnswers(nights.slice(0, -1), null);
  return (
    <>
      <AnswerRow experiment={experiment} night={night} question={question} />
      {missedCount > 0 && (
        <AppText variant="caption" color="muted">
          {`Open the experiment to answer ${formatCount(missedCount, 'earlier night')}.`}
        </AppText>
      )}
    </>
  );
}
