import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface ListPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** Wraps a row of a virtualised list, so that its rows together look like a `ListSection`. */
export function VirtualListItem(props: ListPosition & { children: ReactNode }): ReactElement {
  const { isFirst, isLast, children } = props;
  return (
    <View className={cn('bg-surface', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <View className="mx-4 h-px bg-separator" />}
      {children}
    </View>
  );
}
