import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { SECOND_MS } from '@/domain/time/duration';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { dismissNotice, selectNotice } from '@/state/notice';
import { spacing } from '@/theme/tokens';

const NOTICE_DURATION_MS = 6 * SECOND_MS;

/** Shows the current notice over whichever screen is open. */
export function NoticeToast() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector(selectNotice);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(dismissNotice()), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  if (message === null) return null;
  return (
    <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Banner
        message={message}
        action={{ label: 'OK', onPress: () => dispatch(dismissNotice()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
