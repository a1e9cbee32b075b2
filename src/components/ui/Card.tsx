import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import { type ReactElement } from 'react';
import { type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <Surface className={cn('gap-2', className)} {...props} />;
}
