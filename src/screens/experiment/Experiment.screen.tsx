import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/List';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { formatNightDates } from '@/domain/dateFormat';
import { EARLIER_NIGHT_COUNT, MIN_GROUP_NIGHTS } from '@/domain/experimentResult';
import { capitalize } from '@/domain/format';
import { METRICS } from '@/domain/metrics';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { findExperiment, type ExperimentReview } from '@/services/experiment.service';
import { stopExperiment } from '@/stores/experiments/experiment.actions';
import { useNoteNightId } from '@/stores/notes/useNoteNightId';
import { useDates, useLocale, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AnswerBar, describeAnswers } from './components/AnswerBar';
import { AnswerRow } from './components/AnswerRow';
import { ResultCard } from './components/ResultCard';
import { describeDates, describeProgress } from './experimentText';

export function ExperimentScreen({
  route,
  navigation,
}: RootScreenProps<'Experiment'>): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const { lastNightId, tonightId } = useDates();
  const experiment = useJournalQuery(findExperiment, route.params.id);
  const [isStopping, setIsStopping] = useState(false);
  if (!experiment) {
    return (
      <Screen title="Experiment">
        <EmptyState
          icon={FlaskConical}
          title="This experiment is gone"
          message="You can start one from the tip on Today, or from a tag’s page."
        />
      </Screen>
    );
  }

  const askedNights = experiment.nights.filter(({ nightId }) => nightId <= tonightId).reverse();
  const hasHadNight = experiment.startNightId <= lastNightId;

  function confirmStop(): void {
    setIsStopping(false);
    if (stopExperiment(session) && !hasHadNight) navigation.goBack();
  }

  return (
    <Screen
      title="Experiment"
      subtitle={describeDates(experiment, locale)}
      overlays={
        isStopping && (
          <ConfirmDialog
            title="Stop this experiment?"
            message={
              hasHadNight
                ? `Your answers stay. You get a result if you did it on at least ${MIN_GROUP_NIGHTS} nights.`
                : 'It hasn’t had a night yet, so it will be removed.'
            }
            confirmLabel="Stop it"
            cancelLabel="Keep going"
            onCancel={() => setIsStopping(false)}
            onConfirm={confirmStop}
          />
        )
      }
    >
      <Overview experiment={experiment} />
      {experiment.result && <ResultCard result={experiment.result} />}
      {askedNights.length > 0 && (
        <ListSection label="Did you do it?">
          {askedNights.map((night) => (
            <View key={night.nightId} className="px-4 py-2">
              <AnswerRow
                experiment={experiment}
                night={night}
                question={formatNightDates(night.nightId, locale)}
              />
            </View>
          ))}
        </ListSection>
      )}
      {!experiment.result && (
        <Button variant="tertiary" label="Stop experiment" onPress={() => setIsStopping(true)} />
      )}
    </Screen>
  );
}

function Overview({ experiment }: { experiment: ExperimentReview }): ReactElement {
  const { label, metric, nights, avoidedTag, result } = experiment;
  const nightId = useNoteNightId();
  const answers = describeAnswers(nights);
  const method = `Do it on at least ${MIN_GROUP_NIGHTS} nights. At the end, you’ll see your ${METRICS[metric].noun} on those nights beside the ${EARLIER_NIGHT_COUNT} before you started.`;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FlaskConical} />
        <View className="flex-1">
          <Heading>{label}</Heading>
          <AppText variant="caption" color="muted">
            {result ? answers : `${capitalize(describeProgress(experiment, nightId))} · ${answers}`}
          </AppText>
        </View>
      </View>
      <AnswerBar nights={nights} />
      {!result && (
        <AppText variant="detail" color="muted">
          {avoidedTag ? `${method} A night tagged ${avoidedTag.label} counts as no.` : method}
        </AppText>
      )}
    </Card>
  );
}
