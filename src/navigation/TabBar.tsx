import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MoonStar from 'lucide-react-native/icons/moon-star';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: LucideIcon }[] = [
  { name: 'Today', icon: MoonStar },
  { name: 'Trends', icon: ChartColumn },
  { name: 'Reports', icon: NotebookText },
  { name: 'Settings', icon: Settings2 },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-3xl bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <PlainPressable
            key={name}
            role="tab"
            accessibilityLabel={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pt-3 pb-2"
          >
            <Icon icon={icon} color={color} size={24} />
            <AppText
              variant="footnote"
              color={color}
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              className={isSelected ? 'font-semibold' : undefined}
            >
              {name}
            </AppText>
          </PlainPressable>
        );
      })}
    </View>
  );
}
