import * as fc from 'fast-check';
import { buildNights } from '@/domain/nights/buildNights';
import { HOUR_MS } from '@/domain/time';
import { createSamplesArbitrary, SEED } from './arbitraries';
import { listRecentDates, TODAY } from './TestPhone';

const OPTIONS = { seed: SEED, numRuns: 500 };
const samplesArbitrary = createSamplesArbitrary(listRecentDates(2));

function groupSamples(samples) {
  return buildNights(samples, () => 0);
}

test('the order of samples never changes a night', () => {
  const pairs = samplesArbitrary.chain((samples) =>
    fc.tuple(fc.constant(samples), fc.shuffledSubarray(samples, { minLength: samples.length })),
  );
  fc.assert(
    fc.property(pairs, ([samples, shuffled]) => {
      expect(groupSamples(shuffled)).toEqual(groupSamples(samples));
    }),
    OPTIONS,
  );
});

test('duplicated samples never change a night', () => {
  const pairs = samplesArbitrary.chain((samples) =>
    fc.tuple(fc.constant(samples), fc.subarray(samples)),
  );
  fc.assert(
    fc.property(pairs, ([samples, duplicates]) => {
      expect(groupSamples([...samples, ...duplicates])).toEqual(groupSamples(samples));
    }),
    OPTIONS,
  );
});

test('splitting samples within the length limits never changes a night', () => {
  const percentages = fc.integer({ min: 1, max: 99 });
  fc.assert(
    fc.property(samplesArbitrary, percentages, (allSamples, percentage) => {
      const samples = allSamples.filter(({ start, end }) => end - start <= 6 * HOUR_MS);
      const pieces = samples.flatMap((sample) => {
        const splitTime = sample.start + ((sample.end - sample.start) * percentage) / 100;
        return [
          { ...sample, end: splitTime },
          { ...sample, start: splitTime },
        ];
      });
      expect(groupSamples(pieces)).toEqual(groupSamples(samples));
    }),
    OPTIONS,
  );
});

test('stage minutes never exceed total sleep, nor total sleep time in bed', () => {
  fc.assert(
    fc.property(createSamplesArbitrary([TODAY]), (samples) => {
      for (const { summary } of groupSamples(samples)) {
        const { deepMin, remMin, totalSleepMin, timeInBedMin } = summary.metrics;
        expect((deepMin ?? 0) + (remMin ?? 0)).toBeLessThanOrEqual(totalSleepMin ?? 0);
        expect(totalSleepMin ?? 0).toBeLessThanOrEqual(timeInBedMin);
      }
    }),
    OPTIONS,
  );
});
