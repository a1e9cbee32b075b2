import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/List';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { EXPERIMENT_NIGHT_COUNT } from '@/domain/experiment';
import { MIN_GROUP_NIGHTS } from '@/domain/experimentResult';
import type { MetricField } from '@/domain/metrics';
import type { Tag } from '@/domain/notes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import {
  findRunningExperiment,
  getEarlierNightCount,
  listExperimentIds,
} from '@/services/experiment.service';
import { startExperiment } from '@/stores/experiments/experiment.actions';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { ExperimentRow } from './components/ExperimentRow';

interface AvoidTagButtonProps {
  tag: Tag;
  /** The metric that the experiment compares. */
  metric?: MetricField;
}

/** Starts an experiment without `tag` or shows the running one, and leads to the past ones. */
export function AvoidTagButton({
  tag,
  metric = 'totalSleepMin',
}: AvoidTagButtonProps): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();
  const running = useJournalQuery(findRunningExperiment);
  const hasPastExperiment = useJournalQuery(listExperimentIds).some((id) => id !== running?.id);
  const hasBaseline = useJournalQuery(getEarlierNightCount) >= MIN_GROUP_NIGHTS;
  const [isConfirming, setIsConfirming] = useState(false);

  function startAvoiding(): void {
    setIsConfirming(false);
    startExperiment(session, {
      label: `Going without “${tag.label}”`,
      metric,
      avoidedTagId: tag.id,
    });
  }

  return (
    <View className="gap-2">
      {running?.avoidedTagId === tag.id ? (
        <ListSection>
          <ExperimentRow id={running.id} />
        </ListSection>
      ) : (
        <Button
          variant="tertiary"
          icon={FlaskConical}
          label={`Try ${EXPERIMENT_NIGHT_COUNT} nights without it`}
          isDisabled={!hasBaseline}
          onPress={running ? () => setIsConfirming(true) : startAvoiding}
        />
      )}
      {!hasBaseline && (
        <AppText variant="caption" color="muted" className="text-center">
          {`An experiment needs ${MIN_GROUP_NIGHTS} earlier nights to compare with.`}
        </AppText>
      )}
      {hasPastExperiment && (
        <Button
          variant="text"
          label="Past experiments"
          onPress={() => navigation.navigate('Experiments')}
        />
      )}
      {isConfirming && running && (
        <ConfirmDialog
          title="Stop your current experiment?"
          message={`You can run one at a time, and you’re trying this now: ${running.label}.`}
          confirmLabel="Stop it and start this"
          cancelLabel="Keep going"
          onCancel={() => setIsConfirming(false)}
          onConfirm={startAvoiding}
        />
      )}
    </View>
  );
}
