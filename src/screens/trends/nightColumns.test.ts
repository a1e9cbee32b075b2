import { buildTrend, buildTrendWeek } from '@/domain/trend';
import { createNight } from '../../../tests/logic/nights';
import { listNightColumns } from './nightColumns';

const PERIOD = { kind: 'custom', start: '2026-03-09', end: '2026-03-11' } as const;
const UNSTAGED = { deepMin: null, remMin: null };

function listColumns(field, ...nights) {
  return listNightColumns(buildTrend([buildTrendWeek(nights, field, PERIOD)], field, PERIOD));
}

test('total sleep stacks its stages in the column of its date', () => {
  expect(listColumns('totalSleepMin', createNight())).toEqual([
    [],
    [
      { from: 0, to: 60, shade: 'deep' },
      { from: 60, to: 330, shade: 'core' },
      { from: 330, to: 420, shade: 'rem' },
    ],
    [],
  ]);
});

test('a source that writes no REM gets no REM segment', () => {
  const [, segments] = listColumns('totalSleepMin', createNight({ remMin: null }));
  expect(segments.map(({ shade }) => shade)).toEqual(['deep', 'core']);
});

test('a night without stages is not drawn as core sleep', () => {
  const [segments] = listColumns(
    'totalSleepMin',
    createNight(UNSTAGED, '2026-03-09'),
    createNight(),
  );
  expect(segments).toEqual([{ from: 0, to: 420, shade: 'unstaged' }]);
});

test('a partial night has a shade of its own', () => {
  const [, segments] = listColumns('totalSleepMin', { ...createNight(), isPartial: true });
  expect(segments).toEqual([{ from: 0, to: 420, shade: 'uncounted' }]);
});

test('sleep onset is a bar from falling asleep to waking', () => {
  const [, segments] = listColumns('onsetMinutesFromMidnight', createNight());
  expect(segments).toEqual([{ from: -60, to: 390, shade: 'value' }]);
});
