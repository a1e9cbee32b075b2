import { FakeLogger } from '../../../dev/FakeLogger';

/** The files on disk, and the ids whose native instance the current process holds. */
const mockFiles = new Map<string, Map<string, string>>();
const mockOpenIds = new Set<string>();

jest.mock('react-native-mmkv', () => ({
  createMMKV: ({ id }) => {
    const values = mockFiles.get(id) ?? new Map();
    mockFiles.set(id, values);
    mockOpenIds.add(id);
    return {
      getString: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
    };
  },
  existsMMKV: (id) => mockFiles.has(id),
  deleteMMKV: (id) => mockFiles.delete(id),
}));

/** Starts a process with fresh modules. Returns a function that opens the current generation. */
function startProcess() {
  jest.resetModules();
  mockOpenIds.clear();
  const { mmkvStorage } = jest.requireActual('./mmkvStorage');
  const { Generation } = jest.requireActual('./Generation');
  return () => Generation.openCurrent(mmkvStorage, new FakeLogger());
}

beforeEach(() => mockFiles.clear());

test('erased files that the process has open are not deleted when storage is opened again', () => {
  const openGeneration = startProcess();
  openGeneration().eraseFiles();
  openGeneration();

  expect([...mockFiles.keys()]).toEqual([...mockOpenIds]);
});

test('the next process deletes the erased files', () => {
  startProcess()().eraseFiles();
  startProcess()();

  expect([...mockFiles.keys()].filter((id) => id.endsWith('-0'))).toEqual([]);
});
