import type { ReactElement } from 'react';
import { formatCount } from '@/domain/format';
import type { NightReview } from '@/services/night.service';
import { AppText, Heading } from '../ui/AppText';
import { Card } from '../ui/Card';

export function ReadingCard({
  title,
  review,
}: {
  title: string;
  review: NightReview;
}): ReactElement {
  const { reading, score } = review;
  return (
    <Card>
      <Heading>{title}</Heading>
      <AppText>{reading.paragraph}</AppText>
      {score && (
        <AppText variant="caption" color="muted">
          Compared with your previous {formatCount(reading.baselineNights, 'night')}
        </AppText>
      )}
    </Card>
  );
}
