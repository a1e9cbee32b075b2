import { apportion } from './apportion';
import type { Score, ScorePart } from './score';

/** A score's points to one decimal, rounded so that the arithmetic holds on the rounded figures. */
export interface ScoreFigures {
  parts: ScorePart[];
  /** The sum of the points of `parts`. Scaled to 100, it rounds to the score's total. */
  earnedPoints: number;
}

export function getScoreFigures({
  total,
  earnedPoints,
  measuredWeight,
  parts,
}: Score): ScoreFigures {
  // The nearest tenth can cross a half: 84.46 points score 84, and 84.5 would read as 85.
  const nearestTenths = Math.round(earnedPoints * 10);
  const excess = Math.round((nearestTenths * 10) / measuredWeight) - total;
  const earnedTenths = nearestTenths - Math.sign(excess);
  return {
    parts: apportion(parts, ({ points }) => points * 10, earnedTenths).map(([part, tenths]) => ({
      ...part,
      points: tenths / 10,
    })),
    earnedPoints: earnedTenths / 10,
  };
}
