import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STRENGTH_LABELS } from '@/domain/findings';
import type { Strength } from '@/domain/groupComparison';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PlainPressable } from '../ui/PlainPressable';
import { StrengthBadge } from './StrengthBadge';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-2 px-4 py-3';

interface ResultRowProps {
  title: string;
  description: string;
  strength?: Strength | null;
  /** Takes the badge's position when there is no strength. */
  verdict?: string;
  onPress?: () => void;
}

/** A list row with a strength, whose badge moves under the title when large text needs the width. */
export function ResultRow(props: ResultRowProps): ReactElement {
  const { title, description, strength, verdict, onPress } = props;
  const label = [title, description, strength ? STRENGTH_LABELS[strength] : verdict]
    .filter(Boolean)
    .join(', ');
  const content = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
      <AppText variant="label" className="shrink">
        {title}
      </AppText>
      {strength && <StrengthBadge strength={strength} />}
      {!strength && verdict && (
        <AppText variant="caption" color="muted">
          {verdict}
        </AppText>
      )}
      <AppText variant="caption" color="muted" className="w-full">
        {description}
      </AppText>
    </View>
  );
  return onPress ? (
    <PlainPressable accessibilityLabel={label} onPress={onPress} className={ROW_CLASSES}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </PlainPressable>
  ) : (
    <View accessible accessibilityLabel={label} className={ROW_CLASSES}>
      {content}
    </View>
  );
}
