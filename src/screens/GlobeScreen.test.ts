import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Ticker } from '@/features/globe/Ticker';
import { FakeForecastClient } from '@test/FakeForecastClient';
import { findDrawCalls } from '@test/drawCalls';
import { listAuroraColors } from '@test/drawnGlobe';
import { HOBART, TROMSO } from '@test/fixtures';
import { drawFrames, moveSlider, openGlobe } from '@test/globeControls';
import {
  advanceTime,
  getRenderedProps,
  pressControl,
  renderApp,
  restartApp,
} from '@test/renderApp';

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
