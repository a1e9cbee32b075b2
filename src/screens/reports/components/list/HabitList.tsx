import { useState, type ReactElement } from 'react';
import { ResultRow } from '@/components/findings/ResultRow';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/List';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { LIVE_NIGHT_COUNT } from '@/domain/findings';
import { describeLiveResult } from '@/domain/tagResultText';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { listLiveTagResults } from '@/services/findings.service';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

const COLLAPSED_ROW_COUNT = 3;

/** The live comparison of each tag. Each row opens the tag's page. */
export function HabitList(): ReactElement | null {
  const navigation = useRootNavigation();
  const results = useJournalQuery(listLiveTagResults);
  const [isExpanded, setIsExpanded] = useState(false);
  if (results.length === 0) return null;
  const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${results.length} tags`;

  return (
    <ListSection label={`Your habits, last ${LIVE_NIGHT_COUNT} nights`}>
      {shownResults.map((result) => (
        <ResultRow
          key={result.tag.id}
          title={result.tag.label}
          description={describeLiveResult(result)}
          strength={result.findings[0]?.strength}
          onPress={() => navigation.navigate('Tag', { tagId: result.tag.id })}
        />
      ))}
      {results.length > COLLAPSED_ROW_COUNT && (
        <PlainPressable
          accessibilityLabel={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 justify-center px-4 py-2"
        >
          <AppText variant="detail" color="accent" className="font-medium">
            {toggleLabel}
          </AppText>
        </PlainPressable>
      )}
    </ListSection>
  );
}
