import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  type MapStyleElement,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import type { Palette } from '@/theme/palettes';

import type { MapPickerProps } from './NativeViewsContext';

const OVERVIEW_CAMERA = { center: { latitude: 55, longitude: -20 }, zoom: 1, heading: 0, pitch: 0 };
const REGION_ZOOM = 6;

export function GoogleMapPicker({ position, onPick }: MapPickerProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasZoomedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { lat: latitude, lon: longitude } = position ?? {};

  useEffect(() => {
    if (!isReady || latitude === undefined || longitude === undefined) return;
    const center = { latitude, longitude };
    // Only the first position sets the zoom; after that it is the user's.
    if (!hasZoomedRef.current) mapRef.current?.setCamera({ center, zoom: REGION_ZOOM });
    else if (isMotionReduced) mapRef.current?.setCamera({ center });
    else mapRef.current?.animateCamera({ center });
    hasZoomedRef.current = true;
  }, [isReady, isMotionReduced, latitude, longitude]);

  const pickCoordinate = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(colors)}
      initialCamera={OVERVIEW_CAMERA}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => {
        if (event.nativeEvent.action !== 'marker-press') pickCoordinate(event);
      }}
      // A tap on a label arrives here and not in `onPress`.
      onPoiClick={pickCoordinate}
    >
      {position && (
        <Marker
          draggable
          coordinate={{ latitude: position.lat, longitude: position.lon }}
          pinColor={colors.accent}
          onDragEnd={pickCoordinate}
        />
      )}
    </MapView>
  );
}

function createMapStyle(colors: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.surfaceMuted }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.textSecondary }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: colors.textSecondary }, { lightness: -55 }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.background }] },
  ];
}
