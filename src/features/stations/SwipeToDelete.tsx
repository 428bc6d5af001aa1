import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

const DELETE_SWIPE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** The action is as wide as the row, so an open swipeable is one that has slid out of view. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

function DeleteAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color="danger" />
      <AppText variant="label" color="danger">
        Delete
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: addOpacity(colors.danger, 0.18),
  },
}));
