import type { KnowledgeEntry } from './types';

export const SLEEP_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'poor-sleep',
    title: { en: 'Falling asleep more easily', hi: 'अच्छी नींद कैसे आए' },
    answer: {
      en: 'Sleep comes more easily to a body with a rhythm. Wake at the same time daily, get morning light and have your last tea by mid-afternoon. In the last hour, dim the lights and put the phone away. If you lie awake for long, get up, sit quietly and return when you are drowsy.',
      hi: 'शरीर की लय बनी रहे तो नींद आसानी से आती है। रोज़ एक ही समय उठें, सुबह की रोशनी लें और आखिरी चाय दोपहर तक पी लें। सोने से एक घंटा पहले रोशनी धीमी करें और फ़ोन दूर रख दें। देर तक नींद न आए तो उठकर शांति से बैठें, और झपकी आने पर फिर लेटें।',
    },
    doctorAdvice: {
      en: 'See a doctor if poor sleep lasts a month or affects your days.',
      hi: 'महीने भर नींद खराब रहे या दिन के काम पर असर पड़े, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['bhramari', 'dirghaRechaka'],
    patterns: [
      'sleep',
      'insomnia',
      'sleep not|improve|late',
      'insomnia stress|anxiety|food',
      'sleep not stress|anxiety',
      'sleep food',
      'insomnia stress|anxiety hours|night',
      'insomnia tired',
      'overthinking sleep',
      'overthinking insomnia',
      'insomnia mind',
    ],
    stageVariants: {
      pregnant: 'pregnancy-sleep',
      postpartum: 'postpartum-sleep',
    },
  },
  {
    id: 'night-waking',
    title: { en: 'Waking up at night', hi: 'रात में नींद खुलना' },
    answer: {
      en: 'Waking briefly is normal; worry about it is what keeps us awake. Do not check the time or the phone. Breathe out slowly, longer than you breathe in. A cool, dark room, an early dinner and less tea and water late in the evening mean fewer wakings.',
      hi: 'रात में थोड़ी देर को नींद खुलना सामान्य है, अक्सर उसकी चिंता ही जगाए रखती है। घड़ी या फ़ोन न देखें। साँस धीरे-धीरे और लंबी छोड़ें। कमरा ठंडा और अँधेरा रखें, खाना जल्दी खाएँ और देर शाम चाय-पानी कम लें, तो नींद कम टूटेगी।',
    },
    doctorAdvice: {
      en: 'See a doctor if it goes on for a month, or you wake gasping or often need to pass urine.',
      hi: 'यह महीने भर चले, साँस अटकने से नींद खुले या बार-बार पेशाब जाना पड़े, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['dirghaRechaka', 'bhramari'],
    patterns: [
      'brokenSleep',
      'sleep brokenSleep',
      'waking night|often',
      'waking night often',
      'sleep waking night|often',
      'sleep often',
      'insomnia brokenSleep',
      'sleep waking !dinacharya',
      'brokenSleep sleep stop',
    ],
    stageVariants: {
      pregnant: 'pregnancy-sleep',
      postpartum: 'postpartum-sleep',
    },
  },
  {
    id: 'sleep-duration',
    title: { en: 'How much sleep do I need?', hi: 'कितनी नींद ज़रूरी है?' },
    answer: {
      en: 'Most adults need 7 to 9 hours, and teenagers 8 to 10. You are getting enough if you wake fairly fresh and stay alert through the day. Regular timing matters as much as hours, and one short night does no lasting harm.',
      hi: 'ज़्यादातर वयस्कों को 7 से 9 घंटे और किशोरियों को 8 से 10 घंटे की नींद चाहिए। सुबह ताज़गी लगे और दिन भर सुस्ती न रहे, तो नींद पूरी है। घंटों जितना ही ज़रूरी है रोज़ एक समय पर सोना। एक रात कम सोने से कोई बड़ा नुकसान नहीं होता।',
    },
    practiceIds: ['shavasana', 'bhramari'],
    patterns: [
      'sleep hours|amount|enough',
      'sleep hours amount|enough|age',
      'sleep duration should',
      'sleep duration night|healthy',
    ],
  },
  {
    id: 'bedtime-routine',
    title: { en: 'A calming bedtime routine', hi: 'सोने से पहले की दिनचर्या' },
    answer: {
      en: 'Ayurveda favours being in bed by about ten. Finish dinner two or three hours before. Then dim the lights, wash your feet or rub them with a little oil, and have something warm without caffeine if you like. End with five minutes of slow breathing, in the same order each night.',
      hi: 'आयुर्वेद में रात लगभग दस बजे तक सो जाना अच्छा माना गया है। खाना उससे दो-तीन घंटे पहले खा लें। फिर रोशनी धीमी करें, पैर धोएँ या तलवों पर थोड़ा तेल मलें, और चाहें तो चाय-कॉफ़ी के अलावा कुछ गुनगुना पिएँ। आखिर में पाँच मिनट धीमी साँस लें। हर रात यही क्रम रखें।',
    },
    practiceIds: ['bhramari', 'chandraBhedana'],
    patterns: [
      'sleep routine|before|when|massage',
      'sleep before routine|food|milk',
      'night routine',
      'sleep night when',
      'sleep before dinacharya',
      'sleep before hours previous',
      'sleep milk night',
      'calm previous hours',
      'calm night|sleep routine|before',
    ],
  },
  {
    id: 'sleep-practices',
    title: {
      en: 'Yoga and pranayama for sleep',
      hi: 'नींद के लिए योग और प्राणायाम',
    },
    answer: {
      en: 'Choose slow, quiet practices at night. A few minutes of bhramari or long out-breaths tell the body that it is time to rest. Then lie comfortably, on your side if you are pregnant, and relax each part in turn, as in yoga nidra. Keep kapalbhati and hard exercise away from bedtime.',
      hi: 'रात में धीमे और शांत अभ्यास चुनें। कुछ मिनट भ्रामरी या लंबी साँस छोड़ने से शरीर को आराम का संकेत मिलता है। फिर आराम से लेटें, गर्भवती हों तो करवट पर, और योग निद्रा की तरह एक-एक अंग ढीला छोड़ें। सोने के समय कपालभाति या कड़ा व्यायाम न करें।',
    },
    practiceIds: ['bhramari', 'dirghaRechaka'],
    patterns: [
      'sleep|insomnia activity|meditation',
      'sleep|insomnia activity|meditation before|not|improve',
      'night pranayama|yoga',
      'yogaNidra',
      'sleep|insomnia breath',
      'insomnia sleep pranayama|yoga',
      'insomnia pranayama|yoga|meditation',
    ],
  },
  {
    id: 'sleep-stages',
    title: {
      en: 'Deep, light and REM sleep',
      hi: 'गहरी, हल्की और सपनों वाली नींद',
    },
    answer: {
      en: 'Sleep moves in rounds of about 90 minutes. Deep sleep, mostly early in the night, restores the body. REM, or dream sleep, helps memory and mood. Light sleep makes up about half. A band only estimates these, so watch the trend. Regular hours and daytime activity support all three.',
      hi: 'नींद लगभग 90 मिनट के चक्रों में चलती है। गहरी नींद ज़्यादातर रात के पहले हिस्से में आती है और शरीर की मरम्मत करती है। सपनों वाली नींद याददाश्त और मन के लिए ज़रूरी है। लगभग आधी नींद हल्की होती है। बैंड इनका सिर्फ़ अंदाज़ा लगाता है, इसलिए कई दिनों का रुझान देखें। तय समय पर सोना और दिन में सक्रिय रहना तीनों में मदद करता है।',
    },
    practiceIds: ['bhramari'],
    patterns: [
      'sleepStage',
      'sleepStage sleep|increase|low|improve',
      'sleepStage sleep low|increase|score',
      'sleepStage dream',
    ],
  },
  {
    id: 'naps',
    title: { en: 'Sleeping in the daytime', hi: 'दिन में सोना' },
    answer: {
      en: 'A nap of about 20 minutes, before three in the afternoon, refreshes without spoiling the night. Longer naps can leave you heavy. Ayurveda discourages day sleep except in summer, in illness or when you are exhausted. In pregnancy or with a new baby, rest whenever you can.',
      hi: 'दोपहर तीन बजे से पहले लगभग 20 मिनट की झपकी ताज़गी देती है और रात की नींद नहीं बिगाड़ती। ज़्यादा सोने से भारीपन आ सकता है। आयुर्वेद गर्मी, बीमारी या बहुत थकान को छोड़कर दिन में सोने से मना करता है। गर्भावस्था में या छोटे बच्चे के साथ जब मौका मिले, आराम करें।',
    },
    practiceIds: ['shavasana', 'udarShvasan'],
    patterns: [
      'nap',
      'nap sleep',
      'sleep afternoon',
      'nap afternoon',
      'nap sleep afternoon',
    ],
  },
  {
    id: 'screens-and-sleep',
    title: { en: 'Phones and sleep', hi: 'फ़ोन और नींद' },
    answer: {
      en: 'A bright screen and endless scrolling keep the mind alert and push sleep later. Put the phone away 30 to 60 minutes before bed and charge it out of reach. Fill the gap with something quiet: a book, soft music, prayer or slow breathing.',
      hi: 'स्क्रीन की रोशनी और लगातार कुछ देखते रहने से दिमाग जागा रहता है और नींद टलती जाती है। सोने से 30 से 60 मिनट पहले फ़ोन रख दें और उसे बिस्तर से दूर चार्ज करें। उस समय कुछ शांत करें, जैसे किताब, धीमा संगीत, प्रार्थना या धीमी साँस।',
    },
    practiceIds: ['bhramari'],
    patterns: [
      'screen sleep|insomnia|night',
      'screen sleep night|before|not',
      'screen sleep before night',
      'screen sleep late',
    ],
  },
  {
    id: 'night-shifts',
    title: {
      en: 'Sleep and meals on night shifts',
      hi: 'नाइट शिफ़्ट में नींद और खाना',
    },
    answer: {
      en: 'Keep one fixed block of sleep after each shift, in a dark, cool room, and ask the family to protect it. Eat your main meal before the shift, and carry fruit, roasted chana or khichdi for the night. Have tea only early in the shift. The app counts daytime sleep too; set your own sleep and wake times in your profile.',
      hi: 'हर शिफ़्ट के बाद एक तय समय पर, अँधेरे और ठंडे कमरे में सोएँ, और घरवालों से कहें कि उस समय न जगाएँ। भरपेट खाना शिफ़्ट से पहले खाएँ, और रात के लिए फल, भुना चना या खिचड़ी साथ रखें। चाय शिफ़्ट की शुरुआत में ही पिएँ। ऐप दिन की नींद भी गिनता है। प्रोफ़ाइल में अपने सोने-जागने का समय डाल दें।',
    },
    practiceIds: ['dirghaRechaka'],
    patterns: [
      'nightShift',
      'nightShift sleep|insomnia|routine|tired|food',
      'nightShift sleep not|routine|score|afternoon',
    ],
  },
  {
    id: 'snoring',
    title: { en: 'Snoring', hi: 'खर्राटे' },
    answer: {
      en: 'Snoring comes from a narrowed airway in sleep. A blocked nose, lying on the back, extra weight and alcohol make it louder, and it often increases in pregnancy and after menopause. Sleeping on your side with the head a little raised can help.',
      hi: 'नींद में साँस का रास्ता सँकरा होने से खर्राटे आते हैं। बंद नाक, पीठ के बल सोने, ज़्यादा वज़न और शराब से ये बढ़ते हैं। गर्भावस्था में और मेनोपॉज़ के बाद भी ये ज़्यादा होते हैं। करवट लेकर और सिर थोड़ा ऊँचा रखकर सोने से मदद मिल सकती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if your breathing pauses in sleep, you are very sleepy by day, or snoring begins in pregnancy.',
      hi: 'नींद में साँस रुकती हो, दिन में बहुत नींद आए, या खर्राटे गर्भावस्था में शुरू हुए हों, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['bhramari'],
    patterns: ['snoring', 'snoring sleep'],
  },
  {
    id: 'dreams',
    title: { en: 'Restless dreams', hi: 'बुरे सपने' },
    answer: {
      en: 'Everyone dreams, and we remember more when sleep is broken. Stress, a late heavy meal and upsetting shows can make dreams vivid. Wind down gently and write your worries on paper before bed. If a dream wakes you, breathe slowly until you settle.',
      hi: 'सपने सबको आते हैं, और नींद टूटे तो ज़्यादा याद रहते हैं। तनाव, देर रात का भारी खाना और परेशान करने वाली चीज़ें देखने से बुरे सपने बढ़ सकते हैं। सोने से पहले मन शांत करें और चिंताएँ कागज़ पर लिख दें। सपने से नींद खुले तो धीमी साँस लें।',
    },
    doctorAdvice: {
      en: 'Talk to a doctor if nightmares keep returning or began after a frightening event.',
      hi: 'डरावने सपने बार-बार आएँ या किसी हादसे के बाद शुरू हुए हों, तो डॉक्टर से बात करें।',
    },
    practiceIds: ['bhramari'],
    patterns: ['dream', 'dream sleep'],
  },
  {
    id: 'morning-tiredness',
    title: { en: 'Waking up fresh', hi: 'सुबह ताज़गी से उठना' },
    answer: {
      en: 'A fresh morning begins the night before. Move bedtime earlier by 15 minutes at a time and keep one waking time, holidays too. On waking, open the curtains, drink water and stretch. Some grogginess in the first half hour is normal.',
      hi: 'सुबह की ताज़गी पिछली रात से तय होती है। सोने का समय 15-15 मिनट करके पहले लाएँ और छुट्टी के दिन भी एक ही समय उठें। उठते ही पर्दे खोलें, पानी पिएँ और अंगड़ाई लें। पहले आधे घंटे थोड़ी सुस्ती रहना सामान्य है।',
    },
    doctorAdvice: {
      en: 'If you wake tired for weeks despite enough sleep, ask a doctor about your haemoglobin and thyroid.',
      hi: 'पूरी नींद के बाद भी हफ़्तों थकान रहे, तो डॉक्टर से हीमोग्लोबिन और थायरॉइड की जाँच के बारे में पूछें।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'waking morning',
      'waking morning tired|sleepy|early|not|sleep',
      'waking tired|early',
      'sleep tired',
      'sleep tired morning|hours',
      'waking when',
      'waking',
      'morning tired|sleepy sleep|waking',
      'morning sleepy',
      'sleep waking sleepy|tired',
      'sleep waking sleepy|tired hours',
      'sleep morning body',
    ],
    stageVariants: {
      pregnant: 'pregnancy-tiredness',
      postpartum: 'postpartum-sleep',
    },
  },
  {
    id: 'sleep-position',
    title: { en: 'A comfortable sleeping position', hi: 'सोने की सही करवट' },
    answer: {
      en: 'The best position is one in which you wake without aches. Lying on the side suits most people, and the left side can ease acidity. Choose a pillow that keeps your neck level. Sleeping on the belly strains the neck. In later pregnancy, always go to sleep on your side.',
      hi: 'सबसे अच्छी करवट वही है जिसमें सोकर उठने पर दर्द न हो। करवट पर सोना ज़्यादातर लोगों को माफ़िक आता है, और बाईं करवट से एसिडिटी में आराम मिल सकता है। तकिया ऐसा लें कि गर्दन सीधी रहे। पेट के बल सोने से गर्दन पर ज़ोर पड़ता है। गर्भावस्था के आखिरी महीनों में हमेशा करवट पर ही सोएँ।',
    },
    practiceIds: ['bhramari'],
    patterns: ['sleep posture', 'sleep pillow', 'pillow'],
    stageVariants: { pregnant: 'pregnancy-sleep' },
  },
];
