import { z } from 'zod';
import { METRIC_FIELDS } from './metrics';
import { dateKeySchema, defineRow } from './rowSchema';
import { getEarlierDate, shiftDate, type DateKey } from './time';

export const EXPERIMENT_NIGHT_COUNT = 14;

export const experimentRow = defineRow((instant) =>
  z.object({
    /** Begins with `startNightId`, so that ids sort in the order of starting. */
    id: z.string().min(1),
    /** What the user tries, such as "No coffee after 2:00 PM". */
    label: z.string().min(1),
    metric: z.enum([...METRIC_FIELDS, 'bedtimeMinutesFromMidnight']),
    /** A night with this tag counts as answered no. The tag may have been deleted. */
    avoidedTagId: z.string().nullable(),
    startNightId: dateKeySchema,
    /** The last night of an experiment that the user stopped. */
    stopNightId: dateKeySchema.nullable(),
    /** Whether the user did it, by night id. */
    answers: z.record(dateKeySchema, z.boolean()),
    isResultSeen: z.boolean(),
    updatedAt: instant,
  }),
);
export type Experiment = z.infer<typeof experimentRow.stored>;

/** What a tip or a tag proposes to try. */
export type ExperimentPlan = Pick<Experiment, 'label' | 'metric' | 'avoidedTagId'>;

export interface ExperimentNight {
  nightId: DateKey;
  /** Null while unanswered. */
  answer: boolean | null;
  hasAvoidedTag: boolean;
}

export function createExperiment(
  plan: ExperimentPlan,
  startNightId: DateKey,
  now: number,
): Experiment {
  return {
    id: `${startNightId}-${now.toString(36)}`,
    label: plan.label,
    metric: plan.metric,
    avoidedTagId: plan.avoidedTagId,
    startNightId,
    stopNightId: null,
    answers: {},
    isResultSeen: false,
    updatedAt: now,
  };
}

export function getPlannedEndNightId({ startNightId }: Experiment): DateKey {
  return shiftDate(startNightId, EXPERIMENT_NIGHT_COUNT - 1);
}

/** The start of `next` ends `experiment`, so that only one runs, also after a restore. */
export function getEndNightId(experiment: Experiment, next: Experiment | undefined): DateKey {
  const plannedId = getPlannedEndNightId(experiment);
  const ownId = getEarlierDate(plannedId, experiment.stopNightId ?? plannedId);
  return next ? getEarlierDate(ownId, shiftDate(next.startNightId, -1)) : ownId;
}

/** `tagIds` are those of the night's note. */
export function getExperimentNight(
  { answers, avoidedTagId }: Experiment,
  nightId: DateKey,
  tagIds: readonly string[],
): ExperimentNight {
  const hasAvoidedTag = avoidedTagId !== null && tagIds.includes(avoidedTagId);
  return { nightId, answer: hasAvoidedTag ? false : (answers[nightId] ?? null), hasAvoidedTag };
}

export function countAnswers(nights: readonly ExperimentNight[], answer: boolean | null): number {
  return nights.filter((night) => night.answer === answer).length;
}
