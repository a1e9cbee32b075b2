import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { Portal } from 'heroui-native/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '../AppText';
import { IconButton } from '../IconButton';
import { useColor } from '../useColor';
import { DiscardDialog } from './DiscardDialog';
import { useOverlayRegistration } from './overlayStack';
import { useBackButton } from './useBackButton';

const PADDING = 20;

/** Renders a sheet's form above the whole app. The form's state belongs inside `children`. */
export function SheetPortal({ children }: { children: ReactNode }): ReactElement {
  return <Portal name={useId()}>{children}</Portal>;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** While true, a swipe cannot close the sheet, and any other way out asks first. */
  hasUnsavedChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted, inside a `SheetPortal`. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, hasUnsavedChanges, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const isCovered = useOverlayRegistration();
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirming(true);
    else onClose();
  }
  useBackButton(requestClose);

  // The text fields and the save button are last in every form.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(150)}
      style={StyleSheet.absoluteFill}
      aria-hidden={isCovered}
      onAccessibilityEscape={requestClose}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={requestClose}
        className="absolute inset-0 bg-backdrop"
      />
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!hasUnsavedChanges}
        onClose={onClose}
        topInset={insets.top + 8}
        keyboardBlurBehavior="restore"
        backgroundStyle={{ backgroundColor: useColor('surface'), borderRadius: 28 }}
        handleIndicatorStyle={{ backgroundColor: useColor('muted'), opacity: 0.5, width: 40 }}
      >
        <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
          <View
            className="gap-4"
            style={{ padding: PADDING, paddingTop: 0, paddingBottom: insets.bottom + PADDING }}
          >
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <Heading variant="headline">{title}</Heading>
                {subtitle && (
                  <AppText variant="detail" color="muted">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton isFilled icon={X} accessibilityLabel="Close" onPress={requestClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {isConfirming && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </Animated.View>
  );
}
