import { fireEvent, render, screen } from '@testing-library/react-native';

import { nightVisionTheme, ThemeContext } from '@/theme/ThemeContext';

import { GoogleMapPicker } from './GoogleMapPicker';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const position = { lat: 69.65, lon: 18.96 };
const coordinate = { latitude: 68.35, longitude: 18.82 };

function renderReadyMap() {
  const map = { setCamera: jest.fn() };
  const onPick = jest.fn();
  render(<GoogleMapPicker position={position} onPick={onPick} />, { createNodeMock: () => map });
  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');
  return { map, onPick };
}

test.each([
  ['MapView', 'press'],
  ['MapView', 'poiClick'],
  ['Marker', 'dragEnd'],
])('%s %s picks its coordinate', (type, eventName) => {
  const { onPick } = renderReadyMap();
  fireEvent(screen.UNSAFE_getByType(type), eventName, { nativeEvent: { coordinate } });
  expect(onPick).toHaveBeenCalledWith({ lat: 68.35, lon: 18.82 });
});

test('a tap on the marker picks nothing', () => {
  const { onPick } = renderReadyMap();
  fireEvent.press(screen.UNSAFE_getByType('MapView'), {
    nativeEvent: { coordinate, action: 'marker-press' },
  });
  expect(onPick).not.toHaveBeenCalled();
});

test('the camera follows a new position and keeps the zoom', () => {
  const { map, onPick } = renderReadyMap();
  screen.rerender(<GoogleMapPicker position={{ lat: 68.35, lon: 18.82 }} onPick={onPick} />);
  expect(map.setCamera).toHaveBeenLastCalledWith({ center: coordinate });
});

test('night vision styles the map in reds only', () => {
  render(
    <ThemeContext value={nightVisionTheme}>
      <GoogleMapPicker position={null} onPick={jest.fn()} />
    </ThemeContext>,
  );
  const { customMapStyle } = screen.UNSAFE_getByType('MapView').props;
  for (const color of JSON.stringify(customMapStyle).match(/(?<=#)\w{6}/g)) {
    const [red, green, blue] = Buffer.from(color, 'hex');
    expect(red).toBeGreaterThan(3 * Math.max(green, blue));
  }
});
