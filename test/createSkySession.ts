import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { SkyCamera } from '@/features/sky-view/scene/SkyCamera';
import { SkyScene, type SkySceneBindings } from '@/features/sky-view/scene/SkyScene';
import { SKY_LABEL_CAPACITIES } from '@/features/sky-view/scene/skyLabels';
import type { SkyInput } from '@/features/sky-view/scene/types';
import { SceneSession } from '@/rendering/SceneSession';
import { LabelPool } from '@/rendering/labels/LabelPool';
import type { AssetReader } from '@/services/assetReader';

import { RecordingGl } from './RecordingGl';
import { createSceneProps, createSurface } from './createSurface';
import { fileAssetReader } from './fileAssetReader';

const FRAME_MS = 16;

/** A dark January evening in Tromsø, during a storm. */
const DEFAULT_INPUT: SkyInput = {
  observer: { lat: 69.65, lon: 18.96 },
  timeMs: Date.parse('2027-01-10T21:00:00Z'),
  isLive: false,
  layers: DEFAULT_SETTINGS.layers,
  epochYear: 2027,
  aurora: { kp: 5, chance: 'high' },
  satellites: [],
  selection: null,
  isLaserOn: false,
  freeArea: null,
};

/** Sky View's scene on a recording GL context and the shipped star files, without React. */
export function createSkySession(
  input: Partial<SkyInput> = {},
  bindings: Partial<SkySceneBindings> = {},
) {
  const gl = new RecordingGl();
  const readByteCounts: number[] = [];
  const assetReader: AssetReader = {
    ...fileAssetReader,
    readBytes(moduleId, offset, byteCount) {
      readByteCounts.push(byteCount);
      return fileAssetReader.readBytes(moduleId, offset, byteCount);
    },
  };
  const requestFrame = () => undefined;
  const reportError = (error: unknown) => {
    throw error;
  };
  const skyCamera = new SkyCamera(180, requestFrame);
  const labelPool = new LabelPool(SKY_LABEL_CAPACITIES);
  let props = createSceneProps({ ...DEFAULT_INPUT, ...input });
  const session = new SceneSession<SkyInput, SkyScene>(
    createSurface(gl),
    { assetReader, requestFrame, reportError },
    (context) =>
      new SkyScene(context, {
        skyCamera,
        labelPool,
        clock: { getTimeMs: () => props.input.timeMs },
        getLightingElevation: () => -18,
        showMarker: () => undefined,
        onLaserPick: () => undefined,
        ...bindings,
      }),
  );

  /** Afterwards `gl.calls` holds only this frame's calls. */
  function drawFrame(deltaMs = FRAME_MS): boolean {
    gl.calls = [];
    return session.drawFrame(props, deltaMs);
  }

  /** Draws for two seconds, by when the camera is at rest and every tile in view is loaded. */
  async function settleView(): Promise<void> {
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      drawFrame(100);
      await new Promise((resolve) => setImmediate(resolve));
    }
  }

  function updateInput(changes: Partial<SkyInput>): void {
    props = { ...props, input: { ...props.input, ...changes } };
  }

  function countDrawnPoints(): number {
    return gl.calls
      .filter(({ name, args }) => name === 'drawArrays' && args[0] === gl.context.POINTS)
      .reduce((sum, { args }) => sum + Number(args[2]), 0);
  }

  return {
    gl,
    session,
    skyCamera,
    labelPool,
    readByteCounts,
    drawFrame,
    settleView,
    updateInput,
    countDrawnPoints,
  };
}
