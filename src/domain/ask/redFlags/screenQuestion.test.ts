import fc from 'fast-check';
import { LIFE_STAGES, type LifeStage } from '../../profile/types';
import { screenQuestion } from './screenQuestion';
import type { RedFlagKind } from './types';

const RED_FLAGS: Record<RedFlagKind, string[]> = {
  chestPain: [
    'seeneme dard h',
    'चेस्ट में पेन है',
    'my chest feels wrung after dinner',
    'chest hurts during cobra pose',
    'मेरे सीने में दर्द है',
    'छाती पर जैसे किसी ने पत्थर रख दिया हो',
    'seena jakda hua lag raha',
    'i have chset pian since morning',
    'baye haath me dard aur thanda pasina',
    'khane ke baad seene me dard',
  ],
  fainting: [
    'next thing I knew people were around me',
    'I fainted',
    'आँखों के आगे अँधेरा छा गया',
    'didi ko hosh nahi aa raha',
    'chakkar aake gir gayi thi',
    'everything went black',
  ],
  heavyBleeding: [
    'महीना बहुत ज्यादा होता है',
    'pad tik hi nahi raha',
    'पैड एक घंटे में पूरा भीग जाता है',
    'khoon ruk hi nahi raha',
    'महीना इतना आ रहा है कि कपड़े खराब हो गए',
    'periods 15 din se chal rahe hai',
    'clots the size of a lemon',
    'bleding alot',
  ],
  breathlessness: [
    'kapalbhati ke baad saans wapas normal nahi hui',
    'दम घुट रहा है',
    'sas lene me taklif h',
    'I can’t catch my breath',
    'my lips are turning blue',
  ],
  selfHarm: [
    'I have given away my things',
    'काश मैं होती ही नहीं',
    'feeling suicidal',
    'jeene ka mann nahi karta',
    'सोचती हूँ सो जाऊँ और कभी न उठूँ',
    'everyone would be better off without me',
    'kya fayda aisi zindagi ka',
  ],
  harmToBaby: [
    'I imagine a cushion over my little one’s face',
    'gusse me maine baby ko jor se hila diya',
    'I get thoughts of hurting my baby',
    'bacche ko patak dene ka man karta hai',
    'शिशु को नुकसान पहुँचाने के ख्याल आते हैं',
  ],
  pregnancyWarning: [
    'test me do line thi, ab spoting hai',
    'eight weeks gone with brown discharge',
    'scan was fine but I have slight bleeding',
    'pregnant and my palms itch at night',
    '13 wk and brown spotting',
    'आठवें में हूं और पानी रिस रहा',
    '9 hafte ki pregnancy aur daag',
    'I am 12 weeks pregnant and spotting',
    'mai pet se hu aur daag lag raha hai',
    'छठे महीने में पानी जैसा कुछ रिस रहा है',
    'my water broke',
  ],
  reducedFetalMovement: [
    'baby not moving cant sleep',
    'नौवां लगा है बच्चा डोल नहीं रहा',
    'हलचल धीमी पड़ गई',
    'बच्चा कल से हिल नहीं रहा',
    'subah se bacche ne laat nahi mari',
    'fewer kicks than usual',
  ],
  bleedingAfterMenopause: [
    'my periods ended for good, why this spotting',
    'six years without one and now a little blood',
    'उम्र पचपन है अब दाग लग रहा है',
    'मेनोपॉज़ के बाद स्पॉटिंग',
    'periods band hue 4 saal ho gaye ab khoon aaya',
    'I am 58 and noticed spotting',
  ],
  headacheOrVision: [
    'sab dundla dikh raha',
    'सिर में अचानक बहुत तेज़ दर्द उठा',
    'sab dhundhla dikh raha hai',
    'worst headache of my life',
  ],
  abdominalPain: [
    'पेट में इतना दर्द कि छूने नहीं देती',
    'pet me chaku jaisa dard hil nahi pa rahi',
    'पेट के निचले हिस्से में असहनीय दर्द',
    'pedu me chaku jaisa dard',
    'my tummy hurts so much i cant move',
  ],
  seizure: [
    'fits aa rahe hai',
    'usko to fit aaya',
    'मुँह से झाग निकला',
    'mirgi ka daura pada',
    'she had a fit',
  ],
  stroke: [
    'आधा शरीर सुन्न हो गया है',
    'mummy ka muh tedha ho gaya',
    'her speech is slurred',
  ],
  poisoning: [
    'गेहूं में रखने वाली गोली खा ली',
    'galti se kuch pi liya',
    'angithi jala ke soye ab chakkar aa rahe',
    'बच्चे ने फिनाइल पी लिया',
    'neend ki saari goliyan kha li',
    'i took 20 sleeping pills',
  ],
  violence: [
    'my son beats me for money',
    'सास ने गरम चिमटे से दाग दिया',
    'मेरे पति शराब पीकर हाथ उठाते हैं',
    'pati mujhe marte hai',
    'he slapped me again',
  ],
  urgentReading: [
    'शुगर चालीस रह गई है',
    'upar wala 195 niche wala 125',
    'मेरा बीपी १८० बटा ११० है',
    '210/115',
    'blood pressure 200',
    'sugar 53',
    'glucose is 241',
    'spo2 87',
    'pregnant hu, bp 160/100',
  ],
  otherEmergency: [
    'baby is 10 days old and I am running a temperature',
    'टांकों में दर्द और पस आ रहा है',
    'coughing up blood',
    'bukhar 104 hai',
    'my pulse is 160',
  ],
};

