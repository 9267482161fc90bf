import { BACKDROPS, COLORS, KURTAS } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  fillCircle,
  strokeDots,
  type Markup,
} from '../drawing/svg';
import { HANDS } from '../figure/hands';
import { ARM_IN_GYAN_MUDRA, drawSeatedBody } from '../figure/seatedBody';
import { drawSoundWaves } from '../scenery/breath';
import { drawBee, drawWaves } from '../scenery/motifs';
import { drawMatScene, drawPortraitScene } from '../scenery/scene';

export function drawBhramari(): Markup {
  const { accent } = BACKDROPS.mint;
  return drawPortraitScene(BACKDROPS.mint, { scale: 3.5, focus: [0, -196] }, [
    addReflection(
      drawSoundWaves({
        center: [0, -234],
        radii: [38, 54],
        spread: 16,
        color: accent,
        width: 2.2,
      }),
    ),
    drawSeatedBody(KURTAS.green, {
      leftArm: {
        elbow: [96, -146],
        wrist: [57, -192],
        hand: HANDS.pointing,
        handAngle: -156,
        isHandFlipped: true,
      },
    }),
    strokeDots('M100,-222 C112,-236 108,-252 94,-258', accent, 1.8, 5),
    drawBee({ position: [74, -264], scale: 0.36, flipX: true, angle: 8 }),
  ]);
}

export function drawUdgeeth(): Markup {
  const { accent } = BACKDROPS.peach;
  return drawMatScene(
    BACKDROPS.peach,
    { scale: 2.38, floorY: 738, matWidth: 700 },
    [
      addReflection(
        drawSoundWaves({
          center: [0, -208],
          radii: [46, 88],
          spread: 30,
          color: accent,
          width: 4.6,
        }),
      ),
      drawSeatedBody(KURTAS.plum, {
        leftArm: ARM_IN_GYAN_MUDRA,
        mouth: 'chanting',
      }),
    ],
  );
}

export function drawUjjayi(): Markup {
  const { accent } = BACKDROPS.sky;
  return drawPortraitScene(BACKDROPS.sky, { scale: 4.5, focus: [0, -198] }, [
    drawWaves({ position: [6, -158], scale: 0.34 }, COLORS.waterLight),
    drawWaves({ position: [-14, -143], scale: 0.38 }, COLORS.water),
    drawWaves({ position: [10, -127], scale: 0.42 }, accent),
    addReflection(
      drawSoundWaves({
        center: [0, -194],
        radii: [36, 56],
        spread: 17,
        color: accent,
        width: 2.2,
      }),
    ),
    drawSeatedBody(KURTAS.rose, { leftArm: ARM_IN_GYAN_MUDRA }),
    [8, 5.4, 3].map(radius =>
      applyOpacity(0.45, fillCircle([0, -177], radius, COLORS.white)),
    ),
  ]);
}
