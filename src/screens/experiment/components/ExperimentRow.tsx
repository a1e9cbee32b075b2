import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { getResultHeadline, type ExperimentResult } from '@/domain/experimentResult';
import { STRENGTH_LABELS } from '@/domain/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findExperiment } from '@/services/experiment.service';
import { useNoteNightId } from '@/stores/notes/useNoteNightId';
import { useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { describeDates, describeProgress } from '../experimentText';

export function ExperimentRow({ id }: { id: string }): ReactElement | null {
  const navigation = useRootNavigation();
  const locale = useLocale();
  const nightId = useNoteNightId();
  const experiment = useJournalQuery(findExperiment, id);
  if (!experiment) return null;
  return (
    <ListRow
      hasChevron
      title={experiment.label}
      description={
        experiment.result
          ? `${describeOutcome(experiment.result)}\n${describeDates(experiment, locale)}`
          : `You’re trying · ${describeProgress(experiment, nightId)}`
      }
      onPress={() => navigation.navigate('Experiment', { id })}
    />
  );
}

function describeOutcome(result: ExperimentResult): string {
  const strength = result.kind === 'compared' ? result.comparison.strength : null;
  const headline = getResultHeadline(result);
  return strength ? `${headline} · ${STRENGTH_LABELS[strength]}` : headline;
}
