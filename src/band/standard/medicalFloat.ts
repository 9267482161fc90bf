import { readUint } from '../bytes';

/** The special words are the five around the most negative mantissa. */
const SPECIAL_WORD_RADIUS = 2;

function toSigned(value: number, bitCount: number): number {
  return value >= 2 ** (bitCount - 1) ? value - 2 ** bitCount : value;
}

function decodeWord(
  word: number,
  mantissaBits: number,
  exponentBits: number,
): number | null {
  if (Math.abs(word - 2 ** (mantissaBits - 1)) <= SPECIAL_WORD_RADIUS) {
    return null;
  }
  const mantissa = toSigned(word % 2 ** mantissaBits, mantissaBits);
  const exponent = toSigned(Math.floor(word / 2 ** mantissaBits), exponentBits);
  // Dividing gives the nearest double; multiplying by 0.1 does not always.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

/** Reads an IEEE 11073 SFLOAT; null stands for NaN, infinity and reserved words. */
export function readSfloat(bytes: Uint8Array, offset: number): number | null {
  return decodeWord(readUint(bytes, offset, 2), 12, 4);
}

/** Reads an IEEE 11073 FLOAT; null stands for NaN, infinity and reserved words. */
export function readFloat(bytes: Uint8Array, offset: number): number | null {
  return decodeWord(readUint(bytes, offset, 4), 24, 8);
}
