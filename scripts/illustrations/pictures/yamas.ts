import {
  createRange,
  offsetPoint,
  ORIGIN,
  type Point,
} from '../drawing/geometry';
import { BACKDROPS, COLORS } from '../drawing/palette';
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
  type Transform,
} from '../drawing/svg';
import { drawLeaf, drawLotus, drawMarigold } from '../scenery/botany';
import { drawRays, drawSparkle } from '../scenery/motifs';
import { drawObjectScene, drawPortraitScene } from '../scenery/scene';

/** Untransformed, the bird is about 500 across and flies to the right. */
function drawBird(
  transform: Transform,
  bodyColor: string,
  wingColor: string,
): Markup {
  return applyTransform(transform, [
    fillPath(
      'M70,-10 C110,-90 96,-180 44,-250 C22,-226 20,-206 24,-186 C4,-170 4,-146 12,-126 C-6,-100 0,-50 10,0Z',
      wingColor,
    ),
    fillPath('M198,-62 L240,-44 L198,-32Z', COLORS.saffron),
    fillPath(
      'M204,-52 C200,-100 132,-112 108,-62 C98,-42 86,-30 68,-26 C40,-130 -90,-160 -196,-222 C-206,-186 -192,-160 -168,-142 C-182,-118 -160,-88 -130,-78 C-136,-50 -112,-28 -84,-22 C-84,6 -62,24 -44,34 C-100,72 -170,82 -250,76 C-248,104 -232,118 -212,122 C-214,148 -194,162 -170,160 C-162,184 -140,192 -118,188 C-96,150 -64,130 -20,126 C110,124 186,70 190,-14 C191,-28 205,-36 204,-52Z',
      bodyColor,
    ),
    strokePath(
      'M-168,-142 Q-110,-104 -50,-88 M-130,-78 Q-84,-54 -28,-48 M-84,-22 Q-50,-8 -10,-10 M-44,34 Q0,52 44,34 M-212,122 Q-150,118 -104,98 M-170,160 Q-126,142 -92,114',
      wingColor,
      6,
    ),
    fillCircle([170, -60], 7, COLORS.hair),
  ]);
}

/** A dove that carries a sprig. */
export function drawAhimsa(): Markup {
  const sprigLeaves = [
    { position: [232, -18], angle: 84 },
    { position: [236, 26], angle: 112 },
    { position: [236, 30], angle: 216 },
    { position: [226, 72], angle: 150 },
    { position: [226, 72], angle: 206 },
  ] as const;
  return drawPortraitScene(
    { ...BACKDROPS.mint, disc: COLORS.mat },
    { scale: 1.04, focus: [14, -14] },
    [
      drawBird({}, COLORS.white, COLORS.leafPale),
      strokePath('M218,-48 Q248,10 226,72', BACKDROPS.mint.accent, 5),
      sprigLeaves.map(leaf =>
        drawLeaf({ ...leaf, scale: 0.68 }, BACKDROPS.mint.accent),
      ),
    ],
  );
}

/** A standing mirror that shows a lotus as it is. */
export function drawSatya(): Markup {
  const center: Point = [0, -372];
  return drawObjectScene(BACKDROPS.lavender, [
    fillPath(
      'M-20,-190 H20 C8,-90 30,-44 118,-20 V0 H-118 V-20 C-30,-44 -8,-90 -20,-190Z',
      COLORS.brass,
    ),
    strokePath('M-118,-8 H118', COLORS.brassShade, 20),
    fillPath(createEllipsePath([0, -112], 38, 18), COLORS.brassShade),
    createRange(0, 345, 24).map(angle =>
      fillCircle(offsetPoint(center, angle, 194), 27, COLORS.brassShade),
    ),
    fillCircle(center, 198, COLORS.brass),
    strokeDots(createEllipsePath(center, 180), COLORS.white, 10, 23.55),
    fillCircle(center, 162, COLORS.brassShade),
    fillCircle(center, 154, BACKDROPS.sky.wall),
    strokePath('M-122,-420 Q-104,-470 -56,-494', COLORS.waterLight, 12),
    drawLotus({ position: [0, -306], scale: 1.3 }),
    strokePath('M-64,-290 H64 M-32,-268 H32', COLORS.waterLight, 8),
    drawSparkle({ position: [236, -150], scale: 0.7 }, COLORS.white),
    drawSparkle({ position: [-246, -200], scale: 0.5 }, COLORS.white),
  ]);
}

