import * as fc from 'fast-check';
import { describeFinding } from '@/domain/findings';
import { DAY_MS } from '@/domain/time';
import { createEditsArbitrary, createSamplesArbitrary, SEED } from './arbitraries';
import { readJournal, readNights } from './journalContent';
import { readScreens } from './readScreens';
import { createHeartSample } from './samples';
import { listRecentDates, TestPhone } from './TestPhone';

const DAY_COUNT = 45;
const NIGHT_IDS = listRecentDates(DAY_COUNT);
const DIAGNOSTIC_WORDS =
  /insomnia|apn(o)?ea|disorder|diagnos|disease|syndrome|symptom|depress|abnormal|depriv/i;

const samplesArbitrary = createSamplesArbitrary(NIGHT_IDS);
const editsArbitrary = createEditsArbitrary(
  DAY_COUNT,
  fc.constantFrom('Coffee', 'Stress'),
  fc.constant(''),
);

async function createPhone(samples, edits = []) {
  const phone = new TestPhone();
  phone.setSamples(
    samples,
    NIGHT_IDS.map((id, index) => createHeartSample(id, 45 + index)),
  );
  await phone.sync();
  for (const edit of edits) await edit(phone);
  return phone;
}

test('syncs twice a day give the same nights as one full sync', async () => {
  const nightIds = listRecentDates(8);
  await fc.assert(
    fc.asyncProperty(createSamplesArbitrary(nightIds), async (samples) => {
      const phone = new TestPhone();
      const endTime = phone.now;
      const listUploaded = (time) => samples.filter(({ end }) => end <= time);
      for (let time = endTime - nightIds.length * DAY_MS; time <= endTime; time += DAY_MS / 2) {
        phone.clock.time = time;
        phone.setSamples(listUploaded(time));
        await phone.sync();
      }
      const fullPhone = new TestPhone();
      fullPhone.setSamples(listUploaded(endTime));
      await fullPhone.sync();
      expect(readNights(phone)).toEqual(readNights(fullPhone));
    }),
    { seed: SEED, numRuns: 25, endOnFailure: true },
  );
});

test('readings and reports equal fresh ones after any edits and syncs', async () => {
  await fc.assert(
    fc.asyncProperty(
      samplesArbitrary,
      samplesArbitrary,
      editsArbitrary,
      async (samples, laterSamples, edits) => {
        const phone = await createPhone(samples);
        readScreens(phone);
        phone.setSamples(laterSamples);
        await phone.sync();
        for (const edit of edits) await edit(phone);
        expect(readScreens(phone)).toEqual(readScreens(phone.launchCopy()));
      },
    ),
    { seed: SEED, numRuns: 15 },
  );
});

test('export, erase and restore give the same journal', async () => {
  const label = fc.string({ unit: 'grapheme', maxLength: 10 });
  const text = fc.string({ unit: 'binary', maxLength: 280 });
  await fc.assert(
    fc.asyncProperty(
      createSamplesArbitrary(listRecentDates(8)),
      createEditsArbitrary(8, label, text),
      async (samples, edits) => {
        const phone = await createPhone(samples, edits);
        const content = readJournal(phone);
        const exportText = await phone.exportText();
        phone.erase();
        await phone.restoreText(exportText);
        phone.relaunch();
        expect(readJournal(phone)).toEqual(content);
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});

test('a second restore onto a phone with its own data writes nothing', async () => {
  const journalArbitrary = fc.tuple(
    createSamplesArbitrary(listRecentDates(8)),
    createEditsArbitrary(8, fc.constantFrom('Coffee', 'Stress'), fc.constantFrom('', 'a', 'b')),
  );
  await fc.assert(
    fc.asyncProperty(journalArbitrary, journalArbitrary, async (exported, local) => {
      const exportText = await (await createPhone(...exported)).exportText();
      const phone = await createPhone(...local);
      await phone.restoreText(exportText);
      const { writeCount } = phone.storage;
      await phone.restoreText(exportText);
      expect(phone.storage.writeCount).toBe(writeCount);
    }),
    { seed: SEED, numRuns: 25, endOnFailure: true },
  );
});

describe('in any journal', () => {
  const nights = [];
  const reports = [];

  beforeAll(async () => {
    const journals = fc.sample(fc.tuple(samplesArbitrary, editsArbitrary), {
      seed: SEED,
      numRuns: 25,
    });
    for (const [samples, edits] of journals) {
      const screens = readScreens(await createPhone(samples, edits));
      nights.push(...screens.nights);
      reports.push(...screens.reports);
    }
  });

  function listTexts() {
    return [
      ...nights.flatMap(({ reading }) => [reading.headline, reading.paragraph, reading.tip.text]),
      ...reports.flatMap(({ headline, summary, tagFindings }) => [
        headline,
        summary,
        ...tagFindings.map(describeFinding),
      ]),
    ];
  }

  test('a score is an integer from 0 to 100', () => {
    const totals = nights.flatMap(({ score }) => score?.total ?? []);
    expect(totals.length).toBeGreaterThan(500);
    expect(
      totals.filter((total) => !(Number.isInteger(total) && total >= 0 && total <= 100)),
    ).toEqual([]);
  });

  test('no text is empty or holds a missing value', () => {
    expect(
      listTexts().filter((text) => /^$|NaN|undefined|null|Infinity| {2}| [.,]|60m/.test(text)),
    ).toEqual([]);
  });

  test('no text holds a diagnostic word', () => {
    expect(listTexts().filter((text) => DIAGNOSTIC_WORDS.test(text))).toEqual([]);
  });

  test('consecutive dates never share a tip', () => {
    const repeats = nights.filter(({ night, reading }, index) => {
      const previous = nights[index - 1];
      const isNextDate =
        previous && Date.parse(night.id) - Date.parse(previous.night.id) === DAY_MS;
      return isNextDate && previous.reading.tip.text === reading.tip.text;
    });
    expect(repeats).toEqual([]);
  });
});
