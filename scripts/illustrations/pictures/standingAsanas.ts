import { BACKDROPS, KURTAS, LEGGINGS } from '../drawing/palette';
import {
  addReflection,
  applyTransform,
  fillPath,
  reflectMarkup,
  type Markup,
} from '../drawing/svg';
import { FEET } from '../figure/feet';
import { drawFrontHead } from '../figure/frontHead';
import { drawFrontTorso, drawSkirt } from '../figure/frontTorso';
import { HANDS } from '../figure/hands';
import { drawArm, drawLeg } from '../figure/limbs';
import { drawSideHead } from '../figure/sideHead';
import { drawMatScene } from '../scenery/scene';

const KURTA = KURTAS.green;

export function drawTadasana(): Markup {
  return drawMatScene(
    BACKDROPS.mint,
    { scale: 1.46, floorY: 748, matWidth: 440 },
    [
      addReflection(
        drawLeg({
          hip: [18, -226],
          knee: [17, -118],
          ankle: [16, -17],
          foot: FEET.front,
        }),
      ),
      drawSkirt(KURTA, {
        outline:
          'M-30,-274 C-30,-254 -44,-244 -46,-186 Q0,-174 46,-186 C44,-244 30,-254 30,-274Z',
        hem: 'M-44.5,-186 Q0,-174 44.5,-186',
      }),
      applyTransform(
        { position: [0, -364] },
        drawFrontTorso(KURTA, drawFrontHead({ eyes: 'open' })),
      ),
      addReflection(
        drawArm(KURTA, {
          shoulder: [31, -346],
          elbow: [47, -279],
          wrist: [60, -221],
          hand: HANDS.open,
          handAngle: 80,
        }),
      ),
    ],
  );
}

export function drawVrikshasana(): Markup {
  return drawMatScene(
    BACKDROPS.sand,
    { scale: 1.34, centerX: -4, floorY: 752, matWidth: 440 },
    [
      fillPath('M-40,-220 H10 V-184 H-40Z', LEGGINGS.shade),
      drawLeg({
        hip: [18, -226],
        knee: [12, -118],
        ankle: [5, -17],
        foot: FEET.front,
      }),
      reflectMarkup(
        drawLeg({
          hip: [18, -226],
          knee: [106, -160],
          ankle: [15, -180],
          foot: FEET.pointed,
          footAngle: 10,
        }),
      ),
      drawSkirt(KURTA, {
        outline:
          'M-30,-274 C-31,-254 -48,-242 -64,-224 Q-26,-184 45,-190 C45,-244 30,-254 30,-274Z',
        hem: 'M-63,-223 Q-26,-184 43.5,-190',
      }),
      applyTransform(
        { position: [0, -364] },
        drawFrontTorso(KURTA, drawFrontHead({ eyes: 'open' })),
      ),
      addReflection(
        drawArm(KURTA, {
          shoulder: [25, -346],
          elbow: [47, -420],
          wrist: [6.6, -472],
          hand: HANDS.prayer,
          handAngle: -90,
          isHandFlipped: true,
        }),
      ),
    ],
  );
}

export function drawTrikonasana(): Markup {
  return drawMatScene(
    BACKDROPS.peach,
    { scale: 1.52, centerX: -30, floorY: 742, matWidth: 680 },
    reflectMarkup([
      reflectMarkup(
        drawLeg({
          hip: [24, -206],
          knee: [70, -110],
          ankle: [114, -17],
          foot: FEET.front,
          footAngle: -6,
        }),
      ),
      drawLeg({
        hip: [6, -190],
        knee: [64, -101],
        ankle: [120, -16],
        foot: FEET.side,
      }),
      drawSkirt(KURTA, {
        outline:
          'M26,-243.6 C6,-238 -24,-245 -42,-222 C-54,-206 -62,-192 -68,-174 Q-14,-146 48,-164 C40,-176 40,-185 50,-188Z',
        hem: 'M-66.5,-174 Q-14,-146 46.5,-164',
      }),
      applyTransform(
        { position: [121, -243], angle: 72 },
        drawFrontTorso(KURTA, drawFrontHead({ eyes: 'open' })),
      ),
      drawArm(KURTA, {
        shoulder: [113, -208],
        elbow: [108, -139],
        wrist: [101, -80],
        hand: HANDS.open,
        handAngle: 80,
      }),
      drawArm(KURTA, {
        shoulder: [96, -269],
        elbow: [98, -339],
        wrist: [99, -399],
        hand: HANDS.open,
        isHandFlipped: true,
      }),
    ]),
  );
}

export function drawVirabhadrasana(): Markup {
  return drawMatScene(
    BACKDROPS.lavender,
    { scale: 1.72, centerX: 6, floorY: 738, matWidth: 790 },
    reflectMarkup([
      reflectMarkup(
        drawLeg({
          hip: [18, -150],
          knee: [100, -82],
          ankle: [178, -16],
          foot: FEET.front,
          footAngle: -10,
        }),
      ),
      drawLeg({
        hip: [16, -146],
        knee: [120, -117],
        ankle: [120, -16],
        foot: FEET.side,
      }),
      drawSkirt(KURTA, {
        outline:
          'M-30,-198 C-30,-176 -50,-160 -70,-139 Q-44,-110 0,-111 Q48,-108 64,-157 C42,-164 30,-178 30,-198Z',
        hem: 'M-69,-138 Q-44,-110 0,-111 Q48,-108 63,-156',
      }),
      applyTransform(
        { position: [0, -288] },
        drawFrontTorso(
          KURTA,
          applyTransform(
            { position: [3, 0] },
            drawSideHead({ angle: 0, eyes: 'open' }),
          ),
        ),
      ),
      addReflection(
        drawArm(KURTA, {
          shoulder: [33, -270],
          elbow: [101, -271],
          wrist: [161, -273],
          hand: HANDS.flat,
        }),
      ),
    ]),
  );
}
