import { NO_TRIM } from '@/domain/nights/correction';
import type { SleepSample } from '@/domain/samples';
import { createPhoneSample, createRingSample, createWatchSample } from '../../tests/logic/samples';
import { getPastDate, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { chooseRecording, findNightChoices } from './correction.service';
import { exportDiary, getDiaryPreview } from './diary.service';
import { saveManualNight, setNightExcluded } from './nightEdit.service';
import { saveNote } from './note.service';

const RANGE = { start: getPastDate(1), end: TODAY };
const WATCH_NIGHT = [
  createWatchSample('core', '09 23:00', '10 02:00'),
  createWatchSample('awake', '10 02:00', '10 02:20'),
  createWatchSample('core', '10 02:20', '10 07:00'),
];

async function createPhone(samples: SleepSample[]) {
  const phone = new TestPhone();
  phone.clock.time = Date.parse(`${TODAY}T22:00Z`);
  phone.setSamples(samples);
  await phone.sync();
  return phone;
}

async function renderHtml(phone: TestPhone) {
  await exportDiary(phone.view, phone.files, { range: RANGE, includesNoteText: true });
  return phone.files.getExportText();
}

function removeMarkup(html: string) {
  return html.replace(/(<[^>]+>|\s)+/g, ' ').trim();
}

async function listRowTexts(phone: TestPhone) {
  return (await renderHtml(phone)).match(/<tbody>.*?<\/tbody>/gs)!.map(removeMarkup);
}

async function getMedianText(phone: TestPhone) {
  return removeMarkup((await renderHtml(phone)).match(/<section.*?<\/section>/s)![0]);
}

describe('a row', () => {
  test('has the times and figures of a watch night with time in bed', async () => {
    const phone = await createPhone([
      ...WATCH_NIGHT,
      createPhoneSample('inBed', '09 22:45', '10 07:10'),
    ]);
    saveNote(phone.journal, TODAY, { rating: 4 }, phone.now);
    expect((await listRowTexts(phone))[1]).toBe(
      'Tue 10 Mar 22:45 23:00 15m 1 20m 07:10 8h 25m 7h 40m Good',
    );
  });

  test('has dashes for time in bed that was not recorded', async () => {
    const [, row] = await listRowTexts(await createPhone(WATCH_NIGHT));
    expect(row).toBe('Tue 10 Mar – 23:00 – 1 20m 07:00 – 7h 40m –');
  });

  test('marks a manual night, which has no sleep figures', async () => {
    const phone = await createPhone([]);
    saveManualNight(
      phone.journal,
      { nightId: TODAY, bedMinute: 1380, wakeMinute: 420 },
      phone.clock,
    );
    expect((await listRowTexts(phone))[1]).toBe(
      'Tue 10 Mar 23:00 – – – – 07:00 8h 00m – – Entered by hand',
    );
  });

  test('marks a missing night and keeps its tags', async () => {
    const phone = await createPhone(WATCH_NIGHT);
    phone.saveNote(RANGE.start, ['Coffee']);
    expect((await listRowTexts(phone))[0]).toMatch(/No record · Tags: Coffee$/);
  });

  test('marks a partial night', async () => {
    const phone = await createPhone([createWatchSample('core', '09 23:00', '10 00:30')]);
    expect((await listRowTexts(phone))[1]).toMatch(/Partial$/);
  });

  test('marks a corrected night, and has the figures of the chosen source', async () => {
    const phone = await createPhone([
      ...WATCH_NIGHT,
      createRingSample('core', '09 23:30', '10 06:30'),
    ]);
    const { recordings } = findNightChoices(phone.view, TODAY)!;
    const ringRecording = recordings.find(({ summary }) => summary.sourceName === 'Ring')!;
    chooseRecording(phone.journal, ringRecording, NO_TRIM, phone.now);
    expect((await listRowTexts(phone))[1]).toMatch(/7h 00m – Corrected by hand$/);
  });

  test('marks a left-out night', async () => {
    const phone = await createPhone(WATCH_NIGHT);
    setNightExcluded(phone.journal, TODAY, true, phone.now);
    expect((await listRowTexts(phone))[1]).toMatch(/Left out$/);
  });
});

test('the medians omit a partial night', async () => {
  const phone = await createPhone([
    createWatchSample('core', '08 23:00', '09 00:30'),
    ...WATCH_NIGHT,
  ]);
  expect(await getMedianText(phone)).toMatch(/^7h 40m Total sleep 1 night/);
});

test('the median of clock times is circular', async () => {
  const phone = await createPhone([
    createPhoneSample('inBed', '08 23:30', '09 07:00'),
    createPhoneSample('inBed', '10 00:30', '10 07:00'),
  ]);
  expect(await getMedianText(phone)).toContain('00:00 Bedtime');
});

test('markup in a tag, a note or a source name stays text', async () => {
  const phone = await createPhone(WATCH_NIGHT.map((sample) => ({ ...sample, sourceName: '<u>' })));
  phone.saveNote(TODAY, ['<u>'], '<u> & 😴');
  const html = await renderHtml(phone);
  expect(html).not.toContain('<u>');
  expect(html).toContain('&lt;u&gt; &amp; 😴');
});

describe('a bar, in minutes from 18:00', () => {
  async function listAsleepRanges(samples: SleepSample[]) {
    const { view } = await createPhone(samples);
    return getDiaryPreview(view, RANGE).rows.map(({ bar }) => bar.asleep);
  }

  test('shows an awakening and a nap', async () => {
    const nap = createWatchSample('core', '10 15:00', '10 15:30');
    expect((await listAsleepRanges([...WATCH_NIGHT, nap]))[1]).toEqual([
      { start: 300, end: 480 },
      { start: 500, end: 780 },
      { start: 1260, end: 1290 },
    ]);
  });

  test('continues sleep that crosses 18:00 in the next row', async () => {
    expect(await listAsleepRanges([createWatchSample('core', '09 13:00', '09 20:00')])).toEqual([
      [{ start: 1140, end: 1440 }],
      [{ start: 0, end: 120 }],
    ]);
  });
});
