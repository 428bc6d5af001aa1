import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** Screen padding that keeps the end of a list clear of the tab bar or the home indicator. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: bottomInset + spacing.lg,
  };
}
