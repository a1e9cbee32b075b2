import { getDateFraction } from '@/components/charts/dateAxis';
import type { BandPoint } from '@/components/charts/BandChart';
import { getDifference } from '@/domain/metrics';
import type { Trend, TrendWeek } from '@/domain/trend';

/** Clock times are shifted by whole days to lie within 720 minutes of the trend's median. */
export function getBandPoint(week: TrendWeek, { field, period, summary }: Trend): BandPoint {
  const fraction = getDateFraction(week, period);
  if (!week.quartiles || !summary) return { fraction, quartiles: week.quartiles };
  const { lowerQuartile, median, upperQuartile } = week.quartiles;
  const shift = summary.median + getDifference(field, median, summary.median) - median;
  return {
    fraction,
    quartiles: {
      lowerQuartile: lowerQuartile + shift,
      median: median + shift,
      upperQuartile: upperQuartile + shift,
    },
  };
}
