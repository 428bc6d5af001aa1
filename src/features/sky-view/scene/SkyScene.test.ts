import { getSatelliteState } from '@/domain/satellites/positions';
import { createSatellites } from '@/domain/satellites/satellite';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { searchSky } from '@/domain/stars/searchSky';
import { createSkySession } from '@test/createSkySession';
import { findDrawCalls } from '@test/drawCalls';
import { BLUFFTON, GEOSYNCHRONOUS_TLE, ISS_TLE } from '@test/elementSets';
import { HOBART } from '@test/fixtures';

const BRIGHT_STAR_COUNT = 9110;
const HOBART_MIDNIGHT = { observer: HOBART, timeMs: Date.parse('2027-01-10T12:30:00Z') };

async function trackObject(name, input = {}, bindings = {}) {
  const sky = createSkySession({ selection: searchSky(name)[0], ...input }, bindings);
  sky.skyCamera.setMode('tracking');
  await sky.settleView();
  return sky;
}

async function zoomTo(sky, fieldOfViewDeg) {
  sky.skyCamera.animateZoom(fieldOfViewDeg);
  await sky.settleView();
}

function findLabelAnchor({ labelPool }, text) {
  const labels = labelPool.slots.flatMap((slot) => slot.placedLabel?.label ?? []);
  return labels.find((label) => label.text === text)?.anchor;
}

function getOffsetSigns(sky, fromText, toText) {
  const [from, to] = [fromText, toText].map((text) => findLabelAnchor(sky, text));
  return { right: Math.sign(to.x - from.x), down: Math.sign(to.y - from.y) };
}

describe('orientation', () => {
  test('from the north, Rigel is below and to the right of Betelgeuse', async () => {
    const sky = await trackObject('Orion');
    expect(getOffsetSigns(sky, 'Betelgeuse', 'Rigel')).toEqual({ right: 1, down: 1 });
  });

  test('from Hobart, Orion is upside down', async () => {
    const sky = await trackObject('Orion', HOBART_MIDNIGHT);
    expect(getOffsetSigns(sky, 'Betelgeuse', 'Rigel')).toEqual({ right: -1, down: -1 });
  });

  test('Polaris stands as high as the observer’s latitude', async () => {
    const { skyCamera } = await trackObject('Polaris');
    expect(Math.abs(skyCamera.elevationDeg - 69.65)).toBeLessThan(0.7);
  });
});

describe('picking', () => {
  test('a tap picks the star under it', async () => {
    const sky = await trackObject('Orion');
    const selection = sky.session.view.pickAtPoint(findLabelAnchor(sky, 'Betelgeuse'));
    expect(selection.star.name).toBe('Betelgeuse');
  });

  test('the laser picks a planet over the faint stars around it', async () => {
    const { session } = await trackObject('Jupiter');
    expect(session.view.pickAtCenter()).toEqual({ kind: 'body', body: 'jupiter' });
  });

  test('with no star to hit, the laser picks the constellation', async () => {
    const layers = { ...DEFAULT_SETTINGS.layers, stars: false };
    const { session } = await trackObject('Vega', { layers });
    expect(session.view.pickAtCenter().constellation.name).toBe('Lyra');
  });

  test('a tap on the ground picks nothing', async () => {
    const sky = createSkySession();
    await sky.settleView();
    expect(sky.session.view.pickAtPoint({ x: 195, y: 700 })).toBeNull();
  });

  test('the laser picks once, when the view has come to rest', async () => {
    const onLaserPick = jest.fn();
    await trackObject('Vega', { isLaserOn: true }, { onLaserPick });
    expect(onLaserPick.mock.calls.map(([selection]) => selection.star.name)).toEqual(['Vega']);
  });
});

describe('the selection marker', () => {
  async function getMarker(name) {
    const showMarker = jest.fn();
    await createSkySession({ selection: searchSky(name)[0] }, { showMarker }).settleView();
    return showMarker.mock.lastCall[0];
  }

  test('facing south, the arrow points left to a star in the east', async () => {
    expect(Math.sin((await getMarker('Regulus')).angleRad)).toBeLessThan(-0.9);
  });

  test('the arrow points down to a star below the horizon', async () => {
    expect(Math.cos((await getMarker('Canopus')).angleRad)).toBeLessThan(-0.9);
  });

  test('a tracked star below the horizon shows through the ground', async () => {
    expect(findLabelAnchor(await trackObject('Canopus'), 'Canopus').y).toBeCloseTo(844 / 2);
  });
});

