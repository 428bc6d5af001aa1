import { BufferAttribute, BufferGeometry, Group, type Material, Points, Vector3 } from 'three';

import { DEFAULT_COLOR_INDEX } from '@/domain/stars/brightStars';
import { STAR_LEVELS, STAR_RECORD } from '@/domain/stars/tileFormat';
import { countVisibleStars, createStarTileReader, type StarTile } from '@/domain/stars/tileReader';
import { selectStarTiles } from '@/domain/stars/tileSelection';
import { createMaterial } from '@/rendering/createMaterial';
import {
  BACKGROUND_MATERIAL_PARAMETERS,
  markAsBackground,
  setObjectRotation,
} from '@/rendering/layers/celestialSphere';
import { DRAW_STAR_GLSL, STAR_FRAGMENT_SHADER } from '@/rendering/layers/starShader';
import type { RenderContext } from '@/rendering/types';
import level0File from '@assets/stars/tycho2-level-0.bin';
import level1File from '@assets/stars/tycho2-level-1.bin';
import level2File from '@assets/stars/tycho2-level-2.bin';
import level3File from '@assets/stars/tycho2-level-3.bin';

import { StarTileCache } from './StarTileCache';
import type { SkyLayer } from '../scene/types';

const LEVEL_FILES = [level0File, level1File, level2File, level3File];
/** The GPU holds a second copy of each tile. */
const MAX_CACHED_BYTE_COUNT = 8_000_000;

/** The attribute `position` is one star record, and the model matrix holds the tile's plane. */
const VERTEX_SHADER = /* glsl */ `
  ${DRAW_STAR_GLSL}

  void main() {
    float colorCode = floor(position.z / 256.0);
    float magnitude = (position.z - 256.0 * colorCode) / float(${STAR_RECORD.magnitudeScale});
    float colorIndex = colorCode == float(${STAR_RECORD.unknownColorCode})
      ? float(${DEFAULT_COLOR_INDEX})
      : colorCode / float(${STAR_RECORD.colorScale}) - float(${STAR_RECORD.colorOffset});
    drawStar(vec3(position.xy / float(${STAR_RECORD.coordinateScale}), 1.0), magnitude, colorIndex);
  }
`;

export interface StarTilesLayer extends SkyLayer {
  getDrawnTiles: () => readonly StarTile[];
  dispose: () => void;
}

function createTilePoints({ plane, records }: StarTile, material: Material): Points {
  const geometry = new BufferGeometry().setAttribute(
    'position',
    new BufferAttribute(records, STAR_RECORD.wordCount),
  );
  const points = markAsBackground(new Points(geometry, material));
  points.matrixAutoUpdate = false;
  points.matrix.makeBasis(
    new Vector3(...plane.xAxis),
    new Vector3(...plane.yAxis),
    new Vector3(...plane.origin),
  );
  return points;
}

/** The Tycho-2 stars in view: one draw call per tile, cut off at the limiting magnitude. */
export function createStarTilesLayer(context: RenderContext): StarTilesLayer {
  const group = new Group();
  const uniforms = { uLimitingMagnitude: { value: 0 } };
  const material = createMaterial(context, {
    ...BACKGROUND_MATERIAL_PARAMETERS,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: STAR_FRAGMENT_SHADER,
  });
  const pointsByTile = new Map<StarTile, Points>();
  const cache = new StarTileCache({
    readTile: createStarTileReader(
      LEVEL_FILES.map(
        (file) => (offset, byteCount) => context.assetReader.readBytes(file, offset, byteCount),
      ),
    ),
    maxByteCount: MAX_CACHED_BYTE_COUNT,
    onLoad: context.requestFrame,
    onError: context.reportError,
    onEvict(tile) {
      pointsByTile.get(tile)?.geometry.dispose();
      pointsByTile.delete(tile);
    },
  });
  let drawnTiles: StarTile[] = [];

  return {
    object: group,
    getDrawnTiles: () => drawnTiles,
    update({ input, starView, limitingMagnitude, j2000ToWorld }) {
      const addresses = input.layers.stars ? selectStarTiles(starView) : [];
      drawnTiles = cache.requestTiles(
        addresses.filter(({ level }) => STAR_LEVELS[level].minMagnitude < limitingMagnitude),
      );
      uniforms.uLimitingMagnitude.value = limitingMagnitude;
      setObjectRotation(group.clear(), j2000ToWorld);
      for (const tile of drawnTiles) {
        const points = pointsByTile.get(tile) ?? createTilePoints(tile, material);
        pointsByTile.set(tile, points);
        points.geometry.setDrawRange(0, countVisibleStars(tile, limitingMagnitude));
        group.add(points);
      }
    },
    dispose() {
      pointsByTile.forEach((points) => points.geometry.dispose());
      material.dispose();
    },
  };
}
