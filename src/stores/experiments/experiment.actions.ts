import { EXPERIMENT_NIGHT_COUNT, type ExperimentPlan } from '@/domain/experiment';
import type { DateKey } from '@/domain/time';
import * as experimentService from '@/services/experiment.service';
import { commitChange, commitWithConfirmation } from '../session/commitChange';
import type { Session } from '../session/session';

export function startExperiment(session: Session, plan: ExperimentPlan): boolean {
  const confirmation = `Your ${EXPERIMENT_NIGHT_COUNT}-night experiment has started`;
  return commitWithConfirmation(session, confirmation, (_, now) =>
    experimentService.startExperiment(session.store.getState().view, plan, now),
  );
}

export function stopExperiment(session: Session): boolean {
  return commitWithConfirmation(session, 'Experiment stopped', (_, now) =>
    experimentService.stopExperiment(session.store.getState().view, now),
  );
}

/** A null `answer` removes the night's answer. */
export function answerNight(
  session: Session,
  id: string,
  nightId: DateKey,
  answer: boolean | null,
): boolean {
  return commitChange(session, (journal, now) =>
    experimentService.answerNight(journal, id, { nightId, answer }, now),
  );
}

export function markResultSeen(session: Session, id: string): boolean {
  return commitChange(session, (journal, now) =>
    experimentService.markResultSeen(journal, id, now),
  );
}
