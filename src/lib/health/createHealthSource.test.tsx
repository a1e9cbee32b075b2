import { Platform } from 'react-native';

import type { createHealthSource } from './createHealthSource';

/** Imports the platform's module, and returns it with the native libraries that it loaded. */
function importPlatformModule() {
  const loadedLibraries: string[] = [];
  jest.resetModules();
  jest.doMock('@kingstinct/react-native-healthkit', () => {
    loadedLibraries.push('healthKit');
    return jest.requireActual('@kingstinct/react-native-healthkit/types');
  });
  jest.doMock('react-native-health-connect', () => {
    loadedLibraries.push('healthConnect');
    return { SleepStageType: {} };
  });
  const platformModule = jest.requireActual<{ createHealthSource: typeof createHealthSource }>(
    './createHealthSource',
  );
  return { ...platformModule, loadedLibraries };
}

const expectedStoreKind = Platform.OS === 'ios' ? 'healthKit' : 'healthConnect';

test("creates the source for the platform's health store", () => {
  expect(importPlatformModule().createHealthSource().healthStoreKind).toBe(expectedStoreKind);
});

test("does not load the other platform's native library", () => {
  expect(importPlatformModule().loadedLibraries).toEqual([expectedStoreKind]);
});
