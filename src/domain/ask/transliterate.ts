// prettier-ignore
const CONSONANTS: Record<string, string> = {
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n',
  च: 'ch', छ: 'chh', ज: 'j', झ: 'jh', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n',
  त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'f', ब: 'b', भ: 'bh', म: 'm',
  य: 'y', र: 'r', ल: 'l', ळ: 'l', व: 'v',
  श: 'sh', ष: 'sh', स: 's', ह: 'h',
};

// prettier-ignore
const VOWELS_AND_SIGNS: Record<string, string> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ri',
  ए: 'e', ऐ: 'ai', ऍ: 'e', ओ: 'o', औ: 'au', ऑ: 'o',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri',
  'े': 'e', 'ै': 'ai', 'ॅ': 'e', 'ो': 'o', 'ौ': 'au', 'ॉ': 'o',
  'ं': 'n', 'ः': '', '्': '', ॐ: 'om',
};

/**
 * Writes a normalised Devanagari word in Latin letters; other characters pass
 * through. A final inherent vowel and a final nasal sign are silent.
 */
export function transliterateWord(word: string): string {
  return word
    .replace(/ज्ञ/g, 'ग्य')
    .replace(/([क-ह])(?=[ंअ-ह])/g, '$1ा')
    .replace(/ं$/, '')
    .replace(
      /[\u0900-\u097f]/g,
      character => CONSONANTS[character] ?? VOWELS_AND_SIGNS[character] ?? '',
    );
}