describe('satellites', () => {
  async function trackStation(layers) {
    // A culmination in the example that `ISS_TLE` comes from.
    const timeMs = Date.parse('2014-01-23T06:26:58Z');
    const satellites = createSatellites([ISS_TLE], timeMs);
    const selection = { kind: 'satellite', satellite: satellites[0] };
    const sky = await trackObject('', {
      observer: BLUFFTON,
      timeMs,
      satellites,
      selection,
      layers,
    });
    await zoomTo(sky, 2);
    return sky.session.view;
  }

  test('the laser picks the ISS during a pass', async () => {
    const view = await trackStation(DEFAULT_SETTINGS.layers);
    expect(view.pickAtCenter().satellite.name).toBe('ISS (ZARYA)');
  });

  test.each([
    ['in a low orbit has a label', ISS_TLE, '2014-01-23T11:28Z', true],
    ['in a high orbit has no label', GEOSYNCHRONOUS_TLE, '2021-02-13T06:00Z', false],
  ])('a sunlit satellite %s', async (_behavior, tle, isoTime, expected) => {
    const timeMs = Date.parse(isoTime);
    const [satellite] = createSatellites([tle], timeMs);
    const { lat, lon } = getSatelliteState(satellite, timeMs);
    const sky = createSkySession({ observer: { lat, lon }, timeMs, satellites: [satellite] });
    sky.skyCamera.elevationDeg = 90;
    await zoomTo(sky, 5);
    expect(findLabelAnchor(sky, tle.name) !== undefined).toBe(expected);
  });

  test('a tracked satellite stays in a narrow view as the clock runs', async () => {
    let nowMs = Date.parse('2014-01-23T06:26:58Z');
    const satellites = createSatellites([ISS_TLE], nowMs);
    const selection = { kind: 'satellite', satellite: satellites[0] };
    const sky = await trackObject(
      '',
      { observer: BLUFFTON, timeMs: nowMs, isLive: true, satellites, selection },
      { clock: { getTimeMs: () => nowMs } },
    );
    nowMs += 25_000;
    await zoomTo(sky, 2);
    expect(sky.session.view.pickAtCenter().kind).toBe('satellite');
  });

  test('with the layer off, no satellite is picked', async () => {
    const view = await trackStation({ ...DEFAULT_SETTINGS.layers, satellites: false });
    expect(view.pickAtCenter().kind).not.toBe('satellite');
  });
});

describe('the aurora', () => {
  const layers = { ...DEFAULT_SETTINGS.layers, kpBoundary: false, cusp: false };

  test.each([
    ['is drawn for a forecast', {}, true],
    ['is not drawn without a forecast', { aurora: null }, false],
    ['keeps its glow with every model off, while there is a chance', { layers }, true],
    ['has no glow when there is no chance', { layers, aurora: { kp: 5, chance: 'none' } }, false],
  ])('%s', (_behavior, input, isDrawn) => {
    const { gl, drawFrame } = createSkySession(input);
    drawFrame();
    expect(findDrawCalls(gl, 'uOvalProfile').length > 0).toBe(isDrawn);
  });
});

describe('rendering', () => {
  test('zooming in draws stars beyond the Bright Star Catalog', async () => {
    const sky = await trackObject('Deneb');
    await zoomTo(sky, 3);
    expect(sky.countDrawnPoints()).toBeGreaterThan(BRIGHT_STAR_COUNT + 10_000);
  });

  test('daylight hides the names of the stars', async () => {
    const sky = await trackObject('Orion', {}, { getLightingElevation: () => 10 });
    expect(findLabelAnchor(sky, 'Rigel')).toBeUndefined();
  });

  test.each([80, 3])('a steady frame at %d° makes no blocking GL call', async (fieldOfViewDeg) => {
    const sky = await trackObject('Saturn', { isLaserOn: true });
    await zoomTo(sky, fieldOfViewDeg);
    sky.drawFrame();
    expect([sky.gl.countFrames(), sky.gl.countBlockingCalls()]).toEqual([1, 0]);
  });

  test('a still sky requests no further frame', async () => {
    const sky = await trackObject('Orion', { aurora: null });
    expect(sky.drawFrame()).toBe(false);
  });

  test('closing frees the buffers of tiles that have left the view', async () => {
    const sky = await trackObject('Deneb');
    await zoomTo(sky, 3);
    await zoomTo(sky, 100);
    sky.session.dispose();
    expect([...sky.gl.liveObjects].filter(({ type }) => /Buffer|Program/.test(type))).toEqual([]);
  });
});
