import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStations, TROMSO } from './fixtures';
import { advanceTime, attachGlContext, renderApp } from './renderApp';

export async function openGlobe(locations = [TROMSO], options = {}) {
  await renderApp({ stored: { stations: createStations(...locations) }, ...options });
  return attachGlContext();
}

export async function drawFrames() {
  await advanceTime(100);
}

export async function fireGesture(testId, ...activeEvents) {
  const events = activeEvents.map((event) => ({ ...event, state: State.ACTIVE }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await drawFrames();
}

export async function dragGlobe(translationX, translationY) {
  await fireGesture(
    'globe-pan',
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  );
}

/** A `scale` below 1 zooms out. */
export async function pinchGlobe(scale) {
  await fireGesture('globe-pinch', { scale: 1 }, { scale });
}

export async function tapGlobe({ x, y }) {
  await fireGesture('globe-tap', { x, y });
}

export async function longPressGlobe({ x, y }) {
  await fireGesture('globe-long-press', { x, y });
}

export async function moveSlider(label, value) {
  fireEvent(within(screen.getByLabelText(label)).UNSAFE_getByType(Slider), 'valueChange', value);
  await drawFrames();
}
