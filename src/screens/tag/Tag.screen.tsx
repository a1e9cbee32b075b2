import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { BackfillNotice } from '@/components/findings/BackfillNotice';
import { useIsBackfilling } from '@/components/sync/BackfillProgress';
import { EmptyState } from '@/components/ui/EmptyState';
import { getTone } from '@/domain/metrics';
import { describeNeededNights } from '@/domain/tagResultText';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { findTagOverview, type TagOverview } from '@/services/findings.service';
import { useSessionState } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { AvoidTagButton } from '../experiment/AvoidTagButton';
import { LiveComparison } from './components/LiveComparison';
import { LockedComparisonCard } from './components/LockedComparisonCard';
import { ProgressCard } from './components/ProgressCard';
import { TagCalendar } from './components/TagCalendar';

export function TagScreen({ route }: RootScreenProps<'Tag'>): ReactElement {
  const overview = useJournalQuery(findTagOverview, route.params.tagId);
  const isPro = useSessionState((state) => state.isPro);
  if (!overview) {
    return (
      <Screen title="Tag">
        <EmptyState
          icon={TagIcon}
          title="This tag was deleted"
          message="Go back to choose another one."
        />
      </Screen>
    );
  }

  const { tag, findings } = overview;
  // The choice of metric would give a paid finding away.
  const adverseFinding = isPro
    ? findings.find(({ metric, difference }) => getTone(metric, difference) === 'negative')
    : undefined;
  return (
    <Screen title={tag.label} subtitle={describeUse(overview)}>
      <ComparisonSection overview={overview} isPro={isPro} />
      <AvoidTagButton tag={tag} metric={adverseFinding?.metric} />
      <TagCalendar tag={tag} />
    </Screen>
  );
}

function ComparisonSection(props: { overview: TagOverview; isPro: boolean }): ReactElement {
  const { overview, isPro } = props;
  const isBackfilling = useIsBackfilling();
  const neededText = describeNeededNights(overview);
  if (isBackfilling) return <BackfillNotice />;
  if (neededText) return <ProgressCard result={overview} message={neededText} />;
  return isPro ? (
    <LiveComparison overview={overview} />
  ) : (
    <LockedComparisonCard result={overview} />
  );
}

function describeUse({ taggedNightCount, recentNightCount }: TagOverview): string {
  if (recentNightCount === 0) return 'No nights yet';
  if (recentNightCount === 1) return `${taggedNightCount} of 1 night`;
  return `${taggedNightCount} of your last ${recentNightCount} nights`;
}
