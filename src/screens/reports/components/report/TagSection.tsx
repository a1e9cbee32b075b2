import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow, ListSection, SectionLabel } from '@/components/ui/List';
import type { TagResult } from '@/domain/findings';
import { formatCount } from '@/domain/format';
import type { PeriodKind } from '@/domain/periods';
import { explainMissingFinding } from '@/domain/tagResultText';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { TagCard } from './TagCard';

/** A card for each tag with findings, then a row for each other used tag, with the reason. */
export function TagSection(props: { results: TagResult[]; kind: PeriodKind }): ReactElement {
  const { results, kind } = props;
  const navigation = useRootNavigation();
  const [withFindings, others] = partition(results, ({ findings }) => findings.length > 0);
  const openTag = ({ tag }: TagResult): void => navigation.navigate('Tag', { tagId: tag.id });

  return (
    <View className="gap-2">
      <SectionLabel>Your tags</SectionLabel>
      {results.length === 0 ? (
        <Card>
          <AppText variant="detail" color="muted">
            {`No night in this ${kind} has a tag. Tag your nights to see what your habits go with.`}
          </AppText>
        </Card>
      ) : (
        <>
          <View className="gap-4">
            {withFindings.map((result) => (
              <TagCard key={result.tag.id} result={result} onPress={() => openTag(result)} />
            ))}
            {others.length > 0 && (
              <ListSection>
                {others.map((result) => (
                  <ListRow
                    key={result.tag.id}
                    hasChevron
                    title={result.tag.label}
                    description={describeUse(result, kind)}
                    onPress={() => openTag(result)}
                  />
                ))}
              </ListSection>
            )}
          </View>
          <AppText variant="caption" color="muted" className="px-2">
            {kind === 'week'
              ? 'A week is too short to show patterns. Open a tag to compare your recent nights.'
              : 'These show what went with a tag, not what it caused.'}
          </AppText>
        </>
      )}
    </View>
  );
}

function describeUse(result: TagResult, kind: PeriodKind): string {
  const countText = formatCount(result.taggedNightCount, 'night');
  return kind === 'week' ? countText : `${countText} · ${explainMissingFinding(result)}`;
}
