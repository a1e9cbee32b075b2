import type { ReactElement } from 'react';
import { SkyButton } from '@/components/sky/SkyButton';
import { EXPERIMENT_NIGHT_COUNT, type ExperimentPlan } from '@/domain/experiment';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findRunningExperiment } from '@/services/experiment.service';
import { startExperiment } from '@/stores/experiments/experiment.actions';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** The white pill beside a tip. It is hidden while another experiment runs. */
export function TryTipButton({ experiment }: { experiment: ExperimentPlan }): ReactElement | null {
  const session = useSession();
  const navigation = useRootNavigation();
  const running = useJournalQuery(findRunningExperiment);
  if (!running) {
    return (
      <SkyButton
        label="Try it"
        accessibilityHint={`Starts an experiment of ${EXPERIMENT_NIGHT_COUNT} nights`}
        onPress={() => startExperiment(session, experiment)}
      />
    );
  }
  if (running.label !== experiment.label) return null;
  return (
    <SkyButton
      isOutlined
      label="Trying it"
      accessibilityHint="Opens your experiment"
      onPress={() => navigation.navigate('Experiment', { id: running.id })}
    />
  );
}
