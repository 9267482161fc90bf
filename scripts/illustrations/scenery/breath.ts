import {
  createArc,
  createRange,
  getCurveAngle,
  getCurvePoint,
  type Point,
} from '../drawing/geometry';
import {
  applyTransform,
  createPolylinePath,
  fillPath,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { createSweepPath, createSymmetricSweep } from '../drawing/sweep';

/** Draws a tapered stream of air along `curve`. */
export function drawStream(
  curve: readonly Point[],
  color: string,
  width: number,
): Markup {
  const halfWidths = [0.04, 0.4, 0.5, 0.4, 0.04].map(ratio => ratio * width);
  return fillPath(
    createSweepPath(createSymmetricSweep(curve, halfWidths)),
    color,
  );
}

/** Draws an arrow that points at the end of `curve`. */
export function drawArrow(
  curve: readonly Point[],
  color: string,
  width: number,
): Markup {
  const head = 'M1.7,0 L-0.7,-1.35 L-0.7,1.35Z';
  const halfWidths = [0.08, 0.4, 0.5, 0.5].map(ratio => ratio * width);
  return [
    fillPath(createSweepPath(createSymmetricSweep(curve, halfWidths)), color),
    applyTransform(
      {
        position: getCurvePoint(curve, 1),
        angle: getCurveAngle(curve, 1),
        scale: width,
      },
      [fillPath(head, color), strokePath(head, color, 0.3)],
    ),
  ];
}

interface SoundWaves {
  center: Point;
  radii: readonly [inner: number, outer: number];
  /** Degrees on each side of the +x axis. */
  spread: number;
  color: string;
  width: number;
}

/** Draws three concentric arcs to the right of `center`. */
export function drawSoundWaves({
  center,
  radii,
  spread,
  color,
  width,
}: SoundWaves): Markup {
  return createRange(...radii, 3).map(radius =>
    strokePath(
      createPolylinePath(createArc(center, radius, -spread, spread)),
      color,
      width,
    ),
  );
}
