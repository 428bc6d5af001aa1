import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeMotionSensor } from '@test/FakeMotionSensor';
import { createStations, EDINBURGH, TROMSO } from '@test/fixtures';
import { fireGesture } from '@test/globeControls';
import {
  advanceTime,
  attachGlContext,
  countAppStateListeners,
  openTab,
  pressControl,
  renderApp,
} from '@test/renderApp';

const mockOnRender = jest.fn();

jest.mock('./SkyViewScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { SkyViewScreen } = jest.requireActual('./SkyViewScreen');
  return {
    SkyViewScreen: (props) => (
      <Profiler id="SkyView" onRender={mockOnRender}>
        <SkyViewScreen {...props} />
      </Profiler>
    ),
  };
});

const MOTION_SWITCH = 'Follow the phone’s motion';
const EDINBURGH_NOON = { places: [EDINBURGH], nowMs: Date.parse('2027-01-10T12:00Z') };

async function openSkyTab({ places = [TROMSO], ...options } = {}) {
  const services = await renderApp({ stored: { stations: createStations(...places) }, ...options });
  await openTab('Sky');
  return services;
}

async function openSkyView(options) {
  const services = await openSkyTab(options);
  await pressControl('Sky View');
  return { ...services, gl: await attachGlContext() };
}

async function typeQuery(query) {
  await pressControl('Search the sky');
  fireEvent.changeText(screen.getByLabelText('Star, planet or constellation'), query);
}

async function findObject(name) {
  await typeQuery(name);
  await pressControl(new RegExp(`^${name}`));
  await advanceTime(500);
}

async function dragSky(translationX) {
  const events = [0, translationX / 2, translationX].map((x) => ({
    translationX: x,
    numberOfPointers: 1,
  }));
  await fireGesture('sky-pan', ...events);
}

const getArrow = () => screen.getByTestId('selection-arrow', { includeHiddenElements: true });

test('with no observer it asks for one and draws no sky', async () => {
  await openSkyTab({ places: [] });
  await pressControl('Sky View');
  expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
  expect(screen.queryByRole('img', { name: /^The sky/ })).toBeNull();
});

test('the laser on Vega says "Vega" and "Lyra"', async () => {
  await openSkyView();
  await findObject('Vega');
  await pressControl('Clear selection');
  await pressControl('Laser pointer', 'switch');
  expect(screen.getByRole('button', { name: 'Vega' })).toHaveTextContent(/Star in Lyra/);
});

test('a tap selects the star under it', async () => {
  await openSkyView();
  await findObject('Capella');
  await pressControl('Clear selection');
  await fireGesture('sky-tap', { x: 200, y: 425 });
  expect(screen.getByRole('button', { name: /Capella/ })).toBeVisible();
});

test('the card opens Object Detail', async () => {
  await openSkyView();
  await findObject('Vega');
  await pressControl('Vega');
  expect(screen.getByRole('link', { name: /^More at/ })).toBeVisible();
});

test('the object in the route’s parameters is tracked', async () => {
  await openSkyView();
  await findObject('Vega');
  await dragSky(600);
  await pressControl('Vega');
  await pressControl('Find in Sky View');
  await advanceTime(100);
  expect(screen.getByTestId('selection-ring', { includeHiddenElements: true })).toHaveAnimatedStyle(
    { opacity: 1 },
  );
});

test('a search without a match says what to try', async () => {
  await openSkyView();
  await typeQuery('Krypton');
  expect(screen.getByText(/Nothing by that name/)).toBeVisible();
});

test('a drag stops tracking', async () => {
  await openSkyView();
  await findObject('Vega');
  await dragSky(50);
  expect(screen.getByRole('switch', { name: 'Keep centred' })).not.toBeChecked();
});

test('an arrow appears once the selection is off screen', async () => {
  await openSkyView();
  await findObject('Vega');
  expect(getArrow()).toHaveAnimatedStyle({ opacity: 0 });
  await dragSky(600);
  expect(getArrow()).toHaveAnimatedStyle({ opacity: 1 });
});

test('by day, "Tonight" moves the time to the dark sky', async () => {
  await openSkyView(EDINBURGH_NOON);
  await pressControl('Show tonight’s sky');
  expect(screen.getByRole('button', { name: /^Sunday 19:00/ })).toBeVisible();
});

test('under the midnight sun, "Tonight" says how to see the stars', async () => {
  await openSkyView({ nowMs: Date.parse('2027-06-21T12:00Z') });
  await pressControl('Show tonight’s sky');
  expect(screen.getByText(/It stays light here tonight/)).toBeVisible();
});

test('with no motion sensor it falls back to dragging, with a notice', async () => {
  await openSkyView({ services: { motionSensor: new FakeMotionSensor({ isPresent: false }) } });
  await pressControl(MOTION_SWITCH, 'switch');
  expect(screen.getByText(/Drag the sky to look around/)).toBeVisible();
  expect(screen.getByRole('switch', { name: MOTION_SWITCH })).not.toBeChecked();
});

test('a drag and a pinch draw frames without a React render', async () => {
  const { gl } = await openSkyView();
  mockOnRender.mockClear();
  gl.calls = [];
  await dragSky(100);
  await fireGesture('sky-pinch', { scale: 1 }, { scale: 4 });
  expect(gl.countFrames()).toBeGreaterThan(1);
  expect(mockOnRender).not.toHaveBeenCalled();
});

test('moving the phone draws frames without a React render', async () => {
  const { gl, motionSensor } = await openSkyView();
  await pressControl(MOTION_SWITCH, 'switch');
  act(() => motionSensor.emitReading(0, 110));
  await advanceTime(100);
  mockOnRender.mockClear();
  gl.calls = [];
  act(() => motionSensor.emitReading(40, 120));
  await advanceTime(100);
  expect(gl.countFrames()).toBe(1);
  expect(mockOnRender).not.toHaveBeenCalled();
});

test('opening and closing 50 times leaks no GL object, timer or subscription', async () => {
  const { motionSensor } = await openSkyTab();
  const counts = [];
  for (let index = 0; index < 50; index++) {
    fireEvent.press(screen.getByText('Sky View'));
    const gl = await attachGlContext();
    fireEvent.press(screen.getByLabelText(MOTION_SWITCH));
    fireEvent.press(screen.getByLabelText('Back'));
    await advanceTime(3000);
    counts.push({
      glObjectTypes: [...gl.liveObjects].map(({ type }) => type),
      timerCount: jest.getTimerCount(),
      subscriptionCount: motionSensor.listeners.size + countAppStateListeners(),
    });
  }
  // three never deletes the four empty textures that a renderer starts with; its context does.
  const expected = { ...counts[0], glObjectTypes: Array(4).fill('Texture') };
  expect(counts).toEqual(Array(50).fill(expected));
}, 300_000);
