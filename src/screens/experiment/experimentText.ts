import { formatDateRange } from '@/domain/dateFormat';
import { EXPERIMENT_NIGHT_COUNT } from '@/domain/experiment';
import type { Locale } from '@/domain/locale';
import { countDates, getLaterDate, type DateKey } from '@/domain/time';
import type { ExperimentReview } from '@/services/experiment.service';

/** "night 6 of 14" for `nightId`, within the experiment's first and last night. */
export function describeProgress({ startNightId }: ExperimentReview, nightId: DateKey): string {
  const nightNumber = countDates({ start: startNightId, end: getLaterDate(startNightId, nightId) });
  return `night ${Math.min(nightNumber, EXPERIMENT_NIGHT_COUNT)} of ${EXPERIMENT_NIGHT_COUNT}`;
}

/** "Dec 21 – Jan 3, 2027", followed by "· Stopped" for one that ended early. */
export function describeDates(experiment: ExperimentReview, locale: Locale): string {
  const { startNightId: start, endNightId, nights } = experiment;
  const dates = formatDateRange({ start, end: getLaterDate(start, endNightId) }, locale);
  return nights.length < EXPERIMENT_NIGHT_COUNT ? `${dates} · Stopped` : dates;
}
