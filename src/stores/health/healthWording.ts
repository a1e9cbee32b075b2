import type { HealthAccessStatus, HealthStoreKind } from '@/lib/health/types';
import { useSession } from '../session/SessionContext';

export type AccessProblem = Exclude<HealthAccessStatus, 'granted'>;

export interface HealthWording {
  healthStoreName: string;
  /** Where the user grants access. */
  settingsPath: string;
  sleepFocusTitle: string;
  sleepFocusSteps: string;
}

export const HEALTH_WORDING: Record<HealthStoreKind, HealthWording> = {
  healthKit: {
    healthStoreName: 'Apple Health',
    settingsPath: 'Settings › Privacy & Security › Health',
    sleepFocusTitle: 'Turn on Sleep Focus',
    sleepFocusSteps:
      'Your watch records sleep stages only with Sleep Focus on. Set it up under Sleep in the Health app.',
  },
  healthConnect: {
    healthStoreName: 'Health Connect',
    settingsPath: 'Health Connect › App permissions',
    sleepFocusTitle: 'Turn on sleep tracking',
    sleepFocusSteps:
      'Stages need your watch’s sleep or bedtime mode on. In its app, also share sleep with Health Connect.',
  },
};

export function useHealthWording(): HealthWording {
  return HEALTH_WORDING[useSession().adapters.health.healthStoreKind];
}

/** Returns the explanation of `problem`, and the label of the button that solves it, if any. */
export function describeAccessProblem(
  problem: AccessProblem,
  { healthStoreName, settingsPath }: HealthWording,
): { message: string; actionLabel: string | null } {
  switch (problem) {
    case 'denied':
      return {
        message: `Sleep Journal can’t read your sleep. Allow Sleep and Heart Rate in ${settingsPath}.`,
        actionLabel: 'Open Settings',
      };
    case 'unknown':
      return {
        message: `Either ${healthStoreName} has no sleep yet, or Sleep Journal isn’t allowed to read it. Check ${settingsPath}.`,
        actionLabel: 'Open Settings',
      };
    case 'notRequested':
      return {
        message: `Let Sleep Journal read sleep and heart rate from ${healthStoreName}.`,
        actionLabel: 'Allow access',
      };
    case 'installRequired':
      return {
        message: `Sleep Journal reads sleep through ${healthStoreName}, which needs installing or updating.`,
        actionLabel: `Get ${healthStoreName}`,
      };
    case 'unavailable':
      return {
        message: `${healthStoreName} isn’t available on this phone. You can still add nights yourself.`,
        actionLabel: null,
      };
  }
}
