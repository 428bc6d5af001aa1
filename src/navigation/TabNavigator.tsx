import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { useNotificationEvents } from '@/features/alerts/useNotificationEvents';
import { ForecastScreen } from '@/screens/ForecastScreen';
import { GlobeScreen } from '@/screens/GlobeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SkyScreen } from '@/screens/SkyScreen';
import { StationsScreen } from '@/screens/StationsScreen';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Globe: 'earth',
  Forecast: 'stats-chart',
  Sky: 'compass',
  Stations: 'location',
  Settings: 'settings',
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useNotificationEvents();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarActiveTintColor: colors.accentHighlight,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => (
          <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill}>
            <View style={styles.tint} />
          </BlurView>
        ),
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={24} color="accent" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={24} color="textSecondary" />
          ),
      })}
    >
      <Tab.Screen name="Globe" component={GlobeScreen} />
      <Tab.Screen name="Forecast" component={ForecastScreen} />
      <Tab.Screen name="Sky" component={SkyScreen} />
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    paddingTop: spacing.xs,
    borderTopColor: addOpacity(colors.accent, 0.2),
  },
  tint: { flex: 1, backgroundColor: addOpacity(colors.background, 0.9) },
  label: { fontSize: 11, fontWeight: '600' },
}));
