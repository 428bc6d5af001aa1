import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { useScrollContentStyle } from './useScrollContentStyle';

export function ScreenScrollView(scrollViewProps: ScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return <ScrollView contentContainerStyle={[styles.content, contentStyle]} {...scrollViewProps} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
