import { BACKDROPS, KURTAS, LEGGINGS } from '../drawing/palette';
import { addReflection, fillPath, type Markup } from '../drawing/svg';
import { FEET } from '../figure/feet';
import { HANDS } from '../figure/hands';
import { KNEELING_BODY } from '../figure/kneelingBody';
import { drawLeg } from '../figure/limbs';
import { ARM_ON_KNEE, drawSeatedBody } from '../figure/seatedBody';
import { drawSideBody } from '../figure/sideBody';
import { drawMatScene } from '../scenery/scene';

const KURTA = KURTAS.green;

export function drawSukhasana(): Markup {
  return drawMatScene(
    BACKDROPS.sand,
    { scale: 2.38, floorY: 738, matWidth: 700 },
    drawSeatedBody(KURTA, { leftArm: ARM_ON_KNEE }),
  );
}

export function drawParvatasana(): Markup {
  return drawMatScene(
    BACKDROPS.sky,
    { scale: 2.02, floorY: 742, matWidth: 620 },
    drawSeatedBody(KURTA, {
      leftArm: {
        shoulder: [25, -160],
        elbow: [44, -234],
        wrist: [6.6, -289],
        hand: HANDS.prayer,
        handAngle: -90,
        isHandFlipped: true,
      },
    }),
  );
}

export function drawBaddhaKonasana(): Markup {
  return drawMatScene(
    BACKDROPS.rose,
    { scale: 2.3, floorY: 716, matWidth: 720 },
    drawSeatedBody(KURTA, {
      legs: [
        fillPath('M-60,-40 H60 L20,-6 H-20Z', LEGGINGS.shade),
        addReflection(
          drawLeg({
            hip: [20, -36],
            knee: [106, -50],
            ankle: [22, -14],
            foot: FEET.soleToSole,
          }),
        ),
      ],
      leftArm: {
        elbow: [54, -86],
        wrist: [40, -24],
        hand: HANDS.curled,
        handAngle: 112,
      },
    }),
  );
}

export function drawVajrasana(): Markup {
  return drawMatScene(
    BACKDROPS.peach,
    { scale: 2.32, centerX: -8, floorY: 738, matWidth: 620 },
    drawSideBody(KURTA, KNEELING_BODY),
  );
}

export function drawPaschimottanasana(): Markup {
  return drawMatScene(
    BACKDROPS.mint,
    { scale: 2.6, centerX: 24, floorY: 640, matWidth: 820 },
    drawSideBody(KURTA, {
      spine: [
        [-80, -25],
        [-53, -61],
        [-14, -85],
        [31, -96],
      ],
      head: { position: [66, -101], angle: 62 },
      leg: {
        hip: [-80, -25],
        knee: [28, -15],
        ankle: [130, -10],
        foot: FEET.side,
        footAngle: -90,
      },
      arm: {
        shoulder: [10, -87],
        elbow: [54, -36],
        wrist: [111, -27],
        hand: HANDS.curled,
        handAngle: -4,
      },
    }),
  );
}
