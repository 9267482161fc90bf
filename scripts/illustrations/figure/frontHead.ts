import type { Point } from '../drawing/geometry';
import { COLORS, SKIN } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  applyTransform,
  createEllipsePath,
  fillCircle,
  fillPath,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { fillWithContour } from './contour';
import { drawBun, drawEarring, drawGarland } from './headOrnaments';

const BUN_POSITION: Point = [0, -42];

const FACE_PATH =
  'M-22,-8 C-22,-36 22,-36 22,-8 C22.5,5 21,15 14.5,22.5 C10,27.6 5,30.5 0,30.5 C-5,30.5 -10,27.6 -14.5,22.5 C-21,15 -22.5,5 -22,-8Z';

const MOUTHS = {
  closed: [
    fillPath(
      'M-6.6,18.2 Q-3.6,17.8 -1.8,17 Q-0.8,16.8 0,17.5 Q0.8,16.8 1.8,17 Q3.6,17.8 6.6,18.2 C4,23.8 -4,23.8 -6.6,18.2Z',
      COLORS.lips,
    ),
    strokePath('M-6.8,18 Q0,21 6.8,18', COLORS.mouth, 0.55),
  ],
  chanting: [
    fillPath(createEllipsePath([0, 20.4], 4.4, 4.6), COLORS.lips),
    fillPath(createEllipsePath([0, 20.2], 2.6, 2.8), COLORS.mouth),
  ],
  rolledTongue: [
    fillPath(createEllipsePath([0, 20], 5.6, 4.4), COLORS.lips),
    fillPath(createEllipsePath([0, 19.8], 4, 2.5), COLORS.mouth),
    fillPath(
      'M-3.7,20 C-3.7,17.8 -1,17.8 -0.6,19.2 H0.6 C1,17.8 3.7,17.8 3.7,20 C4,28 -4,28 -3.7,20Z',
      COLORS.tongue,
    ),
    fillPath(
      'M-0.5,18.8 H0.5 C0.4,21 1.7,21.6 1.6,22.8 C1.4,24.6 -1.4,24.6 -1.6,22.8 C-1.7,21.6 -0.4,21 -0.5,18.8Z',
      COLORS.mouth,
    ),
  ],
  teeth: [
    fillPath(
      'M-8.8,17.8 Q-4,17 -2,16.3 L0,16.8 L2,16.3 Q4,17 8.8,17.8 C6,26.4 -6,26.4 -8.8,17.8Z',
      COLORS.lips,
    ),
    fillPath(
      'M-7.3,18.3 Q0,18.2 7.3,18.3 C4.6,23.6 -4.6,23.6 -7.3,18.3Z',
      COLORS.white,
    ),
    applyOpacity(
      0.5,
      strokePath('M-5.8,19.8 Q0,21.5 5.8,19.8', SKIN.contour, 0.35),
    ),
  ],
} satisfies Record<string, Markup>;

const EYES = {
  closed: fillPath(
    'M4.8,1.2 C8,4 13,3.9 17.6,0.2 C15,5.8 7.6,6 4.8,1.2Z',
    COLORS.hair,
  ),
  open: [
    fillPath(
      'M5,2.4 C8,-1.4 13,-1.4 16.4,1.4 C13.4,4.8 8,4.8 5,2.4Z',
      COLORS.white,
    ),
    fillCircle([10.4, 1.5], 2.5, COLORS.hair),
    fillPath(
      'M4.6,2.6 C7,-2.8 13,-2.4 18,0.4 L16.2,1.8 C12.6,-0.6 8,-0.8 4.6,2.6Z',
      COLORS.hair,
    ),
  ],
} satisfies Record<string, Markup>;

export interface Expression {
  eyes?: keyof typeof EYES;
  mouth?: keyof typeof MOUTHS;
}

function drawHalfFace(): Markup {
  return [
    applyOpacity(
      0.28,
      fillPath(createEllipsePath([13, 11.5], 4.8, 3.6), COLORS.blush),
    ),
    applyOpacity(
      0.4,
      fillPath(
        'M5,1.4 C7,-2.6 14,-2.8 16.6,0.8 C13,4.6 8,4.6 5,1.4Z',
        SKIN.shade,
      ),
    ),
    fillPath(
      'M4.2,-5.2 C8,-8 14,-8.4 17.8,-4.4 C13.6,-6.6 9,-6.2 4.6,-4.2Z',
      COLORS.hair,
    ),
    strokePath('M0,13 Q1.4,13 2.2,12.1 Q3.8,12.2 3.6,10.4', SKIN.contour, 0.8),
  ];
}

function drawHalfHair(): Markup {
  return [
    fillPath(
      'M-0.2,-24 C3,-16 11,-11.5 18.6,-8.5 C20.6,-5 21.4,-2 21.8,2 C30,-12 26,-36.5 -0.2,-36Z',
      COLORS.hair,
    ),
    strokePath(
      'M3,-27 C8,-19 16,-16 22,-10 M5,-31 C13,-28 20,-23 22.6,-16',
      COLORS.hairHighlight,
      0.8,
    ),
  ];
}

/** Origin: between the eyes. The nostrils are at (±3, 12) and the ears at (±23, 4). */
export function drawFrontHead({
  eyes = 'closed',
  mouth = 'closed',
}: Expression = {}): Markup {
  return [
    applyTransform({ position: BUN_POSITION }, drawBun()),
    addReflection([
      fillWithContour([createEllipsePath([22.4, 4], 3.2, 5.8)], SKIN),
      strokePath('M23,1 Q24.6,3 23,6', SKIN.contour, 0.6),
      drawEarring([23, 9]),
    ]),
    fillWithContour([FACE_PATH], SKIN),
    addReflection([drawHalfFace(), EYES[eyes], drawHalfHair()]),
    strokePath('M2.2,1 Q2,6 3,8.6', SKIN.shade, 0.8),
    fillCircle([0, -8.6], 1.7, COLORS.bindi),
    MOUTHS[mouth],
    applyTransform({ position: BUN_POSITION }, drawGarland()),
  ];
}
