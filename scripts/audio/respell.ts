/**
 * Spellings that espeak-ng pronounces correctly, checked with
 * `espeak-ng -v hi -q --ipa`. `[[...]]` holds its phoneme codes.
 */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  // It drops a nasal vowel that follows ा.
  [/ाएँ/g, 'ायें'],
  [/ाईं/g, 'ायीं'],
  [/ाओं/g, 'ा ओं'],
  // It inserts a vowel between two consonants inside these words.
  [/(?<=[क-ह]़?)कर(?=[ ,।])/g, ' कर'],
  [/करवट/g, 'कर वट'],
  [/मतलब/g, 'मत लब'],
  [/डगमगाना/g, 'डग मगाना'],
  [/गूँजने/g, 'गूँज ने'],
  // It drops the nasal consonant that ं stands for.
  [/(?<=[ािु])ं(?=[तदज])/g, 'न्'],
  [/पिंड/g, 'पिण्ड'],
  [/इंसान/g, 'इन्सान'],
  // It drops a vowel from these names.
  [/भुजंगासन/g, 'भुजंग आसन'],
  [/वीरभद्रासन/g, 'वीर भद्रासन'],
  [/अहिंसा/g, "[[,VH'Insa:]]"],
  [/अपरिग्रह/g, "[[,Vp@r'Igr@H]]"],
  [/-/g, ' '],
];

export function respellForEspeak(text: string): string {
  return RESPELLINGS.reduce(
    (respelled, [pattern, replacement]) =>
      respelled.replace(pattern, replacement),
    text,
  );
}
