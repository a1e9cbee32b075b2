import { sum, sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';
import type { Score } from './score';
import { getScoreFigures } from './scoreFigures';

function createScore(points: number[], measuredWeight = 100) {
  const earnedPoints = sum(points);
  const total = Math.round((earnedPoints / measuredWeight) * 100);
  const parts = points.map((partPoints) => ({ points: partPoints }));
  return { total, earnedPoints, measuredWeight, parts } as Score;
}

const scores = fc
  .tuple(fc.subarray([50, 30, 20], { minLength: 1 }), fc.infiniteStream(fc.nat(997)))
  .map(([weights, steps]) =>
    createScore(
      weights.map((weight) => (weight * steps.next().value) / 997),
      sum(weights),
    ),
  );

function checkScores(predicate: (score: Score) => void) {
  fc.assert(fc.property(scores, predicate), { seed: 1, numRuns: 1000 });
}

test('rounds points to the nearest tenth', () => {
  const { parts } = getScoreFigures(createScore([(50 * 6) / 7, 30, 12]));
  expect(parts.map(({ points }) => points)).toEqual([42.9, 30, 12]);
});

test('shows 84.46 points as 84.4, because the score is 84', () => {
  expect(getScoreFigures(createScore([42.46, 30, 12])).earnedPoints).toBe(84.4);
});

test('the rounded parts add up to the rounded sum', () => {
  checkScores((score) => {
    const { parts, earnedPoints } = getScoreFigures(score);
    expect(sumBy(parts, ({ points }) => points)).toBeCloseTo(earnedPoints);
  });
});

test('the rounded sum, scaled to 100, rounds to the total', () => {
  checkScores((score) => {
    const earnedTenths = Math.round(getScoreFigures(score).earnedPoints * 10);
    expect(Math.round((earnedTenths * 10) / score.measuredWeight)).toBe(score.total);
  });
});
