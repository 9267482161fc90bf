import type { LibraryItem } from '../../domain/practice/types';

export const ASANAS = {
  sukhasana: {
    id: 'sukhasana',
    kind: 'asana',
    title: { hi: 'सुखासन', en: 'Sukhasana' },
    meaning: { hi: 'आराम से बैठने का आसन', en: 'Easy pose' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: ['crossLegged'],
    symptomTags: ['stress', 'moodSwings', 'headache', 'nausea', 'poorSleep'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['calm', 'rest', 'sleep'],
    steps: [
      {
        hi: 'पालथी मारकर बैठें। ज़मीन पर बैठना कठिन हो, तो कुर्सी ले लें।',
        en: 'Sit cross-legged. If the floor is hard to manage, take a chair.',
        pauseSeconds: 8,
      },
      {
        hi: 'हाथ घुटनों पर रखें। कंधे ढीले छोड़ दें।',
        en: 'Rest your hands on your knees. Let your shoulders drop.',
        pauseSeconds: 5,
      },
      {
        hi: 'पीठ सीधी करें, जैसे सिर को कोई धागा ऊपर खींच रहा हो।',
        en: 'Sit tall, as if a thread were lifting the top of your head.',
        pauseSeconds: 6,
      },
      {
        hi: 'आँखें बंद करें। साँस को आते और जाते हुए महसूस करें।',
        en: 'Close your eyes. Feel the breath come in and go out.',
        pauseSeconds: 50,
      },
      {
        hi: 'मन भटके, तो कोई बात नहीं। ध्यान वापस साँस पर ले आएँ।',
        en: 'If your mind wanders, that is fine. Bring it back to the breath.',
        pauseSeconds: 55,
      },
      {
        hi: 'एक गहरी साँस लें और धीरे से आँखें खोलें।',
        en: 'Take one deep breath and slowly open your eyes.',
        pauseSeconds: 4,
      },
    ],
    benefits: [
      { hi: 'मन को ठहराव देता है', en: 'Settles the mind' },
      { hi: 'सीधा बैठने की आदत डालता है', en: 'Builds the habit of sitting tall' },
      {
        hi: 'प्राणायाम और ध्यान के लिए तैयार करता है',
        en: 'Prepares you for breathing practice and meditation',
      },
    ],
    cautions: [
      {
        hi: 'घुटनों या कूल्हों में खिंचाव लगे, तो तह किए कंबल या कुर्सी पर बैठें।',
        en: 'If your knees or hips pull, sit on a folded blanket or a chair.',
      },
      {
        hi: 'पैर सुन्न होने लगें, तो उन्हें खोल लें।',
        en: 'Uncross your legs if they start to go numb.',
      },
    ],
  },
  tadasana: {
    id: 'tadasana',
    kind: 'asana',
    title: { hi: 'ताड़ासन', en: 'Tadasana' },
    meaning: { hi: 'सीधे खड़े होने का आसन', en: 'Mountain pose' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: [],
    symptomTags: ['lowEnergy', 'backPain'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['energy', 'circulation'],
    steps: [
      {
        hi: 'सीधी खड़ी हों। पैरों के बीच थोड़ी जगह रखें।',
        en: 'Stand up, with your feet a little apart.',
        pauseSeconds: 5,
      },
      {
        hi: 'दोनों पैरों पर बराबर वज़न डालें। घुटनों को अकड़ाएँ नहीं।',
        en: 'Put equal weight on both feet. Keep your knees soft.',
        pauseSeconds: 6,
      },
      {
        hi: 'हाथ बगल में सीधे रखें। कंधे पीछे और नीचे ले जाएँ।',
        en: 'Let your arms hang by your sides. Roll your shoulders back and down.',
        pauseSeconds: 5,
      },
      {
        hi: 'साँस लेते हुए रीढ़ को लंबा करें। नज़र सामने रखें।',
        en: 'Breathe in and lengthen your spine. Look straight ahead.',
        pauseSeconds: 8,
      },
      {
        hi: 'इसी तरह स्थिर रहें और आठ धीमी साँसें लें।',
        en: 'Stay steady like this for eight slow breaths.',
        pauseSeconds: 48,
      },
      {
        hi: 'अब शरीर ढीला छोड़ें और पैरों को हल्का-सा हिला लें।',
        en: 'Now relax, and gently shake out your legs.',
        pauseSeconds: 4,
      },
    ],
    benefits: [
      { hi: 'शरीर को सीधा और सजग करता है', en: 'Leaves you upright and alert' },
      {
        hi: 'देर तक बैठने के बाद अच्छा लगता है',
        en: 'Feels good after long sitting',
      },
      { hi: 'पैरों को स्थिर रहना सिखाता है', en: 'Teaches the legs to be steady' },
    ],
    cautions: [
      {
        hi: 'चक्कर आते हों, तो दीवार से पीठ लगाकर खड़ी हों। चक्कर आए, तो बैठ जाएँ।',
        en: 'If you get dizzy easily, stand with your back to a wall. Sit down if you feel faint.',
      },
      {
        hi: 'गर्भावस्था में पैरों के बीच ज़्यादा जगह रखें।',
        en: 'In pregnancy, keep your feet wider apart.',
      },
    ],
  },
  balasana: {
    id: 'balasana',
    kind: 'asana',
    title: { hi: 'बालासन', en: 'Balasana' },
    meaning: { hi: 'बच्चे की तरह आराम', en: 'Child’s pose' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: ['kneeLoad', 'deepBend'],
    symptomTags: ['cramps', 'lowEnergy', 'backPain', 'stress', 'poorSleep'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['rest', 'sleep', 'calm', 'periodComfort'],
    steps: [
      {
        hi: 'घुटने मोड़कर एड़ियों पर बैठें।',
        en: 'Kneel and sit back on your heels.',
        pauseSeconds: 8,
      },
      {
        hi: 'साँस छोड़ते हुए आगे झुकें। माथा ज़मीन या तकिए पर टिकाएँ।',
        en: 'Breathe out and fold forward. Rest your forehead on the floor or a pillow.',
        pauseSeconds: 8,
      },
      {
        hi: 'हाथ पीछे, पैरों के पास रखें। हथेलियाँ ऊपर की ओर रहें।',
        en: 'Lay your arms back beside your legs, palms up.',
        pauseSeconds: 6,
      },
      {
        hi: 'हर साँस के साथ पीठ को फैलते हुए महसूस करें।',
        en: 'Feel your back widen with every breath.',
        pauseSeconds: 55,
      },
      {
        hi: 'कंधे, जबड़ा और माथा ढीला छोड़ दें। कुछ देर ऐसे ही रहें।',
        en: 'Soften your shoulders, jaw and forehead. Stay here a while.',
        pauseSeconds: 55,
      },
      {
        hi: 'हथेलियों का सहारा लेकर धीरे से उठें। सिर सबसे बाद में उठाएँ।',
        en: 'Press into your palms and come up slowly, head last.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'थके शरीर को आराम देता है', en: 'Rests a tired body' },
      {
        hi: 'कमर और कूल्हों को हल्का खिंचाव देता है',
        en: 'Gently stretches the lower back and hips',
      },
      {
        hi: 'पीरियड के दिनों में कई महिलाओं को अच्छा लगता है',
        en: 'Many women find it soothing on period days',
      },
    ],
    cautions: [
      {
        hi: 'पेट दबे, तो घुटनों के बीच जगह बढ़ा लें।',
        en: 'If your belly feels squeezed, take your knees wider.',
      },
      { hi: 'खाने के तुरंत बाद न करें।', en: 'Do not do it just after a meal.' },
    ],
  },
  bhujangasana: {
    id: 'bhujangasana',
    kind: 'asana',
    title: { hi: 'भुजंगासन', en: 'Bhujangasana' },
    meaning: { hi: 'फन उठाए नाग जैसा आसन', en: 'Cobra pose' },
    durationMinutes: 2,
    intensity: 'moderate',
    demands: ['prone', 'backbend'],
    symptomTags: ['backPain', 'lowEnergy', 'irregularPeriods'],
    doshaTags: ['kapha', 'pitta'],
    goalTags: ['energy', 'breath'],
    steps: [
      {
        hi: 'पेट के बल लेटें। पैर पीछे सीधे रखें।',
        en: 'Lie on your belly with your legs long.',
        pauseSeconds: 8,
      },
      {
        hi: 'हथेलियाँ कंधों के नीचे रखें। कोहनियाँ शरीर के पास रहें।',
        en: 'Place your palms under your shoulders, elbows close to your body.',
        pauseSeconds: 5,
      },
      {
        hi: 'साँस लेते हुए छाती उठाएँ। कोहनियाँ थोड़ी मुड़ी रखें।',
        en: 'Breathe in and lift your chest. Keep your elbows a little bent.',
        pauseSeconds: 6,
      },
      {
        hi: 'कूल्हे ज़मीन पर टिके रहें। चार साँसों तक रुकें, फिर धीरे से नीचे आएँ।',
        en: 'Keep your hips on the floor. Stay for four breaths, then lower slowly.',
        pauseSeconds: 25,
      },
      {
        hi: 'एक बार फिर उठें। चार साँसें लें और नीचे आ जाएँ।',
        en: 'Lift once more. Take four breaths and come down.',
        pauseSeconds: 28,
      },
      {
        hi: 'गाल ज़मीन पर टिकाकर आराम करें।',
        en: 'Turn one cheek to the floor and rest.',
        pauseSeconds: 12,
      },
    ],
    benefits: [
      { hi: 'छाती और कंधों को खोलता है', en: 'Opens the chest and shoulders' },
      {
        hi: 'पीठ की मांसपेशियों से काम लेता है',
        en: 'Works the muscles of the back',
      },
      {
        hi: 'सुस्ती में ताज़गी देता है',
        en: 'Feels refreshing when you are sluggish',
      },
    ],
    cautions: [
      {
        hi: 'उतना ही उठें कि कमर में चुभन न हो।',
        en: 'Lift only as far as your lower back stays comfortable.',
      },
      {
        hi: 'गर्दन को पीछे न झटकें। खाली पेट करें।',
        en: 'Do not throw your head back. Practise on an empty stomach.',
      },
    ],
  },
  vrikshasana: {
    id: 'vrikshasana',
    kind: 'asana',
    title: { hi: 'वृक्षासन', en: 'Vrikshasana' },
    meaning: { hi: 'पेड़ जैसा संतुलन', en: 'Tree pose' },
    durationMinutes: 2,
    intensity: 'moderate',
    demands: ['kneeLoad', 'balance'],
    symptomTags: ['stress', 'moodSwings'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['calm', 'energy'],
    steps: [
      {
        hi: 'दीवार के पास खड़ी हों। सामने किसी एक बिंदु पर नज़र टिकाएँ।',
        en: 'Stand near a wall. Fix your eyes on one spot ahead.',
        pauseSeconds: 5,
      },
      {
        hi: 'दायाँ तलवा बाईं पिंडली या जाँघ पर रखें। घुटने पर नहीं।',
        en: 'Place your right sole on your left calf or thigh, never on the knee.',
        pauseSeconds: 8,
      },
      {
        hi: 'संतुलन बन जाए, तो हाथ सिर के ऊपर ले जाकर हथेलियाँ जोड़ें।',
        en: 'Once you are steady, raise your arms and join your palms overhead.',
        pauseSeconds: 6,
      },
      {
        hi: 'पाँच साँसों तक रुकें। थोड़ा डगमगाना ठीक है।',
        en: 'Stay for five breaths. A little wobble is fine.',
        pauseSeconds: 25,
      },
      {
        hi: 'हाथ और पैर नीचे लाएँ। अब यही दूसरे पैर से करें।',
        en: 'Lower your arms and foot. Now do the same on the other leg.',
        pauseSeconds: 35,
      },
      {
        hi: 'दोनों पैरों पर खड़ी होकर एक गहरी साँस लें।',
        en: 'Stand on both feet and take one deep breath.',
        pauseSeconds: 5,
      },
    ],
    benefits: [
      { hi: 'ध्यान को एक जगह टिकाता है', en: 'Gathers your attention' },
      { hi: 'संतुलन का अभ्यास कराता है', en: 'Trains your balance' },
      {
        hi: 'टखनों और टाँगों को मज़बूत करता है',
        en: 'Strengthens the ankles and legs',
      },
    ],
    cautions: [
      {
        hi: 'चक्कर आते हों, तो एक हाथ दीवार पर और पंजा ज़मीन पर रखें।',
        en: 'If you get dizzy, keep one hand on the wall and your toes on the floor.',
      },
      {
        hi: 'ब्लड प्रेशर ज़्यादा रहता हो, तो हाथ छाती के सामने जोड़ें।',
        en: 'With high blood pressure, join your palms at your chest instead.',
      },
    ],
  },
  marjariasana: {
    id: 'marjariasana',
    kind: 'asana',
    title: { hi: 'मार्जरी आसन', en: 'Marjariasana' },
    meaning: { hi: 'बिल्ली जैसी अंगड़ाई', en: 'Cat stretch' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: ['kneeLoad'],
    symptomTags: ['backPain', 'cramps', 'bloating', 'irregularPeriods'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['periodComfort', 'circulation', 'energy'],
    steps: [
      {
        hi: 'हाथों और घुटनों के बल आ जाएँ।',
        en: 'Come onto your hands and knees.',
        pauseSeconds: 8,
      },
      {
        hi: 'कलाइयाँ कंधों के नीचे और घुटने कूल्हों के नीचे रखें।',
        en: 'Keep your wrists under your shoulders and your knees under your hips.',
        pauseSeconds: 5,
      },
      {
        hi: 'साँस लेते हुए कमर को हल्का नीचे जाने दें और सामने देखें।',
        en: 'Breathe in, let your back dip a little and look ahead.',
        pauseSeconds: 5,
      },
      {
        hi: 'साँस छोड़ते हुए पीठ को ऊपर गोल करें। ठोड़ी छाती की ओर लाएँ।',
        en: 'Breathe out, round your back up and bring your chin in.',
        pauseSeconds: 5,
      },
      {
        hi: 'अपनी साँस की लय में इसे छह बार दोहराएँ।',
        en: 'Repeat this six times, at the pace of your breath.',
        pauseSeconds: 55,
      },
      {
        hi: 'पीठ सीधी करें और आराम से बैठ जाएँ।',
        en: 'Bring your back level, then sit and rest.',
        pauseSeconds: 5,
      },
    ],
    benefits: [
      { hi: 'पीठ की जकड़न खोलता है', en: 'Loosens a stiff back' },
      { hi: 'साँस और शरीर की लय मिलाता है', en: 'Links movement with breath' },
      {
        hi: 'पीरियड के दिनों के लिए भी हल्का अभ्यास है',
        en: 'Is gentle enough for period days',
      },
    ],
    cautions: [
      {
        hi: 'घुटनों के नीचे तह किया कंबल रखें। कलाई दुखे, तो मुट्ठी बाँधकर टिकें।',
        en: 'Pad your knees with a blanket. If your wrists hurt, rest on your fists.',
      },
      {
        hi: 'गर्भावस्था में, ऑपरेशन या पीठ की चोट के बाद कमर नीचे न झुकाएँ, और पहले डॉक्टर से पूछ लें।',
        en: 'In pregnancy, or after surgery or a back injury, do not let your back dip, and ask your doctor first.',
      },
    ],
  },
  baddhaKonasana: {
    id: 'baddhaKonasana',
    kind: 'asana',
    title: { hi: 'बद्ध कोणासन', en: 'Baddha Konasana' },
    meaning: { hi: 'तितली आसन', en: 'Butterfly pose' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: ['kneeLoad', 'groinStretch'],
    symptomTags: ['cramps', 'irregularPeriods', 'hotFlashes', 'moodSwings'],
    doshaTags: ['pitta', 'vata'],
    goalTags: ['periodComfort', 'cooling', 'rest'],
    steps: [
      {
        hi: 'पैर सामने फैलाकर बैठें। चाहें तो नीचे तह किया कंबल रख लें।',
        en: 'Sit with your legs out in front, on a folded blanket if you like.',
        pauseSeconds: 7,
      },
      {
        hi: 'घुटने मोड़ें और दोनों तलवे आपस में मिलाएँ।',
        en: 'Bend your knees and bring the soles of your feet together.',
        pauseSeconds: 7,
      },
      {
        hi: 'दोनों हाथों से पंजे पकड़ें और पीठ सीधी करें।',
        en: 'Hold your feet with both hands and sit tall.',
        pauseSeconds: 5,
      },
      {
        hi: 'घुटनों को तितली के पंखों की तरह हल्के से ऊपर-नीचे करें।',
        en: 'Move your knees lightly up and down, like a butterfly’s wings.',
        pauseSeconds: 45,
      },
      {
        hi: 'अब रुक जाएँ। हर साँस के साथ जाँघों को ढीला होने दें।',
        en: 'Now be still. Let your thighs soften with every breath.',
        pauseSeconds: 70,
      },
      {
        hi: 'हाथों से घुटनों को पास लाएँ और पैर सीधे कर लें।',
        en: 'Draw your knees together with your hands and stretch out your legs.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'कूल्हों और जाँघों को खोलता है', en: 'Opens the hips and thighs' },
      {
        hi: 'पीरियड के दिनों में आरामदेह लगता है',
        en: 'Feels comforting on period days',
      },
      {
        hi: 'ज़मीन पर बैठना आसान बनाता है',
        en: 'Makes sitting on the floor easier',
      },
    ],
    cautions: [
      {
        hi: 'घुटनों को हाथ से नीचे न दबाएँ। जाँघों के नीचे तकिए रख सकती हैं।',
        en: 'Never press your knees down. You can put pillows under your thighs.',
      },
      {
        hi: 'पेड़ू की हड्डी में दर्द हो या डिलीवरी के टाँके भर रहे हों, तो न करें।',
        en: 'Leave it out if your pubic bone hurts or birth stitches are still healing.',
      },
    ],
  },
  vajrasana: {
    id: 'vajrasana',
    kind: 'asana',
    title: { hi: 'वज्रासन', en: 'Vajrasana' },
    meaning: { hi: 'एड़ियों पर बैठने का आसन', en: 'Thunderbolt pose' },
    durationMinutes: 3,
    intensity: 'gentle',
    demands: ['kneeLoad'],
    symptomTags: ['bloating', 'nausea', 'stress'],
    doshaTags: ['vata', 'pitta', 'kapha'],
    goalTags: ['calm', 'rest'],
    steps: [
      {
        hi: 'घुटनों के बल आएँ। पैरों के अँगूठे पास रखें।',
        en: 'Kneel, with your big toes close together.',
        pauseSeconds: 7,
      },
      {
        hi: 'धीरे से एड़ियों पर बैठ जाएँ।',
        en: 'Slowly sit back on your heels.',
        pauseSeconds: 6,
      },
      {
        hi: 'हथेलियाँ जाँघों पर रखें। पीठ और गर्दन सीधी रहें।',
        en: 'Rest your palms on your thighs. Keep your back and neck tall.',
        pauseSeconds: 5,
      },
      {
        hi: 'आँखें बंद करें। पेट को ढीला छोड़कर आराम से साँस लें।',
        en: 'Close your eyes. Let your belly be soft and breathe easily.',
        pauseSeconds: 60,
      },
      {
        hi: 'आराम हो, तो थोड़ी देर और बैठें। ध्यान नाभि पर रखें।',
        en: 'If you are comfortable, stay a little longer with your attention on your navel.',
        pauseSeconds: 50,
      },
      {
        hi: 'एक ओर सरककर पैर सीधे करें और टखने घुमा लें।',
        en: 'Slide to one side, stretch out your legs and circle your ankles.',
        pauseSeconds: 10,
      },
    ],
    benefits: [
      { hi: 'खाने के बाद भी कर सकती हैं', en: 'Suits the minutes after a meal' },
      {
        hi: 'पीठ को सहज ही सीधा रखता है',
        en: 'Keeps the back upright with little effort',
      },
      {
        hi: 'जाँघों और टखनों को खिंचाव देता है',
        en: 'Stretches the thighs and ankles',
      },
    ],
    cautions: [
      {
        hi: 'एड़ियों और कूल्हों के बीच तकिया रखने से घुटनों पर ज़ोर कम पड़ता है।',
        en: 'A pillow between your heels and hips eases the knees.',
      },
      {
        hi: 'पैर सुन्न हों या टखने दुखें, तो आसन छोड़ दें।',
        en: 'Come out if your feet go numb or your ankles hurt.',
      },
    ],
  },
  parvatasana: {
    id: 'parvatasana',
    kind: 'asana',
    title: { hi: 'पर्वतासन', en: 'Parvatasana' },
    meaning: { hi: 'बैठकर ऊपर खिंचने का आसन', en: 'Seated mountain pose' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: ['crossLegged'],
    symptomTags: ['lowEnergy', 'backPain'],
    doshaTags: ['kapha', 'vata', 'pitta'],
    goalTags: ['breath', 'energy', 'circulation'],
    steps: [
      {
        hi: 'पालथी मारकर या कुर्सी पर सीधी बैठें।',
        en: 'Sit tall, cross-legged or on a chair.',
        pauseSeconds: 7,
      },
      {
        hi: 'छाती के सामने हथेलियाँ जोड़ें।',
        en: 'Join your palms in front of your chest.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस लेते हुए जुड़े हाथ सिर के ऊपर ले जाएँ।',
        en: 'Breathe in and raise your joined palms above your head.',
        pauseSeconds: 6,
      },
      {
        hi: 'कंधे कानों से दूर रखें। चार साँसों तक पसलियों को फैलते हुए महसूस करें।',
        en: 'Keep your shoulders away from your ears. For four breaths, feel your ribs widen.',
        pauseSeconds: 25,
      },
      {
        hi: 'साँस छोड़ते हुए हाथ नीचे लाएँ। थोड़ा रुककर एक बार और करें।',
        en: 'Breathe out and lower your hands. Rest a moment, then do it once more.',
        pauseSeconds: 35,
      },
      {
        hi: 'हाथ घुटनों पर रखें और कंधे ढीले छोड़ दें।',
        en: 'Rest your hands on your knees and let your shoulders go.',
        pauseSeconds: 5,
      },
    ],
    benefits: [
      { hi: 'कंधों और पसलियों को खोलता है', en: 'Opens the shoulders and ribs' },
      {
        hi: 'गहरी साँस के लिए जगह बनाता है',
        en: 'Makes room for a fuller breath',
      },
      {
        hi: 'काम के बीच कुर्सी पर भी हो जाता है',
        en: 'Can be done on a chair, in the middle of work',
      },
    ],
    cautions: [
      {
        hi: 'कंधे में दर्द हो या हाल में ऑपरेशन हुआ हो, तो हाथ उतने ही उठाएँ कि खिंचाव न लगे।',
        en: 'With shoulder pain or after surgery, raise your arms only as far as nothing pulls.',
      },
      {
        hi: 'साँस न रोकें। ब्लड प्रेशर या दिल की तकलीफ़ हो, तो हाथ एक ही साँस तक ऊपर रखें।',
        en: 'Do not hold your breath. With high blood pressure or a heart condition, keep your arms up for one breath only.',
      },
    ],
  },
  trikonasana: {
    id: 'trikonasana',
    kind: 'asana',
    title: { hi: 'त्रिकोणासन', en: 'Trikonasana' },
    meaning: { hi: 'तिकोन जैसा खिंचाव', en: 'Triangle pose' },
    durationMinutes: 2,
    intensity: 'vigorous',
    demands: ['twist', 'deepBend'],
    symptomTags: ['lowEnergy', 'bloating', 'backPain'],
    doshaTags: ['kapha', 'pitta'],
    goalTags: ['energy', 'circulation'],
    steps: [
      {
        hi: 'पैर खूब फैलाकर खड़ी हों। दायाँ पंजा बाहर की ओर घुमाएँ।',
        en: 'Stand with your feet wide. Turn your right foot out.',
        pauseSeconds: 7,
      },
      {
        hi: 'साँस लेते हुए दोनों हाथ कंधों की सीध में फैलाएँ।',
        en: 'Breathe in and stretch your arms out at shoulder height.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस छोड़ते हुए दाईं ओर झुकें। दायाँ हाथ पिंडली पर रखें।',
        en: 'Breathe out and reach down to the right. Rest your right hand on your shin.',
        pauseSeconds: 6,
      },
      {
        hi: 'बायाँ हाथ सीधा ऊपर उठाएँ। छाती खुली रखकर चार साँसें लें।',
        en: 'Point your left arm straight up. Keep your chest open for four breaths.',
        pauseSeconds: 24,
      },
      {
        hi: 'साँस लेते हुए ऊपर आएँ। अब यही बाईं ओर करें।',
        en: 'Breathe in and come up. Now do the same on the left.',
        pauseSeconds: 38,
      },
      {
        hi: 'ऊपर आकर पैर पास लाएँ और हाथ ढीले छोड़ दें।',
        en: 'Come up, step your feet together and let your arms hang.',
        pauseSeconds: 5,
      },
    ],
    benefits: [
      {
        hi: 'कमर के दोनों ओर खिंचाव देता है',
        en: 'Stretches both sides of the waist',
      },
      { hi: 'टाँगों को मज़बूत करता है', en: 'Strengthens the legs' },
      { hi: 'पूरे शरीर में फुर्ती लाता है', en: 'Wakes up the whole body' },
    ],
    cautions: [
      {
        hi: 'हाथ से घुटने पर ज़ोर न डालें।',
        en: 'Do not lean your hand on your knee.',
      },
      {
        hi: 'गर्दन दुखे या ब्लड प्रेशर ज़्यादा रहता हो, तो नीचे देखें और ऊपर वाला हाथ कमर पर रखें।',
        en: 'With neck pain or high blood pressure, look down and keep your top hand on your hip.',
      },
    ],
  },
  virabhadrasana: {
    id: 'virabhadrasana',
    kind: 'asana',
    title: { hi: 'वीरभद्रासन', en: 'Virabhadrasana' },
    meaning: { hi: 'योद्धा का आसन', en: 'Warrior pose' },
    durationMinutes: 2,
    intensity: 'vigorous',
    demands: ['kneeLoad'],
    symptomTags: ['lowEnergy', 'moodSwings'],
    doshaTags: ['kapha', 'vata'],
    goalTags: ['energy', 'circulation'],
    steps: [
      {
        hi: 'पैर खूब फैलाकर खड़ी हों। दायाँ पंजा बाहर की ओर घुमाएँ।',
        en: 'Stand with your feet wide. Turn your right foot out.',
        pauseSeconds: 7,
      },
      {
        hi: 'दोनों हाथ कंधों की सीध में फैलाएँ। हथेलियाँ नीचे रहें।',
        en: 'Stretch your arms out at shoulder height, palms down.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस छोड़ते हुए दायाँ घुटना मोड़ें। घुटना टखने के ठीक ऊपर रहे।',
        en: 'Breathe out and bend your right knee until it is over your ankle.',
        pauseSeconds: 6,
      },
      {
        hi: 'पिछला पैर सीधा रखें। दाएँ हाथ की ओर देखते हुए पाँच साँसें लें।',
        en: 'Keep your back leg straight. Look past your right hand for five breaths.',
        pauseSeconds: 26,
      },
      {
        hi: 'घुटना सीधा करें। अब यही बाईं ओर करें।',
        en: 'Straighten the knee. Now do the same on the left.',
        pauseSeconds: 38,
      },
      {
        hi: 'हाथ नीचे लाएँ, पैर पास लाएँ और साँस को सहज होने दें।',
        en: 'Lower your arms, step your feet together and let your breath settle.',
        pauseSeconds: 5,
      },
    ],
    benefits: [
      { hi: 'ताकत और हौसला जगाता है', en: 'Builds strength and resolve' },
      {
        hi: 'जाँघों और कंधों का दम बढ़ाता है',
        en: 'Builds stamina in the thighs and shoulders',
      },
      { hi: 'कूल्हों और छाती को खोलता है', en: 'Opens the hips and chest' },
    ],
    cautions: [
      {
        hi: 'घुटने को अंदर की ओर न गिरने दें, और साँस न रोकें।',
        en: 'Do not let your knee fall inward, and do not hold your breath.',
      },
      {
        hi: 'गर्भावस्था में, डिलीवरी के बाद या ब्लड प्रेशर ज़्यादा हो, तो दीवार के पास रहें और कम देर रुकें।',
        en: 'In pregnancy, after childbirth or with high blood pressure, stay near a wall and keep it short.',
      },
    ],
  },
  setuBandhasana: {
    id: 'setuBandhasana',
    kind: 'asana',
    title: { hi: 'सेतु बंधासन', en: 'Setu Bandhasana' },
    meaning: { hi: 'पुल जैसा आसन', en: 'Bridge pose' },
    durationMinutes: 2,
    intensity: 'moderate',
    demands: ['supine', 'backbend', 'inversion'],
    symptomTags: ['backPain', 'lowEnergy', 'irregularPeriods', 'hotFlashes'],
    doshaTags: ['pitta', 'kapha', 'vata'],
    goalTags: ['energy', 'circulation', 'breath'],
    steps: [
      {
        hi: 'पीठ के बल लेटें। घुटने मोड़कर तलवे कूल्हों के पास रखें।',
        en: 'Lie on your back. Bend your knees and set your feet near your hips.',
        pauseSeconds: 8,
      },
      {
        hi: 'हाथ शरीर के पास ज़मीन पर रखें। हथेलियाँ नीचे रहें।',
        en: 'Lay your arms on the floor beside you, palms down.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस लेते हुए पैरों से ज़मीन दबाएँ और कूल्हे उठाएँ।',
        en: 'Breathe in, press into your feet and lift your hips.',
        pauseSeconds: 6,
      },
      {
        hi: 'चार साँसों तक रुकें। फिर पीठ को धीरे-धीरे नीचे लाएँ।',
        en: 'Stay for four breaths. Then roll your back slowly down.',
        pauseSeconds: 26,
      },
      {
        hi: 'एक बार फिर उठें। चार साँसें लें और नीचे आ जाएँ।',
        en: 'Lift once more. Take four breaths and come down.',
        pauseSeconds: 28,
      },
      {
        hi: 'थोड़ा आराम करें, फिर करवट लेकर उठें।',
        en: 'Rest a little, then roll to your side to get up.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'पीठ और कूल्हों को मज़बूत करता है', en: 'Strengthens the back and hips' },
      {
        hi: 'छाती और जाँघों के अगले हिस्से को खोलता है',
        en: 'Opens the chest and the front of the thighs',
      },
      {
        hi: 'दिन भर झुककर काम करने के बाद अच्छा लगता है',
        en: 'Feels good after a day of bending over work',
      },
    ],
    cautions: [
      {
        hi: 'कूल्हे उठे हों, तब गर्दन न घुमाएँ।',
        en: 'Do not turn your head while your hips are up.',
      },
      {
        hi: 'गर्दन में चोट या दर्द हो, तो न करें।',
        en: 'Leave it out if your neck is injured or sore.',
      },
    ],
  },
  paschimottanasana: {
    id: 'paschimottanasana',
    kind: 'asana',
    title: { hi: 'पश्चिमोत्तानासन', en: 'Paschimottan Asana' },
    meaning: { hi: 'बैठकर आगे झुकने का आसन', en: 'Seated forward bend' },
    durationMinutes: 2,
    intensity: 'moderate',
    demands: ['deepBend'],
    symptomTags: ['stress', 'poorSleep', 'irregularPeriods', 'headache'],
    doshaTags: ['pitta', 'vata'],
    goalTags: ['calm', 'sleep', 'cooling'],
    steps: [
      {
        hi: 'पैर सामने सीधे फैलाकर बैठें। पंजे अपनी ओर खींचें।',
        en: 'Sit with your legs straight out. Draw your toes towards you.',
        pauseSeconds: 7,
      },
      {
        hi: 'साँस लेते हुए हाथ ऊपर उठाएँ और रीढ़ लंबी करें।',
        en: 'Breathe in, raise your arms and lengthen your spine.',
        pauseSeconds: 4,
      },
      {
        hi: 'साँस छोड़ते हुए कूल्हों से आगे झुकें। घुटने थोड़े मोड़ सकती हैं।',
        en: 'Breathe out and fold forward from your hips. Your knees may bend a little.',
        pauseSeconds: 6,
      },
      {
        hi: 'पिंडलियाँ या पंजे पकड़ें, जहाँ तक हाथ आसानी से पहुँचें।',
        en: 'Hold your shins or your feet, wherever your hands reach easily.',
        pauseSeconds: 6,
      },
      {
        hi: 'गर्दन ढीली छोड़ें और आठ धीमी साँसें लें।',
        en: 'Let your neck go and take eight slow breaths.',
        pauseSeconds: 52,
      },
      {
        hi: 'साँस लेते हुए धीरे से सीधी हो जाएँ।',
        en: 'Breathe in and slowly sit up.',
        pauseSeconds: 6,
      },
    ],
    benefits: [
      { hi: 'मन को भीतर की ओर मोड़ता है', en: 'Turns the mind inward' },
      {
        hi: 'पीठ और टाँगों के पिछले हिस्से को खिंचाव देता है',
        en: 'Stretches the back and the backs of the legs',
      },
      {
        hi: 'शाम को दिन समेटने के लिए अच्छा है',
        en: 'Is a quiet way to close the day',
      },
    ],
    cautions: [
      {
        hi: 'झटका न दें। सिर का घुटनों तक पहुँचना ज़रूरी नहीं है।',
        en: 'Do not bounce. Your head does not need to reach your knees.',
      },
      {
        hi: 'दर्द कमर से टाँग में उतरे, तो तुरंत रुक जाएँ। हड्डियाँ कमज़ोर हों, तो न करें।',
        en: 'Stop at once if pain runs from your back down a leg. Leave it out if your bones are weak.',
      },
    ],
  },
  pavanamuktasana: {
    id: 'pavanamuktasana',
    kind: 'asana',
    title: { hi: 'पवनमुक्तासन', en: 'Pavana Muktasana' },
    meaning: { hi: 'घुटनों को गले लगाने का आसन', en: 'Knees-to-chest pose' },
    durationMinutes: 2,
    intensity: 'gentle',
    demands: ['supine', 'abdominalPressure', 'kneeLoad'],
    symptomTags: ['bloating', 'backPain', 'cramps'],
    doshaTags: ['vata', 'kapha'],
    goalTags: ['periodComfort', 'rest'],
    steps: [
      {
        hi: 'पीठ के बल लेटें और एक गहरी साँस लें।',
        en: 'Lie on your back and take one deep breath.',
        pauseSeconds: 7,
      },
      {
        hi: 'साँस छोड़ते हुए दोनों घुटने छाती की ओर लाएँ।',
        en: 'Breathe out and bring both knees towards your chest.',
        pauseSeconds: 6,
      },
      {
        hi: 'घुटनों को बाँहों में भर लें। सिर ज़मीन पर टिका रहे।',
        en: 'Wrap your arms around your knees. Keep your head on the floor.',
        pauseSeconds: 5,
      },
      {
        hi: 'साँस छोड़ते समय घुटने पास लाएँ, लेते समय पकड़ ढीली करें।',
        en: 'Draw your knees closer as you breathe out, and ease off as you breathe in.',
        pauseSeconds: 36,
      },
      {
        hi: 'अब धीरे-धीरे दाएँ और बाएँ झूलें।',
        en: 'Now rock slowly from side to side.',
        pauseSeconds: 24,
      },
      {
        hi: 'पैर नीचे रखें और करवट लेकर उठें।',
        en: 'Lower your feet and roll to your side to get up.',
        pauseSeconds: 8,
      },
    ],
    benefits: [
      { hi: 'पेट को हल्का महसूस कराता है', en: 'Helps the belly feel lighter' },
      { hi: 'कमर को आराम देता है', en: 'Eases the lower back' },
      {
        hi: 'सुबह बिस्तर पर भी हो जाता है',
        en: 'Can be done in bed in the morning',
      },
    ],
    cautions: [
      { hi: 'खाने के बाद दो घंटे तक न करें।', en: 'Wait two hours after a meal.' },
      {
        hi: 'हर्निया हो या पेट में तेज़ दर्द हो, तो न करें।',
        en: 'Leave it out if you have a hernia or sharp belly pain.',
      },
    ],
  },
  shavasana: {
    id: 'shavasana',
    kind: 'asana',
    title: { hi: 'शवासन', en: 'Shavasana' },
    meaning: { hi: 'पूरे शरीर का विश्राम', en: 'Deep rest' },
    durationMinutes: 5,
    intensity: 'gentle',
    demands: ['supine'],
    symptomTags: ['poorSleep', 'stress', 'lowEnergy', 'headache', 'hotFlashes'],
    doshaTags: ['vata', 'pitta'],
    goalTags: ['rest', 'sleep', 'calm', 'cooling'],
    steps: [
      {
        hi: 'पीठ के बल लेटें। पैर थोड़े खोलें और पंजे बाहर गिरने दें।',
        en: 'Lie on your back. Take your feet a little apart and let them fall outward.',
        pauseSeconds: 10,
      },
      {
        hi: 'हाथ शरीर से थोड़ा दूर रखें, हथेलियाँ ऊपर। आँखें बंद करें।',
        en: 'Lay your arms a little away from you, palms up. Close your eyes.',
        pauseSeconds: 10,
      },
      {
        hi: 'पंजों, पिंडलियों और जाँघों को ढीला छोड़ दें।',
        en: 'Let go of your feet, your calves and your thighs.',
        pauseSeconds: 35,
      },
      {
        hi: 'अब पेट, पीठ, कंधों और हाथों को ढीला छोड़ दें।',
        en: 'Now let go of your belly, back, shoulders and hands.',
        pauseSeconds: 35,
      },
      {
        hi: 'जबड़ा और माथा भी ढीला करें। अब कुछ नहीं करना है, बस आराम करें।',
        en: 'Soften your jaw and forehead too. There is nothing to do now but rest.',
        pauseSeconds: 150,
      },
      {
        hi: 'उँगलियाँ हिलाएँ। करवट लें और धीरे से उठकर बैठें।',
        en: 'Move your fingers. Roll to your side and slowly sit up.',
        pauseSeconds: 12,
      },
    ],
    benefits: [
      { hi: 'पूरे शरीर को विश्राम देता है', en: 'Rests the whole body' },
      { hi: 'सोने से पहले मन को धीमा करता है', en: 'Slows the mind before sleep' },
      {
        hi: 'किसी भी अभ्यास का अच्छा समापन है',
        en: 'Is a good end to any practice',
      },
    ],
    cautions: [
      {
        hi: 'कमर दुखे, तो घुटनों के नीचे तकिया रखें।',
        en: 'If your back aches, put a pillow under your knees.',
      },
      {
        hi: 'गर्भावस्था में पीठ के बल लेटने की जगह बाईं करवट पर आराम करें।',
        en: 'In pregnancy, rest on your left side instead of your back.',
      },
    ],
  },
} satisfies Record<string, LibraryItem>;
