import type { SymptomCatalogue } from '../../domain/advice/selectAdvice';

/** For a day on which she logs a symptom and no reading stands out. */
export const SYMPTOM_ADVICE: SymptomCatalogue = {
  poorSleep: {
    title: {
      en: 'After a poor sleep',
      hi: 'नींद पूरी नहीं हुई?',
    },
    goal: 'sleep',
    action: {
      en: 'You noted poor sleep. Keep today simple, and have no tea in the six hours before bed.',
      hi: 'आपने खराब नींद दर्ज की है। आज काम हल्का रखें और सोने से छह घंटे पहले से चाय न लें।',
    },
  },
  lowEnergy: {
    title: {
      en: 'Go easy today',
      hi: 'आज खुद पर नरमी रखें',
    },
    goal: 'rest',
    action: {
      en: 'You noted low energy. Eat on time, and lie down for 15 minutes if you can.',
      hi: 'आपने थकान दर्ज की है। समय पर खाएँ और हो सके तो 15 मिनट लेट लें।',
    },
  },
  cramps: {
    title: {
      en: 'Warmth for your cramps',
      hi: 'ऐंठन में सिकाई करें',
    },
    goal: 'periodComfort',
    action: {
      en: 'Hold a warm bottle to your lower belly for 15 minutes. If the pain is severe, see a doctor.',
      hi: 'पेट के निचले हिस्से पर 15 मिनट गरम पानी की बोतल रखें। दर्द बहुत तेज़ हो तो डॉक्टर को दिखाएँ।',
    },
  },
  stress: {
    title: {
      en: 'Take five quiet minutes',
      hi: 'पाँच मिनट सुकून के',
    },
    goal: 'calm',
    action: {
      en: 'You noted stress. Sit somewhere quiet, and let each breath out be longer than the breath in.',
      hi: 'आपने तनाव दर्ज किया है। किसी शांत जगह बैठें और साँस लेने से ज़्यादा देर तक छोड़ें।',
    },
  },
  moodSwings: {
    title: {
      en: 'Be kind to yourself',
      hi: 'खुद से प्यार से पेश आएँ',
    },
    goal: 'calm',
    action: {
      en: 'Moods pass. Eat on time, and tell someone you trust how you feel.',
      hi: 'मन का मौसम बदलता रहता है। समय पर खाएँ और किसी अपने को बताएँ कि कैसा लग रहा है।',
    },
  },
  bloating: {
    title: {
      en: 'Give your stomach a rest',
      hi: 'पेट को आराम दें',
    },
    goal: 'rest',
    action: {
      en: 'For bloating, eat smaller meals slowly, and leave out fizzy drinks today.',
      hi: 'पेट फूल रहा हो तो थोड़ा-थोड़ा, चबाकर खाएँ और आज कोल्ड ड्रिंक न लें।',
    },
  },
  headache: {
    title: {
      en: 'Rest your head',
      hi: 'सिर को आराम दें',
    },
    goal: 'calm',
    action: {
      en: 'Drink water and rest away from screens. A sudden or very bad headache needs a doctor now.',
      hi: 'पानी पिएँ और फ़ोन-टीवी से दूर आराम करें। सिरदर्द अचानक या बहुत तेज़ हो तो अभी डॉक्टर को दिखाएँ।',
    },
  },
  backPain: {
    title: {
      en: 'Spare your back',
      hi: 'कमर को बचाकर रखें',
    },
    goal: 'rest',
    action: {
      en: 'Lift nothing heavy today, change position often, and try a warm bottle on your back.',
      hi: 'आज भारी सामान न उठाएँ, देर तक एक ही तरह न बैठें और कमर की सिकाई करें।',
    },
  },
  nausea: {
    title: {
      en: 'Keep food plain',
      hi: 'आज खाना सादा रखें',
    },
    goal: 'calm',
    action: {
      en: 'For nausea, take small sips and small, plain meals. If nothing stays down, see a doctor.',
      hi: 'जी मिचलाए तो घूँट-घूँट पानी पिएँ और थोड़ा सादा खाना लें। कुछ भी पेट में न टिके तो डॉक्टर को दिखाएँ।',
    },
  },
  hotFlashes: {
    title: {
      en: 'Keep cool water close',
      hi: 'ठंडा पानी पास रखें',
    },
    goal: 'breath',
    action: {
      en: 'When a flush starts, sip cool water and breathe out slowly. Go easy on chilli and tea.',
      hi: 'अचानक गर्मी लगे तो ठंडा पानी पिएँ और धीरे-धीरे साँस छोड़ें। मिर्च और चाय कम रखें।',
    },
  },
};
