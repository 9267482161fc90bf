/** Reads an unsigned little-endian integer. Bytes past the end count as 0. */
export function readUint(
  bytes: Uint8Array,
  offset: number,
  byteCount = 1,
): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Returns `value` as `byteCount` little-endian bytes. */
export function encodeUint(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );
}

export function hasBit(value: number, bitIndex: number): boolean {
  return ((value >> bitIndex) & 1) === 1;
}

/** Returns null for a byte that is not a battery percentage. */
export function toPercent(byte: number | undefined): number | null {
  return byte !== undefined && byte <= 100 ? byte : null;
}
