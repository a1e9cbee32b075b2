import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useBackButton } from '@/components/ui/overlays/useBackButton';
import { RestoreDialog } from '@/screens/restore/Restore.dialog';
import { finishOnboarding } from '@/stores/session/lifecycle.actions';
import { useHealthWording } from '@/stores/health/healthWording';
import { useSession } from '@/stores/session/SessionContext';
import { openHealthApp } from '@/stores/health/healthAccess.actions';
import { useRestore } from '@/stores/transfer/useRestore';
import { OnboardingPage } from './components/OnboardingPage';
import { createPages, SLEEP_FOCUS_PAGE_INDEX } from './pages';

/** On a shorter screen, the pages need the title's space. */
const MIN_TITLE_SCREEN_HEIGHT = 640;

export function OnboardingScreen(): ReactElement {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const wording = useHealthWording();
  const restore = useRestore();
  const isMotionReduced = useReducedMotion();
  const carousel = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const pages = createPages(wording);
  const isShortScreen = useWindowDimensions().height < MIN_TITLE_SCREEN_HEIGHT;

  function showPage(index: number): void {
    setPageIndex(index);
    // The screen reader's focus stays on the button, so it would not read the new page.
    const page = pages[index];
    if (page) AccessibilityInfo.announceForAccessibility(`${page.title}. ${page.message}`);
    carousel.current?.scrollTo({ index, animated: !isMotionReduced });
  }
  useBackButton(() => showPage(pageIndex - 1), pageIndex > 0);

  async function allowAccess(): Promise<void> {
    setIsRequesting(true);
    await finishOnboarding(session);
    setIsRequesting(false);
  }

  return (
    <View
      className="flex-1 gap-3"
      style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 4 }}
    >
      {!isShortScreen && (
        <Heading variant="display" className="py-2 text-center" maxFontSizeMultiplier={1.2}>
          Sleep Journal
        </Heading>
      )}
      <Carousel
        ref={carousel}
        data={pages}
        loop={false}
        style={{ flex: 1 }}
        onSnapToItem={setPageIndex}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
        renderItem={({ item, index }) => (
          <OnboardingPage page={item} isCurrent={index === pageIndex} />
        )}
      />
      <View
        accessible
        accessibilityLabel={`Page ${pageIndex + 1} of ${pages.length}`}
        className="flex-row justify-center gap-1.5 py-1"
      >
        {pages.map(({ title }, index) => (
          <View
            key={title}
            className={
              index === pageIndex
                ? 'h-2 w-5 rounded-full bg-accent'
                : 'size-2 rounded-full bg-muted/40'
            }
          />
        ))}
      </View>
      <View className="px-4">
        {pageIndex === pages.length - 1 ? (
          <Button label="Allow access" isBusy={isRequesting} onPress={allowAccess} />
        ) : (
          <Button label="Continue" onPress={() => showPage(pageIndex + 1)} />
        )}
        {pageIndex === SLEEP_FOCUS_PAGE_INDEX ? (
          <Button
            variant="text"
            label={`Open ${wording.healthStoreName}`}
            onPress={() => openHealthApp(session)}
          />
        ) : (
          <Button variant="text" label="Restore from an export" onPress={restore.chooseFile} />
        )}
      </View>
      <RestoreDialog restore={restore} />
    </View>
  );
}
