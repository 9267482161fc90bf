import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PairBandScreen } from '../screens/band/PairBandScreen';
import { BreathingScreen } from '../screens/library/BreathingScreen';
import { PracticeScreen } from '../screens/library/PracticeScreen';
import { PinScreen } from '../screens/lock/PinScreen';
import { ManualReadingsScreen } from '../screens/manual/ManualReadingsScreen';
import { AssessmentResultScreen } from '../screens/onboarding/AssessmentResultScreen';
import { AssessmentScreen } from '../screens/onboarding/AssessmentScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ProfileDetailScreen } from '../screens/scores/ProfileDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen';
import { ErrorLogScreen } from '../screens/settings/ErrorLogScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { YourDataScreen } from '../screens/settings/YourDataScreen';
import type { OnboardingStage } from '../services/profile/loadOnboardingStage';
import { colors } from '../theme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

const INITIAL_STATES: Record<OnboardingStage, InitialState> = {
  welcome: { routes: [{ name: 'Welcome' }] },
  assessment: { routes: [{ name: 'Welcome' }, { name: 'Assessment' }] },
  result: { routes: [{ name: 'AssessmentResult' }] },
  finished: { routes: [{ name: 'Tabs' }] },
};

export function RootNavigator({
  stage,
}: {
  stage: OnboardingStage;
}): ReactNode {
  const hasProfile = stage === 'result' || stage === 'finished';
  return (
    // The key discards the history when the profile is created.
    <NavigationContainer
      key={String(hasProfile)}
      initialState={INITIAL_STATES[stage]}
      theme={NAVIGATION_THEME}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Assessment" component={AssessmentScreen} />
        <Stack.Screen name="PairBand" component={PairBandScreen} />
        <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
        <Stack.Screen name="ManualReadings" component={ManualReadingsScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="YourData" component={YourDataScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen
            name="AssessmentResult"
            component={AssessmentResultScreen}
          />
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Breathing" component={BreathingScreen} />
          <Stack.Screen name="Pin" component={PinScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
