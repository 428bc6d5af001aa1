import type { SkyPath } from '@/domain/aurora/skyProjection';
import { toRadians } from '@/domain/geo/angles';
import type { HorizontalPosition } from '@/domain/geo/position';

/** Relative to the plot's centre with north up: x points east and y south. */
export interface PlotPoint {
  x: number;
  y: number;
}

export const RING_ELEVATIONS_DEG = [30, 60];

export function getPolarPoint(azimuthDeg: number, distance: number): PlotPoint {
  const azimuthRad = toRadians(azimuthDeg);
  return { x: distance * Math.sin(azimuthRad), y: -distance * Math.cos(azimuthRad) };
}

/** The projection is stereographic, which gives the most room to the low sky, where aurora is. */
export function getRingRadius(elevationDeg: number, horizonRadius: number): number {
  return horizonRadius * Math.tan(toRadians(90 - Math.max(0, elevationDeg)) / 2);
}

/** A direction below the horizon is drawn on it. */
export function projectDirection(direction: HorizontalPosition, horizonRadius: number): PlotPoint {
  return getPolarPoint(direction.azimuthDeg, getRingRadius(direction.elevationDeg, horizonRadius));
}

/** SVG path data with one subpath for each of `paths`. */
export function createSkyPathData(paths: readonly SkyPath[], horizonRadius: number): string {
  const formatPoint = (direction: HorizontalPosition) => {
    const { x, y } = projectDirection(direction, horizonRadius);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return paths.map((path) => `M${path.map(formatPoint).join('L')}`).join('');
}

/** SVG path data for a circle around the centre. */
export function createCirclePathData(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M0 ${-radius}${arc} 0 ${radius}${arc} 0 ${-radius}Z`;
}

/** Props for a square SVG view whose origin is its centre. */
export function getCenteredSvgProps(size: number) {
  return { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
}
