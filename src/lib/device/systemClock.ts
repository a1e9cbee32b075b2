import type { Clock } from './types';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  // Subtracting from 0 avoids -0 in UTC.
  getUtcOffsetMin: (time) => 0 - new Date(time).getTimezoneOffset(),
};
