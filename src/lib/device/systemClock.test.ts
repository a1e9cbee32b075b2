import { systemClock } from './systemClock';

let mockTimeZone: string | null;

jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { calendar: 'gregory', timeZone: mockTimeZone, uses24hourClock: true, firstWeekday: 2 },
  ],
}));

const WINTER_TIME = Date.parse('2026-01-10T12:00Z');
const SUMMER_TIME = Date.parse('2026-07-10T12:00Z');

function changeZone(timeZone: string | null) {
  mockTimeZone = timeZone;
  return systemClock.refreshTimeZone();
}

beforeEach(() => changeZone('Europe/Prague'));

test('follows a new system zone while the zone of Date is unchanged', () => {
  changeZone('Asia/Tokyo');

  expect(systemClock.getUtcOffsetMin(WINTER_TIME)).toBe(540);
});

test('applies the daylight-saving offset of the given time', () => {
  expect([WINTER_TIME, SUMMER_TIME].map(systemClock.getUtcOffsetMin)).toEqual([60, 120]);
});

test('reports a zone change once', () => {
  expect([changeZone('Asia/Tokyo'), changeZone('Asia/Tokyo')]).toEqual([true, false]);
});

test.each(['Nowhere/Invalid', null])('uses the zone of Date for the name %p', (timeZone) => {
  changeZone(timeZone);

  expect(systemClock.getUtcOffsetMin(WINTER_TIME)).toBe(
    0 - new Date(WINTER_TIME).getTimezoneOffset(),
  );
});
