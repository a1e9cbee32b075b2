import { createEarlierNights, PHONE_ONLY, repeatMetrics } from '../../../tests/logic/nights';
import { listFigureShifts, listTagShifts } from './accompanyingChanges';

const PHONE = { id: 'phone', label: 'Phone in bed', createdAt: 0 };

function createNights(metrics, getTagIds = () => []) {
  return createEarlierNights(repeatMetrics(28, metrics)).map((night, index) => ({
    ...night,
    tagIds: getTagIds(index),
  }));
}

function tagWeekly(nightCount) {
  return (index) => (index % 7 < nightCount ? [PHONE.id] : []);
}

test('a later onset moves with less sleep', () => {
  const periods = {
    earlier: createNights({}),
    recent: createNights({ onsetMinutesFromMidnight: 15 }),
  };
  expect(listFigureShifts(periods, 'totalSleepMin')[0]).toMatchObject({
    label: 'Fell asleep',
    difference: 75,
    tone: 'negative',
  });
});

test('a change in time in bed is shown with bedtime and getting up', () => {
  const periods = { earlier: createNights(PHONE_ONLY), recent: createNights(PHONE_ONLY) };
  expect(listFigureShifts(periods, 'timeInBedMin').map(({ label }) => label)).toEqual([
    'Bedtime',
    'Got up',
  ]);
});

test('a tag that became more frequent is listed', () => {
  const periods = {
    earlier: createNights({}, tagWeekly(1)),
    recent: createNights({}, tagWeekly(5)),
  };
  expect(listTagShifts(periods, [PHONE])).toEqual([
    { tag: PHONE, earlierWeeklyCount: 1, recentWeeklyCount: 5 },
  ]);
});

test('a user who only began to tag has no tag that became more frequent', () => {
  const periods = { earlier: createNights({}), recent: createNights({}, tagWeekly(5)) };
  expect(listTagShifts(periods, [PHONE])).toEqual([]);
});

test('a user who stopped tagging has no tag that became less frequent', () => {
  const periods = { earlier: createNights({}, tagWeekly(5)), recent: createNights({}) };
  expect(listTagShifts(periods, [PHONE])).toEqual([]);
});
