import Papa from 'papaparse';
import { createPhoneSleep, createWatchSample } from '../../../tests/logic/samples';
import { listRecentDates, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { exportCsv } from './csvExport.service';

async function exportRows(phone: TestPhone) {
  await exportCsv(phone.view, phone.files, () => {});
  const text = phone.files.getExportText();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function exportNote(tagLabels: string[], text: string) {
  const phone = await TestPhone.createWithNights([TODAY]);
  phone.saveNote(TODAY, tagLabels, text);
  return (await exportRows(phone))[0];
}

test('has one row per night, oldest first, under one header', async () => {
  const rows = await exportRows(await TestPhone.createWithNights(listRecentDates(40)));
  expect(rows.map((row) => row.Date)).toEqual(listRecentDates(40));
});

test('starts with a byte order mark', async () => {
  const phone = await TestPhone.createWithNights([TODAY]);
  await exportRows(phone);
  expect(phone.files.getExportText()).toMatch(/^\uFEFFDate,/);
});

test('a watch night has its local times and whole minutes', async () => {
  expect(await exportRows(await TestPhone.createWithNights([TODAY]))).toMatchObject([
    {
      'Fell asleep': '2026-03-09 23:00',
      'Woke up': '2026-03-10 07:00',
      'Total sleep (min)': '480',
      'Deep sleep (min)': '60',
      Source: 'Watch',
    },
  ]);
});

test('a figure that was not measured is empty', async () => {
  const phone = new TestPhone();
  phone.setSamples(createPhoneSleep(TODAY));
  await phone.sync();
  expect(await exportRows(phone)).toMatchObject([
    { Bedtime: '2026-03-09 22:30', 'Total sleep (min)': '', Awakenings: '' },
  ]);
});

test('a watch night without recorded time in bed has no time of getting up', async () => {
  const phone = new TestPhone();
  phone.setSamples([createWatchSample('core', '09 23:00', '10 07:00')]);
  await phone.sync();
  expect(await exportRows(phone)).toMatchObject([{ 'Woke up': '2026-03-10 07:00', 'Got up': '' }]);
});

test('a note with commas, quotes, line breaks and emoji is unchanged', async () => {
  const text = 'Late, "very" late\n<b>again</b> 😴';
  expect(await exportNote([], text)).toMatchObject({ Note: text });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the note %j is escaped, so that it is no formula',
  async (text) => {
    expect(await exportNote([], text)).toMatchObject({ Note: `'${text}` });
  },
);

test('a tag is escaped too', async () => {
  expect(await exportNote(['=1+1'], '')).toMatchObject({ Tags: "'=1+1" });
});
