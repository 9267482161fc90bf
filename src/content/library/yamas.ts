import type { LibraryItem } from '../../domain/practice/types';

export const YAMAS = {
  ahimsa: {
    id: 'ahimsa',
    kind: 'yama',
    title: { hi: 'अहिंसा', en: 'Ahimsa' },
    meaning: { hi: 'अपने और सबके लिए नरमी', en: 'Kindness' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['stress', 'moodSwings', 'cramps'],
    doshaTags: ['pitta'],
    goalTags: ['calm'],
    steps: [
      {
        hi: 'अहिंसा का मतलब है किसी को चोट न पहुँचाना। इसमें आप खुद भी शामिल हैं।',
        en: 'Ahimsa means causing no hurt to anyone, and that includes you.',
        pauseSeconds: 8,
      },
      {
        hi: 'एक हाथ दिल पर रखें और तीन धीमी साँसें लें।',
        en: 'Place a hand on your heart and take three slow breaths.',
        pauseSeconds: 15,
      },
      {
        hi: 'याद करें, आज आपने खुद से कौन सी कड़वी बात कही।',
        en: 'Recall something harsh that you said to yourself today.',
        pauseSeconds: 22,
      },
      {
        hi: 'यही बात किसी सहेली से कहनी होती, तो कैसे कहतीं? अब खुद से वैसे ही कहें।',
        en: 'How would you have put it to a friend? Now say it to yourself that way.',
        pauseSeconds: 25,
      },
      {
        hi: 'आज शरीर थके, तो उसे बिना झिझक थोड़ा आराम दें।',
        en: 'When your body tires today, give it a little rest without guilt.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      {
        hi: 'खुद से नरमी सिखाती है',
        en: 'Teaches you to be gentle with yourself',
      },
      {
        hi: 'बोलने से पहले ठहरने की आदत डालती है',
        en: 'Builds a pause before sharp words',
      },
    ],
    cautions: [
      {
        hi: 'अहिंसा का मतलब सहते रहना नहीं है। कोई आपको चोट पहुँचाए, तो महिला हेल्पलाइन 181 पर बात करें।',
        en: 'Ahimsa does not mean putting up with harm. If someone hurts you, call the women’s helpline on 181.',
      },
    ],
  },
  satya: {
    id: 'satya',
    kind: 'yama',
    title: { hi: 'सत्य', en: 'Satya' },
    meaning: { hi: 'प्यार से सच कहना', en: 'Truthfulness' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['stress', 'moodSwings'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['calm'],
    steps: [
      {
        hi: 'सत्य का मतलब है जो जैसा है, उसे वैसा देखना और प्यार से कहना।',
        en: 'Satya means seeing things as they are, and saying so with care.',
        pauseSeconds: 8,
      },
      {
        hi: 'आँखें बंद करें और खुद से पूछें, आज मैं सच में कैसी हूँ?',
        en: 'Close your eyes and ask yourself: how am I, really, today?',
        pauseSeconds: 22,
      },
      {
        hi: 'जो जवाब आए, उसे एक शब्द दें। उसे सही या गलत न ठहराएँ।',
        en: 'Give the answer one word. Do not call it right or wrong.',
        pauseSeconds: 18,
      },
      {
        hi: 'सोचें, कहाँ आप हाँ कह देती हैं, जबकि मन ना कहता है।',
        en: 'Think of where you say yes while your heart says no.',
        pauseSeconds: 22,
      },
      {
        hi: 'आज किसी अपने से अपनी एक ज़रूरत साफ़ शब्दों में कहें।',
        en: 'Today, tell someone close to you one thing you need, in plain words.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'मन का बोझ हल्का करता है', en: 'Lightens what you carry inside' },
      {
        hi: 'रिश्तों में भरोसा बढ़ाता है',
        en: 'Builds trust with the people around you',
      },
    ],
    cautions: [
      {
        hi: 'हर सच हर किसी को बताना ज़रूरी नहीं। वहीं कहें जहाँ आप सुरक्षित हों।',
        en: 'You do not owe every truth to everyone. Speak where you feel safe.',
      },
    ],
  },
  asteya: {
    id: 'asteya',
    kind: 'yama',
    title: { hi: 'अस्तेय', en: 'Asteya' },
    meaning: { hi: 'जो अपना नहीं, उसे न लेना', en: 'Not taking' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['lowEnergy', 'poorSleep'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['rest'],
    steps: [
      {
        hi: 'अस्तेय का मतलब है जो अपना नहीं, उसे न लेना। चाहे चीज़ हो, समय हो या श्रेय।',
        en: 'Asteya means not taking what is not yours, be it a thing, time or credit.',
        pauseSeconds: 8,
      },
      {
        hi: 'सोचें, आज किसकी मेहनत से आपका दिन आसान हुआ।',
        en: 'Think of whose work made your day easier.',
        pauseSeconds: 22,
      },
      {
        hi: 'मन में उन्हें धन्यवाद दें। मौका मिले, तो कह भी दें।',
        en: 'Thank them in your heart, and aloud when you get the chance.',
        pauseSeconds: 15,
      },
      {
        hi: 'अब देखें, कहीं आप अपनी ही नींद या खाने का समय तो नहीं चुरा रहीं।',
        en: 'Now see whether you are stealing from your own sleep or mealtimes.',
        pauseSeconds: 22,
      },
      {
        hi: 'आज उसमें से दस मिनट खुद को लौटा दें।',
        en: 'Give ten of those minutes back to yourself today.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'अपने समय की कद्र सिखाता है', en: 'Teaches you to value your time' },
      {
        hi: 'दूसरों की मेहनत पर ध्यान दिलाता है',
        en: 'Helps you notice what others do for you',
      },
    ],
    cautions: [
      {
        hi: 'मदद माँगना या अपना हक लेना चोरी नहीं है।',
        en: 'Asking for help, or for your fair share, is not taking.',
      },
    ],
  },
  brahmacharya: {
    id: 'brahmacharya',
    kind: 'yama',
    title: { hi: 'ब्रह्मचर्य', en: 'Brahmacharya' },
    meaning: { hi: 'अपनी ऊर्जा सँभालना', en: 'Wise use of energy' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['lowEnergy', 'poorSleep', 'headache'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['rest', 'sleep'],
    steps: [
      {
        hi: 'रोज़ के जीवन में ब्रह्मचर्य का मतलब है अपनी ऊर्जा सोच-समझकर लगाना।',
        en: 'In daily life, Brahmacharya means spending your energy with care.',
        pauseSeconds: 8,
      },
      {
        hi: 'कल का दिन याद करें। किस काम के बाद आपको ताज़गी मिली?',
        en: 'Think back over yesterday. What left you feeling fresh?',
        pauseSeconds: 22,
      },
      {
        hi: 'और किस आदत ने बिना कुछ दिए थका दिया?',
        en: 'And which habit tired you and gave nothing back?',
        pauseSeconds: 22,
      },
      {
        hi: 'उस आदत की एक छोटी सीमा तय करें। जैसे, रात को फ़ोन बिस्तर से दूर रखना।',
        en: 'Set one small limit on that habit, such as keeping the phone away from your bed.',
        pauseSeconds: 18,
      },
      {
        hi: 'बचा हुआ समय उस काम को दें, जो आपको ताज़गी देता है।',
        en: 'Give the time you save to what refreshes you.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      {
        hi: 'ज़रूरी कामों के लिए ऊर्जा बचाता है',
        en: 'Saves energy for what matters',
      },
      { hi: 'दिनचर्या में संतुलन लाता है', en: 'Brings balance to your routine' },
    ],
    cautions: [
      {
        hi: 'यह संतुलन का अभ्यास है, खुशी या रिश्ते छोड़ने का नहीं।',
        en: 'This is about balance, not about giving up pleasure or relationships.',
      },
    ],
  },
  aparigraha: {
    id: 'aparigraha',
    kind: 'yama',
    title: { hi: 'अपरिग्रह', en: 'Aparigraha' },
    meaning: { hi: 'पकड़ ढीली करना', en: 'Letting go' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['stress', 'poorSleep'],
    doshaTags: ['kapha', 'vata'],
    goalTags: ['calm', 'sleep'],
    steps: [
      {
        hi: 'अपरिग्रह का मतलब है उतना ही रखना, जितना ज़रूरी है। घर में भी और मन में भी।',
        en: 'Aparigraha means keeping only what you need, in your home and in your mind.',
        pauseSeconds: 8,
      },
      {
        hi: 'दोनों मुट्ठियाँ हल्के से बाँधें। कोई एक चिंता याद करें, जो आपके बस में नहीं।',
        en: 'Close both fists lightly. Bring to mind one worry that is out of your hands.',
        pauseSeconds: 15,
      },
      {
        hi: 'लंबी साँस छोड़ते हुए मुट्ठियाँ खोल दें। ऐसा तीन बार करें।',
        en: 'Open your hands with a long breath out. Do this three times.',
        pauseSeconds: 22,
      },
      {
        hi: 'अब घर की कोई एक चीज़ सोचें, जो साल भर से काम नहीं आई।',
        en: 'Now think of one thing at home that you have not used for a year.',
        pauseSeconds: 22,
      },
      {
        hi: 'आज उसे किसी ऐसे इंसान के लिए निकाल दें, जिसके काम आए।',
        en: 'Today, set it aside for someone who can use it.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'मन और घर में जगह बनाता है', en: 'Makes room in mind and home' },
      {
        hi: 'चिंता को कुछ देर नीचे रखना सिखाता है',
        en: 'Teaches you to put a worry down for a while',
      },
    ],
    cautions: [
      {
        hi: 'अपनी बचत और ज़रूरत का सामान रखना ठीक है। दुख को छोड़ने में जल्दी न करें।',
        en: 'Keeping your savings and essentials is right. Grief need not be hurried.',
      },
    ],
  },
} satisfies Record<string, LibraryItem>;
