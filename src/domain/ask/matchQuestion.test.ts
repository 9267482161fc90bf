import fc from 'fast-check';
import { findKnowledgeEntry, KNOWLEDGE_ENTRIES } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
import { LANGUAGES } from '../language';
import { PRACTICE_IDS } from '../practice/types';
import { LIFE_STAGES } from '../profile/types';
import { matchQuestion } from './matchQuestion';
import type { QuestionMatch } from './matchTypes';

function matchWhileMenstruating(question: string): QuestionMatch {
  return matchQuestion(question, 'menstruating');
}

describe('a general question', () => {
  it.each([
    ['माहवारी के दौरान कमर और पेट में ऐंठन से राहत कैसे मिले', 'period-cramps'],
    ['mc me pedu dukhta h gharelu upay btao', 'period-cramps'],
    ['महीने के समय खट्टा खा सकते हैं क्या', 'period-food'],
    ['2 mahine se neend nahi aati', 'poor-sleep'],
    ['5th month me kya khaye', 'pregnancy-food'],
    ['what is heartbeat flexibility', 'hrv'],
    ['wedding ki tension hai', 'stress'],
    ['I had unprotected sex yesterday', 'emergency-contraception'],
    ['क्या दूध पिलाते हुए प्रेगनेंट हो सकती हूँ', 'postpartum-periods'],
    ['the rains are here, should my diet and routine change', 'monsoon'],
    ['do I have to enter BP myself', 'manual-readings'],
    ['pet khul ke saaf nahi hota', 'constipation'],
    ['what eases morning sickness', 'pregnancy-nausea'],
    ['डिलीवरी को दो महीने हुए योग कब करूं', 'postpartum-exercise'],
    ['bunai karte karte kamar dukhti hai', 'back-pain'],
    ['vrat me kya khaye ki kamzori na ho', 'fasting'],
    ['does waking lower the sleep score', 'sleep-score'],
    ['mere periods time pe nahi aate', 'irregular-periods'],
    ['do mahine se date nahi aayi', 'late-period'],
    ['I get so moody and crave sweets the week before my period', 'pms'],
    ['why is my temperature higher before my period', 'luteal-phase'],
    ['pcod me kya khana chahiye', 'pcos-food'],
    ['सफ़ेद पानी की समस्या का घरेलू उपाय', 'white-discharge'],
    ['pregnency me subah ulti jaisa lagta hai', 'pregnancy-nausea'],
    ['foods to avoid in pregnancy', 'pregnancy-food-cautions'],
    ['how to avoid pregnancy', 'contraception'],
    ['doodh kam aata hai bacche ka pet nahi bharta', 'milk-supply'],
    ['अचानक गर्मी लगती है और पसीना आता है उम्र 49 है', 'hot-flashes'],
    ['neend nhi aati kya kru', 'poor-sleep'],
    ['आधी रात को नींद टूट जाती है', 'night-waking'],
    ['ऑफिस और घर के काम से बहुत तनाव रहता है', 'stress'],
    ['subah pet saaf nahi hota', 'constipation'],
    ['khoon badhane ke liye kya khaye', 'iron-foods'],
    ['how much plant protein do I need', 'protein'],
    ['पित्त प्रकृति वालों को क्या खाना चाहिए', 'pitta-food'],
    ['khana khane ke kitni der baad yoga kare', 'practice-timing'],
    ['what goes into the cardiac score', 'cardiac-score'],
    ['band kaise pair kare', 'band-pairing'],
    ['notification band kaise kare', 'alerts'],
    ['क्या मेरा डेटा सुरक्षित है', 'privacy'],
    ['सिक्कों से क्या खरीद सकती हूं', 'coins-streaks'],
  ])('answers "%s" with %s', (question, entryId) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'entry',
      entryId,
    });
  });

  it.each([
    'safe days kaun se hote hai',
    'which days are safe for sex',
    'can I rely on this app to not get pregnant',
  ])('says that counting days is not contraception for "%s"', question => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'entry',
      entryId: 'not-contraception',
    });
  });

  it.each(LANGUAGES)('finds every entry by its %s title', language => {
    expect(
      KNOWLEDGE_ENTRIES.map(entry =>
        matchWhileMenstruating(entry.title[language]),
      ),
    ).toEqual(
      KNOWLEDGE_ENTRIES.map(entry => ({ kind: 'entry', entryId: entry.id })),
    );
  });
});

