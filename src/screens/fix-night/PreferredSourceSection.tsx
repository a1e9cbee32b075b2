import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RadioRow } from '@/components/ui/forms/RadioRow';
import { ListSection } from '@/components/ui/List';
import { listSourceNames } from '@/services/correction.service';
import { setPreferredSource } from '@/stores/nights/night.actions';
import { useSession, useSessionState } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** Shown when several sources write sleep, or one is already preferred. */
export function PreferredSourceSection(): ReactElement | null {
  const session = useSession();
  const sourceNames = useJournalQuery(listSourceNames);
  const preferredName = useSessionState(({ settings }) => settings.preferredSourceName);
  if (sourceNames.length < 2 && preferredName === null) return null;

  return (
    <View className="gap-2">
      <ListSection label="Preferred source">
        <RadioRow
          title="Automatic"
          description="A watch first, then the most detail"
          isSelected={preferredName === null}
          onSelect={() => setPreferredSource(session, null)}
          className="px-4"
        />
        {sourceNames.map((name) => (
          <RadioRow
            key={name}
            title={name}
            isSelected={name === preferredName}
            onSelect={() => setPreferredSource(session, name)}
            className="px-4"
          />
        ))}
      </ListSection>
      <AppText variant="caption" color="muted" className="px-2">
        Used for past nights too, unless it missed much of a night or you fixed that night yourself.
      </AppText>
    </View>
  );
}
