import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <Surface className={cn('gap-2', className)} {...props} />;
}

/** Lays `Tile`s out two to a row, or one to a row when large text needs the width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="-m-1.5 flex-row flex-wrap">{children}</View>;
}

interface TileProps {
  icon: LucideIcon;
  title: string;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A half-width card with a muted title. */
export function Tile({ icon, title, children, ...props }: TileProps): ReactElement {
  return (
    <View className="min-w-[49.9%] grow p-1.5">
      <Touchable className="grow gap-1.5 rounded-3xl bg-surface p-4" {...props}>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={icon} color="muted" size={16} />
          <AppText variant="detail" color="muted">
            {title}
          </AppText>
        </View>
        {children}
      </Touchable>
    </View>
  );
}

/** Puts a hairline between its children. */
export function SeparatedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View className="mx-4 h-px bg-separator" />}
        {child}
      </Fragment>
    ));
}
