import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColor } from '@/components/ui/useColor';
import { ChangeScreen } from '@/screens/change/Change.screen';
import { DiaryScreen } from '@/screens/diary/Diary.screen';
import { ExperimentScreen } from '@/screens/experiment/Experiment.screen';
import { ExperimentsScreen } from '@/screens/experiment/Experiments.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { NightDetailScreen } from '@/screens/night/NightDetail.screen';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { ReportScreen } from '@/screens/reports/Report.screen';
import { ScoreDetailScreen } from '@/screens/score/ScoreDetail.screen';
import { DisclaimerScreen, PrivacyScreen, TermsScreen } from '@/screens/settings/Statements.screen';
import { HealthAccessScreen } from '@/screens/settings/HealthAccess.screen';
import { ManageTagsScreen } from '@/screens/settings/ManageTags.screen';
import { RemindersScreen } from '@/screens/settings/Reminders.screen';
import { TagScreen } from '@/screens/tag/Tag.screen';
import { useSessionState } from '@/stores/session/SessionContext';
import { pauseWhileHidden } from './PausedWhileHidden';
import type { RootParams } from './routes';
import { Tabs } from './Tabs';
import { usePrivacyRequests } from './usePrivacyRequests';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useSessionState((state) => state.settings.onboarded);
  const isPro = useSessionState((state) => state.isPro);
  const animation = useReducedMotion() ? 'none' : 'default';
  const background = useColor('background');
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const navigation = useNavigationContainerRef<RootParams>();
  usePrivacyRequests(navigation);

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      {/* The back swipe starts only at the edge, so that a slide across a chart does not leave it. */}
      <Stack.Navigator
        screenLayout={pauseWhileHidden}
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NightDetail" component={NightDetailScreen} />
            <Stack.Screen name="ScoreDetail" component={ScoreDetailScreen} />
            <Stack.Screen name="Change" component={ChangeScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            {isPro && <Stack.Screen name="Report" component={ReportScreen} />}
            <Stack.Screen name="HealthAccess" component={HealthAccessScreen} />
            <Stack.Screen name="Tag" component={TagScreen} />
            <Stack.Screen name="ManageTags" component={ManageTagsScreen} />
            <Stack.Screen name="Experiment" component={ExperimentScreen} />
            <Stack.Screen name="Experiments" component={ExperimentsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Diary" component={DiaryScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
