import { keepFiguresTogether } from './keepFiguresTogether';

test.each([
  '7h 05m',
  '40 minutes',
  '92 nights',
  '52 bpm',
  '11:00 PM',
  '3 AM',
  'Jan 10',
  '10 Jan',
  'January 10',
])('keeps %s on one line', (figure) => {
  expect(keepFiguresTogether(`at ${figure} today`)).toBe(
    `at ${figure.replace(' ', '\u00A0')} today`,
  );
});
