import type { Point } from '../drawing/geometry';
import { SKIN, type Material } from '../drawing/palette';
import { fillPath, type Markup } from '../drawing/svg';
import { createRoundedPaths, createSymmetricSweep } from '../drawing/sweep';
import { fillWithContour, strokeContour } from './contour';

/** Origin: the wrist. The hand extends along +x, with the thumb towards -y. */
export interface HandShape {
  palm: string;
  /** The curve of each finger from its knuckle, listed back to front. */
  fingers: readonly (readonly Point[])[];
  thumb: readonly Point[];
}

export type ClosedNostril = 'left' | 'right' | 'both';

const FINGER_HALF_WIDTHS = [2.4, 2.15, 1.7];
const THUMB_HALF_WIDTHS = [4, 2.7, 1.9];

const BROAD_PALM =
  'M-1,-5.4 C6,-5.6 12,-8.8 21,-8.6 Q24.5,0 20,8.4 C12,9 6,5.8 -1,5.4Z';
const NARROW_PALM = 'M-2,-5.4 C6,-5.6 13,-6 22,-3.2 L22,5 C12,6 4,6.4 -2,5.4Z';

// prettier-ignore
export const HANDS = {
  open: {
    palm: BROAD_PALM,
    fingers: [
      [[18, 6], [27, 6.6], [34.5, 6.2]],
      [[20, 2], [30, 2.4], [39.5, 2.2]],
      [[20, -2], [31, -1.9], [41.5, -1.6]],
      [[20, -6.2], [30, -6.2], [39, -5.5]],
    ],
    thumb: [[6, -2.5], [15, -9.5], [25, -12.5]],
  },
  /** Seen from the thumb side, with the palm towards +y. */
  flat: {
    palm: NARROW_PALM,
    fingers: [
      [[20, -1.2], [31, 0.8], [42, 2.6]],
      [[20, 1.6], [30, 3], [39, 4.2]],
    ],
    thumb: [[6, 2], [15, 4.6], [25, 6]],
  },
  /** One of two joined hands, which meet along y = 6.6. */
  prayer: {
    palm: 'M-2,-5.4 C5,-4.6 12,-6 22,-3.4 L22,6.4 H3 Q0,6.4 -2,5Z',
    fingers: [
      [[19, -1.2], [28, 0], [38, 2.2]],
      [[20, 1.2], [31, 2.6], [42, 4.6]],
      [[20, 3.8], [29, 4.2], [38, 4.8]],
    ],
    thumb: [[7, 2.2], [18, 3.8], [28, 4.6]],
  },
  /** The fingers curl towards +y around a knee, shin or foot. */
  curled: {
    palm: BROAD_PALM,
    fingers: [
      [[17, 6], [24, 7.6], [28, 11]],
      [[19, 2], [28, 4], [32.5, 9]],
      [[20, -2], [30, 0], [35.5, 6]],
      [[20, -6.2], [30, -4.4], [36, 1]],
    ],
    thumb: [[6, 2], [12, 9.5], [19, 14]],
  },
  gyanMudra: {
    palm: 'M-1,-5.4 C6,-6.4 13,-5 21,-4.6 Q24,2 20,7.6 C12,8.6 6,6 -1,5.4Z',
    fingers: [
      [[18, 5.2], [27, 7.6], [35, 8]],
      [[19, 3], [30, 4], [39.5, 2.4]],
      [[20, 0.4], [31, -0.4], [40, -4]],
      [[19, -2], [27, -6], [27.5, -12.5], [21.5, -16]],
    ],
    thumb: [[6, -2], [11.5, -10.5], [18.5, -15.6]],
  },
  fist: {
    palm: 'M-1,-5.4 C5,-6 9,-9 15,-8.6 V8.6 C9,9.4 5,6 -1,5.4Z',
    fingers: [
      [[15, 6.6], [19, 6.8], [22, 6.6]],
      [[15, 2.3], [20, 2.4], [24, 2.3]],
      [[15, -2.1], [20, -2.2], [25, -2.1]],
      [[15, -6.5], [20, -6.7], [24, -6.5]],
    ],
    thumb: [[6, -3.6], [14, -8.8], [17.5, -1.5]],
  },
  pointing: {
    palm: BROAD_PALM,
    fingers: [
      [[18, 6], [23, 6.6], [24, 8]],
      [[19, 2], [25, 2.4], [26.5, 4]],
      [[20, -2], [26, -1.8], [28, 0]],
      [[20, -6.2], [30, -6.2], [40, -4.4]],
    ],
    thumb: [[6, 2], [13, 9], [21, 11]],
  },
} satisfies Record<string, HandShape>;

/**
 * Returns the right hand in Vishnu mudra, seen from its back: index and middle
 * fingers folded, thumb and ring finger on either side of the nose.
 */
// prettier-ignore
export function createNostrilHand(closedNostril: ClosedNostril): HandShape {
  const isThumbLifted = closedNostril === 'left';
  const isRingFingerLifted = closedNostril === 'right';
  return {
    palm: BROAD_PALM,
    fingers: [
      isRingFingerLifted ? [[17, 5.6], [25, 12], [33, 15.6]] : [[17, 5.6], [26, 11.6], [35, 12.2]],
      isRingFingerLifted ? [[20, 2.6], [30, 9], [40, 11.6]] : [[20, 2.6], [31, 8], [41, 6]],
      [[20, -1], [22, -0.8], [24.5, -0.6]],
      [[19, -5], [21, -5], [23.5, -4.8]],
    ],
    thumb: isThumbLifted ? [[8, -3.5], [18, -11], [28, -13]] : [[8, -3.5], [24, -10.4], [37, -4.8]],
  };
}

export function drawHand(
  { palm, fingers, thumb }: HandShape,
  skin: Material = SKIN,
): Markup {
  return [
    strokeContour(palm, skin),
    fingers.map(finger =>
      fillWithContour(
        createRoundedPaths(createSymmetricSweep(finger, FINGER_HALF_WIDTHS)),
        skin,
      ),
    ),
    fillWithContour(
      createRoundedPaths(createSymmetricSweep(thumb, THUMB_HALF_WIDTHS)),
      skin,
    ),
    fillPath(palm, skin.base),
  ];
}
