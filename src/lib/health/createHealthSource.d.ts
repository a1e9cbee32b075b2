import type { HealthSource } from './types';

/**
 * Creates the source for this phone's health store. Metro resolves the `.ios.ts` or `.android.ts`
 * file, so that each bundle contains only its own native library.
 */
export function createHealthSource(): HealthSource;
