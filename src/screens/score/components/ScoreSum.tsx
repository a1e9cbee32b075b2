import type { ReactElement } from 'react';
import { MetricTable, type MetricRow } from '@/components/metrics/MetricTable';
import type { Score } from '@/domain/score';
import type { ScoreFigures } from '@/domain/scoreFigures';
import { formatPoints } from '../scoreText';

interface ScoreSumProps {
  score: Score;
  figures: ScoreFigures;
}

/** The steps from the parts' points to the score. */
export function ScoreSum({
  score: { total, measuredWeight },
  figures,
}: ScoreSumProps): ReactElement {
  const earned = formatPoints(figures.earnedPoints);
  const isRescaled = measuredWeight < 100;
  const rows: MetricRow[] = [
    {
      label: 'Points earned',
      basis: figures.parts.map(({ points }) => formatPoints(points)).join(' + '),
      value: `${earned} of ${measuredWeight}`,
      tone: 'neutral',
    },
    {
      label: isRescaled ? 'Scaled to 100' : 'Sleep score',
      basis: `${isRescaled ? `${earned} ÷ ${measuredWeight} × 100` : earned}, rounded`,
      value: String(total),
      tone: 'neutral',
    },
  ];
  return <MetricTable label="How it adds up" rows={rows} />;
}