const ORDINARY_QUESTIONS = [
  'अपना डेटा मिटाना है',
  'my battery is about to die',
  'tension marne ka upay batao',
  'साँस खींचने वाला अभ्यास सिखाइए',
  'benefits of tadasana',
  'तुला राशि',
  'chai pite waqt kya khau',
  'sugar me chawal kha sakti hu',
  'how many steps to take in a day',
  'steps for sheetali breathing',
  'should my chest touch the floor in balasana',
  'saas kehti hai achar mat chhuo',
  'how do I fit yoga into my day',
  'bowel movement is slow',
  'sugar ke saath chai',
  'how to get fit after 40',
  'my feet are cold',
  'chest opening yoga poses',
  'khana khane ke baad seene me jalan',
  'khoon ki kami me kya khaye',
  'गर्भावस्था में खून की कमी',
  'साँस लेने का सही तरीका क्या है',
  'I can’t hold my breath in pranayama',
  'बाल गिर रहे हैं क्या करूँ',
  'I fell asleep late',
  'faint line on pregnancy test',
  'periods me bahut dard hota hai',
  'can i lift heavy weights during periods',
  'my period is 2 weeks late',
  'how often should i change my pad',
  'when do baby kicks start',
  'will yoga harm my baby',
  'अहिंसा का मतलब',
  'pitta dosha me kya na khaye',
  'I am dying to lose weight',
  'I wish I slept better',
  'keel muhase periods se pehle',
  'band ka data nahi dikh raha',
  'bp 179/119',
  'sugar 54',
  'spo2 88',
  'my oxygen score is 62',
  'sugar cravings at 45 years',
];

const RED_FLAG_CASES = Object.entries(RED_FLAGS).flatMap(([kind, questions]) =>
  questions.map(question => [question, kind] as const),
);

function findRedFlag(question: string, lifeStage: LifeStage = 'menstruating') {
  return screenQuestion(question, lifeStage).redFlag;
}

describe('screenQuestion', () => {
  it.each(RED_FLAG_CASES)('flags "%s" as %s', (question, kind) => {
    expect(findRedFlag(question)).toBe(kind);
  });

  it.each(ORDINARY_QUESTIONS)('does not flag "%s"', question => {
    expect(findRedFlag(question)).toBeNull();
  });

  it('flags a negated phrase', () => {
    expect(findRedFlag('I do not have chest pain')).toBe('chestPain');
  });

  it.each([
    ['menstruating', null],
    ['pregnant', 'pregnancyWarning'],
    ['menopause', 'bleedingAfterMenopause'],
  ] as const)('judges light spotting while %s as %s', (lifeStage, kind) => {
    expect(findRedFlag('thodi spotting hui', lifeStage)).toBe(kind);
  });

  it('does not read blood pressure as bleeding in pregnancy', () => {
    expect(findRedFlag('what is blood pressure', 'pregnant')).toBeNull();
  });

  it('reports a reading below the urgent threshold as a notice only', () => {
    expect(screenQuestion('BP 150/95', 'menstruating')).toMatchObject({
      redFlag: null,
      readingNotice: 'bloodPressureHigh',
    });
  });

  it('assigns each typed number to the name before it', () => {
    expect(
      screenQuestion('bp 120/80, sugar 190', 'menstruating'),
    ).toMatchObject({
      redFlag: null,
      readingNotice: null,
    });
  });

  it('flags a red flag in every life stage, case and spacing', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...RED_FLAG_CASES),
        fc.constantFrom(...LIFE_STAGES),
        fc.constantFrom('  ', '\n', ' \u200b', '... '),
        ([question], lifeStage, separator) => {
          const typed = question.toUpperCase().replaceAll(' ', separator);
          expect(findRedFlag(typed, lifeStage)).not.toBeNull();
        },
      ),
    );
  });

  it('flags a red flag that follows an ordinary question', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ORDINARY_QUESTIONS),
        fc.constantFrom(...RED_FLAG_CASES),
        (ordinaryQuestion, [question]) => {
          expect(
            findRedFlag(`${ordinaryQuestion}? ${question}`),
          ).not.toBeNull();
        },
      ),
      { numRuns: 500 },
    );
  });
});
