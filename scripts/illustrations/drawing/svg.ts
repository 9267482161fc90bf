import { ORIGIN, type Point } from './geometry';

/** SVG elements. An array is painted in order, so it lists layers back to front. */
export type Markup = string | readonly Markup[];

export interface Transform {
  position?: Point;
  /** Degrees, clockwise. */
  angle?: number;
  scale?: number;
  /** Negates x before the rotation. */
  flipX?: boolean;
  /** Negates y before the rotation. */
  flipY?: boolean;
}

function serializeMarkup(markup: Markup): string {
  return typeof markup === 'string'
    ? markup
    : markup.map(serializeMarkup).join('');
}

export function createSvgDocument(size: number, content: Markup): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${serializeMarkup(content)}</svg>`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ')}`;
}

export function createEllipsePath(
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${radiusX},${radiusY} 0 0 0`;
  return `M${x - radiusX},${y} ${arc} ${x + radiusX},${y} ${arc} ${x - radiusX},${y}Z`;
}

export function fillPath(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function fillCircle(
  center: Point,
  radius: number,
  color: string,
): string {
  return fillPath(createEllipsePath(center, radius), color);
}

export function strokePath(
  path: string,
  color: string,
  width: number,
  dashArray = 'none',
): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashArray}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws round dots along `path`, with `spacing` between their centres. */
export function strokeDots(
  path: string,
  color: string,
  diameter: number,
  spacing: number,
): string {
  return strokePath(path, color, diameter, `0.01 ${spacing}`);
}

export function applyOpacity(opacity: number, content: Markup): string {
  return `<g opacity="${opacity}">${serializeMarkup(content)}</g>`;
}

export function applyTransform(
  { position = ORIGIN, angle = 0, scale = 1, flipX, flipY }: Transform,
  content: Markup,
): string {
  const scales = [flipX ? -scale : scale, flipY ? -scale : scale];
  return `<g transform="translate(${position.join()}) rotate(${angle}) scale(${scales.join()})">${serializeMarkup(content)}</g>`;
}

/** Reflects `content` in the y axis. */
export function reflectMarkup(content: Markup): string {
  return applyTransform({ flipX: true }, content);
}

export function addReflection(content: Markup): Markup {
  return [reflectMarkup(content), content];
}
