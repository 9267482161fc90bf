import { getCurveAngle, type Point } from '../drawing/geometry';
import { COLORS, LEGGINGS, SKIN, type Material } from '../drawing/palette';
import {
  applyTransform,
  fillPath,
  strokePath,
  type Markup,
} from '../drawing/svg';
import {
  createCapPath,
  createCrossSectionPath,
  createEdgePath,
  createRoundedPaths,
  createSweepPath,
  createSymmetricSweep,
  widenSweep,
  type Sweep,
  type WidthProfile,
} from '../drawing/sweep';
import { fillWithContour, strokeContour } from './contour';
import { drawFoot, type FootShape } from './feet';
import { drawHand, type HandShape } from './hands';

const UPPER_ARM = [10.4, 10.6, 10, 8.9, 8];
const FOREARM = [8, 8.6, 7.6, 6, 5.2];

// `left` is the front of the leg and `right` the back, which has the calf.
const THIGH: WidthProfile = {
  left: [23, 23, 20.5, 16.5, 13.5],
  right: [23, 22.5, 20, 16.5, 13.5],
};
const SHIN: WidthProfile = {
  left: [13.5, 12.4, 11, 8.6, 7],
  right: [13.5, 15, 13, 9, 7],
};

const SLEEVE_END = 0.68;
const LEGGINGS_END = 0.93;

/** Unforeshortened, the upper arm is 70 long and the forearm 60. */
export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  hand: HandShape;
  /** Degrees, clockwise; defaults to the direction of the forearm. */
  handAngle?: number;
  isHandFlipped?: boolean;
  skin?: Material;
  isFar?: boolean;
}

/** Unforeshortened, the thigh is 108 long and the shin 102. */
export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
  foot: FootShape;
  /** Degrees, clockwise; defaults to 0, the orientation of the foot shape. */
  footAngle?: number;
  isFootFlipped?: boolean;
  isFar?: boolean;
}

function shadeFarSide(material: Material, isFar = false): Material {
  return isFar ? { ...material, base: material.shade } : material;
}

/** Draws a forearm or shin with no contour at the joint, where it merges with the segment above. */
function drawLowerSegment(
  segment: Sweep,
  material: Material,
  end: number,
): Markup {
  return [
    strokeContour(createEdgePath(segment, 0.16, end), material),
    fillPath(createCapPath(segment, 0), material.base),
    fillPath(createSweepPath(segment, 0, end), material.base),
  ];
}

function drawSleeve(upperArm: Sweep, kurta: Material): Markup {
  const sleeve = widenSweep(upperArm, 1.3);
  return [
    fillPath(createCapPath(sleeve, 0), kurta.base),
    fillPath(createSweepPath(sleeve, 0, SLEEVE_END), kurta.base),
    strokePath(
      createEdgePath(widenSweep(sleeve, -0.4), 0.24, SLEEVE_END),
      kurta.contour,
      0.9,
    ),
    fillPath(
      createSweepPath(
        widenSweep(sleeve, 0.6),
        SLEEVE_END - 0.05,
        SLEEVE_END + 0.01,
      ),
      COLORS.gold,
    ),
  ];
}

export function drawArm(kurta: Material, arm: Arm): Markup {
  const skin = shadeFarSide(arm.skin ?? SKIN, arm.isFar);
  const upperArm = createSymmetricSweep([arm.shoulder, arm.elbow], UPPER_ARM);
  const forearm = createSymmetricSweep([arm.elbow, arm.wrist], FOREARM);
  const handAngle = arm.handAngle ?? getCurveAngle(forearm.curve, 1);
  return [
    strokeContour(createSweepPath(forearm), skin),
    fillWithContour(createRoundedPaths(upperArm), skin),
    drawSleeve(upperArm, shadeFarSide(kurta, arm.isFar)),
    strokeContour(createCapPath(forearm, 1), skin),
    applyTransform(
      { position: arm.wrist, angle: handAngle, flipY: arm.isHandFlipped },
      drawHand(arm.hand, skin),
    ),
    drawLowerSegment(forearm, skin, 1),
    fillPath(createCapPath(forearm, 1), skin.base),
    [0.85, 0.91].map(t =>
      strokePath(
        createCrossSectionPath(widenSweep(forearm, 0.6), t),
        COLORS.gold,
        1.9,
      ),
    ),
  ];
}

export function createThighSweep({ hip, knee }: Leg): Sweep {
  return { curve: [hip, knee], ...THIGH };
}

export function drawLeg(leg: Leg): Markup {
  const leggings = shadeFarSide(LEGGINGS, leg.isFar);
  const shin: Sweep = { curve: [leg.knee, leg.ankle], ...SHIN };
  const skin = shadeFarSide(SKIN, leg.isFar);
  return [
    strokeContour(createSweepPath(shin, 0, LEGGINGS_END), leggings),
    fillWithContour(createRoundedPaths(createThighSweep(leg)), leggings),
    applyTransform(
      { position: leg.ankle, angle: leg.footAngle, flipX: leg.isFootFlipped },
      drawFoot(leg.foot, skin),
    ),
    fillPath(createSweepPath(widenSweep(shin, -0.7), 0.85, 1), skin.base),
    drawLowerSegment(shin, leggings, LEGGINGS_END),
    [0.82, 0.87].map(t =>
      strokePath(
        createCrossSectionPath(widenSweep(shin, -2), t),
        leggings.contour,
        0.6,
      ),
    ),
  ];
}
