import { createNight, PHONE_ONLY } from '../../../tests/logic/nights';
import { isRicherNight } from './sources';

const staged = createNight();
const unstaged = createNight({ deepMin: null, remMin: null });
const partial = { ...staged, isPartial: true };
const phoneOnly = createNight(PHONE_ONLY);

test.each([
  ['a night with stages', 'one without', staged, unstaged],
  ['a whole night', 'a partial one with stages', unstaged, partial],
  ['a partial watch night', 'a phone-only one', partial, phoneOnly],
])('%s is richer than %s', (_, __, richer, poorer) => {
  expect([isRicherNight(richer, poorer), isRicherNight(poorer, richer)]).toEqual([true, false]);
});

test('more sleep does not make a night richer', () => {
  expect(isRicherNight(createNight({ totalSleepMin: 500 }), staged)).toBe(false);
});
