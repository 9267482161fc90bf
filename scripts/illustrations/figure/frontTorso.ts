import { COLORS, SKIN, type Material } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  applyTransform,
  fillPath,
  strokeDots,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { fillWithContour } from './contour';

/** The part of the kurta below the waist, which takes a different shape in each pose. */
export interface Skirt {
  outline: string;
  hem: string;
}

const BODICE_PATH =
  'M-14,-2 C-21,1.4 -28,3.6 -35.4,7 L-35,36 C-36.4,46 -35.6,54 -33.6,62 C-31.4,72 -30,82 -30,92 V96 H30 V92 C30,82 31.4,72 33.6,62 C35.6,54 36.4,46 35,36 L35.4,7 C28,3.6 21,1.4 14,-2Z';
const NECK_PATH =
  'M-9,-26 V-12 C-9,-5 -12,-3 -17,-0.6 C-17,14 -8,22 0,26 C8,22 17,14 17,-0.6 C12,-3 9,-5 9,-12 V-26Z';

export function drawSkirt(kurta: Material, { outline, hem }: Skirt): Markup {
  return [
    fillPath(outline, kurta.base),
    strokePath(hem, COLORS.gold, 4.4),
    strokeDots(hem, kurta.contour, 1.5, 5),
  ];
}

/**
 * Draws the neck and the kurta down to the waist, under `head`. Origin: the
 * base of the neck. The shoulder joints are at (±31, 18), the waist spans
 * (±30, 92) and the hip joints are at (±19, 138).
 */
export function drawFrontTorso(kurta: Material, head: Markup): Markup {
  return [
    fillPath(BODICE_PATH, kurta.base),
    fillWithContour([NECK_PATH], SKIN),
    fillPath('M-9,-24 V-12 C-5,-5 4,-3.4 9,-9.6 V-24Z', SKIN.shade),
    addReflection([
      fillPath(
        'M35,36 C33,54 25,66 30,92 C30,82 31.4,72 33.6,62 C35.6,54 36.4,46 35,36Z',
        kurta.shade,
      ),
      applyOpacity(0.8, strokePath('M4,6 Q8,3.6 13,3.6', SKIN.shade, 0.8)),
      strokePath('M17,-0.2 C17,14 8,22 0,26', COLORS.gold, 2.4),
      strokeDots('M21.6,3.6 C21,16 13,24.6 4,29.6', COLORS.gold, 1.5, 4.3),
    ]),
    strokePath('M0,26 V33', COLORS.gold, 2.2),
    strokeDots('M0,39 V54', COLORS.gold, 3, 7),
    applyTransform({ position: [0, -40] }, head),
  ];
}
