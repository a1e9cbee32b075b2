import { ListGroup } from 'heroui-native/list-group';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PlainPressable } from './PlainPressable';

interface ListSectionProps {
  label?: string;
  children: ReactNode;
}

export function ListSection({ label, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {label && <SectionLabel>{label}</SectionLabel>}
      <ListGroup className="p-0">
        <SeparatedRows>{children}</SeparatedRows>
      </ListGroup>
    </View>
  );
}

/** Puts a hairline between its children. */
function SeparatedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View className="mx-4 h-px bg-separator" />}
        {child}
      </Fragment>
    ));
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="detail" color="muted" role="heading" className="px-2">
      {children}
    </AppText>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the spoken title and description. */
  accessibilityLabel?: string;
  onPress?: () => void;
  /** For a row that opens a screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  suffix?: ReactNode;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, icon, onPress, hasChevron, isDestructive, suffix } = props;
  const color = isDestructive ? 'danger' : 'foreground';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} size={22} />}
      <ListGroup.ItemContent>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </ListGroup.ItemContent>
      {suffix}
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  const spokenText = description ? `${title}, ${description}` : title;
  return (
    <PlainPressable
      accessibilityLabel={props.accessibilityLabel ?? spokenText}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
    </PlainPressable>
  );
}
