import type { DateKey } from '@/domain/time';
import { useRootNavigation } from './useRootNavigation';

export function useOpenNight(): (nightId: DateKey) => void {
  const navigation = useRootNavigation();
  return (nightId) => navigation.navigate('NightDetail', { nightId });
}
