import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Lays `Tile`s out two to a row, or one to a row when large text needs the width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="-m-1.5 flex-row flex-wrap">{children}</View>;
}

interface TileProps {
  icon: LucideIcon;
  title: string;
  accessibilityLabel: string;
  onPress?: () => void;
  children: ReactNode;
}

const TILE_CLASSES = 'grow gap-1.5 rounded-3xl bg-surface p-4';

/** A half-width card with a muted title. */
export function Tile(props: TileProps): ReactElement {
  const { icon, title, accessibilityLabel, onPress, children } = props;
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color="muted" size={16} />
        <AppText variant="detail" color="muted">
          {title}
        </AppText>
      </View>
      {children}
    </>
  );
  return (
    <View className="min-w-[49.9%] grow p-1.5">
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          className={TILE_CLASSES}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} className={TILE_CLASSES}>
          {content}
        </View>
      )}
    </View>
  );
}
