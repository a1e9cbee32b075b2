import { METRICS, type DurationField, type MetricField } from '../metrics';
import type { NightSummary } from '../nights/types';
import { getMedian, listValues } from '../statistics';

/** The figures of one period. They depend on its counted nights and on nothing else. */
export interface PeriodSummary {
  nightCount: number;
  durationField: DurationField;
  medians: Record<MetricField, number | null>;
}

export function summarizeNights(nights: readonly NightSummary[]): PeriodSummary {
  const medians = Object.fromEntries(
    (Object.keys(METRICS) as MetricField[]).map((field) => [
      field,
      getMedian(field, listValues(nights, field)),
    ]),
  ) as PeriodSummary['medians'];
  return { nightCount: nights.length, durationField: getDurationField(nights), medians };
}

/** Returns total sleep, or time in bed when most of `nights` were recorded without a watch. */
function getDurationField(nights: readonly NightSummary[]): DurationField {
  const watchNightCount = listValues(nights, 'totalSleepMin').length;
  return watchNightCount * 2 >= nights.length ? 'totalSleepMin' : 'timeInBedMin';
}
