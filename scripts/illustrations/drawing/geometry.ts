/** SVG coordinates: x increases to the right, y downwards. */
export type Point = readonly [x: number, y: number];

export const ORIGIN: Point = [0, 0];

/** Returns `count` evenly spaced values from `start` to `end` inclusive. */
export function createRange(
  start: number,
  end: number,
  count: number,
): number[] {
  return Array.from(
    { length: count },
    (_, index) => start + ((end - start) * index) / (count - 1),
  );
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function offsetPoint(
  [x, y]: Point,
  angle: number,
  distance: number,
): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

/** Evaluates a Catmull-Rom spline through evenly spaced `values`, for `t` in [0, 1]. */
export function interpolateValues(
  values: readonly number[],
  t: number,
): number {
  const position = t * (values.length - 1);
  const index = Math.max(0, Math.min(Math.floor(position), values.length - 2));
  const start = values[index];
  const end = values[index + 1];
  if (start === undefined || end === undefined) {
    throw new RangeError(
      `values.length is ${values.length}; expected 2 or more`,
    );
  }
  const previous = values[index - 1];
  const next = values[index + 2];
  const delta = end - start;
  const startSlope = previous === undefined ? delta : (end - previous) / 2;
  const endSlope = next === undefined ? delta : (next - start) / 2;
  const u = position - index;
  return (
    start +
    u * startSlope +
    u ** 2 * (3 * delta - 2 * startSlope - endSlope) +
    u ** 3 * (startSlope + endSlope - 2 * delta)
  );
}

export function getCurvePoint(curve: readonly Point[], t: number): Point {
  return [
    interpolateValues(
      curve.map(([x]) => x),
      t,
    ),
    interpolateValues(
      curve.map(([, y]) => y),
      t,
    ),
  ];
}

/** Returns the direction of `curve` at `t`, in degrees. */
export function getCurveAngle(curve: readonly Point[], t: number): number {
  const [startX, startY] = getCurvePoint(curve, t - 0.001);
  const [endX, endY] = getCurvePoint(curve, t + 0.001);
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

/** Returns points on a circular arc, for use as a curve. */
export function createArc(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): Point[] {
  return createRange(startAngle, endAngle, 25).map(angle =>
    offsetPoint(center, angle, radius),
  );
}
