import type { LibraryItem } from '../../domain/practice/types';

export const NIYAMAS = {
  shaucha: {
    id: 'shaucha',
    kind: 'niyama',
    title: { hi: 'शौच', en: 'Shaucha' },
    meaning: { hi: 'तन और मन की सफ़ाई', en: 'Cleanliness' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'hotFlashes', 'bloating'],
    doshaTags: ['kapha', 'pitta'],
    goalTags: ['cooling', 'sleep'],
    steps: [
      {
        hi: 'शौच का मतलब है शरीर, जगह और मन को साफ़ रखना।',
        en: 'Shaucha means keeping your body, your space and your mind clear.',
        pauseSeconds: 8,
      },
      {
        hi: 'अपने पास की एक छोटी जगह चुनें और उसे समेट दें।',
        en: 'Choose one small space near you and tidy it.',
        pauseSeconds: 30,
      },
      {
        hi: 'अब बैठें और तीन साँसें लें। हर साँस के साथ दिन की थकान बाहर जाने दें।',
        en: 'Now sit and take three breaths. Let the day’s dust go out with each one.',
        pauseSeconds: 18,
      },
      {
        hi: 'सोचें, क्या देखने या सुनने से मन भारी होता है। आज उससे दूरी रखें।',
        en: 'Think of what you watch or hear that leaves you heavy. Stay away from it today.',
        pauseSeconds: 18,
      },
      {
        hi: 'रात को सोने से पहले हाथ, मुँह और पैर आराम से धोएँ।',
        en: 'Tonight, wash your hands, face and feet slowly before bed.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'हल्कापन और ताज़गी देता है', en: 'Leaves you feeling light and fresh' },
      {
        hi: 'सोने की जगह को सुकून भरा बनाता है',
        en: 'Makes the place you sleep more restful',
      },
    ],
    cautions: [
      {
        hi: 'पीरियड अशुद्धि नहीं है। यह शरीर की सामान्य क्रिया है।',
        en: 'A period is not impurity. It is a normal part of how the body works.',
      },
    ],
  },
  santosha: {
    id: 'santosha',
    kind: 'niyama',
    title: { hi: 'संतोष', en: 'Santosha' },
    meaning: { hi: 'जो है, उसमें सुख', en: 'Contentment' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['moodSwings', 'stress', 'poorSleep'],
    doshaTags: ['pitta', 'vata'],
    goalTags: ['calm', 'sleep'],
    steps: [
      {
        hi: 'संतोष का मतलब है जो आज आपके पास है, उसका सुख लेना।',
        en: 'Santosha means enjoying what you have today.',
        pauseSeconds: 8,
      },
      {
        hi: 'आराम से बैठें और चेहरे को ढीला छोड़ दें।',
        en: 'Sit at ease and let your face soften.',
        pauseSeconds: 12,
      },
      {
        hi: 'आज की तीन छोटी अच्छी बातें याद करें। गरम चाय भी उनमें हो सकती है।',
        en: 'Recall three small good things from today. A hot cup of tea counts.',
        pauseSeconds: 32,
      },
      {
        hi: 'अपने शरीर को किसी एक काम के लिए धन्यवाद दें।',
        en: 'Thank your body for one thing that it did for you.',
        pauseSeconds: 22,
      },
      {
        hi: 'मन में कहें, आज मैंने जितना किया, उतना काफ़ी है।',
        en: 'Say to yourself: what I did today is enough.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'छोटी खुशियों पर ध्यान दिलाता है', en: 'Helps you notice small joys' },
      {
        hi: 'दूसरों से तुलना की आदत घटाता है',
        en: 'Loosens the habit of comparing',
      },
    ],
    cautions: [
      {
        hi: 'खुश दिखना ज़रूरी नहीं। उदासी दो हफ़्ते से ज़्यादा रहे, तो डॉक्टर से या टेली-मानस 14416 पर बात करें।',
        en: 'You need not look happy. If sadness lasts over two weeks, talk to a doctor or call Tele-MANAS on 14416.',
      },
    ],
  },
  tapas: {
    id: 'tapas',
    kind: 'niyama',
    title: { hi: 'तप', en: 'Tapas' },
    meaning: { hi: 'रोज़ का छोटा संकल्प', en: 'Steady effort' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['lowEnergy', 'irregularPeriods'],
    doshaTags: ['kapha'],
    goalTags: ['energy'],
    steps: [
      {
        hi: 'तप का मतलब है किसी अच्छी आदत को रोज़ निभाना, मन न हो तब भी।',
        en: 'Tapas means keeping a good habit every day, even when you do not feel like it.',
        pauseSeconds: 8,
      },
      {
        hi: 'एक ऐसी आदत चुनें, जिसमें पाँच मिनट से कम लगें।',
        en: 'Choose one habit that takes under five minutes.',
        pauseSeconds: 22,
      },
      {
        hi: 'उसे रोज़ के किसी काम से जोड़ दें। जैसे, सुबह की चाय से पहले।',
        en: 'Tie it to something you already do, such as just before your morning tea.',
        pauseSeconds: 22,
      },
      {
        hi: 'आँखें बंद करें और खुद को वह काम करते हुए देखें।',
        en: 'Close your eyes and picture yourself doing it.',
        pauseSeconds: 22,
      },
      {
        hi: 'सात दिन का संकल्प लें। कोई दिन छूट जाए, तो अगले दिन फिर शुरू करें।',
        en: 'Commit to seven days. If you miss one, begin again the next.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'खुद पर भरोसा बढ़ाता है', en: 'Builds trust in yourself' },
      { hi: 'दिनचर्या को नियमित बनाता है', en: 'Makes your routine regular' },
    ],
    cautions: [
      {
        hi: 'तप का मतलब भूखी रहना या दर्द सहना नहीं है। तबीयत ठीक न हो, तो आराम ही तप है।',
        en: 'Tapas does not mean going hungry or bearing pain. When you are unwell, rest is the practice.',
      },
    ],
  },
  svadhyaya: {
    id: 'svadhyaya',
    kind: 'niyama',
    title: { hi: 'स्वाध्याय', en: 'Svadhyaya' },
    meaning: { hi: 'खुद को जानना', en: 'Self-study' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['irregularPeriods', 'moodSwings', 'headache'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['calm'],
    steps: [
      {
        hi: 'स्वाध्याय का मतलब है खुद को ध्यान से पढ़ना, जैसे कोई प्यारी किताब।',
        en: 'Svadhyaya means reading yourself closely, as you would a favourite book.',
        pauseSeconds: 8,
      },
      {
        hi: 'आँखें बंद करें। सिर से पैर तक देखें, कहाँ आराम है और कहाँ जकड़न।',
        en: 'Close your eyes. From head to foot, notice where you are at ease and where you are tight.',
        pauseSeconds: 28,
      },
      {
        hi: 'आज की नींद, भूख और मन को याद करें। क्या इनमें कोई नाता दिखता है?',
        en: 'Think of your sleep, appetite and mood today. Do you see a link between them?',
        pauseSeconds: 22,
      },
      {
        hi: 'जो दिखा, उसे एक पंक्ति में लिख लें।',
        en: 'Write down what you noticed, in one line.',
        pauseSeconds: 22,
      },
      {
        hi: 'आज किसी ऐसी किताब का एक पन्ना पढ़ें, जो आपको राह दिखाती हो।',
        en: 'Today, read one page of a book that guides you.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'अपने शरीर की लय समझाता है', en: 'Shows you your own rhythms' },
      {
        hi: 'डॉक्टर को अपनी बात बताना आसान करता है',
        en: 'Makes it easier to describe things to a doctor',
      },
    ],
    cautions: [
      {
        hi: 'खुद को देखना है, कमियाँ नहीं गिननी। बेचैनी बढ़े, तो आँखें खोलकर रुक जाएँ।',
        en: 'Observe yourself without counting faults. If you grow uneasy, open your eyes and stop.',
      },
    ],
  },
  ishvaraPranidhana: {
    id: 'ishvaraPranidhana',
    kind: 'niyama',
    title: { hi: 'ईश्वर प्रणिधान', en: 'Ishvara Pranidhana' },
    meaning: { hi: 'भरोसे से सौंप देना', en: 'Surrender' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['poorSleep', 'stress'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['sleep', 'rest', 'calm'],
    steps: [
      {
        hi: 'ईश्वर प्रणिधान का मतलब है अपना काम करना और फल को सौंप देना।',
        en: 'Ishvara Pranidhana means doing your part and handing over the result.',
        pauseSeconds: 8,
      },
      {
        hi: 'हाथ जोड़ें या गोद में रखें। तीन धीमी साँसें लें।',
        en: 'Join your palms or rest them in your lap. Take three slow breaths.',
        pauseSeconds: 15,
      },
      {
        hi: 'उसे याद करें जिस पर आपको भरोसा है। ईश्वर, प्रकृति या खुद जीवन।',
        en: 'Bring to mind what you trust: God, nature or life itself.',
        pauseSeconds: 20,
      },
      {
        hi: 'मन में कहें, जो मेरे बस में था, मैंने किया। बाकी मैं सौंपती हूँ।',
        en: 'Say to yourself: I did what was in my hands. The rest I hand over.',
        pauseSeconds: 20,
      },
      {
        hi: 'सिर हल्का-सा झुकाएँ और कुछ पल चुप बैठें।',
        en: 'Bow your head a little and sit quietly for a moment.',
        pauseSeconds: 15,
      },
    ],
    benefits: [
      { hi: 'दिन का बोझ उतारने में मदद करता है', en: 'Helps you set the day down' },
      { hi: 'हर आस्था के साथ किया जा सकता है', en: 'Fits any faith, or none' },
    ],
    cautions: [
      {
        hi: 'सौंपने का मतलब इलाज या मदद छोड़ना नहीं है।',
        en: 'Surrender does not mean giving up treatment or help.',
      },
    ],
  },
} satisfies Record<string, LibraryItem>;
