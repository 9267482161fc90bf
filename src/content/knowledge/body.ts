import type { KnowledgeEntry } from './types';

export const BODY_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'low-energy',
    title: { en: 'Tiredness and low energy', hi: 'थकान और कमज़ोरी' },
    answer: {
      en: 'Short sleep, skipped meals, too little water and doing everything for everyone are the usual causes. Eat breakfast with some protein, include iron-rich food and take a ten-minute walk in daylight. Gentle movement often gives more energy than it takes.',
      hi: 'कम नींद, खाना छोड़ना, कम पानी और सबका सारा काम खुद करना इसकी आम वजहें हैं। प्रोटीन वाला नाश्ता करें, आयरन वाली चीज़ें खाएँ और दिन की रोशनी में दस मिनट टहलें। हल्का चलना-फिरना अक्सर थकाने की जगह फुर्ती देता है।',
    },
    doctorAdvice: {
      en: 'If it lasts over two weeks, ask a doctor about haemoglobin, thyroid, sugar and vitamin tests.',
      hi: 'थकान दो हफ़्ते से ज़्यादा रहे, तो डॉक्टर से हीमोग्लोबिन, थायरॉइड, शुगर और विटामिन की जाँच के बारे में पूछें।',
    },
    practiceIds: ['tadasana', 'dirgha'],
    patterns: [
      'tired',
      'tired food|activity',
      'sleepy',
      'sleep high',
      'tired morning',
      'body heavy',
      'strong body|increase',
    ],
    stageVariants: {
      pregnant: 'pregnancy-tiredness',
      postpartum: 'postpartum-sleep',
    },
  },
  {
    id: 'afternoon-slump',
    title: { en: 'Low energy after meals', hi: 'खाने के बाद सुस्ती' },
    answer: {
      en: 'Energy dips naturally in the early afternoon, and a large meal or a short night deepens the dip. Have a little less rice or roti and more dal and vegetables. Drink water and stroll for ten minutes afterwards. If you can, rest for 20 minutes.',
      hi: 'दोपहर में फुर्ती का थोड़ा घटना स्वाभाविक है, और भारी खाने या कम नींद से सुस्ती बढ़ जाती है। चावल-रोटी थोड़ी कम और दाल-सब्ज़ी ज़्यादा लें। पानी पिएँ और खाने के बाद दस मिनट टहलें। हो सके तो 20 मिनट आराम कर लें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it is strong every day, or comes with much thirst.',
      hi: 'रोज़ बहुत सुस्ती रहे या साथ में बहुत प्यास लगे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['vajrasana', 'dirgha'],
    patterns: [
      'sleepy|tired afternoon',
      'sleepy|tired|sleep food after',
      'sleepy|tired|heavy|sleep afternoon after',
      'sleepy|tired|sleep afternoon food after',
      'heavy food after',
    ],
  },
  {
    id: 'headache',
    title: { en: 'Everyday headaches', hi: 'सिरदर्द' },
    answer: {
      en: 'Thirst, a missed meal, short sleep, screens, stress and the days around a period are common triggers. Drink water, eat something and rest in a dim, quiet room. Loosen your jaw and shoulders. Noting when headaches come helps you find your own triggers.',
      hi: 'प्यास, खाना छूटना, कम नींद, स्क्रीन, तनाव और पीरियड के आसपास के दिन सिरदर्द की आम वजहें हैं। पानी पिएँ, कुछ खाएँ और कम रोशनी वाले शांत कमरे में आराम करें। जबड़ा और कंधे ढीले छोड़ें। दर्द कब होता है, यह लिखने से अपनी वजह पकड़ में आती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if they come often, and the same day in the six weeks after a birth. Call 112 for a sudden, severe one, or one with weakness or changed vision.',
      hi: 'दर्द बार-बार हो तो डॉक्टर को दिखाएँ, और डिलीवरी के छह हफ़्ते के अंदर हो तो उसी दिन। अचानक बहुत तेज़ हो, या साथ में कोई अंग कमज़ोर पड़े या धुँधला दिखे, तो 112 मिलाएँ।',
    },
    practiceIds: ['anulomVilom', 'bhramari'],
    patterns: [
      'headache',
      'head pain|heavy',
      'headache activity|period|stress|food|screen',
      'head pain activity|period|stress|screen',
    ],
    stageVariants: { pregnant: 'pregnancy-headache' },
  },
  {
    id: 'back-pain',
    title: { en: 'Back pain', hi: 'कमर और पीठ का दर्द' },
    answer: {
      en: 'Most back pain eases with gentle movement rather than bed rest. Change position every half hour, sit with support and bend your knees to lift. Warmth and slow stretches help. Avoid deep forward bends while it hurts, and stop anything that sharpens the pain.',
      hi: 'ज़्यादातर कमर दर्द लेटे रहने से नहीं, हल्का चलने-फिरने से ठीक होता है। आधे घंटे से ज़्यादा एक ही तरह न बैठें, टेक लगाकर बैठें और सामान घुटने मोड़कर उठाएँ। सिकाई और धीमे खिंचाव से आराम मिलता है। दर्द रहते गहरा आगे न झुकें, और जिससे दर्द बढ़े वह न करें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts two weeks or runs down a leg, and at once with fever, numbness or loss of bladder control.',
      hi: 'दर्द दो हफ़्ते रहे या पैर में उतरे तो डॉक्टर को दिखाएँ। बुखार या सुन्नपन हो, या पेशाब पर काबू न रहे, तो तुरंत जाएँ।',
    },
    practiceIds: ['marjariasana', 'bhujangasana', 'tadasana'],
    patterns: [
      'back pain|stiff',
      'back pain|stiff activity|posture',
      'back activity',
      'backache',
      'backache activity|posture',
      'back',
    ],
    stageVariants: {
      pregnant: 'pregnancy-back-pain',
      postpartum: 'postpartum-back-pain',
    },
  },
  {
    id: 'neck-shoulders',
    title: {
      en: 'Neck, shoulders and posture',
      hi: 'गर्दन, कंधे और बैठने का तरीका',
    },
    answer: {
      en: 'Long hours bent over a phone, desk or stove tighten the neck, shoulders and chest. Raise the screen to eye level and get up every half hour. Roll your shoulders back, turn your head slowly from side to side and stretch your arms overhead to open the chest.',
      hi: 'फ़ोन, मेज़ या चूल्हे पर देर तक झुके रहने से गर्दन, कंधे और छाती जकड़ जाते हैं। स्क्रीन आँखों की सीध में रखें और हर आधे घंटे में उठें। कंधे पीछे की ओर घुमाएँ, गर्दन धीरे-धीरे दाएँ-बाएँ करें और हाथ ऊपर खींचकर छाती खोलें।',
    },
    doctorAdvice: {
      en: 'See a doctor if pain lasts two weeks or runs down an arm with tingling or weakness.',
      hi: 'दर्द दो हफ़्ते रहे, या झनझनाहट या कमज़ोरी के साथ बाँह में उतरे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['parvatasana', 'marjariasana'],
    patterns: [
      'neck',
      'neck pain|stiff|activity|screen',
      'neck pain|stiff activity|screen|posture|back',
      'posture',
      'posture activity',
      'chest stretch',
    ],
  },
  {
    id: 'joint-pain',
    title: { en: 'Knee and joint pain', hi: 'घुटनों और जोड़ों का दर्द' },
    answer: {
      en: 'Joints like gentle, regular movement. Walk on level ground, strengthen your thighs by straightening each leg while seated, and use warmth for stiffness. While a knee hurts, avoid squatting, kneeling and sitting cross-legged; a chair is fine for yoga.',
      hi: 'जोड़ रोज़ हल्का हिलाने-डुलाने से ठीक रहते हैं। समतल ज़मीन पर टहलें, कुर्सी पर बैठकर एक-एक पैर सीधा करके जाँघें मज़बूत करें, और जकड़न में सिकाई करें। घुटने में दर्द हो तो उकड़ूँ, घुटनों के बल या पालथी मारकर न बैठें। योग कुर्सी पर भी हो सकता है।',
    },
    doctorAdvice: {
      en: 'See a doctor for a swollen, red or hot joint, long morning stiffness, or pain that lasts two weeks.',
      hi: 'जोड़ सूजा, लाल या गरम हो, सुबह देर तक जकड़न रहे, या दर्द दो हफ़्ते चले, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'joint',
      'joint pain|stiff|activity',
      'joint pain|stiff activity|menopause|food|winter',
    ],
  },
  {
    id: 'leg-aches',
    title: { en: 'Aching legs and body', hi: 'पैरों और बदन का दर्द' },
    answer: {
      en: 'Long standing, new exercise and too little water can leave muscles sore or cramped. Stretch your calves, rest with your feet raised and try a warm soak. Wear cushioned footwear, in the kitchen too. Soreness after exercise fades in two or three days.',
      hi: 'देर तक खड़े रहने, नए व्यायाम और कम पानी से मांसपेशियों में दर्द या ऐंठन हो सकती है। पिंडलियाँ खींचें, पैर ऊँचे रखकर आराम करें और गुनगुने पानी में पैर डालें। रसोई में भी नरम चप्पल पहनें। व्यायाम के बाद का दर्द दो-तीन दिन में चला जाता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if aches or swelling last, and at once if one leg is swollen, red and painful.',
      hi: 'दर्द या सूजन बनी रहे तो डॉक्टर को दिखाएँ। एक ही पैर सूजा, लाल और दुखता हो तो तुरंत जाएँ।',
    },
    practiceIds: ['tadasana', 'shavasana'],
    patterns: [
      'leg pain|cramp|swelling|stiff|tired',
      'body pain|stiff|cramp',
      'leg pain|cramp night|activity',
      'body pain|stiff activity',
      'leg',
      'leg heavy',
    ],
    stageVariants: { pregnant: 'pregnancy-swelling' },
  },
  {
    id: 'dizziness',
    title: { en: 'Feeling light-headed', hi: 'हल्के चक्कर आना' },
    answer: {
      en: 'Standing up fast, heat, missed meals, too little water and low haemoglobin can all make you light-headed. Sit or lie down at once, drink water and eat something. Get up in stages, and do not drive or try balancing poses until it passes.',
      hi: 'झटके से उठने, गर्मी, खाना छूटने, कम पानी या खून की कमी से चक्कर आ सकते हैं। तुरंत बैठ या लेट जाएँ, पानी पिएँ और कुछ खाएँ। धीरे-धीरे उठें, और ठीक होने तक गाड़ी न चलाएँ, न संतुलन वाले आसन करें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it repeats. Call 112 for fainting, chest pain, slurred speech or weakness on one side.',
      hi: 'बार-बार हो तो डॉक्टर को दिखाएँ। बेहोशी, सीने में दर्द, बोली लड़खड़ाना या एक तरफ़ कमज़ोरी हो तो 112 मिलाएँ।',
    },
    patterns: ['dizzy', 'dizzy tired'],
    stageVariants: { pregnant: 'pregnancy-tiredness' },
  },
  {
    id: 'hair-fall',
    title: { en: 'Hair fall and hair care', hi: 'बालों का झड़ना और देखभाल' },
    answer: {
      en: 'Losing 50 to 100 hairs a day is normal. More often falls about three months after a birth, fever or stress, and grows back. Eat enough protein and iron, wash regularly, comb gently and avoid tight styles. Oiling softens hair but cannot fix a cause inside the body.',
      hi: 'रोज़ 50 से 100 बाल गिरना सामान्य है। डिलीवरी, बुखार या तनाव के लगभग तीन महीने बाद बाल ज़्यादा झड़ते हैं और फिर उग आते हैं। प्रोटीन और आयरन पूरा लें, बाल नियमित धोएँ, हल्के हाथ से कंघी करें और कसकर न बाँधें। तेल से बाल मुलायम होते हैं, पर अंदर की वजह दूर नहीं होती।',
    },
    doctorAdvice: {
      en: 'See a doctor for bald patches, a widening parting, stubborn dandruff or hair fall with tiredness.',
      hi: 'चकत्तों में बाल उड़ें, माँग चौड़ी हो, रूसी न जाए या साथ में थकान हो, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'hair',
      'hairFall',
      'hair|hairFall food|postpartum|stress|menopause|activity|massage',
      'hair ayurveda|routine',
    ],
  },
  {
    id: 'facial-hair',
    title: { en: 'Unwanted facial hair', hi: 'चेहरे पर अनचाहे बाल' },
    answer: {
      en: 'Some facial hair is normal and runs in families. Threading, waxing or shaving does not make it thicker. Coarse new hair on the chin or chest can be linked to hormones, as in PCOS or after menopause.',
      hi: 'चेहरे पर थोड़े बाल सामान्य हैं और अक्सर खानदानी होते हैं। थ्रेडिंग, वैक्स या शेव से ये मोटे नहीं होते। ठुड्डी या छाती पर नए, मोटे बाल हार्मोन से जुड़े हो सकते हैं, जैसे पीसीओएस में या मेनोपॉज़ के बाद।',
    },
    doctorAdvice: {
      en: 'See a doctor if it grows quickly or comes with irregular periods.',
      hi: 'बाल तेज़ी से बढ़ें या साथ में पीरियड अनियमित हों, तो डॉक्टर को दिखाएँ।',
    },
    patterns: ['face hair', 'unwanted hair', 'unwanted face hair'],
  },
  {
    id: 'acne',
    title: { en: 'Pimples', hi: 'मुँहासे' },
    answer: {
      en: 'Pimples come from oil and hormones, not from dirt, and often flare before a period. Wash gently twice a day, do not squeeze them and keep heavy oils off the face. Lemon, toothpaste and steroid or fairness creams make skin worse.',
      hi: 'मुँहासे गंदगी से नहीं, त्वचा के तेल और हार्मोन से होते हैं, और पीरियड से पहले अक्सर बढ़ते हैं। दिन में दो बार हल्के हाथ से चेहरा धोएँ, इन्हें फोड़ें नहीं और चेहरे पर भारी तेल न लगाएँ। नींबू, टूथपेस्ट और स्टेरॉइड या गोरेपन की क्रीम से त्वचा और बिगड़ती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if they hurt or scar. Some acne medicines are unsafe in pregnancy.',
      hi: 'मुँहासे दुखें या निशान छोड़ें तो डॉक्टर को दिखाएँ। इनकी कुछ दवाएँ गर्भावस्था में सुरक्षित नहीं होतीं।',
    },
    patterns: [
      'acne',
      'acne face|skin|period|food|hormone',
      'acne period before',
    ],
  },
  {
    id: 'skin-care',
    title: { en: 'Caring for your skin', hi: 'त्वचा की देखभाल' },
    answer: {
      en: 'Simple care works best: a mild wash, moisturiser or a little oil on damp skin, and shade or sunscreen. Sleep, water, fruit and vegetables show on the face. Dark patches and stretch marks are common with pregnancy and often fade. Avoid fairness creams; many contain steroids.',
      hi: 'सादी देखभाल सबसे अच्छी है: हल्के साबुन से धोना, नम त्वचा पर मॉइस्चराइज़र या थोड़ा तेल, और धूप से बचाव। नींद, पानी, फल और सब्ज़ियों का असर चेहरे पर दिखता है। गर्भावस्था में झाइयाँ और खिंचाव के निशान आम हैं और अक्सर हल्के पड़ जाते हैं। गोरेपन की क्रीम से बचें, कई में स्टेरॉइड होता है।',
    },
    doctorAdvice: {
      en: 'See a doctor for a lasting rash or a changing mole, and the same day for itchy palms or soles in pregnancy.',
      hi: 'दाने न जाएँ या कोई तिल बदले तो डॉक्टर को दिखाएँ। गर्भावस्था में हथेली-तलवों में खुजली हो तो उसी दिन जाएँ।',
    },
    patterns: [
      'skin',
      'skin dry|food|face|winter|activity|pregnancy|postpartum|itch',
      'skin dry winter',
      'face dry|care',
      'skin routine|care',
      'skin routine ayurveda|care',
      'skin ayurveda',
    ],
  },
  {
    id: 'eye-strain',
    title: { en: 'Tired eyes', hi: 'आँखों की थकान' },
    answer: {
      en: 'We blink less at screens, so eyes get dry and tired. Every 20 minutes, look at something far away for 20 seconds. Lower the brightness and rest your warm palms over closed eyes. Exercises relax the eyes but do not remove the need for glasses.',
      hi: 'स्क्रीन देखते समय पलकें कम झपकती हैं, इसलिए आँखें सूखती और थकती हैं। हर 20 मिनट में 20 सेकंड दूर की किसी चीज़ को देखें। स्क्रीन की चमक कम रखें और बंद आँखों पर गरम हथेलियाँ रखें। व्यायाम से आँखों को आराम मिलता है, पर चश्मा नहीं उतरता।',
    },
    doctorAdvice: {
      en: 'See an eye doctor for pain or redness, and at once for any sudden change in vision.',
      hi: 'दर्द या लाली हो तो आँखों के डॉक्टर को दिखाएँ। अचानक दिखना बदले तो तुरंत जाएँ।',
    },
    patterns: [
      'eye tired|screen|dry|burning|activity|care|pain',
      'eye screen tired|pain|burning|dry',
      'eye tired activity',
    ],
  },
  {
    id: 'thyroid',
    title: { en: 'The thyroid', hi: 'थायरॉइड' },
    answer: {
      en: "This small gland in the neck sets the body's pace. When it is slow you may feel tired and cold and gain weight; when fast, hot and restless. Either can upset periods. Use iodised salt and eat a normal, varied diet. Yoga supports well-being but does not replace treatment.",
      hi: 'गले की यह छोटी ग्रंथि शरीर की रफ़्तार तय करती है। यह धीमी हो तो थकान, ठंड लगना और वज़न बढ़ना हो सकता है, और तेज़ हो तो गर्मी और बेचैनी। दोनों में पीरियड बिगड़ सकते हैं। आयोडीन वाला नमक और सामान्य, संतुलित खाना लें। योग से अच्छा लगता है, पर वह इलाज की जगह नहीं लेता।',
    },
    doctorAdvice: {
      en: 'Only a blood test can tell. Never stop prescribed medicine, and tell your doctor early if you are pregnant.',
      hi: 'इसका पता खून की जाँच से ही चलता है। चल रही दवा खुद बंद न करें, और गर्भ ठहरे तो डॉक्टर को जल्दी बताएँ।',
    },
    practiceIds: ['ujjayi'],
    patterns: [
      'thyroid',
      'thyroid food|activity|weight|weightLoss|period|tired|symptom|hairFall',
      'thyroid period irregular|late',
    ],
  },
  {
    id: 'blood-pressure',
    title: { en: 'Looking after blood pressure', hi: 'ब्लड प्रेशर का ध्यान' },
    answer: {
      en: 'Around 120/80 or a little lower is healthy. High pressure usually has no symptoms, so measure it, seated and rested. Less salt, pickle and papad, a daily walk, sleep and slow breathing all help. With high pressure, avoid kapalbhati, bhastrika and holding the breath.',
      hi: 'लगभग 120/80 या थोड़ा कम बीपी अच्छा माना जाता है। बढ़े बीपी के अक्सर लक्षण नहीं होते, इसलिए आराम से बैठकर नापती रहें। नमक, अचार और पापड़ कम करना, रोज़ टहलना, नींद और धीमी साँस मदद करते हैं। बीपी बढ़ा हो तो कपालभाति, भस्त्रिका और साँस रोकने से बचें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it is repeatedly 140/90 or more; in pregnancy or after a birth, the same day. Get care now if the upper number reaches 180 or the lower 120, or 160 or 110 in pregnancy or after a birth.',
      hi: 'बीपी बार-बार 140/90 या ऊपर आए तो डॉक्टर को दिखाएँ, गर्भावस्था में या डिलीवरी के बाद उसी दिन। ऊपर का 180 या नीचे का 120 हो तो तुरंत जाएँ। गर्भावस्था में और डिलीवरी के बाद यह सीमा 160 या 110 है।',
    },
    practiceIds: ['anulomVilom', 'dirghaRechaka'],
    patterns: [
      'bloodPressure',
      'bloodPressure food|activity|high|normal|stress',
      'bloodPressure high food|activity',
    ],
    stageVariants: { pregnant: 'pregnancy-checkups' },
  },
  {
    id: 'low-blood-pressure',
    title: { en: 'Low blood pressure', hi: 'लो ब्लड प्रेशर' },
    answer: {
      en: 'Many women have naturally low pressure and feel well. If it makes you light-headed, sit or lie down, drink water and measure again. Eat on time, drink more in the heat and stand up slowly.',
      hi: 'कई महिलाओं का बीपी स्वभाव से थोड़ा कम रहता है और उन्हें कोई तकलीफ़ नहीं होती। इससे चक्कर आए तो बैठ या लेट जाएँ, पानी पिएँ और दोबारा नापें। समय पर खाएँ, गर्मी में ज़्यादा पानी पिएँ और धीरे-धीरे खड़ी हों।',
    },
    doctorAdvice: {
      en: 'See a doctor if the upper number stays below 90 or you feel dizzy, above all in pregnancy or on medicines.',
      hi: 'ऊपर का बीपी 90 से कम बना रहे या चक्कर आएँ, तो डॉक्टर को दिखाएँ, खासकर गर्भावस्था में या दवा चल रही हो तब।',
    },
    patterns: [
      'lowBloodPressure',
      'lowBloodPressure food|dizzy|tired|activity',
    ],
  },
  {
    id: 'blood-sugar',
    title: { en: 'Keeping blood sugar steady', hi: 'शुगर का ध्यान' },
    answer: {
      en: 'A fasting value of about 70 to 99 is usual; limits are lower in pregnancy. Eat on time, pair rice or roti with dal and vegetables, choose whole fruit over juice and walk for ten minutes after meals. Habits support treatment and do not replace it.',
      hi: 'खाली पेट शुगर लगभग 70 से 99 सामान्य मानी जाती है, गर्भावस्था में सीमा इससे कम है। समय पर खाएँ, चावल-रोटी के साथ दाल-सब्ज़ी लें, जूस की जगह पूरा फल खाएँ और खाने के बाद दस मिनट टहलें। ये आदतें इलाज का साथ देती हैं, उसकी जगह नहीं लेतीं।',
    },
    doctorAdvice: {
      en: 'See a doctor for fasting values of 100 or more, or much thirst. At 70 or below, take something sweet at once and recheck in 15 minutes. If it stays low, get care now.',
      hi: 'खाली पेट शुगर 100 या ऊपर आए, या बहुत प्यास लगे, तो डॉक्टर को दिखाएँ। 70 या कम हो तो तुरंत कुछ मीठा लें और 15 मिनट बाद फिर नापें। तब भी कम रहे तो तुरंत अस्पताल जाएँ।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'bloodSugar',
      'bloodSugar food|activity|normal|fasting|sweet|high',
      'bloodSugar fasting normal',
      'bloodSugar routine',
    ],
    stageVariants: { pregnant: 'pregnancy-checkups' },
  },
  {
    id: 'heart-health',
    title: { en: 'Keeping your heart healthy', hi: 'दिल की सेहत' },
    answer: {
      en: 'Walk briskly for half an hour on most days, sleep enough and avoid tobacco. Eat more vegetables, dals and whole grains, and less salt, fried food and reused oil. Risk rises after menopause, so know your blood pressure, sugar and cholesterol.',
      hi: 'ज़्यादातर दिन आधा घंटा तेज़ चलें, पूरी नींद लें और तंबाकू से बचें। सब्ज़ी, दाल और साबुत अनाज ज़्यादा खाएँ, और नमक, तला हुआ व बार-बार गरम किया तेल कम। मेनोपॉज़ के बाद खतरा बढ़ता है, इसलिए बीपी, शुगर और कोलेस्ट्रॉल जँचवाती रहें।',
    },
    doctorAdvice: {
      en: 'With a heart condition or in pregnancy, ask a doctor before exercising. For chest pain or breathlessness, call 112.',
      hi: 'दिल की बीमारी या गर्भावस्था में व्यायाम डॉक्टर से पूछकर करें। सीने में दर्द हो या साँस फूले तो 112 मिलाएँ।',
    },
    practiceIds: ['anulomVilom'],
    patterns: [
      'heart healthy|food|activity|care|strong',
      'cholesterol',
      'cholesterol food|activity',
      'heart',
      'circulatory increase|improve|activity',
      'heart healthy food|activity',
    ],
  },
  {
    id: 'cold-cough',
    title: { en: 'Colds and coughs', hi: 'सर्दी-ज़ुकाम और खाँसी' },
    answer: {
      en: 'A cold usually clears in a week to ten days. Rest, drink warm fluids and gargle with warm salt water. Cover coughs and wash your hands. Leave forceful or cooling pranayama until you are well. Take no medicine or kadha on your own, above all in pregnancy.',
      hi: 'ज़ुकाम अक्सर हफ़्ते-दस दिन में ठीक हो जाता है। आराम करें, गरम चीज़ें पिएँ और नमक के गुनगुने पानी से गरारे करें। खाँसते समय मुँह ढकें और हाथ धोती रहें। ठीक होने तक तेज़ या ठंडक देने वाले प्राणायाम न करें। अपने मन से दवा या काढ़ा न लें, खासकर गर्भावस्था में।',
    },
    doctorAdvice: {
      en: 'See a doctor for a cough of two weeks or a fever of three days, and at once if breathing is hard.',
      hi: 'खाँसी दो हफ़्ते या बुखार तीन दिन रहे तो डॉक्टर को दिखाएँ। साँस लेने में तकलीफ़ हो तो तुरंत जाएँ।',
    },
    practiceIds: ['bhramari'],
    patterns: [
      'cold',
      'cough',
      'cold|cough food|activity|winter',
      'cold cough',
    ],
  },
  {
    id: 'fever',
    title: { en: 'Looking after yourself in a fever', hi: 'बुखार में देखभाल' },
    answer: {
      en: 'Rest, drink plenty and eat light food. Skip exercise until you are well. Measure with a thermometer, since the band reads only skin temperature and cannot tell you whether you have a fever or what is causing it.',
      hi: 'आराम करें, खूब पानी पिएँ और हल्का खाना खाएँ। ठीक होने तक व्यायाम न करें। बुखार थर्मामीटर से नापें। बैंड सिर्फ़ त्वचा का तापमान लेता है, वह न बुखार बता सकता है, न उसकी वजह।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts over two days, and the same day if it is high, comes with a rash or stiff neck, or you are pregnant or newly delivered.',
      hi: 'बुखार दो दिन से ज़्यादा रहे तो डॉक्टर को दिखाएँ। तेज़ हो, दाने या गर्दन में अकड़न हो, आप गर्भवती हों या हाल में डिलीवरी हुई हो, तो उसी दिन जाएँ।',
    },
    patterns: ['fever', 'fever food|activity|cold|cough|pregnancy'],
  },
  {
    id: 'immunity',
    title: { en: 'Staying well', hi: 'रोगों से लड़ने की ताकत' },
    answer: {
      en: 'No single food or tonic boosts immunity. Your defences work best with enough sleep, a varied plate with protein and seasonal fruit, daily movement and less stress. Clean water, hand washing and vaccines do the rest.',
      hi: 'कोई एक चीज़ या टॉनिक रोगों से लड़ने की ताकत नहीं बढ़ाता। पूरी नींद, प्रोटीन और मौसमी फलों वाला खाना, रोज़ चलना-फिरना और कम तनाव इसे सबसे अच्छा रखते हैं। साफ़ पानी, हाथ धोना और टीके बाकी बचाव करते हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor if you fall ill very often or take long to recover.',
      hi: 'बार-बार बीमार पड़ें या ठीक होने में बहुत समय लगे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom'],
    patterns: ['immunity', 'immunity food|activity|winter|cold', 'healthy'],
  },
  {
    id: 'cold-hands',
    title: {
      en: 'Cold or tingling hands and feet',
      hi: 'हाथ-पैर ठंडे रहना या झुनझुनी',
    },
    answer: {
      en: 'Sitting long in one position, cold weather and tight footwear can leave hands and feet cold or tingling. Move every half hour, open and close your fists, circle your ankles and keep warm. When it happens often, low haemoglobin, low vitamin B12, the thyroid or sugar may be worth checking.',
      hi: 'देर तक एक ही तरह बैठने, ठंड या कसे जूतों से हाथ-पैर ठंडे हो सकते हैं या उनमें झुनझुनी आ सकती है। हर आधे घंटे में हिलें-डुलें, मुट्ठी खोलें-बंद करें, टखने घुमाएँ और शरीर गरम रखें। ऐसा अक्सर हो तो हीमोग्लोबिन, विटामिन बी12, थायरॉइड या शुगर की जाँच काम आ सकती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it keeps returning. For sudden numbness or weakness on one side, call 112.',
      hi: 'यह बार-बार हो तो डॉक्टर को दिखाएँ। अचानक एक तरफ़ सुन्नपन या कमज़ोरी हो तो 112 मिलाएँ।',
    },
    practiceIds: ['tadasana'],
    patterns: ['tingling', 'tingling leg|winter|night'],
  },
];
