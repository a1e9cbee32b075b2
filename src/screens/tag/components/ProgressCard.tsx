import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { TagResult } from '@/domain/findings';
import { MIN_FINDING_NIGHTS } from '@/domain/groupComparison';

/** How far a tag is from the nights that a comparison needs. */
export function ProgressCard(props: { result: TagResult; message: string }): ReactElement {
  const { result, message } = props;
  const groups = [
    { label: 'Nights with it', nightCount: result.taggedNightCount },
    { label: 'Nights without it', nightCount: result.untaggedNightCount },
  ];
  return (
    <Card className="gap-3">
      <Heading>Collecting nights</Heading>
      {groups.map(({ label, nightCount }) => {
        const shownCount = Math.min(nightCount, MIN_FINDING_NIGHTS);
        return (
          <View key={label} className="gap-1.5">
            <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2">
              <AppText variant="detail">{label}</AppText>
              <AppText variant="detail" color="muted">
                {`${shownCount} of ${MIN_FINDING_NIGHTS}`}
              </AppText>
            </View>
            <ProgressBar
              accessibilityLabel={label}
              percent={(shownCount * 100) / MIN_FINDING_NIGHTS}
            />
          </View>
        );
      })}
      <AppText variant="detail" color="muted">
        {`${message} Counting starts at the first night you tag, and you can tag past nights below.`}
      </AppText>
    </Card>
  );
}
