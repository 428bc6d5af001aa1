import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompassDial } from './CompassDial';
import { DialLegend } from './DialLegend';

interface DialAreaProps extends Omit<ComponentProps<typeof CompassDial>, 'size'> {
  minSize: number;
}

/** Takes the height that its siblings leave, and holds the largest dial that fits. */
export function DialArea({ snapshot, headingDeg, minSize }: DialAreaProps) {
  const [size, setSize] = useState(minSize);
  return (
    <View
      style={[styles.area, { minHeight: minSize }]}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <CompassDial
        snapshot={snapshot}
        headingDeg={headingDeg}
        size={Math.floor(Math.max(size, minSize))}
      />
      {snapshot.aurora && <DialLegend aurora={snapshot.aurora} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, justifyContent: 'center' } });
