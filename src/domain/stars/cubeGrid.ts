/**
 * Divides the sphere into `gridSize` × `gridSize` tiles on each face of a cube. Face coordinates
 * run from −1 to 1, and a tile's index is (face × gridSize + row) × gridSize + column.
 */
import { toRadians } from '../geo/angles';
import { addVectors, getDotProduct, scaleVector, type Vector } from '../geo/vector';
import { clamp } from '../math';

interface CubeFace {
  normal: Vector;
  xAxis: Vector;
  yAxis: Vector;
}

const CUBE_FACES: readonly CubeFace[] = [
  { normal: [1, 0, 0], xAxis: [0, 1, 0], yAxis: [0, 0, 1] },
  { normal: [-1, 0, 0], xAxis: [0, 1, 0], yAxis: [0, 0, 1] },
  { normal: [0, 1, 0], xAxis: [0, 0, 1], yAxis: [1, 0, 0] },
  { normal: [0, -1, 0], xAxis: [0, 0, 1], yAxis: [1, 0, 0] },
  { normal: [0, 0, 1], xAxis: [1, 0, 0], yAxis: [0, 1, 0] },
  { normal: [0, 0, -1], xAxis: [1, 0, 0], yAxis: [0, 1, 0] },
];
const FACE_CORNER_ANGLE_RAD = Math.atan(Math.SQRT2);

/** The point (x, y) of a tile, each from 0 to 1, is at origin + x × xAxis + y × yAxis. */
export interface TilePlane {
  origin: Vector;
  xAxis: Vector;
  yAxis: Vector;
  normal: Vector;
}

export function getTileCount(gridSize: number): number {
  return CUBE_FACES.length * gridSize * gridSize;
}

function getTileIndex(gridSize: number, faceIndex: number, row: number, column: number): number {
  return (faceIndex * gridSize + row) * gridSize + column;
}

function getEdgeCoordinate(gridSize: number, cell: number): number {
  return (2 * cell) / gridSize - 1;
}

export function getTilePlane(gridSize: number, tileIndex: number): TilePlane {
  const { normal, xAxis, yAxis } = CUBE_FACES[Math.floor(tileIndex / gridSize ** 2)];
  const x = getEdgeCoordinate(gridSize, tileIndex % gridSize);
  const y = getEdgeCoordinate(gridSize, Math.floor(tileIndex / gridSize) % gridSize);
  return {
    origin: addVectors(normal, addVectors(scaleVector(xAxis, x), scaleVector(yAxis, y))),
    xAxis: scaleVector(xAxis, 2 / gridSize),
    yAxis: scaleVector(yAxis, 2 / gridSize),
    normal,
  };
}

/** Where the line along `direction` meets `plane`. Outside the tile, x or y is not in [0, 1]. */
export function projectOntoTile(plane: TilePlane, direction: Vector): [x: number, y: number] {
  const point = scaleVector(direction, 1 / getDotProduct(direction, plane.normal));
  const getCoordinate = (axis: Vector) =>
    (getDotProduct(point, axis) - getDotProduct(plane.origin, axis)) / getDotProduct(axis, axis);
  return [getCoordinate(plane.xAxis), getCoordinate(plane.yAxis)];
}

export function findTileIndex(gridSize: number, direction: Vector): number {
  const depths = CUBE_FACES.map(({ normal }) => getDotProduct(direction, normal));
  const depth = Math.max(...depths);
  const faceIndex = depths.indexOf(depth);
  const getCell = (axis: Vector) => {
    const fraction = (getDotProduct(direction, axis) / depth + 1) / 2;
    return clamp(Math.floor(fraction * gridSize), 0, gridSize - 1);
  };
  const { xAxis, yAxis } = CUBE_FACES[faceIndex];
  return getTileIndex(gridSize, faceIndex, getCell(yAxis), getCell(xAxis));
}

/** Every tile within `radiusDeg` of the unit vector `direction`, and a few just beyond it. */
export function findTilesInCone(gridSize: number, direction: Vector, radiusDeg: number): number[] {
  const radiusRad = toRadians(radiusDeg);
  const maxDistance = Math.sin(Math.min(radiusRad, Math.PI / 2));
  const minDepth = Math.cos(Math.min(FACE_CORNER_ANGLE_RAD + radiusRad, Math.PI));
  const cells = Array.from({ length: gridSize }, (_, cell) => cell);

  return CUBE_FACES.flatMap(({ normal, xAxis, yAxis }, faceIndex) => {
    const depth = getDotProduct(direction, normal);
    if (depth < minDepth) return [];

    // The signed distance to the plane through the sphere's centre and the cell's lower edge.
    const getEdgeDistance = (axis: Vector, cell: number) => {
      const edge = getEdgeCoordinate(gridSize, cell);
      return (getDotProduct(direction, axis) - edge * depth) / Math.hypot(1, edge);
    };
    const findCells = (axis: Vector) =>
      cells.filter(
        (cell) =>
          getEdgeDistance(axis, cell) >= -maxDistance &&
          getEdgeDistance(axis, cell + 1) <= maxDistance,
      );
    const columns = findCells(xAxis);
    return findCells(yAxis).flatMap((row) =>
      columns.map((column) => getTileIndex(gridSize, faceIndex, row, column)),
    );
  });
}
