import type { KnowledgeEntry } from './types';

export const NUTRITION_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'anaemia',
    title: { en: 'Anaemia and low haemoglobin', hi: 'खून की कमी (एनीमिया)' },
    answer: {
      en: 'Anaemia means too little haemoglobin to carry oxygen, and more than half of Indian women have it. It can bring tiredness, paleness, dizziness and hair fall. Low iron and heavy periods are common causes. Dal, chana and greens help, but only a blood test can show it; a band cannot.',
      hi: 'एनीमिया यानी खून में हीमोग्लोबिन की कमी। भारत की आधी से ज़्यादा महिलाओं को यह होती है। इसमें थकान, पीलापन, चक्कर और बाल झड़ना हो सकता है। आयरन की कमी और ज़्यादा पीरियड आम वजहें हैं। दाल, चना और साग मदद करते हैं, पर इसका पता खून की जाँच से ही चलता है, बैंड से नहीं।',
    },
    doctorAdvice: {
      en: 'Ask a doctor for a haemoglobin test. It is free at government health centres.',
      hi: 'डॉक्टर से हीमोग्लोबिन की जाँच कराएँ। सरकारी स्वास्थ्य केंद्र पर यह मुफ़्त होती है।',
    },
    patterns: [
      'anaemia',
      'anaemia symptom|tired|dizzy|period',
      'blood low',
      'blood check',
    ],
    stageVariants: { pregnant: 'pregnancy-tiredness' },
  },
  {
    id: 'iron-foods',
    title: { en: 'Iron-rich foods', hi: 'आयरन वाला खाना' },
    answer: {
      en: 'Good sources are chana, rajma, dals, bajra, ragi, sesame and leafy greens, and eggs, fish or meat if you eat them. Roasted chana with a little jaggery is a fine snack; beetroot and pomegranate have less iron than people think. Add lemon, amla or guava, and keep tea an hour away from meals.',
      hi: 'चना, राजमा, दालें, बाजरा, रागी, तिल और हरे साग में अच्छा आयरन होता है, और आप खाती हों तो अंडे, मछली या मांस में भी। भुना चना और थोड़ा गुड़ अच्छा नाश्ता है। चुकंदर और अनार में आयरन उतना नहीं जितना माना जाता है। खाने के साथ नींबू, आँवला या अमरूद लें और चाय एक घंटा दूर रखें।',
    },
    doctorAdvice: {
      en: 'If your haemoglobin is low, food alone may not be enough, so see a doctor.',
      hi: 'हीमोग्लोबिन कम हो तो सिर्फ़ खाना काफ़ी नहीं होता, इसलिए डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'iron',
      'iron|anaemia food|increase',
      'iron anaemia',
      'iron|anaemia food increase|tea|low',
      'iron|anaemia tea',
      'blood increase',
      'blood increase|low food',
      'blood food',
      'blood food high',
      'blood make',
      'anaemia nutrition|breakfast|drink',
    ],
    stageVariants: { pregnant: 'pregnancy-tiredness' },
  },
  {
    id: 'balanced-diet',
    title: { en: 'A balanced everyday plate', hi: 'रोज़ की संतुलित थाली' },
    answer: {
      en: 'Fill half the plate with vegetables and fruit, a quarter with roti, rice or millet, and a quarter with dal or another protein. Add a few nuts and a little oil or ghee. Choose seasonal, home-cooked food in many colours. Eat with the family, not last from what is left.',
      hi: 'आधी थाली सब्ज़ी और फल रखें, चौथाई में रोटी, चावल या मोटा अनाज, और चौथाई में दाल या कोई और प्रोटीन। साथ में थोड़े मेवे और थोड़ा तेल या घी लें। मौसम का, घर का बना और रंग-बिरंगा खाना चुनें। सबके साथ खाएँ, आखिर में बचा-खुचा नहीं।',
    },
    patterns: [
      'food',
      'food healthy|balance|routine|plan',
      'nutrition',
      'nutrition food',
    ],
    stageVariants: {
      pregnant: 'pregnancy-food',
      postpartum: 'postpartum-food',
    },
  },
  {
    id: 'papaya',
    title: { hi: 'पपीता और अनानास', en: 'Papaya and pineapple' },
    answer: {
      hi: 'पका पपीता और अनानास अच्छे फल हैं, इनसे रेशा और विटामिन सी मिलता है। पीरियड में भी इन्हें खा सकती हैं, पर इनसे पीरियड जल्दी नहीं आता। गर्भ ठहरने की संभावना हो तो कच्चा या अधपका पपीता न खाएँ।',
      en: 'Ripe papaya and pineapple are good fruits, with fibre and vitamin C. They are fine during a period, and they do not bring one on. If you could be pregnant, avoid raw or half-ripe papaya.',
    },
    patterns: ['papaya food', 'papaya food period'],
    stageVariants: { pregnant: 'pregnancy-food-cautions' },
  },
  {
    id: 'protein',
    title: { en: 'Getting enough protein', hi: 'प्रोटीन कहाँ से मिले' },
    answer: {
      en: 'Have some at every meal: dal, chana, rajma, soya, peanuts, curd or paneer, or eggs, fish and chicken if you eat them. Dal with rice or roti makes a complete protein. You need more in pregnancy, while breastfeeding and as you age. Most women need no powder.',
      hi: 'हर भोजन में कुछ प्रोटीन लें: दाल, चना, राजमा, सोया, मूँगफली, दही या पनीर, और खाती हों तो अंडा, मछली या चिकन। दाल के साथ चावल या रोटी से पूरा प्रोटीन मिलता है। गर्भावस्था, स्तनपान और बढ़ती उम्र में ज़रूरत बढ़ती है। ज़्यादातर महिलाओं को पाउडर की ज़रूरत नहीं होती।',
    },
    doctorAdvice: {
      en: 'With kidney trouble, ask your doctor how much is right.',
      hi: 'किडनी की तकलीफ़ हो तो मात्रा डॉक्टर से पूछें।',
    },
    patterns: ['protein', 'protein food'],
  },
  {
    id: 'calcium',
    title: { en: 'Calcium from food', hi: 'खाने से कैल्शियम' },
    answer: {
      en: 'Ragi, sesame, tofu, rajgira and greens such as methi and drumstick leaves are rich in calcium. So are milk, curd and paneer, if you take dairy. Aim for two or three such foods a day, and more in pregnancy, while breastfeeding and after menopause. Sunshine helps your body use it.',
      hi: 'रागी, तिल, टोफ़ू, राजगिरा, मेथी और सहजन के पत्तों में भरपूर कैल्शियम होता है, और आप लेती हों तो दूध, दही और पनीर में भी। रोज़ ऐसी दो-तीन चीज़ें लें, और गर्भावस्था, स्तनपान व मेनोपॉज़ के बाद कुछ ज़्यादा। धूप से शरीर इसे बेहतर सोखता है।',
    },
    doctorAdvice: {
      en: 'Ask a doctor before taking any supplement.',
      hi: 'कोई भी सप्लीमेंट डॉक्टर से पूछकर ही लें।',
    },
    patterns: [
      'calcium',
      'calcium food|milk',
      'calcium food milk',
      'calcium bone food|milk',
      'calcium bone',
    ],
  },
  {
    id: 'vitamin-d',
    title: { en: 'Vitamin D and sunshine', hi: 'विटामिन डी और धूप' },
    answer: {
      en: 'Your skin makes vitamin D in sunlight, and bones and muscles need it. Many Indian women run low. Let the sun reach your arms and face for 15 to 30 minutes in the late morning on most days, avoiding harsh summer heat. Fortified milk, eggs and fish add a little.',
      hi: 'धूप में त्वचा विटामिन डी बनाती है, जो हड्डियों और मांसपेशियों के लिए ज़रूरी है। भारत में बहुत-सी महिलाओं में इसकी कमी होती है। ज़्यादातर दिन, दोपहर से पहले 15 से 30 मिनट बाँहों और चेहरे पर धूप लगने दें, पर गर्मी की तेज़ धूप से बचें। फ़ोर्टिफ़ाइड दूध, अंडे और मछली से भी थोड़ा मिलता है।',
    },
    doctorAdvice: {
      en: 'For lasting aches or weakness, ask a doctor about a test. Too much from supplements is harmful.',
      hi: 'दर्द या कमज़ोरी बनी रहे तो डॉक्टर से जाँच के बारे में पूछें। अपने मन से ज़्यादा सप्लीमेंट लेना नुकसान करता है।',
    },
    patterns: ['vitaminD', 'vitaminD food', 'sunlight'],
  },
  {
    id: 'vitamins',
    title: {
      en: 'Vitamin B12, folate and other vitamins',
      hi: 'विटामिन बी12, फ़ोलेट और बाकी विटामिन',
    },
    answer: {
      en: 'A varied plate covers most vitamins. Greens and dals give folate, which matters most before and in early pregnancy. Amla, guava and lemon give vitamin C. B12 comes from milk, curd, eggs, fish and meat, so vegetarians and vegans often run low.',
      hi: 'तरह-तरह का खाना खाने से ज़्यादातर विटामिन मिल जाते हैं। साग और दालों से फ़ोलेट मिलता है, जो गर्भ से पहले और शुरुआती महीनों में बहुत ज़रूरी है। आँवला, अमरूद और नींबू से विटामिन सी मिलता है। बी12 दूध, दही, अंडे और मांस-मछली में होता है, इसलिए शाकाहारियों में यह अक्सर कम रहता है।',
    },
    doctorAdvice: {
      en: 'See a doctor for tingling or lasting tiredness, or if you are vegan, pregnant or planning a baby.',
      hi: 'झनझनाहट या लगातार थकान हो, आप दूध-दही न लेती हों, गर्भवती हों या बच्चे की योजना हो, तो डॉक्टर से सलाह लें।',
    },
    patterns: ['vitamin', 'vitamin food|pregnancy'],
  },
  {
    id: 'water',
    title: { en: 'How much water to drink', hi: 'कितना पानी पिएँ' },
    answer: {
      en: 'About 8 to 10 glasses a day suits most women, and more in the heat, in pregnancy and while breastfeeding. Pale urine shows that you are drinking enough. Sip through the day; a little with meals is fine. Warm water in the morning is a pleasant tradition, though it does not melt fat.',
      hi: 'ज़्यादातर महिलाओं के लिए दिन में 8 से 10 गिलास ठीक है। गर्मी, गर्भावस्था और स्तनपान में ज़्यादा चाहिए। पेशाब हल्के रंग का हो तो पानी पूरा है। दिन भर थोड़ा-थोड़ा पिएँ, खाने के साथ थोड़ा पानी भी ठीक है। सुबह गुनगुना पानी अच्छी आदत है, पर उससे चर्बी नहीं पिघलती।',
    },
    doctorAdvice: {
      en: "With heart or kidney trouble, follow your doctor's limit. See a doctor for constant thirst.",
      hi: 'दिल या किडनी की तकलीफ़ में डॉक्टर की बताई मात्रा लें। हर समय प्यास लगे तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'water',
      'water amount|morning|heat|when|low',
      'water food after|before|when',
      'water drink',
      'water drink amount|morning|heat|when|low|night|benefit',
      'hydration',
      'hydration water',
      'pregnancy water amount',
      'water amount heat|summer',
    ],
  },
  {
    id: 'tea-coffee',
    title: { en: 'Tea and coffee', hi: 'चाय और कॉफ़ी' },
    answer: {
      en: 'Two or three small cups a day are fine for most women; in pregnancy keep to two. Have them an hour away from meals, since they block iron, and not on an empty stomach if you get acidity. Caffeine lingers for hours, so stop by mid-afternoon. Green tea has it too.',
      hi: 'दिन में दो-तीन छोटे कप ज़्यादातर महिलाओं के लिए ठीक हैं, गर्भावस्था में दो तक। इन्हें खाने से एक घंटा दूर रखें, क्योंकि ये आयरन सोखने नहीं देते। एसिडिटी होती हो तो खाली पेट न पिएँ। कैफ़ीन का असर घंटों रहता है, इसलिए दोपहर के बाद न लें। ग्रीन टी में भी कैफ़ीन होता है।',
    },
    patterns: [
      'tea',
      'coffee',
      'tea|coffee amount|morning|drink|food|sleep|emptyStomach',
      'tea|coffee morning|drink emptyStomach|amount',
      'tea|coffee sleep evening|night|not',
      'tea|coffee insomnia',
      'tea|coffee habit',
    ],
  },
  {
    id: 'fasting',
    stageVariants: { pregnant: 'pregnancy-fasting' },
    title: { en: 'Fasting with care', hi: 'व्रत में सेहत का ध्यान' },
    answer: {
      en: 'If you fast for faith, eat a proper meal beforehand, drink water where your custom allows and keep the day light. Choose fruit, curd and nuts over fried food, and break the fast gently. The app does not advise fasting for weight or cleansing.',
      hi: 'आस्था से व्रत या रोज़ा रखती हैं, तो पहले ठीक से खाएँ, नियम में छूट हो तो पानी पीती रहें और मेहनत कम करें। तली चीज़ों की जगह फल, दही और मेवे लें और व्रत हल्के खाने से खोलें। वज़न घटाने या शरीर की सफ़ाई के लिए यह ऐप उपवास की सलाह नहीं देता।',
    },
    doctorAdvice: {
      en: 'Ask a doctor first if you are pregnant, breastfeeding, anaemic, diabetic or on medicines. Break the fast if you feel dizzy.',
      hi: 'गर्भावस्था, स्तनपान, खून की कमी या शुगर में, या दवा चल रही हो, तो पहले डॉक्टर से पूछें। चक्कर आए तो व्रत खोल दें।',
    },
    patterns: [
      'fasting',
      'fasting food|water|tired|activity|period',
      'fasting food tired|strong',
    ],
  },
  {
    id: 'breakfast',
    title: { en: 'A good breakfast', hi: 'सुबह का अच्छा नाश्ता' },
    answer: {
      en: 'Eat within a couple of hours of waking, and include some protein: besan or moong chilla, idli with sambar, poha with peanuts, or dalia. Add a fruit. Tea and biscuits alone leave you tired and hungry by mid-morning.',
      hi: 'उठने के एक-दो घंटे में नाश्ता कर लें और उसमें कुछ प्रोटीन रखें, जैसे बेसन या मूँग का चीला, इडली-सांभर, मूँगफली वाला पोहा या दलिया। साथ में एक फल लें। सिर्फ़ चाय-बिस्कुट से थोड़ी ही देर में थकान और भूख लगने लगती है।',
    },
    patterns: [
      'breakfast',
      'breakfast food|healthy|morning|missed',
      'morning food',
      'morning food emptyStomach',
    ],
  },
  {
    id: 'meal-timing',
    title: {
      en: 'Meal times and a light dinner',
      hi: 'खाने का समय और रात का भोजन',
    },
    answer: {
      en: 'Regular times suit digestion best. Ayurveda makes lunch the largest meal. Keep dinner light, such as khichdi or roti with dal and vegetables, and finish two or three hours before bed. If the gap between meals is long, have fruit or roasted chana.',
      hi: 'तय समय पर खाना पाचन के लिए सबसे अच्छा है। आयुर्वेद में दोपहर का भोजन सबसे बड़ा रखा जाता है। रात में खिचड़ी या दाल-सब्ज़ी-रोटी जैसा हल्का खाना लें, सोने से दो-तीन घंटे पहले। दो भोजन के बीच लंबा अंतर हो तो फल या भुना चना खा लें।',
    },
    practiceIds: ['vajrasana'],
    patterns: [
      'dinner',
      'food when',
      'food night',
      'food night when|late',
      'dinner sleep before|gap',
      'food duration',
      'dinner when|late',
      'dinner when ayurveda',
      'food when ayurveda',
      'food before sleep duration|when|hours',
      'food gap',
    ],
  },
  {
    id: 'cravings',
    title: { en: 'Sweet cravings and snacks', hi: 'मीठा और चटपटा खाने की तलब' },
    answer: {
      en: 'Cravings grow with skipped meals, short sleep and stress, and before a period. Eat full meals with protein, and keep fruit, peanuts, makhana or roasted chana within reach. Enjoy a small sweet after a meal, without guilt. Jaggery and honey are sugars too.',
      hi: 'खाना छोड़ने, कम नींद, तनाव और पीरियड से पहले तलब बढ़ती है। प्रोटीन वाला भरपेट खाना खाएँ, और फल, मूँगफली, मखाने या भुना चना पास रखें। मीठा खाना हो तो भोजन के बाद थोड़ा-सा, बिना पछतावे के खाएँ। याद रहे, गुड़ और शहद भी चीनी ही हैं।',
    },
    doctorAdvice: {
      en: 'Tell a doctor if you crave mud, chalk or ice, or are always hungry and thirsty.',
      hi: 'मिट्टी, चॉक या बर्फ़ खाने का मन करे, या हर समय भूख-प्यास लगे, तो डॉक्टर को बताएँ।',
    },
    patterns: [
      'craving',
      'craving sweet|food',
      'sweet',
      'sweet food',
      'junkFood',
      'junkFood food',
      'hunger often',
      'hunger night',
    ],
  },
  {
    id: 'dairy',
    title: { en: 'Milk, curd and ghee', hi: 'दूध, दही और घी' },
    answer: {
      en: 'Milk and curd give protein and calcium, and a spoon or two of ghee a day is fine for most people. Ayurveda prefers curd by day and warm milk at night; this is tradition, so go by what suits you. If milk gives you gas, try curd or buttermilk. Always boil loose milk.',
      hi: 'दूध और दही से प्रोटीन और कैल्शियम मिलता है, और दिन में एक-दो चम्मच घी ज़्यादातर लोगों के लिए ठीक है। आयुर्वेद में दही दिन में और गुनगुना दूध रात में अच्छा माना गया है। यह परंपरा है, आप वही करें जो आपको माफ़िक आए। दूध से गैस हो तो दही या छाछ लें। खुला दूध हमेशा उबालें।',
    },
    patterns: [
      'milk',
      'milk food|drink|night|benefit',
      'milk food|drink night|benefit|healthy',
    ],
  },
  {
    id: 'kitchen-spices',
    title: { en: 'Everyday spices', hi: 'रसोई के मसाले' },
    answer: {
      en: 'Turmeric, ginger, jeera, ajwain and saunf add flavour, and tradition values them for digestion. The amounts used in cooking are fine. They do not cure illness, and strong brews or extracts can do harm, especially in pregnancy or alongside medicines.',
      hi: 'हल्दी, अदरक, जीरा, अजवाइन और सौंफ स्वाद बढ़ाते हैं और परंपरा में पाचन के लिए अच्छे माने जाते हैं। खाने में पड़ने वाली मात्रा ठीक है। ये किसी बीमारी का इलाज नहीं हैं, और तेज़ काढ़े या अर्क नुकसान कर सकते हैं, खासकर गर्भावस्था में या दवाओं के साथ।',
    },
    patterns: [
      'spice',
      'spice food|water|milk|tea|benefit !cramp|period|sleep|tired|joint',
      'spice water|milk drink !cramp|period|sleep|tired|joint',
    ],
    stageVariants: { pregnant: 'pregnancy-food-cautions' },
  },
  {
    id: 'healthy-weight',
    title: { en: 'A healthy approach to weight', hi: 'वज़न कैसे सँभालें' },
    answer: {
      en: 'No food, drink or pose melts fat from one spot, and crash diets do not last. What serves you at any size is regular meals with vegetables and protein, fewer sweet and fried things, daily walking, some strength work and enough sleep. Judge progress by your energy, not only the scale.',
      hi: 'कोई खाना, पेय या आसन किसी एक जगह की चर्बी नहीं पिघलाता, और सख्त डाइटिंग टिकती नहीं। वज़न जो भी हो, काम यही आता है: सब्ज़ी और प्रोटीन वाला समय पर खाना, कम मीठा-तला, रोज़ टहलना, थोड़ा ताकत का व्यायाम और पूरी नींद। फ़र्क सिर्फ़ काँटे से नहीं, अपनी फुर्ती से भी आँकें।',
    },
    doctorAdvice: {
      en: 'See a doctor if your weight changes without a reason, or along with your periods.',
      hi: 'बिना वजह वज़न बदले, या साथ में पीरियड भी बिगड़ें, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['virabhadrasana', 'tadasana'],
    patterns: [
      'weight',
      'weightLoss',
      'weight|weightLoss food|activity|water',
      'weightLoss weight',
      'weightLoss weight food|activity|water|fasting',
    ],
    stageVariants: {
      pregnant: 'pregnancy-weight',
      postpartum: 'postpartum-body',
    },
  },
  {
    id: 'underweight',
    title: { en: 'Gaining weight and strength', hi: 'दुबलापन और ताकत' },
    answer: {
      en: 'Eat three meals and two or three snacks, without long gaps. Add nourishing foods such as peanuts, nuts, banana, dal and, if you take them, milk and ghee. Light strength work builds muscle and appetite. Keep away from weight-gain powders and tonics.',
      hi: 'तीन बार भोजन और दो-तीन बार नाश्ता लें, बीच में लंबा अंतर न रखें। मूँगफली, मेवे, केला, दाल, और लेती हों तो दूध-घी जैसी पौष्टिक चीज़ें जोड़ें। हल्के ताकत वाले व्यायाम से मांसपेशियाँ और भूख बढ़ती है। वज़न बढ़ाने वाले पाउडर और टॉनिक से दूर रहें।',
    },
    doctorAdvice: {
      en: 'See a doctor if you are losing weight without trying, or your periods have stopped.',
      hi: 'बिना कोशिश वज़न घट रहा हो या पीरियड रुक गए हों, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'weightGain',
      'weightGain weight|food',
      'weightGain weight food',
    ],
    stageVariants: { pregnant: 'pregnancy-weight' },
  },
  {
    id: 'tobacco-alcohol',
    title: { en: 'Tobacco and alcohol', hi: 'तंबाकू और शराब' },
    answer: {
      en: 'No amount of tobacco is safe, whether smoked or chewed. Alcohol breaks up sleep and raises the night-time pulse. Both harm a baby in pregnancy. Choose a day to stop, tell someone and plan for the urges, which pass in minutes. A doctor or your health centre can help you quit.',
      hi: 'तंबाकू की कोई भी मात्रा सुरक्षित नहीं, चाहे पिया जाए या चबाया जाए। शराब से नींद टूटती है और रात की धड़कन बढ़ती है। गर्भावस्था में दोनों बच्चे को नुकसान करते हैं। छोड़ने का एक दिन तय करें और किसी को बताएँ। तलब कुछ मिनट में उतर जाती है। छोड़ने में डॉक्टर या स्वास्थ्य केंद्र से मदद मिल सकती है।',
    },
    doctorAdvice: {
      en: 'If you drink daily, see a doctor before you stop.',
      hi: 'रोज़ शराब पीती हों, तो छोड़ने से पहले डॉक्टर से मिलें।',
    },
    practiceIds: ['dirghaRechaka'],
    patterns: ['tobacco', 'tobacco sleep|drink'],
  },
];
