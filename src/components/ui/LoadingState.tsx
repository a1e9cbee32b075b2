import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from './AppText';
import { useColor } from './useColor';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View className="items-center gap-3 py-12">
      <ActivityIndicator aria-hidden color={useColor('muted')} />
      <AppText variant="detail" color="muted">
        {message}
      </AppText>
    </View>
  );
}
