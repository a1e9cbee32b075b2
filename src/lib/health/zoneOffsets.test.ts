import { tzOffset } from '@date-fns/tz/tzOffset';

import { MINUTE_MS } from '@/domain/time';

import { createZoneOffsetLookup } from './zoneOffsets';

jest.mock('@date-fns/tz/tzOffset', () => ({
  tzOffset: jest.fn(jest.requireActual('@date-fns/tz/tzOffset').tzOffset),
}));

const WINTER_TIME = Date.parse('2025-01-10T01:00:00Z');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['UTC', 0],
  ['Europe/Prague', 60],
  ['Asia/Kolkata', 330],
  ['America/St_Johns', -210],
])('returns the offset of %s', (zoneName, expectedOffsetMin) => {
  expect(createZoneOffsetLookup()(zoneName, WINTER_TIME)).toBe(expectedOffsetMin);
});

test('changes the offset at the exact daylight-saving transition', () => {
  const getOffsetMin = createZoneOffsetLookup();
  const transitionTime = Date.parse('2025-03-09T10:00:00Z');

  expect(getOffsetMin('America/Los_Angeles', transitionTime - 1000)).toBe(-480);
  expect(getOffsetMin('America/Los_Angeles', transitionTime)).toBe(-420);
});

test("returns each zone's own offset for the same time", () => {
  const getOffsetMin = createZoneOffsetLookup();
  getOffsetMin('Europe/Prague', WINTER_TIME);

  expect(getOffsetMin('Asia/Tokyo', WINTER_TIME)).toBe(540);
});

test('returns null for a name that the runtime cannot resolve', () => {
  expect(createZoneOffsetLookup()('Nowhere/Invalid', WINTER_TIME)).toBeNull();
});

test.each(['Europe/Prague', 'Nowhere/Invalid'])(
  'does not query %s for each sample of a night',
  (zoneName) => {
    const getOffsetMin = createZoneOffsetLookup();
    for (let minute = 0; minute < 480; minute++) {
      getOffsetMin(zoneName, WINTER_TIME + minute * MINUTE_MS);
    }

    expect(jest.mocked(tzOffset).mock.calls.length).toBeLessThan(10);
  },
);
