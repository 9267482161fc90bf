import type { KnowledgeEntry } from './types';

export const MIND_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'stress',
    title: { en: 'Easing stress', hi: 'तनाव कैसे कम करें' },
    answer: {
      en: 'Stress is the body getting ready for a challenge; it tires you when it never switches off. Pause and take five slow breaths with a long out-breath. Walk outdoors, do one thing at a time and talk to someone you trust. Ten minutes a day for yourself is not selfish.',
      hi: 'तनाव में शरीर मुश्किल से निपटने को तैयार होता है, पर यह लगातार बना रहे तो थका देता है। ज़रा रुकें और पाँच बार धीमी साँस लेकर लंबी छोड़ें। बाहर टहलें, एक बार में एक काम करें और किसी अपने से मन की बात कहें। रोज़ दस मिनट अपने लिए निकालना स्वार्थ नहीं है।',
    },
    doctorAdvice: {
      en: 'If it affects sleep, appetite or work for two weeks, see a doctor or call Tele-MANAS free on 14416.',
      hi: 'दो हफ़्ते तक नींद, भूख या काम पर असर रहे, तो डॉक्टर से मिलें या टेली-मानस 14416 पर मुफ़्त बात करें।',
    },
    practiceIds: ['anulomVilom', 'bhramari'],
    patterns: [
      'stress',
      'stress activity|meditation|food',
      'mind calm',
      'calm',
      'mind calm activity',
      'stress headache',
      'troubled',
      'stress neck|season',
      'stress breath !activity',
      'troubled breath|neck|mind !activity|pain',
    ],
    stageVariants: { pregnant: 'pregnancy-emotions' },
  },
  {
    id: 'anxiety',
    title: {
      en: 'Calming worry and restlessness',
      hi: 'घबराहट और बेचैनी में क्या करें',
    },
    answer: {
      en: 'When worry rises, sit with your feet on the floor. Breathe in for four counts and out for six, and name five things that you can see. The wave will pass. Less tea and coffee, regular meals and a daily walk make it come less often.',
      hi: 'घबराहट हो तो पैर ज़मीन पर टिकाकर बैठ जाएँ। चार गिनती में साँस लें, छह में छोड़ें, और आसपास दिख रही पाँच चीज़ों के नाम लें। यह लहर उतर जाएगी। चाय-कॉफ़ी कम करने, समय पर खाने और रोज़ टहलने से यह कम होती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it comes most days, or call Tele-MANAS on 14416. With chest pain or breathlessness, call 112.',
      hi: 'यह लगभग रोज़ हो तो डॉक्टर से मिलें या टेली-मानस 14416 पर बात करें। साथ में सीने में दर्द हो या साँस फूले तो 112 मिलाएँ।',
    },
    practiceIds: ['dirghaRechaka', 'bhramari'],
    patterns: [
      'anxiety',
      'anxiety activity|meditation|calm|stress',
      'mind anxiety',
      'fear',
    ],
    stageVariants: {
      pregnant: 'pregnancy-emotions',
      postpartum: 'postpartum-mood',
    },
  },
  {
    id: 'overthinking',
    title: { en: 'When thoughts will not stop', hi: 'जब विचार रुकते ही नहीं' },
    answer: {
      en: 'Fighting thoughts makes them louder. Write them down, and beside each one note a small next step or "not in my hands". Give worry a fixed ten minutes in the day. At other times, bring your attention gently back to the breath or the work in front of you.',
      hi: 'विचारों से लड़ने पर वे और बढ़ते हैं। उन्हें लिख लें, और हर एक के आगे लिखें कि अगला छोटा कदम क्या है, या कि यह आपके हाथ में नहीं। चिंता के लिए दिन में दस मिनट तय कर दें। बाकी समय ध्यान को धीरे से साँस या सामने के काम पर लौटा लाएँ।',
    },
    doctorAdvice: {
      en: 'If thoughts take over your days or nights, talk to a doctor or call Tele-MANAS on 14416.',
      hi: 'विचार दिन-रात हावी रहें, तो डॉक्टर से या टेली-मानस 14416 पर बात करें।',
    },
    practiceIds: ['bhramari', 'anulomVilom'],
    patterns: ['overthinking', 'overthinking mind|calm|stress'],
  },
  {
    id: 'low-mood',
    title: { en: 'Feeling low or lonely', hi: 'उदासी और अकेलापन' },
    answer: {
      en: 'Low days come to everyone, and they are not a weakness. Start very small: bathe, eat something, step into the daylight and call one person you like. Doing a little often comes before feeling better. You do not have to carry this alone.',
      hi: 'उदास दिन सबकी ज़िंदगी में आते हैं, यह कोई कमज़ोरी नहीं है। बहुत छोटे से शुरू करें: नहा लें, कुछ खाएँ, थोड़ी देर धूप में निकलें और किसी अपने को फ़ोन करें। अक्सर कुछ करने के बाद ही मन सँभलता है। आपको यह अकेले नहीं सहना है।',
    },
    doctorAdvice: {
      en: 'If it lasts two weeks, see a doctor or call Tele-MANAS on 14416, free at any hour. Call at once if you feel hopeless.',
      hi: 'यह दो हफ़्ते रहे तो डॉक्टर से मिलें या टेली-मानस 14416 पर किसी भी समय मुफ़्त बात करें। कोई उम्मीद न दिखे तो अभी फ़ोन करें।',
    },
    practiceIds: ['udgeeth', 'tadasana'],
    patterns: [
      'sad',
      'lonely',
      'sad activity|lonely|mind|mood|tired',
      'listless',
    ],
    stageVariants: {
      pregnant: 'pregnancy-emotions',
      postpartum: 'postpartum-mood',
    },
  },
  {
    id: 'anger',
    title: { en: 'Anger and irritability', hi: 'गुस्सा और चिड़चिड़ापन' },
    answer: {
      en: 'A short temper often means that you are tired, hungry or carrying too much, or that a period is near. Step away, sip cool water and take ten slow breaths before you answer. Later, say calmly what you need. Notice when it happens; there is usually a pattern.',
      hi: 'जल्दी गुस्सा आना अक्सर थकान, भूख, ज़्यादा बोझ या पीरियड पास होने का संकेत है। वहाँ से थोड़ा हटें, ठंडा पानी पिएँ और जवाब देने से पहले दस धीमी साँसें लें। बाद में शांति से कहें कि आपको क्या चाहिए। देखें कि ऐसा कब होता है, अक्सर वजह समझ आ जाती है।',
    },
    doctorAdvice: {
      en: 'Talk to a doctor or counsellor if anger feels out of control.',
      hi: 'गुस्सा काबू से बाहर लगे, तो डॉक्टर या काउंसलर से बात करें।',
    },
    practiceIds: ['sheetali', 'chandraBhedana'],
    patterns: ['anger', 'anger activity|calm|meditation|mind'],
    stageVariants: { postpartum: 'postpartum-mood' },
  },
  {
    id: 'mood-swings',
    title: { en: 'Mood swings', hi: 'मूड का बदलते रहना' },
    answer: {
      en: 'Mood moves with sleep, meals, stress and hormones, often most in the days before a period. Eat on time, walk daily and protect your sleep. Log mood swings in the Cycle tab for two or three months; knowing when they come makes them easier to handle.',
      hi: 'नींद, खाने, तनाव और हार्मोन के साथ मूड बदलता है, अक्सर पीरियड से पहले सबसे ज़्यादा। समय पर खाएँ, रोज़ टहलें और नींद पूरी करें। दो-तीन महीने इसे ऐप में लक्षणों के साथ दर्ज करें। पहले से पता हो तो इसे सँभालना आसान होता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if the swings are intense or strain your relationships.',
      hi: 'उतार-चढ़ाव बहुत तेज़ हों या रिश्तों पर असर डालें, तो डॉक्टर से मिलें।',
    },
    practiceIds: ['anulomVilom'],
    patterns: [
      'mood',
      'mood activity|hormone',
      'mood sad|listless irregular|change',
      'mood listless sad',
    ],
    stageVariants: {
      pregnant: 'pregnancy-emotions',
      postpartum: 'postpartum-mood',
      perimenopause: 'menopause-mood',
      menopause: 'menopause-mood',
    },
  },
  {
    id: 'focus',
    title: { en: 'Focus and memory', hi: 'एकाग्रता और याददाश्त' },
    answer: {
      en: 'Attention suffers first when sleep is short or the mind is full. Do one thing for 25 minutes with the phone away, then move about for five. Eat breakfast, drink water and write things down. A few minutes of steady breathing before you begin helps you settle.',
      hi: 'नींद कम हो या मन भरा हो, तो सबसे पहले ध्यान भटकता है। फ़ोन दूर रखकर 25 मिनट एक ही काम करें, फिर पाँच मिनट चलें-फिरें। नाश्ता करें, पानी पिएँ और ज़रूरी बातें लिख लें। काम से पहले कुछ मिनट एक लय में साँस लेने से मन टिकता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if forgetfulness is new, growing or affects daily life.',
      hi: 'भूलना नया हो, बढ़ रहा हो या रोज़ के काम बिगाड़े, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom', 'vrikshasana'],
    patterns: ['focus', 'focus activity|meditation|mind'],
  },
  {
    id: 'meditation',
    title: { en: 'How to meditate', hi: 'ध्यान कैसे करें' },
    answer: {
      en: 'Sit comfortably, on a chair if you like, and close your eyes. Feel the breath at your nostrils without changing it. The mind will wander; noticing that and coming back is the practice. Begin with five minutes at the same time each day.',
      hi: 'आराम से बैठें, चाहें तो कुर्सी पर, और आँखें बंद कर लें। साँस को बदले बिना नाक पर उसका आना-जाना महसूस करें। मन भटकेगा, यह देखकर वापस साँस पर लौट आना ही ध्यान है। रोज़ एक ही समय पाँच मिनट से शुरू करें।',
    },
    practiceIds: ['sukhasana', 'udgeeth'],
    patterns: [
      'meditation',
      'meditation breath|mind|focus|begin|duration|when|pranayama',
      'breath focus',
      'meditation breath focus',
      'meditation listless',
      'meditation mind focus',
    ],
  },
  {
    id: 'habits',
    title: { en: 'Keeping up a healthy habit', hi: 'अच्छी आदत कैसे टिके' },
    answer: {
      en: 'Make it so small that you can do it on your busiest day, and tie it to something you already do, such as five slow breaths while the tea boils. Missing a day undoes nothing; just begin again. Looking after yourself is part of looking after everyone else.',
      hi: 'आदत इतनी छोटी रखें कि सबसे व्यस्त दिन भी हो जाए, और उसे रोज़ के किसी काम से जोड़ दें, जैसे चाय उबलने तक पाँच धीमी साँसें। एक दिन छूटने से कुछ नहीं बिगड़ता, बस फिर शुरू करें। अपना ध्यान रखना भी परिवार का ध्यान रखना है।',
    },
    practiceIds: ['tapas'],
    patterns: ['habit', 'habit activity|routine', 'selfCare'],
  },
];
