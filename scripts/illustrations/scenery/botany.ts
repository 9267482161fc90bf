import { createRange, offsetPoint, ORIGIN } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  applyTransform,
  fillCircle,
  fillPath,
  strokePath,
  type Markup,
  type Transform,
} from '../drawing/svg';

/** Untransformed, the leaf is 100 long and points up from the origin. */
export function drawLeaf(
  transform: Transform,
  color: string = COLORS.leaf,
): Markup {
  return applyTransform(transform, [
    fillPath('M0,0 C-28,-26 -22,-70 0,-100 C22,-70 28,-26 0,0Z', color),
    applyOpacity(0.6, strokePath('M0,-6 V-76', COLORS.white, 2)),
  ]);
}

export function drawPlant(): Markup {
  return [
    drawLeaf({ angle: -8, scale: 1.5 }, COLORS.leafPale),
    drawLeaf({ angle: 52, scale: 0.8 }, COLORS.leafPale),
    drawLeaf({ angle: -40, scale: 1 }, COLORS.leafLight),
    drawLeaf({ angle: 22, scale: 1.15 }, COLORS.leafLight),
  ];
}

/** Untransformed, the flower is 100 tall and its base is at the origin. */
export function drawLotus(transform: Transform): Markup {
  const drawPetal = (angle: number, scale: number, color: string): Markup =>
    applyTransform({ angle, scale }, [
      fillPath('M0,0 C-36,-22 -28,-68 0,-100 C28,-68 36,-22 0,0Z', color),
      applyOpacity(0.35, strokePath('M0,-14 V-66', COLORS.white, 1)),
    ]);
  return applyTransform(transform, [
    addReflection([
      drawPetal(18, 0.98, COLORS.roseShade),
      drawPetal(56, 0.94, COLORS.roseShade),
    ]),
    addReflection([
      drawPetal(78, 0.92, COLORS.roseLight),
      drawPetal(37, 0.95, COLORS.rose),
    ]),
    drawPetal(0, 1, COLORS.roseLight),
  ]);
}

/** Untransformed, the flower has a radius of 30. */
export function drawMarigold(transform: Transform): Markup {
  const drawWhorl = (radius: number, color: string): Markup => [
    fillCircle(ORIGIN, radius, color),
    createRange(0, 330, 12).map(angle =>
      fillCircle(offsetPoint(ORIGIN, angle, radius), radius * 0.3, color),
    ),
  ];
  return applyTransform(transform, [
    drawWhorl(23, COLORS.saffron),
    drawWhorl(14, COLORS.gold),
    drawWhorl(5, COLORS.saffron),
  ]);
}
