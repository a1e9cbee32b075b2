import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { usePlayHaptic } from '@/stores/session/SessionContext';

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
        <Switch
          isSelected={isOn}
          focusable={false}
          animation="disable-all"
          isAnimatedStyleActive={false}
          className={isOn ? 'h-7 w-13 bg-accent' : 'h-7 w-13 bg-muted/50'}
        >
          <Switch.Thumb
            isAnimatedStyleActive={false}
            className={cn('h-6 bg-white shadow-none', isOn ? 'right-0.5' : 'left-0.5')}
          />
        </Switch>
      </View>
    </Pressable>
  );
}
