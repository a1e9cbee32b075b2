import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/domain/metrics';
import { AppText } from '../ui/AppText';
import { ListSection } from '../ui/List';
import { TONE_COLORS } from '../ui/toneColors';

export interface MetricRow {
  label: string;
  /** Null when the metric was not measured. */
  value: string | null;
  /** What the value is compared with, or how it changed. */
  basis: string | null;
  tone: Tone;
}

export function MetricTable({ label, rows }: { label: string; rows: MetricRow[] }): ReactElement {
  return (
    <ListSection label={label}>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          accessibilityLabel={[row.label, row.value ?? 'Not measured', row.basis]
            .filter(Boolean)
            .join(', ')}
          className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2.5"
        >
          <View className="min-w-[55%] flex-1">
            <AppText color={row.value === null ? 'muted' : 'foreground'}>{row.label}</AppText>
            {row.basis && (
              <AppText variant="caption" color={TONE_COLORS[row.tone]}>
                {row.basis}
              </AppText>
            )}
          </View>
          {row.value === null ? (
            <AppText variant="detail" color="muted">
              Not measured
            </AppText>
          ) : (
            <AppText variant="subheading">{row.value}</AppText>
          )}
        </View>
      ))}
    </ListSection>
  );
}
