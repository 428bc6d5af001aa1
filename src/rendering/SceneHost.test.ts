import { Mesh, PerspectiveCamera, PlaneGeometry, Scene } from 'three';

import { RecordingGl } from '@test/RecordingGl';
import { createSceneProps, createSurface } from '@test/createSurface';
import { fileAssetReader } from '@test/fileAssetReader';

import { SceneHost } from './SceneHost';
import { createMaterial } from './createMaterial';

const FRAME_MS = 16;

function createView(context, prepareFrame) {
  const uniforms = { uFirst: context.loadTexture(1), uSecond: context.loadTexture(2) };
  const material = createMaterial(context, { uniforms, vertexShader: '', fragmentShader: '' });
  const scene = new Scene().add(new Mesh(new PlaneGeometry(), material));
  return { scene, camera: new PerspectiveCamera(), update: jest.fn(), prepareFrame };
}

function startHost(prepareFrame = () => true) {
  jest.useFakeTimers({ now: 0 });
  const gl = new RecordingGl();
  const reportError = jest.fn();
  const host = new SceneHost(fileAssetReader, (context) => createView(context, prepareFrame));
  host.setProps(createSceneProps({}));
  host.setRunning(true);
  host.attachSurface(createSurface(gl), reportError);
  return { host, gl, reportError };
}

test('a view that requests no further frame is drawn once', () => {
  const { gl } = startHost(() => false);
  jest.advanceTimersByTime(10 * FRAME_MS);
  expect(gl.countFrames()).toBe(1);
});

test('a paused host schedules nothing', () => {
  startHost().host.setRunning(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('an unchanged input updates the view once', () => {
  const { host } = startHost();
  jest.advanceTimersByTime(10 * FRAME_MS);
  expect(host.getView().update).toHaveBeenCalledTimes(1);
});

test('each frame uploads at most one texture', async () => {
  const { gl } = startHost();
  await jest.advanceTimersByTimeAsync(10 * FRAME_MS);
  const callNames = gl.calls
    .map(({ name }) => name)
    .filter((name) => /texSubImage2D|endFrameEXP/.test(name));
  expect(callNames.join()).toContain('texSubImage2D,endFrameEXP,texSubImage2D');
});

test('the view is rebuilt on a recreated context', () => {
  const { host, reportError } = startHost();
  const recreatedGl = new RecordingGl();
  host.attachSurface(createSurface(recreatedGl), reportError);
  jest.advanceTimersByTime(FRAME_MS);
  expect(recreatedGl.countDrawCalls()).toBe(1);
});

test('detaching deletes every GL object that the view created', async () => {
  const { host, gl } = startHost();
  const rendererObjectCount = gl.liveObjects.size;
  await jest.advanceTimersByTimeAsync(10 * FRAME_MS);
  host.detachSurface();
  expect(gl.liveObjects.size).toBe(rendererObjectCount);
});

test('an error in a frame is reported once', () => {
  const { reportError } = startHost(() => {
    throw new Error('Frame failed');
  });
  jest.advanceTimersByTime(10 * FRAME_MS);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('a shader that fails to compile on a destroyed context reports no error', () => {
  const { gl, reportError } = startHost();
  gl.isDestroyed = true;
  jest.advanceTimersByTime(FRAME_MS);
  expect(reportError).not.toHaveBeenCalled();
});
