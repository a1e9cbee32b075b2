import { getPeriodId, PERIOD_KINDS } from '@/domain/periods';
import { listDates } from '@/domain/time';
import { createWatchSleep } from '../../tests/logic/samples';
import { TestPhone } from '../../tests/logic/TestPhone';
import { setNightExcluded } from './nightEdit.service';
import { getReport, getReportWithFindings, listReportPeriods } from './report.service';

const FEBRUARY = { kind: 'month', start: '2026-02-01', end: '2026-02-28' };
const COFFEE_IDS = listDates({ start: '2026-02-20', end: '2026-02-25' });

async function createFebruaryPhone() {
  const phone = new TestPhone();
  phone.setSamples(
    listDates(FEBRUARY).flatMap((id) => createWatchSleep(id, COFFEE_IDS.includes(id) ? 400 : 480)),
  );
  await phone.sync();
  for (const id of COFFEE_IDS) phone.saveNote(id, ['Coffee']);
  phone.saveNote('2026-02-02', ['Stress']);
  return phone;
}

test('reports exist for each completed period from the first night on', async () => {
  const phone = await TestPhone.createWithNights(['2026-02-25']);
  expect(listReportPeriods(phone.view, PERIOD_KINDS, 10).map(getPeriodId)).toEqual([
    'week-2026-03-02',
    'week-2026-02-23',
    'month-2026-02-01',
  ]);
});

test('an empty journal has no reports', () => {
  expect(listReportPeriods(new TestPhone().view, PERIOD_KINDS, 10)).toEqual([]);
});

test('a report lists its findings', async () => {
  const phone = await createFebruaryPhone();
  expect(getReportWithFindings(phone.view, FEBRUARY).tagFindings).toMatchObject([
    { tagLabel: 'Coffee', metric: 'totalSleepMin', difference: -80, untaggedNightCount: 22 },
  ]);
});

test('an excluded night counts for no finding', async () => {
  const phone = await createFebruaryPhone();
  setNightExcluded(phone.journal, '2026-02-20', true, phone.now);
  expect(getReportWithFindings(phone.view, FEBRUARY).tagFindings).toMatchObject([
    { taggedNightCount: 5 },
  ]);
});

test('a report follows a later change to its nights', async () => {
  const phone = await createFebruaryPhone();
  getReport(phone.view, FEBRUARY);
  setNightExcluded(phone.journal, '2026-02-03', true, phone.now);
  expect(getReport(phone.view, FEBRUARY).nightCount).toBe(27);
});

test('a report does not count an unreadable night', async () => {
  const phone = await createFebruaryPhone();
  phone.storage.openFile('nights-0').setString('night:2026-02-03', '{');
  phone.relaunch();
  expect(getReport(phone.view, FEBRUARY).nightCount).toBe(27);
});
