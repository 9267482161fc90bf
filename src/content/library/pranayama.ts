import type { LibraryItem } from '../../domain/practice/types';
import type { Season } from '../../domain/seasons';

// Tradition keeps cooling breaths out of the cold months and heating ones out of summer.
const COOLING_SEASONS: readonly Season[] = ['summer', 'monsoon', 'autumn'];
const HEATING_SEASONS: readonly Season[] = [
  'monsoon',
  'autumn',
  'winter',
  'spring',
];

export const PRANAYAMA = {
  anulomVilom: {
    id: 'anulomVilom',
    kind: 'pranayama',
    title: { hi: 'अनुलोम विलोम', en: 'Anulom Vilom' },
    meaning: {
      hi: 'बारी-बारी नासिका से साँस',
      en: 'Alternate nostril breathing',
    },
    durationMinutes: 5,
    intensity: 'gentle',
    demands: [],
    symptomTags: [
      'stress',
      'poorSleep',
      'headache',
      'moodSwings',
      'irregularPeriods',
    ],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['calm', 'sleep', 'breath', 'circulation'],
    breathPattern: {
      inhaleSeconds: 4,
      exhaleSeconds: 4,
      roundCount: 14,
      inhaleNostrils: ['left', 'right'],
    },
    steps: [
      {
        hi: 'सीधी बैठें। बायाँ हाथ घुटने पर रखें।',
        en: 'Sit tall, with your left hand on your knee.',
        pauseSeconds: 6,
      },
      {
        hi: 'दाएँ अँगूठे से दाईं नासिका बंद करें। बाईं से साँस लें।',
        en: 'Close your right nostril with your right thumb. Breathe in through the left.',
        pauseSeconds: 4,
      },
      {
        hi: 'अब अनामिका से बाईं नासिका बंद करें। दाईं से साँस छोड़ें।',
        en: 'Now close the left with your ring finger. Breathe out through the right.',
        pauseSeconds: 4,
      },
      {
        hi: 'दाईं से साँस लें और बाईं से छोड़ें। यह एक राउंड हुआ।',
        en: 'Breathe in through the right and out through the left. That is one round.',
        pauseSeconds: 8,
      },
      {
        hi: 'बाईं ओर से शुरू करके इसी तरह करती रहें। साँस कहीं न रोकें।',
        en: 'Carry on like this, starting on the left. Do not hold your breath at any point.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ नीचे लाएँ और दोनों नासिकाओं से सहज साँस लें।',
        en: 'Lower your hand and breathe easily through both nostrils.',
        pauseSeconds: 10,
      },
    ],
    benefits: [
      { hi: 'मन को संतुलित करता है', en: 'Steadies the mind' },
      {
        hi: 'साँस को धीमा और एक-सा बनाता है',
        en: 'Makes the breath slow and even',
      },
      { hi: 'दिन के किसी भी समय कर सकती हैं', en: 'Suits any time of day' },
    ],
    cautions: [
      {
        hi: 'नाक बंद हो, तो ज़ोर न लगाएँ। उस दिन पेट से साँस लेने का अभ्यास करें।',
        en: 'Do not force a blocked nose. Do belly breathing that day instead.',
      },
      {
        hi: 'हाथ थके, तो कोहनी को दूसरे हाथ का सहारा दें।',
        en: 'If your arm tires, support the elbow with your other hand.',
      },
    ],
  },
  bhramari: {
    id: 'bhramari',
    kind: 'pranayama',
    title: { hi: 'भ्रामरी', en: 'Bhramari' },
    meaning: { hi: 'भौंरे जैसी गुंजन', en: 'Humming bee breath' },
    durationMinutes: 4,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'stress', 'headache', 'moodSwings'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['sleep', 'calm'],
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 7, roundCount: 15 },
    steps: [
      {
        hi: 'आराम से सीधी बैठें और आँखें बंद करें।',
        en: 'Sit tall and at ease, and close your eyes.',
        pauseSeconds: 6,
      },
      {
        hi: 'दोनों तर्जनी उँगलियों से कान हल्के से बंद करें।',
        en: 'Gently close your ears with your index fingers.',
        pauseSeconds: 5,
      },
      {
        hi: 'होंठ बंद और जबड़ा ढीला रखें। नाक से साँस लें।',
        en: 'Keep your lips closed and your jaw loose. Breathe in through your nose.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस छोड़ते हुए भौंरे की तरह गुनगुनाएँ।',
        en: 'As you breathe out, hum like a bee.',
        pauseSeconds: 7,
      },
      {
        hi: 'इसी तरह करती रहें। गुंजन को सिर और चेहरे में महसूस करें।',
        en: 'Carry on like this. Feel the hum in your head and face.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ नीचे लाएँ और कुछ पल भीतर की शांति सुनें।',
        en: 'Lower your hands and listen to the quiet for a moment.',
        pauseSeconds: 15,
      },
    ],
    benefits: [
      { hi: 'भागते मन को शांत करता है', en: 'Calms a busy mind' },
      {
        hi: 'साँस छोड़ना अपने आप लंबा हो जाता है',
        en: 'Lengthens the out-breath without effort',
      },
      { hi: 'सोने से पहले के लिए अच्छा है', en: 'Is good just before bed' },
    ],
    cautions: [
      {
        hi: 'उँगली कान के अंदर न डालें, बस बाहर से हल्का दबाएँ।',
        en: 'Do not put your fingers inside your ears. Press lightly on the flap.',
      },
      {
        hi: 'कान में दर्द या संक्रमण हो, तो न करें।',
        en: 'Leave it out if you have an earache or an ear infection.',
      },
    ],
  },
  udarShvasan: {
    id: 'udarShvasan',
    kind: 'pranayama',
    title: { hi: 'उदर श्वसन', en: 'Udar Shvasan' },
    meaning: { hi: 'पेट से साँस', en: 'Belly breathing' },
    durationMinutes: 4,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['cramps', 'stress', 'nausea', 'bloating', 'poorSleep'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['rest', 'calm', 'breath', 'periodComfort', 'sleep'],
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 5, roundCount: 20 },
    steps: [
      {
        hi: 'आराम से बैठें। चाहें तो पीठ को सहारा दें।',
        en: 'Sit comfortably, with your back supported if you like.',
        pauseSeconds: 6,
      },
      {
        hi: 'दोनों हथेलियाँ पेट पर, नाभि के पास रखें।',
        en: 'Place both palms on your belly, near the navel.',
        pauseSeconds: 4,
      },
      {
        hi: 'नाक से साँस लें। पेट को हाथों की ओर फूलने दें।',
        en: 'Breathe in through your nose. Let your belly rise into your hands.',
        pauseSeconds: 4,
      },
      {
        hi: 'धीरे से साँस छोड़ें। पेट को अपने आप लौटने दें।',
        en: 'Breathe out slowly. Let your belly sink by itself.',
        pauseSeconds: 5,
      },
      {
        hi: 'इसी तरह करती रहें। छाती और कंधे शांत रहें।',
        en: 'Carry on like this, keeping your chest and shoulders quiet.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'अब साँस को अपनी चाल पर चलने दें।',
        en: 'Now let your breath find its own pace.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'शरीर को ढीला छोड़ना सिखाता है', en: 'Helps the body let go' },
      {
        hi: 'शुरुआत के लिए सबसे आसान अभ्यास है',
        en: 'Is the easiest place to begin',
      },
      {
        hi: 'पीरियड और थकान के दिनों में भी हो जाता है',
        en: 'Suits period days and tired days',
      },
    ],
    cautions: [
      {
        hi: 'पेट को ज़ोर से न फुलाएँ, न दबाएँ। टाँके हों, तो साँस हल्की रखें।',
        en: 'Do not push your belly out or press on it. With stitches, keep the breath light.',
      },
      {
        hi: 'सिर हल्का लगे, तो रुककर सामान्य साँस लें।',
        en: 'If you feel light-headed, stop and breathe normally.',
      },
    ],
  },
  dirgha: {
    id: 'dirgha',
    kind: 'pranayama',
    title: { hi: 'दीर्घ प्राणायाम', en: 'Dirgha' },
    meaning: { hi: 'तीन हिस्सों में पूरी साँस', en: 'Three-part breath' },
    durationMinutes: 4,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['lowEnergy', 'stress', 'backPain'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['breath', 'energy', 'circulation'],
    breathPattern: { inhaleSeconds: 5, exhaleSeconds: 5, roundCount: 18 },
    steps: [
      {
        hi: 'सीधी बैठें। एक हाथ छाती पर और दूसरा पेट पर रखें।',
        en: 'Sit tall, with one hand on your chest and the other on your belly.',
        pauseSeconds: 6,
      },
      {
        hi: 'नाक से साँस लेते हुए पहले पेट को भरने दें।',
        en: 'As you breathe in through your nose, let your belly fill first.',
        pauseSeconds: 3,
      },
      {
        hi: 'उसी साँस में पसलियाँ फैलें, फिर छाती उठे।',
        en: 'On the same breath, let your ribs widen and then your chest rise.',
        pauseSeconds: 4,
      },
      {
        hi: 'छोड़ते समय पहले छाती, फिर पसलियाँ और फिर पेट ढीला हो।',
        en: 'As you breathe out, let the chest fall, then the ribs, then the belly.',
        pauseSeconds: 5,
      },
      {
        hi: 'तीनों हिस्सों को एक लहर की तरह जोड़ती रहें।',
        en: 'Keep joining the three parts into one smooth wave.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ गोद में रखें और सहज साँस लें।',
        en: 'Rest your hands in your lap and breathe easily.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      {
        hi: 'साँस को गहरा और पूरा बनाता है',
        en: 'Makes the breath deep and full',
      },
      {
        hi: 'थकान में हल्की ताज़गी देता है',
        en: 'Gently refreshes you when you are tired',
      },
      {
        hi: 'अपनी साँस को पहचानना सिखाता है',
        en: 'Teaches you to notice how you breathe',
      },
    ],
    cautions: [
      {
        hi: 'फेफड़ों को ज़बरदस्ती पूरा न भरें।',
        en: 'Do not strain to fill your lungs.',
      },
      {
        hi: 'चक्कर आए या साँस फूले, तो रुक जाएँ।',
        en: 'Stop if you feel dizzy or short of breath.',
      },
    ],
  },
  samaVritti: {
    id: 'samaVritti',
    kind: 'pranayama',
    title: { hi: 'समवृत्ति', en: 'Sama Vritti' },
    meaning: { hi: 'बराबर साँस', en: 'Equal breathing' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['stress', 'moodSwings', 'nausea'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['calm', 'breath', 'circulation'],
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 4, roundCount: 16 },
    steps: [
      {
        hi: 'सीधी बैठें और हाथ घुटनों पर रखें।',
        en: 'Sit tall, with your hands on your knees.',
        pauseSeconds: 6,
      },
      {
        hi: 'मन में चार तक गिनते हुए नाक से साँस लें।',
        en: 'Breathe in through your nose for a silent count of four.',
        pauseSeconds: 4,
      },
      {
        hi: 'बिना रोके, चार तक गिनते हुए साँस छोड़ें।',
        en: 'Without holding, breathe out for a count of four.',
        pauseSeconds: 4,
      },
      {
        hi: 'इसी तरह करती रहें। लेना और छोड़ना बराबर रहे।',
        en: 'Carry on like this, keeping the in-breath and out-breath equal.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'गिनती छोड़ दें और देखें कि अब कैसा लग रहा है।',
        en: 'Drop the count and notice how you feel now.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'घबराए मन को लय देता है', en: 'Gives a restless mind a rhythm' },
      { hi: 'ध्यान लगाना आसान करता है', en: 'Makes it easier to focus' },
      { hi: 'कहीं भी चुपचाप हो जाता है', en: 'Can be done anywhere, unnoticed' },
    ],
    cautions: [
      {
        hi: 'चार की गिनती लंबी लगे, तो तीन से शुरू करें।',
        en: 'If a count of four feels long, start with three.',
      },
      {
        hi: 'साँस के बीच में रुकना नहीं है।',
        en: 'There is no pause between breaths.',
      },
    ],
  },
  dirghaRechaka: {
    id: 'dirghaRechaka',
    kind: 'pranayama',
    title: { hi: 'दीर्घ रेचक', en: 'Dirgha Rechaka' },
    meaning: { hi: 'लंबी साँस छोड़ना', en: 'Long out-breath' },
    durationMinutes: 4,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'stress', 'cramps', 'hotFlashes', 'nausea'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['sleep', 'calm', 'rest', 'periodComfort', 'breath'],
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 6, roundCount: 18 },
    steps: [
      {
        hi: 'आराम से बैठें। कंधे और जबड़ा ढीला छोड़ें।',
        en: 'Sit comfortably. Relax your shoulders and jaw.',
        pauseSeconds: 6,
      },
      {
        hi: 'चार तक गिनते हुए नाक से साँस लें।',
        en: 'Breathe in through your nose for a count of four.',
        pauseSeconds: 4,
      },
      {
        hi: 'होंठ गोल करें, जैसे गरम चाय पर फूँक मार रही हों।',
        en: 'Purse your lips, as if you were blowing on hot tea.',
        pauseSeconds: 3,
      },
      {
        hi: 'छह तक गिनते हुए होंठों से धीरे-धीरे साँस छोड़ें।',
        en: 'Breathe out slowly through your lips for a count of six.',
        pauseSeconds: 6,
      },
      {
        hi: 'इसी तरह करती रहें। हर बार शरीर थोड़ा और ढीला हो।',
        en: 'Carry on like this, letting go a little more each time.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'होंठ ढीले करें और नाक से सहज साँस लें।',
        en: 'Relax your lips and breathe easily through your nose.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'नींद के लिए तैयार करता है', en: 'Winds you down for sleep' },
      {
        hi: 'तनाव के पलों में ठहरने का मौका देता है',
        en: 'Gives you a pause in tense moments',
      },
      { hi: 'तेज़ चलती साँस को धीमा करता है', en: 'Slows a hurried breath' },
    ],
    cautions: [
      {
        hi: 'आखिरी हवा को ज़ोर लगाकर न निकालें।',
        en: 'Do not squeeze out the last of the air.',
      },
      {
        hi: 'साँस कम पड़े, तो गिनती छोटी कर लें।',
        en: 'Shorten the count if you run out of breath.',
      },
    ],
  },
  udgeeth: {
    id: 'udgeeth',
    kind: 'pranayama',
    title: { hi: 'उद्गीथ', en: 'Udgeeth' },
    meaning: { hi: 'ओम का उच्चारण', en: 'Om chanting' },
    durationMinutes: 4,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'stress', 'moodSwings'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['sleep', 'calm'],
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 8, roundCount: 15 },
    steps: [
      {
        hi: 'सीधी बैठें। हाथ घुटनों पर रखें और आँखें बंद करें।',
        en: 'Sit tall, rest your hands on your knees and close your eyes.',
        pauseSeconds: 6,
      },
      {
        hi: 'नाक से गहरी साँस लें।',
        en: 'Take a deep breath in through your nose.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस छोड़ते हुए लंबा ओम बोलें। अंत में होंठ बंद करके गूँजने दें।',
        en: 'As you breathe out, chant a long Om. Close your lips at the end and let it hum.',
        pauseSeconds: 8,
      },
      {
        hi: 'इसी तरह करती रहें। आवाज़ धीमी और एक-सी रखें।',
        en: 'Carry on like this, keeping your voice soft and even.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'अब चुप बैठें और गूँज को थमते हुए महसूस करें।',
        en: 'Now sit in silence and feel the sound fade.',
        pauseSeconds: 15,
      },
    ],
    benefits: [
      { hi: 'मन को एक ध्वनि पर टिकाता है', en: 'Rests the mind on one sound' },
      { hi: 'साँस को लंबा और सहज बनाता है', en: 'Makes the breath long and easy' },
      {
        hi: 'दिन की शांत शुरुआत या समापन है',
        en: 'Is a quiet way to start or end the day',
      },
    ],
    cautions: [
      {
        hi: 'गले पर ज़ोर न डालें। साँस पूरी हो जाए, तो आवाज़ रोक दें।',
        en: 'Do not strain your throat. End the sound when the breath ends.',
      },
      {
        hi: 'ओम की जगह अपनी पसंद की कोई भी लंबी ध्वनि ले सकती हैं।',
        en: 'You can use any long sound you like in place of Om.',
      },
    ],
  },
  ujjayi: {
    id: 'ujjayi',
    kind: 'pranayama',
    title: { hi: 'उज्जायी', en: 'Ujjayi' },
    meaning: { hi: 'लहरों जैसी साँस', en: 'Ocean breath' },
    durationMinutes: 4,
    intensity: 'moderate',
    demands: [],
    symptomTags: ['stress', 'lowEnergy'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['breath', 'calm', 'energy'],
    breathPattern: { inhaleSeconds: 5, exhaleSeconds: 5, roundCount: 18 },
    steps: [
      {
        hi: 'सीधी बैठें। ठोड़ी ज़मीन की सीध में रखें।',
        en: 'Sit tall, with your chin level.',
        pauseSeconds: 6,
      },
      {
        hi: 'मुँह खोलकर साँस छोड़ें, जैसे शीशे पर भाप जमा रही हों।',
        en: 'Breathe out through your open mouth, as if misting a mirror.',
        pauseSeconds: 6,
      },
      {
        hi: 'गले को वैसे ही हल्का सिकोड़े रखें और मुँह बंद कर लें।',
        en: 'Keep that slight narrowing in your throat, and close your mouth.',
        pauseSeconds: 8,
      },
      {
        hi: 'नाक से साँस लें और छोड़ें। गले से लहरों जैसी धीमी आवाज़ आएगी।',
        en: 'Breathe in and out through your nose. Your throat makes a soft sound, like waves.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'गला ढीला छोड़ें और सहज साँस लें।',
        en: 'Relax your throat and breathe easily.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      {
        hi: 'ध्यान को साँस पर टिकाता है',
        en: 'Anchors your attention to the breath',
      },
      { hi: 'साँस की चाल को धीमा करता है', en: 'Slows the pace of the breath' },
      {
        hi: 'परंपरा में इसे गरमाहट देने वाला माना गया है',
        en: 'Is thought of as warming in tradition',
      },
    ],
    cautions: [
      {
        hi: 'आवाज़ इतनी ही हो कि बस आपको सुनाई दे। गला खराब हो, तो न करें।',
        en: 'The sound should be just loud enough for you. Leave it out with a sore throat.',
      },
      {
        hi: 'गर्भावस्था, ज़्यादा ब्लड प्रेशर या दिल की तकलीफ़ में इसे बहुत हल्का रखें और साँस न रोकें।',
        en: 'In pregnancy, or with high blood pressure or a heart condition, keep it very light and never hold your breath.',
      },
    ],
  },
  sheetali: {
    id: 'sheetali',
    kind: 'pranayama',
    title: { hi: 'शीतली', en: 'Sheetali' },
    meaning: { hi: 'जीभ से ठंडी साँस', en: 'Cooling breath' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['hotFlashes', 'nausea', 'moodSwings'],
    doshaTags: ['pitta'],
    goalTags: ['cooling', 'calm'],
    seasons: COOLING_SEASONS,
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 5, roundCount: 14 },
    steps: [
      {
        hi: 'सीधी बैठें और हाथ घुटनों पर रखें।',
        en: 'Sit tall, with your hands on your knees.',
        pauseSeconds: 6,
      },
      {
        hi: 'जीभ थोड़ी बाहर निकालें और किनारे मोड़कर नली बनाएँ।',
        en: 'Put your tongue out a little and roll its sides into a tube.',
        pauseSeconds: 4,
      },
      {
        hi: 'इसी नली से धीरे-धीरे साँस खींचें। ठंडक महसूस करें।',
        en: 'Sip the air in slowly through the tube. Feel how cool it is.',
        pauseSeconds: 4,
      },
      {
        hi: 'जीभ अंदर लें, मुँह बंद करें और नाक से साँस छोड़ें।',
        en: 'Draw your tongue in, close your mouth and breathe out through your nose.',
        pauseSeconds: 5,
      },
      {
        hi: 'इसी तरह करती रहें। मुँह सूखे, तो बीच में थूक निगल लें।',
        en: 'Carry on like this. Swallow between breaths if your mouth gets dry.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'अब नाक से सहज साँस लें।',
        en: 'Now breathe easily through your nose.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'गर्मी में ठंडक का एहसास देता है', en: 'Feels cooling when you are hot' },
      { hi: 'चिड़चिड़े मन को ठहरने देता है', en: 'Gives an irritated mind a pause' },
      {
        hi: 'परंपरा में पित्त के लिए अच्छा माना गया है',
        en: 'Is a traditional choice for Pitta',
      },
    ],
    cautions: [
      {
        hi: 'जीभ न मुड़े, तो शीतकारी करें। बहुत लोगों की जीभ नहीं मुड़ती।',
        en: 'Many people cannot roll their tongue. If you cannot, do Sheetkari.',
      },
      {
        hi: 'सर्दी, खाँसी या दमा हो, या हवा ठंडी या धुएँ वाली हो, तो न करें।',
        en: 'Leave it out with a cold, cough or asthma, or when the air is cold or smoky.',
      },
    ],
  },
  sheetkari: {
    id: 'sheetkari',
    kind: 'pranayama',
    title: { hi: 'शीतकारी', en: 'Sheetkari' },
    meaning: { hi: 'दाँतों से ठंडी साँस', en: 'Hissing breath' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['hotFlashes', 'moodSwings', 'headache'],
    doshaTags: ['pitta'],
    goalTags: ['cooling', 'calm'],
    seasons: COOLING_SEASONS,
    breathPattern: { inhaleSeconds: 4, exhaleSeconds: 5, roundCount: 14 },
    steps: [
      {
        hi: 'सीधी बैठें और हाथ घुटनों पर रखें।',
        en: 'Sit tall, with your hands on your knees.',
        pauseSeconds: 6,
      },
      {
        hi: 'दाँत हल्के से मिलाएँ और होंठ मुस्कान की तरह खोलें।',
        en: 'Bring your teeth lightly together and part your lips as in a smile.',
        pauseSeconds: 4,
      },
      {
        hi: 'दाँतों के बीच से साँस खींचें। हल्की-सी आवाज़ आएगी।',
        en: 'Draw the air in between your teeth. It makes a soft hiss.',
        pauseSeconds: 4,
      },
      {
        hi: 'होंठ बंद करें और नाक से साँस छोड़ें।',
        en: 'Close your lips and breathe out through your nose.',
        pauseSeconds: 5,
      },
      {
        hi: 'इसी तरह करती रहें। जबड़े को कसें नहीं।',
        en: 'Carry on like this, without clenching your jaw.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'चेहरा ढीला छोड़ें और सहज साँस लें।',
        en: 'Relax your face and breathe easily.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'मुँह और मन को ठंडक देता है', en: 'Feels cool and refreshing' },
      { hi: 'गरम दोपहर के लिए अच्छा है', en: 'Is welcome on a hot afternoon' },
      { hi: 'इसमें जीभ मोड़ने की ज़रूरत नहीं', en: 'Needs no rolling of the tongue' },
    ],
    cautions: [
      {
        hi: 'दाँतों में ठंडा लगता हो, तो शीतली करें।',
        en: 'If your teeth are sensitive to cold, do Sheetali.',
      },
      {
        hi: 'सर्दी, खाँसी या दमा हो, या हवा ठंडी या धुएँ वाली हो, तो न करें।',
        en: 'Leave it out with a cold, cough or asthma, or when the air is cold or smoky.',
      },
    ],
  },
  chandraBhedana: {
    id: 'chandraBhedana',
    kind: 'pranayama',
    title: { hi: 'चंद्र भेदन', en: 'Chandra Bhedana' },
    meaning: { hi: 'बाईं नासिका से साँस', en: 'Moon breath' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'hotFlashes', 'stress'],
    doshaTags: ['pitta'],
    goalTags: ['sleep', 'cooling', 'rest'],
    seasons: COOLING_SEASONS,
    breathPattern: {
      inhaleSeconds: 4,
      exhaleSeconds: 6,
      roundCount: 13,
      inhaleNostrils: ['left'],
    },
    steps: [
      {
        hi: 'सीधी बैठें। दायाँ हाथ नाक के पास लाएँ।',
        en: 'Sit tall and bring your right hand to your nose.',
        pauseSeconds: 6,
      },
      {
        hi: 'अँगूठे से दाईं नासिका बंद करें। बाईं से साँस लें।',
        en: 'Close your right nostril with your thumb. Breathe in through the left.',
        pauseSeconds: 4,
      },
      {
        hi: 'अनामिका से बाईं नासिका बंद करें। दाईं से साँस छोड़ें।',
        en: 'Close the left with your ring finger. Breathe out through the right.',
        pauseSeconds: 6,
      },
      {
        hi: 'हर बार बाईं से लें और दाईं से छोड़ें।',
        en: 'Each time, breathe in on the left and out on the right.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ नीचे लाएँ और सहज साँस लें।',
        en: 'Lower your hand and breathe easily.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'शाम को मन धीमा करता है', en: 'Slows you down in the evening' },
      {
        hi: 'परंपरा में इसे ठंडक देने वाला माना गया है',
        en: 'Is thought of as cooling in tradition',
      },
      {
        hi: 'गरम रातों में सोने से पहले अच्छा लगता है',
        en: 'Feels good before bed on warm nights',
      },
    ],
    cautions: [
      {
        hi: 'ब्लड प्रेशर कम रहता हो, सर्दी हो या मन बहुत बुझा हो, तो अनुलोम विलोम चुनें।',
        en: 'With low blood pressure, a cold or a very low mood, choose Anulom Vilom.',
      },
      {
        hi: 'इसे और सूर्य भेदन को एक ही बैठक में न करें।',
        en: 'Do not do this and Surya Bhedana in one sitting.',
      },
    ],
  },
  suryaBhedana: {
    id: 'suryaBhedana',
    kind: 'pranayama',
    title: { hi: 'सूर्य भेदन', en: 'Surya Bhedana' },
    meaning: { hi: 'दाईं नासिका से साँस', en: 'Sun breath' },
    durationMinutes: 3,
    intensity: 'moderate',
    demands: ['heatingBreath'],
    symptomTags: ['lowEnergy', 'bloating'],
    doshaTags: ['kapha', 'vata'],
    goalTags: ['energy', 'circulation'],
    seasons: HEATING_SEASONS,
    breathPattern: {
      inhaleSeconds: 4,
      exhaleSeconds: 5,
      roundCount: 14,
      inhaleNostrils: ['right'],
    },
    steps: [
      {
        hi: 'सीधी बैठें। दायाँ हाथ नाक के पास लाएँ।',
        en: 'Sit tall and bring your right hand to your nose.',
        pauseSeconds: 6,
      },
      {
        hi: 'अनामिका से बाईं नासिका बंद करें। दाईं से साँस लें।',
        en: 'Close your left nostril with your ring finger. Breathe in through the right.',
        pauseSeconds: 4,
      },
      {
        hi: 'अँगूठे से दाईं नासिका बंद करें। बाईं से साँस छोड़ें।',
        en: 'Close the right with your thumb. Breathe out through the left.',
        pauseSeconds: 5,
      },
      {
        hi: 'हर बार दाईं से लें और बाईं से छोड़ें।',
        en: 'Each time, breathe in on the right and out on the left.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ नीचे लाएँ और सहज साँस लें।',
        en: 'Lower your hand and breathe easily.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'सुस्त सुबह में फुर्ती लाता है', en: 'Brightens a slow morning' },
      {
        hi: 'परंपरा में इसे गरमाहट देने वाला माना गया है',
        en: 'Is thought of as warming in tradition',
      },
      { hi: 'सर्दियों के लिए अच्छा है', en: 'Suits the winter months' },
    ],
    cautions: [
      {
        hi: 'बुखार, एसिडिटी या अचानक गर्मी लगने की शिकायत हो, तो न करें।',
        en: 'Leave it out with fever, acidity or hot flushes.',
      },
      { hi: 'सोने से पहले न करें।', en: 'Do not do it near bedtime.' },
    ],
  },
  nadiShodhana: {
    id: 'nadiShodhana',
    kind: 'pranayama',
    title: { hi: 'नाड़ी शोधन', en: 'Nadi Shodhana' },
    meaning: {
      hi: 'ठहराव के साथ बारी-बारी साँस',
      en: 'Alternate nostrils with a hold',
    },
    durationMinutes: 5,
    intensity: 'vigorous',
    demands: ['breathRetention'],
    symptomTags: ['stress', 'moodSwings', 'irregularPeriods'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['calm', 'breath'],
    breathPattern: {
      inhaleSeconds: 4,
      holdSeconds: 4,
      exhaleSeconds: 6,
      roundCount: 8,
      inhaleNostrils: ['left', 'right'],
    },
    steps: [
      {
        hi: 'सीधी बैठें। दाएँ अँगूठे से दाईं नासिका बंद करें।',
        en: 'Sit tall. Close your right nostril with your right thumb.',
        pauseSeconds: 6,
      },
      {
        hi: 'बाईं से साँस लें। दोनों नासिकाएँ बंद करके चार तक रुकें।',
        en: 'Breathe in through the left. Close both nostrils and hold for a count of four.',
        pauseSeconds: 8,
      },
      {
        hi: 'दाईं नासिका खोलें और धीरे-धीरे साँस छोड़ें।',
        en: 'Open the right and breathe out slowly.',
        pauseSeconds: 6,
      },
      {
        hi: 'दाईं से लें, चार तक रुकें और बाईं से छोड़ें। यह एक राउंड हुआ।',
        en: 'Breathe in on the right, hold for four and breathe out on the left. That is one round.',
        pauseSeconds: 14,
      },
      {
        hi: 'बाईं ओर से शुरू करके इसी तरह करती रहें। चेहरा ढीला रहे।',
        en: 'Carry on like this, starting on the left. Keep your face soft.',
        pauseSeconds: 2,
        isPaced: true,
      },
      {
        hi: 'हाथ नीचे लाएँ और सहज साँस लें।',
        en: 'Lower your hand and breathe easily.',
        pauseSeconds: 10,
      },
    ],
    benefits: [
      { hi: 'एकाग्रता को गहरा करता है', en: 'Deepens concentration' },
      {
        hi: 'साँस पर धीरज और पकड़ सिखाता है',
        en: 'Teaches patience and control of the breath',
      },
      {
        hi: 'अनुलोम विलोम के बाद का अगला कदम है',
        en: 'Is the next step after Anulom Vilom',
      },
    ],
    cautions: [
      {
        hi: 'पहले कुछ हफ़्ते अनुलोम विलोम करें, फिर इसे शुरू करें।',
        en: 'Practise Anulom Vilom for a few weeks first.',
      },
      {
        hi: 'रोकने में घबराहट हो या सिर भारी लगे, तो तुरंत साँस छोड़ दें।',
        en: 'If holding makes you anxious or your head feels heavy, breathe out at once.',
      },
    ],
  },
  kapalbhati: {
    id: 'kapalbhati',
    kind: 'pranayama',
    title: { hi: 'कपालभाति', en: 'Kapalbhati' },
    meaning: { hi: 'झटके से साँस छोड़ना', en: 'Quick, sharp out-breaths' },
    durationMinutes: 3,
    intensity: 'vigorous',
    demands: ['forcefulBreathing', 'abdominalPressure'],
    symptomTags: ['lowEnergy', 'bloating'],
    doshaTags: ['kapha'],
    goalTags: ['energy'],
    seasons: HEATING_SEASONS,
    steps: [
      {
        hi: 'खाली पेट, सीधी बैठें। हाथ घुटनों पर रखें और एक गहरी साँस लें।',
        en: 'On an empty stomach, sit tall with your hands on your knees. Take one deep breath.',
        pauseSeconds: 8,
      },
      {
        hi: 'पेट को अंदर खींचते हुए नाक से झटके से साँस छोड़ें।',
        en: 'Pull your belly in and send a quick, sharp breath out through your nose.',
        pauseSeconds: 4,
      },
      {
        hi: 'पेट ढीला छोड़ें, साँस अपने आप आएगी। आराम से बीस बार करें।',
        en: 'Let your belly go, and the breath comes in by itself. Do this twenty times, without hurry.',
        pauseSeconds: 22,
      },
      {
        hi: 'रुकें और सामान्य साँस लें।',
        en: 'Stop and breathe normally.',
        pauseSeconds: 35,
      },
      {
        hi: 'ठीक लग रहा हो, तो बीस बार और करें।',
        en: 'If you feel well, do twenty more.',
        pauseSeconds: 22,
      },
      {
        hi: 'अब आँखें बंद करके शांत बैठें। साँस को सहज होने दें।',
        en: 'Now close your eyes and sit still. Let your breath settle.',
        pauseSeconds: 40,
      },
    ],
    benefits: [
      { hi: 'सुबह की सुस्ती उड़ाता है', en: 'Shakes off morning dullness' },
      {
        hi: 'पेट की मांसपेशियों से काम लेता है',
        en: 'Works the muscles of the belly',
      },
      {
        hi: 'परंपरा में कफ के लिए अच्छा माना गया है',
        en: 'Is a traditional choice for Kapha',
      },
    ],
    cautions: [
      {
        hi: 'चक्कर, दर्द या घबराहट हो, तो तुरंत रुक जाएँ।',
        en: 'Stop at once if you feel dizzy, in pain or anxious.',
      },
      {
        hi: 'हर्निया, अल्सर, दमा या काला मोतिया हो, या खाँसने पर पेशाब निकल जाता हो, तो न करें।',
        en: 'Leave it out with a hernia, an ulcer, asthma or glaucoma, or if you leak urine when you cough.',
      },
    ],
  },
  bhastrika: {
    id: 'bhastrika',
    kind: 'pranayama',
    title: { hi: 'भस्त्रिका', en: 'Bhastrika' },
    meaning: { hi: 'धौंकनी जैसी साँस', en: 'Bellows breath' },
    durationMinutes: 3,
    intensity: 'vigorous',
    demands: ['forcefulBreathing', 'abdominalPressure'],
    symptomTags: ['lowEnergy'],
    doshaTags: ['kapha'],
    goalTags: ['energy', 'circulation'],
    seasons: HEATING_SEASONS,
    steps: [
      {
        hi: 'खाली पेट, सीधी बैठें। मुट्ठियाँ बाँधकर कंधों के पास रखें।',
        en: 'On an empty stomach, sit tall. Make fists beside your shoulders.',
        pauseSeconds: 7,
      },
      {
        hi: 'नाक से ज़ोर से साँस लेते हुए हाथ ऊपर उठाएँ और मुट्ठियाँ खोलें।',
        en: 'Breathe in strongly through your nose as you raise your arms and open your hands.',
        pauseSeconds: 3,
      },
      {
        hi: 'ज़ोर से साँस छोड़ते हुए मुट्ठियाँ कंधों तक लाएँ। ऐसा दस बार करें।',
        en: 'Breathe out strongly as you pull your fists back to your shoulders. Do this ten times.',
        pauseSeconds: 24,
      },
      {
        hi: 'हाथ जाँघों पर रखें और सामान्य साँस लें।',
        en: 'Rest your hands on your thighs and breathe normally.',
        pauseSeconds: 35,
      },
      {
        hi: 'ठीक लग रहा हो, तो दस बार और करें।',
        en: 'If you feel well, do ten more.',
        pauseSeconds: 24,
      },
      {
        hi: 'अब आँखें बंद करके शांत बैठें। शरीर की गरमाहट महसूस करें।',
        en: 'Now close your eyes and sit still. Feel the warmth in your body.',
        pauseSeconds: 40,
      },
    ],
    benefits: [
      { hi: 'शरीर में गरमाहट और फुर्ती लाता है', en: 'Leaves you warm and awake' },
      { hi: 'साँस की मांसपेशियों से काम लेता है', en: 'Works the breathing muscles' },
      { hi: 'ठंडी सुबह के लिए अच्छा है', en: 'Suits a cold morning' },
    ],
    cautions: [
      {
        hi: 'चक्कर, झनझनाहट या घबराहट हो, तो तुरंत रुक जाएँ।',
        en: 'Stop at once if you feel dizzy, tingly or anxious.',
      },
      {
        hi: 'बुखार, तेज़ गर्मी, हर्निया, दमा या काला मोतिया में न करें।',
        en: 'Leave it out in hot weather, or with fever, a hernia, asthma or glaucoma.',
      },
    ],
  },
} satisfies Record<string, LibraryItem>;
