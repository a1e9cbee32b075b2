import { useCSSVariable } from 'uniwind';

/** The colour tokens of global.css and HeroUI, for props that take no class name. */
export type ColorName =
  | 'foreground'
  | 'background'
  | 'surface'
  | 'default'
  | 'separator'
  | 'muted'
  | 'accent'
  | 'accent-foreground'
  | 'success'
  | 'warning'
  | 'danger'
  | 'danger-foreground'
  | 'white'
  | 'stage-awake'
  | 'stage-rem'
  | 'stage-core'
  | 'stage-deep';

export function useColor(name: ColorName): string {
  return String(useCSSVariable(`--color-${name}`));
}
