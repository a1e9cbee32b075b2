import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { findScorePart, scoreNight } from '@/domain/score';
import { createPhoneSleep, createWatchSleep } from '../../tests/logic/samples';
import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getBaselineSource } from './journal/journal';
import { getNightDetail, getNightReview, listScoredNights } from './night.service';

const TOMORROW = '2026-03-11';

test("a night's detail links to its neighbours across gaps, but not beyond today", async () => {
  const phone = await TestPhone.createWithNights([getPastDate(50), TODAY, TOMORROW]);
  expect(getNightDetail(phone.view, getPastDate(50)).nextNightId).toBe(TODAY);
  expect(getNightDetail(phone.view, TODAY)).toMatchObject({
    previousNightId: getPastDate(50),
    nextNightId: undefined,
  });
});

test("a tag's finding covers the 90 nights that end with the night", async () => {
  const phone = new TestPhone();
  const coffeeIds = [90, 89, 40, 30, 20, 10, 0].map(getPastDate);
  phone.setSamples(
    listRecentDates(100).flatMap((id) => createWatchSleep(id, coffeeIds.includes(id) ? 400 : 480)),
  );
  await phone.sync();
  for (const id of coffeeIds) phone.saveNote(id, ['Coffee']);
  expect(getNightReview(phone.view, TODAY).reading.tagSentence.finding).toMatchObject({
    difference: -80,
    taggedNightCount: 6,
    untaggedNightCount: 84,
  });
});

describe('like with like', () => {
  /** In bed from 22:30, and asleep from 23:00. */
  function createWatchNight(nightId) {
    return [...createPhoneSleep(nightId), ...createWatchSleep(nightId, 420)];
  }

  async function reviewLastNight(createEarlierNight, createLastNight) {
    const phone = new TestPhone();
    const earlierIds = listRecentDates(20).slice(0, -1);
    phone.setSamples([...earlierIds.flatMap(createEarlierNight), ...createLastNight(TODAY)]);
    await phone.sync();
    return getNightReview(phone.view, TODAY);
  }

  test.each([
    ['a phone-only night after watch nights', createWatchNight, createPhoneSleep],
    ['a watch night after phone-only nights', createPhoneSleep, createWatchNight],
  ])('%s at the usual bedtime earns 30 of 30', async (_, createEarlierNight, createLastNight) => {
    const { score, reading } = await reviewLastNight(createEarlierNight, createLastNight);
    expect(findScorePart(score, 'consistency')).toMatchObject({
      points: 30,
      comparison: { field: 'bedtimeMinutesFromMidnight', difference: 0 },
    });
    expect(reading.paragraph).toMatch(/^You went to bed at 22:30 and spent 8h 00m in bed, both/);
  });

  test('a watch night among mostly phone-only nights compares its onset with watch nights', async () => {
    const watchIds = listRecentDates(20).slice(0, 7);
    const { score } = await reviewLastNight(
      (id) => (watchIds.includes(id) ? createWatchNight(id) : createPhoneSleep(id)),
      createWatchNight,
    );
    expect(findScorePart(score, 'consistency')).toMatchObject({
      points: 30,
      comparison: { field: 'onsetMinutesFromMidnight' },
    });
  });
});

test('the scores of a range equal those of its nights one by one', async () => {
  // The gap leaves the oldest watch nights more than 365 days before the newest.
  const daysAgo = [...range(0, 70), ...range(340, 420)];
  const sleepMinutes = fc.sample(fc.option(fc.integer({ min: 100, max: 560 }), { freq: 2 }), {
    seed: 20260310,
    numRuns: daysAgo.length,
  });
  const phone = new TestPhone();
  phone.setSamples(
    daysAgo.flatMap((dayCount, index) => {
      const nightId = getPastDate(dayCount);
      const sleepMin = sleepMinutes[index];
      return sleepMin ? createWatchSleep(nightId, sleepMin) : createPhoneSleep(nightId);
    }),
  );
  await phone.sync();
  const scoredNights = listScoredNights(phone.view, { start: getPastDate(380), end: TODAY });
  const baselineSource = getBaselineSource(phone.journal);
  expect(scoredNights).toHaveLength(111);
  expect(scoredNights.map(({ score }) => score)).toEqual(
    scoredNights.map(({ night }) => scoreNight(night, baselineSource)?.total ?? null),
  );
});
