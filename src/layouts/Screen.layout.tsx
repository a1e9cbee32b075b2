import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '@/components/ui/AppText';
import { FadingColumn } from '@/components/ui/FadingColumn';
import { IconButton } from '@/components/ui/IconButton';

export const SCREEN_PADDING = 16;
/** The header does not scroll, so its text grows less than the content's. */
const HEADER_FONT_SCALE = 1.4;

interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title. Any other screen has a back button and reaches the bottom edge. */
  isTab?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The header above content that scrolls by itself, such as a virtualised list. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, subtitle, isTab, headerActions, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="rounded-b-3xl bg-surface" style={{ paddingTop: insets.top }}>
        <View className="min-h-[72px] flex-row items-center gap-3 px-4 py-2">
          {!isTab && (
            <IconButton
              isFilled
              icon={ChevronLeft}
              accessibilityLabel="Back"
              onPress={() => navigation.goBack()}
            />
          )}
          <View className={isTab ? 'flex-1 pl-1' : 'flex-1'}>
            <Heading
              variant={isTab ? 'title' : 'heading'}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {title}
            </Heading>
            {subtitle && (
              <AppText variant="detail" color="muted" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
                {subtitle}
              </AppText>
            )}
          </View>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Sheets and dialogs, which take no space among the cards. */
  overlays?: ReactNode;
  /** Cards after `children` that hold their position when `children` change height out of view. */
  anchoredCards?: ReactNode;
}

/** The screen container: a header, and a scrolling column of cards. Put the later ones in `Deferred`. */
export function Screen({
  children,
  refreshControl,
  overlays,
  anchoredCards,
  ...props
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame {...props}>
      <ScrollView
        refreshControl={refreshControl}
        maintainVisibleContentPosition={anchoredCards ? { minIndexForVisible: 0 } : undefined}
        contentContainerStyle={{
          gap: SCREEN_PADDING,
          padding: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + (props.isTab ? 0 : insets.bottom),
        }}
      >
        <FadingColumn>{children}</FadingColumn>
        {anchoredCards}
      </ScrollView>
      {overlays}
    </ScreenFrame>
  );
}
