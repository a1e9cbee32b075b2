import type { ReactElement, ReactNode } from 'react';
import { Pressable, type AccessibilityProps } from 'react-native';

interface TouchableProps extends AccessibilityProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  className?: string;
  children: ReactNode;
}

/**
 * A control that shrinks and dims while it is pressed. It has no animated values of its own,
 * because History mounts over sixty at once.
 */
export function Touchable({
  role = 'button',
  isDisabled,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      className={`${className} active:scale-[0.98] active:opacity-70`}
      {...props}
    />
  );
}
