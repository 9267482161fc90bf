import { BACKDROPS, COLORS, KURTAS } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  applyTransform,
  fillPath,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { FEET } from '../figure/feet';
import { drawFrontHead } from '../figure/frontHead';
import { drawFrontTorso, drawSkirt } from '../figure/frontTorso';
import { HANDS } from '../figure/hands';
import { drawArm, drawLeg } from '../figure/limbs';
import { drawSideBody } from '../figure/sideBody';
import { drawMatScene, drawPortraitScene } from '../scenery/scene';

const KURTA = KURTAS.green;

export function drawBalasana(): Markup {
  return drawMatScene(
    BACKDROPS.lavender,
    { scale: 2.65, centerX: 38, floorY: 620, matWidth: 820 },
    drawSideBody(KURTA, {
      spine: [
        [-42, -46],
        [-2, -64],
        [44, -64],
        [86, -46],
      ],
      head: { position: [117, -25], angle: 108 },
      leg: {
        hip: [-42, -46],
        knee: [58, -15],
        ankle: [-44, -8],
        foot: FEET.pointed,
        footAngle: 90,
      },
      arm: {
        shoulder: [68, -50],
        elbow: [20, -6],
        wrist: [-36, 7],
        hand: HANDS.flat,
        handAngle: 176,
      },
    }),
  );
}

export function drawBhujangasana(): Markup {
  return drawMatScene(
    BACKDROPS.sand,
    { scale: 1.88, centerX: -45, floorY: 650, matWidth: 840 },
    drawSideBody(KURTA, {
      spine: [
        [0, -24],
        [45, -34],
        [80, -66],
        [92, -114],
      ],
      head: { position: [96, -151], angle: -18 },
      leg: {
        hip: [0, -24],
        knee: [-107, -13],
        ankle: [-208, -8],
        foot: FEET.pointed,
        footAngle: 90,
      },
      arm: {
        shoulder: [86, -95],
        elbow: [52, -40],
        wrist: [94, -3],
        hand: HANDS.flat,
        handAngle: 0,
      },
      farLimbs: drawArm(KURTA, {
        shoulder: [88, -96],
        elbow: [68, -46],
        wrist: [107, -11],
        hand: HANDS.flat,
        handAngle: 0,
        isFar: true,
      }),
    }),
  );
}

export function drawMarjariasana(): Markup {
  return drawMatScene(
    BACKDROPS.rose,
    { scale: 2.05, centerX: -26, floorY: 690, matWidth: 820 },
    drawSideBody(KURTA, {
      spine: [
        [-62, -118],
        [-27, -150],
        [24, -154],
        [67, -126],
      ],
      head: { position: [100, -101], angle: 114 },
      leg: {
        hip: [-62, -118],
        knee: [-60, -12],
        ankle: [-162, -6],
        foot: FEET.pointed,
        footAngle: 90,
      },
      arm: {
        shoulder: [47, -132],
        elbow: [46, -62],
        wrist: [47, -4],
        hand: HANDS.flat,
        handAngle: 0,
      },
      farLimbs: [
        drawLeg({
          hip: [-64, -118],
          knee: [-52, -19],
          ankle: [-152, -14],
          foot: FEET.pointed,
          footAngle: 90,
          isFar: true,
        }),
        drawArm(KURTA, {
          shoulder: [52, -127],
          elbow: [55, -68],
          wrist: [60, -12],
          hand: HANDS.flat,
          handAngle: 0,
          isFar: true,
        }),
      ],
    }),
  );
}

export function drawSetuBandhasana(): Markup {
  return drawMatScene(
    BACKDROPS.sky,
    { scale: 2.08, centerX: -20, floorY: 620, matWidth: 840 },
    drawSideBody(KURTA, {
      spine: [
        [10, -92],
        [-34, -76],
        [-75, -52],
        [-110, -23],
      ],
      head: { position: [-146, -27], angle: -84 },
      leg: {
        hip: [10, -92],
        knee: [114, -116],
        ankle: [110, -14],
        foot: FEET.side,
      },
      arm: {
        shoulder: [-94, -22],
        elbow: [-27, -5],
        wrist: [33, -2],
        hand: HANDS.flat,
        handAngle: 0,
      },
      farLimbs: drawLeg({
        hip: [12, -92],
        knee: [124, -120],
        ankle: [124, -22],
        foot: FEET.side,
        isFar: true,
      }),
    }),
  );
}

export function drawPavanamuktasana(): Markup {
  return drawMatScene(
    BACKDROPS.peach,
    { scale: 2.45, centerX: -30, floorY: 640, matWidth: 820 },
    drawSideBody(KURTA, {
      spine: [
        [50, -34],
        [6, -21],
        [-40, -20],
        [-86, -21],
      ],
      head: { position: [-122, -27], angle: -86 },
      leg: {
        hip: [50, -34],
        knee: [-32, -92],
        ankle: [68, -84],
        foot: FEET.pointed,
        footAngle: -80,
      },
      arm: {
        shoulder: [-65, -21],
        elbow: [-4, -34],
        wrist: [-4, -80],
        hand: HANDS.curled,
        handAngle: -98,
      },
      farLimbs: drawLeg({
        hip: [44, -32],
        knee: [-24, -100],
        ankle: [74, -94],
        foot: FEET.pointed,
        footAngle: -84,
        isFar: true,
      }),
    }),
  );
}

/** Seen from above, which shows the parted feet and the upturned palms. */
export function drawShavasana(): Markup {
  const matOutline = 'M-108,-470 H108 V16 H-108Z';
  const cushionOutline = 'M-42,-438 H42 V-386 H-42Z';
  return drawPortraitScene(
    BACKDROPS.lavender,
    { scale: 1.52, focus: [0, 8] },
    applyTransform({ position: [216, 70], angle: -72 }, [
      strokePath(matOutline, COLORS.mat, 14),
      fillPath(matOutline, COLORS.mat),
      applyOpacity(
        0.5,
        strokePath('M-106,-464 H106 M-106,10 H106', COLORS.white, 2),
      ),
      strokePath(cushionOutline, COLORS.white, 22),
      fillPath(cushionOutline, COLORS.white),
      addReflection(
        drawLeg({
          hip: [18, -226],
          knee: [30, -119],
          ankle: [44, -22],
          foot: FEET.front,
          footAngle: -32,
        }),
      ),
      drawSkirt(KURTA, {
        outline:
          'M-30,-274 C-30,-254 -45,-244 -51,-188 Q0,-174 51,-188 C45,-244 30,-254 30,-274Z',
        hem: 'M-49.5,-188 Q0,-174 49.5,-188',
      }),
      applyTransform(
        { position: [0, -364] },
        drawFrontTorso(KURTA, drawFrontHead()),
      ),
      addReflection(
        drawArm(KURTA, {
          shoulder: [31, -346],
          elbow: [57, -281],
          wrist: [80, -226],
          hand: HANDS.open,
        }),
      ),
    ]),
  );
}
