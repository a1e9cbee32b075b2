import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from './AppText';
import { IconTile } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <IconTile icon={icon} />
      <View className="gap-1 self-stretch">
        <Heading className="text-center">{title}</Heading>
        <AppText variant="detail" color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {children && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
