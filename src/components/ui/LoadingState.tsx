import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View className="items-center gap-3 py-12">
      <Spinner />
      <AppText variant="detail" color="muted">
        {message}
      </AppText>
    </View>
  );
}
