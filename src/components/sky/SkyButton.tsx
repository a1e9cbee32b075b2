import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface SkyButtonProps {
  label: string;
  accessibilityHint?: string;
  isOutlined?: boolean;
  className?: string;
  onPress: () => void;
}

/** The white pill on a `SkyCard`. */
export function SkyButton({
  label,
  isOutlined,
  className,
  ...props
}: SkyButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      accessibilityLabel={label}
      className={cn(
        'min-h-11 justify-center rounded-full px-4 py-2',
        isOutlined ? 'border border-white/60' : 'bg-white',
        className,
      )}
    >
      <AppText
        variant="detail"
        className={cn('text-center font-semibold', isOutlined ? 'text-white' : 'text-black')}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
