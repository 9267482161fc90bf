import { LEGGINGS, type Material } from '../drawing/palette';
import {
  applyTransform,
  fillPath,
  reflectMarkup,
  type Markup,
} from '../drawing/svg';
import { FEET } from './feet';
import { drawFrontHead, type Expression } from './frontHead';
import { drawFrontTorso, drawSkirt, type Skirt } from './frontTorso';
import { HANDS } from './hands';
import { drawArm, drawLeg, type Arm, type Leg } from './limbs';

/** An arm on the viewer's right, with the floor at y = 0. */
export type SeatedArm = Omit<Arm, 'shoulder'> & Partial<Pick<Arm, 'shoulder'>>;

export const ARM_IN_GYAN_MUDRA: SeatedArm = {
  elbow: [52, -94],
  wrist: [86, -49],
  hand: HANDS.gyanMudra,
  handAngle: 16,
};

export const ARM_ON_KNEE: SeatedArm = {
  elbow: [54, -96],
  wrist: [81, -54],
  hand: HANDS.open,
  handAngle: 62,
  isHandFlipped: true,
};

const CROSSED_LEG: Leg = {
  hip: [20, -38],
  knee: [95, -27],
  ankle: [-16, -7],
  foot: FEET.pointed,
  footAngle: 88,
};

const SKIRT: Skirt = {
  outline:
    'M-30,-88 C-30,-74 -38,-66 -50,-58 C-38,-22 38,-22 50,-58 C38,-66 30,-74 30,-88Z',
  hem: 'M-49,-57 C-37,-22 37,-22 49,-57',
};

/** Origin: the floor under the spine. The nose is at (0, -206) and the navel at (0, -76). */
export interface SeatedBody extends Expression {
  leftArm: SeatedArm;
  /** Reflected to the viewer's left. Defaults to `leftArm`. */
  rightArm?: SeatedArm;
  /** Defaults to crossed legs. */
  legs?: Markup;
}

function drawCrossedLegs(): Markup {
  const leg = drawLeg(CROSSED_LEG);
  return [
    fillPath('M-70,-40 H70 C70,4 -70,4 -70,-40Z', LEGGINGS.shade),
    leg,
    reflectMarkup(leg),
  ];
}

export function drawSeatedBody(
  kurta: Material,
  {
    leftArm,
    rightArm = leftArm,
    legs = drawCrossedLegs(),
    ...expression
  }: SeatedBody,
): Markup {
  const shoulder = [31, -160] as const;
  return [
    legs,
    drawSkirt(kurta, SKIRT),
    applyTransform(
      { position: [0, -178] },
      drawFrontTorso(kurta, drawFrontHead(expression)),
    ),
    drawArm(kurta, { shoulder, ...leftArm }),
    reflectMarkup(drawArm(kurta, { shoulder, ...rightArm })),
  ];
}
