import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { convertToGeoPosition } from '@/domain/geo/vector';
import { GlobeCanvas } from '@/features/globe/GlobeCanvas';
import { GlobeControls } from '@/features/globe/GlobeControls';
import { Ticker } from '@/features/globe/Ticker';
import { FakeForecastClient } from '@test/FakeForecastClient';
import { findDrawCalls } from '@test/drawCalls';
import { getCameraPosition, listAuroraColors, listShownLabels } from '@test/drawnGlobe';
import { createStations, EDINBURGH, HOBART, TROMSO } from '@test/fixtures';
import {
  dragGlobe,
  drawFrames,
  longPressGlobe,
  moveSlider,
  pinchGlobe,
  tapGlobe,
} from '@test/globeControls';
import {
  advanceTime,
  attachGlContext,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '@test/renderApp';

async function openGlobe(locations = [TROMSO], options = {}) {
  await renderApp({ stored: { stations: createStations(...locations) }, ...options });
  return attachGlContext();
}

function openGlobeWithKp(kpValues) {
  return openGlobe([TROMSO], { services: { forecastClient: new FakeForecastClient(kpValues) } });
}

async function openGlobeOffline() {
  const forecastClient = new FakeForecastClient();
  forecastClient.isOffline = true;
  return { forecastClient, gl: await openGlobe([TROMSO], { services: { forecastClient } }) };
}

async function toggleLayer(name) {
  await pressControl('Layers');
  await pressControl(name, 'switch');
  await pressControl('Close');
  await drawFrames();
}

/** React creates new props for an element each time that its parent renders. */
const getRenderedProps = (component) => screen.UNSAFE_getByType(component).props;

describe('the picture', () => {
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
    const waitForever = () => new Promise(() => undefined);
    const services = {
      assetReader: { loadImage: waitForever, readBytes: waitForever },
      forecastClient: {
        fetchKpForecast: waitForever,
        fetchOutlook: waitForever,
        fetchSolarWind: waitForever,
      },
      tleClient: { fetchTles: waitForever },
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

describe('the card', () => {
  test('gives the chance, then the status', async () => {
    await openGlobeWithKp(Array(24).fill(5));
    expect(screen.getByRole('button', { name: /^High chance/ })).toHaveTextContent(
      /^High chance.*Oval overhead/,
    );
  });

  test('gives a first-time user the answer for tonight after one tap', async () => {
    const services = await renderApp();
    services.locator.requestPosition.mockResolvedValue({ status: 'located', position: TROMSO });
    await pressControl('Use my location');
    expect(screen.getByText(/^Tonight: High chance/)).toBeVisible();
  });

  test('plays the forecast in 15-minute steps', async () => {
    await openGlobe();
    await pressControl('Play forecast');
    await advanceTime(450);
    expect(screen.getByText('Sun 10 Jan, 19:30')).toBeVisible();
  });

  test('stops playing at +3 days', async () => {
    await openGlobe();
    await moveSlider('Forecast time', 88);
    await pressControl('Play forecast');
    await advanceTime(2000);
    expect(screen.getByText('Wed 13 Jan, 19:00')).toBeVisible();
  });

  test('returns to the present on "Now"', async () => {
    await openGlobe();
    await moveSlider('Forecast time', 40);
    await pressControl('Now');
    expect(screen.getByText('Sun 10 Jan, 19:00')).toBeVisible();
  });

  test('names the zone of a remote observer', async () => {
    await openGlobe([HOBART]);
    expect(screen.getByText('Mon 11 Jan, 05:00 AEDT')).toBeVisible();
  });

  test('speaks the time of the step that a screen reader selects', async () => {
    await openGlobe();
    const slider = screen.getByRole('adjustable', { name: 'Forecast time' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(slider).toHaveAccessibilityValue({ text: 'Sun 10 Jan, 19:15' });
  });

  test('does not render the header on a slider step', async () => {
    await openGlobe();
    const initialProps = getRenderedProps(Ticker);
    await moveSlider('Forecast time', 1);
    expect(getRenderedProps(Ticker)).toBe(initialProps);
  });
});

describe('beyond the forecast', () => {
  async function moveBeyondForecast() {
    const gl = await openGlobe();
    await moveSlider('Forecast time', 90);
    return gl;
  }

  test('the oval is dimmed', async () => {
    const [{ uniforms }] = findDrawCalls(await moveBeyondForecast(), 'uAuroraOpacity');
    expect(uniforms.uAuroraOpacity[0]).toBeLessThan(0.5);
  });

  test('the card claims no status and no Kp', async () => {
    await moveBeyondForecast();
    expect(screen.getByRole('heading', { name: 'Beyond the forecast' })).toBeVisible();
    expect(screen.queryByText(/^(Oval|Kp \d)/)).toBeNull();
  });
});

describe('before the first fetch, offline', () => {
  test('the Earth and the stars are drawn, but no oval', async () => {
    const { gl } = await openGlobeOffline();
    const drawCounts = ['uDayMap', 'uLimitingMagnitude', 'uAuroraColor'].map(
      (name) => findDrawCalls(gl, name).length,
    );
    expect(drawCounts).toEqual([1, 1, 0]);
  });

  test('the card asks for a connection', async () => {
    await openGlobeOffline();
    expect(screen.getByRole('heading', { name: 'Connect to load forecast' })).toBeVisible();
  });

  test('a successful retry draws the oval', async () => {
    const { gl, forecastClient } = await openGlobeOffline();
    forecastClient.isOffline = false;
    await pressControl('Retry');
    await drawFrames();
    expect(listAuroraColors(gl)).toContain('#4ADE9B');
  });
});

test('the ticker opens Forecast', async () => {
  await openGlobe();
  await pressControl(/^3-day outlook: G2 moderate/);
  expect(screen.getByRole('heading', { name: 'Forecast' })).toBeVisible();
});

test('on a short screen the offline banner replaces the ticker', async () => {
  const forecastClient = new FakeForecastClient();
  const services = await renderApp({ services: { forecastClient } });
  forecastClient.isOffline = true;
  const getDimensions = jest.spyOn(Dimensions, 'get');
  getDimensions.mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
  await restartApp(services);
  getDimensions.mockRestore();
  expect(screen.getByText(/^Offline/)).toBeVisible();
  expect(screen.queryByLabelText(/^3-day outlook/)).toBeNull();
});

describe('the Layers sheet', () => {
  test.each([
    ['Cusp', (gl) => listAuroraColors(gl).includes('#FF5A5F')],
    ['City lights', (gl) => findDrawCalls(gl, 'uCityLights')[0].uniforms.uCityLights[0] === 1],
    ['Sky colour', (gl) => findDrawCalls(gl, 'uShellAltitude').length > 0],
    ['Stars', (gl) => findDrawCalls(gl, 'uLimitingMagnitude').length > 0],
  ])('turns off "%s"', async (title, isLayerDrawn) => {
    const gl = await openGlobe();
    expect(isLayerDrawn(gl)).toBe(true);
    await toggleLayer(new RegExp(`^${title}`));
    expect(isLayerDrawn(gl)).toBe(false);
  });

  test('adds a legend with a second model', async () => {
    await openGlobe();
    expect(screen.queryByText('Kp boundary')).toBeNull();
    await toggleLayer(/^Satellite data/);
    expect(screen.getAllByText(/^(Kp boundary|Satellite data)$/)).toHaveLength(2);
  });

  test('keeps its choices over a restart', async () => {
    const services = await renderApp();
    await pressControl('Layers');
    await pressControl(/^Zhang–Paxton/, 'switch');
    await moveSlider('Magnetic epoch', 1972);
    await restartApp(services);
    expect(screen.getByText('Zhang–Paxton')).toBeVisible();
    expect(screen.getByText('Magnetic field of 1972')).toBeVisible();
  });

  test('offers no year after the current one', async () => {
    await renderApp();
    await pressControl('Layers');
    expect(screen.getByRole('button', { name: 'One year later' })).toBeDisabled();
  });
});
