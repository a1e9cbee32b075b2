import { apportion } from './apportion';

function roundTo100(values: number[]) {
  return apportion(values, Number, 100).map(([, rounded]) => rounded);
}

test('rounds up the values with the largest remainders', () => {
  expect(roundTo100([33.35, 33.4, 33.25])).toEqual([33, 34, 33]);
});

test('rounds down a value over one half when the total requires it', () => {
  expect(roundTo100([24.6, 24.7, 50.7])).toEqual([24, 25, 51]);
});

test('keeps whole values', () => {
  expect(roundTo100([0, 40, 60])).toEqual([0, 40, 60]);
});
