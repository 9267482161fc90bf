import { KURTAS } from '../drawing/palette';
import { applyTransform, type Markup } from '../drawing/svg';
import { ARM_IN_GYAN_MUDRA, drawSeatedBody } from '../figure/seatedBody';
import { CANVAS_SIZE } from '../scenery/scene';

/** Has no background, because the Welcome screen draws its own. */
export function drawWelcome(): Markup {
  return applyTransform(
    { position: [CANVAS_SIZE / 2, 866], scale: 3.06 },
    drawSeatedBody(KURTAS.cream, { leftArm: ARM_IN_GYAN_MUDRA }),
  );
}
