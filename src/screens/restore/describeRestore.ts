import { formatCount } from '@/domain/format';
import type { RestorePreview } from '@/services/transfer/restore.service';
import type { RestoreEffect } from '@/services/transfer/restoreSteps';

interface EffectWording {
  describeCount: (count: number) => string;
  isSkipped?: boolean;
}

const EFFECT_WORDINGS: Record<RestoreEffect, EffectWording> = {
  addedNight: { describeCount: (count) => formatCount(count, 'night') },
  extendedNight: { describeCount: (count) => `A fuller record of ${formatCount(count, 'night')}` },
  addedHeartRate: { describeCount: (count) => `Heart rate for ${formatCount(count, 'night')}` },
  addedManualNight: {
    describeCount: (count) => `Your own times for ${formatCount(count, 'night')}`,
  },
  addedCorrection: { describeCount: (count) => `Your fixes to ${formatCount(count, 'night')}` },
  changedExclusion: {
    describeCount: (count) => `${formatCount(count, 'night')} left out or counted again`,
  },
  addedNote: { describeCount: (count) => formatCount(count, 'note') },
  mergedNote: {
    describeCount: (count) => `${formatCount(count, 'note')} merged with what is here`,
  },
  addedTag: { describeCount: (count) => formatCount(count, 'tag') },
  addedExperiment: { describeCount: (count) => formatCount(count, 'experiment') },
  acceptedChange: {
    describeCount: (count) => `${formatCount(count, 'change')} you called your new normal`,
  },
  preferredSource: { describeCount: () => 'Your preferred source' },
  skippedText: {
    describeCount: (count) =>
      `The text of ${formatCount(count, 'note')}, too long to join with what is here`,
    isSkipped: true,
  },
  skippedOlderEntry: {
    describeCount: (count) => `${formatCount(count, 'edit')} that you have changed since`,
    isSkipped: true,
  },
};

/** Returns a line for each effect of `preview`: what the journal gains, and what is skipped. */
export function describeRestore(preview: RestorePreview): { gains: string[]; skips: string[] } {
  const gains: string[] = [];
  const skips: string[] = [];
  for (const [effect, { describeCount, isSkipped }] of Object.entries(EFFECT_WORDINGS)) {
    const count = preview[effect as RestoreEffect];
    if (count) (isSkipped ? skips : gains).push(describeCount(count));
  }
  return { gains, skips };
}
