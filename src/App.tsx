import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUniwind } from 'uniwind';
import { ControlsContext, type Controls } from '@/components/ui/controls';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import type { Adapters } from '@/lib/adapters';
import { SessionRoot } from '@/SessionRoot';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HERO_UI_CONFIG = {
  devInfo: { stylingPrinciples: false },
  textProps: { maxFontSizeMultiplier: 2 },
};

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  controls: Controls;
}

export function App({ adapters, controls }: AppProps): ReactElement | null {
  const { theme } = useUniwind();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
            <ControlsContext value={controls}>
              <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary logger={adapters.logger}>
                <SessionRoot adapters={adapters} />
              </ErrorBoundary>
            </ControlsContext>
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
