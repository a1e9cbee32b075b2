import { chunk } from 'es-toolkit/array';
import { getDifference } from './metrics';
import type { Quartiles } from './statistics';
import { countDates, type DateRange } from './time';
import { getCountedQuartiles, type Trend, type TrendWeek } from './trend';

/** Beyond two years, weeks lie too close together for their line to show a pattern. */
const MAX_WEEKLY_BAND_COUNT = 106;
const WEEKS_PER_WIDE_BAND = 4;
/** A week that the range's end cuts to fewer dates would draw one night as a swing. */
const MIN_BAND_DATE_COUNT = 4;

/** The dates behind one point of a long range's line. */
export interface Band extends DateRange {
  /** Clock times lie within 720 minutes of the trend's median. Null breaks the line. */
  quartiles: Quartiles | null;
}

export function getWeeksPerBand({ weeks }: Trend): number {
  return weeks.length > MAX_WEEKLY_BAND_COUNT ? WEEKS_PER_WIDE_BAND : 1;
}

/** Returns at least one band with quartiles when `trend` has a counted point. */
export function listBands(trend: Trend): Band[] {
  const bands = chunk(trend.weeks, getWeeksPerBand(trend)).flatMap(
    (weeks) => joinWeeks(weeks, trend) ?? [],
  );
  const fullBands = bands.filter((band) => countDates(band) >= MIN_BAND_DATE_COUNT);
  return fullBands.some(({ quartiles }) => quartiles !== null) ? fullBands : bands;
}

function joinWeeks(weeks: readonly TrendWeek[], trend: Trend): Band | null {
  const [first] = weeks;
  const last = weeks[weeks.length - 1];
  if (!first || !last) return null;
  const points = weeks.flatMap((week) => week.points);
  const quartiles = first === last ? first.quartiles : getCountedQuartiles(points, trend.field);
  return {
    start: first.start,
    end: last.end,
    quartiles: quartiles && alignQuartiles(quartiles, trend),
  };
}

function alignQuartiles(quartiles: Quartiles, { field, summary }: Trend): Quartiles {
  const { lowerQuartile, median, upperQuartile } = quartiles;
  const reference = summary?.median ?? median;
  const shift = reference + getDifference(field, median, reference) - median;
  return {
    lowerQuartile: lowerQuartile + shift,
    median: median + shift,
    upperQuartile: upperQuartile + shift,
  };
}
