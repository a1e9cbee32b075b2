import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColor, type ColorName } from './useColor';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColor(color)} size={size} />
    </View>
  );
}

/** An icon on a tinted tile. */
export function IconTile({ icon, isMuted }: { icon: LucideIcon; isMuted?: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'size-10 items-center justify-center rounded-xl',
        isMuted ? 'bg-default' : 'bg-accent-soft',
      )}
    >
      <Icon icon={icon} color={isMuted ? 'muted' : 'accent'} />
    </View>
  );
}
