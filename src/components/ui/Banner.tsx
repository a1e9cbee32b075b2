import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The banner's buttons. */
  children?: ReactNode;
}

export function Banner({ icon, title, message, children }: BannerProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="pt-0.5">
          <Icon icon={icon} color="warning" />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="muted">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
