import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { PlainPressable } from './PlainPressable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, isFilled, ...props }: IconButtonProps): ReactElement {
  const className = cn(
    'size-11 items-center justify-center rounded-full',
    isFilled && 'bg-default',
    props.isDisabled && 'opacity-30',
  );
  return (
    <PlainPressable className={className} {...props}>
      <Icon icon={icon} color={isFilled ? 'foreground' : 'muted'} />
    </PlainPressable>
  );
}
