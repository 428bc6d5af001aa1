import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapPickerProps } from './NativeViewsContext';

export function GoogleMapPicker({ position, onPick }: MapPickerProps) {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {position && <Marker coordinate={{ latitude: position.lat, longitude: position.lon }} />}
    </MapView>
  );
}
