import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession, useSessionState } from '@/stores/session/SessionContext';
import type { RootParams } from './routes';

/** Opens the Privacy screen when the system asks for the app's privacy policy. */
export function usePrivacyRequests(
  navigation: NavigationContainerRefWithCurrent<RootParams>,
): void {
  const { device } = useSession().adapters;
  const isOnboarded = useSessionState((state) => state.settings.onboarded);

  useEffect(
    () => device.subscribeToPrivacyRequests(() => navigation.navigate('Privacy')),
    [device, navigation],
  );

  // The link closes the permission dialog. That ends Onboarding, the only route beneath Privacy.
  useEffect(() => {
    if (!isOnboarded || navigation.getRootState()?.routes[0]?.name !== 'Privacy') return;
    navigation.resetRoot({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Privacy' }] });
  }, [isOnboarded, navigation]);
}
