import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { usePlayHaptic } from '@/stores/SessionContext';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a touch target of 44 points. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactElement {
  const playHaptic = usePlayHaptic();
  return (
    <Pressable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      className="min-h-11 justify-center"
    >
      <View aria-hidden pointerEvents="none">
        <Switch isSelected={isOn} focusable={false} />
      </View>
    </Pressable>
  );
}
