import { z } from 'zod';
import { METRIC_FIELDS } from '@/domain/metrics';
import { SCORE_PART_NAMES } from '@/domain/score';

const metricField = z.enum(METRIC_FIELDS);

const comparisonSchema = z.object({
  field: metricField,
  value: z.number(),
  baseline: z.object({
    lowerQuartile: z.number(),
    median: z.number(),
    upperQuartile: z.number(),
    nightCount: z.number(),
  }),
  difference: z.number(),
  displayedDifference: z.number(),
  tone: z.enum(['positive', 'negative', 'neutral']),
});

const scoreSchema = z.object({
  total: z.number(),
  earnedPoints: z.number(),
  measuredWeight: z.number(),
  parts: z.array(
    z.object({ name: z.enum(SCORE_PART_NAMES), points: z.number(), comparison: comparisonSchema }),
  ),
});

const readingSchema = z.object({
  headline: z.string(),
  paragraph: z.string(),
  tip: z.object({
    text: z.string(),
    trial: z.object({ tagLabel: z.string(), metric: metricField }).nullable(),
  }),
  baselineNights: z.number(),
});

/** The newest night's reading. The app recomputes a row that fails, so a change needs no migration. */
export const storedReadingSchema = z.object({
  nightId: z.string(),
  uses24HourClock: z.boolean(),
  review: z.object({
    score: scoreSchema.nullable(),
    reading: readingSchema,
    comparisons: z.record(metricField, comparisonSchema.nullable()),
    baselinePosition: z.number(),
  }),
  /** The scores of the seven dates that end with `nightId`. */
  recentScores: z.record(z.string(), z.number().nullable()),
});

export type StoredReading = z.infer<typeof storedReadingSchema>;
