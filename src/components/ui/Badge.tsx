import { Chip } from 'heroui-native/chip';
import type { ReactElement } from 'react';

interface BadgeProps {
  label: string;
  isAccented?: boolean;
  size?: 'sm' | 'md';
}

/** A label in a pill. It is not a control. */
export function Badge({ label, isAccented, size = 'sm' }: BadgeProps): ReactElement {
  return (
    <Chip
      variant="soft"
      color={isAccented ? 'accent' : 'default'}
      size={size}
      pointerEvents="none"
      focusable={false}
      className={size === 'sm' ? 'self-center px-2.5 py-1' : 'max-w-full py-1.5'}
    >
      <Chip.Label className="shrink">{label}</Chip.Label>
    </Chip>
  );
}
