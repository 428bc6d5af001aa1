import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

const TILES = [
  { route: 'SkyView', label: 'Sky View', icon: 'telescope-outline' },
  { route: 'SunMoon', label: 'Sun & Moon', icon: 'moon-outline' },
  { route: 'Cameras', label: 'Cameras', icon: 'videocam-outline' },
] as const;

export function SkyToolTiles() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {TILES.map(({ route, label, icon }) => (
        <Touchable key={route} style={styles.tile} onPress={() => navigation.navigate(route)}>
          <Card style={styles.card}>
            <Icon name={icon} color="accent" />
            <AppText variant="captionBold" style={styles.label}>
              {label}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 0, padding: 6 },
  label: { textAlign: 'center' },
});
