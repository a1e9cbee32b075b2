import { colorKit } from 'heroui-native/utils';
import { useColor, type ColorName } from '../ui/useColor';

/** Returns the opaque colour that the token `name` has at `opacity` on a card. */
export function useTint(name: ColorName, opacity: number): string {
  return colorKit.blend(useColor('surface'), useColor(name), opacity * 100).hex();
}
