import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/layouts/Screen.layout';

export function DiaryScreen(): ReactElement {
  return (
    <Screen title="Sleep diary">
      <AppText color="muted">Your nights on paper, to take to a doctor.</AppText>
    </Screen>
  );
}
