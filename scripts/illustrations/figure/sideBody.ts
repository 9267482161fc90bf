import { getCurvePoint, offsetPoint, type Point } from '../drawing/geometry';
import { COLORS, SKIN, type Material } from '../drawing/palette';
import {
  applyTransform,
  createPolylinePath,
  fillPath,
  strokeDots,
  strokePath,
  type Markup,
} from '../drawing/svg';
import {
  createCapPath,
  createCrossSectionPath,
  createSweepPath,
  createSymmetricSweep,
  getEdgePoint,
  sampleEdge,
  widenSweep,
  type Sweep,
  type WidthProfile,
} from '../drawing/sweep';
import { fillWithContour } from './contour';
import {
  createThighSweep,
  drawArm,
  drawLeg,
  type Arm,
  type Leg,
} from './limbs';
import { drawSideHead, type SideHeadOptions } from './sideHead';

// From the hip to the neck. `left` is the back and `right` the front.
const TORSO: WidthProfile = {
  left: [25.5, 24, 20.5, 18.5, 19, 20.5, 21.5, 19, 11.5],
  right: [25.5, 24, 22, 21, 23, 29, 27, 19, 11.5],
};
const NECK = [11, 9.2, 9.4];
const NECKLINE_FRONT = 0.9;
const SKIRT_END = 0.36;

/** A figure that faces right when upright; lying poses are rotations of it. */
export interface SideBody {
  /** Evenly spaced points from the hip joint to the base of the neck, about 138 long. */
  spine: readonly Point[];
  head: SideHeadOptions & { position: Point };
  arm: Arm;
  leg: Leg;
  /** Limbs of the far side, drawn behind the body. */
  farLimbs?: Markup;
}

function drawSideSkirt(kurta: Material, leg: Leg): Markup {
  const skirt = widenSweep(createThighSweep(leg), 2.5);
  const hem = createCrossSectionPath(widenSweep(skirt, -1.4), SKIRT_END);
  return [
    fillPath(createCapPath(skirt, 0), kurta.base),
    fillPath(createSweepPath(skirt, 0, SKIRT_END), kurta.base),
    strokePath(hem, COLORS.gold, 4.4),
    strokeDots(hem, kurta.contour, 1.5, 5),
  ];
}

/** The neckline is lower at the front than at the back. */
function drawNeckline(torso: Sweep): Markup {
  const back = getEdgePoint(torso, 'left', 1);
  const front = getEdgePoint(torso, 'right', NECKLINE_FRONT);
  const throatEdge = sampleEdge(
    widenSweep(torso, 0.3),
    'right',
    NECKLINE_FRONT,
    1.04,
  );
  return [
    fillPath(createPolylinePath([back, ...throatEdge]), SKIN.base),
    strokePath(createPolylinePath([back, front]), COLORS.gold, 2.6),
  ];
}

export function drawSideBody(
  kurta: Material,
  { spine, head, arm, leg, farLimbs = [] }: SideBody,
): Markup {
  const torso: Sweep = { curve: spine, ...TORSO };
  const skullBase = offsetPoint(head.position, head.angle + 110, 10);
  const neck = createSymmetricSweep(
    [getCurvePoint(spine, 0.94), getCurvePoint(spine, 1.07), skullBase],
    NECK,
  );
  return [
    farLimbs,
    drawLeg(leg),
    fillWithContour([createSweepPath(neck)], SKIN),
    drawSideSkirt(kurta, leg),
    fillPath(createSweepPath(torso), kurta.base),
    drawNeckline(torso),
    applyTransform({ position: head.position }, drawSideHead(head)),
    drawArm(kurta, arm),
  ];
}
