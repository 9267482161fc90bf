import type { Material } from '../drawing/palette';
import { strokePath, type Markup } from '../drawing/svg';
import { fillWithContour } from './contour';

/** Origin: the ankle, with the shin above it. */
export interface FootShape {
  outline: string;
  toeLines: string;
}

export const FEET = {
  /** Seen from the front, big toe on the left; the sole is at y = 18. */
  front: {
    outline:
      'M-6.4,-1 C-6.4,-9 6,-9 6.6,-1 C7.4,3 8.6,5 10.6,9 C13,13 15,16.6 12,17.8 C6,19.6 -2,20 -6,19 C-9.6,18 -8,12 -7.4,7 C-7.4,4 -6.4,2 -6.4,-1Z',
    toeLines: 'M-2,15 V19 M2.2,15.4 L2.6,19 M5.8,15 L6.6,18.6 M9,14.4 L10,18',
  },
  /** Seen from the side, toes towards +x; the sole is at y = 16. */
  side: {
    outline:
      'M-6.4,-2 C-6,-9 5,-9 6.8,-2 C9,1.6 12,3 18,6 C25,9.4 30,10.4 36,11.6 C41,12.6 41,16 37,16 H22 C14,14.4 8,15 2,16 H-5 C-13,16 -11.6,8 -8.6,3 Q-6.8,0.6 -6.4,-2Z',
    toeLines: 'M32,13.4 L37,14.6',
  },
  /** In line with the shin, instep towards +x. */
  pointed: {
    outline:
      'M-6.6,-10 H6.6 C6.4,0 8.6,10 8.4,20 C8.2,28 8.6,35 7.6,41 C6.6,46 2,45 0.6,40 C-1,36 -4.6,33 -4.6,27 C-4.8,21 -7,17 -11,13.6 C-16,9 -12,3 -8.6,0 C-7,-2 -6.6,-6 -6.6,-10Z',
    toeLines: 'M5,36.6 L5.2,43 M2,35.6 L2.6,41',
  },
  /** Seen from the front and foreshortened; the sole faces -x and is at x = -22. */
  soleToSole: {
    outline:
      'M6,-9 C-2,-7 -7,-9 -12,-13 C-18,-17 -21.6,-12 -21.6,-6 V24 C-21.6,31 -14,32 -11,27 C-7,21 -4,8 8,4Z',
    toeLines: 'M-17,24 V29 M-13.6,22 L-13,27.6',
  },
} satisfies Record<string, FootShape>;

export function drawFoot(
  { outline, toeLines }: FootShape,
  skin: Material,
): Markup {
  return [
    fillWithContour([outline], skin),
    strokePath(toeLines, skin.contour, 0.6),
  ];
}