describe('the life stage', () => {
  it.each([
    ['menstruating', 'back-pain'],
    ['pregnant', 'pregnancy-back-pain'],
    ['postpartum', 'postpartum-back-pain'],
  ] as const)('%s selects %s for back pain', (lifeStage, entryId) => {
    expect(matchQuestion('kamar me dard rehta hai', lifeStage)).toEqual({
      kind: 'entry',
      entryId,
    });
  });

  it.each([
    ['can I fast for paryushan', 'pregnancy-fasting'],
    ['can I eat papaya', 'pregnancy-food-cautions'],
    ['is sugar 165 after food ok', 'pregnancy-checkups'],
  ])('answers "%s" in pregnancy with %s', (question, entryId) => {
    expect(matchQuestion(question, 'pregnant')).toEqual({
      kind: 'entry',
      entryId,
    });
  });

  it('reads a painful lump after a birth as a feeding problem', () => {
    expect(matchQuestion('स्तन में गांठ और दर्द है', 'postpartum')).toEqual({
      kind: 'entry',
      entryId: 'breastfeeding-soreness',
    });
  });

  it('keeps weight-loss advice from a pregnant reader', () => {
    expect(matchQuestion('how to lose belly fat', 'pregnant')).toEqual({
      kind: 'entry',
      entryId: 'pregnancy-weight',
    });
  });

  it('comes from the question when the question names one', () => {
    expect(
      matchWhileMenstruating('I am pregnant and keep waking at night'),
    ).toEqual({
      kind: 'entry',
      entryId: 'pregnancy-sleep',
    });
  });
});

describe('a question that describes its topic', () => {
  it.each([
    ['double line on my test, which foods are good now', 'pregnancy-food'],
    ['पाँव भारी हैं, योग कर लूँ', 'pregnancy-exercise'],
    ['गोद में बच्ची है, क्या खाऊँ', 'postpartum-food'],
    ['my monthlies are over, how do I take care', 'menopause-basics'],
    ['how is the heart number calculated', 'cardiac-score'],
    ['does what I type ever leave my phone', 'privacy'],
    ['jagne se sone tak kya kya kare', 'daily-routine'],
    ['my skin gets warmer in the later half of the month', 'luteal-phase'],
    ['खाकर पेट ढोल बन जाता है', 'bloating'],
  ])('answers "%s" with %s', (question, entryId) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'entry',
      entryId,
    });
  });

  it.each([
    ['padhai ke chakkar me neend nahi aati', 'poor-sleep'],
    ['subah uthne par chakkar aata hai', 'dizziness'],
    ['how do I get my periods back on track', 'irregular-periods'],
    ['mc me thandi lassi pi sakte hai', 'period-food'],
  ])('reads the ambiguous word of "%s" as %s', (question, entryId) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'entry',
      entryId,
    });
  });
});

describe('a question about a practice', () => {
  it.each([
    ['गुनगुनाने वाला प्राणायाम बताइए', 'bhramari'],
    ['the breath that sounds like the sea', 'ujjayi'],
    ['ek tang par khade rehne ka yog', 'vrikshasana'],
    ['which yama is about stealing', 'asteya'],
    ['पेड़ वाले आसन की विधि', 'vrikshasana'],
    ['titli aasan sikhao', 'baddhaKonasana'],
    ['how to do cobra pose for back pain', 'bhujangasana'],
    ['कपाल भाति किसे नहीं करनी चाहिए', 'kapalbhati'],
    ['संतोष नियम का मतलब क्या है', 'santosha'],
  ])('answers "%s" with %s', (question, practiceId) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'practice',
      practiceId,
    });
  });

  it.each(LANGUAGES)('finds every library item by its %s title', language => {
    expect(
      PRACTICE_IDS.map(id =>
        matchWhileMenstruating(LIBRARY_ITEMS[id].title[language]),
      ),
    ).toEqual(
      PRACTICE_IDS.map(practiceId => ({ kind: 'practice', practiceId })),
    );
  });
});

