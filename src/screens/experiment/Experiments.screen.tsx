import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/List';
import { EXPERIMENT_NIGHT_COUNT } from '@/domain/experiment';
import { SCREEN_PADDING, ScreenFrame } from '@/layouts/Screen.layout';
import { listExperimentIds } from '@/services/experiment.service';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { ExperimentRow } from './components/ExperimentRow';

export function ExperimentsScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const ids = useJournalQuery(listExperimentIds);
  return (
    <ScreenFrame title="Experiments">
      <FlatList
        data={ids}
        keyExtractor={(id) => id}
        initialNumToRender={8}
        windowSize={3}
        contentContainerStyle={{
          gap: SCREEN_PADDING / 2,
          padding: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + insets.bottom,
        }}
        renderItem={({ item }) => (
          <ListSection>
            <ExperimentRow id={item} />
          </ListSection>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={FlaskConical}
            title="No experiments yet"
            message={`Try one change for ${EXPERIMENT_NIGHT_COUNT} nights and see how you sleep. Tap “Try it” beside the tip on Today, or open a tag and try going without it.`}
          />
        }
      />
    </ScreenFrame>
  );
}
