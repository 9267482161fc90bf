import type { KnowledgeEntry } from './types';

export const PREGNANCY_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'pregnancy-care',
    title: {
      en: 'Caring for yourself in pregnancy',
      hi: 'गर्भावस्था में अपनी देखभाल',
    },
    answer: {
      en: 'Eat regular home-cooked meals, drink enough water, walk gently and rest when you are tired. Keep every check-up. Stay away from tobacco, alcohol and heavy lifting, and take no medicine or herb without asking your doctor. Let your family share the work.',
      hi: 'समय पर घर का खाना खाएँ, पानी पीती रहें, हल्का टहलें और थकने पर आराम करें। कोई जाँच न छोड़ें। तंबाकू, शराब और भारी सामान उठाने से बचें। डॉक्टर से पूछे बिना कोई दवा या जड़ी-बूटी न लें। घर के काम में परिवार की मदद लें।',
    },
    doctorAdvice: {
      en: 'Go to hospital at once for bleeding, leaking water, a bad headache, blurred vision, strong pain or fewer baby movements.',
      hi: 'खून या पानी आए, तेज़ सिरदर्द हो, धुँधला दिखे, तेज़ दर्द हो या बच्चे की हलचल कम लगे, तो तुरंत अस्पताल जाएँ।',
    },
    practiceIds: ['udarShvasan', 'sukhasana'],
    patterns: ['pregnancy', 'pregnancy care|avoid|routine|dosha'],
  },
  {
    id: 'pregnancy-signs',
    title: {
      en: 'Early signs and the pregnancy test',
      hi: 'गर्भ के शुरुआती लक्षण और टेस्ट',
    },
    answer: {
      en: 'A missed period, tender breasts, nausea, tiredness and passing urine more often are common early signs, but only a test can tell. Use a home kit about a week after the missed date, with the first urine of the morning. If it is negative and no period comes, repeat it in a week.',
      hi: 'पीरियड न आना, स्तनों में भारीपन, जी मिचलाना, थकान और बार-बार पेशाब आना शुरुआती लक्षण हो सकते हैं, पर पक्का पता टेस्ट से ही चलता है। तारीख निकलने के लगभग एक हफ़्ते बाद सुबह के पहले पेशाब से घर पर टेस्ट करें। नेगेटिव आए और पीरियड भी न आए, तो हफ़्ते भर बाद दोबारा करें।',
    },
    doctorAdvice: {
      en: 'See a doctor soon after a positive test, and at once for pain on one side or bleeding.',
      hi: 'टेस्ट पॉज़िटिव आए तो जल्दी डॉक्टर से मिलें। एक तरफ़ दर्द हो या खून आए तो तुरंत जाएँ।',
    },
    patterns: [
      'pregnancyTest',
      'pregnancyTest pregnancy|period',
      'pregnancyTest period late|missed|notCome',
      'pregnancy symptom|know|check',
      'pregnancy symptom early|begin',
      'pregnancyTest meaning',
    ],
  },
  {
    id: 'pregnancy-food',
    title: { en: 'What to eat in pregnancy', hi: 'गर्भावस्था में क्या खाएँ' },
    answer: {
      en: 'You need better food, not double. Each day have dal or another protein, greens, fruit, whole grains and a calcium source such as curd or ragi. From the fourth month add one small extra meal. Drink plenty of clean water, wash produce well and cook everything fully.',
      hi: 'आपको दुगना नहीं, बेहतर खाना चाहिए। रोज़ दाल या कोई और प्रोटीन, हरी सब्ज़ी, फल, साबुत अनाज और दही या रागी जैसी कैल्शियम वाली चीज़ लें। चौथे महीने से एक छोटा भोजन और जोड़ लें। साफ़ पानी खूब पिएँ, फल-सब्ज़ी अच्छी तरह धोएँ और खाना पूरा पकाकर खाएँ।',
    },
    doctorAdvice: {
      en: 'Tell your doctor if you cannot eat, or crave mud, chalk or ice.',
      hi: 'खाना न खाया जाए, या मिट्टी, चॉक या बर्फ़ खाने का मन करे, तो डॉक्टर को बताएँ।',
    },
    patterns: [
      'pregnancy food|hunger|craving|water',
      'pregnancy food protein|calcium',
      'pregnancy milk|nutrition',
      'pregnancy sweet|junkFood|breakfast|drink|protein|calcium',
    ],
  },
  {
    id: 'pregnancy-food-cautions',
    title: { en: 'Foods to avoid in pregnancy', hi: 'गर्भावस्था में क्या न खाएँ' },
    answer: {
      en: 'Avoid alcohol, tobacco, unboiled milk, raw sprouts, undercooked egg, meat or fish, and raw or half-ripe papaya. Keep tea and coffee to two small cups a day. Washed ripe fruit and everyday spices in cooking are fine. Do not fast or take herbal mixtures without asking your doctor.',
      hi: 'शराब, तंबाकू, बिना उबला दूध, कच्चे अंकुरित अनाज, अधपका अंडा या मांस-मछली और कच्चा या अधपका पपीता न लें। चाय-कॉफ़ी दिन में दो छोटे कप तक रखें। धुले हुए पके फल और खाने में पड़ने वाले रोज़ के मसाले ठीक हैं। डॉक्टर से पूछे बिना व्रत न रखें और कोई काढ़ा न लें।',
    },
    patterns: [
      'pregnancy food avoid',
      'pregnancy papaya|tea|coffee|tobacco|spice',
      'pregnancy food papaya|tea|coffee|spice',
    ],
  },
  {
    id: 'pregnancy-fasting',
    title: { hi: 'गर्भावस्था में व्रत या रोज़ा', en: 'Fasting in pregnancy' },
    answer: {
      hi: 'गर्भावस्था में व्रत या रोज़ा रखने से पहले अपनी डॉक्टर से पूछें। देर तक भूखे-प्यासे रहने से चक्कर, पानी की कमी और शुगर गिरने का डर रहता है। बिना पानी का व्रत न रखें। ज़्यादातर परंपराओं में गर्भवती को छूट है, और आप खाते-पीते हुए भी पूजा या इबादत कर सकती हैं।',
      en: 'Ask your doctor before you keep any fast in pregnancy. Long hours without food or water can bring dizziness, dehydration and low sugar. Do not fast without water. Most traditions excuse a pregnant woman, and you can still join in prayer while eating and drinking.',
    },
    doctorAdvice: {
      hi: 'चक्कर आए तो व्रत तुरंत खोल दें। बच्चे की हलचल कम लगे या पेट में दर्द उठे, तो तुरंत अस्पताल जाएँ।',
      en: 'Break the fast if you feel dizzy. Go to hospital at once if the baby moves less or pains begin.',
    },
    patterns: [
      'pregnancy fasting !bloodSugar',
      'pregnancy fasting food|water !bloodSugar',
    ],
  },
  {
    id: 'pregnancy-nausea',
    title: { en: 'Nausea in pregnancy', hi: 'गर्भावस्था में उल्टी और मतली' },
    answer: {
      en: 'Nausea is common in the first three months and usually eases by the fourth. Nibble something dry before getting up, eat a little every two or three hours, and sip water through the day. Fresh air and the smell of lemon help; oily food and an empty stomach make it worse.',
      hi: 'पहले तीन महीनों में जी मिचलाना आम है और चौथे महीने तक अक्सर कम हो जाता है। बिस्तर से उठने से पहले कुछ सूखा खा लें, हर दो-तीन घंटे में थोड़ा-थोड़ा खाएँ और घूँट-घूँट पानी पिएँ। ताज़ी हवा और नींबू की महक से आराम मिलता है। तला खाना और खाली पेट इसे बढ़ाते हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor the same day if you cannot keep water down, pass very little urine or feel dizzy.',
      hi: 'पानी भी न रुके, पेशाब बहुत कम हो या चक्कर आएँ, तो उसी दिन डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: ['pregnancy nausea', 'pregnancy nausea food|morning'],
  },
  {
    id: 'pregnancy-exercise',
    title: {
      en: 'Yoga and exercise in pregnancy',
      hi: 'गर्भावस्था में योग और व्यायाम',
    },
    answer: {
      en: 'If your doctor agrees, a daily walk, gentle poses and slow breathing are good for you both. Keep a pace at which you can talk. Leave out lying on the belly or flat on the back, deep twists, jumping, holding the breath, kapalbhati and bhastrika. The app filters these out when your profile says pregnant.',
      hi: 'डॉक्टर की हाँ हो, तो रोज़ टहलना, हल्के आसन और धीमी साँस आप दोनों के लिए अच्छे हैं। रफ़्तार इतनी रखें कि बात कर सकें। पेट के बल या पीठ पर सीधा लेटना, गहरा मुड़ना, कूदना, साँस रोकना, कपालभाति और भस्त्रिका न करें। प्रोफ़ाइल में गर्भावस्था चुनने पर ऐप ये अभ्यास नहीं सुझाता।',
    },
    doctorAdvice: {
      en: 'Stop and call your doctor for pain, dizziness, bleeding or leaking water.',
      hi: 'दर्द हो, चक्कर आए, या खून या पानी आए, तो रुक जाएँ और तुरंत डॉक्टर से बात करें।',
    },
    practiceIds: ['marjariasana', 'baddhaKonasana', 'udarShvasan'],
    patterns: [
      'pregnancy activity|meditation|sunSalutation',
      'pregnancy activity avoid|safe',
    ],
  },
  {
    id: 'pregnancy-back-pain',
    title: { en: 'Back pain in pregnancy', hi: 'गर्भावस्था में कमर दर्द' },
    answer: {
      en: 'As the baby grows, your joints loosen and the back works harder. Sit with support, wear flat footwear, bend at the knees and avoid lifting or standing for long. Sleep on your side with a pillow between the knees. Gentle stretches help if your doctor agrees.',
      hi: 'बच्चा बढ़ने के साथ जोड़ ढीले होते हैं और कमर पर ज़ोर पड़ता है। सहारा लेकर बैठें, सपाट चप्पल पहनें, झुकने की जगह घुटने मोड़ें, और वज़न उठाने या देर तक खड़े रहने से बचें। करवट लेकर घुटनों के बीच तकिया रखकर सोएँ। डॉक्टर की हाँ हो तो हल्का खिंचाव भी मदद करता है।',
    },
    doctorAdvice: {
      en: 'Go to hospital if the pain comes in waves, or with fever, bleeding or burning urine.',
      hi: 'दर्द रुक-रुककर लहरों में आए, या साथ में बुखार, खून या पेशाब में जलन हो, तो अस्पताल जाएँ।',
    },
    practiceIds: ['marjariasana', 'tadasana'],
    patterns: [
      'pregnancy back',
      'pregnancy back pain',
      'pregnancy back pain activity',
    ],
  },
  {
    id: 'pregnancy-sleep',
    title: { en: 'Sleeping well in pregnancy', hi: 'गर्भावस्था में नींद और करवट' },
    answer: {
      en: 'From about the seventh month, go to sleep on your side; left or right is fine. If you wake on your back, simply turn over. Pillows under the bump and between the knees help. Eat dinner early, drink most of your water by evening and take a short rest in the day.',
      hi: 'लगभग सातवें महीने से करवट लेकर ही सोएँ, बाईं हो या दाईं। नींद में सीधी हो जाएँ तो घबराएँ नहीं, बस करवट ले लें। पेट के नीचे और घुटनों के बीच तकिया रखने से आराम मिलता है। रात का खाना जल्दी खाएँ, ज़्यादातर पानी शाम तक पी लें और दिन में थोड़ा आराम करें।',
    },
    doctorAdvice: {
      en: 'Tell your doctor if worry, loud snoring or itching keeps you awake.',
      hi: 'चिंता, तेज़ खर्राटों या खुजली से नींद न आए, तो डॉक्टर को बताएँ।',
    },
    practiceIds: ['bhramari', 'udarShvasan'],
    patterns: [
      'pregnancy sleep|insomnia|posture',
      'pregnancy sleep posture|insomnia|back',
    ],
  },
  {
    id: 'pregnancy-digestion',
    title: {
      en: 'Acidity and constipation in pregnancy',
      hi: 'गर्भावस्था में एसिडिटी और कब्ज़',
    },
    answer: {
      en: 'Pregnancy hormones slow digestion, so acidity, gas and constipation are common. Eat small meals, stay upright for two hours afterwards and go easy on fried and spicy food. Water, fruit, vegetables and a gentle walk keep things moving. Take no churan or laxative on your own.',
      hi: 'गर्भावस्था के हार्मोन पाचन धीमा कर देते हैं, इसलिए एसिडिटी, गैस और कब्ज़ आम हैं। थोड़ा-थोड़ा खाएँ, खाने के बाद दो घंटे न लेटें और तला-तीखा कम लें। पानी, फल, सब्ज़ियाँ और हल्की सैर पेट साफ़ रखती हैं। अपने मन से कोई चूरन या पेट साफ़ करने की दवा न लें।',
    },
    doctorAdvice: {
      en: 'Pain under the ribs, above all with a headache or swelling, needs a doctor at once.',
      hi: 'पसलियों के नीचे दर्द हो, खासकर सिरदर्द या सूजन के साथ, तो तुरंत डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['sukhasana', 'udarShvasan'],
    patterns: [
      'pregnancy acidity|constipation|bloating|digestion|piles',
      'pregnancy acidity|constipation|bloating|digestion food',
      'pregnancy burning food',
    ],
  },
  {
    id: 'pregnancy-swelling',
    title: {
      en: 'Swollen feet and leg cramps in pregnancy',
      hi: 'गर्भावस्था में पैरों की सूजन और ऐंठन',
    },
    answer: {
      en: 'Mild swelling of both feet by evening, and calf cramps at night, are common in later months. Rest with your feet raised, circle your ankles, walk a little and keep drinking water. For a cramp, pull your toes towards you.',
      hi: 'आखिरी महीनों में शाम तक दोनों पैरों में हल्की सूजन और रात में पिंडली में ऐंठन आम है। पैर ऊँचे रखकर आराम करें, टखने घुमाएँ, थोड़ा टहलें और पानी पीती रहें। ऐंठन हो तो पंजे को अपनी ओर खींचें।',
    },
    doctorAdvice: {
      en: 'Go to hospital at once for sudden swelling of the face or hands, swelling with a headache, or one painful swollen leg.',
      hi: 'चेहरे या हाथों पर अचानक सूजन आए, सूजन के साथ सिरदर्द हो, या एक ही पैर सूजकर दुखे, तो तुरंत अस्पताल जाएँ।',
    },
    patterns: ['pregnancy swelling|leg', 'pregnancy leg swelling|cramp|pain'],
  },
  {
    id: 'pregnancy-cramps',
    title: { en: 'Belly twinges in pregnancy', hi: 'गर्भावस्था में पेट में खिंचाव' },
    answer: {
      en: 'Brief, mild pulling at the sides of the belly is common as the womb grows, and should settle when you rest or change position. Get up slowly and drink water. Do not press, massage or put strong heat on the belly, and take no painkiller on your own.',
      hi: 'बच्चेदानी बढ़ने से पेट के किनारों पर थोड़ी देर का हल्का खिंचाव आम है। यह आराम करने या करवट बदलने से चला जाना चाहिए। धीरे उठें और पानी पिएँ। पेट को न दबाएँ, न मालिश या तेज़ सिकाई करें, और अपने मन से दर्द की दवा न लें।',
    },
    doctorAdvice: {
      en: 'Go to hospital at once if pain is strong, one-sided, regular or lasting, or comes with bleeding, leaking or fever.',
      hi: 'दर्द तेज़ हो, एक तरफ़ हो, बार-बार उठे या बना रहे, या साथ में खून, पानी या बुखार हो, तो तुरंत अस्पताल जाएँ।',
    },
    patterns: ['pregnancy cramp', 'pregnancy stomach pain|cramp'],
  },
  {
    id: 'pregnancy-tiredness',
    title: {
      en: 'Tiredness and iron in pregnancy',
      hi: 'गर्भावस्था में थकान और आयरन',
    },
    answer: {
      en: 'Tiredness is common in the first and last months, and your need for iron rises a lot. Rest, get up slowly, and eat dal, chana and greens with lemon or guava. Keep tea an hour away from meals. Food alone is rarely enough now, so follow what your doctor prescribes.',
      hi: 'शुरू और आखिर के महीनों में थकान आम है, और आयरन की ज़रूरत बहुत बढ़ जाती है। आराम करें, धीरे उठें, और दाल, चना, साग के साथ नींबू या अमरूद लें। चाय खाने से एक घंटा दूर रखें। इस समय सिर्फ़ खाने से कमी अक्सर पूरी नहीं होती, इसलिए डॉक्टर की बताई बात मानें।',
    },
    doctorAdvice: {
      en: 'See your doctor soon if you look pale, feel dizzy or get breathless easily.',
      hi: 'चेहरा पीला लगे, चक्कर आएँ या जल्दी साँस फूले, तो जल्दी डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'pregnancy tired|sleepy|anaemia|iron|dizzy',
      'pregnancy anaemia|iron food',
      'pregnancy sleepy sleep',
    ],
  },
  {
    id: 'pregnancy-headache',
    title: { en: 'Headaches in pregnancy', hi: 'गर्भावस्था में सिरदर्द' },
    answer: {
      en: 'Mild headaches are common early on, often from hunger, thirst or short sleep. Drink water, eat something and rest in a quiet room. Take no painkiller without asking. After the fifth month a headache can be a sign of raised blood pressure, so have it checked the same day.',
      hi: 'शुरुआती महीनों में भूख, प्यास या कम नींद से हल्का सिरदर्द आम है। पानी पिएँ, कुछ खाएँ और शांत कमरे में आराम करें। बिना पूछे दर्द की दवा न लें। पाँचवें महीने के बाद सिरदर्द बढ़े हुए बीपी का संकेत हो सकता है, इसलिए उसी दिन बीपी जँचवाएँ।',
    },
    doctorAdvice: {
      en: 'Go to hospital at once if it is strong or lasting, or comes with blurred vision or swelling.',
      hi: 'दर्द तेज़ हो या न जाए, धुँधला दिखे या सूजन हो, तो तुरंत अस्पताल जाएँ।',
    },
    patterns: ['pregnancy headache', 'pregnancy head pain'],
  },
  {
    id: 'pregnancy-checkups',
    title: {
      en: 'Check-ups, BP and sugar in pregnancy',
      hi: 'गर्भावस्था में जाँच, बीपी और शुगर',
    },
    answer: {
      en: "Register in the first three months and go to every visit, at least four. They check weight, blood pressure, haemoglobin, sugar and the baby's growth, and tell you when scans and vaccines are due. Raised pressure or sugar often has no symptoms and needs your doctor's own plan.",
      hi: 'पहले तीन महीनों में ही पंजीकरण कराएँ और हर जाँच पर जाएँ, कम से कम चार बार। इनमें वज़न, बीपी, हीमोग्लोबिन, शुगर और बच्चे की बढ़त देखी जाती है, और सोनोग्राफ़ी व टीकों का समय बताया जाता है। बढ़े बीपी या शुगर के अक्सर लक्षण नहीं होते, और इनमें डॉक्टर की सलाह से ही चलना होता है।',
    },
    doctorAdvice: {
      en: 'If the upper pressure reaches 140 or the lower 90, see a doctor that day. At 160 or 110, go to hospital at once. Show your doctor soon any sugar of 92 or more fasting, or 140 or more after food.',
      hi: 'ऊपर का बीपी 140 या नीचे का 90 हो जाए तो उसी दिन डॉक्टर को दिखाएँ। 160 या 110 हो तो तुरंत अस्पताल जाएँ। शुगर खाली पेट 92 या खाने के बाद 140 तक पहुँचे, तो जल्दी डॉक्टर को बताएँ।',
    },
    patterns: [
      'pregnancy checkup|doctor|scan|vaccine|bloodPressure|bloodSugar|thyroid',
      'pregnancy bloodPressure|bloodSugar food|high|normal',
      'pregnancy bloodSugar food after',
    ],
  },
  {
    id: 'pregnancy-weight',
    title: { en: 'Weight in pregnancy', hi: 'गर्भावस्था में वज़न' },
    answer: {
      en: 'Gaining weight is a healthy part of pregnancy, and most of it comes after the third month. Many women gain about 10 to 12 kilos, but the right amount depends on where you began. This is not a time to diet. Eat regular meals and let your check-ups track it.',
      hi: 'गर्भावस्था में वज़न बढ़ना सेहत की निशानी है, और ज़्यादातर वज़न तीसरे महीने के बाद बढ़ता है। कई महिलाओं का 10 से 12 किलो बढ़ता है, पर सही मात्रा आपके पहले के वज़न पर निर्भर है। यह डाइटिंग का समय नहीं है। समय पर खाएँ और हर जाँच में वज़न कराएँ।',
    },
    doctorAdvice: {
      en: 'Tell your doctor if you lose weight, or gain it suddenly with swelling.',
      hi: 'वज़न घटे, या सूजन के साथ अचानक बढ़े, तो डॉक्टर को बताएँ।',
    },
    patterns: ['pregnancy weight|weightLoss|weightGain'],
  },
  {
    id: 'pregnancy-emotions',
    title: { en: 'Worry and mood in pregnancy', hi: 'गर्भावस्था में चिंता और मन' },
    answer: {
      en: 'Joy, worry and tears can all come in one day, and everyday worry does not harm your baby. Share your fears with someone you trust and bring your questions to check-ups. Slow breathing without holding, a gentle walk and rest all help.',
      hi: 'एक ही दिन में खुशी, चिंता और रोना, सब आ सकता है। रोज़ की छोटी-मोटी चिंता से बच्चे को नुकसान नहीं होता। अपने डर किसी भरोसेमंद से कहें और सवाल जाँच के समय पूछ लें। बिना रोके धीमी साँस लेना, हल्की सैर और आराम मदद करते हैं।',
    },
    doctorAdvice: {
      en: 'If worry or sadness lasts two weeks, tell your doctor or call Tele-MANAS free on 14416.',
      hi: 'चिंता या उदासी दो हफ़्ते बनी रहे, तो डॉक्टर को बताएँ या टेली-मानस 14416 पर मुफ़्त बात करें।',
    },
    practiceIds: ['bhramari', 'udarShvasan'],
    patterns: [
      'pregnancy stress|anxiety|mood|sad|anger',
      'pregnancy troubled|fear|listless',
    ],
  },
  {
    id: 'pregnancy-daily-life',
    title: {
      en: 'Work, travel and intimacy in pregnancy',
      hi: 'गर्भावस्था में काम, सफ़र और संबंध',
    },
    answer: {
      en: 'In an uncomplicated pregnancy, everyday work, stairs, short journeys and sex are usually fine. Take breaks, avoid heavy loads and long standing, and wear the seat belt below the bump. The middle months are easiest for travel. Carry water and your medical papers.',
      hi: 'गर्भावस्था सामान्य हो तो रोज़ का काम, सीढ़ियाँ, छोटा सफ़र और संबंध आम तौर पर ठीक हैं। बीच-बीच में आराम करें, भारी वज़न और देर तक खड़े रहने से बचें, और सीट बेल्ट पेट के नीचे बाँधें। सफ़र के लिए बीच के महीने सबसे आसान हैं। पानी और जाँच के कागज़ साथ रखें।',
    },
    doctorAdvice: {
      en: 'Ask your doctor first before a long trip, or if you have had bleeding, a low placenta or an early birth.',
      hi: 'लंबे सफ़र से पहले, या कभी खून आया हो, आँवल नीचे हो या पिछली डिलीवरी समय से पहले हुई हो, तो डॉक्टर से पूछ लें।',
    },
    patterns: ['pregnancy travel|sex|housework'],
  },
  {
    id: 'baby-movements',
    title: { en: 'Feeling the baby move', hi: 'गर्भ में बच्चे की हलचल' },
    answer: {
      en: 'Most women first feel movements between the fourth and sixth month. In time your baby will have a daily pattern of its own. Get to know it: movements should not lessen near the due date.',
      hi: 'ज़्यादातर महिलाओं को चौथे से छठे महीने के बीच पहली हलचल महसूस होती है। धीरे-धीरे बच्चे के हिलने-डुलने का रोज़ का अपना समय बन जाता है। उसे पहचानें, क्योंकि डिलीवरी पास आने पर भी हलचल कम नहीं होनी चाहिए।',
    },
    doctorAdvice: {
      en: 'If movements lessen or change, go to hospital at once, even at night. Tell your doctor if you feel none by 24 weeks.',
      hi: 'हलचल कम हो या बदली हुई लगे, तो रात हो तब भी तुरंत अस्पताल जाएँ। 24 हफ़्ते तक हलचल न लगे तो डॉक्टर को बताएँ।',
    },
    patterns: ['kick baby|pregnancy', 'kick baby pregnancy'],
  },
  {
    id: 'birth-preparation',
    title: { en: 'Preparing for the birth', hi: 'डिलीवरी की तैयारी' },
    answer: {
      en: 'Choose a hospital, plan transport and pack your papers by the eighth month. Walking and slow breathing build stamina, though no food or pose can promise a normal delivery. Labour pains come regularly and grow stronger and closer together. For an ambulance call 108.',
      hi: 'आठवें महीने तक अस्पताल और गाड़ी तय कर लें और कागज़ों के साथ बैग तैयार रखें। टहलने और धीमी साँस के अभ्यास से दम बढ़ता है, पर कोई खाना या आसन नॉर्मल डिलीवरी की गारंटी नहीं देता। प्रसव का दर्द नियमित आता है और तेज़ व जल्दी-जल्दी होता जाता है। एम्बुलेंस के लिए 108 मिलाएँ।',
    },
    doctorAdvice: {
      en: 'Go to hospital when pains are regular, and at once if your water breaks or you bleed.',
      hi: 'दर्द नियमित आने लगे तो अस्पताल जाएँ। पानी छूटे या खून आए तो तुरंत जाएँ।',
    },
    practiceIds: ['udarShvasan', 'baddhaKonasana'],
    patterns: [
      'labour',
      'labour pregnancy|activity|food|symptom|pain',
      'labour pregnancy activity|food|symptom',
      'delivery prepare|symptom|before',
      'delivery normal !after',
    ],
  },
  {
    id: 'pregnancy-loss',
    title: { en: 'Recovering after a miscarriage', hi: 'गर्भपात के बाद सँभलना' },
    answer: {
      en: 'Losing a pregnancy is hard, and it is almost never caused by something you did. Rest, eat well and give your grief time. Periods usually return in 4 to 8 weeks. Most women go on to have a healthy pregnancy when they feel ready.',
      hi: 'गर्भ गिरने का दुख बहुत गहरा होता है। इसके लिए खुद को दोष न दें, यह रोज़ के कामकाज या खाने से नहीं होता। आराम करें, अच्छा खाएँ और मन को समय दें। पीरियड अक्सर 4 से 8 हफ़्ते में लौट आता है। तैयार होने पर ज़्यादातर महिलाएँ आगे स्वस्थ बच्चे को जन्म देती हैं।',
    },
    doctorAdvice: {
      en: 'Have a follow-up visit. Go at once for heavy bleeding, fever, strong pain or smelly discharge.',
      hi: 'एक बार डॉक्टर को ज़रूर दिखाएँ। ज़्यादा खून, बुखार, तेज़ दर्द या बदबूदार पानी हो तो तुरंत जाएँ।',
    },
    practiceIds: ['udarShvasan'],
    patterns: [
      'miscarriage',
      'miscarriage conceive|period|pregnancy|food|activity|sad|tired',
    ],
  },
];
