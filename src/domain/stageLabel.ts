import type { SleepStage } from './samples';

const STAGE_LABELS: Record<SleepStage, string> = {
  awake: 'Awake',
  rem: 'REM',
  core: 'Light',
  deep: 'Deep',
  asleepUnspecified: 'Asleep',
  inBed: 'In bed',
};

/** Returns the source's own word for `stage`. Only Apple calls light sleep "Core". */
export function getStageLabel(stage: SleepStage, sourceName: string): string {
  return stage === 'core' && /apple\swatch/i.test(sourceName) ? 'Core' : STAGE_LABELS[stage];
}
