import { PressableFeedback } from 'heroui-native/pressable-feedback';
import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

export interface TouchableProps extends AccessibilityProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  className?: string;
  children: ReactNode;
}

/** HeroUI's pressable, for a card or a large button, which shrinks while it is pressed. */
export function Touchable({ role = 'button', ...props }: TouchableProps): ReactElement {
  return <PressableFeedback role={role} {...props} />;
}
