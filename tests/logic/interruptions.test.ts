import { uniq, uniqWith } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { getSettings } from '@/services/journal/journal';
import { deleteManualNight, saveManualNight, setNightExcluded } from '@/services/nightEdit.service';
import { deleteTag, listTags } from '@/services/tag.service';
import { createCorrectedPhone, NIGHT_IDS } from './createCorrectedPhone';
import { createFilledPhone } from './createFilledPhone';
import { readJournal, readNights, readRawStorage } from './journalContent';
import { readScreens } from './readScreens';
import { createHeartSample, createPhoneSleep, createWatchSleep } from './samples';
import { getPastDate, TestPhone, TODAY } from './TestPhone';

/**
 * Runs `operation` to its end on one phone, and on one more for each of its writes, which then
 * fails with all later ones. Each phone is relaunched and has to hold valid data.
 */
async function interruptAtEachWrite(createPhone, operation) {
  const completed = await createPhone();
  const initialWriteCount = completed.storage.writeCount;
  await operation(completed);
  const writeCount = completed.storage.writeCount - initialWriteCount;
  expect(writeCount).toBeGreaterThan(0);

  const interrupted = [];
  for (const allowedWriteCount of range(writeCount)) {
    const phone = await createPhone();
    phone.failWritesAfter(allowedWriteCount);
    await Promise.allSettled([(async () => operation(phone))()]);
    const screensBeforeRelaunch = readScreens(phone);
    phone.relaunch();
    expect(readScreens(phone)).toEqual(screensBeforeRelaunch);
    expect(readScreens(phone)).toEqual(readScreens(phone.launchCopy()));
    expect(phone.dataLosses.size).toBe(0);
    interrupted.push(phone);
  }
  return { completed, interrupted };
}

test('the next sync completes an interrupted first sync', async () => {
  const nightIds = [90, 40, 1, 0].map(getPastDate);
  const createPhone = () => {
    const phone = new TestPhone();
    phone.setWatchNights(nightIds, [createHeartSample(getPastDate(40), 50)]);
    return phone;
  };
  const { completed, interrupted } = await interruptAtEachWrite(createPhone, (phone) =>
    phone.sync(),
  );

  expect(completed.listNightIds()).toEqual(nightIds);
  for (const phone of interrupted) {
    await phone.sync();
    expect(readNights(phone)).toEqual(readNights(completed));
  }
});

test('the next sync completes an interrupted one that adds, changes and deletes', async () => {
  const createPhone = async () => {
    const phone = await createFilledPhone();
    phone.setSamples([
      ...createWatchSleep('2026-02-20'),
      ...createWatchSleep('2026-02-27', 300),
      ...createPhoneSleep('2026-03-08'),
      ...createWatchSleep('2026-03-09'),
    ]);
    return phone;
  };
  const { completed, interrupted } = await interruptAtEachWrite(createPhone, (phone) =>
    phone.sync(),
  );

  expect(completed.getNight(TODAY)).toBeUndefined();
  for (const phone of interrupted) {
    await phone.sync();
    expect(readNights(phone)).toEqual(readNights(completed));
    expect(phone.journal.tables.heart.listIds()).toEqual(completed.journal.tables.heart.listIds());
    expect(phone.getNoteContent(TODAY).tagLabels).toEqual(['Coffee', 'Café ☕️']);
  }
});

test('an interrupted note save keeps the previous note whole', async () => {
  const { completed, interrupted } = await interruptAtEachWrite(createFilledPhone, (phone) =>
    phone.saveNote('2026-03-09', ['Tea', 'Nap'], 'Edited'),
  );

  expect(completed.getNoteContent('2026-03-09')).toEqual({
    tagLabels: ['Tea', 'Nap'],
    text: 'Edited',
  });
  for (const phone of interrupted) {
    expect(phone.getNoteContent('2026-03-09')).toEqual({
      tagLabels: ['Coffee'],
      text: 'Neighbours had a party',
    });
  }
});

