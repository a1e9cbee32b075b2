import { z } from 'zod';
import { METRIC_FIELDS } from './metrics';
import { dateKeySchema, defineRow } from './rowSchema';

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
