import type { AppTextProps } from '@/components/ui/AppText';
import type { CalendarDay } from '@/services/night.service';

export interface DayShade {
  label: string;
  className: string;
  textColor: AppTextProps['color'];
}

/** Most scores lie from 50 to 100, so the steps divide that part of the scale. */
const SCORE_SHADES: (DayShade & { minScore: number })[] = [
  { minScore: 90, label: '90+', className: 'bg-accent', textColor: 'accent-foreground' },
  { minScore: 75, label: '75+', className: 'bg-accent/55', textColor: 'foreground' },
  { minScore: 60, label: '60+', className: 'bg-accent/30', textColor: 'foreground' },
  { minScore: 0, label: '<60', className: 'bg-accent/10', textColor: 'foreground' },
];
const UNSCORED: DayShade = {
  label: 'No score yet',
  className: 'border border-muted/30',
  textColor: 'foreground',
};
const PARTIAL: DayShade = {
  label: 'Partial',
  className: 'border border-dashed border-muted',
  textColor: 'muted',
};
const EXCLUDED: DayShade = {
  label: 'Left out',
  className: 'border-2 border-muted',
  textColor: 'muted',
};
const NO_NIGHT: DayShade = { label: 'No night', className: '', textColor: 'muted' };

export function getDayShade({ scoredNight }: CalendarDay): DayShade {
  if (!scoredNight) return NO_NIGHT;
  const { night, score } = scoredNight;
  if (night.isPartial) return PARTIAL;
  if (night.isExcluded) return EXCLUDED;
  return SCORE_SHADES.find(({ minScore }) => score !== null && score >= minScore) ?? UNSCORED;
}

/** Returns the whole scale of scores when one of `days` has a score, and the other shades in use. */
export function listLegendShades(days: readonly CalendarDay[]): DayShade[] {
  const usedShades = days.map(getDayShade);
  const hasScore = SCORE_SHADES.some((shade) => usedShades.includes(shade));
  return [
    ...(hasScore ? [...SCORE_SHADES].reverse() : []),
    ...[UNSCORED, PARTIAL, EXCLUDED].filter((shade) => usedShades.includes(shade)),
  ];
}
