import type { Point } from '../drawing/geometry';
import { COLORS, type Backdrop } from '../drawing/palette';
import {
  applyOpacity,
  applyTransform,
  createEllipsePath,
  fillCircle,
  fillPath,
  strokeDots,
  strokePath,
  type Markup,
} from '../drawing/svg';
import { drawPlant } from './botany';

/**
 * The side of every picture, in SVG units. The subject stays between y = 50 and
 * y = 760, because cards crop the top and the Practice screen covers the bottom.
 */
export const CANVAS_SIZE = 900;

const CENTER_X = CANVAS_SIZE / 2;
const DISC_CENTER: Point = [CENTER_X, 430];
const DISC_RADIUS = 335;

interface MatFraming {
  scale: number;
  /** The x coordinate of the figure that is placed at the centre of the canvas. */
  centerX?: number;
  /** The canvas y coordinate of the figure's y = 0. */
  floorY: number;
  matWidth: number;
}

interface PortraitFraming {
  scale: number;
  /** The point of the figure that is placed at the centre of the disc. */
  focus: Point;
}

function fillBelow(y: number, color: string): string {
  return fillPath(`M0,${y} H${CANVAS_SIZE} V${CANVAS_SIZE} H0Z`, color);
}

function drawWall({ wall, disc }: Backdrop): Markup {
  return [
    fillBelow(0, wall),
    applyOpacity(0.35, fillCircle(DISC_CENTER, DISC_RADIUS + 32, disc)),
    fillCircle(DISC_CENTER, DISC_RADIUS, disc),
    strokeDots(createEllipsePath(DISC_CENTER, DISC_RADIUS + 54), disc, 7, 24.2),
  ];
}

function drawRoom(backdrop: Backdrop, horizonY: number): Markup {
  return [
    drawWall(backdrop),
    applyTransform({ position: [62, horizonY + 4], scale: 0.82 }, drawPlant()),
    applyTransform(
      { position: [848, horizonY + 4], scale: 0.6, flipX: true },
      drawPlant(),
    ),
    fillBelow(horizonY, backdrop.floor),
  ];
}

function drawMat(width: number): Markup {
  const x = width / 2;
  const outline = `M${40 - x},-34 H${x - 40} L${x},44 H${-x}Z`;
  return [
    strokePath(`M${-x},49 H${x}`, COLORS.matShade, 12),
    strokePath(outline, COLORS.mat, 12),
    fillPath(outline, COLORS.mat),
    applyOpacity(
      0.5,
      strokePath(
        `M${62 - x},-32 L${28 - x},42 M${x - 62},-32 L${x - 28},42`,
        COLORS.white,
        3,
      ),
    ),
    fillPath(createEllipsePath([0, 4], x - 80, 15), COLORS.matShade),
  ];
}

/** Shows a whole figure on a yoga mat. */
export function drawMatScene(
  backdrop: Backdrop,
  { scale, centerX = 0, floorY, matWidth }: MatFraming,
  figure: Markup,
): Markup {
  return [
    drawRoom(backdrop, floorY - 62),
    applyTransform({ position: [CENTER_X, floorY] }, drawMat(matWidth)),
    applyTransform(
      { position: [CENTER_X - centerX * scale, floorY], scale },
      figure,
    ),
  ];
}

/** Shows a subject in front of the disc, with no floor. */
export function drawPortraitScene(
  backdrop: Backdrop,
  { scale, focus: [x, y] }: PortraitFraming,
  subject: Markup,
): Markup {
  return [
    drawWall(backdrop),
    applyTransform(
      { position: DISC_CENTER, scale },
      applyTransform({ position: [-x, -y] }, subject),
    ),
  ];
}

/** Shows an object that stands on the floor at its origin, at most 600 tall. */
export function drawObjectScene(backdrop: Backdrop, object: Markup): Markup {
  return [
    drawRoom(backdrop, 680),
    applyTransform({ position: [CENTER_X, 730] }, [
      applyOpacity(
        0.12,
        fillPath(createEllipsePath([0, 0], 230, 18), COLORS.wood),
      ),
      object,
    ]),
  ];
}
