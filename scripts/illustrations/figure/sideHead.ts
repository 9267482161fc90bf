import { COLORS, SKIN } from '../drawing/palette';
import {
  applyOpacity,
  applyTransform,
  createEllipsePath,
  fillPath,
  strokePath,
  type Markup,
  type Transform,
} from '../drawing/svg';
import { fillWithContour } from './contour';
import { drawBun, drawEarring, drawGarland } from './headOrnaments';

const BUN_TRANSFORM: Transform = { position: [-15, -39.5], angle: -21 };

const FACE_PATH =
  'M-16,-14 C-14,-32 8,-33 16,-23 C20,-18 21.5,-12 21.5,-7 C21.5,-4 21,-2.5 22,0 C23.4,3.5 25.6,6.6 26.5,8.6 C27.2,10.8 25,11.8 22.6,12.6 C22.4,14.4 23,15.6 23.2,16.8 L22,18.8 L22.4,20.8 C22,22 20.8,22.6 20.8,23.6 C21,26 21,28.4 18.6,29.8 C15,31.6 8,29 3,26 C-3,22 -7,17 -9,9Z';

const MOUTHS = {
  closed: [
    fillPath(
      'M16.6,17.6 Q20,17.4 23,15.8 Q24.4,17.2 22.6,18.7 Q24,20.6 21.8,21.9 Q18.6,21 16.6,17.6Z',
      COLORS.lips,
    ),
    strokePath('M16.4,17.4 Q19,19.1 22.4,18.7', COLORS.mouth, 0.55),
  ],
  pursed: [
    fillPath(
      'M19.6,18.8 Q21,16.4 24.4,15.2 Q26.4,16.2 25,18 V19.6 Q26,21.6 23.8,22.6 Q21,21.6 19.6,18.8Z',
      COLORS.lips,
    ),
    fillPath(createEllipsePath([23.8, 18.8], 1.7, 1.1), COLORS.mouth),
  ],
} satisfies Record<string, Markup>;

const EYES = {
  closed: fillPath(
    'M8.6,0.4 C12,3.4 15.6,3.4 18.8,1.6 C17,5.4 11,5.4 8.6,0.4Z',
    COLORS.hair,
  ),
  open: [
    fillPath('M10,1.6 L17.4,-1 Q18.6,1.4 17.4,3.8 Q13,4 10,1.6Z', COLORS.white),
    fillPath(createEllipsePath([16.4, 1.3], 1.7, 2.4), COLORS.hair),
    fillPath('M8.6,1.4 Q13,-2.2 19.4,-1.6 L18,-0.2 Q13,0 10,2Z', COLORS.hair),
  ],
} satisfies Record<string, Markup>;

export interface SideHeadOptions {
  /** Degrees, clockwise; 0 faces right. */
  angle: number;
  eyes?: keyof typeof EYES;
  mouth?: keyof typeof MOUTHS;
}

/** Origin: the centre of the head, at eye level. */
export function drawSideHead({
  angle,
  eyes = 'closed',
  mouth = 'closed',
}: SideHeadOptions): Markup {
  return applyTransform({ angle }, [
    applyTransform(BUN_TRANSFORM, drawBun()),
    fillWithContour([FACE_PATH], SKIN),
    fillPath(
      'M18.6,-20 C13,-17 9,-10 2.6,-5 C1,-3 0.4,0 0,3 L-7,5 C-8,11 -11,15 -15,17 C-31,8 -34,-18 -19,-30 C-6,-39.5 14,-35 18.6,-20Z',
      COLORS.hair,
    ),
    strokePath(
      'M11,-24 C3,-16 -10,-15 -20,-22 M1,-11 C-8,-7 -18,-10 -24,-17 M-13,8 C-21,4 -25,-3 -26,-10',
      COLORS.hairHighlight,
      0.8,
    ),
    applyTransform(BUN_TRANSFORM, drawGarland()),
    fillPath(createEllipsePath([-3.4, 4], 4, 5.8), SKIN.base),
    strokePath('M-2,1.6 C-5.4,-0.4 -6.4,4 -3.6,6.4', SKIN.contour, 0.7),
    drawEarring([-3, 9], -angle),
    applyOpacity(
      0.28,
      fillPath(createEllipsePath([11.5, 11.5], 5, 3.8), COLORS.blush),
    ),
    EYES[eyes],
    fillPath(
      'M8.4,-4.6 C12,-8 17,-7.8 20,-5.8 L19.8,-4.7 C16,-6.2 12,-6.2 8.4,-4.6Z',
      COLORS.hair,
    ),
    strokePath('M23.4,10.8 Q20.4,11.6 20.8,9', SKIN.contour, 0.7),
    fillPath(createEllipsePath([20.3, -9.6], 1, 1.7), COLORS.bindi),
    MOUTHS[mouth],
  ]);
}
