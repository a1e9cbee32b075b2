import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { SKY_PANEL_CLASSES, SkyCard } from '@/components/sky/SkyCard';
import { NIGHT_SKY } from '@/components/sky/skyPalette';

export interface PageContent {
  title: string;
  message: string;
  picture: ReactNode;
  /** The line in the panel at the foot of the picture. */
  caption: string;
}

interface OnboardingPageProps {
  page: PageContent;
  isCurrent: boolean;
}

export function OnboardingPage({ page, isCurrent }: OnboardingPageProps): ReactElement {
  return (
    // A native ScrollView ignores aria-hidden. A View converts it to each platform's property.
    <View collapsable={false} aria-hidden={!isCurrent} className="flex-1">
      <ScrollView bounces={false} contentContainerClassName="grow gap-5 px-4">
        <SkyCard sky={NIGHT_SKY} className="grow gap-3">
          <View aria-hidden className="min-h-16 grow">
            <View className="absolute inset-0 items-center justify-center">
              <View className="h-full max-h-44 w-full">{page.picture}</View>
            </View>
          </View>
          <View className={`${SKY_PANEL_CLASSES} px-4 py-3`}>
            <AppText variant="callout" color="white">
              {page.caption}
            </AppText>
          </View>
        </SkyCard>
        <View className="min-h-28 gap-2">
          <Heading variant="display" className="text-center">
            {page.title}
          </Heading>
          <AppText color="muted" className="text-center">
            {page.message}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}
