import {
  createArc,
  createRange,
  offsetPoint,
  type Point,
} from '../drawing/geometry';
import { BACKDROPS, COLORS, KURTAS } from '../drawing/palette';
import {
  addReflection,
  fillCircle,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { HANDS } from '../figure/hands';
import { KNEELING_BODY } from '../figure/kneelingBody';
import {
  ARM_IN_GYAN_MUDRA,
  drawSeatedBody,
  type SeatedArm,
} from '../figure/seatedBody';
import { drawSideBody } from '../figure/sideBody';
import { drawLeaf } from '../scenery/botany';
import { drawArrow, drawSoundWaves, drawStream } from '../scenery/breath';
import { drawMatScene, drawPortraitScene } from '../scenery/scene';

const ARM_ON_BELLY: SeatedArm = {
  elbow: [70, -108],
  wrist: [41, -80],
  hand: HANDS.open,
  handAngle: 168,
  isHandFlipped: true,
};

export function drawUdarShvasan(): Markup {
  const { accent } = BACKDROPS.sky;
  return drawMatScene(
    BACKDROPS.sky,
    { scale: 2.38, floorY: 738, matWidth: 700 },
    [
      drawSeatedBody(KURTAS.teal, { leftArm: ARM_ON_BELLY }),
      strokePath(
        'M-18,-93 Q0,-104 18,-93 M-18,-59 Q0,-48 18,-59 M-12,-103 Q0,-110 12,-103 M-12,-49 Q0,-42 12,-49',
        COLORS.gold,
        2,
      ),
      addReflection(
        drawSoundWaves({
          center: [0, -96],
          radii: [92, 118],
          spread: 17,
          color: accent,
          width: 4,
        }),
      ),
    ],
  );
}

export function drawDirgha(): Markup {
  const { accent } = BACKDROPS.rose;
  return drawPortraitScene(BACKDROPS.rose, { scale: 3.4, focus: [0, -168] }, [
    drawSeatedBody(KURTAS.rose, {
      leftArm: { ...ARM_ON_BELLY, elbow: [62, -100], wrist: [20, -78] },
      rightArm: {
        elbow: [58, -100],
        wrist: [17, -126],
        hand: HANDS.open,
        handAngle: -152,
        isHandFlipped: true,
      },
    }),
    // One arrow for each part of the breath: belly, ribs and upper chest.
    addReflection(
      [32, 4, -24].map(angle =>
        drawArrow(createArc([0, -160], 88, angle, angle - 19), accent, 4.2),
      ),
    ),
  ]);
}

export function drawSamaVritti(): Markup {
  const center: Point = [0, -142];
  const drawCountedArrow = (startAngle: number, color: string): Markup => [
    drawArrow(createArc(center, 118, startAngle, startAngle + 92), color, 6),
    createRange(startAngle + 20, startAngle + 74, 4).map(angle =>
      fillCircle(offsetPoint(center, angle, 99), 5.5, color),
    ),
  ];
  return drawMatScene(
    BACKDROPS.lavender,
    { scale: 2.38, floorY: 738, matWidth: 700 },
    [
      drawCountedArrow(148, BACKDROPS.lavender.accent),
      drawCountedArrow(-66, COLORS.saffron),
      drawSeatedBody(KURTAS.indigo, { leftArm: ARM_IN_GYAN_MUDRA }),
    ],
  );
}

export function drawDirghaRechaka(): Markup {
  const { accent } = BACKDROPS.sand;
  return drawPortraitScene(BACKDROPS.sand, { scale: 4.5, focus: [-2, -200] }, [
    drawSideBody(KURTAS.teal, {
      ...KNEELING_BODY,
      head: { ...KNEELING_BODY.head, mouth: 'pursed' },
    }),
    drawArrow(
      [
        [1, -202],
        [30, -200],
        [56, -194],
        [78, -194],
      ],
      accent,
      3.4,
    ),
    drawStream(
      [
        [6, -205],
        [28, -208],
        [52, -207],
        [74, -215],
      ],
      accent,
      2,
    ),
    drawStream(
      [
        [6, -198],
        [26, -192],
        [46, -182],
        [68, -179],
      ],
      accent,
      2,
    ),
    drawLeaf({ position: [50, -218], angle: 40, scale: 0.15 }),
    drawLeaf({ position: [28, -174], angle: 110, scale: 0.12 }),
  ]);
}
