import { foldSpelling, tokenizeText, toPhoneticKey } from '../normalizeText';
import { convertNumberWords } from './convertNumberWords';

export interface Word {
  text: string;
  folded: string;
  key: string;
  /** The key without aspiration or vowel height: "jhatke" and "jatke" share it. */
  looseKey: string;
  clauseIndex: number;
}

const CLAUSE_BOUNDARY = /[.,;?!।\n]/;

/** Two words typed without their space; the two groups are the words. */
const JOINED_WORDS: readonly RegExp[] = [
  /^(seene|sine|chh?aa?ti|chest|pet|sir|sar|dil|saa?ns|dam|khoon|hosh|behosh|सीने|छाती|चेस्ट|पेट|सिर|सांस|दम|खून|होश)(me|mein|pe|pain|na?hi|(?:f|ph)(?:oo|u)l.*|ghut.*|ho.+|में|पेन|नहीं|फूल.*|घुट.*)$/,
  /^(ho|aa|a|ja|jaa|pa|paa|kar|kr|beh|gir|ruk|mar|hil|chal|lag|हो|आ|जा|पा|बह|गिर|हिल)(ra?h[aie]|ri|रह[ाीे])$/,
  /^(ho|aa|gir|ruk|mar|bhar|हो|आ|गिर|रुक|मर|भर)(ga?y[aie]|gai|गया|गयी|गई|गए)$/,
  /^(.{3,})(dard|दर्द|nahi|नहीं)$/,
  /^(kha|pi|pee|le|खा|पी|ले)(liy?a|liye|लिया)$/,
];

function splitJoinedWords(token: string): string[] {
  const match = JOINED_WORDS.map(pattern => pattern.exec(token)).find(Boolean);
  return match ? match.slice(1).flatMap(splitJoinedWords) : [token];
}

export function createWord(token: string, clauseIndex: number): Word {
  const key = toPhoneticKey(token);
  const looseKey = key
    .replace(/([^aeiou])h/g, '$1')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u');
  return {
    text: token,
    folded: foldSpelling(token),
    key,
    looseKey,
    clauseIndex,
  };
}

export function parseWords(text: string): Word[] {
  return text
    .split(CLAUSE_BOUNDARY)
    .flatMap((clause, clauseIndex) =>
      convertNumberWords(tokenizeText(clause).flatMap(splitJoinedWords)).map(
        token => createWord(token, clauseIndex),
      ),
    );
}
