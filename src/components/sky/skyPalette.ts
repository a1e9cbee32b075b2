import { MINUTES_PER_DAY } from '@/domain/time';

export interface SkyPalette {
  top: string;
  bottom: string;
  /** The colour at the glow's centre. White text keeps a contrast of 4.5 on all three colours. */
  glow: string;
  hasStars: boolean;
}

export interface Sky extends SkyPalette {
  /** The glow's centre, from 0 at the card's top to 1 at its bottom. */
  glowY: number;
}

const NIGHT: SkyPalette = { top: '#14163a', bottom: '#2e2878', glow: '#6264ad', hasStars: true };
const DAWN: SkyPalette = { top: '#221c66', bottom: '#55378f', glow: '#a0627a', hasStars: true };
const DAY: SkyPalette = { top: '#1c46c9', bottom: '#2357d6', glow: '#3577c4', hasStars: false };
const DUSK: SkyPalette = { top: '#2b1b63', bottom: '#6b2a78', glow: '#b8543f', hasStars: true };

export const NIGHT_SKY: Sky = { ...NIGHT, glowY: 0.35 };
/** For a card that is filled with text. */
export const PLAIN_SKY: Sky = { ...NIGHT, glowY: 0, hasStars: false };

export function getSky(minuteOfDay: number): Sky {
  const hour = minuteOfDay / 60;
  // The glow is high at noon and midnight, and low at 06:00 and 18:00.
  const glowY = 0.55 - 0.2 * Math.cos((minuteOfDay / MINUTES_PER_DAY) * 4 * Math.PI);
  if (hour < 5 || hour >= 21) return { ...NIGHT, glowY };
  if (hour < 9) return { ...DAWN, glowY };
  return { ...(hour < 17 ? DAY : DUSK), glowY };
}
