import { createNight, PHONE_ONLY } from '../../../tests/logic/nights';
import { NightIndex } from './NightIndex';

function createIndex() {
  const index = new NightIndex();
  index.setNight(103, createNight(PHONE_ONLY).metrics);
  index.setNight(100, createNight().metrics);
  index.setNight(105, createNight({ deepMin: null }).metrics);
  return index;
}

test('each date takes one character, in any order of insertion', () => {
  expect(createIndex().toRow()).toEqual({ firstDayNumber: 100, codes: 'v--0-t' });
});

test.each([
  ['timeInBedMin', 200, 105],
  ['timeInBedMin', 105, 103],
  ['deepMin', 200, 100],
  ['timeInBedMin', 100, undefined],
])('the latest day with %s before %d is %s', (field, dayNumber, expectedDay) => {
  expect(createIndex().findDayBefore(dayNumber, field)).toBe(expectedDay);
});

test('a removed night is skipped and not counted', () => {
  const index = createIndex();
  index.setNight(103, undefined);
  expect(index.findDayAfter(100)).toBe(105);
  expect(index.countNights()).toBe(2);
});
