import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SKY_PANEL_CLASSES } from '@/components/sky/SkyCard';
import { AppText } from '@/components/ui/AppText';
import type { Tip } from '@/domain/reading/tips';
import { TryTipButton } from '@/screens/experiment/TryTipButton';

export function TipPanel({ tip }: { tip: Tip }): ReactElement {
  return (
    <View className={cn(SKY_PANEL_CLASSES, 'flex-row flex-wrap items-center gap-3 px-3.5 py-2.5')}>
      {/* With large text, this basis moves the button to its own line. */}
      <View accessible className="grow basis-[62%]">
        <AppText variant="caption" color="white">
          {tip.title}
        </AppText>
        <AppText variant="callout" color="white" className="font-semibold">
          {tip.text}
        </AppText>
      </View>
      {tip.experiment && <TryTipButton experiment={tip.experiment} />}
    </View>
  );
}
