import type { KnowledgeEntry } from './types';

export const AYURVEDA_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'ayurveda-basics',
    title: { en: 'What is Ayurveda?', hi: 'आयुर्वेद क्या है?' },
    answer: {
      en: "Ayurveda is India's traditional knowledge of living well. It teaches that food, sleep and routine should suit your nature and the season. This app takes only its gentle daily habits, and offers them as tradition, alongside medical care and never in place of it.",
      hi: 'आयुर्वेद अच्छे ढंग से जीने का भारत का पारंपरिक ज्ञान है। इसके अनुसार खाना, नींद और दिनचर्या आपकी प्रकृति और मौसम के हिसाब से होने चाहिए। यह ऐप इसकी सिर्फ़ सरल, रोज़ की आदतें लेता है। ये परंपरा की बातें हैं, डॉक्टरी इलाज की जगह नहीं लेतीं।',
    },
    patterns: ['ayurveda', 'ayurveda meaning'],
  },
  {
    id: 'dosha-basics',
    title: { en: 'The three doshas and prakriti', hi: 'तीन दोष और प्रकृति' },
    answer: {
      en: 'Ayurveda describes three doshas. Vata is light and quick, pitta is warm and sharp, and kapha is steady and calm. Everyone has all three, and your own mix is your prakriti; often one or two lead. It is a traditional way to choose habits that suit you, not a medical test.',
      hi: 'आयुर्वेद में तीन दोष बताए गए हैं। वात हल्का और चंचल है, पित्त गरम और तेज़, और कफ स्थिर और शांत। हर किसी में तीनों होते हैं, और इनका आपका अपना मेल आपकी प्रकृति है। अक्सर एक या दो दोष प्रमुख होते हैं। यह अपने लायक आदतें चुनने का पारंपरिक तरीका है, कोई डॉक्टरी जाँच नहीं।',
    },
    patterns: [
      'dosha',
      'dosha ayurveda',
      'vata pitta',
      'vata kapha',
      'pitta kapha',
      'vata pitta kapha',
      'vata pitta kapha dosha',
    ],
  },
  {
    id: 'find-dosha',
    title: { en: 'Finding your dosha', hi: 'अपना दोष कैसे जानें' },
    answer: {
      en: 'Open Settings, tap “Edit profile”, and at the dosha question choose “Help me find out”. Ten short questions about your build, appetite, sleep and temperament suggest your leading dosha. Answer for how you have been most of your life, not just this week.',
      hi: 'सेटिंग में “प्रोफ़ाइल बदलें” दबाएँ और दोष वाले सवाल पर “जानने में मदद करें” चुनें। शरीर, भूख, नींद और स्वभाव के दस छोटे सवालों से आपका प्रमुख दोष पता चलेगा। जवाब इस हफ़्ते के हिसाब से नहीं, बल्कि आप हमेशा से जैसी रही हैं, उसके हिसाब से दें।',
    },
    patterns: [
      'dosha know|quiz|change|check',
      'dosha my know|quiz|change|check',
      'vata|pitta pitta|kapha know',
      'vata pitta kapha know',
      'vata|pitta pitta|kapha know my',
      'dosha my know should',
      'dosha calculate',
      'dosha my calculate',
      'dosha my ayurveda',
    ],
  },
  {
    id: 'vata',
    title: { en: 'Balancing vata', hi: 'वात का संतुलन' },
    answer: {
      en: 'In Ayurveda, vata is light, dry, cool and quick. When it runs high you may feel restless, sleep lightly or have gas and dry skin. Tradition answers with warmth and regularity: fixed times, warm meals, a little oil on the skin, slow yoga and an early night.',
      hi: 'आयुर्वेद में वात हल्का, रूखा, ठंडा और चंचल माना गया है। यह बढ़े तो बेचैनी, कच्ची नींद, गैस और रूखी त्वचा हो सकती है। परंपरा में इसका जवाब गरमाहट और नियम है: तय समय, गरम खाना, त्वचा पर थोड़ा तेल, धीमा योग और जल्दी सोना।',
    },
    practiceIds: ['anulomVilom', 'balasana'],
    patterns: [
      'vata',
      'vata dosha',
      'vata dosha activity|routine|symptom',
      'vata activity|routine|sleep',
      'vata dry|bloating|brokenSleep',
    ],
  },
  {
    id: 'pitta',
    title: { en: 'Balancing pitta', hi: 'पित्त का संतुलन' },
    answer: {
      en: 'In Ayurveda, pitta is hot and sharp. When it runs high you may feel overheated, irritable or acidic. Tradition answers with coolness and ease: meals on time, less chilli and fried food, enough water, shade at midday, and cooling breaths rather than hard exercise.',
      hi: 'आयुर्वेद में पित्त गरम और तीखा माना गया है। यह बढ़े तो शरीर में गर्मी, चिड़चिड़ापन या जलन हो सकती है। परंपरा में इसका जवाब ठंडक और सहजता है: समय पर खाना, कम मिर्च और तला, पूरा पानी, दोपहर की धूप से बचाव, और कड़े व्यायाम की जगह ठंडक देने वाले प्राणायाम।',
    },
    practiceIds: ['sheetali', 'chandraBhedana'],
    patterns: [
      'pitta',
      'pitta dosha',
      'pitta dosha activity|routine|symptom',
      'pitta activity|routine|heat',
      'body heat',
      'body heat low|high',
    ],
  },
  {
    id: 'kapha',
    title: { en: 'Balancing kapha', hi: 'कफ का संतुलन' },
    answer: {
      en: 'In Ayurveda, kapha is heavy, cool and steady. When it runs high you may feel sluggish, sleepy or congested. Tradition answers with lightness and movement: rising early, a brisk walk, warm and light meals and less day sleep. In pregnancy keep movement gentle and eat fully.',
      hi: 'आयुर्वेद में कफ भारी, ठंडा और स्थिर माना गया है। यह बढ़े तो सुस्ती, ज़्यादा नींद या जकड़न हो सकती है। परंपरा में इसका जवाब हल्कापन और चलना-फिरना है: जल्दी उठना, तेज़ चलना, गरम व हल्का खाना और दिन में कम सोना। गर्भावस्था में व्यायाम हल्का रखें और भरपेट खाएँ।',
    },
    practiceIds: ['virabhadrasana', 'tadasana'],
    patterns: [
      'kapha',
      'kapha dosha',
      'kapha dosha activity|routine|symptom',
      'kapha activity|routine|weight|weightLoss',
    ],
  },
  {
    id: 'vata-food',
    title: { en: 'Food for vata', hi: 'वात प्रकृति का खाना' },
    answer: {
      en: 'Tradition favours warm, soft, moist food for vata: khichdi, moong dal, soups, cooked vegetables, ripe banana and soaked nuts, with a little ghee or oil. Go easy on cold drinks, raw salads and dry snacks. Above all, do not skip meals.',
      hi: 'परंपरा में वात के लिए गरम, नरम और तर खाना अच्छा माना गया है: खिचड़ी, मूँग दाल, सूप, पकी सब्ज़ियाँ, पका केला और भीगे मेवे, थोड़े घी या तेल के साथ। ठंडे पेय, कच्चा सलाद और सूखे नमकीन कम लें। सबसे ज़रूरी, खाना न छोड़ें।',
    },
    patterns: ['vata food', 'vata dosha food', 'vata milk'],
  },
  {
    id: 'pitta-food',
    title: { en: 'Food for pitta', hi: 'पित्त प्रकृति का खाना' },
    answer: {
      en: 'Tradition favours mild, cooling food for pitta: rice, moong dal, lauki, cucumber, coconut, coriander and sweet fruit. Go easy on chilli, pickle, fried food and strong tea or coffee. Eat on time, since long gaps sharpen both acidity and temper.',
      hi: 'परंपरा में पित्त के लिए सादा और ठंडी तासीर का खाना अच्छा माना गया है: चावल, मूँग दाल, लौकी, खीरा, नारियल, धनिया और मीठे फल। मिर्च, अचार, तला हुआ और कड़क चाय-कॉफ़ी कम लें। समय पर खाएँ, क्योंकि देर तक भूखे रहने से जलन और गुस्सा दोनों बढ़ते हैं।',
    },
    patterns: ['pitta food', 'pitta dosha food', 'pitta sattvic', 'pitta milk'],
  },
  {
    id: 'kapha-food',
    title: { en: 'Food for kapha', hi: 'कफ प्रकृति का खाना' },
    answer: {
      en: 'Tradition favours warm, light, well-spiced food for kapha: jowar, bajra, barley, dals and plenty of vegetables. Go easy on sweets, fried food and cold drinks, and keep dinner early. In pregnancy or while breastfeeding, do not cut down how much you eat.',
      hi: 'परंपरा में कफ के लिए गरम, हल्का और मसालों वाला खाना अच्छा माना गया है: ज्वार, बाजरा, जौ, दालें और खूब सब्ज़ियाँ। मीठा, तला और ठंडे पेय कम लें और रात का खाना जल्दी खाएँ। गर्भावस्था या स्तनपान में खाने की मात्रा न घटाएँ।',
    },
    patterns: ['kapha food', 'kapha dosha food', 'kapha milk'],
  },
  {
    id: 'ayurvedic-eating',
    title: { en: 'Eating the Ayurvedic way', hi: 'आयुर्वेद के अनुसार खाना' },
    answer: {
      en: 'Ayurveda values fresh, simple, seasonal food, eaten calmly when you are hungry, with all six tastes across the day. Vata is said to suit warm and moist food, pitta mild and cooling, and kapha light and spiced. Rules about food pairs are tradition; go by what agrees with you.',
      hi: 'आयुर्वेद में ताज़ा, सादा और मौसमी खाना, भूख लगने पर शांति से खाना और दिन भर में छहों रस लेना अच्छा माना गया है। वात के लिए गरम और तर, पित्त के लिए सादा और ठंडा, और कफ के लिए हल्का व मसालों वाला खाना बताया जाता है। विरुद्ध आहार के नियम परंपरा हैं, आप देखें कि आपको क्या माफ़िक आता है।',
    },
    patterns: [
      'ayurveda|dosha food',
      'ayurveda dosha food',
      'sattvic',
      'sattvic food',
      'sattvic ayurveda food',
    ],
  },
  {
    id: 'daily-routine',
    title: { en: 'Dinacharya: a daily routine', hi: 'दिनचर्या कैसी हो' },
    answer: {
      en: 'Dinacharya means a steady daily rhythm. Wake at a fixed time, near sunrise if you have slept enough. Clean your teeth and tongue, drink warm water and move for a while. Make lunch the main meal, dine early and be in bed by about ten. Start with just one of these.',
      hi: 'दिनचर्या यानी रोज़ की एक तय लय। एक ही समय उठें, नींद पूरी हो तो सूर्योदय के आसपास। दाँत और जीभ साफ़ करें, गुनगुना पानी पिएँ और थोड़ा योग या सैर करें। दोपहर का भोजन मुख्य रखें, रात का जल्दी खाएँ और लगभग दस बजे सो जाएँ। शुरुआत किसी एक आदत से करें।',
    },
    practiceIds: ['tadasana', 'anulomVilom'],
    patterns: [
      'routine',
      'dinacharya',
      'dinacharya|routine ayurveda|morning|healthy',
      'dinacharya routine',
      'routine ayurveda morning',
      'ayurveda waking|morning',
      'ayurveda waking morning',
      'wholeDay dinacharya',
    ],
  },
  {
    id: 'oil-massage',
    title: { en: 'Abhyanga: oil massage', hi: 'अभ्यंग: तेल मालिश' },
    answer: {
      en: 'Abhyanga is a gentle self-massage before a bath. Warm a little sesame oil, or coconut oil in summer, and use long strokes on the limbs and circles on the joints. Take care on wet floors. Skip it with fever or broken skin. In pregnancy ask your doctor, and never press the belly.',
      hi: 'नहाने से पहले खुद हल्की तेल मालिश करने को अभ्यंग कहते हैं। तिल का तेल, या गर्मी में नारियल तेल, हल्का गुनगुना करें। हाथ-पैरों पर लंबाई में और जोड़ों पर गोल-गोल मलें। फिसलन से बचें। बुखार या कटी त्वचा पर न करें। गर्भावस्था में डॉक्टर से पूछें और पेट कभी न दबाएँ।',
    },
    patterns: ['massage', 'massage ayurveda|body|benefit|bath', 'massage food'],
  },
  {
    id: 'seasonal-routine',
    title: {
      en: 'Ritucharya: living with the seasons',
      hi: 'ऋतुचर्या: मौसम के साथ जीना',
    },
    answer: {
      en: 'Ritucharya means adjusting to the season. Summer asks for water, shade and light food, the rains for fresh hot meals and clean water, winter for nourishing food and more exercise, and spring for lighter meals. Change over a week or two, and eat what grows locally.',
      hi: 'ऋतुचर्या यानी मौसम के हिसाब से रहन-सहन बदलना। गर्मी में पानी, छाँव और हल्का खाना, बारिश में ताज़ा गरम खाना और साफ़ पानी, सर्दी में पौष्टिक खाना और ज़्यादा व्यायाम, और वसंत में हल्का भोजन अच्छा है। बदलाव एक-दो हफ़्ते में धीरे-धीरे करें और आसपास उगने वाली चीज़ें खाएँ।',
    },
    patterns: [
      'season',
      'ritucharya',
      'season|ritucharya food|routine|ayurveda|change',
      'season ayurveda food|routine',
    ],
  },
  {
    id: 'summer',
    title: { en: 'Staying well in summer', hi: 'गर्मियों में देखभाल' },
    answer: {
      en: 'Drink before you feel thirsty: water, lemon water, buttermilk or coconut water. Eat light meals with cucumber, melon and lauki. Wear loose cotton, exercise early and stay out of the sun from noon to four, above all in pregnancy.',
      hi: 'प्यास लगने से पहले ही पानी, नींबू पानी, छाछ या नारियल पानी पीती रहें। खीरा, तरबूज़ और लौकी के साथ हल्का खाना खाएँ। ढीले सूती कपड़े पहनें, व्यायाम सुबह करें और बारह से चार बजे तक धूप से बचें, खासकर गर्भावस्था में।',
    },
    doctorAdvice: {
      en: 'Confusion, fainting or very hot skin in the heat is an emergency: cool the body and call 112.',
      hi: 'गर्मी में कोई बहकी बातें करे, बेहोश हो या शरीर बहुत तपे, तो शरीर ठंडा करें और 112 मिलाएँ।',
    },
    practiceIds: ['sheetali', 'sheetkari'],
    patterns: [
      'summer',
      'summer food|routine|season|water|care|activity|ayurveda|body',
      'summer season|ayurveda food|routine|care',
      'heat food|care|season',
      'heat season food|care|routine',
      'sweat',
      'summer body heat',
      'heat drink|water',
      'summer dinacharya',
      'hydration heat|summer',
      'hydration water heat|summer',
    ],
  },
  {
    id: 'monsoon',
    title: { en: 'Staying well in the monsoon', hi: 'बरसात में देखभाल' },
    answer: {
      en: 'Drink boiled or filtered water and eat hot, freshly cooked food. Wash greens very well and avoid cut fruit and street food. Change out of damp clothes, keep feet dry and empty any standing water. When you cannot walk outside, do yoga indoors.',
      hi: 'उबला या फ़िल्टर किया पानी पिएँ और गरम, ताज़ा खाना खाएँ। साग बहुत अच्छी तरह धोएँ, और कटे फल व ठेले के खाने से बचें। गीले कपड़े बदल लें, पैर सूखे रखें और आसपास पानी जमा न होने दें। बाहर न टहल सकें तो घर में योग करें।',
    },
    doctorAdvice: {
      en: 'See a doctor early for any fever in this season.',
      hi: 'इस मौसम में बुखार हो तो जल्दी डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['tadasana'],
    patterns: [
      'monsoon food|routine|season|care|healthy|activity|ayurveda|digestion|immunity',
      'monsoon season|ayurveda food|routine|care',
      'monsoon',
      'monsoon dinacharya',
      'monsoon season dinacharya',
      'monsoon milk',
      'monsoon diarrhoea not',
    ],
  },
  {
    id: 'winter',
    title: { en: 'Staying well in winter', hi: 'सर्दियों में देखभाल' },
    answer: {
      en: 'Appetite is stronger now, so enjoy warm, nourishing food: bajra, greens, soups, sesame and peanuts. Keep drinking water, oil your skin and sit in the sun. Warm up before exercise, and stay indoors on smoggy mornings. Never sleep in a closed room with a coal fire.',
      hi: 'इस मौसम में भूख अच्छी लगती है, तो गरम और पौष्टिक खाना लें: बाजरा, साग, सूप, तिल और मूँगफली। पानी पीती रहें, त्वचा पर तेल लगाएँ और धूप में बैठें। व्यायाम से पहले शरीर गरम करें और धुंध वाली सुबह घर में ही करें। बंद कमरे में अँगीठी जलाकर कभी न सोएँ।',
    },
    practiceIds: ['suryaBhedana', 'tadasana'],
    patterns: [
      'winter',
      'winter food|routine|season|care|activity|ayurveda',
      'winter season|ayurveda food|routine|care',
      'winter dinacharya',
      'winter body heat',
    ],
  },
  {
    id: 'cleanses',
    title: { en: 'Detox and panchakarma', hi: 'डिटॉक्स और पंचकर्म' },
    answer: {
      en: 'Your liver and kidneys clean the body all day, so detox drinks and cleanses are not needed. Simple food, water and sleep are enough. Panchakarma is an intensive treatment for a qualified doctor to supervise. Never try it at home, in pregnancy or while breastfeeding.',
      hi: 'लिवर और किडनी दिन भर शरीर की सफ़ाई करते हैं, इसलिए डिटॉक्स ड्रिंक या सफ़ाई के नुस्खों की ज़रूरत नहीं। सादा खाना, पानी और नींद काफ़ी हैं। पंचकर्म एक गहन उपचार है जो योग्य वैद्य की देखरेख में ही होता है। इसे घर पर, गर्भावस्था में या स्तनपान के दौरान कभी न करें।',
    },
    patterns: ['detox', 'detox ayurveda|food|water'],
  },
];
