import type { Material } from '../drawing/palette';
import { fillPath, strokePath, type Markup } from '../drawing/svg';

export function strokeContour(path: string, material: Material): string {
  return strokePath(path, material.contour, 1);
}

/** Fills `paths` over their strokes, so only the outline of their union is visible. */
export function fillWithContour(
  paths: readonly string[],
  material: Material,
): Markup {
  return [
    paths.map(path => strokeContour(path, material)),
    paths.map(path => fillPath(path, material.base)),
  ];
}
