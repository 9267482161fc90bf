export function computeSum(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** A typed array sorts natively, but costs more to allocate than to sort. */
let sortBuffer = new Float64Array(0);

/** `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  if (sortBuffer.length < values.length) {
    sortBuffer = new Float64Array(values.length);
  }
  sortBuffer.set(values);
  const sorted = sortBuffer.subarray(0, values.length).sort();
  const lower = sorted[(sorted.length - 1) >> 1] ?? NaN;
  const upper = sorted[sorted.length >> 1] ?? NaN;
  return (lower + upper) / 2;
}

/** Returns the sample standard deviation, or 0 for fewer than two values. */
export function computeSampleSd(values: readonly number[]): number {
  if (values.length < 2) {
    return 0;
  }
  const mean = computeMean(values);
  let squareSum = 0;
  for (const value of values) {
    squareSum += (value - mean) ** 2;
  }
  return Math.sqrt(squareSum / (values.length - 1));
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
