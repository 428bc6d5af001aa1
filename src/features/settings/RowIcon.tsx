import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';

export function RowIcon({ name }: { name: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} size={18} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: addOpacity(colors.accent, 0.12),
  },
}));
