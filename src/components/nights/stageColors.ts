import type { SleepStage } from '@/domain/samples';
import type { ColorName } from '../ui/useColor';

export const STAGE_COLORS: Record<SleepStage, ColorName> = {
  awake: 'stage-awake',
  rem: 'stage-rem',
  core: 'stage-core',
  deep: 'stage-deep',
  asleepUnspecified: 'accent',
  inBed: 'accent',
};

/** The stage colours on the sky, which is dark in both themes. */
export const SKY_STAGE_COLORS: Record<SleepStage, string> = {
  awake: '#ffa270',
  rem: '#7fe3f7',
  core: '#93a8ff',
  deep: '#d9b8ff',
  asleepUnspecified: '#b9bcff',
  inBed: '#b9bcff',
};
