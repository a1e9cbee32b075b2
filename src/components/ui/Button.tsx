import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { useColor, type ColorName } from './useColor';

const CONTENT_COLORS = {
  primary: 'accent-foreground',
  tertiary: 'foreground',
  text: 'accent',
  danger: 'danger-foreground',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy } = props;
  const color = useColor(CONTENT_COLORS[variant]);
  return (
    <HeroButton
      variant={variant === 'text' ? 'tertiary' : variant}
      accessibilityLabel={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      className={cn('h-auto min-h-12 py-2.5', variant === 'text' && 'bg-transparent')}
    >
      {isBusy && <Spinner color={CONTENT_COLORS[variant]} />}
      {icon && !isBusy && <Icon icon={icon} color={CONTENT_COLORS[variant]} />}
      <HeroButton.Label className="shrink text-center font-semibold" style={{ color }}>
        {label}
      </HeroButton.Label>
    </HeroButton>
  );
}
