import type { KnowledgeEntry } from './types';

export const DIGESTION_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'digestion',
    title: { en: 'Supporting digestion', hi: 'पाचन कैसे ठीक रखें' },
    answer: {
      en: 'Eat at regular times, sitting down and chewing well, and stop a little before you are full. Keep lunch the main meal and dinner light and early. A ten-minute stroll afterwards helps. Ayurveda calls digestive strength agni and favours warm, freshly cooked food for it.',
      hi: 'तय समय पर, बैठकर और अच्छी तरह चबाकर खाएँ, और पेट पूरा भरने से थोड़ा पहले रुक जाएँ। दोपहर का खाना मुख्य रखें, रात का हल्का और जल्दी। खाने के बाद दस मिनट टहलें। आयुर्वेद पाचन शक्ति को अग्नि कहता है और उसके लिए गरम, ताज़ा खाना अच्छा मानता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if trouble lasts two weeks, or you lose weight without trying.',
      hi: 'तकलीफ़ दो हफ़्ते रहे या बिना कोशिश वज़न घटे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['vajrasana', 'udarShvasan'],
    patterns: [
      'digestion',
      'digestion food|activity|dosha',
      'stomach',
      'stomach food',
    ],
    stageVariants: { pregnant: 'pregnancy-digestion' },
  },
  {
    id: 'acidity',
    title: { en: 'Acidity and heartburn', hi: 'एसिडिटी और खट्टी डकार' },
    answer: {
      en: 'Long gaps, large late meals, fried or very spicy food and tea on an empty stomach are the usual causes. Eat smaller meals on time and stay upright for two or three hours afterwards. Raising the head of the bed and lying on your left side can help at night.',
      hi: 'देर तक भूखे रहना, देर रात भारी खाना, तला या बहुत तीखा खाना और खाली पेट चाय इसकी आम वजहें हैं। थोड़ा-थोड़ा और समय पर खाएँ, और खाने के बाद दो-तीन घंटे न लेटें। रात में सिरहाना ऊँचा रखने और बाईं करवट सोने से आराम मिल सकता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it comes most days or swallowing is hard. With chest pressure, sweating or black stools, call 112.',
      hi: 'यह लगभग रोज़ हो या निगलने में दिक्कत हो तो डॉक्टर को दिखाएँ। सीने में दबाव, पसीना या काला मल हो तो 112 मिलाएँ।',
    },
    practiceIds: ['sheetali', 'vajrasana'],
    patterns: [
      'acidity',
      'acidity food|activity|tea|bloating|digestion',
      'stomach burning',
      'stomach burning food',
      'emptyStomach burning',
      'food after burning',
      'food burning !urine|eye|leg',
    ],
    stageVariants: { pregnant: 'pregnancy-digestion' },
  },
  {
    id: 'constipation',
    title: { en: 'Constipation', hi: 'कब्ज़' },
    answer: {
      en: 'Water, fibre and movement work together. Start the day with warm water, eat vegetables, whole grains and fruit such as guava, and walk daily. Go at the same unhurried time each morning, and never hold the urge. Avoid making a habit of churan or laxatives.',
      hi: 'पानी, रेशा और चलना-फिरना, तीनों साथ काम करते हैं। दिन गुनगुने पानी से शुरू करें, सब्ज़ियाँ, साबुत अनाज और अमरूद जैसे फल खाएँ और रोज़ टहलें। हर सुबह एक ही समय बिना जल्दबाज़ी शौच जाएँ और हाजत न रोकें। चूरन या जुलाब की आदत न डालें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts over two weeks, or there is blood, pain or weight loss.',
      hi: 'कब्ज़ दो हफ़्ते से ज़्यादा रहे, खून आए, दर्द हो या वज़न घटे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['pavanamuktasana', 'udarShvasan'],
    patterns: [
      'constipation',
      'constipation food|activity|water|bloating|digestion',
      'toilet not',
    ],
    stageVariants: { pregnant: 'pregnancy-digestion' },
  },
  {
    id: 'bloating',
    title: { en: 'Gas and bloating', hi: 'गैस और पेट फूलना' },
    answer: {
      en: 'Eating fast, fizzy drinks, constipation and the days before a period all bring gas. Eat slowly, soak rajma and chana overnight and cook them soft, and stroll after meals. Notice which foods trouble you rather than giving up many at once.',
      hi: 'जल्दी-जल्दी खाने, कोल्ड ड्रिंक, कब्ज़ और पीरियड से पहले के दिनों में गैस बनती है। धीरे खाएँ, राजमा-छोले रात भर भिगोकर अच्छी तरह गलाएँ और खाने के बाद टहलें। एक साथ बहुत कुछ छोड़ने की जगह देखें कि किस चीज़ से तकलीफ़ होती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if you are bloated on most days for three weeks, or have pain or weight loss.',
      hi: 'तीन हफ़्ते तक लगभग रोज़ पेट फूले, दर्द हो या वज़न घटे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['pavanamuktasana', 'vajrasana', 'udarShvasan'],
    patterns: [
      'bloating',
      'bloating food|activity|stomach|digestion',
      'stomach swelling|heavy',
      'stomach swelling|heavy food',
      'bloating stomach food|activity',
    ],
    stageVariants: { pregnant: 'pregnancy-digestion' },
  },
  {
    id: 'loose-motions',
    title: { en: 'Loose motions', hi: 'दस्त' },
    answer: {
      en: 'The main thing is to replace lost water. Sip ORS, made as the packet says, or rice water or coconut water after each motion. Keep eating light food such as khichdi and banana. Wash your hands with soap and drink boiled water.',
      hi: 'सबसे ज़रूरी है शरीर में पानी की कमी न होने देना। हर दस्त के बाद पैकेट पर लिखे तरीके से बना ओआरएस, चावल का माँड़ या नारियल पानी पिएँ। खिचड़ी और केले जैसा हल्का खाना खाती रहें। हाथ साबुन से धोएँ और पानी उबालकर पिएँ।',
    },
    doctorAdvice: {
      en: 'See a doctor after two days, or the same day with blood, fever or little urine, or if you are pregnant.',
      hi: 'दो दिन में आराम न हो तो डॉक्टर को दिखाएँ। खून, बुखार हो, पेशाब कम हो या आप गर्भवती हों, तो उसी दिन जाएँ।',
    },
    patterns: ['diarrhoea', 'diarrhoea food|water|nausea'],
  },
  {
    id: 'nausea',
    title: { en: 'Feeling sick', hi: 'जी मिचलाना' },
    answer: {
      en: 'Acidity, an empty stomach, travel, a stomach bug or early pregnancy can all make you feel sick. Sit upright in fresh air, take small sips of water and eat a little plain food. Keep away from oily food and strong smells until it passes.',
      hi: 'एसिडिटी, खाली पेट, सफ़र, पेट का इन्फ़ेक्शन या गर्भ की शुरुआत, इन सबसे जी मिचला सकता है। खुली हवा में सीधी बैठें, घूँट-घूँट पानी पिएँ और थोड़ा सादा खाना खाएँ। ठीक होने तक तले खाने और तेज़ गंध से दूर रहें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts over two days, and the same day if you cannot keep water down.',
      hi: 'यह दो दिन से ज़्यादा रहे तो डॉक्टर को दिखाएँ। पानी भी न रुके तो उसी दिन जाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: ['nausea', 'nausea food|travel'],
    stageVariants: { pregnant: 'pregnancy-nausea' },
  },
  {
    id: 'stomach-ache',
    title: { en: 'A mild stomach ache', hi: 'पेट में हल्का दर्द' },
    answer: {
      en: 'A mild ache often comes from gas, constipation, a heavy meal or an approaching period. Rest, sip warm water and eat lightly. Note where it hurts and when it comes, since that helps a doctor. Avoid taking painkillers on your own.',
      hi: 'हल्का पेट दर्द अक्सर गैस, कब्ज़, भारी खाने या पीरियड पास होने से होता है। आराम करें, गुनगुना पानी पिएँ और हल्का खाएँ। ध्यान दें कि दर्द कहाँ और कब होता है, इससे डॉक्टर को मदद मिलती है। अपने मन से दर्द की दवा न लें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it keeps returning, and at once if it is strong, comes with fever or vomiting, or you could be pregnant.',
      hi: 'दर्द बार-बार हो तो डॉक्टर को दिखाएँ। तेज़ हो, साथ में बुखार या उल्टी हो, या आप गर्भवती हो सकती हों, तो तुरंत जाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: ['stomach pain|cramp', 'stomach pain food'],
    stageVariants: { pregnant: 'pregnancy-cramps' },
  },
  {
    id: 'appetite',
    title: { en: 'Poor appetite', hi: 'भूख न लगना' },
    answer: {
      en: 'Heat, stress, constipation and many cups of tea all dull hunger. Keep fixed mealtimes, serve small portions and avoid snacking in between. A short walk before a meal, a squeeze of lemon and eating in company can bring appetite back.',
      hi: 'गर्मी, तनाव, कब्ज़ और बार-बार की चाय से भूख मर जाती है। खाने का समय तय रखें, थोड़ा परोसें और बीच में कुछ-कुछ खाने से बचें। खाने से पहले थोड़ा टहलने, नींबू निचोड़ने और सबके साथ बैठकर खाने से भूख लौट सकती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts two weeks or you are losing weight.',
      hi: 'दो हफ़्ते तक भूख न लगे या वज़न घटे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['vajrasana'],
    patterns: ['hunger', 'hunger not|low|increase', 'hunger not|low food'],
    stageVariants: { pregnant: 'pregnancy-food' },
  },
  {
    id: 'piles',
    title: { en: 'Piles', hi: 'बवासीर' },
    answer: {
      en: 'Piles are swollen veins, common with constipation and after childbirth. Keep stools soft with water, fruit, vegetables and whole grains. Do not strain or sit long on the toilet. Sitting in warm water for ten minutes is soothing.',
      hi: 'बवासीर में मलद्वार की नसें सूज जाती हैं। यह कब्ज़ में और डिलीवरी के बाद आम है। पानी, फल, सब्ज़ी और साबुत अनाज से मल नरम रखें। शौच में ज़ोर न लगाएँ और देर तक न बैठें। दस मिनट गुनगुने पानी में बैठने से आराम मिलता है।',
    },
    doctorAdvice: {
      en: 'Have any bleeding, lump or lasting pain checked by a doctor.',
      hi: 'खून आए, गाँठ हो या दर्द बना रहे, तो डॉक्टर को ज़रूर दिखाएँ।',
    },
    patterns: ['piles', 'piles constipation|food|activity'],
    stageVariants: { pregnant: 'pregnancy-digestion' },
  },
];