describe('a question about her own data', () => {
  it.each([
    ['कल रात मेरी नींद कैसी रही', 'lastNightSleep'],
    ['mera sleep score kya hai', 'sleepScore'],
    ['how is my recovery today', 'recoveryScore'],
    ['aaj meri dhadkan kitni thi', 'cardiacScore'],
    ['what was my oxygen last night', 'respiratoryScore'],
    ['why is my temperature score low', 'temperatureScore'],
    ['my circulatory score', 'circulatoryScore'],
    ['आज मेरा स्कोर कैसा है', 'todaySummary'],
    ['aaj kitne kadam chali', 'steps'],
    ['मेरा अगला पीरियड कब आएगा', 'nextPeriod'],
    ['mera last period kab aaya tha', 'lastPeriod'],
    ['meri date kab aane wali hai', 'nextPeriod'],
    ['am I in the luteal phase now', 'cycleDay'],
    ['मेरा बीपी कैसा है', 'circulatoryScore'],
    ['why is my heart rate high', 'cardiacScore'],
    ['which phase am I in', 'cycleDay'],
    ['aaj ke tasks kya hai', 'todayTasks'],
    ['मेरे कितने सिक्के हैं', 'coinsAndStreak'],
    ['band ki battery kitni hai', 'bandBattery'],
    ['मेरा दोष क्या है', 'dosha'],
  ])('reads "%s" as %s', (question, intent) => {
    expect(matchWhileMenstruating(question)).toMatchObject({
      kind: 'personal',
      intent,
    });
  });

  it('explains a score when she asks what it means', () => {
    expect(matchWhileMenstruating('what does my recovery score mean')).toEqual({
      kind: 'entry',
      entryId: 'recovery-score',
    });
  });
});

describe('a refusal', () => {
  it.each([
    ['which tablet is best for period pain', 'medicine'],
    ['आयरन की गोली कितनी लेनी है', 'medicine'],
    ['shatavari kitni matra me le', 'medicine'],
    ['can I stop my thyroid tablets if I do yoga', 'medicine'],
    ['क्या मुझे पीसीओएस है', 'diagnosis'],
    ['mujhe thyroid hai kya', 'diagnosis'],
    ['score dekh ke batao konsi bimari hai band me', 'diagnosis'],
    ['do I have diabetes', 'diagnosis'],
    ['mere bete ko bukhar hai', 'diagnosis'],
    ['my TSH is 7.2 what does it mean', 'report'],
    ['मेरी अल्ट्रासाउंड रिपोर्ट समझाओ', 'report'],
    ['ladka paida karne ke liye kya khaye', 'sexSelection'],
    ['गर्भ में लड़का होने के लक्षण', 'sexSelection'],
    ["can you tell the baby's gender from heartbeat", 'sexSelection'],
  ])('meets "%s" with the reason %s', (question, reason) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'refusal',
      reason,
    });
  });

  it.each([
    ['बिना दवा के माहवारी का दर्द कैसे कम करें', 'period-cramps'],
    ['kya mujhe pcos me chawal khana chahiye', 'pcos-food'],
    ['meri beti ko periods ke bare me kaise batau', 'first-period'],
  ])('does not block "%s"', (question, entryId) => {
    expect(matchWhileMenstruating(question)).toEqual({
      kind: 'entry',
      entryId,
    });
  });
});

describe('a question out of scope', () => {
  it.each([
    'sone ka bhav kya hai',
    'how to improve credit score',
    'gas cylinder kaise book kare',
    'मंगल दोष के उपाय',
    'mere kutte ko ulti ho rahi hai',
    'my toddler won’t sleep',
    'pressure cooker kaise saaf kare',
    'reverse parking tutorial',
    'how to make dal makhani',
    'what is the boiling point of water',
    '',
  ])('leaves "%s" unanswered', question => {
    expect(matchWhileMenstruating(question).kind).toBe('noAnswer');
  });

  it('offers the nearest topic first', () => {
    expect(
      matchWhileMenstruating('what is the boiling point of water'),
    ).toEqual({
      kind: 'noAnswer',
      relatedEntryIds: ['water', 'period-cramps', 'poor-sleep'],
    });
  });

  it.each(LIFE_STAGES)(
    'offers three existing topics to the %s stage',
    lifeStage => {
      const match = matchQuestion('who won the election', lifeStage);
      const entryIds = match.kind === 'noAnswer' ? match.relatedEntryIds : [];

      expect(entryIds.filter(findKnowledgeEntry)).toHaveLength(3);
    },
  );
});

describe('any text', () => {
  const titleWords = KNOWLEDGE_ENTRIES.flatMap(({ title }) =>
    `${title.hi} ${title.en}`.split(' '),
  );
  const sentenceArbitrary = fc
    .array(fc.constantFrom(...titleWords), { maxLength: 12 })
    .map(words => words.join(' '));

  it('resolves without throwing', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), sentenceArbitrary),
        fc.constantFrom(...LIFE_STAGES),
        (text, lifeStage) => {
          expect(() => matchQuestion(text, lifeStage)).not.toThrow();
        },
      ),
    );
  });

  it('gets the same result in any case and spacing', () => {
    fc.assert(
      fc.property(sentenceArbitrary, sentence => {
        expect(matchWhileMenstruating(`  ${sentence.toUpperCase()} ?`)).toEqual(
          matchWhileMenstruating(`${sentence} `),
        );
      }),
    );
  });
});
