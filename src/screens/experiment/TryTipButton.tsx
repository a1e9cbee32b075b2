import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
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
  if (running && running.label !== experiment.label) return null;

  const label = running ? 'Trying it' : 'Try it';
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={
        running
          ? 'Opens your experiment'
          : `Starts an experiment of ${EXPERIMENT_NIGHT_COUNT} nights`
      }
      onPress={() =>
        running
          ? navigation.navigate('Experiment', { id: running.id })
          : startExperiment(session, experiment)
      }
      className={`min-h-11 justify-center rounded-full px-4 ${running ? 'border border-white/60' : 'bg-white'}`}
    >
      <AppText
        variant="detail"
        className={`font-semibold ${running ? 'text-white' : 'text-black'}`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
