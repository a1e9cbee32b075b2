import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayHaptic } from '@/stores/session/SessionContext';
import { Heading, SINGLE_LINE_FONT_SCALE } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';

interface PagerProps<Page> {
  /** Follows "Previous" and "Next" in the spoken labels. */
  unit: string;
  /** Null disables the arrow. */
  previous: Page | null;
  next: Page | null;
  onChange: (page: Page) => void;
  /** The title. */
  children: ReactNode;
}

/** A card's title between two arrows. */
export function Pager<Page>(props: PagerProps<Page>): ReactElement {
  const { unit, previous, next, onChange, children } = props;
  const playHaptic = usePlayHaptic();

  function selectPage(page: Page | null): void {
    if (page === null) return;
    playHaptic('selection');
    onChange(page);
  }

  return (
    <View className="-mx-2 -mt-2 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={`Previous ${unit}`}
        isDisabled={previous === null}
        onPress={() => selectPage(previous)}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={`Next ${unit}`}
        isDisabled={next === null}
        onPress={() => selectPage(next)}
      />
    </View>
  );
}

export function PagerTitle({ children }: { children: string }): ReactElement {
  useAnnouncement(children);
  return (
    <Heading
      variant="subheading"
      maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE}
      className="shrink text-center"
    >
      {children}
    </Heading>
  );
}
