import type { manual as source } from '../en/manual';
import type { Translation } from '../translation';

export const manual: Translation<typeof source> = {
  title: 'आपकी रीडिंग',
  subtitle: 'घर की मशीन या क्लिनिक से',
  add: 'रीडिंग जोड़ें',
  history: 'पिछली रीडिंग',
  empty: {
    title: 'अभी कोई रीडिंग नहीं',
    message:
      'ऊपर से कोई एक चुनें। एक ही तरह की तीन रीडिंग के बाद हर नई रीडिंग आपकी पिछली रीडिंग से मिलाई जाएगी।',
  },
  kinds: {
    bloodPressure: 'ब्लड प्रेशर',
    glucoseFasting: 'शुगर, खाली पेट',
    glucoseAfterMeal: 'शुगर, खाने के बाद',
    rhr: 'आराम की धड़कन',
    spo2: 'खून में ऑक्सीजन',
    respRate: 'साँस की गति',
    vo2max: 'दमखम (VO2 max)',
  },
  units: {
    bloodPressure: 'mmHg',
    glucoseFasting: 'mg/dL',
    glucoseAfterMeal: 'mg/dL',
    rhr: 'प्रति मिनट',
    spo2: '%',
    respRate: 'प्रति मिनट',
    vo2max: 'mL/kg/min',
  },
  instructions: {
    bloodPressure: 'पहले 5 मिनट शांत बैठें, और बाँह को दिल की ऊँचाई पर टिकाकर नापें।',
    glucoseFasting: '8 घंटे तक पानी के सिवा कुछ न लेने के बाद नापी गई शुगर।',
    glucoseAfterMeal: 'खाना शुरू करने के करीब 2 घंटे बाद नापी गई शुगर।',
    rhr: '5 मिनट बैठें, फिर कलाई पर पूरे एक मिनट धड़कन गिनें।',
    spo2: 'गरम और बिना नेल पॉलिश वाली उँगली पर ऑक्सीमीटर लगाएँ।',
    respRate: 'आराम में गिनें कि एक मिनट में सीना कितनी बार उठता है।',
    vo2max: 'फ़िटनेस टेस्ट या फ़िटनेस घड़ी से देखकर लिखें।',
  },
  fields: {
    value: 'रीडिंग',
    systolic: 'ऊपर वाला अंक',
    diastolic: 'नीचे वाला अंक',
  },
  errors: {
    missing: 'कृपया रीडिंग लिखें।',
    notANumber: 'कृपया सिर्फ़ अंक लिखें, इकाई नहीं।',
    outOfRange:
      'यहाँ {{min}} से {{max}} तक ही लिख सकती हैं। संख्या फिर देख लें। मशीन सच में यही दिखा रही हो तो अभी डॉक्टर से बात करें।',
    fitnessOutOfRange: 'यहाँ {{min}} से {{max}} तक ही लिख सकती हैं। संख्या फिर देख लें।',
    glucoseUnit: 'यह mmol/L में लगती है। इसे 18 से गुणा करके लिखें।',
    notBelowSystolic: 'नीचे वाला अंक ऊपर वाले से छोटा होना चाहिए।',
  },
  saved: 'रीडिंग सेव हो गई।',
  deleteLabel: '{{reading}} हटाएँ',
  deleteTitle: 'यह रीडिंग हटाएँ?',
  deleteMessage: '{{reading}} हट जाएगी और स्कोर इसके बिना दोबारा बनेंगे।',
};
