import { StyleSheet, View } from 'react-native';

import { ChartLabel } from './ChartLabel';

const LABEL_WIDTH = 96;

export interface AxisLabel {
  text: string;
  /** The label's centre, from 0 at the left end of the axis to 1 at the right. */
  fraction: number;
}

/** The labels under a horizontal axis. Screen readers get the chart's summary instead. */
export function AxisLabels({ labels }: { labels: readonly AxisLabel[] }) {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(({ text, fraction }) => (
        <ChartLabel key={fraction} style={[styles.label, { left: `${fraction * 100}%` }]}>
          {text}
        </ChartLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
