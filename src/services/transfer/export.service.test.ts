import { createFilledPhone } from '../../../tests/logic/createFilledPhone';
import { readBackupText, TestPhone, TODAY } from '../../../tests/logic/TestPhone';
import { deleteManualNight } from '../nightEdit.service';
import { deleteTag, listTags } from '../tag.service';
import { exportJournal, TABLE_COUNT } from './export.service';

/** Exports, and runs `change` once when `tableCount` tables are written. */
function exportWithChange(phone, tableCount, change) {
  return exportJournal(phone.view, phone.files, phone.now, (fraction) => {
    if (fraction === tableCount / TABLE_COUNT) change();
  });
}

test('an export is JSON of version 1 with every table', async () => {
  const phone = await createFilledPhone();
  const { version, exportedAt, ...tables } = JSON.parse(await phone.exportText());
  const rowCounts = Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, rows.length]),
  );
  expect({ version, exportedAt }).toEqual({ version: 1, exportedAt: '2026-03-10T12:00:00.000Z' });
  expect(rowCounts).toEqual({
    nights: 5,
    segments: 8,
    heart: 3,
    notes: 3,
    tags: 3,
    reports: 3,
    manualNights: 2,
    exclusions: 1,
    corrections: 0,
    inclusions: 0,
    acceptedChanges: 0,
    experiments: 1,
    preferredSources: 0,
  });
});

test('a night is written with ISO times and its metrics', async () => {
  const phone = await TestPhone.createWithNights([TODAY]);
  expect(JSON.parse(await phone.exportText()).nights).toEqual([
    {
      id: TODAY,
      inBedStart: '2026-03-09T23:00:00.000Z',
      inBedEnd: '2026-03-10T07:00:00.000Z',
      sleepOnset: '2026-03-09T23:00:00.000Z',
      finalWake: '2026-03-10T07:00:00.000Z',
      importedAt: '2026-03-10T12:00:00.000Z',
      source: 'watch',
      sourceName: 'Watch',
      hasStages: true,
      utcOffsetMin: 0,
      wakeUtcOffsetMin: 0,
      isManual: false,
      isPartial: false,
      metrics: {
        totalSleepMin: 480,
        timeInBedMin: 480,
        deepMin: 60,
        remMin: null,
        onsetMinutesFromMidnight: -60,
        awakenings: 0,
        hrLowBpm: null,
      },
      alternatives: [],
      rulesVersion: 2,
      inBed: [{ start: '2026-03-09T23:00:00.000Z', end: '2026-03-10T07:00:00.000Z' }],
      isInBedRecorded: false,
      naps: [],
      otherRecordings: [],
    },
  ]);
});

test('an empty journal gives a file that can be restored', async () => {
  const backup = await readBackupText(await new TestPhone().exportText());
  expect(Object.values(backup).flat()).toEqual([]);
});

test('a new export keeps the earlier file, which a share target may still read', async () => {
  const phone = new TestPhone();
  await phone.exportText();
  phone.advanceDays(1);
  await phone.exportText();
  expect([...phone.files.exportFiles.keys()]).toEqual([
    'sleep-journal-2026-03-10.json',
    'sleep-journal-2026-03-11.json',
  ]);
});

test('a full disk leaves no file', async () => {
  const phone = await createFilledPhone();
  const result = exportWithChange(phone, 2, () => (phone.files.isDiskFull = true));
  await expect(result).rejects.toThrow('No space left');
  expect(phone.files.exportFiles.size).toBe(0);
});

test('an erase during the export fails it and leaves no file', async () => {
  const phone = await createFilledPhone();
  await expect(exportWithChange(phone, 1, () => phone.erase())).rejects.toThrow('erased');
  expect(phone.files.exportFiles.size).toBe(0);
});

test('a tag deleted during the export leaves a file that can be restored', async () => {
  const phone = await createFilledPhone();
  await exportWithChange(phone, 4, () => deleteTag(phone.journal, listTags(phone.journal)[0].id));
  expect((await readBackupText(phone.files.getExportText())).tags).toHaveLength(3);
});

test('a manual night deleted during the export leaves a file that can be restored', async () => {
  const phone = await createFilledPhone();
  await exportWithChange(phone, 1, () => deleteManualNight(phone.journal, '2026-03-07'));
  expect((await readBackupText(phone.files.getExportText())).manualNights).toHaveLength(2);
});
