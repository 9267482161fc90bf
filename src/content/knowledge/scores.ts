import type { KnowledgeEntry } from './types';

export const SCORE_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'scores',
    title: { en: 'What your scores mean', hi: 'आपके स्कोर का मतलब' },
    answer: {
      en: 'Each of the six scores compares today with your own usual, from 0 to 100. Seventy and above is usual for you, 50 to 69 a little off, and below 50 quite off. A high score means "like your normal", not "healthy", and one low day is rarely a worry. Tap a card to see why.',
      hi: 'छहों स्कोर आज की तुलना आपके अपने सामान्य से करते हैं, 0 से 100 के बीच। 70 या ऊपर यानी रोज़ जैसा, 50 से 69 यानी थोड़ा अलग, और 50 से कम यानी काफ़ी अलग। ऊँचे स्कोर का मतलब "आपके सामान्य जैसा" है, "स्वस्थ" नहीं। एक दिन का कम स्कोर अक्सर चिंता की बात नहीं। वजह देखने के लिए कार्ड छुएँ।',
    },
    doctorAdvice: {
      en: 'If you feel unwell, see a doctor whatever the score says.',
      hi: 'तबीयत ठीक न लगे, तो स्कोर जो भी हो, डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'score',
      'score meaning|calculate|colour|normal|improve|increase',
      'score my calculate|meaning|colour',
      'score app',
      'score low|high',
      'colour score meaning',
    ],
  },
  {
    id: 'baseline',
    title: { en: 'Learning your normal', hi: 'आपका सामान्य स्तर (बेसलाइन)' },
    answer: {
      en: 'The app first learns what is usual for you. That takes 7 days on which you wear the band for at least 12 hours; they need not be in a row. After that it uses your last 28 days and allows for your cycle. Wear it at night too, since most scores come from sleep.',
      hi: 'ऐप पहले यह समझता है कि आपके लिए सामान्य क्या है। इसके लिए ऐसे 7 दिन चाहिए जिनमें आपने बैंड कम से कम 12 घंटे पहना हो, लगातार होना ज़रूरी नहीं। उसके बाद वह पिछले 28 दिनों से तुलना करता है और आपके चक्र का भी ध्यान रखता है। बैंड रात में भी पहनें, क्योंकि ज़्यादातर स्कोर नींद के समय से बनते हैं।',
    },
    patterns: [
      'baseline',
      'baseline score|duration|band|app',
      'score notShowing',
      'score notShowing my|today',
      'score when',
      'score notCome',
      'band score notCome|notShowing',
      'band wear score notCome|notShowing',
      'band new score notCome|notShowing',
      'score before why should',
    ],
  },
  {
    id: 'cardiac-score',
    title: { en: 'The Cardiac score', hi: 'दिल का स्कोर' },
    answer: {
      en: 'It compares your resting pulse, your pulse in sleep and your heartbeat flexibility (HRV) with your own usual. Short sleep, stress, a late meal or feeling unwell can lower it, and rest usually brings it back. It is not a heart test.',
      hi: 'यह आराम के समय की धड़कन, नींद की धड़कन और धड़कन के लचीलेपन (एचआरवी) को आपके अपने सामान्य से मिलाता है। कम नींद, तनाव, देर का खाना या ढीली तबीयत से यह घट सकता है और आराम से अक्सर लौट आता है। यह दिल की जाँच नहीं है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it stays low for a week or you feel unwell.',
      hi: 'यह हफ़्ते भर कम रहे या तबीयत ठीक न लगे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom'],
    patterns: [
      'cardiac',
      'cardiac|heart score',
      'cardiac|heart score calculate|meaning|improve|increase',
      'cardiac|heart score my calculate|meaning|improve|increase',
      'heart|pulse score calculate|meaning',
      'heart healthy score',
      'heart healthy score low|high',
    ],
  },
  {
    id: 'sleep-score',
    title: { en: 'The Sleep score', hi: 'नींद का स्कोर' },
    answer: {
      en: 'It compares four things with your own usual: how long you slept, how much of your time in bed you were asleep, deep sleep and dream sleep. Only getting less than usual lowers it. It appears about an hour after you wake. Regular bedtimes help most.',
      hi: 'यह चार चीज़ों को आपके सामान्य से मिलाता है: आप कितना सोईं, बिस्तर पर बिताए समय में से कितना नींद में बीता, गहरी नींद और सपनों वाली नींद। ये रोज़ से कम हों तभी स्कोर घटता है। यह जागने के लगभग एक घंटे बाद दिखता है। तय समय पर सोना सबसे ज़्यादा मदद करता है।',
    },
    practiceIds: ['bhramari'],
    patterns: [
      'sleep score',
      'sleep score calculate|meaning|improve|increase',
      'sleep score my calculate|meaning|improve|increase',
      'sleep efficiency',
      'sleep band calculate|know',
      'nap sleep score',
      'sleep calculate',
      'sleep score waking|brokenSleep',
      'sleep score hours why',
      'sleep score hours why my',
    ],
  },
  {
    id: 'recovery-score',
    title: { en: 'The Recovery score', hi: 'रिकवरी का स्कोर' },
    answer: {
      en: 'It shows how rested your body is, from your heartbeat flexibility (HRV), resting pulse and hours of sleep, each against your usual. When it is low, go gently, drink water and sleep early. Your plan offers lighter tasks on such days.',
      hi: 'यह बताता है कि शरीर को कितना आराम मिला। इसमें धड़कन का लचीलापन (एचआरवी), आराम की धड़कन और नींद के घंटे आपके सामान्य से मिलाए जाते हैं। यह कम हो तो दिन हल्का रखें, पानी पिएँ और जल्दी सोएँ। ऐसे दिन आपकी योजना में भी हल्के काम मिलते हैं।',
    },
    practiceIds: ['shavasana', 'udarShvasan'],
    patterns: [
      'recovery',
      'recovery score',
      'recovery score calculate|meaning|improve|increase|activity',
      'recovery score my calculate|meaning|improve|increase',
      'recovery activity !postpartum|delivery',
      'recovery calm',
      'recovery low should',
    ],
  },
  {
    id: 'respiratory-score',
    title: { en: 'The Respiratory score', hi: 'साँस का स्कोर' },
    answer: {
      en: 'It compares your blood oxygen and breathing rate during sleep with your own usual. A blocked nose, a cold, high altitude or a loose band can lower it. Not every band measures both; the score uses what yours provides.',
      hi: 'यह नींद के समय खून में ऑक्सीजन और साँस की गति को आपके सामान्य से मिलाता है। बंद नाक, ज़ुकाम, पहाड़ की ऊँचाई या ढीले बैंड से यह घट सकता है। हर बैंड दोनों चीज़ें नहीं नापता, स्कोर उसी से बनता है जो आपका बैंड देता है।',
    },
    doctorAdvice: {
      en: 'If breathing feels hard, get care at once, whatever the score.',
      hi: 'साँस लेने में तकलीफ़ हो, तो स्कोर जो भी हो, तुरंत डॉक्टर के पास जाएँ।',
    },
    practiceIds: ['dirgha'],
    patterns: [
      'respiratory',
      'respiratory|breath score',
      'respiratory|breath score calculate|meaning|improve|increase',
      'respiratory|breath score my calculate|meaning|improve|increase',
      'respiratory score oxygen|breathingRate',
      'respiratory score oxygen|breathingRate my',
      'lungs score',
      'lungs score calculate|meaning',
      'breath score oxygen|breathingRate',
    ],
  },
  {
    id: 'temperature-score',
    title: {
      en: 'Skin temperature and its score',
      hi: 'त्वचा का तापमान और उसका स्कोर',
    },
    answer: {
      en: 'The band reads your skin in sleep, which is cooler than a thermometer reading. The score falls when you are warmer or cooler than your usual. A hot room, a thick blanket or feeling unwell can shift it. The small rise after ovulation is expected and allowed for.',
      hi: 'बैंड नींद में त्वचा का तापमान लेता है, जो थर्मामीटर से कम आता है। आप अपने सामान्य से ज़्यादा गरम या ठंडी हों तो स्कोर घटता है। गरम कमरा, मोटी रज़ाई या ढीली तबीयत इसे बदल सकती है। ओव्यूलेशन के बाद की हल्की बढ़त स्वाभाविक है और ऐप उसका हिसाब रखता है।',
    },
    doctorAdvice: {
      en: 'If you feel feverish, check with a thermometer and see a doctor if it lasts.',
      hi: 'बुखार जैसा लगे तो थर्मामीटर से नापें, और बना रहे तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'temperature',
      'temperature score|skin|body|band|night',
      'temperature score calculate|meaning|improve',
      'temperature score my calculate|meaning|improve',
      'temperature skin|body high|low|normal|band|night',
      'temperature score phase|period|ovulation',
      'temperature score phase period',
      'warmSkin band|score',
      'temperature band fever',
      'heat score',
      'body heat score',
    ],
  },
  {
    id: 'circulatory-score',
    title: { en: 'The Circulatory score', hi: 'रक्त संचार का स्कोर' },
    answer: {
      en: 'It uses blood pressure, blood sugar and stamina (VO2 max), which you can enter yourself without a band. It needs one entry from the last 7 days and at least 3 earlier ones from the last 90. Until then it shows "Not enough data". A very high or low entry gets a notice straight away.',
      hi: 'यह ब्लड प्रेशर, शुगर और दमखम (वीओ2 मैक्स) से बनता है, जिन्हें आप बिना बैंड के खुद दर्ज कर सकती हैं। इसके लिए पिछले 7 दिन की एक रीडिंग और पिछले 90 दिन की कम से कम 3 पुरानी रीडिंग चाहिए। तब तक स्कोर नहीं दिखता। रीडिंग बहुत ज़्यादा या कम हो तो ऐप तुरंत बताता है।',
    },
    patterns: [
      'circulatory',
      'circulatory score',
      'circulatory score calculate|meaning|improve|increase|notShowing',
      'circulatory score my calculate|meaning|improve|increase|notShowing',
      'circulatory notShowing',
      'circulatory score my enough|bloodPressure|bloodSugar',
      'bloodPressure score',
      'bloodPressure score log|calculate',
    ],
  },
  {
    id: 'hrv',
    title: {
      en: 'Heartbeat flexibility (HRV)',
      hi: 'धड़कन का लचीलापन (एचआरवी)',
    },
    answer: {
      en: 'Heartbeat flexibility, or HRV, is the tiny variation in time between heartbeats. Higher than your usual tends to mean that you are rested. It dips with stress, short sleep, illness and before a period. It differs widely between people, so compare only with yourself. Sleep, walks and slow breathing support it.',
      hi: 'धड़कन का लचीलापन, यानी एचआरवी, दो धड़कनों के बीच के समय का बारीक उतार-चढ़ाव है। यह आपके सामान्य से ज़्यादा हो तो अक्सर शरीर आराम में है। तनाव, कम नींद, बीमारी और पीरियड से पहले यह घटता है। यह हर किसी में अलग होता है, इसलिए तुलना सिर्फ़ खुद से करें। नींद, सैर और धीमी साँस इसमें मदद करती हैं।',
    },
    practiceIds: ['samaVritti', 'anulomVilom'],
    patterns: [
      'hrv',
      'hrv low|high|increase|improve|meaning|normal|score|stress|sleep',
      'hrv low|high meaning',
      'hrv pulse',
    ],
  },
  {
    id: 'resting-pulse',
    title: { en: 'Resting heart rate', hi: 'आराम के समय की धड़कन' },
    answer: {
      en: 'At rest, most adults have 60 to 100 beats a minute, and often fewer in sleep. Stress, short sleep, heat, tea and illness raise it. It is also a little higher before a period and in pregnancy. The app alerts you when it stays above your usual for three days.',
      hi: 'आराम के समय ज़्यादातर वयस्कों की धड़कन एक मिनट में 60 से 100 होती है, नींद में अक्सर इससे कम। तनाव, कम नींद, गर्मी, चाय और बीमारी से यह बढ़ती है। पीरियड से पहले और गर्भावस्था में भी थोड़ी तेज़ रहती है। यह तीन दिन आपके सामान्य से ऊपर रहे तो ऐप बताता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it stays over 100 at rest or feels uneven. With chest pain, breathlessness or fainting, call 112.',
      hi: 'आराम में भी 100 से ऊपर रहे या रुक-रुककर चलती लगे तो डॉक्टर को दिखाएँ। साथ में सीने में दर्द, साँस फूलना या बेहोशी हो तो 112 मिलाएँ।',
    },
    practiceIds: ['dirghaRechaka'],
    patterns: [
      'pulse',
      'restingPulse',
      'pulse|restingPulse normal|high|low|meaning|sleep|activity|pregnancy|alert',
      'pulse|restingPulse high|low|normal sleep|night|alert',
    ],
  },
  {
    id: 'blood-oxygen',
    title: { en: 'Blood oxygen (SpO2)', hi: 'खून में ऑक्सीजन' },
    answer: {
      en: 'SpO2 is how much oxygen your blood is carrying; 95 to 100 percent is usual. A loose band, cold hands or lying on your arm can give a falsely low value. The app alerts you if it stays below 92 for ten minutes. Confirm with a finger oximeter.',
      hi: 'यह बताता है कि आपके खून में कितनी ऑक्सीजन है। 95 से 100 प्रतिशत सामान्य है। ढीले बैंड, ठंडे हाथ या बाँह दबने से यह गलती से कम दिख सकती है। यह दस मिनट तक 92 से नीचे रहे तो ऐप बताता है। उँगली वाले ऑक्सीमीटर से दोबारा नाप लें।',
    },
    doctorAdvice: {
      en: 'See a doctor if it is below 92 on a recheck. Call 112 if you are breathless or it is below 88.',
      hi: 'दोबारा नापने पर भी 92 से कम आए तो डॉक्टर को दिखाएँ। साँस फूले या यह 88 से कम हो तो 112 मिलाएँ।',
    },
    patterns: [
      'oxygen',
      'oxygen blood|normal|low|sleep|band|meaning',
      'oxygen blood normal|low',
    ],
  },
  {
    id: 'breathing-rate',
    title: { en: 'Breathing rate', hi: 'साँस की गति' },
    answer: {
      en: 'Most adults take 12 to 20 breaths a minute at rest. In sleep your own rate is very steady, so a rise of even one or two breaths can reflect a cold, a hot room or the days before a period.',
      hi: 'आराम के समय ज़्यादातर वयस्क एक मिनट में 12 से 20 बार साँस लेते हैं। नींद में आपकी अपनी गति बहुत स्थिर रहती है, इसलिए एक-दो साँस की बढ़त भी ज़ुकाम, गरम कमरे या पीरियड से पहले के दिनों की वजह से हो सकती है।',
    },
    doctorAdvice: {
      en: 'See a doctor the same day if it stays over 24 at rest. If breathing is hard, call 112.',
      hi: 'आराम में भी यह 24 से ऊपर रहे तो उसी दिन डॉक्टर को दिखाएँ। साँस लेना मुश्किल हो तो 112 मिलाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'breathingRate',
      'breathingRate normal|sleep',
      'breath normal|amount',
    ],
  },
  {
    id: 'vo2-max',
    title: { en: 'Stamina (VO2 max)', hi: 'दमखम (वीओ2 मैक्स)' },
    answer: {
      en: 'VO2 max estimates how well your body uses oxygen in hard exercise. It improves slowly with regular brisk walking or cycling. If you have a figure from a test or a watch, you can enter it for your Circulatory score. It is optional.',
      hi: 'वीओ2 मैक्स से अंदाज़ा लगता है कि कड़ी मेहनत में आपका शरीर ऑक्सीजन का कितना अच्छा इस्तेमाल करता है। नियमित तेज़ चलने या साइकिल से यह धीरे-धीरे बढ़ता है। किसी जाँच या घड़ी से यह आँकड़ा मिला हो तो रक्त संचार के स्कोर के लिए दर्ज कर सकती हैं। यह ज़रूरी नहीं है।',
    },
    patterns: ['vo2max'],
  },
  {
    id: 'alerts',
    title: { en: 'Alerts and notifications', hi: 'अलर्ट और नोटिफ़िकेशन' },
    answer: {
      en: 'You get an alert only for a real change: resting pulse raised for three days, poor sleep on two of three nights, oxygen below 92 for ten minutes, or several readings shifting together. Normal cycle changes are allowed for. An alert is not a diagnosis. You can switch notifications off in Settings.',
      hi: 'अलर्ट सिर्फ़ असली बदलाव पर आता है: धड़कन तीन दिन बढ़ी रहे, तीन में से दो रात नींद कम हो, ऑक्सीजन दस मिनट 92 से नीचे रहे, या कई रीडिंग एक साथ बदलें। चक्र के सामान्य बदलावों पर अलर्ट नहीं आता। अलर्ट किसी बीमारी की पहचान नहीं है। नोटिफ़िकेशन सेटिंग में बंद कर सकती हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor if you feel unwell or the change lasts a week.',
      hi: 'तबीयत ठीक न लगे या बदलाव हफ़्ते भर रहे, तो डॉक्टर को दिखाएँ।',
    },
    patterns: ['alert', 'alert app|band|stop|meaning|why|period|when|notCome'],
  },
];
