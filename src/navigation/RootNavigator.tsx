import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CamerasScreen } from '@/screens/CamerasScreen';
import { CompassScreen } from '@/screens/CompassScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { DemoVideoScreen } from '@/screens/DemoVideoScreen';
import { ObjectDetailScreen } from '@/screens/ObjectDetailScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SkyViewScreen } from '@/screens/SkyViewScreen';
import { StationEditorScreen } from '@/screens/StationEditorScreen';
import { SunMoonScreen } from '@/screens/SunMoonScreen';
import { useTheme } from '@/theme/ThemeContext';

import { TabNavigator } from './TabNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

/** For screens with sideways drags: from iOS 26, a swipe anywhere would otherwise go back. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { colors } = useTheme();
  const navigationColors = {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  };
  return (
    <NavigationContainer theme={{ ...DarkTheme, colors: navigationColors }}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ObjectDetail" component={ObjectDetailScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DemoVideo" component={DemoVideoScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="SkyView" component={SkyViewScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="SunMoon" component={SunMoonScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Cameras" component={CamerasScreen} />
        <Stack.Screen
          name="StationEditor"
          component={StationEditorScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
