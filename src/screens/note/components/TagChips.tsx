import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/ui/forms/ChoiceChip';

interface TagChipsProps {
  labels: string[];
  selectedLabels: string[];
  /** How many of `labels` are shown. A selected one is shown whatever its index. */
  limit: number;
  onToggle: (label: string) => void;
  /** Renders the chips that follow the tags. */
  renderActions?: (hiddenCount: number) => ReactNode;
}

export function TagChips(props: TagChipsProps): ReactElement {
  const { labels, selectedLabels, limit, onToggle, renderActions } = props;
  // A deselected chip stays in view, so that the others do not move.
  const [pressedLabels, setPressedLabels] = useState<string[]>([]);
  const visibleLabels = labels.filter(
    (label, index) =>
      index < limit || selectedLabels.includes(label) || pressedLabels.includes(label),
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {visibleLabels.map((label) => (
        <ChoiceChip
          key={label}
          role="checkbox"
          label={label}
          isSelected={selectedLabels.includes(label)}
          onPress={() => {
            setPressedLabels([...pressedLabels, label]);
            onToggle(label);
          }}
        />
      ))}
      {renderActions?.(labels.length - visibleLabels.length)}
    </View>
  );
}
