import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Bar } from '@/components/ui/ProgressBar';

export interface LabelledBar {
  label: string;
  value: number;
  valueText: string;
  isMuted?: boolean;
}

/** Horizontal bars from 0 to the largest value. Columns keep them aligned at any text size. */
export function LabelledBars({ bars }: { bars: readonly LabelledBar[] }): ReactElement {
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={bars.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ')}
      className="flex-row gap-3"
    >
      <View className="justify-around">
        {bars.map(({ label }) => (
          <AppText key={label} variant="detail" color="muted">
            {label}
          </AppText>
        ))}
      </View>
      <View className="flex-1 justify-around">
        {bars.map(({ label, value, isMuted }) => (
          <Bar key={label} isMuted={isMuted} fraction={value / maxValue} />
        ))}
      </View>
      <View className="items-end">
        {bars.map(({ label, valueText }) => (
          <AppText key={label} variant="detail" className="py-1 font-semibold tabular-nums">
            {valueText}
          </AppText>
        ))}
      </View>
    </View>
  );
}
