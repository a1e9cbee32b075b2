import { useTint } from '@/components/charts/useTint';
import { useColor } from '@/components/ui/useColor';
import type { Shade } from '../nightColumns';

export function useShadeColors(): Record<Shade, string> {
  return {
    value: useColor('accent'),
    deep: useColor('stage-deep'),
    core: useColor('stage-core'),
    rem: useColor('stage-rem'),
    unstaged: useTint('accent', 0.5),
    uncounted: useTint('muted', 0.4),
  };
}
