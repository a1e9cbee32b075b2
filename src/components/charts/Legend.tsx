import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

export interface LegendItem {
  label: string;
  /** Fills the swatch, as an alternative to `className`. */
  color?: string;
  className?: string;
  /** A dot by default. */
  shape?: keyof typeof SHAPE_CLASSES;
}

const SHAPE_CLASSES = {
  dot: 'size-2.5 rounded-full',
  smallDot: 'size-1.5 rounded-full',
  square: 'size-3.5 rounded-[4px]',
};

/** Names the colours of a chart. It is hidden from screen readers, which get each mark's text. */
export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {items.map(({ label, color, className, shape = 'dot' }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View
            className={cn(SHAPE_CLASSES[shape], className)}
            style={color ? { backgroundColor: color } : undefined}
          />
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
