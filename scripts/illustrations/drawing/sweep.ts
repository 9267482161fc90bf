import {
  createRange,
  getCurveAngle,
  getCurvePoint,
  interpolateValues,
  offsetPoint,
  type Point,
} from './geometry';
import { createEllipsePath, createPolylinePath } from './svg';

const SAMPLE_COUNT = 64;

/** Evenly spaced half-widths on each side of a curve, facing along the curve. */
export interface WidthProfile {
  left: readonly number[];
  right: readonly number[];
}

/** A shape of varying width around a curve. */
export interface Sweep extends WidthProfile {
  curve: readonly Point[];
}

export function createSymmetricSweep(
  curve: readonly Point[],
  halfWidths: readonly number[],
): Sweep {
  return { curve, left: halfWidths, right: halfWidths };
}

export function widenSweep(
  { curve, left, right }: Sweep,
  padding: number,
): Sweep {
  return {
    curve,
    left: left.map(width => width + padding),
    right: right.map(width => width + padding),
  };
}

export function getEdgePoint(
  sweep: Sweep,
  side: keyof WidthProfile,
  t: number,
): Point {
  return offsetPoint(
    getCurvePoint(sweep.curve, t),
    getCurveAngle(sweep.curve, t) + (side === 'left' ? -90 : 90),
    interpolateValues(sweep[side], t),
  );
}

export function sampleEdge(
  sweep: Sweep,
  side: keyof WidthProfile,
  start: number,
  end: number,
): Point[] {
  return createRange(start, end, SAMPLE_COUNT).map(t =>
    getEdgePoint(sweep, side, t),
  );
}

/** Returns the closed outline between the curve parameters `start` and `end`. */
export function createSweepPath(sweep: Sweep, start = 0, end = 1): string {
  return `${createPolylinePath([...sampleEdge(sweep, 'left', start, end), ...sampleEdge(sweep, 'right', end, start)])}Z`;
}

/** Returns both long edges as open lines. */
export function createEdgePath(
  sweep: Sweep,
  start: number,
  end: number,
): string {
  return (
    createPolylinePath(sampleEdge(sweep, 'left', start, end)) +
    createPolylinePath(sampleEdge(sweep, 'right', start, end))
  );
}

export function createCrossSectionPath(sweep: Sweep, t: number): string {
  return createPolylinePath([
    getEdgePoint(sweep, 'left', t),
    getEdgePoint(sweep, 'right', t),
  ]);
}

/** Returns the circle whose diameter is the cross-section at `t`. */
export function createCapPath(sweep: Sweep, t: number): string {
  const crossSection = [
    getEdgePoint(sweep, 'left', t),
    getEdgePoint(sweep, 'right', t),
  ];
  const diameter =
    interpolateValues(sweep.left, t) + interpolateValues(sweep.right, t);
  return createEllipsePath(getCurvePoint(crossSection, 0.5), diameter / 2);
}

/** Returns overlapping paths whose union is the sweep with round ends. */
export function createRoundedPaths(sweep: Sweep): string[] {
  return [
    createCapPath(sweep, 0),
    createSweepPath(sweep),
    createCapPath(sweep, 1),
  ];
}
