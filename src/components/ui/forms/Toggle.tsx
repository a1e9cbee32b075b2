import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { useColor } from '../useColor';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** HeroUI's switch, with a required label and a touch target of 44 points. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactElement {
  const playHaptic = usePlayHaptic();
  const trackColors: [string, string] = [useColor('muted'), useColor('accent')];
  return (
    <Switch
      accessibilityLabel={accessibilityLabel}
      isSelected={isOn}
      onSelectedChange={(isSelected) => {
        playHaptic('selection');
        onChange(isSelected);
      }}
      hitSlop={8}
      animation={{ backgroundColor: { value: trackColors } }}
      className="h-7 w-13"
    >
      <Switch.Thumb className="h-6" />
    </Switch>
  );
}
