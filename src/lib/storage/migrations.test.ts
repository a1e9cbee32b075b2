import { range } from 'es-toolkit/math';
import { MemoryStorage } from '../../../dev/MemoryStorage';
import { FakeLogger } from '../../../dev/FakeLogger';
import { Generation } from './Generation';
import { FORMAT_VERSION } from './migrations';

const DERIVED_KEYS = ['index:current', 'reading:current', 'summary:2026-02', 'watermark:current'];
const FACT_KEYS = ['night:2026-02-27', 'sync:current'];

function createVersion1Storage() {
  const storage = new MemoryStorage();
  storage.files.set('meta', new Map(Object.entries({ formatVersion: '1', generation: '0/0' })));
  storage.files.set('nights-0', new Map([...DERIVED_KEYS, ...FACT_KEYS].map((key) => [key, '{}'])));
  return storage;
}

function openGeneration(storage, logger = new FakeLogger()) {
  return Generation.openCurrent(storage, logger);
}

function readState(storage) {
  return {
    version: Number(storage.files.get('meta').get('formatVersion')),
    keys: [...storage.files.get('nights-0').keys()],
  };
}

const MIGRATED_STATE = { version: FORMAT_VERSION, keys: FACT_KEYS };

test('opening version 1 removes the derived rows only', () => {
  const storage = createVersion1Storage();
  openGeneration(storage);
  expect(readState(storage)).toEqual(MIGRATED_STATE);
});

test.each(range(DERIVED_KEYS.length + 1))(
  'the next launch completes a migration interrupted after %i writes',
  (writeLimit) => {
    const storage = Object.assign(createVersion1Storage(), { writeLimit });
    openGeneration(storage);
    storage.writeLimit = Infinity;
    openGeneration(storage);
    expect(readState(storage)).toEqual(MIGRATED_STATE);
  },
);

test('a failed migration is logged', () => {
  const logger = new FakeLogger();
  openGeneration(Object.assign(createVersion1Storage(), { writeLimit: 0 }), logger);
  expect(logger.entries).toMatchObject([{ cause: { name: 'StorageWriteError' } }]);
});

test('a failed migration is completed before the first write', () => {
  const storage = Object.assign(createVersion1Storage(), { writeLimit: 0 });
  const generation = openGeneration(storage);
  storage.writeLimit = Infinity;
  generation.prepareWrite();
  expect(readState(storage)).toEqual(MIGRATED_STATE);
});
