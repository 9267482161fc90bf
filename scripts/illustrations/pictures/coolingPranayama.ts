import { BACKDROPS, KURTAS } from '../drawing/palette';
import { addReflection, type Markup } from '../drawing/svg';
import { ARM_IN_GYAN_MUDRA, drawSeatedBody } from '../figure/seatedBody';
import { drawLeaf } from '../scenery/botany';
import { drawArrow, drawStream } from '../scenery/breath';
import { drawDroplet, drawSnowflake } from '../scenery/motifs';
import { drawPortraitScene } from '../scenery/scene';

const FACE_FRAMING = { scale: 6.2, focus: [0, -217] } as const;

export function drawSheetali(): Markup {
  const { accent } = BACKDROPS.sky;
  return drawPortraitScene(BACKDROPS.sky, FACE_FRAMING, [
    drawSeatedBody(KURTAS.teal, {
      leftArm: ARM_IN_GYAN_MUDRA,
      mouth: 'rolledTongue',
    }),
    drawArrow(
      [
        [58, -200],
        [47, -191],
        [34, -188],
        [21, -191],
      ],
      accent,
      2.6,
    ),
    drawStream(
      [
        [50, -202],
        [41, -196],
        [29, -194],
      ],
      accent,
      1.3,
    ),
    drawSnowflake({ position: [46, -222], scale: 0.24 }, accent),
    drawSnowflake({ position: [-43, -206], scale: 0.17 }, accent),
    drawSnowflake({ position: [-39, -234], scale: 0.1 }, accent),
  ]);
}

export function drawSheetkari(): Markup {
  const { accent } = BACKDROPS.mint;
  return drawPortraitScene(BACKDROPS.mint, FACE_FRAMING, [
    drawSeatedBody(KURTAS.indigo, {
      leftArm: ARM_IN_GYAN_MUDRA,
      mouth: 'teeth',
    }),
    addReflection([
      drawArrow(
        [
          [56, -196],
          [46, -189],
          [35, -188],
          [24, -192],
        ],
        accent,
        2.4,
      ),
      drawLeaf({ position: [41, -208], angle: 4, scale: 0.24 }),
      drawLeaf({ position: [41, -208], angle: 52, scale: 0.17 }),
      drawDroplet({ position: [37, -242], scale: 0.08 }),
    ]),
  ]);
}
