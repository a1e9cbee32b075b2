import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from './routes';

export function useRootNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