test('an interrupted tag deletion shows the tag in all of its notes or in none', async () => {
  const { interrupted } = await interruptAtEachWrite(createFilledPhone, ({ journal }) =>
    deleteTag(journal, listTags(journal)[0].id),
  );

  const labels = interrupted.map((phone) =>
    ['2026-03-09', TODAY].map((id) => phone.getNoteContent(id).tagLabels),
  );
  expect(uniqWith(labels, isEqual)).toEqual([
    [['Coffee'], ['Coffee', 'Café ☕️']],
    [[], ['Café ☕️']],
  ]);
});

test.each([
  [
    'manual night',
    ({ journal, clock }) =>
      saveManualNight(journal, { nightId: '2026-02-10', bedMinute: 0, wakeMinute: 420 }, clock),
  ],
  ['exclusion', ({ journal, now }) => setNightExcluded(journal, '2026-02-27', true, now)],
])('an interrupted %s can be saved again', async (_, operation) => {
  const { completed, interrupted } = await interruptAtEachWrite(createFilledPhone, operation);

  for (const phone of interrupted) {
    operation(phone);
    expect(readNights(phone)).toEqual(readNights(completed));
  }
});

test('an interrupted deletion of own times can be repeated', async () => {
  const createPhone = async () => {
    const phone = await createCorrectedPhone();
    setNightExcluded(phone.journal, NIGHT_IDS.ownTimes, true, phone.now);
    return phone;
  };
  const operation = ({ journal }) => deleteManualNight(journal, NIGHT_IDS.ownTimes);
  const { completed, interrupted } = await interruptAtEachWrite(createPhone, operation);

  for (const phone of interrupted) {
    operation(phone);
    expect(readNights(phone)).toEqual(readNights(completed));
  }
});

test.each([
  ['notes and manual nights', createFilledPhone],
  ['corrections and experiments', createCorrectedPhone],
])(
  'a second restore of %s completes an interrupted one, and keeps the local note',
  async (_, createOldPhone) => {
    const exportText = await (await createOldPhone()).exportText();
    const createPhone = async () => {
      const phone = new TestPhone();
      phone.setSamples(createPhoneSleep(TODAY));
      await phone.sync();
      phone.saveNote('2026-01-01', [], 'Written here');
      return phone;
    };
    const { completed, interrupted } = await interruptAtEachWrite(createPhone, (phone) =>
      phone.restoreText(exportText),
    );

    for (const phone of interrupted) {
      await phone.restoreText(exportText);
      expect(readJournal(phone)).toEqual(readJournal(completed));
      expect(phone.getNoteContent('2026-01-01').text).toBe('Written here');
    }
  },
);

describe('an interrupted erase', () => {
  async function interruptErase() {
    return (await interruptAtEachWrite(createFilledPhone, (phone) => phone.erase())).interrupted;
  }

  test('keeps everything when its first write fails', async () => {
    const [phone] = await interruptErase();
    expect(phone.listNights()).toHaveLength(5);
    expect(getSettings(phone.journal).onboarded).toBe(true);
  });

  test('leaves nothing after the next launch when a later write fails', async () => {
    const [, ...phones] = await interruptErase();
    expect(uniq(phones.map(readRawStorage))).toEqual(['generation\n1/1\nformatVersion\n2']);
  });
});

describe('with a full disk', () => {
  test('the journal opens and shows everything', async () => {
    const phone = await createFilledPhone();
    phone.failWritesAfter(0);
    expect(readScreens(new TestPhone(phone.storage))).toEqual(readScreens(phone));
  });

  test('the journal opens although erased files cannot be deleted yet', async () => {
    const phone = await createFilledPhone();
    phone.erase();
    phone.failWritesAfter(0);
    expect(new TestPhone(phone.storage).listNights()).toEqual([]);
  });

  test('a sync names storage as the cause', async () => {
    const phone = await createFilledPhone();
    phone.failWritesAfter(0);
    expect(await phone.sync()).toMatchObject({ kind: 'failed', reason: 'write' });
  });

  test('a note save throws', async () => {
    const phone = await createFilledPhone();
    phone.failWritesAfter(0);
    expect(() => phone.saveNote(TODAY, [], 'Edited')).toThrow('No space left');
  });
});
