import { fireEvent, screen } from '@testing-library/react-native';

import { convertToGeoPosition } from '@/domain/geo/vector';
import { findDrawCalls } from '@test/drawCalls';
import { getCameraPosition, listShownLabels } from '@test/drawnGlobe';
import { EDINBURGH, HOBART, TROMSO } from '@test/fixtures';
import {
  dragGlobe,
  drawFrames,
  longPressGlobe,
  openGlobe,
  pinchGlobe,
  tapGlobe,
} from '@test/globeControls';
import {
  advanceTime,
  attachGlContext,
  getRenderedProps,
  openTab,
  pressControl,
  setAppState,
} from '@test/renderApp';

import { GlobeCanvas } from './GlobeCanvas';
import { GlobeControls } from './GlobeControls';

describe('the scene', () => {
  test('is lit from where the Sun is in the zenith', async () => {
    const gl = await openGlobe([], { nowMs: Date.parse('2027-06-21T12:00:00Z') });
    const { uSunDirection } = findDrawCalls(gl, 'uDayMap')[0].uniforms;
    expect(convertToGeoPosition(uSunDirection)).toEqual({
      lat: expect.closeTo(23.44, 1),
      lon: expect.closeTo(0.4, 0),
    });
  });

  test('opens on the southern oval for an observer in Hobart', async () => {
    const gl = await openGlobe([HOBART]);
    expect(convertToGeoPosition(getCameraPosition(gl)).lat).toBeLessThan(-40);
  });

  test('is drawn while every texture, star tile and request is still pending', async () => {
    const createPendingPromise = () => new Promise(() => undefined);
    const services = {
      assetReader: { loadImage: createPendingPromise, readBytes: createPendingPromise },
      forecastClient: {
        fetchKpForecast: createPendingPromise,
        fetchOutlook: createPendingPromise,
        fetchSolarWind: createPendingPromise,
      },
      tleClient: { fetchTles: createPendingPromise },
    };
    expect(findDrawCalls(await openGlobe([], { services }), 'uDayMap')).toHaveLength(1);
  });

  test('is not drawn while another tab is open', async () => {
    const gl = await openGlobe();
    await openTab('Forecast');
    const frameCount = gl.countFrames();
    await advanceTime(60_000);
    await drawFrames();
    expect(gl.countFrames()).toBe(frameCount);
  });

  test('is not drawn in the background', async () => {
    const gl = await openGlobe();
    await setAppState('background');
    const frameCount = gl.countFrames();
    await dragGlobe(100, 0);
    expect(gl.countFrames()).toBe(frameCount);
  });

  test('keeps its camera on a recreated GL context', async () => {
    const gl = await openGlobe();
    await dragGlobe(100, 50);
    const expectedPosition = getCameraPosition(gl).map((value) => expect.closeTo(value));
    expect(getCameraPosition(await attachGlContext())).toEqual(expectedPosition);
  });

  test('frees its buffers and programs when the screen closes', async () => {
    const gl = await openGlobe();
    await longPressGlobe({ x: 195, y: 422 });
    screen.unmount();
    expect([...gl.liveObjects].filter(({ type }) => /^(Buffer|Program)$/.test(type))).toEqual([]);
  });
});

describe('the camera', () => {
  test('moves without a React render', async () => {
    await openGlobe();
    const initialProps = getRenderedProps(GlobeCanvas);
    await dragGlobe(100, 50);
    await pinchGlobe(2);
    expect(getRenderedProps(GlobeCanvas) === initialProps).toBe(true);
  });

  test('returns to the opening view on recentre', async () => {
    const gl = await openGlobe();
    const expectedPosition = getCameraPosition(gl).map((value) => expect.closeTo(value));
    await dragGlobe(200, 200);
    await pinchGlobe(0.5);
    await pressControl('Recentre the globe');
    await drawFrames();
    expect(getCameraPosition(gl)).toEqual(expectedPosition);
  });

  test('zooms by a screen reader action', async () => {
    const gl = await openGlobe();
    const initialDistance = Math.hypot(...getCameraPosition(gl));
    fireEvent(screen.getByLabelText(/^Globe with/), 'accessibilityAction', {
      nativeEvent: { actionName: 'Zoom in' },
    });
    await drawFrames();
    expect(Math.hypot(...getCameraPosition(gl))).toBeLessThan(initialDistance);
  });
});

describe('pins', () => {
  test('behind the Earth have no label', async () => {
    await openGlobe([TROMSO, HOBART, EDINBURGH]);
    expect(listShownLabels().map(({ text }) => text)).toEqual(['Tromsø', 'Edinburgh']);
  });

  test('keep their labels clear of the buttons', async () => {
    await openGlobe();
    const layOut = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
    const [area] = screen.UNSAFE_getByType(GlobeControls.type).children;
    layOut(area, { x: 0, y: 100, width: 390, height: 480 });
    layOut(screen.getByLabelText('Layers'), { width: 180, height: 480 });
    await drawFrames();
    expect(listShownLabels()[0].x).toBeLessThan(150);
  });

  test('shorten a long name', async () => {
    await openGlobe([{ ...TROMSO, name: 'Ersfjordbotn viewpoint by the old bridge' }]);
    expect(listShownLabels()).toMatchObject([{ text: 'Ersfjordbotn viewpo…' }]);
  });

  test('open the station sheet on a tap', async () => {
    await openGlobe([TROMSO, EDINBURGH]);
    const label = listShownLabels().find(({ text }) => text === 'Edinburgh');
    await tapGlobe({ x: label.x - 15, y: label.y + 10 });
    expect(screen.getByRole('heading', { name: 'Edinburgh' })).toBeVisible();
  });
});

describe('a long press', () => {
  test('opens the sheet for the position under the finger', async () => {
    await openGlobe([EDINBURGH]);
    const [label] = listShownLabels();
    await longPressGlobe({ x: label.x - 11, y: label.y + 10 });
    expect(screen.getByRole('heading', { name: /^5[5-7]\.\d\d° N, [23]\.\d\d° W$/ })).toBeVisible();
  });

  test('beside the Earth opens nothing', async () => {
    await openGlobe();
    await longPressGlobe({ x: 5, y: 100 });
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});
