import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CompassScreen } from '@/screens/CompassScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { useTheme } from '@/theme/ThemeContext';

import { TabNavigator } from './TabNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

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
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
