import { createRange } from '../drawing/geometry';
import { BACKDROPS, COLORS, KURTAS } from '../drawing/palette';
import { addReflection, fillCircle, type Markup } from '../drawing/svg';
import { HANDS } from '../figure/hands';
import { KNEELING_BODY } from '../figure/kneelingBody';
import { drawSeatedBody } from '../figure/seatedBody';
import { drawSideBody } from '../figure/sideBody';
import { drawArrow, drawStream } from '../scenery/breath';
import { drawFlame, drawRays } from '../scenery/motifs';
import { drawMatScene, drawPortraitScene } from '../scenery/scene';

export function drawKapalbhati(): Markup {
  const { accent } = BACKDROPS.sand;
  const haloCenter = [-32, -230] as const;
  return drawMatScene(
    BACKDROPS.sand,
    { scale: 2.26, centerX: -8, floorY: 738, matWidth: 620 },
    [
      fillCircle(haloCenter, 48, COLORS.gold),
      drawRays(
        haloCenter,
        [56, 69],
        createRange(-210, -10, 11),
        COLORS.saffron,
        4,
      ),
      drawSideBody(KURTAS.rust, KNEELING_BODY),
      drawStream(
        [
          [2, -210],
          [24, -206],
          [48, -208],
        ],
        accent,
        3,
      ),
      drawStream(
        [
          [1, -208],
          [24, -196],
          [50, -190],
        ],
        accent,
        4,
      ),
      drawStream(
        [
          [0, -206],
          [17, -189],
          [37, -175],
        ],
        accent,
        3,
      ),
      drawArrow(
        [
          [50, -101],
          [5, -99],
        ],
        accent,
        6.5,
      ),
    ],
  );
}

export function drawBhastrika(): Markup {
  const { accent } = BACKDROPS.peach;
  return drawPortraitScene(BACKDROPS.peach, { scale: 3.4, focus: [0, -172] }, [
    drawSeatedBody(KURTAS.green, {
      leftArm: {
        elbow: [56, -100],
        wrist: [62, -159],
        hand: HANDS.fist,
        handAngle: -90,
      },
    }),
    drawFlame({ position: [0, -82], scale: 0.32 }),
    addReflection([
      drawArrow(
        [
          [55, -192],
          [55, -234],
        ],
        accent,
        4.6,
      ),
      drawArrow(
        [
          [71, -240],
          [71, -198],
        ],
        accent,
        4.6,
      ),
    ]),
  ]);
}
