import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { SkyCard } from './SkyCard';

interface SkyNoticeProps {
  icon: LucideIcon;
  /** Shows a spinner instead of `icon`. */
  isBusy?: boolean;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A `SkyCard` with a centred icon, title and message. */
export function SkyNotice({
  icon,
  isBusy,
  title,
  message,
  children,
}: SkyNoticeProps): ReactElement {
  return (
    <SkyCard className="items-center gap-2 py-6">
      <View className="size-12 items-center justify-center">
        {isBusy ? (
          <Spinner size="large" color="white" />
        ) : (
          <Icon icon={icon} color="white" size={44} />
        )}
      </View>
      <Heading variant="cardHeadline" color="white" className="text-center">
        {title}
      </Heading>
      <AppText variant="callout" color="white" className="text-center">
        {message}
      </AppText>
      {children}
    </SkyCard>
  );
}
