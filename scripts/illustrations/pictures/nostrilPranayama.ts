import { createArc } from '../drawing/geometry';
import {
  BACKDROPS,
  COLORS,
  KURTAS,
  LIGHT_SKIN,
  type Material,
} from '../drawing/palette';
import type { Markup } from '../drawing/svg';
import { createNostrilHand, type ClosedNostril } from '../figure/hands';
import { ARM_IN_GYAN_MUDRA, drawSeatedBody } from '../figure/seatedBody';
import { drawArrow, drawStream } from '../scenery/breath';
import {
  drawHourglass,
  drawMoon,
  drawSparkle,
  drawSun,
} from '../scenery/motifs';
import { drawPortraitScene } from '../scenery/scene';

// She faces the viewer, so her right nostril is on the viewer's left.

const BUST_FRAMING = { scale: 4.7, focus: [0, -200] } as const;

function drawNostrilPose(
  kurta: Material,
  closedNostril: ClosedNostril,
): Markup {
  return drawSeatedBody(kurta, {
    leftArm: ARM_IN_GYAN_MUDRA,
    rightArm: {
      elbow: [50, -112],
      wrist: [17, -172],
      hand: createNostrilHand(closedNostril),
      handAngle: -115,
      isHandFlipped: true,
      skin: LIGHT_SKIN,
    },
  });
}

export function drawAnulomVilom(): Markup {
  const { accent } = BACKDROPS.sand;
  return drawPortraitScene(BACKDROPS.sand, { scale: 4, focus: [0, -186] }, [
    drawNostrilPose(KURTAS.green, 'right'),
    drawArrow(
      [
        [76, -226],
        [66, -208],
        [51, -200],
        [35, -200],
      ],
      accent,
      4.4,
    ),
    drawArrow(
      [
        [-29, -200],
        [-47, -199],
        [-63, -206],
        [-73, -220],
      ],
      COLORS.flame,
      4.4,
    ),
  ]);
}

export function drawNadiShodhana(): Markup {
  const { accent } = BACKDROPS.lavender;
  return drawPortraitScene(
    BACKDROPS.lavender,
    { scale: 3.9, focus: [0, -214] },
    [
      drawNostrilPose(KURTAS.plum, 'both'),
      drawArrow(createArc([0, -232], 64, 36, -62), accent, 4.4),
      drawArrow(createArc([0, -232], 64, -110, -210), accent, 4.4),
      drawHourglass({ position: [0, -293], scale: 0.27 }, accent),
    ],
  );
}

export function drawSuryaBhedana(): Markup {
  const { accent } = BACKDROPS.sunrise;
  return drawPortraitScene(BACKDROPS.sunrise, BUST_FRAMING, [
    drawSun({ position: [-55, -224], scale: 0.42 }),
    drawNostrilPose(KURTAS.rust, 'left'),
    drawArrow(
      [
        [-62, -198],
        [-52, -193],
        [-41, -193],
        [-30, -197],
      ],
      accent,
      3.4,
    ),
    drawStream(
      [
        [-60, -191],
        [-48, -186.5],
        [-35, -188],
      ],
      accent,
      1.6,
    ),
  ]);
}

export function drawChandraBhedana(): Markup {
  const { accent } = BACKDROPS.night;
  return drawPortraitScene(BACKDROPS.night, BUST_FRAMING, [
    drawMoon({ position: [47, -226], scale: 0.36 }),
    drawSparkle({ position: [-46, -228], scale: 0.13 }),
    drawSparkle({ position: [-58, -204], scale: 0.08 }),
    drawSparkle({ position: [33, -252], scale: 0.07 }),
    drawNostrilPose(KURTAS.teal, 'right'),
    drawArrow(
      [
        [64, -201],
        [53, -195],
        [41, -194],
        [29, -198],
      ],
      accent,
      3.4,
    ),
    drawStream(
      [
        [62, -193],
        [49, -188],
        [35, -189],
      ],
      accent,
      1.6,
    ),
  ]);
}
