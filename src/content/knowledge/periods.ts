import type { KnowledgeEntry } from './types';

export const PERIOD_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'period-basics',
    title: {
      en: 'What is a normal period cycle?',
      hi: 'सामान्य माहवारी कैसी होती है?',
    },
    answer: {
      en: 'A cycle runs from the first day of one period to the first day of the next. For most women that is 21 to 35 days, with 3 to 7 days of bleeding. A few days of difference from month to month is normal. Log your periods in the Cycle tab to learn your own rhythm.',
      hi: 'एक पीरियड के पहले दिन से अगले पीरियड के पहले दिन तक एक चक्र होता है। ज़्यादातर महिलाओं में यह 21 से 35 दिन का होता है और पीरियड 3 से 7 दिन चलता है। हर महीने कुछ दिन आगे-पीछे होना सामान्य है। अपने पीरियड ऐप में दर्ज करती रहें, आपको अपनी लय समझ आने लगेगी।',
    },
    doctorAdvice: {
      en: 'See a doctor if a period lasts more than 8 days, or none comes for 3 months.',
      hi: 'पीरियड 8 दिन से ज़्यादा चले या 3 महीने तक न आए, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['baddhaKonasana', 'udarShvasan'],
    patterns: [
      'period',
      'period normal|duration|gap|meaning',
      'period normal duration|gap',
      'period gap duration',
    ],
  },
  {
    id: 'period-cramps',
    title: { en: 'Easing period cramps', hi: 'पीरियड के दर्द में आराम' },
    answer: {
      en: 'Cramps come as the womb tightens to shed its lining, and usually ease in a day or two. A warm water bottle on the lower belly or back, warm drinks, a slow walk and gentle stretches all help. Rest when your body asks for it.',
      hi: 'पीरियड में बच्चेदानी सिकुड़ती है, इसी से दर्द और ऐंठन होती है। यह अक्सर एक-दो दिन में कम हो जाती है। पेट के निचले हिस्से या कमर पर गरम पानी की बोतल से सिकाई करें, गुनगुनी चीज़ें पिएँ और धीरे-धीरे टहलें। शरीर आराम माँगे तो आराम करें।',
    },
    doctorAdvice: {
      en: 'See a doctor if the pain keeps you from school or work, grows month by month, or comes when you could be pregnant.',
      hi: 'दर्द से रोज़ का काम रुक जाए, दर्द हर महीने बढ़ता जाए, या आप गर्भवती हो सकती हों, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['balasana', 'baddhaKonasana', 'udarShvasan'],
    patterns: [
      'period pain|cramp',
      'period pain|cramp stomach|back|leg',
      'period pain|cramp activity|food',
      'cramp',
      'period cramp pain',
      'period back',
      'period pain insomnia|sleep|tired',
      'period stomach heat',
      'period massage',
    ],
    stageVariants: { pregnant: 'pregnancy-cramps' },
  },
  {
    id: 'irregular-periods',
    title: { en: 'Irregular periods', hi: 'अनियमित पीरियड' },
    answer: {
      en: 'Stress, short sleep, a change in weight, the thyroid and PCOS can all shift a cycle. It is also common in the first years of periods, while breastfeeding and near menopause. Steady meal and sleep times and a daily walk support a steady rhythm. Log each period so that you can show a doctor the dates.',
      hi: 'तनाव, कम नींद, वज़न का बदलना, थायरॉइड या पीसीओएस से पीरियड आगे-पीछे हो सकते हैं। शुरुआती सालों में, स्तनपान के दौरान और मेनोपॉज़ के पास भी ऐसा होता है। खाने-सोने का समय पक्का रखें और रोज़ टहलें। हर पीरियड की तारीख दर्ज करें, ताकि डॉक्टर को दिखा सकें।',
    },
    doctorAdvice: {
      en: 'See a doctor if cycles are often shorter than 21 days or longer than 35, or none comes for 3 months.',
      hi: 'चक्र अक्सर 21 दिन से छोटा या 35 दिन से लंबा हो, या 3 महीने पीरियड न आए, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['baddhaKonasana', 'anulomVilom'],
    patterns: [
      'period irregular|regular|early|twice',
      'period irregular|regular food|activity|stress|weight|late',
      'period onTime not',
      'irregular',
      'period irregular|regular late early',
      'period change often|why',
      'period irregular activity not',
      'period regular routine',
      'period irregular routine',
    ],
  },
  {
    id: 'late-period',
    title: { en: 'A late or missed period', hi: 'पीरियड देर से आना या न आना' },
    answer: {
      en: "A few days' delay is common after stress, travel, illness or poor sleep. If pregnancy is possible, take a home test once you are a week late. No food or home remedy can safely bring on a period, so please do not try one.",
      hi: 'तनाव, सफ़र, बीमारी या कम नींद से पीरियड कुछ दिन देर से आना आम है। अगर गर्भ ठहरने की संभावना है, तो तारीख निकलने के एक हफ़्ते बाद घर पर टेस्ट कर लें। किसी खाने या नुस्खे से पीरियड सुरक्षित तरीके से नहीं लाया जा सकता, इसलिए ऐसा कुछ न आज़माएँ।',
    },
    doctorAdvice: {
      en: 'See a doctor if the test is positive or no period comes for 3 months, and at once for sharp pain on one side.',
      hi: 'टेस्ट पॉज़िटिव हो या 3 महीने पीरियड न आए तो डॉक्टर से मिलें। पेट में एक तरफ़ तेज़ दर्द हो तो तुरंत जाएँ।',
    },
    practiceIds: ['anulomVilom', 'udarShvasan'],
    patterns: [
      'period late|missed|notCome|stop !exercise|yoga',
      'period late|notCome|stop',
      'period late|missed|notCome stress|duration|travel|why',
      'latePeriod',
      'latePeriod stress|anxiety',
    ],
    stageVariants: { postpartum: 'postpartum-periods' },
  },
  {
    id: 'period-flow',
    title: {
      en: 'How much flow is normal?',
      hi: 'पीरियड में कितना बहाव सामान्य है?',
    },
    answer: {
      en: 'Flow is usually fullest on the first two days and then tapers off. Changing a pad every 4 to 6 hours is typical, and some women simply have short, light periods. Stress, weight change and hormonal contraception can make it lighter. What matters most is a change from your own usual.',
      hi: 'पहले दो दिन बहाव ज़्यादा रहता है, फिर कम होता जाता है। हर 4 से 6 घंटे में पैड बदलना सामान्य है। कुछ महिलाओं का पीरियड हमेशा हल्का और कम दिन का ही होता है। तनाव, वज़न बदलने या हार्मोन वाले गर्भनिरोधक से भी बहाव घट सकता है। ध्यान इस पर दें कि आपके हिसाब से कुछ बदला तो नहीं।',
    },
    doctorAdvice: {
      en: 'See a doctor if a change lasts 3 cycles or a period runs over 8 days. Soaking a pad every hour needs care at once.',
      hi: 'बदलाव 3 महीने बना रहे या पीरियड 8 दिन से ज़्यादा चले तो डॉक्टर को दिखाएँ। हर घंटे पैड भर रहा हो तो तुरंत अस्पताल जाएँ।',
    },
    patterns: [
      'period flow|blood',
      'period flow|blood low|normal|amount|duration',
      'period scanty',
      'flow low|normal|amount',
      'scanty',
      'flow',
      'period flow high',
      'period low !score|tired|hrv|pulse|temperature|before',
      'period heavy !before|activity',
      'pad amount|normal period flow',
    ],
  },
  {
    id: 'period-colour',
    title: {
      en: 'Period colour and small clots',
      hi: 'पीरियड का रंग और छोटे थक्के',
    },
    answer: {
      en: 'Period blood can be bright red, dark red, brown or nearly black. Darker blood has only taken longer to come out, so it is common on the first and last days. It is not dirty blood. A few small clots on fuller days are normal too.',
      hi: 'पीरियड का खून लाल, गहरा लाल, भूरा या काला-सा हो सकता है। जो खून देर से बाहर आता है, उसका रंग गहरा हो जाता है, इसलिए पहले और आखिरी दिनों में ऐसा दिखता है। यह गंदा खून नहीं है। ज़्यादा बहाव वाले दिन कुछ छोटे थक्के आना भी सामान्य है।',
    },
    doctorAdvice: {
      en: 'See a doctor if clots are bigger than a coin, or there is a bad smell or fever.',
      hi: 'थक्के सिक्के से बड़े हों, बदबू आए या बुखार हो, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'period colour|clot',
      'period colour|clot blood|flow',
      'period colour|clot blood|flow normal',
      'blood colour',
      'clot',
    ],
  },
  {
    id: 'spotting',
    title: { en: 'Spotting between periods', hi: 'दो पीरियड के बीच हल्के धब्बे' },
    answer: {
      en: 'Spotting is a few drops, too little to need a pad. It can happen around ovulation, just before a period or after starting hormonal contraception. Log it as spotting in the Cycle tab; the app will not count it as a new period.',
      hi: 'स्पॉटिंग यानी बस कुछ बूँदें या हल्के धब्बे, जिनके लिए पैड की ज़रूरत नहीं पड़ती। यह ओव्यूलेशन के आसपास, पीरियड से ठीक पहले या हार्मोन वाला गर्भनिरोधक शुरू करने पर हो सकती है। इसे ऐप में दर्ज कर लें, यह नया पीरियड नहीं गिना जाएगा।',
    },
    doctorAdvice: {
      en: 'See a doctor if it repeats, follows sex or comes after menopause. In pregnancy, go at once.',
      hi: 'यह बार-बार हो, संबंध के बाद हो या मेनोपॉज़ के बाद हो, तो डॉक्टर को दिखाएँ। गर्भावस्था में हो तो तुरंत जाएँ।',
    },
    patterns: ['spotting', 'spotting period|ovulation'],
  },
  {
    id: 'pms',
    title: {
      en: 'PMS: the days before a period',
      hi: 'पीएमएस: पीरियड से पहले के दिन',
    },
    answer: {
      en: 'In the week before a period, changing hormones can bring bloating, tender breasts, cravings, tiredness and a short temper. It is real, and it passes once the period starts. Regular meals, less salt and caffeine, a daily walk and an earlier bedtime soften it.',
      hi: 'पीरियड से पहले के हफ़्ते में हार्मोन बदलते हैं। इससे पेट फूलना, स्तनों में भारीपन, मीठे की तलब, थकान और चिड़चिड़ापन हो सकता है। यह आपका वहम नहीं है, और पीरियड आते ही कम हो जाता है। समय पर खाएँ, नमक और चाय-कॉफ़ी कम लें, रोज़ टहलें और थोड़ा जल्दी सोएँ।',
    },
    doctorAdvice: {
      en: 'See a doctor if these days upset your work or relationships every month, or you feel very low.',
      hi: 'हर महीने इन दिनों का असर काम या रिश्तों पर पड़े, या मन बहुत उदास रहे, तो डॉक्टर से बात करें।',
    },
    practiceIds: ['anulomVilom', 'balasana', 'bhramari'],
    patterns: [
      'pms',
      'pms period|mood|food|activity|anger|bloating|craving',
      'period before',
      'period before bloating|mood|anger|sad|craving|breast|tired|anxiety|swelling|weight|symptom|stomach',
      'period mood|anger|sad|craving|bloating|anxiety',
      'period before breast pain',
      'period before sweet|heavy|hunger',
      'period hunger',
      'pms period breast pain',
      'pms breast|sad|tired|acne',
      'period before breast pain heavy',
      'period before sweet food',
      'period before mood|anger|anxiety sad|anger|craving|bloating',
    ],
  },
  {
    id: 'period-food',
    title: { en: 'What to eat during your period', hi: 'पीरियड में क्या खाएँ' },
    answer: {
      en: 'Warm, simple meals feel best: khichdi, dal, leafy greens, soups and seasonal fruit. Chana, ragi and dates help replace iron, and a squeeze of lemon helps you absorb it. Drink enough water and go easy on salty snacks and strong tea. Curd, pickle and sour foods do not harm a period.',
      hi: 'इन दिनों गरम और सादा खाना अच्छा लगता है, जैसे खिचड़ी, दाल, हरी सब्ज़ी, सूप और मौसमी फल। चना, रागी और खजूर से आयरन मिलता है, साथ में नींबू लें तो और अच्छा। पानी पीती रहें, नमकीन और कड़क चाय कम लें। दही, अचार या खट्टा खाने से पीरियड को कोई नुकसान नहीं होता।',
    },
    practiceIds: ['vajrasana', 'udarShvasan'],
    patterns: [
      'period food',
      'period tea|coffee|water',
      'period food avoid',
      'period iron food',
      'period milk|sweet|junkFood|breakfast|nutrition !before|pain|cramp',
      'period drink|spice !pain|cramp|late|irregular',
    ],
  },
  {
    id: 'period-exercise',
    title: {
      en: 'Yoga and exercise during your period',
      hi: 'पीरियड में योग और व्यायाम',
    },
    answer: {
      en: 'Yes, you can stay active. Walking, gentle stretches and slow breathing often ease cramps and lift the mood. On fuller days choose restful poses, and leave out forceful breathing such as kapalbhati and bhastrika. The app does this for you on the days that you log a period.',
      hi: 'हाँ, आप इन दिनों भी योग और हल्का व्यायाम कर सकती हैं। टहलने, हल्के खिंचाव और धीमी साँस से दर्द घटता है और मन हल्का होता है। ज़्यादा बहाव वाले दिन आराम देने वाले आसन चुनें और कपालभाति, भस्त्रिका जैसे तेज़ अभ्यास छोड़ दें। पीरियड दर्ज करने पर ऐप खुद इसका ध्यान रखता है।',
    },
    practiceIds: ['baddhaKonasana', 'balasana', 'udarShvasan'],
    patterns: [
      'period activity',
      'period activity avoid|safe',
      'period yoga|activity stop !late',
      'period otherAsana|sunSalutation',
      'period otherAsana|sunSalutation safe|avoid|should',
      'period meditation',
    ],
  },
  {
    id: 'period-hygiene',
    title: { en: 'Pads and period hygiene', hi: 'पैड और पीरियड में साफ़-सफ़ाई' },
    answer: {
      en: 'Change a pad every 4 to 6 hours, even on light days. Wash the outside with plain water, front to back, and dry well to prevent rashes. Cloth is fine if it is washed with soap and dried fully in the sun. Wrap used pads and put them in a bin.',
      hi: 'बहाव कम हो तब भी हर 4 से 6 घंटे में पैड बदलें। बाहर का हिस्सा सादे पानी से आगे से पीछे की ओर धोएँ और सुखा लें, इससे रैश नहीं होते। कपड़ा इस्तेमाल करती हैं तो उसे साबुन से धोकर धूप में पूरा सुखाएँ। इस्तेमाल किया पैड लपेटकर कूड़ेदान में डालें।',
    },
    doctorAdvice: {
      en: 'See a doctor for a rash that does not settle, a bad smell or fever.',
      hi: 'रैश ठीक न हों, बदबू आए या बुखार हो, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'pad',
      'pad period rash|itch|duration|hygiene',
      'period hygiene|rash|smell',
      'pad period',
      'pad rash|itch|duration',
    ],
  },
  {
    id: 'menstrual-cup',
    title: { en: 'Menstrual cups and tampons', hi: 'मेंस्ट्रुअल कप और टैम्पॉन' },
    answer: {
      en: 'Both are worn inside and are safe when used with clean hands. Empty and rinse a cup at least every 8 hours, and boil it between periods. Change a tampon every 4 to 8 hours. Neither can get lost inside you. Do not use them in pregnancy or for the bleeding after a birth.',
      hi: 'दोनों अंदर लगाए जाते हैं और साफ़ हाथों से इस्तेमाल करने पर सुरक्षित हैं। कप को ज़्यादा से ज़्यादा 8 घंटे में खाली करके धोएँ और हर पीरियड के बाद उबाल लें। टैम्पॉन 4 से 8 घंटे में बदलें। ये अंदर खो नहीं सकते। गर्भावस्था में और डिलीवरी के बाद के दिनों में इन्हें न लगाएँ।',
    },
    doctorAdvice: {
      en: 'If you get a sudden fever, rash or dizziness, take it out and see a doctor at once.',
      hi: 'अचानक बुखार, दाने या चक्कर हों, तो इसे निकालकर तुरंत डॉक्टर के पास जाएँ।',
    },
    patterns: [
      'menstrualCup',
      'menstrualCup period|pad',
      'menstrualCup period pad',
    ],
  },
  {
    id: 'period-myths',
    title: {
      en: 'Bathing and other period customs',
      hi: 'पीरियड में नहाना और दूसरी मान्यताएँ',
    },
    answer: {
      en: 'A period is a healthy body process, not an impurity. Bathing and washing your hair are safe, and a warm bath can ease cramps. Cooking or touching pickle spoils nothing. Whether you pray or rest on these days is your own choice.',
      hi: 'पीरियड शरीर की एक स्वस्थ प्रक्रिया है, कोई अशुद्धि नहीं। इन दिनों नहाना और बाल धोना बिल्कुल ठीक है, गुनगुने पानी से तो दर्द में आराम भी मिलता है। रसोई में जाने या अचार छूने से कुछ खराब नहीं होता। पूजा करनी है या आराम, यह आपकी अपनी मर्ज़ी है।',
    },
    patterns: [
      'period bath|custom',
      'period bath hair|water|head',
      'period custom food',
      'period bath custom',
      'period custom hair|not',
    ],
  },
  {
    id: 'first-period',
    title: { en: 'The first period', hi: 'पहला पीरियड' },
    answer: {
      en: 'Most girls have their first period between 10 and 15. For the first two or three years it is often irregular, which is normal. It helps to talk about it openly beforehand, keep a pad in the school bag and eat iron-rich food such as dal and greens.',
      hi: 'ज़्यादातर लड़कियों को पहला पीरियड 10 से 15 साल की उम्र में आता है। शुरू के दो-तीन साल इसका आगे-पीछे होना सामान्य है। पहले से खुलकर बात कर लेना, स्कूल बैग में पैड रखना और दाल-साग जैसा आयरन वाला खाना मदद करता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if periods start before 8 or have not started by 15.',
      hi: 'पीरियड 8 साल से पहले शुरू हो जाए या 15 साल तक न आए, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'period teen',
      'period first age',
      'period age begin',
      'menarche',
      'period teen irregular',
      'period first',
    ],
  },
  {
    id: 'period-tiredness',
    title: {
      en: 'Feeling tired or unwell on your period',
      hi: 'पीरियड में थकान और कमज़ोरी',
    },
    answer: {
      en: 'Hormones dip as a period begins, so tiredness, restless sleep, mild nausea or loose stools are common for a day or two. Sleep a little longer, eat warm meals on time, drink water and keep the day lighter if you can.',
      hi: 'पीरियड शुरू होते समय हार्मोन घटते हैं, इसलिए एक-दो दिन थकान, कच्ची नींद, हल्की मतली या पेट ढीला होना आम है। थोड़ा ज़्यादा सोएँ, समय पर गरम खाना खाएँ, पानी पिएँ और हो सके तो काम हल्का रखें।',
    },
    doctorAdvice: {
      en: 'If you feel drained or dizzy every month, ask a doctor about a haemoglobin test.',
      hi: 'हर महीने बहुत कमज़ोरी या चक्कर लगें, तो डॉक्टर से हीमोग्लोबिन की जाँच के बारे में पूछें।',
    },
    practiceIds: ['shavasana', 'udarShvasan'],
    patterns: ['period tired|sleepy|nausea|dizzy|diarrhoea|insomnia|sleep'],
  },
  {
    id: 'cycle-phases',
    title: { en: 'The four phases of the cycle', hi: 'माहवारी चक्र के चार चरण' },
    answer: {
      en: 'The cycle begins with your period. In the follicular phase that follows, an egg matures and energy often rises. Ovulation is the day the egg is released. The luteal phase then lasts about two weeks, until the next period, and you may feel warmer and slower.',
      hi: 'चक्र पीरियड से शुरू होता है। उसके बाद फ़ॉलिक्युलर चरण में अंडा तैयार होता है और अक्सर फुर्ती बढ़ती है। जिस दिन अंडा निकलता है, उसे ओव्यूलेशन कहते हैं। फिर अगले पीरियड तक लगभग दो हफ़्ते ल्यूटियल चरण रहता है, जिसमें शरीर थोड़ा गरम और सुस्त लग सकता है।',
    },
    patterns: [
      'phase',
      'phase period',
      'phase period meaning|activity|food',
      'phase body',
    ],
  },
  {
    id: 'follicular-phase',
    title: { en: 'The follicular phase', hi: 'फ़ॉलिक्युलर चरण' },
    answer: {
      en: 'This is the stretch between your period and ovulation, when an egg matures and oestrogen rises. Many women feel lighter and more energetic, so it is a good time for longer walks or a new habit. Its length varies, which is why cycles vary.',
      hi: 'यह पीरियड और ओव्यूलेशन के बीच का समय है, जब अंडा तैयार होता है और एस्ट्रोजन बढ़ता है। कई महिलाओं को इन दिनों हल्कापन और फुर्ती लगती है, इसलिए लंबी सैर या नई आदत शुरू करने का यह अच्छा समय है। इसके दिन घटते-बढ़ते हैं, इसी से चक्र आगे-पीछे होता है।',
    },
    practiceIds: ['virabhadrasana', 'tadasana'],
    patterns: [
      'follicular',
      'follicular phase',
      'follicular phase food|activity|period',
      'period stop after tired high',
      'period after tired high',
      'follicular tired',
    ],
  },
  {
    id: 'ovulation',
    title: { en: 'Ovulation and its signs', hi: 'ओव्यूलेशन और उसके संकेत' },
    answer: {
      en: 'Ovulation is when an ovary releases an egg, about 14 days before the next period. You may notice clear, stretchy discharge or a twinge on one side, and afterwards a slight rise in temperature. The day shifts from cycle to cycle, so never rely on counting days to avoid pregnancy.',
      hi: 'अंडाशय से अंडा निकलने को ओव्यूलेशन कहते हैं। यह अगले पीरियड से लगभग 14 दिन पहले होता है। इस समय साफ़, खिंचने वाला पानी आ सकता है या एक तरफ़ हल्की टीस हो सकती है, और बाद में तापमान थोड़ा बढ़ता है। यह दिन हर बार बदल सकता है, इसलिए गर्भ से बचने के लिए दिन गिनने पर भरोसा न करें।',
    },
    patterns: [
      'ovulation',
      'ovulation period|pain|discharge|phase',
      'ovulation period duration|after|when',
    ],
  },
  {
    id: 'luteal-phase',
    title: { en: 'The luteal phase', hi: 'ल्यूटियल चरण' },
    answer: {
      en: 'For about two weeks after ovulation, the hormone progesterone makes you slightly warmer and your resting pulse a few beats faster. Hunger and tiredness may rise too. This is normal, and the app allows for it in your scores and alerts. Regular meals and earlier nights help.',
      hi: 'ओव्यूलेशन के बाद लगभग दो हफ़्ते प्रोजेस्टेरोन हार्मोन से शरीर थोड़ा गरम रहता है और धड़कन कुछ तेज़ हो जाती है। भूख और थकान भी बढ़ सकती है। यह सामान्य है, और ऐप आपके स्कोर और अलर्ट में इसका हिसाब रखता है। समय पर खाना और जल्दी सोना मदद करता है।',
    },
    practiceIds: ['anulomVilom', 'balasana'],
    patterns: [
      'luteal',
      'luteal phase',
      'luteal phase food|activity|period|temperature|pulse|hrv|score|tired|sleep',
      'luteal temperature|pulse|hrv|score',
      'period before temperature|pulse|hrv|heat|restingPulse',
      'ovulation after temperature|pulse|hrv|heat',
      'ovulation temperature why|high',
      'period before score|recovery',
      'period before temperature skin|body',
      'luteal temperature heat',
      'period before warmSkin',
      'luteal warmSkin',
      'luteal period hunger|tired|sleepy|mood',
    ],
  },
];
