import { useState } from 'react';
import { type GestureResponderEvent, Image, Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { MapPickerProps } from '@/components/NativeViewsContext';
import { clamp } from '@/domain/math';
import { useTheme } from '@/theme/ThemeContext';
import earthImage from '@assets/textures/earth-day.jpg';

const OVERVIEW_CENTER = { lat: 58, lon: -15 };
const POINTS_PER_DEGREE = { overview: 3, region: 8 };
const PIN_SIZE = 32;

/** Stands in for the Google map with the bundled equirectangular Earth texture. */
export function WorldMapPicker({ position, onPick }: MapPickerProps) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  const center = position ?? OVERVIEW_CENTER;
  const scale = Math.max(POINTS_PER_DEGREE[position ? 'region' : 'overview'], frame.height / 180);
  const [width, height] = [360 * scale, 180 * scale];
  const [centerX, centerY] = [(center.lon + 180) * scale, (90 - center.lat) * scale];
  const left = clamp(frame.width / 2 - centerX, frame.width - width, 0);
  const top = clamp(frame.height / 2 - centerY, frame.height - height, 0);

  const pickPosition = ({ currentTarget, nativeEvent }: GestureResponderEvent) =>
    currentTarget.measureInWindow((frameX, frameY) =>
      onPick({
        lat: clamp(90 - (nativeEvent.pageY - frameY - top) / scale, -90, 90),
        lon: clamp((nativeEvent.pageX - frameX - left) / scale - 180, -180, 180),
      }),
    );

  return (
    <Pressable
      aria-label="Map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onPress={pickPosition}
    >
      <Image source={earthImage} style={[styles.positioned, { left, top, width, height }]} />
      <View
        style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.textSecondary }]}
      />
      {position && (
        <View
          style={[
            styles.positioned,
            { left: left + centerX - PIN_SIZE / 2, top: top + centerY - PIN_SIZE },
          ]}
        >
          <Icon name="location" size={PIN_SIZE} color="accent" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  tint: { mixBlendMode: 'multiply' },
});
