import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { DateKey } from '@/domain/time';
import { confirmNight } from '@/stores/nights/night.actions';
import { useSession } from '@/stores/session/SessionContext';
import { FixNightSheet } from './FixNight.sheet';

/** The two answers to "Only part of the night?". */
export function PartialNightActions({ nightId }: { nightId: DateKey }): ReactElement {
  const session = useSession();
  const [isFixing, setIsFixing] = useState(false);
  return (
    <View className="gap-3">
      <Button label="Fix this night" onPress={() => setIsFixing(true)} />
      <Button
        variant="tertiary"
        label="That was the whole night"
        onPress={() => confirmNight(session, nightId)}
      />
      {isFixing && <FixNightSheet nightId={nightId} onClose={() => setIsFixing(false)} />}
    </View>
  );
}
