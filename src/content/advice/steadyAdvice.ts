import type { Advice, Audience } from '../../domain/advice/selectAdvice';

/** For days on which nothing stands out. Every action suits all five diets and any working hours. */
export const STEADY_ADVICE: Record<Audience, readonly Advice[]> = {
  vata: [
    {
      title: {
        en: 'Keep your rhythm',
        hi: 'अपनी लय बनाए रखें',
      },
      goal: 'calm',
      action: {
        en: 'Eat at the same hours as yesterday. Vata does best with routine.',
        hi: 'कल वाले समय पर ही खाना खाएँ। वात को बँधी दिनचर्या भाती है।',
      },
    },
    {
      title: {
        en: 'A good day to move gently',
        hi: 'हल्के अभ्यास के लिए अच्छा दिन',
      },
      goal: 'circulation',
      action: {
        en: 'Take a slow 20-minute walk, without your phone.',
        hi: 'फ़ोन के बिना 20 मिनट आराम से टहलें।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'One thing at a time',
        hi: 'एक बार में एक काम',
      },
      goal: 'breath',
      action: {
        en: 'Finish one job before you start the next, and pause between them.',
        hi: 'एक काम पूरा करके ही दूसरा उठाएँ, और बीच में थोड़ा ठहरें।',
      },
    },
    {
      title: {
        en: 'Add a little warmth',
        hi: 'थोड़ी गरमाहट जोड़ें',
      },
      goal: 'rest',
      action: {
        en: 'Rub some warm oil on your arms and legs before your bath.',
        hi: 'नहाने से पहले हाथ-पैरों पर थोड़ा गुनगुना तेल मलें।',
      },
    },
    {
      title: {
        en: 'Save some energy',
        hi: 'थोड़ी ऊर्जा बचाकर रखें',
      },
      goal: 'sleep',
      action: {
        en: 'Stop while you still feel fresh, and keep the last hour before bed quiet.',
        hi: 'थकने से पहले रुक जाएँ, और सोने से पहले का एक घंटा शांत रखें।',
      },
    },
    {
      title: {
        en: 'Eat it warm',
        hi: 'खाना गरम खाएँ',
      },
      goal: 'calm',
      action: {
        en: 'Choose khichdi, dal or soup over a dry snack. Vata settles with warm, soft food.',
        hi: 'सूखे नाश्ते की जगह खिचड़ी, दाल या सूप लें। गरम और नरम खाना वात को शांत रखता है।',
      },
    },
    {
      title: {
        en: 'Turn down the noise',
        hi: 'थोड़ी देर शोर से दूर',
      },
      goal: 'breath',
      action: {
        en: 'Spend 15 minutes with no screen and no music, and notice your breath.',
        hi: '15 मिनट फ़ोन, टीवी और गानों से दूर बैठें, और अपनी साँस पर ध्यान दें।',
      },
    },
    {
      title: {
        en: 'Sip something warm',
        hi: 'कुछ गुनगुना पिएँ',
      },
      goal: 'rest',
      action: {
        en: 'Keep a flask of warm water beside you, and sip it between meals.',
        hi: 'गुनगुने पानी की बोतल पास रखें और दिन भर घूँट-घूँट पीती रहें।',
      },
    },
    {
      title: {
        en: 'Three things are enough',
        hi: 'आज बस तीन काम',
      },
      goal: 'calm',
      action: {
        en: 'Write down the three things that matter today, and let the rest wait.',
        hi: 'आज के तीन ज़रूरी काम लिख लें। बाकी रुक सकते हैं।',
      },
    },
    {
      title: {
        en: 'Do not skip a meal',
        hi: 'खाना न टालें',
      },
      goal: 'energy',
      action: {
        en: 'A busy Vata forgets to eat. Keep a banana or a few peanuts at hand.',
        hi: 'काम में लगकर वात प्रकृति को खाना याद नहीं रहता। एक केला या थोड़ी मूँगफली पास रखें।',
      },
    },
  ],
  pitta: [
    {
      title: {
        en: 'Keep your rhythm',
        hi: 'अपनी लय बनाए रखें',
      },
      goal: 'calm',
      action: {
        en: 'Have your main meal on time. Pitta does not like to be kept waiting.',
        hi: 'मुख्य भोजन समय पर करें। पित्त को भूखा रहना नहीं भाता।',
      },
    },
    {
      title: {
        en: 'A good day to be active',
        hi: 'चलने-फिरने के लिए अच्छा दिन',
      },
      goal: 'energy',
      action: {
        en: 'Exercise in the cool part of the day, and stop a little before your limit.',
        hi: 'दिन के ठंडे पहर में कसरत करें और पूरी तरह थकने से पहले रुक जाएँ।',
        exertion: 'brisk',
      },
    },
    {
      title: {
        en: 'Leave some room in the day',
        hi: 'दिन में थोड़ी फ़ुर्सत रखें',
      },
      goal: 'breath',
      action: {
        en: 'Keep ten minutes free of any goal, near a tree or a window.',
        hi: 'दस मिनट बिना किसी काम के, पेड़ या खिड़की के पास बिताएँ।',
      },
    },
    {
      title: {
        en: 'Stay light and easy',
        hi: 'मन हल्का रखें',
      },
      goal: 'cooling',
      action: {
        en: 'Add something fresh to your plate, such as cucumber, coriander or a sweet fruit.',
        hi: 'थाली में कुछ ताज़ा रखें, जैसे खीरा, हरा धनिया या कोई मीठा फल।',
      },
    },
    {
      title: {
        en: 'Give work an end time',
        hi: 'आज काम की हद तय करें',
      },
      goal: 'sleep',
      action: {
        en: 'Choose a time to stop work today, and keep to it.',
        hi: 'आज काम बंद करने का समय तय करें और उसी पर रुकें।',
      },
    },
    {
      title: {
        en: 'Cool your eyes',
        hi: 'आँखों को ठंडक दें',
      },
      goal: 'cooling',
      action: {
        en: 'Splash your closed eyes with cool water, and rest them for two minutes.',
        hi: 'बंद आँखों पर ठंडे पानी के छींटे दें और दो मिनट उन्हें आराम दें।',
      },
    },
    {
      title: {
        en: 'Pause before you reply',
        hi: 'जवाब से पहले ठहरें',
      },
      goal: 'calm',
      action: {
        en: 'When something annoys you today, take three slow breaths first.',
        hi: 'आज किसी बात पर चिढ़ हो तो पहले तीन धीमी साँसें लें।',
      },
    },
    {
      title: {
        en: 'A milder plate',
        hi: 'आज मिर्च थोड़ी कम',
      },
      goal: 'cooling',
      action: {
        en: 'Halve the chilli in one dish, and let jeera and dhania do the work.',
        hi: 'किसी एक सब्ज़ी में मिर्च आधी रखें, स्वाद जीरे और धनिये से आने दें।',
      },
    },
    {
      title: {
        en: 'Do something just for fun',
        hi: 'कुछ बस मन के लिए',
      },
      goal: 'calm',
      action: {
        en: 'Hum, draw or play for ten minutes, with nothing to win.',
        hi: 'दस मिनट गुनगुनाएँ, कुछ बनाएँ या खेलें, बिना जीत-हार के।',
      },
    },
    {
      title: {
        en: 'Eat before your tea',
        hi: 'चाय से पहले कुछ खाएँ',
      },
      goal: 'rest',
      action: {
        en: 'Have a bite before your first tea. Pitta does not like an empty stomach.',
        hi: 'पहली चाय से पहले कुछ खा लें। पित्त को खाली पेट रहना नहीं भाता।',
      },
    },
  ],
  kapha: [
    {
      title: {
        en: 'A good day to be active',
        hi: 'चलने-फिरने के लिए अच्छा दिन',
      },
      goal: 'energy',
      action: {
        en: 'Walk briskly for 30 minutes. Kapha brightens with movement.',
        hi: '30 मिनट तेज़ टहलें। कफ को चलना-फिरना भाता है।',
        exertion: 'brisk',
      },
    },
    {
      title: {
        en: 'Try something new',
        hi: 'आज कुछ नया करें',
      },
      goal: 'circulation',
      action: {
        en: 'Take a different route, or call a friend while you walk.',
        hi: 'किसी नए रास्ते से जाएँ, या टहलते हुए किसी सहेली से बात करें।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'Keep it light',
        hi: 'आज खाना हल्का रखें',
      },
      goal: 'breath',
      action: {
        en: 'Make your last meal warm and simple, and eat it early.',
        hi: 'दिन का आखिरी खाना गरम और सादा रखें, और जल्दी खा लें।',
      },
    },
    {
      title: {
        en: 'Let the light in',
        hi: 'रोशनी को भीतर आने दें',
      },
      goal: 'energy',
      action: {
        en: 'Spend ten minutes in daylight soon after you wake.',
        hi: 'उठने के थोड़ी देर बाद दस मिनट खुली रोशनी में बिताएँ।',
      },
    },
    {
      title: {
        en: 'Keep moving',
        hi: 'चलती रहें',
      },
      goal: 'circulation',
      action: {
        en: 'Stand up and stretch once every hour that you sit.',
        hi: 'बैठे-बैठे हर घंटे एक बार उठकर बदन खोलें।',
      },
    },
    {
      title: {
        en: 'Up with the first alarm',
        hi: 'पहले अलार्म पर उठें',
      },
      goal: 'energy',
      action: {
        en: 'Leave the alarm across the room, so that you get up when it rings.',
        hi: 'अलार्म बिस्तर से दूर रखें, ताकि बजते ही उठना पड़े।',
      },
    },
    {
      title: {
        en: 'Clear one corner',
        hi: 'एक कोना सँवारें',
      },
      goal: 'breath',
      action: {
        en: 'Empty one drawer or bag. Kapha feels lighter for letting things go.',
        hi: 'कोई एक दराज़ या बैग खाली करें। बेकार चीज़ें हटाने से कफ को हल्कापन मिलता है।',
      },
    },
    {
      title: {
        en: 'Wait for real hunger',
        hi: 'भूख लगने पर खाएँ',
      },
      goal: 'energy',
      action: {
        en: 'Before a snack, drink some warm water and see whether you are hungry.',
        hi: 'कुछ खाने का मन हो तो पहले गुनगुना पानी पिएँ, फिर देखें कि सच में भूख है या नहीं।',
      },
    },
    {
      title: {
        en: 'Put on a song',
        hi: 'कोई गाना लगाएँ',
      },
      goal: 'energy',
      action: {
        en: 'Dance to two songs that you love.',
        hi: 'अपनी पसंद के दो गानों पर खुलकर नाचें।',
        exertion: 'brisk',
      },
    },
    {
      title: {
        en: 'Start with the hard thing',
        hi: 'टाला हुआ काम पहले',
      },
      goal: 'breath',
      action: {
        en: 'Give five minutes to the job that you keep putting off.',
        hi: 'जिस काम को टाल रही हैं, उसे बस पाँच मिनट दें।',
      },
    },
  ],
  pregnant: [
    {
      title: {
        en: 'An easy walk',
        hi: 'थोड़ा टहल लें',
      },
      goal: 'circulation',
      action: {
        en: 'If your doctor agrees, walk for 20 minutes at a pace at which you can talk.',
        hi: 'डॉक्टर ने मना न किया हो तो 20 मिनट ऐसी चाल से टहलें जिसमें बात कर सकें।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'Keep water close',
        hi: 'पानी पास रखें',
      },
      goal: 'calm',
      action: {
        en: 'Fill a bottle now and sip from it through the day.',
        hi: 'अभी एक बोतल भर लें और दिन भर थोड़ा-थोड़ा पीती रहें।',
      },
    },
    {
      title: {
        en: 'Put your feet up',
        hi: 'पैरों को आराम दें',
      },
      goal: 'rest',
      action: {
        en: 'Sit with your feet raised for 15 minutes today.',
        hi: 'आज 15 मिनट पैर ऊँचे रखकर बैठें।',
      },
    },
    {
      title: {
        en: 'Feed the two of you',
        hi: 'खाना आप दोनों के लिए',
      },
      goal: 'breath',
      action: {
        en: 'Add a bowl of dal with a squeeze of lemon to one meal.',
        hi: 'किसी एक खाने में नींबू निचोड़ी हुई एक कटोरी दाल जोड़ें।',
      },
    },
    {
      title: {
        en: 'A few quiet minutes',
        hi: 'कुछ पल सुकून के',
      },
      goal: 'sleep',
      action: {
        en: 'Sit with your hands on your belly and breathe slowly before bed.',
        hi: 'सोने से पहले पेट पर हाथ रखकर बैठें और धीमी साँस लें।',
      },
    },
    {
      title: {
        en: 'Change your position',
        hi: 'एक ही तरह न बैठी रहें',
      },
      goal: 'circulation',
      action: {
        en: 'Every half hour, shift how you sit or stand, and circle your ankles.',
        hi: 'हर आधे घंटे में बैठने या खड़े होने का ढंग बदलें और टखने घुमाएँ।',
      },
    },
    {
      title: {
        en: 'Note your questions',
        hi: 'अपने सवाल लिख लें',
      },
      goal: 'calm',
      action: {
        en: 'Write down one thing to ask at your next check-up.',
        hi: 'अगली जाँच में डॉक्टर से जो पूछना है, उसे अभी लिख लें।',
      },
    },
    {
      title: {
        en: 'Let someone else lift',
        hi: 'वज़न किसी और को उठाने दें',
      },
      goal: 'rest',
      action: {
        en: 'Ask for help with buckets, bags and high shelves today.',
        hi: 'बाल्टी, थैले और ऊँचाई पर रखे सामान के लिए आज किसी की मदद लें।',
      },
    },
    {
      title: {
        en: 'Support your back',
        hi: 'कमर को सहारा दें',
      },
      goal: 'rest',
      action: {
        en: 'Sit with a cushion behind your lower back and both feet on the floor.',
        hi: 'कमर के पीछे तकिया लगाकर बैठें और दोनों पैर ज़मीन पर रखें।',
      },
    },
    {
      title: {
        en: 'Keep tea away from meals',
        hi: 'चाय खाने से दूर रखें',
      },
      goal: 'breath',
      action: {
        en: 'Leave an hour between a meal and your tea, so that you take in more iron.',
        hi: 'खाने और चाय के बीच एक घंटा रखें, ताकि खाने का आयरन शरीर को लगे।',
      },
    },
    {
      title: {
        en: 'Share how you feel',
        hi: 'मन की बात कहें',
      },
      goal: 'calm',
      action: {
        en: 'Tell someone close one hope and one worry about the months ahead.',
        hi: 'आने वाले महीनों की एक उम्मीद और एक चिंता किसी अपने को बताएँ।',
      },
    },
    {
      title: {
        en: 'Settle in for sleep',
        hi: 'सोने की तैयारी',
      },
      goal: 'sleep',
      action: {
        en: 'Lie on your side, with a pillow between your knees.',
        hi: 'करवट लेकर लेटें और घुटनों के बीच एक तकिया रखें।',
      },
    },
  ],
  postpartum: [
    {
      title: {
        en: 'Rest when the baby does',
        hi: 'बच्चे के साथ आप भी आराम करें',
      },
      goal: 'rest',
      action: {
        en: 'Lie down once while the baby sleeps, even if you stay awake.',
        hi: 'बच्चा सोए तो एक बार आप भी लेट जाएँ, चाहे नींद न आए।',
      },
    },
    {
      title: {
        en: 'Look after yourself too',
        hi: 'अपना भी ध्यान रखें',
      },
      goal: 'calm',
      action: {
        en: 'Drink a glass of water each time you feed the baby.',
        hi: 'जब भी बच्चे को दूध पिलाएँ, एक गिलास पानी खुद भी पिएँ।',
      },
    },
    {
      title: {
        en: 'A little fresh air',
        hi: 'थोड़ी ताज़ी हवा',
      },
      goal: 'breath',
      action: {
        en: 'Step outside for ten minutes, if you feel up to it.',
        hi: 'मन हो तो दस मिनट खुली हवा में निकलें।',
      },
    },
    {
      title: {
        en: 'Let someone help',
        hi: 'किसी की मदद लें',
      },
      goal: 'rest',
      action: {
        en: 'Hand one chore to someone else, and eat one meal sitting down.',
        hi: 'घर का एक काम किसी और को दें, और एक वक्त का खाना चैन से बैठकर खाएँ।',
      },
    },
    {
      title: {
        en: 'Talk to someone',
        hi: 'किसी से मन की बात करें',
      },
      goal: 'calm',
      action: {
        en: 'Tell someone you trust how you really feel today.',
        hi: 'किसी अपने को बताएँ कि आज आप सच में कैसा महसूस कर रही हैं।',
      },
    },
    {
      title: {
        en: 'Bring the baby to you',
        hi: 'बच्चे की ओर झुकें नहीं',
      },
      goal: 'rest',
      action: {
        en: 'For feeds, lean back and raise the baby on a pillow to spare your back.',
        hi: 'दूध पिलाते समय टेक लगाएँ और बच्चे को तकिये पर ऊँचा रखें, कमर नहीं दुखेगी।',
      },
    },
    {
      title: {
        en: 'Keep a snack close',
        hi: 'कुछ खाने का पास रखें',
      },
      goal: 'energy',
      action: {
        en: 'Put roasted chana or a fruit where you usually feed the baby.',
        hi: 'जहाँ बच्चे को दूध पिलाती हैं, वहाँ भुने चने या कोई फल रख लें।',
      },
    },
    {
      title: {
        en: 'Ease your shoulders',
        hi: 'कंधों को आराम दें',
      },
      goal: 'breath',
      action: {
        en: 'After a feed, roll your shoulders back slowly five times.',
        hi: 'दूध पिलाने के बाद पाँच बार कंधों को धीरे-धीरे पीछे घुमाएँ।',
      },
    },
    {
      title: {
        en: 'Visitors can wait',
        hi: 'मेहमान रुक सकते हैं',
      },
      goal: 'sleep',
      action: {
        en: 'It is fine to say “another day”. Use that hour to rest.',
        hi: '“किसी और दिन” कह देना ठीक है। उस समय में आराम कर लें।',
      },
    },
    {
      title: {
        en: 'Ten minutes of your own',
        hi: 'दस मिनट अपने लिए',
      },
      goal: 'calm',
      action: {
        en: 'Let someone hold the baby while you have an unhurried bath.',
        hi: 'बच्चे को किसी को सौंपें और इत्मीनान से नहा लें।',
      },
    },
    {
      title: {
        en: 'Eat a full meal',
        hi: 'भरपेट खाएँ',
      },
      goal: 'energy',
      action: {
        en: 'Have dal, a sabzi and roti or rice. Your body is still rebuilding.',
        hi: 'दाल, सब्ज़ी और रोटी या चावल खाएँ। शरीर अभी ताकत लौटा रहा है।',
      },
    },
    {
      title: {
        en: 'You are doing enough',
        hi: 'आप काफ़ी कर रही हैं',
      },
      goal: 'calm',
      action: {
        en: 'Before you sleep, recall one thing that went well with the baby.',
        hi: 'सोने से पहले बच्चे के साथ का कोई एक अच्छा पल याद करें।',
      },
    },
  ],
  menopause: [
    {
      title: {
        en: 'Keep your bones strong',
        hi: 'हड्डियाँ मज़बूत रखें',
      },
      goal: 'circulation',
      action: {
        en: 'Walk for 30 minutes, some of it in gentle sunshine.',
        hi: '30 मिनट टहलें, जिसमें कुछ देर हल्की धूप भी हो।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'Feed your strength',
        hi: 'ताकत वाला खाना खाएँ',
      },
      goal: 'energy',
      action: {
        en: 'Add ragi, til or a leafy sabzi to one meal today.',
        hi: 'आज किसी एक खाने में रागी, तिल या हरी पत्तेदार सब्ज़ी जोड़ें।',
      },
    },
    {
      title: {
        en: 'Dress in layers',
        hi: 'हल्के कपड़े पहनें',
      },
      goal: 'cooling',
      action: {
        en: 'Wear cotton with a shawl or dupatta that you can take off in a flush.',
        hi: 'सूती कपड़ों पर शॉल या दुपट्टा लें, जिसे अचानक गर्मी लगने पर उतार सकें।',
      },
    },
    {
      title: {
        en: 'Keep your legs strong',
        hi: 'पैरों की ताकत बनाए रखें',
      },
      goal: 'energy',
      action: {
        en: 'Stand up from a steady chair and sit down again, slowly, eight times.',
        hi: 'किसी मज़बूत कुर्सी से आठ बार धीरे-धीरे उठें और बैठें।',
        exertion: 'brisk',
      },
    },
    {
      title: {
        en: 'Breathe through the heat',
        hi: 'गर्मी लगे तो धीमी साँस',
      },
      goal: 'breath',
      action: {
        en: 'If a flush comes, breathe out slowly until it passes.',
        hi: 'अचानक गर्मी लगे तो उसके उतरने तक धीरे-धीरे साँस छोड़ें।',
      },
    },
    {
      title: {
        en: 'Talk to a friend',
        hi: 'किसी सहेली से बात करें',
      },
      goal: 'calm',
      action: {
        en: 'Talk to a friend of your age. She may be going through the same changes.',
        hi: 'अपनी उम्र की किसी सहेली से बात करें। हो सकता है वह भी इन्हीं बदलावों से गुज़र रही हो।',
      },
    },
    {
      title: {
        en: 'Care for dry skin',
        hi: 'रूखी त्वचा का ध्यान',
      },
      goal: 'rest',
      action: {
        en: 'Rub a little coconut oil on damp skin after your bath.',
        hi: 'नहाने के बाद नम त्वचा पर थोड़ा नारियल तेल लगाएँ।',
      },
    },
    {
      title: {
        en: 'Dal at two meals',
        hi: 'दोनों वक्त दाल',
      },
      goal: 'energy',
      action: {
        en: 'Muscles need more protein now. Have dal, chana or soya at two meals.',
        hi: 'अब मांसपेशियों को ज़्यादा प्रोटीन चाहिए। दो वक्त दाल, चना या सोया लें।',
      },
    },
  ],
  highBloodPressure: [
    {
      title: {
        en: 'Leave the salt off the table',
        hi: 'ऊपर से नमक न लें',
      },
      goal: 'calm',
      action: {
        en: 'For your blood pressure, add no salt to your plate today. Try lemon instead.',
        hi: 'ब्लड प्रेशर के लिए आज खाने में ऊपर से नमक न डालें। स्वाद के लिए नींबू लें।',
      },
    },
    {
      title: {
        en: 'Check your blood pressure',
        hi: 'ब्लड प्रेशर नाप लें',
      },
      goal: 'breath',
      action: {
        en: 'If you have not measured it this week, sit for five minutes, measure, and add the reading here.',
        hi: 'इस हफ़्ते न नापा हो तो पाँच मिनट बैठकर नापें और रीडिंग यहाँ जोड़ें।',
      },
    },
    {
      title: {
        en: 'Watch for hidden salt',
        hi: 'छिपे नमक से बचें',
      },
      goal: 'rest',
      action: {
        en: 'Pickle, papad and namkeen can raise blood pressure. Leave them out today.',
        hi: 'अचार, पापड़ और नमकीन से ब्लड प्रेशर बढ़ सकता है। आज इन्हें रहने दें।',
      },
    },
    {
      title: {
        en: 'Five slow minutes',
        hi: 'पाँच मिनट धीमी साँस',
      },
      goal: 'calm',
      action: {
        en: 'Breathe in for a count of four and out for six. Do not hold your breath.',
        hi: 'चार गिनते हुए साँस लें और छह गिनते हुए छोड़ें। साँस रोकें नहीं।',
      },
    },
    {
      title: {
        en: 'Keep to your doctor’s plan',
        hi: 'डॉक्टर की बात पर टिकी रहें',
      },
      goal: 'sleep',
      action: {
        en: 'If you take medicine for blood pressure, take it on time, even on days when you feel well.',
        hi: 'ब्लड प्रेशर की दवा चल रही हो तो समय पर लें, उन दिनों भी जब तबीयत ठीक लगे।',
      },
    },
  ],
  period: [
    {
      title: {
        en: 'Go at your own pace',
        hi: 'अपनी रफ़्तार से चलें',
      },
      goal: 'periodComfort',
      action: {
        en: 'You are on your period. Do what matters today, and let the rest wait.',
        hi: 'पीरियड के दिन हैं। आज ज़रूरी काम ही करें, बाकी रुक सकते हैं।',
      },
    },
    {
      title: {
        en: 'Warmth can help',
        hi: 'सिकाई से आराम मिलेगा',
      },
      goal: 'periodComfort',
      action: {
        en: 'If you have cramps, hold a warm bottle to your lower belly for 15 minutes.',
        hi: 'पेट में ऐंठन हो तो 15 मिनट गरम पानी की बोतल से सिकाई करें।',
      },
    },
    {
      title: {
        en: 'Eat for strength',
        hi: 'ताकत वाला खाना खाएँ',
      },
      goal: 'rest',
      action: {
        en: 'A period uses up iron. Add rajma, chana or a leafy sabzi, with a squeeze of lemon.',
        hi: 'पीरियड में आयरन कम होता है। खाने में राजमा, चना या हरी सब्ज़ी लें और ऊपर से नींबू निचोड़ें।',
      },
    },
    {
      title: {
        en: 'Sleep a little longer',
        hi: 'थोड़ा ज़्यादा सो लें',
      },
      goal: 'sleep',
      action: {
        en: 'A period can be tiring. Give yourself half an hour more in bed.',
        hi: 'पीरियड में थकान हो सकती है। आज आधा घंटा ज़्यादा आराम करें।',
      },
    },
    {
      title: {
        en: 'Move only if it feels good',
        hi: 'मन हो तो ही टहलें',
      },
      goal: 'periodComfort',
      action: {
        en: 'Ten easy minutes of walking can ease period cramps.',
        hi: 'दस मिनट आराम से टहलने पर पीरियड की ऐंठन कम हो सकती है।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'Keep drinks warm',
        hi: 'गुनगुना पानी पिएँ',
      },
      goal: 'calm',
      action: {
        en: 'Sip warm water and go easy on salty snacks, which can add to period bloating.',
        hi: 'गुनगुना पानी पिएँ और नमकीन कम खाएँ, उससे पीरियड में पेट ज़्यादा फूल सकता है।',
      },
    },
    {
      title: {
        en: 'Stay fresh and dry',
        hi: 'सफ़ाई का ध्यान रखें',
      },
      goal: 'periodComfort',
      action: {
        en: 'Change your pad or cloth every four to six hours, even on a light day.',
        hi: 'पैड या कपड़ा हर चार से छह घंटे में बदलें, चाहे बहाव हल्का ही हो।',
      },
    },
  ],
  everyone: [
    {
      title: {
        en: 'Eat without a screen',
        hi: 'खाते समय फ़ोन दूर',
      },
      goal: 'calm',
      action: {
        en: 'Sit down for one meal with the phone away, and chew slowly.',
        hi: 'एक वक्त का खाना फ़ोन दूर रखकर, बैठकर और चबा-चबाकर खाएँ।',
      },
    },
    {
      title: {
        en: 'Let your shoulders drop',
        hi: 'कंधे ढीले छोड़ें',
      },
      goal: 'breath',
      action: {
        en: 'Three times today, loosen your jaw and shoulders and breathe out slowly.',
        hi: 'आज तीन बार जबड़ा और कंधे ढीले छोड़ें और धीरे से साँस बाहर निकालें।',
      },
    },
    {
      title: {
        en: 'Eat with the season',
        hi: 'मौसम का फल खाएँ',
      },
      goal: 'energy',
      action: {
        en: 'Wash and eat one fruit that is in season now.',
        hi: 'इस मौसम का कोई एक फल अच्छी तरह धोकर खाएँ।',
      },
    },
    {
      title: {
        en: 'Wind down slowly',
        hi: 'सोने से पहले सुकून',
      },
      goal: 'sleep',
      action: {
        en: 'Dim the lights and put the phone away half an hour before bed.',
        hi: 'सोने से आधा घंटा पहले रोशनी धीमी करें और फ़ोन रख दें।',
      },
    },
    {
      title: {
        en: 'A stroll after a meal',
        hi: 'खाने के बाद सौ कदम',
      },
      goal: 'circulation',
      action: {
        en: 'Ayurveda suggests a hundred slow steps after eating. Try it once today.',
        hi: 'आयुर्वेद में खाने के बाद सौ कदम धीरे टहलने की सलाह है। आज एक बार आज़माएँ।',
        exertion: 'easyWalk',
      },
    },
    {
      title: {
        en: 'Hear a voice you love',
        hi: 'किसी अपने की आवाज़ सुनें',
      },
      goal: 'calm',
      action: {
        en: 'Call someone who makes you laugh, even for five minutes.',
        hi: 'किसी ऐसे को फ़ोन करें जिससे बात करके हँसी आए, चाहे पाँच मिनट ही।',
      },
    },
    {
      title: {
        en: 'Start with water',
        hi: 'शुरुआत पानी से',
      },
      goal: 'energy',
      action: {
        en: 'Drink a glass of water before your next tea or meal.',
        hi: 'अगली चाय या खाने से पहले एक गिलास पानी पिएँ।',
      },
    },
    {
      title: {
        en: 'Rest your eyes',
        hi: 'आँखों को आराम दें',
      },
      goal: 'rest',
      action: {
        en: 'Once an hour, look at something far away and count to twenty.',
        hi: 'हर घंटे एक बार दूर की किसी चीज़ को देखें और बीस तक गिनें।',
      },
    },
    {
      title: {
        en: 'Serve yourself too',
        hi: 'अपनी थाली भी परोसें',
      },
      goal: 'energy',
      action: {
        en: 'Eat with everyone else today, while the food is still warm.',
        hi: 'आज सबके बाद नहीं, सबके साथ खाएँ, जब खाना गरम हो।',
      },
    },
    {
      title: {
        en: 'Let fresh air in',
        hi: 'ताज़ी हवा आने दें',
      },
      goal: 'breath',
      action: {
        en: 'Open a window while food is cooking, and keep smoke out of the bedroom.',
        hi: 'खाना पकते समय खिड़की खोलें और सोने के कमरे में धुआँ न आने दें।',
      },
    },
    {
      title: {
        en: 'End on a good note',
        hi: 'दिन की अच्छी बातें',
      },
      goal: 'sleep',
      action: {
        en: 'Before you sleep, think of three small things that went well.',
        hi: 'सोने से पहले दिन की तीन छोटी अच्छी बातें याद करें।',
      },
    },
    {
      title: {
        en: 'Add a colour',
        hi: 'थाली में एक रंग और',
      },
      goal: 'circulation',
      action: {
        en: 'Put one more vegetable on your plate than you did yesterday.',
        hi: 'आज थाली में कल से एक सब्ज़ी ज़्यादा रखें।',
      },
    },
    {
      title: {
        en: 'Say one kind no',
        hi: 'एक बार ना कहें',
      },
      goal: 'calm',
      action: {
        en: 'Turn down one thing that you have no energy for.',
        hi: 'जिस काम की आज ताकत नहीं है, उसके लिए प्यार से मना कर दें।',
      },
    },
    {
      title: {
        en: 'Wake up your feet',
        hi: 'पंजों को हिलाएँ',
      },
      goal: 'circulation',
      action: {
        en: 'While you sit, point your toes up and down twenty times.',
        hi: 'बैठे-बैठे पंजों को बीस बार ऊपर-नीचे करें।',
      },
    },
    {
      title: {
        en: 'Keep the same bedtime',
        hi: 'सोने का समय वही रखें',
      },
      goal: 'sleep',
      action: {
        en: 'Go to bed within half an hour of your usual time.',
        hi: 'रोज़ के समय से आधे घंटे के भीतर सो जाएँ।',
      },
    },
  ],
};
