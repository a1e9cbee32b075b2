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
