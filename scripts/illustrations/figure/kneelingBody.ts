import { FEET } from './feet';
import { HANDS } from './hands';
import type { SideBody } from './sideBody';

/** Seated on the heels with the hands on the thighs. Origin: the floor under the shins. */
export const KNEELING_BODY: SideBody = {
  spine: [
    [-36, -46],
    [-33, -92],
    [-34, -138],
    [-36, -184],
  ],
  head: { position: [-30, -219], angle: 0 },
  leg: {
    hip: [-36, -46],
    knee: [66, -15],
    ankle: [-32, -7],
    foot: FEET.pointed,
    footAngle: 90,
  },
  arm: {
    shoulder: [-38, -163],
    elbow: [-33, -90],
    wrist: [17, -55],
    hand: HANDS.flat,
    handAngle: 23,
  },
};
