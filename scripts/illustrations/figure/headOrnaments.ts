import {
  createArc,
  createRange,
  offsetPoint,
  ORIGIN,
  type Point,
} from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import {
  applyTransform,
  createPolylinePath,
  fillCircle,
  fillPath,
  strokeDots,
  strokePath,
  type Markup,
} from '../drawing/svg';

/** Origin: the centre of the bun; the head is below it. */
export function drawBun(): Markup {
  return [
    fillCircle(ORIGIN, 13.5, COLORS.hair),
    strokePath(
      'M-9,0 C-9,-7 -2,-11 4,-9 M-4,1 C-4,-4 3,-7 8,-4',
      COLORS.hairHighlight,
      0.8,
    ),
  ];
}

/** The jasmine garland around the bun, in the coordinates of `drawBun`. */
export function drawGarland(): Markup {
  const center: Point = [0, 33];
  return [
    strokePath(
      createPolylinePath(createArc(center, 27.5, -118, -62)),
      COLORS.leafPale,
      2.5,
    ),
    createRange(-120, -60, 7).map(angle =>
      applyTransform({ position: offsetPoint(center, angle, 27.5), angle }, [
        createRange(0, 288, 5).map(petalAngle =>
          fillCircle(offsetPoint(ORIGIN, petalAngle, 1.6), 1.35, COLORS.white),
        ),
        fillCircle(ORIGIN, 0.8, COLORS.gold),
      ]),
    ),
  ];
}

export function drawEarring(position: Point, angle = 0): Markup {
  return applyTransform({ position, angle }, [
    fillCircle(ORIGIN, 1.4, COLORS.gold),
    fillPath('M-3.2,6 C-3.2,0.4 3.2,0.4 3.2,6Z', COLORS.brass),
    strokeDots('M-2.4,7 H2.6', COLORS.gold, 1.4, 1.6),
  ]);
}
