import { toPhoneticKey } from '../normalizeText';
import { memoizeByText } from './memoizeByText';

const FIRST_HINDI_NUMBER = 30;
const HINDI_NUMBERS = `
  तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अडतीस उनतालीस
  चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अडतालीस उनचास
  पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
  साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सडसठ अडसठ उनहत्तर
  सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
  अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
  नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`
  .trim()
  .split(/\s+/);

/** A shorter key is shared by other words: साठ (60) and साथ (with). */
const MIN_KEY_LENGTH = 5;

// prettier-ignore
const VALUE_BY_SPELLING = new Map(Object.entries({
  ten: 10, das: 10, दस: 10, twenty: 20, bees: 20, बीस: 20, thirty: 30,
  forty: 40, fourty: 40, chalis: 40, chaalis: 40, chalees: 40,
  fifty: 50, pachas: 50, pachaas: 50, bawan: 52, pachpan: 55, chhappan: 56,
  sixty: 60, seventy: 70, sattar: 70, eighty: 80, assi: 80, pachasi: 85,
  ninety: 90, nabbe: 90,
}));

/** These count only as part of a larger number, because "do" and "one" are common words. */
// prettier-ignore
const MULTIPLIERS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
  ek: 1, dedh: 1.5, do: 2, dhai: 2.5, teen: 3, char: 4, chaar: 4, panch: 5,
  एक: 1, डेढ: 1.5, दो: 2, ढाई: 2.5, तीन: 3, चार: 4, पांच: 5,
};

const UNIT = 'one|two|three|four|five|six|seven|eight|nine';
const TENS_AND_UNIT = new RegExp(` ([2-9]0) (${UNIT})(?= )`, 'g');
const HUNDREDS = new RegExp(
  `( saa?dhe| साढे)? (${Object.keys(MULTIPLIERS).join('|')}) (?:sau|सौ|hundred)(?: and)?(?: (\\d\\d?))?(?= )`,
  'g',
);
const IMPLIED_HUNDREDS = / (one|two|three|four) (\d\d)(?= )/g;

const getNumberKey = memoizeByText(toPhoneticKey);

function findValue(token: string): number | undefined {
  const key = toPhoneticKey(token);
  const index = HINDI_NUMBERS.findIndex(
    number =>
      number === token ||
      (key.length >= MIN_KEY_LENGTH && getNumberKey(number) === key),
  );
  return index < 0 ? VALUE_BY_SPELLING.get(token) : FIRST_HINDI_NUMBER + index;
}

function getMultiplier(word: string): number {
  return MULTIPLIERS[word] ?? 0;
}

/** Rewrites spoken numbers in normalised `tokens` as digits: "ek sau assi" and "one eighty" give 180. */
export function convertNumberWords(tokens: readonly string[]): string[] {
  return ` ${tokens.map(token => findValue(token) ?? token).join(' ')} `
    .replace(
      TENS_AND_UNIT,
      (_match, tens: string, unit: string) =>
        ` ${Number(tens) + getMultiplier(unit)}`,
    )
    .replace(
      HUNDREDS,
      (_match, half: string | undefined, hundreds: string, rest = '0') =>
        ` ${getMultiplier(hundreds) * 100 + (half ? 50 : 0) + Number(rest)}`,
    )
    .replace(
      IMPLIED_HUNDREDS,
      (_match, hundreds: string, rest: string) =>
        ` ${getMultiplier(hundreds)}${rest}`,
    )
    .split(' ')
    .filter(token => token !== '');
}
