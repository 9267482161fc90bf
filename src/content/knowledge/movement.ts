import type { KnowledgeEntry } from './types';

export const MOVEMENT_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'yoga-basics',
    title: { en: 'Starting yoga', hi: 'योग की शुरुआत' },
    answer: {
      en: 'You need not be flexible or young to begin. Start with ten minutes of easy poses on a firm floor, breathing through the nose. A stretch is fine; pain means stop. With practice, yoga builds strength, balance and calm. The Library has 15 asanas with steps and voice guidance.',
      hi: 'योग शुरू करने के लिए न लचीला होना ज़रूरी है, न कम उम्र। सख्त ज़मीन पर दरी बिछाकर दस मिनट आसान आसनों से शुरू करें और साँस नाक से लें। खिंचाव ठीक है, दर्द हो तो रुक जाएँ। अभ्यास से ताकत, संतुलन और शांति बढ़ती है। ऐप में 15 आसन विधि और आवाज़ के साथ दिए हैं।',
    },
    doctorAdvice: {
      en: 'Ask a doctor first if you are pregnant or have an injury, recent surgery or heart trouble.',
      hi: 'गर्भावस्था, चोट, हाल का ऑपरेशन या दिल की तकलीफ़ हो, तो पहले डॉक्टर से पूछें।',
    },
    practiceIds: ['tadasana', 'sukhasana'],
    patterns: ['yoga', 'yoga begin|benefit|age|safe|avoid'],
    stageVariants: {
      pregnant: 'pregnancy-exercise',
      postpartum: 'postpartum-exercise',
    },
  },
  {
    id: 'practice-timing',
    title: { en: 'When to do yoga and pranayama', hi: 'योग और प्राणायाम कब करें' },
    answer: {
      en: 'Early morning on an empty stomach is traditional, but the best time is one that you can keep. Wait two or three hours after a meal. Do asanas first, then pranayama, then rest; 15 to 30 minutes is plenty. Keep evenings gentle. If pregnant or diabetic, have a light snack first.',
      hi: 'परंपरा में सुबह खाली पेट का समय अच्छा माना गया है, पर सबसे सही समय वही है जो आप रोज़ निभा सकें। खाने के बाद दो-तीन घंटे रुकें। पहले आसन, फिर प्राणायाम, फिर विश्राम करें। 15 से 30 मिनट काफ़ी हैं। शाम को अभ्यास हल्का रखें। गर्भावस्था या शुगर में पहले कुछ हल्का खा लें।',
    },
    practiceIds: ['anulomVilom', 'tadasana'],
    patterns: [
      'yoga|pranayama|exercise when|morning|duration|emptyStomach',
      'yoga|pranayama|exercise food before|after',
      'yoga|pranayama|exercise morning when|emptyStomach',
      'yoga pranayama before|after|when',
      'yoga|pranayama|exercise bath|water before|after',
      'yoga|pranayama|exercise evening',
      'yoga pranayama',
    ],
  },
  {
    id: 'pranayama-basics',
    title: { en: 'Starting pranayama', hi: 'प्राणायाम की शुरुआत' },
    answer: {
      en: 'Pranayama is the practice of guiding the breath, and slow breathing calms both pulse and mind. Sit tall and begin with five minutes of belly breathing or anulom vilom. Never strain, and stop if you feel dizzy. In pregnancy, do not hold the breath or breathe forcefully. The Library teaches 15 techniques.',
      hi: 'प्राणायाम यानी साँस को साधने का अभ्यास। धीमी साँस से धड़कन और मन, दोनों शांत होते हैं। सीधी बैठें और पाँच मिनट पेट से साँस लेने या अनुलोम-विलोम से शुरू करें। ज़ोर न लगाएँ, और चक्कर आए तो रुक जाएँ। गर्भावस्था में न साँस रोकें, न तेज़ साँस लें। ऐप में 15 प्राणायाम सिखाए गए हैं।',
    },
    practiceIds: ['udarShvasan', 'anulomVilom'],
    patterns: [
      'pranayama',
      'pranayama begin|benefit|breath',
      'breath',
      'breath chest|stomach',
    ],
  },
  {
    id: 'pranayama-safety',
    title: {
      en: 'Who should take care with pranayama',
      hi: 'प्राणायाम में सावधानी',
    },
    answer: {
      en: 'Slow, easy breathing suits almost everyone. Avoid kapalbhati and bhastrika in pregnancy, after a birth or surgery, during a period, or with high blood pressure, heart trouble or epilepsy. Do not hold the breath if you are pregnant, under 18 or have those conditions. Stop if you feel dizzy.',
      hi: 'धीमी और सहज साँस लगभग सबके लिए ठीक है। गर्भावस्था, डिलीवरी या ऑपरेशन के बाद, पीरियड में, और हाई बीपी, दिल की बीमारी या मिर्गी में कपालभाति और भस्त्रिका न करें। गर्भावस्था में, 18 से कम उम्र में या इन बीमारियों में साँस न रोकें। चक्कर आए तो रुक जाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'pranayama avoid|safe|dizzy',
      'breathHold',
      'breathHold pranayama',
    ],
  },
  {
    id: 'lung-health',
    title: { en: 'Keeping your lungs healthy', hi: 'फेफड़ों की सेहत' },
    answer: {
      en: 'Brisk walking and slow, full breathing keep the breathing muscles strong. Keep away from tobacco smoke, and air the kitchen while you cook. On polluted days, exercise indoors. With asthma, keep your inhaler at hand and avoid forceful breathing; pranayama does not replace it.',
      hi: 'तेज़ चलने और धीमी, गहरी साँस से साँस की मांसपेशियाँ मज़बूत रहती हैं। तंबाकू के धुएँ से दूर रहें और खाना बनाते समय रसोई हवादार रखें। प्रदूषण वाले दिन व्यायाम घर में करें। दमा हो तो इनहेलर पास रखें और तेज़ साँस वाले अभ्यास न करें। प्राणायाम इलाज की जगह नहीं लेता।',
    },
    doctorAdvice: {
      en: 'See a doctor for wheezing or a cough of two weeks. If breathing is hard, call 112.',
      hi: 'साँस में सीटी बजे या खाँसी दो हफ़्ते रहे तो डॉक्टर को दिखाएँ। साँस लेना मुश्किल हो तो 112 मिलाएँ।',
    },
    practiceIds: ['dirgha'],
    patterns: ['lungs', 'lungs activity|breath'],
  },
  {
    id: 'sun-salutation',
    title: { en: 'Surya namaskar', hi: 'सूर्य नमस्कार' },
    answer: {
      en: 'Surya namaskar links twelve positions with the breath and works the whole body. Learn it from a teacher and begin with two or three slow rounds. Avoid it in pregnancy, soon after a birth or surgery, or with back trouble or high blood pressure. The Library teaches gentler single poses.',
      hi: 'सूर्य नमस्कार में बारह स्थितियाँ साँस के साथ जुड़ती हैं और पूरे शरीर का व्यायाम होता है। इसे किसी शिक्षक से सीखें और दो-तीन धीमे चक्रों से शुरू करें। गर्भावस्था में, डिलीवरी या ऑपरेशन के तुरंत बाद, कमर की तकलीफ़ या हाई बीपी में इसे न करें। ऐप में इससे हल्के, अलग-अलग आसन सिखाए गए हैं।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'sunSalutation',
      'sunSalutation activity|weight|weightLoss',
      'sunGreeting',
      'sunGreeting activity',
    ],
  },
  {
    id: 'other-asanas',
    title: {
      en: 'Poses that are not in the Library',
      hi: 'वे आसन जो ऐप में नहीं हैं',
    },
    answer: {
      en: 'That practice is not in the Library, so it is best learnt from a teacher, especially in pregnancy or with an injury. Headstand, shoulder stand and plough are left out for safety. The Library has 15 asanas with full steps, including gentle stretches for the chest, shoulders, back and hips.',
      hi: 'यह अभ्यास ऐप में नहीं है, इसलिए इसे किसी शिक्षक से सीखना अच्छा रहेगा, खासकर गर्भावस्था या चोट में। शीर्षासन, सर्वांगासन और हलासन सुरक्षा के लिए नहीं रखे गए हैं। ऐप में 15 आसन पूरी विधि के साथ हैं, जिनमें छाती, कंधों, कमर और कूल्हों के हल्के खिंचाव भी हैं।',
    },
    practiceIds: ['parvatasana'],
    patterns: [
      'otherAsana',
      'otherAsana yoga',
      'otherAsana yoga pain|activity',
      'otherAsana activity',
      'otherAsana chest stretch',
    ],
  },
  {
    id: 'yamas-niyamas',
    title: { en: 'The yamas and niyamas', hi: 'यम और नियम' },
    answer: {
      en: "These are yoga's guides for living. The five yamas concern others: non-violence, truth, not taking, moderation and not hoarding. The five niyamas concern yourself: cleanliness, contentment, discipline, self-study and surrender. The Library has a small daily practice for each.",
      hi: 'ये योग के जीवन-सूत्र हैं। पाँच यम दूसरों से व्यवहार के लिए हैं: अहिंसा, सत्य, अस्तेय, ब्रह्मचर्य और अपरिग्रह। पाँच नियम अपने लिए हैं: शौच, संतोष, तप, स्वाध्याय और ईश्वर प्रणिधान। ऐप में हर एक के लिए रोज़ का एक छोटा अभ्यास दिया है।',
    },
    practiceIds: ['ahimsa', 'santosha'],
    patterns: [
      'yama',
      'yama niyama',
      'yama yoga',
      'niyama',
      'niyama yoga',
      'yama niyama yoga',
    ],
  },
  {
    id: 'walking',
    title: { en: 'Walking and daily steps', hi: 'टहलना और रोज़ के कदम' },
    answer: {
      en: 'About 7,000 to 8,000 steps, or a brisk half hour, is a good daily aim, and any increase helps. Add 500 to 1,000 steps at a time. Ten minutes after each meal counts, and so does housework. Walk at a pace where you can talk but not sing.',
      hi: 'रोज़ लगभग 7,000 से 8,000 कदम या आधा घंटा तेज़ चलना अच्छा लक्ष्य है, और थोड़ा बढ़ाना भी फ़ायदा देता है। एक बार में 500 से 1,000 कदम बढ़ाएँ। हर भोजन के बाद के दस मिनट और घर का काम भी गिनती में आते हैं। रफ़्तार इतनी रखें कि बात कर सकें, पर गा न सकें।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'walk',
      'steps',
      'walk steps',
      'walk|steps amount|duration|morning|benefit|when',
      'walk steps amount',
      'walk food after',
      'walk evening',
      'steps food after',
    ],
    stageVariants: { pregnant: 'pregnancy-exercise' },
  },
  {
    id: 'exercise',
    title: { en: 'How much exercise do I need?', hi: 'कितना व्यायाम ज़रूरी है?' },
    answer: {
      en: 'Aim for about 150 minutes a week of anything that quickens your breath, such as walking, cycling or dancing, plus strength work twice a week. Start with ten minutes and build slowly. Gentle daily stretching keeps you supple, and getting up every half hour matters too.',
      hi: 'हफ़्ते में लगभग 150 मिनट ऐसा कुछ करें जिससे साँस थोड़ी तेज़ हो, जैसे चलना, साइकिल या नाचना। साथ में दो दिन ताकत वाले व्यायाम करें। दस मिनट से शुरू करके धीरे-धीरे बढ़ाएँ। रोज़ के हल्के खिंचाव से लचीलापन रहता है, और हर आधे घंटे में उठना भी ज़रूरी है।',
    },
    doctorAdvice: {
      en: 'Ask a doctor first if you are pregnant or have heart trouble. Stop for chest pain or dizziness.',
      hi: 'गर्भावस्था या दिल की तकलीफ़ में पहले डॉक्टर से पूछें। सीने में दर्द हो या चक्कर आए तो रुक जाएँ।',
    },
    practiceIds: ['virabhadrasana', 'tadasana'],
    patterns: [
      'exercise',
      'exercise amount|begin|benefit|age|housework',
      'stretch',
      'stretch exercise|yoga|body|morning',
    ],
    stageVariants: {
      pregnant: 'pregnancy-exercise',
      postpartum: 'postpartum-exercise',
    },
  },
];
