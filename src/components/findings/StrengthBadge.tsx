import type { ReactElement } from 'react';
import { STRENGTH_LABELS } from '@/domain/findings';
import type { Strength } from '@/domain/groupComparison';
import { Badge } from '../ui/Badge';

export function StrengthBadge({ strength }: { strength: Strength }): ReactElement {
  return <Badge isAccented={strength === 'strong'} label={STRENGTH_LABELS[strength]} />;
}
