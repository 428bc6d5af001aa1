import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { ObserverSheet } from './ObserverSheet';

/** Shows the observer that every screen uses, and opens the picker. */
export function ObserverChip() {
  const styles = useStyles();
  const observer = useAppSelector(selectObserver);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={observer ? `Watching from ${observer.name}. Change place` : 'Choose place'}
        style={styles.chip}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="location" size={15} color="accent" />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {observer?.name ?? 'Choose place'}
        </AppText>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      {isSheetOpen && <ObserverSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: addOpacity(colors.surface, 0.85),
  },
  name: { flexShrink: 1, fontSize: 14 },
}));
