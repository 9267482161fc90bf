import { createRange } from '../drawing/geometry';
import { BACKDROPS, COLORS, KURTAS } from '../drawing/palette';
import {
  addReflection,
  applyOpacity,
  applyTransform,
  createEllipsePath,
  fillCircle,
  fillPath,
  strokeDots,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { HANDS } from '../figure/hands';
import { drawArm } from '../figure/limbs';
import { drawLeaf, drawLotus, drawMarigold } from '../scenery/botany';
import { drawStream } from '../scenery/breath';
import {
  drawDroplet,
  drawFlame,
  drawRays,
  drawSparkle,
} from '../scenery/motifs';
import { drawObjectScene, drawPortraitScene } from '../scenery/scene';

function drawPond(width: number): Markup {
  return [
    fillPath(createEllipsePath([0, -14], width, 44), COLORS.waterLight),
    applyOpacity(
      0.8,
      strokePath(
        createEllipsePath([0, -16], width * 0.74, 27),
        COLORS.white,
        4,
      ),
    ),
  ];
}

/** A brass pot that pours clean water. */
export function drawShaucha(): Markup {
  return drawObjectScene(BACKDROPS.sky, [
    drawPond(280),
    fillPath(
      'M40,-390 C140,-380 160,-220 150,-20 Q126,-6 104,-20 C116,-180 100,-290 40,-322Z',
      COLORS.water,
    ),
    drawStream(
      [
        [90, -340],
        [122, -250],
        [130, -90],
      ],
      COLORS.white,
      8,
    ),
    applyTransform({ position: [-104, -410], angle: 98 }, [
      fillPath(
        'M-78,-156 C-40,-126 -44,-104 -76,-86 C-180,-30 -150,100 -58,122 L-66,144 H66 L58,122 C150,100 180,-30 76,-86 C44,-104 40,-126 78,-156Z',
        COLORS.brass,
      ),
      fillPath(
        'M76,-86 C180,-30 150,100 58,122 H10 C110,80 130,-20 76,-86Z',
        COLORS.brassShade,
      ),
      strokePath('M-82,-158 H82 M-64,142 H64', COLORS.brassShade, 16),
      strokePath(
        'M-46,-110 H46 M-132,-10 Q0,14 132,-10 M-130,34 Q0,58 130,34',
        COLORS.terracotta,
        8,
      ),
      strokeDots('M-118,14 Q0,36 122,14', COLORS.white, 11, 23.7),
      strokePath('M-104,-36 Q-90,-60 -66,-70', COLORS.white, 8),
    ]),
    drawDroplet({ position: [206, -110], scale: 0.56, angle: 210 }),
    drawDroplet({ position: [56, -96], scale: 0.44, angle: 150 }),
    drawSparkle({ position: [220, -400], scale: 0.8 }, COLORS.white),
    drawSparkle({ position: [-130, -150], scale: 0.6 }, COLORS.white),
  ]);
}

/** A lotus in full bloom on still water. */
export function drawSantosha(): Markup {
  return drawObjectScene(BACKDROPS.sunrise, [
    drawPond(330),
    drawRays(
      [0, -250],
      [270, 310],
      createRange(-150, -30, 7),
      COLORS.saffron,
      10,
    ),
    strokePath('M0,-130 Q10,-70 0,-20', COLORS.leaf, 16),
    addReflection(
      fillPath(
        'M150,-26 L84,-12 C20,-30 70,-62 150,-62 C260,-62 280,-6 130,-2Z',
        COLORS.leaf,
      ),
    ),
    drawLotus({ position: [0, -124], scale: 3.3 }),
  ]);
}

/** The fire of a havan kund. */
export function drawTapas(): Markup {
  const drawTier = (y: number, halfWidth: number, color: string): Markup => [
    fillPath(
      `M${-halfWidth},${y} H${halfWidth} L${halfWidth - 18},${y + 56} H${18 - halfWidth}Z`,
      color,
    ),
    strokePath(`M${-halfWidth},${y} H${halfWidth}`, COLORS.brass, 12),
  ];
  return drawObjectScene(BACKDROPS.peach, [
    drawFlame({ position: [0, -160], scale: 4.3 }),
    addReflection(strokePath('M-20,-160 L150,-214', COLORS.woodShade, 30)),
    drawTier(-56, 140, COLORS.woodShade),
    drawTier(-112, 180, COLORS.wood),
    drawTier(-168, 220, COLORS.terracotta),
    strokeDots('M-180,-138 H182', COLORS.white, 12, 30),
    drawSparkle({ position: [-196, -420], scale: 0.5 }, COLORS.saffron),
    drawSparkle({ position: [170, -500], scale: 0.4 }, COLORS.saffron),
    drawSparkle({ position: [226, -340], scale: 0.3 }, COLORS.flame),
  ]);
}

/** An open book on a folding stand. */
export function drawSvadhyaya(): Markup {
  return drawObjectScene(BACKDROPS.sand, [
    drawRays(
      [0, -330],
      [180, 240],
      createRange(-130, -50, 5),
      COLORS.saffron,
      10,
    ),
    addReflection([
      fillPath('M-190,0 H-116 L240,-226 L216,-258Z', COLORS.wood),
      strokeDots('M-132,-16 L-30,-81', COLORS.gold, 9, 24),
    ]),
    addReflection([
      fillPath('M0,-150 L262,-244 L226,-440 L0,-380Z', KURTAS.green.base),
      fillPath(
        'M0,-166 C60,-220 160,-226 244,-256 L212,-452 L0,-380Z',
        KURTAS.cream.shade,
      ),
      fillPath(
        'M0,-170 C40,-250 140,-250 226,-280 L196,-478 C120,-450 40,-460 0,-392Z',
        COLORS.white,
      ),
      createRange(0, 136, 5).map(y =>
        applyTransform(
          { position: [y * 0.07, y] },
          strokePath(
            'M32,-382 C70,-416 120,-412 168,-428',
            KURTAS.cream.contour,
            7,
          ),
        ),
      ),
    ]),
    strokePath('M0,-390 V-170', KURTAS.cream.contour, 4),
    fillPath('M-12,-178 H12 V-70 L0,-84 L-12,-70Z', COLORS.terracotta),
    drawMarigold({ position: [236, -24], scale: 1.1 }),
  ]);
}

/** Joined palms inside a marigold garland. */
export function drawIshvaraPranidhana(): Markup {
  return drawPortraitScene(BACKDROPS.rose, { scale: 1, focus: [0, 0] }, [
    fillCircle([0, -30], 190, COLORS.white),
    createRange(-120, 120, 13).map(angle =>
      applyTransform({ position: [0, -30], angle }, [
        drawLeaf({ position: [0, -250], scale: 0.66 }),
        drawMarigold({ position: [0, -236], scale: 1.3 }),
      ]),
    ),
    applyTransform(
      { position: [0, 150], scale: 7.4 },
      addReflection(
        drawArm(KURTAS.green, {
          shoulder: [110, 110],
          elbow: [48, 44],
          wrist: [6.6, 0],
          hand: HANDS.prayer,
          handAngle: -90,
          isHandFlipped: true,
        }),
      ),
    ),
  ]);
}
