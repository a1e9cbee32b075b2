import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { mmkvStorage } from './mmkvStorage';

// Under Jest the library's createMMKV returns an in-memory instance, so persistence is not tested.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));

function openFilledStore() {
  const store = mmkvStorage.openStore('notes');
  store.setString('first', 'Café ☕');
  store.setString('second', 'Tea');
  return store;
}

test('opens a store with the strategy that recovers a corrupt file', () => {
  mmkvStorage.openStore('notes');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'notes', recoveryStrategy: 'recover-on-error' });
});

test('returns a stored string', () => {
  expect(openFilledStore().getString('first')).toBe('Café ☕');
});

test('returns undefined for a missing key', () => {
  expect(openFilledStore().getString('third')).toBeUndefined();
});

test('removes one key', () => {
  const store = openFilledStore();
  store.removeKey('first');

  expect(store.listKeys()).toEqual(['second']);
});

test('clears every key', () => {
  const store = openFilledStore();
  store.clearKeys();

  expect(store.listKeys()).toEqual([]);
});

test('reports whether a store has a file', () => {
  jest.mocked(existsMMKV).mockImplementation((id) => id === 'notes');

  expect(mmkvStorage.hasStore('notes')).toBe(true);
  expect(mmkvStorage.hasStore('nights')).toBe(false);
});

test("deletes a store's file", () => {
  mmkvStorage.deleteStore('notes');

  expect(deleteMMKV).toHaveBeenCalledWith('notes');
});
