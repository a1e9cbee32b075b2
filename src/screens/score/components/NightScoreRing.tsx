import type { ReactElement } from 'react';
import { describeScore, Ring, ScoreRing } from '@/components/nights/ScoreRing';
import type { NightReview } from '@/services/night.service';

interface NightScoreRingProps {
  review: NightReview;
  size: number;
  caption?: string;
}

/** A night's score, the progress of its baseline, or a question mark for a partial night. */
export function NightScoreRing({ review, size, caption }: NightScoreRingProps): ReactElement {
  const { night, score, baselineProgress } = review;
  if (night.isPartial) return <Ring size={size} percent={0} text="?" />;
  return (
    <ScoreRing
      size={size}
      score={score?.total}
      baselineProgress={baselineProgress}
      caption={caption}
    />
  );
}

export function describeNightScore({ night, score, baselineProgress }: NightReview): string {
  return night.isPartial ? 'No sleep score' : describeScore(score?.total, baselineProgress);
}
