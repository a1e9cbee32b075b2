import type { ReactElement } from 'react';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeRatings, type RatingSummary } from '@/domain/reports/ratings';
import { LabelledBars } from './LabelledBars';

export function RatingsCard({ ratings }: { ratings: RatingSummary }): ReactElement {
  const bars = ratings.counts.map(({ label, nightCount }) => ({
    label,
    value: nightCount,
    valueText: String(nightCount),
  }));
  return (
    <Card>
      <Heading>How you felt</Heading>
      {ratings.ratedNightCount === 0 ? (
        <AppText variant="detail" color="muted">
          None of these mornings has a rating. Say how you feel on Today, and your reports will show
          it.
        </AppText>
      ) : (
        <>
          <AppText variant="callout">{describeRatings(ratings)}</AppText>
          <LabelledBars bars={bars} />
        </>
      )}
    </Card>
  );
}
