import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow, ListSection, SectionLabel } from '@/components/ui/List';
import { formatCount } from '@/domain/format';
import { explainMissingFinding } from '@/domain/reports/tagUsage';
import type { ReportWithFindings } from '@/services/report.service';
import { FindingCard } from './FindingCard';

/** The report's findings, then each used tag that has none and the reason. */
export function TagSection({ report }: { report: ReportWithFindings }): ReactElement {
  const { tagFindings, tagsWithoutFinding } = report;
  const isWeek = report.period.kind === 'week';
  const hasTags = tagFindings.length + tagsWithoutFinding.length > 0;

  return (
    <View className="gap-2">
      <SectionLabel>Your tags</SectionLabel>
      <View className="gap-4">
        {tagFindings.map((finding) => (
          <FindingCard key={`${finding.tagId}-${finding.metric}`} finding={finding} />
        ))}
        {tagsWithoutFinding.length > 0 && (
          <ListSection>
            {tagsWithoutFinding.map((usage) => {
              const countText = formatCount(usage.taggedNightCount, 'night');
              const description = isWeek
                ? countText
                : `${countText} · ${explainMissingFinding(usage)}`;
              return (
                <ListRow key={usage.tag.id} title={usage.tag.label} description={description} />
              );
            })}
          </ListSection>
        )}
      </View>
      {hasTags ? (
        <AppText variant="caption" color="muted" className="px-2">
          {isWeek
            ? 'A week is too short to show patterns. Look for them in the monthly report.'
            : 'These show what went with a tag, not what it caused.'}
        </AppText>
      ) : (
        <Card>
          <AppText variant="detail" color="muted">
            No night in this {report.period.kind} has a tag. Add notes to see what your habits go
            with.
          </AppText>
        </Card>
      )}
    </View>
  );
}
