const DEVANAGARI_ZERO = 0x0966;

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, digit =>
    String(digit.charCodeAt(0) - DEVANAGARI_ZERO),
  );
}

/**
 * Parses a non-negative number as typed: Devanagari digits, spaces and a
 * decimal comma are accepted. Returns null for any other text.
 */
export function parseTypedNumber(text: string): number | null {
  const normalized = convertDevanagariDigits(text)
    .replace(/[\s\u200b-\u200f]/g, '')
    .replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
