import {
  createRange,
  offsetPoint,
  ORIGIN,
  type Point,
} from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import {
  applyTransform,
  createEllipsePath,
  createPolylinePath,
  fillCircle,
  fillPath,
  strokePath,
  type Markup,
  type Transform,
} from '../drawing/svg';

// Untransformed, each motif is about 100 across and centred on the origin.

export function drawRays(
  center: Point,
  radii: readonly number[],
  angles: readonly number[],
  color: string,
  width: number,
): Markup {
  return angles.map(angle =>
    strokePath(
      createPolylinePath(
        radii.map(radius => offsetPoint(center, angle, radius)),
      ),
      color,
      width,
    ),
  );
}

export function drawSun(transform: Transform): Markup {
  return applyTransform(transform, [
    drawRays(ORIGIN, [38, 50], createRange(0, 330, 12), COLORS.saffron, 6),
    fillCircle(ORIGIN, 29, COLORS.saffron),
    fillCircle(ORIGIN, 21, COLORS.gold),
  ]);
}

export function drawMoon(transform: Transform): Markup {
  return applyTransform(
    transform,
    fillPath('M-6,-46 A46,46 0 1 1 -42,20 A38,38 0 0 0 -6,-46Z', COLORS.white),
  );
}

export function drawHourglass(
  transform: Transform,
  frameColor: string,
): Markup {
  const glass =
    'M-28,-44 C-28,-14 -6,-10 -6,0 C-6,10 -28,14 -28,44 H28 C28,14 6,10 6,0 C6,-10 28,-14 28,-44Z';
  return applyTransform(transform, [
    fillPath(glass, COLORS.white),
    fillPath('M-22,-24 H22 L0,2Z M-26,44 Q0,4 26,44Z', COLORS.saffron),
    strokePath(glass, frameColor, 5),
    strokePath('M-34,-46 H34 M-34,46 H34', frameColor, 9),
  ]);
}

export function drawSparkle(
  transform: Transform,
  color: string = COLORS.gold,
): Markup {
  return applyTransform(
    transform,
    fillPath('M0,-50 Q7,-7 50,0 Q7,7 0,50 Q-7,7 -50,0 Q-7,-7 0,-50Z', color),
  );
}

export function drawSnowflake(transform: Transform, color: string): Markup {
  return applyTransform(
    transform,
    createRange(0, 300, 6).map(angle =>
      applyTransform(
        { angle },
        strokePath('M0,0 V-48 M-13,-39 L0,-27 L13,-39', color, 6),
      ),
    ),
  );
}

export function drawDroplet(transform: Transform): Markup {
  return applyTransform(transform, [
    fillPath(
      'M0,-50 C10,-26 32,-6 32,18 A32,32 0 0 1 -32,18 C-32,-6 -10,-26 0,-50Z',
      COLORS.water,
    ),
    strokePath('M-18,16 Q-18,32 -4,36', COLORS.white, 5),
  ]);
}

/** Origin: the base of the flame. */
export function drawFlame(transform: Transform): Markup {
  const outline =
    'M0,0 C-34,0 -40,-30 -27,-54 C-25,-46 -21,-42 -17,-41 C-22,-66 -8,-86 6,-100 C4,-80 20,-70 21,-50 C25,-52 27,-56 28,-61 C42,-34 34,0 0,0Z';
  return applyTransform(transform, [
    fillPath(outline, COLORS.flame),
    applyTransform(
      { scale: 0.7, flipX: true },
      fillPath(outline, COLORS.saffron),
    ),
    fillPath('M0,0 C-18,0 -14,-22 0,-40 C14,-22 18,0 0,0Z', COLORS.gold),
  ]);
}

export function drawBee(transform: Transform): Markup {
  const wing = createEllipsePath([0, -26], 14, 26);
  return applyTransform(transform, [
    [-34, 6].map(angle =>
      applyTransform({ position: [4, -12], angle }, [
        fillPath(wing, COLORS.white),
        strokePath(wing, COLORS.water, 2),
      ]),
    ),
    fillPath('M-46,2 C-30,-30 28,-30 28,0 C28,30 -30,30 -46,2Z', COLORS.gold),
    fillPath(
      'M-24,-17.4 L-13,-21.4 Q-19,0 -13,22 L-24,18.4 Q-30,0 -24,-17.4Z M-1,-22.6 L10,-20.6 Q4,0 10,20.8 L-1,22.8 Q-7,0 -1,-22.6Z',
      COLORS.hair,
    ),
    fillCircle([33, 0], 14, COLORS.hair),
    fillCircle([38, -3], 2.4, COLORS.white),
    strokePath(
      'M35,-12 Q36,-24 44,-28 M40,-10 Q46,-18 53,-18',
      COLORS.hair,
      2.2,
    ),
  ]);
}

/** Draws a band of water from x = -600 to 600, below y = 0. */
export function drawWaves(transform: Transform, color: string): Markup {
  const crests = 'c30,0 30,26 60,26 s30,-26 60,-26 '.repeat(10);
  return applyTransform(
    transform,
    fillPath(`M-600,0 ${crests} V500 H-600Z`, color),
  );
}