/** Level scales: she takes only her fair share. */
export function drawAsteya(): Markup {
  return drawObjectScene(BACKDROPS.mint, [
    fillPath(
      'M-11,-500 H11 L18,-90 C24,-50 60,-34 110,-22 V0 H-110 V-22 C-60,-34 -24,-50 -18,-90Z',
      COLORS.wood,
    ),
    strokePath('M-112,-8 H112', COLORS.woodShade, 20),
    fillPath(createEllipsePath([0, -100], 32, 13), COLORS.brass),
    addReflection([
      strokePath(
        'M190,-462 L104,-226 M190,-462 L276,-226',
        COLORS.woodShade,
        5,
      ),
      drawLeaf({ position: [190, -222], angle: -52, scale: 0.8 }),
      drawLeaf({ position: [190, -222], angle: 52, scale: 0.8 }),
      drawMarigold({ position: [190, -252], scale: 1.3 }),
      fillPath('M92,-226 H288 C276,-136 104,-136 92,-226Z', COLORS.brass),
      strokePath('M92,-226 H288', COLORS.brassShade, 12),
      strokeDots('M128,-202 Q190,-170 256,-204', COLORS.white, 8, 21.6),
      strokePath('M0,-482 C70,-516 130,-448 190,-470', COLORS.brass, 18),
      fillCircle([190, -470], 17, COLORS.brassShade),
    ]),
    fillPath(
      'M0,-590 C30,-550 26,-520 0,-500 C-26,-520 -30,-550 0,-590Z',
      COLORS.brass,
    ),
    fillCircle([0, -482], 30, COLORS.brassShade),
    fillCircle([0, -482], 12, COLORS.gold),
  ]);
}

/** A clay lamp whose steady flame spends its oil slowly. */
export function drawBrahmacharya(): Markup {
  const flame = 'M0,0 C-96,-20 -76,-140 0,-280 C76,-140 96,-20 0,0Z';
  return drawObjectScene(BACKDROPS.night, [
    [210, 150].map(radius =>
      applyOpacity(0.12, fillCircle([0, -330], radius, COLORS.white)),
    ),
    drawRays([0, -330], [232, 262], createRange(-190, 10, 11), COLORS.gold, 9),
    fillPath('M-70,-30 H70 L92,0 H-92Z', COLORS.woodShade),
    fillPath('M-226,-176 C-206,36 206,36 226,-176Z', COLORS.terracotta),
    fillPath(createEllipsePath([0, -176], 226, 38), COLORS.flame),
    fillPath(createEllipsePath([0, -177], 196, 24), COLORS.woodShade),
    strokeDots('M-186,-122 Q0,-78 190,-123', COLORS.white, 12, 28.9),
    strokePath('M-160,-88 Q0,-44 160,-88', COLORS.gold, 8),
    applyTransform({ position: [0, -190] }, [
      fillPath(flame, COLORS.saffron),
      applyTransform({ scale: 0.72 }, fillPath(flame, COLORS.gold)),
      applyTransform({ scale: 0.4 }, fillPath(flame, COLORS.white)),
      strokePath('M0,18 V-18', COLORS.hair, 9),
    ]),
  ]);
}

/** A bird that leaves an open cage. */
export function drawAparigraha(): Markup {
  const dome = (halfWidth: number): string =>
    `M${-halfWidth},-20 V-250 C${-halfWidth},-440 ${halfWidth},-440 ${halfWidth},-250 V-20`;
  return drawObjectScene(BACKDROPS.peach, [
    applyTransform({ position: [-96, 0] }, [
      strokePath(`${dome(46)} ${dome(92)} M0,-392 V-20`, COLORS.brass, 7),
      fillPath('M4,-40 V-246 H134 V-40Z', BACKDROPS.peach.disc),
      strokePath(
        'M0,-246 V-20 M-138,-250 H138 M-138,-70 H0',
        COLORS.brassShade,
        9,
      ),
      strokePath(dome(138), COLORS.brassShade, 11),
      strokePath(
        'M138,-232 L240,-200 V-26 L138,-56 M172,-221 V-46 M206,-211 V-36',
        COLORS.brass,
        8,
      ),
      strokePath('M-144,-20 H144', COLORS.wood, 40),
      strokeDots('M-130,-20 H132', COLORS.gold, 10, 26),
      applyTransform(
        { position: [0, -424] },
        strokePath(createEllipsePath(ORIGIN, 26), COLORS.brassShade, 9),
      ),
    ]),
    strokeDots(
      'M-30,-130 C60,-130 96,-240 84,-330',
      BACKDROPS.peach.accent,
      8,
      22,
    ),
    drawBird(
      { position: [150, -440], scale: 0.55, angle: -16 },
      BACKDROPS.mint.accent,
      COLORS.mat,
    ),
  ]);
}
