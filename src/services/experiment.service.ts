import { omit } from 'es-toolkit/object';
import { countBaselineNights } from '@/domain/baseline';
import {
  createExperiment,
  getEndNightId,
  getExperimentNight,
  getPlannedEndNightId,
  type Experiment,
  type ExperimentNight,
  type ExperimentPlan,
} from '@/domain/experiment';
import { getExperimentResult, type ExperimentResult } from '@/domain/experimentResult';
import { isCounted } from '@/domain/nights/types';
import type { Tag } from '@/domain/notes';
import { listDates, shiftDate, type DateKey } from '@/domain/time';
import { getBaselineSource, type Journal } from './journal/journal';
import { readNote } from './journal/noteRows';
import { getUpdateTime } from './journal/updateTime';
import type { JournalView } from './journal/view';

/** For how long Today offers a result that the user has not looked at. */
const RESULT_DAY_COUNT = 14;

/** An experiment with everything that derives from it. */
export interface ExperimentReview extends Experiment {
  endNightId: DateKey;
  /** Its nights up to `endNightId`, oldest first, future ones too. */
  nights: ExperimentNight[];
  avoidedTag: Tag | undefined;
  /** Null while it runs, because stopping on an interim result would bias the test. */
  result: ExperimentResult | null;
}

/** Returns the ids of the experiments, newest first. */
export function listExperimentIds({ journal }: JournalView): string[] {
  return journal.tables.experiments.listIds().reverse();
}

export function findExperiment(view: JournalView, id: string): ExperimentReview | undefined {
  const { journal } = view;
  const { experiments, tags } = journal.tables;
  const experiment = experiments.getRow(id);
  if (!experiment) return undefined;
  const laterIds = experiments.listIds().filter((other) => other > id);
  const next = findFirstRow(journal, laterIds);
  const endNightId = getEndNightId(experiment, next);
  const nights = listNights(journal, experiment, endNightId);
  const isClosed = next !== undefined || experiment.stopNightId !== null || experiment.isResultSeen;
  const isRunning = !isClosed && isAwaitingNights(view, nights);
  return {
    ...experiment,
    endNightId,
    nights,
    avoidedTag: experiment.avoidedTagId === null ? undefined : tags.getRow(experiment.avoidedTagId),
    result: isRunning ? null : getResult(journal, experiment, nights),
  };
}

/** Returns the running experiment, or one that has just ended with a result not yet seen. */
export function findCurrentExperiment(view: JournalView): ExperimentReview | undefined {
  const latest = findFirstRow(view.journal, listExperimentIds(view));
  if (!latest || latest.isResultSeen) return undefined;
  const isRecent = view.today <= shiftDate(getPlannedEndNightId(latest), RESULT_DAY_COUNT);
  return isRecent ? findExperiment(view, latest.id) : undefined;
}

export function findRunningExperiment(view: JournalView): ExperimentReview | undefined {
  const current = findCurrentExperiment(view);
  return current?.result === null ? current : undefined;
}

/** Returns the experiment that `nightId` is a night of, running or ended. */
export function findExperimentOnNight(journal: Journal, nightId: DateKey): Experiment | undefined {
  const startedIds = journal.tables.experiments
    .listIds()
    .filter((id) => id < shiftDate(nightId, 1));
  const experiment = findFirstRow(journal, startedIds.reverse());
  return experiment && nightId <= getEndNightId(experiment, undefined) ? experiment : undefined;
}

/** Returns how many nights an experiment that starts tonight could compare with. */
export function getEarlierNightCount({ journal, tonightId }: JournalView): number {
  return countBaselineNights(getBaselineSource(journal), tonightId);
}

/** Starts `plan` tonight, and stops the running experiment. */
export function startExperiment(view: JournalView, plan: ExperimentPlan, now: number): void {
  stopExperiment(view, now);
  const experiment = createExperiment(plan, view.tonightId, now);
  view.journal.tables.experiments.setRow(experiment.id, experiment);
}

/** Ends the running experiment with last night. One that has had no night yet is removed. */
export function stopExperiment(view: JournalView, now: number): void {
  const { journal, lastNightId } = view;
  const running = findRunningExperiment(view);
  if (!running) return;
  if (lastNightId < running.startNightId) journal.tables.experiments.removeRow(running.id);
  else updateExperiment(journal, running.id, { stopNightId: lastNightId, isResultSeen: true }, now);
}

export function answerNight(
  journal: Journal,
  id: string,
  { nightId, answer }: Pick<ExperimentNight, 'nightId' | 'answer'>,
  now: number,
): void {
  const answers: Experiment['answers'] = omit(
    journal.tables.experiments.getRow(id)?.answers ?? {},
    [nightId],
  );
  if (answer !== null) answers[nightId] = answer;
  updateExperiment(journal, id, { answers }, now);
}

export function markResultSeen(journal: Journal, id: string, now: number): void {
  updateExperiment(journal, id, { isResultSeen: true }, now);
}

/** Stores the answers that `tagId` implies, so that deleting the tag changes no result. */
export function storeAvoidedTagAnswers(journal: Journal, tagId: string): void {
  const { experiments } = journal.tables;
  for (const experiment of experiments.listRows()) {
    if (experiment.avoidedTagId !== tagId) continue;
    const answers = { ...experiment.answers };
    for (const night of listNights(journal, experiment, getPlannedEndNightId(experiment))) {
      if (night.hasAvoidedTag) answers[night.nightId] = false;
    }
    experiments.setRow(experiment.id, { ...experiment, answers });
  }
}

function updateExperiment(
  journal: Journal,
  id: string,
  changes: Partial<Experiment>,
  now: number,
): void {
  const { experiments } = journal.tables;
  const previous = experiments.getRow(id);
  if (!previous) throw new RangeError(`No experiment has the id ${id}`);
  experiments.setRow(id, { ...previous, ...changes, updatedAt: getUpdateTime(previous, now) });
}

/** Returns the first readable experiment among `ids`. */
function findFirstRow({ tables }: Journal, ids: readonly string[]): Experiment | undefined {
  const id = ids.find((candidate) => tables.experiments.getRow(candidate));
  return id === undefined ? undefined : tables.experiments.getRow(id);
}

function listNights({ tables }: Journal, experiment: Experiment, end: DateKey): ExperimentNight[] {
  return listDates({ start: experiment.startNightId, end }).map((nightId) =>
    getExperimentNight(experiment, nightId, readNote(tables, nightId)?.tagIds ?? []),
  );
}

/** On the last morning the result waits for that night's answer, and after a yes for its sleep. */
function isAwaitingNights(
  { journal, lastNightId }: JournalView,
  nights: readonly ExperimentNight[],
): boolean {
  const final = nights.at(-1);
  if (!final || lastNightId > final.nightId) return false;
  if (lastNightId < final.nightId || final.answer === null) return true;
  return final.answer && !journal.nights.getNight(final.nightId);
}

function getResult(
  journal: Journal,
  experiment: Experiment,
  nights: readonly ExperimentNight[],
): ExperimentResult {
  const yesIds = nights.filter(({ answer }) => answer).map(({ nightId }) => nightId);
  const yesNights = yesIds.flatMap((id) => journal.nights.getNight(id) ?? []).filter(isCounted);
  return getExperimentResult(experiment, yesIds.length, yesNights, getBaselineSource(journal));
}
