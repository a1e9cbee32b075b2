import { set } from 'es-toolkit/compat';
import {
  createHeartSample,
  createRingSleep,
  createWatchNap,
  createWatchSleep,
} from '../../../tests/logic/samples';
import { TestPhone, TODAY } from '../../../tests/logic/TestPhone';

async function createPhone(sleepSamples, heartSamples = []) {
  const phone = new TestPhone();
  phone.setSamples(sleepSamples, heartSamples);
  await phone.sync();
  return phone;
}

async function createExport(sleepSamples, heartSamples = []) {
  return (await createPhone(sleepSamples, heartSamples)).exportText();
}

function getTimeline({ journal }) {
  return journal.nights.getTimeline(TODAY);
}

describe('a recent night on this phone', () => {
  test('keeps a restored source through the next sync', async () => {
    const phone = await createPhone(createWatchSleep(TODAY));
    await phone.restoreText(await createExport(createRingSleep(TODAY)));
    await phone.sync();
    expect(getTimeline(phone).otherRecordings).toMatchObject([{ summary: { sourceName: 'Ring' } }]);
  });

  test('keeps a restored nap through the next sync', async () => {
    const nap = createWatchNap('2026-03-09T19:00Z');
    const phone = await createPhone(createWatchSleep(TODAY));
    await phone.restoreText(await createExport([...createWatchSleep(TODAY), nap]));
    await phone.sync();
    expect(getTimeline(phone).naps).toEqual([{ start: nap.start, end: nap.end }]);
  });

  test('gains the part of its heart rate that it lacks', async () => {
    const laterSample = { time: Date.parse(`${TODAY}T06:00Z`), bpm: 60 };
    const phone = await createPhone(createWatchSleep(TODAY), [laterSample]);
    await phone.restoreText(
      await createExport(createWatchSleep(TODAY), [createHeartSample(TODAY, 48)]),
    );
    expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(48);
  });
});

test('a source from an export of rules version 1 has no REM where it wrote none', async () => {
  const file = JSON.parse(await createExport(createRingSleep(TODAY)));
  set(file, 'nights[0].rulesVersion', undefined);
  set(file, 'nights[0].metrics.remMin', 0);
  const phone = await createPhone(createWatchSleep(TODAY));
  await phone.restoreText(JSON.stringify(file));
  expect(getTimeline(phone).otherRecordings[0].summary.metrics.remMin).toBeNull();
});

test('a night whose heart rate was read during the export gets its lowest heart rate', async () => {
  const file = JSON.parse(
    await createExport(createWatchSleep(TODAY), [createHeartSample(TODAY, 48)]),
  );
  set(file, 'nights[0].metrics.hrLowBpm', null);
  const phone = new TestPhone();
  await phone.restoreText(JSON.stringify(file));
  expect(phone.getNight(TODAY).metrics.hrLowBpm).toBe(48);
});

test.each(['1969-12-31', '1970-01-01', '1999-12-31'])('a night dated %s is skipped', async (id) => {
  const file = JSON.parse(await createExport(createWatchSleep(TODAY)));
  file.nights.push({ ...file.nights[0], id });
  const phone = new TestPhone();
  await phone.restoreText(JSON.stringify(file));
  expect(phone.journal.nights.listNightIds()).toEqual([TODAY]);
});
