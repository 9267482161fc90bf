import type { KnowledgeEntry } from './types';

export const POSTPARTUM_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'postpartum-recovery',
    title: { en: 'Recovering after childbirth', hi: 'डिलीवरी के बाद देखभाल' },
    answer: {
      en: 'The first six weeks are for rest, food and feeding your baby. Accept help, drink water freely, bathe daily and walk a little indoors. Bleeding slowly lessens over four to six weeks. A gentle oil massage is a comforting tradition, away from the belly and any stitches.',
      hi: 'पहले छह हफ़्ते आराम, अच्छे खाने और बच्चे को दूध पिलाने के लिए हैं। मदद लें, खूब पानी पिएँ, रोज़ नहाएँ और घर में थोड़ा टहलें। खून आना चार से छह हफ़्ते में धीरे-धीरे कम होता है। हल्की तेल मालिश आराम देती है, बस पेट और टाँकों से दूर रहे।',
    },
    doctorAdvice: {
      en: 'Keep your six-week check. Go at once for heavy bleeding, fever, a bad headache or a painful swollen leg.',
      hi: 'छह हफ़्ते वाली जाँच ज़रूर कराएँ। ज़्यादा खून, बुखार, तेज़ सिरदर्द या पैर में दर्द के साथ सूजन हो तो तुरंत जाएँ।',
    },
    practiceIds: ['udarShvasan', 'shavasana'],
    patterns: [
      'postpartum',
      'delivery',
      'postpartum care|massage|bath',
      'postpartum tired strong|recovery',
      'postpartum strong',
      'postpartum body strong',
    ],
  },
  {
    id: 'postpartum-exercise',
    title: { en: 'Exercise after delivery', hi: 'डिलीवरी के बाद व्यायाम' },
    answer: {
      en: "Begin with slow breathing, pelvic floor squeezes and short walks as soon as you feel able. Add gentle yoga after your six-week check. After a caesarean, wait for your doctor's go-ahead, often 8 to 12 weeks. Leave crunches, heavy lifting and kapalbhati until later.",
      hi: 'जब ठीक लगे, धीमी साँस, कीगल और थोड़ा टहलने से शुरू करें। छह हफ़्ते वाली जाँच के बाद हल्का योग जोड़ें। ऑपरेशन से डिलीवरी हुई हो तो डॉक्टर की हाँ का इंतज़ार करें, इसमें अक्सर 8 से 12 हफ़्ते लगते हैं। पेट पर ज़ोर वाले व्यायाम, भारी वज़न और कपालभाति अभी न करें।',
    },
    doctorAdvice: {
      en: 'Stop and see a doctor if bleeding increases, the scar hurts or you feel heaviness below.',
      hi: 'खून बढ़े, टाँकों में दर्द हो या नीचे भारीपन लगे, तो रुक जाएँ और डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['udarShvasan', 'tadasana'],
    patterns: [
      'postpartum activity|sunSalutation',
      'postpartum activity caesarean',
      'baby my activity !app',
      'delivery after activity',
      'breastfeeding activity',
    ],
  },
  {
    id: 'caesarean-care',
    title: {
      en: 'Healing after a caesarean or stitches',
      hi: 'सिज़ेरियन और टाँकों की देखभाल',
    },
    answer: {
      en: 'Keep stitches clean and dry, wear loose cotton and put nothing on them unless your doctor says so. Roll to your side to get up, and hold a pillow to your belly when you cough. Lift nothing heavier than your baby for six weeks. Dal, curd and rice do not make stitches fester.',
      hi: 'टाँके साफ़ और सूखे रखें, ढीले सूती कपड़े पहनें और डॉक्टर के कहे बिना उन पर कुछ न लगाएँ। करवट लेकर उठें और खाँसते समय पेट पर तकिया रख लें। छह हफ़्ते बच्चे से भारी कुछ न उठाएँ। दाल, दही या चावल खाने से टाँके नहीं पकते।',
    },
    doctorAdvice: {
      en: 'See a doctor the same day for redness, pus, an opening wound, growing pain or fever.',
      hi: 'टाँके लाल हों, पकें या खुलें, दर्द बढ़े या बुखार हो, तो उसी दिन डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'caesarean',
      'caesarean postpartum care|pain',
      'stitches',
      'stitches postpartum',
      'stitches postpartum caesarean|pain|itch|care',
    ],
  },
  {
    id: 'postpartum-food',
    title: { en: 'What to eat after delivery', hi: 'डिलीवरी के बाद क्या खाएँ' },
    answer: {
      en: 'Healing and feeding need extra food: three meals and two snacks, with dal or another protein, greens, fruit and whole grains. Drink whenever you are thirsty; water does not swell the belly. Traditional laddoos are fine in small amounts. There is no need to give up everyday foods, only alcohol, tobacco and too much tea.',
      hi: 'शरीर की भरपाई और दूध के लिए ज़्यादा खाना चाहिए। तीन बार भोजन और दो बार नाश्ता लें, जिसमें दाल या कोई और प्रोटीन, साग, फल और साबुत अनाज हों। प्यास लगते ही पानी पिएँ, इससे पेट नहीं फूलता। जापे के लड्डू थोड़ी मात्रा में ठीक हैं। रोज़ के खाने से परहेज़ ज़रूरी नहीं, बस शराब, तंबाकू और ज़्यादा चाय से बचें।',
    },
    patterns: [
      'postpartum|breastfeeding food|water|tea|coffee',
      'postpartum|breastfeeding food avoid',
      'postpartum breastfeeding food',
      'delivery after food',
      'postpartum nutrition',
      'postpartum food tired|strong',
      'postpartum|breastfeeding sweet|junkFood|breakfast|nutrition|spice|protein|calcium',
      'postpartum milk|drink !baby|low|increase|notCome',
    ],
  },
  {
    id: 'breastfeeding',
    title: { en: 'Breastfeeding basics', hi: 'स्तनपान की ज़रूरी बातें' },
    answer: {
      en: 'Start within an hour of birth; the first yellow milk is precious. Give only your milk for six months, with no water, honey or ghutti. Feed whenever the baby asks, 8 to 12 times a day. Hold the baby tummy to tummy, with the mouth wide over the dark area around the nipple.',
      hi: 'जन्म के एक घंटे के अंदर दूध पिलाना शुरू करें, पहला पीला दूध बहुत कीमती है। छह महीने तक सिर्फ़ अपना दूध दें, पानी, शहद या घुट्टी नहीं। बच्चा जब माँगे तब पिलाएँ, दिन-रात में 8 से 12 बार। बच्चे का पेट अपने पेट से लगाकर रखें, और निप्पल के आसपास का काला हिस्सा भी उसके मुँह में हो।',
    },
    doctorAdvice: {
      en: 'Go to hospital at once if the baby will not feed, is very sleepy or has a fever. See a doctor the same day for fewer than six wet nappies a day after the first week.',
      hi: 'बच्चा दूध न पिए, बहुत सुस्त हो या उसे बुखार हो, तो तुरंत अस्पताल जाएँ। पहले हफ़्ते के बाद वह दिन में छह बार से कम पेशाब करे, तो उसी दिन डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'breastfeeding',
      'breastfeeding baby|postpartum|posture|duration',
      'baby milk',
    ],
  },
  {
    id: 'milk-supply',
    title: { en: 'Making enough breast milk', hi: 'माँ का दूध कैसे बढ़े' },
    answer: {
      en: 'The more often your baby feeds, the more milk you make. Feed on demand, nights too, offer both sides and hold the baby skin to skin. Eat full meals, drink to thirst and rest. Six or more wet nappies a day and steady weight gain show that the baby is getting enough.',
      hi: 'बच्चा जितनी बार पिएगा, दूध उतना ज़्यादा बनेगा। रात में भी, जब माँगे तब पिलाएँ, दोनों तरफ़ से पिलाएँ और बच्चे को सीने से लगाकर रखें। भरपेट खाएँ, पानी पिएँ और आराम करें। बच्चा दिन में छह या ज़्यादा बार पेशाब करे और उसका वज़न बढ़ रहा हो, तो दूध पूरा पड़ रहा है।',
    },
    doctorAdvice: {
      en: 'See a doctor or nurse soon if the baby wets fewer nappies or is not gaining weight.',
      hi: 'बच्चा पेशाब कम करे या उसका वज़न न बढ़े, तो जल्दी डॉक्टर या नर्स को दिखाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'milkSupply',
      'milkSupply breastfeeding|postpartum|baby|food',
      'milkSupply breastfeeding|postpartum food',
      'breastfeeding low|increase',
      'breastfeeding low|increase food',
      'milk low|increase|notCome baby|postpartum|breastfeeding|breast',
      'milk baby enough',
      'breastfeeding enough',
      'milkSupply spice',
    ],
  },
  {
    id: 'breastfeeding-soreness',
    title: { en: 'Soreness while breastfeeding', hi: 'दूध पिलाते समय दर्द' },
    answer: {
      en: "Sore nipples usually mean a shallow latch. Gently break the suction with a finger and try again with the baby's mouth wide open. Dab on a little of your milk and let it dry. For full, hard breasts, keep feeding often and use a cool cloth between feeds.",
      hi: 'निप्पल में दर्द अक्सर इसलिए होता है कि बच्चा ठीक से मुँह नहीं लगा पाता। उँगली से धीरे से छुड़ाएँ और पूरा मुँह खुलने पर दोबारा लगाएँ। निप्पल पर अपना थोड़ा दूध लगाकर सूखने दें। स्तन भरे और सख्त हों तो बार-बार पिलाती रहें और बीच में ठंडा कपड़ा रखें।',
    },
    doctorAdvice: {
      en: 'See a doctor the same day for fever or a red, hot, painful patch. Have any lump checked that does not clear in two days.',
      hi: 'बुखार हो, या स्तन का कोई हिस्सा लाल, गरम और दुखता हो, तो उसी दिन डॉक्टर को दिखाएँ। कोई गाँठ दो दिन में न जाए, तो उसे भी ज़रूर दिखाएँ।',
    },
    patterns: [
      'breastfeeding pain|breast|lump',
      'breastfeeding breast pain|lump|crack',
      'breast crack',
      'postpartum breast pain|lump',
    ],
  },
  {
    id: 'postpartum-mood',
    title: { en: 'Feeling low after childbirth', hi: 'डिलीवरी के बाद उदासी' },
    answer: {
      en: 'Tears and worry in the first two weeks are very common and usually pass with rest and support. Feeling this way does not make you a bad mother. Tell someone close, and let them take the baby while you sleep. Low mood that stays is common too, and it gets better with care.',
      hi: 'पहले दो हफ़्तों में रोना आना और घबराहट बहुत आम है, और आराम व साथ मिलने से अक्सर ठीक हो जाती है। ऐसा लगने से आप बुरी माँ नहीं हो जातीं। किसी अपने को बताएँ, और बच्चा उन्हें देकर थोड़ा सो लें। उदासी लंबी चले, यह भी कई माँओं के साथ होता है और इलाज से ठीक होता है।',
    },
    doctorAdvice: {
      en: 'If it lasts over two weeks, see a doctor or call Tele-MANAS on 14416. Call at once if your thoughts frighten you.',
      hi: 'यह दो हफ़्ते से ज़्यादा रहे तो डॉक्टर से मिलें या टेली-मानस 14416 पर बात करें। डराने वाले विचार आएँ तो तुरंत फ़ोन करें।',
    },
    practiceIds: ['udarShvasan', 'bhramari'],
    patterns: [
      'postpartum sad|mood|anxiety|stress|anger|lonely',
      'babyBlues',
      'postpartum troubled|fear|listless',
      'breastfeeding sad|mood|anxiety|stress|anger',
    ],
  },
  {
    id: 'postpartum-sleep',
    title: {
      en: 'Rest and energy with a new baby',
      hi: 'छोटे बच्चे के साथ नींद और थकान',
    },
    answer: {
      en: 'Broken nights are hard, and short sleeps still add up. Lie down when the baby sleeps, let the housework wait and ask someone to settle the baby after a feed. Keep night feeds dim and quiet, and eat on time. Lower sleep scores are expected in these months.',
      hi: 'टूटी हुई रातें थका देती हैं, पर छोटी-छोटी नींद भी काम आती है। बच्चा सोए तो आप भी लेट जाएँ, घर का काम बाद में हो जाएगा। दूध पिलाने के बाद बच्चे को सुलाने में किसी की मदद लें। रात में रोशनी कम रखें और खाना समय पर खाएँ। इन महीनों में नींद का स्कोर कम आना स्वाभाविक है।',
    },
    doctorAdvice: {
      en: 'See a doctor if you cannot sleep even when the baby does, or feel weak or dizzy.',
      hi: 'बच्चे के सोने पर भी नींद न आए, या बहुत कमज़ोरी या चक्कर लगें, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['shavasana', 'udarShvasan'],
    patterns: [
      'postpartum|breastfeeding sleep|insomnia|tired|sleepy',
      'baby sleep|insomnia night|waking',
      'baby sleep tired',
      'postpartum calm',
      'postpartum insomnia sleep',
    ],
  },
  {
    id: 'postpartum-periods',
    title: {
      en: 'When periods return after a baby',
      hi: 'डिलीवरी के बाद पीरियड कब आता है',
    },
    answer: {
      en: 'Without breastfeeding, periods often return in 6 to 12 weeks. With it they may stay away for many months, and the first few can be irregular. You can become pregnant before the first one, even while breastfeeding, so use contraception. When they return, change your life stage in Settings.',
      hi: 'स्तनपान न कराने पर पीरियड अक्सर 6 से 12 हफ़्ते में लौट आता है। स्तनपान के साथ इसमें कई महीने लग सकते हैं, और शुरू में यह अनियमित रह सकता है। दूध पिलाते हुए और पहला पीरियड आने से पहले भी गर्भ ठहर सकता है, इसलिए गर्भनिरोधक अपनाएँ। पीरियड लौटने पर सेटिंग में अपनी प्रोफ़ाइल बदल लें।',
    },
    doctorAdvice: {
      en: 'See a doctor if none has come three months after you stop breastfeeding, or you could be pregnant.',
      hi: 'दूध छुड़ाने के तीन महीने बाद भी पीरियड न आए, या गर्भ की संभावना हो, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'postpartum|breastfeeding period',
      'postpartum|breastfeeding period late|missed|notCome|irregular|when|duration',
      'delivery after period',
      'breastfeeding conceive|pregnancy',
      'breastfeeding conceive pregnancy',
    ],
  },
  {
    id: 'postpartum-body',
    title: {
      en: 'Weight and belly after delivery',
      hi: 'डिलीवरी के बाद वज़न और पेट',
    },
    answer: {
      en: 'Your body took nine months to change and may take a year or more to settle. Do not diet hard, least of all while breastfeeding. Regular meals, walks and, after your check-up, gentle strengthening are enough. A belt may feel supportive but does not shrink the belly.',
      hi: 'शरीर को बदलने में नौ महीने लगे थे, तो सँभलने में साल भर या ज़्यादा लग सकता है। सख्त डाइटिंग न करें, खासकर दूध पिलाते हुए। समय पर खाना, टहलना और जाँच के बाद हल्के व्यायाम काफ़ी हैं। बेल्ट से सहारा मिल सकता है, पर पेट उससे कम नहीं होता।',
    },
    doctorAdvice: {
      en: 'See a doctor if a ridge bulges along the middle of your belly when you sit up.',
      hi: 'उठते समय पेट के बीच में उभार दिखे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['tadasana', 'udarShvasan'],
    patterns: [
      'postpartum|breastfeeding weight|weightLoss',
      'postpartum stomach',
      'postpartum weight|weightLoss activity|food',
      'baby weightLoss',
      'postpartum stomach after',
      'postpartum stomach after period',
    ],
  },
  {
    id: 'postpartum-back-pain',
    title: { en: 'Back pain after delivery', hi: 'डिलीवरी के बाद कमर दर्द' },
    answer: {
      en: 'Feeding, carrying and still-loose joints strain the back. Sit with support and bring the baby up to you on a pillow. Bend your knees to lift, switch sides when carrying, and use a warm compress. Short walks help you regain strength.',
      hi: 'दूध पिलाने, बच्चे को उठाने और जोड़ों के ढीलेपन से कमर पर ज़ोर पड़ता है। टेक लगाकर बैठें और खुद झुकने की जगह बच्चे को तकिए पर ऊँचा रखें। उठाते समय घुटने मोड़ें, गोद बदलती रहें और गरम सिकाई करें। थोड़ा-थोड़ा टहलने से ताकत लौटती है।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts beyond six weeks, and at once with fever, numbness or weak legs.',
      hi: 'दर्द छह हफ़्ते से ज़्यादा रहे तो डॉक्टर को दिखाएँ। बुखार, सुन्नपन या पैरों में कमज़ोरी हो तो तुरंत जाएँ।',
    },
    practiceIds: ['marjariasana', 'tadasana'],
    patterns: [
      'postpartum|breastfeeding back|neck',
      'postpartum|breastfeeding back|neck pain',
      'postpartum back tired',
      'baby back pain',
    ],
  },
];
