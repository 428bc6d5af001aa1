import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A fixed share of the screen. Without it the sheet is as tall as its content. */
  height?: `${number}%`;
  onClose: () => void;
  /** A scroll view or list, so that the content can overflow. */
  children: ReactNode;
}

/** A bottom sheet, open while mounted. A tap outside, a drag down or the back button closes it. */
export function Sheet({ title, subtitle, height, onClose, children }: SheetProps) {
  const navigation = use(NavigationContext);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);
  // A modal would otherwise cover the screen that a tapped notification opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      else offsetY.set(withTiming(0));
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Backdrop onPress={onClose} />
          <Animated.View
            style={[
              styles.sheet,
              { height, paddingBottom: insets.bottom + spacing.sm },
              offsetStyle,
            ]}
            onAccessibilityEscape={onClose}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <AppText variant="heading" role="heading">
                      {title}
                    </AppText>
                    {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
                  </View>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Ignores the end of a touch that began elsewhere, such as the gesture that opened the sheet. */
function Backdrop({ onPress }: { onPress: () => void }) {
  const hasTouchBegun = useRef(false);
  return (
    <Pressable
      aria-hidden
      focusable={false}
      style={StyleSheet.absoluteFill}
      onPressIn={() => {
        hasTouchBegun.current = true;
      }}
      onPress={() => hasTouchBegun.current && onPress()}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: addOpacity(colors.background, 0.25),
  },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: addOpacity(colors.textSecondary, 0.4),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
