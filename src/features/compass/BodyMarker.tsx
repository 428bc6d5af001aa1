import { View } from 'react-native';

import { SunOrMoonIcon } from '@/components/SunOrMoonIcon';
import { isBelowHorizon, type SunOrMoon } from '@/domain/astronomy/bodyText';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii } from '@/theme/tokens';

interface BodyMarkerProps {
  body: SunOrMoon;
  snapshot: SkySnapshot;
  size: number;
}

/** The Sun or the Moon on the plot. Below the horizon it is smaller, in a dashed ring. */
export function BodyMarker({ body, snapshot, size }: BodyMarkerProps) {
  const styles = useStyles();
  const isBelow = isBelowHorizon(snapshot[body].elevationDeg);
  const iconSize = Math.round(isBelow ? 0.55 * size : size);
  return (
    <View style={isBelow && [styles.ring, { width: 0.85 * size, height: 0.85 * size }]}>
      <SunOrMoonIcon
        body={body}
        observer={snapshot.position}
        timeMs={snapshot.timeMs}
        size={iconSize}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: addOpacity(colors.textSecondary, 0.7),
    backgroundColor: colors.background,
  },
}));
