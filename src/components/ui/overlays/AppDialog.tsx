import { Dialog } from 'heroui-native/dialog';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayRegistration } from './overlayStack';

const FADE = { entering: FadeIn.duration(150), exiting: FadeOut.duration(120) };
const MARGIN = 20;

interface AppDialogProps {
  title: string;
  message?: string;
  /** Runs on a tap outside and on Android's back button. Omit it while work may not be stopped. */
  onDismiss?: () => void;
  /** For a dialog with typed text, which a stray tap should not discard. */
  ignoresOutsideTap?: boolean;
  children: ReactNode;
}

/** A dialog that is open for as long as it is mounted. */
export function AppDialog(props: AppDialogProps): ReactElement {
  const { title, message, onDismiss, ignoresOutsideTap, children } = props;
  useOverlayRegistration();
  const insets = useSafeAreaInsets();
  // HeroUI's back handler keeps the callback of its first render.
  const latestOnDismiss = useRef(onDismiss);
  useLayoutEffect(() => {
    latestOnDismiss.current = onDismiss;
  });

  return (
    <Dialog isOpen onOpenChange={() => latestOnDismiss.current?.()} className="absolute">
      <Dialog.Portal disableFullWindowOverlay className="p-0">
        <Dialog.Overlay isCloseOnPress={!ignoresOutsideTap} accessible={false} focusable={false} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View pointerEvents="box-none" className="flex-1 justify-center">
            <ScrollView
              style={{ flexGrow: 0 }}
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                paddingHorizontal: MARGIN,
                paddingTop: insets.top + MARGIN,
                paddingBottom: insets.bottom + MARGIN,
              }}
            >
              <Dialog.Content animation={FADE} isSwipeable={false} className="gap-4">
                <View className="gap-1.5">
                  <Dialog.Title className="font-semibold">{title}</Dialog.Title>
                  {message && <Dialog.Description>{message}</Dialog.Description>}
                </View>
                {children}
              </Dialog.Content>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Dialog.Portal>
    </Dialog>
  );
}

export function DialogButtons({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2">{children}</View>;
}
