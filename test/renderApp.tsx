import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';

import { FakeStorage } from './FakeStorage';
import { RecordingGl } from './RecordingGl';
import { createFakeServices } from './createFakeServices';
import { NOW_MS } from './fixtures';

/** Host components, so that a test can read their props and fire their callbacks. */
const nativeViews = { DatePicker: 'DatePicker', MapPicker: 'MapPicker' };

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/**
 * Renders the whole app on fake services and fake timers, and returns the services.
 * `stored` presets device storage, for example `{ stations, settings: { clock: '12h' } }`.
 */
export async function renderApp({ nowMs = NOW_MS, stored = {}, services = {} } = {}) {
  jest.useFakeTimers({ now: nowMs });
  const fakeServices = createFakeServices({ storage: new FakeStorage(stored), ...services });
  render(<App services={fakeServices} nativeViews={nativeViews} />);
  await advanceTime(0);
  return fakeServices;
}

/** Ends the app and starts it again on the same `services`, and so on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp({ nowMs: Date.now(), services });
}

/** Also settles pending promises, so `advanceTime(0)` waits for the fake services. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export function countAppStateListeners() {
  return appStateListeners.size;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(`${name} tab`));
  await advanceTime(0);
}

/** Gives the topmost canvas a GL context, draws its first frames and returns the recording. */
export async function attachGlContext() {
  const gl = new RecordingGl();
  const { props } = screen.UNSAFE_getAllByType('GLView').at(-1);
  await act(async () => {
    props.onLayout({ nativeEvent: { layout: { width: 390, height: 844 } } });
    props.onContextCreate(gl.context);
  });
  await advanceTime(500);
  return gl;
}

/** React creates new props for an element each time that its parent renders. */
export function getRenderedProps(component) {
  return screen.UNSAFE_getByType(component).props;
}
