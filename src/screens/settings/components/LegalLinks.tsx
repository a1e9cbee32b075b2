import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The links that App Review requires beside a subscription offer. */
export function LegalLinks(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button variant="text" label="Terms of use" onPress={() => navigation.navigate('Terms')} />
      <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}
