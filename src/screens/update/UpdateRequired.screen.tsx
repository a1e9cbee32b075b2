import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

export function UpdateRequiredScreen(): ReactElement {
  return (
    <View className="flex-1 justify-center bg-background p-6">
      <EmptyState
        icon={CircleArrowUp}
        title="Update Sleep Journal"
        message="Your journal was saved by a newer version of the app. It is untouched, and opens again once you update."
      />
    </View>
  );
}
