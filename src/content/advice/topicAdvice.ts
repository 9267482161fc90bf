import type { AdviceTopic } from '../../domain/advice/findings';
import type { TopicAdvice } from '../../domain/advice/selectAdvice';

/** Every action suits all five diets and any working hours. */
export const TOPIC_ADVICE: Record<AdviceTopic, TopicAdvice> = {
  heartStrain: {
    title: {
      en: 'Give your body a lighter day',
      hi: 'आज शरीर को थोड़ा आराम दें',
    },
    goal: 'rest',
    actions: {
      vata: {
        en: 'Drop one errand, eat a warm meal on time and lie down for 15 minutes.',
        hi: 'कोई एक काम टाल दें, समय पर गरम खाना खाएँ और 15 मिनट लेट लें।',
      },
      pitta: {
        en: 'Skip hard exercise today, and have saunf water in place of your second tea.',
        hi: 'आज भारी कसरत न करें, और दूसरी चाय की जगह सौंफ का पानी पिएँ।',
      },
      kapha: {
        en: 'Swap your workout for an easy 15-minute walk, and keep your last meal light.',
        hi: 'आज कसरत की जगह 15 मिनट आराम से टहलें और सोने से पहले का खाना हल्का रखें।',
        exertion: 'easyWalk',
      },
      pregnant: {
        en: 'Rest on your side for 20 minutes and drink some water. If your heart races at rest, call your doctor today.',
        hi: '20 मिनट करवट लेकर आराम करें और पानी पिएँ। आराम में भी धड़कन तेज़ लगे तो आज ही डॉक्टर से बात करें।',
      },
      postpartum: {
        en: 'Let someone hold the baby while you lie down for 20 minutes. With fever or a racing heart, call your doctor today.',
        hi: 'बच्चे को किसी को सौंपकर 20 मिनट लेट लें। बुखार हो या धड़कन तेज़ लगे तो आज ही डॉक्टर से बात करें।',
      },
      menopause: {
        en: 'Keep today unhurried, and skip tea near bedtime, which can add to flushes as you sleep.',
        hi: 'आज भागदौड़ कम रखें और सोने के आसपास चाय न लें, उससे नींद में गर्मी ज़्यादा लग सकती है।',
      },
    },
    sharedActions: [
      {
        en: 'Put off one tiring job, and sit quietly for ten minutes instead.',
        hi: 'थकाने वाला कोई एक काम टाल दें और उसकी जगह दस मिनट शांत बैठें।',
      },
      {
        en: 'Drink an extra two glasses of water, and go to bed on time.',
        hi: 'आज दो गिलास पानी ज़्यादा पिएँ और समय पर सो जाएँ।',
      },
      {
        en: 'Take a five-minute pause between jobs, and make each breath out a long one.',
        hi: 'कामों के बीच पाँच मिनट रुकें और हर साँस धीरे-धीरे, लंबी छोड़ें।',
      },
    ],
  },
  slowPulse: {
    title: {
      en: 'Ease into your day',
      hi: 'दिन की शुरुआत आराम से करें',
    },
    goal: 'energy',
    actions: {
      vata: {
        en: 'This often follows good rest. Start with a warm breakfast. If you feel dizzy or faint, see a doctor.',
        hi: 'अच्छे आराम के बाद ऐसा अक्सर होता है। दिन की शुरुआत गरम नाश्ते से करें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      pitta: {
        en: 'This often follows good rest. Keep to your usual pace. If you feel dizzy or faint, see a doctor.',
        hi: 'अच्छे आराम के बाद ऐसा अक्सर होता है। अपनी रोज़ की रफ़्तार से चलें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      kapha: {
        en: 'This often follows good rest. A brisk walk will get you going. If you feel dizzy or faint, see a doctor.',
        hi: 'अच्छे आराम के बाद ऐसा अक्सर होता है। तेज़ चाल से टहलने पर चुस्ती आएगी। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
        exertion: 'brisk',
      },
      pregnant: {
        en: 'Get up slowly, and eat something soon after waking. If you feel dizzy or faint, see a doctor.',
        hi: 'धीरे-धीरे उठें और उठने के थोड़ी देर में कुछ खा लें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      postpartum: {
        en: 'The pulse often slows in the weeks after birth. Get up slowly. If you feel dizzy or faint, see a doctor.',
        hi: 'डिलीवरी के बाद के हफ़्तों में धड़कन अक्सर धीमी हो जाती है। धीरे-धीरे उठें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
    },
    sharedActions: [
      {
        en: 'This often follows good rest. Get up slowly and drink some water. If you feel dizzy or faint, see a doctor.',
        hi: 'अच्छे आराम के बाद ऐसा अक्सर होता है। धीरे उठें और पानी पिएँ। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
    ],
  },
  lowOxygen: {
    title: {
      en: 'Give your breath some room',
      hi: 'आज खुलकर साँस लें',
    },
    goal: 'breath',
    actions: {
      vata: {
        en: 'Sleep on your side, and wear the band snugly so that it reads well. If you feel breathless, see a doctor today.',
        hi: 'करवट लेकर सोएँ और बैंड ठीक से सटाकर पहनें, ताकि वह सही नापे। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      pitta: {
        en: 'Air the bedroom, and keep coil and incense smoke out of it. If you feel breathless, see a doctor today.',
        hi: 'सोने के कमरे में ताज़ी हवा आने दें, और कॉइल या अगरबत्ती का धुआँ वहाँ न करें। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      kapha: {
        en: 'Raise your pillow a little, and sip warm water if your nose is blocked. If you feel breathless, see a doctor today.',
        hi: 'तकिया थोड़ा ऊँचा रखें, और नाक बंद हो तो गुनगुना पानी पिएँ। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      pregnant: {
        en: 'Sleep on your side with your head a little raised. If you feel breathless, see a doctor today.',
        hi: 'करवट लेकर सोएँ और सिर थोड़ा ऊँचा रखें। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      menopause: {
        en: 'Sleep on your side. If you snore loudly or wake up gasping, tell a doctor. If you feel breathless, see one today.',
        hi: 'करवट लेकर सोएँ। तेज़ खर्राटे आते हों या साँस अटकने से नींद खुलती हो तो डॉक्टर को बताएँ। साँस फूले तो आज ही दिखाएँ।',
      },
    },
  },
  fastBreathing: {
    title: {
      en: 'Slow down a little today',
      hi: 'आज रफ़्तार थोड़ी धीमी रखें',
    },
    goal: 'calm',
    actions: {
      vata: {
        en: 'Sit with a hand on your belly and take ten slow breaths. If you feel breathless, see a doctor today.',
        hi: 'पेट पर हाथ रखकर बैठें और दस धीमी साँसें लें। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      pitta: {
        en: 'Keep the bedroom cool and eat well before bed. If you feel breathless, see a doctor today.',
        hi: 'सोने का कमरा ठंडा रखें और खाना सोने से काफ़ी पहले खा लें। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      kapha: {
        en: 'Keep your last meal light and your drinks warm. If you feel breathless, see a doctor today.',
        hi: 'सोने से पहले का खाना हल्का रखें और गुनगुना पानी पिएँ। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      pregnant: {
        en: 'Prop yourself up with pillows, and take the stairs slowly. If you feel breathless, see a doctor today.',
        hi: 'तकियों का सहारा लेकर लेटें और सीढ़ियाँ धीरे चढ़ें। साँस फूले तो आज ही डॉक्टर को दिखाएँ।',
      },
      postpartum: {
        en: 'Rest whenever you can today. Sudden breathlessness after birth needs a doctor at once.',
        hi: 'आज जब मौका मिले आराम करें। डिलीवरी के बाद अचानक साँस फूले तो तुरंत डॉक्टर के पास जाएँ।',
      },
    },
  },
  slowBreathing: {
    title: {
      en: 'Your breath was slow and quiet',
      hi: 'साँस धीमी और शांत रही',
    },
    goal: 'breath',
    actions: {
      vata: {
        en: 'This often comes with deep rest. Keep the same bedtime. If you are unusually drowsy, tell a doctor.',
        hi: 'गहरे आराम में ऐसा अक्सर होता है। सोने का समय यही बनाए रखें। बहुत ज़्यादा सुस्ती लगे तो डॉक्टर को बताएँ।',
      },
      pitta: {
        en: 'This often comes with deep rest. Keep the hour before bed just as calm. If you are unusually drowsy, tell a doctor.',
        hi: 'गहरे आराम में ऐसा अक्सर होता है। आज भी सोने से पहले का समय शांत रखें। बहुत ज़्यादा सुस्ती लगे तो डॉक्टर को बताएँ।',
      },
      kapha: {
        en: 'This often comes with deep rest. Step into daylight and stretch. If you are unusually drowsy, tell a doctor.',
        hi: 'गहरे आराम में ऐसा अक्सर होता है। खुली रोशनी में जाकर बदन खोलें। बहुत ज़्यादा सुस्ती लगे तो डॉक्टर को बताएँ।',
      },
    },
  },
  warmSkin: {
    title: {
      en: 'Keep cool today',
      hi: 'आज शरीर को ठंडक दें',
    },
    goal: 'cooling',
    actions: {
      vata: {
        en: 'Sip water through the day and use a lighter blanket. If you feel feverish, check with a thermometer.',
        hi: 'दिन भर थोड़ा-थोड़ा पानी पिएँ और हल्की चादर ओढ़ें। बुखार जैसा लगे तो थर्मामीटर से नाप लें।',
      },
      pitta: {
        en: 'Go easy on chilli and fried food, and have cucumber or coconut water. If you feel feverish, check with a thermometer.',
        hi: 'मिर्च और तला हुआ कम खाएँ, खीरा या नारियल पानी लें। बुखार जैसा लगे तो थर्मामीटर से नाप लें।',
      },
      kapha: {
        en: 'Wear loose cotton and keep your last meal light. If you feel feverish, check with a thermometer.',
        hi: 'ढीले सूती कपड़े पहनें और सोने से पहले का खाना हल्का रखें। बुखार जैसा लगे तो थर्मामीटर से नाप लें।',
      },
      pregnant: {
        en: 'Drink extra water and check with a thermometer. At 38 °C (100.4 °F) or more, call your doctor today.',
        hi: 'पानी ज़्यादा पिएँ और थर्मामीटर से नाप लें। 100.4 °F (38 °C) या ज़्यादा हो तो आज ही डॉक्टर से बात करें।',
      },
      postpartum: {
        en: 'Drink extra water and check with a thermometer. A fever after birth needs a doctor the same day.',
        hi: 'पानी ज़्यादा पिएँ और थर्मामीटर से नाप लें। डिलीवरी के बाद बुखार हो तो उसी दिन डॉक्टर को दिखाएँ।',
      },
      menopause: {
        en: 'Night flushes can do this. Sleep in thin cotton with water by the bed. If you feel feverish, check with a thermometer.',
        hi: 'रात में अचानक गर्मी लगने से ऐसा हो सकता है। पतले सूती कपड़े पहनें और पानी पास रखें। बुखार जैसा लगे तो थर्मामीटर से नाप लें।',
      },
    },
  },
  coolSkin: {
    title: {
      en: 'Stay warm today',
      hi: 'आज गरमाहट बनाए रखें',
    },
    goal: 'circulation',
    actions: {
      vata: {
        en: 'A cool room or a loose band can do this. Rub warm oil on your feet before bed.',
        hi: 'ठंडे कमरे या ढीले बैंड से ऐसा हो सकता है। सोने से पहले तलवों पर गुनगुना तेल मलें।',
      },
      pitta: {
        en: 'A cool room or a loose band can do this. Turn the fan down a step while you sleep.',
        hi: 'ठंडे कमरे या ढीले बैंड से ऐसा हो सकता है। सोते समय पंखा थोड़ा धीमा रखें।',
      },
      kapha: {
        en: 'A cool room or a loose band can do this. Warm up with a walk and a hot breakfast.',
        hi: 'ठंडे कमरे या ढीले बैंड से ऐसा हो सकता है। टहलकर और गरम नाश्ते से शरीर गरमाएँ।',
        exertion: 'easyWalk',
      },
    },
    sharedActions: [
      {
        en: 'A cool room or a loose band can do this. Keep an extra cover by the bed.',
        hi: 'ठंडे कमरे या ढीले बैंड से ऐसा हो सकता है। सोते समय एक चादर और पास रखें।',
      },
    ],
  },
  coolBeforePeriod: {
    title: {
      en: 'Your period may be near',
      hi: 'पीरियड आने वाला हो सकता है',
    },
    goal: 'periodComfort',
    actions: {},
    sharedActions: [
      {
        en: 'Skin often cools as a period starts. Keep a pad at hand, and log the first day when it comes.',
        hi: 'पीरियड शुरू होते समय त्वचा अक्सर थोड़ी ठंडी हो जाती है। पैड पास रखें, और पीरियड आए तो पहला दिन दर्ज करें।',
      },
    ],
  },
  shortSleep: {
    title: {
      en: 'Take today gently',
      hi: 'आज का दिन आराम से लें',
    },
    goal: 'sleep',
    actions: {
      vata: {
        en: 'Go to bed half an hour early, after a warm foot rub.',
        hi: 'आज तलवों की हल्की मालिश करके आधा घंटा पहले सो जाएँ।',
      },
      pitta: {
        en: 'Stop work an hour before bed, and leave the phone across the room.',
        hi: 'सोने से एक घंटा पहले काम बंद करें और फ़ोन दूर रख दें।',
      },
      kapha: {
        en: 'Keep any nap to 20 minutes, and go to bed half an hour early.',
        hi: 'झपकी लें तो बस 20 मिनट की, और आज आधा घंटा पहले सो जाएँ।',
      },
      pregnant: {
        en: 'Lie on your side for half an hour today, with a pillow between your knees.',
        hi: 'आज घुटनों के बीच तकिया रखकर आधा घंटा करवट से लेट लें।',
      },
      postpartum: {
        en: 'Short sleep is common with a baby. Lie down during one of the baby’s naps, and let the chores wait.',
        hi: 'छोटे बच्चे के साथ नींद कम होना स्वाभाविक है। बच्चा सोए तो आप भी लेट जाएँ, घर का काम रुक सकता है।',
      },
      menopause: {
        en: 'Cool the room before bed, and turn in half an hour early.',
        hi: 'सोने से पहले कमरा ठंडा कर लें और आधा घंटा पहले लेट जाएँ।',
      },
    },
    sharedActions: [
      {
        en: 'Get the hardest job done early, and start winding down an hour before bed.',
        hi: 'सबसे भारी काम पहले निपटा लें और सोने से एक घंटा पहले काम समेटना शुरू करें।',
      },
      {
        en: 'If you can, lie down for 20 minutes today instead of having another tea.',
        hi: 'हो सके तो आज एक और चाय की जगह 20 मिनट लेट लें।',
      },
      {
        en: 'Set an alarm for going to bed, half an hour before your usual time.',
        hi: 'आज सोने जाने का अलार्म लगाएँ, रोज़ से आधा घंटा पहले का।',
      },
    ],
  },
  brokenSleep: {
    title: {
      en: 'Plan a quiet bedtime',
      hi: 'आज सुकून से सोने की तैयारी करें',
    },
    goal: 'sleep',
    actions: {
      vata: {
        en: 'Write your worries on paper before bed, so they can wait until you wake.',
        hi: 'सोने से पहले मन की चिंताएँ कागज़ पर लिख दें, उन्हें उठने के बाद देखें।',
      },
      pitta: {
        en: 'Eat a mild meal at least two hours before bed.',
        hi: 'सोने से कम से कम दो घंटे पहले, कम मसाले का खाना खा लें।',
      },
      kapha: {
        en: 'Skip naps today, and walk for ten minutes after your last meal.',
        hi: 'आज झपकी न लें और खाने के बाद दस मिनट टहलें।',
        exertion: 'easyWalk',
      },
      pregnant: {
        en: 'Drink most of your water earlier in the day, and support your belly with a pillow.',
        hi: 'ज़्यादातर पानी दिन में ही पी लें, और सोते समय पेट के नीचे तकिये का सहारा दें।',
      },
      postpartum: {
        en: 'Keep the light dim during feeds, and ask someone to settle the baby once.',
        hi: 'दूध पिलाते समय रोशनी धीमी रखें, और एक बार बच्चे को सुलाने का काम किसी और को दें।',
      },
      menopause: {
        en: 'Use two thin covers, so you can push one off when you feel hot.',
        hi: 'दो पतली चादरें ओढ़ें, ताकि गर्मी लगे तो एक हटा सकें।',
      },
    },
    sharedActions: [
      {
        en: 'Make the room as dark and quiet as you can, and silence the phone.',
        hi: 'कमरा जितना हो सके अँधेरा और शांत रखें, और फ़ोन साइलेंट कर दें।',
      },
      {
        en: 'If you wake, leave the clock and the phone alone, and count slow breaths.',
        hi: 'नींद खुले तो घड़ी या फ़ोन न देखें, धीमी साँसें गिनें।',
      },
      {
        en: 'Have your last tea or coffee at least six hours before bed.',
        hi: 'आखिरी चाय या कॉफ़ी सोने से कम से कम छह घंटे पहले लें।',
      },
    ],
  },
  lightSleep: {
    title: {
      en: 'Prepare for deeper rest',
      hi: 'गहरी नींद की तैयारी करें',
    },
    goal: 'sleep',
    actions: {
      vata: {
        en: 'Keep to your usual bedtime, and dim the lights an hour before it.',
        hi: 'रोज़ के समय पर सोएँ और एक घंटा पहले रोशनी धीमी कर दें।',
      },
      pitta: {
        en: 'Have no tea or coffee in the eight hours before bed.',
        hi: 'सोने से पहले के आठ घंटों में चाय या कॉफ़ी न लें।',
      },
      kapha: {
        en: 'Get 20 minutes of brisk walking in daylight.',
        hi: 'दिन की रोशनी में 20 मिनट तेज़ चाल से टहलें।',
        exertion: 'brisk',
      },
      pregnant: {
        en: 'Have a lukewarm bath before bed, and settle on your side with a pillow for support.',
        hi: 'सोने से पहले गुनगुने पानी से नहाएँ और तकिये का सहारा लेकर करवट से लेटें।',
      },
      postpartum: {
        en: 'Ask family to cover one stretch, so you get three unbroken hours.',
        hi: 'घरवालों से कहें कि कुछ देर बच्चे को सँभाल लें, ताकि आप तीन घंटे लगातार सो सकें।',
      },
    },
    sharedActions: [
      {
        en: 'Finish your last meal two hours before bed, and keep it simple.',
        hi: 'सोने से दो घंटे पहले खाना खा लें, और उसे सादा रखें।',
      },
      {
        en: 'Wash your feet in warm water before bed, and leave the phone out of reach.',
        hi: 'सोने से पहले गुनगुने पानी से पैर धोएँ और फ़ोन पहुँच से दूर रखें।',
      },
      {
        en: 'Spend a few minutes in daylight after you wake, and keep the bedroom dark.',
        hi: 'उठने के बाद कुछ मिनट खुली रोशनी में रहें, और सोते समय कमरा अँधेरा रखें।',
      },
    ],
  },
  highPressure: {
    title: {
      en: 'Go easy on salt and hurry',
      hi: 'नमक और भागदौड़ कम रखें',
    },
    goal: 'calm',
    actions: {
      vata: {
        en: 'Breathe slowly for five minutes, and measure again tomorrow at the same time.',
        hi: 'पाँच मिनट धीमी साँस लें और कल इसी समय दोबारा नापें।',
      },
      pitta: {
        en: 'Take a real break before your main meal, skip the pickle, and measure again tomorrow.',
        hi: 'खाने से पहले थोड़ा सुस्ता लें, अचार न लें और कल दोबारा नापें।',
      },
      kapha: {
        en: 'Leave out papad and namkeen, walk for 20 minutes, and measure again tomorrow.',
        hi: 'पापड़ और नमकीन छोड़ें, 20 मिनट टहलें और कल दोबारा नापें।',
        exertion: 'easyWalk',
      },
      pregnant: {
        en: 'Rest and measure again today. With a headache, blurred sight or swelling, call your doctor now.',
        hi: 'आराम करके आज दोबारा नापें। सिरदर्द, धुंधला दिखना या सूजन हो तो अभी डॉक्टर से बात करें।',
      },
      postpartum: {
        en: 'Rest and measure again today. With a bad headache or blurred sight, call your doctor now.',
        hi: 'आराम करके आज दोबारा नापें। तेज़ सिरदर्द हो या धुंधला दिखे तो अभी डॉक्टर से बात करें।',
      },
    },
    sharedActions: [
      {
        en: 'Add no salt at the table, and measure again tomorrow after five quiet minutes.',
        hi: 'खाने में ऊपर से नमक न डालें, और कल पाँच मिनट शांत बैठकर दोबारा नापें।',
      },
    ],
  },
  lowPressure: {
    title: {
      en: 'Drink water and rise slowly',
      hi: 'पानी पिएँ और धीरे उठें',
    },
    goal: 'rest',
    actions: {
      vata: {
        en: 'Eat on time and keep warm water beside you. If you feel dizzy or faint, see a doctor.',
        hi: 'समय पर खाएँ और गुनगुना पानी पास रखें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      pitta: {
        en: 'Stay out of the midday sun and have a glass of nimbu pani. If you feel dizzy or faint, see a doctor.',
        hi: 'दोपहर की धूप से बचें और एक गिलास नींबू पानी पिएँ। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      kapha: {
        en: 'Drink a glass of water, and move your feet before you stand. If you feel dizzy or faint, see a doctor.',
        hi: 'एक गिलास पानी पिएँ और खड़े होने से पहले पंजे हिलाएँ। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
      pregnant: {
        en: 'Rest on your side, and sit a moment before you stand. If you feel dizzy or faint, see a doctor.',
        hi: 'करवट लेकर आराम करें और खड़े होने से पहले थोड़ा बैठ लें। चक्कर या कमज़ोरी लगे तो डॉक्टर को दिखाएँ।',
      },
    },
  },
  highSugar: {
    title: {
      en: 'Keep meals simple and regular',
      hi: 'खाना सादा और समय पर रखें',
    },
    goal: 'circulation',
    actions: {
      vata: {
        en: 'Keep meals regular, add dal to each, and stroll for ten minutes afterwards.',
        hi: 'समय पर खाएँ, हर खाने में दाल रखें और बाद में दस मिनट टहलें।',
        exertion: 'easyWalk',
      },
      pitta: {
        en: 'Start meals with salad, and choose whole fruit over sweet drinks.',
        hi: 'खाने की शुरुआत सलाद से करें और मीठे पेय की जगह साबुत फल लें।',
      },
      kapha: {
        en: 'Take more sabzi than rice, and walk for 15 minutes after eating.',
        hi: 'चावल से ज़्यादा सब्ज़ी लें और खाने के बाद 15 मिनट टहलें।',
        exertion: 'easyWalk',
      },
      pregnant: {
        en: 'Have smaller meals more often, and show this reading at your next check-up.',
        hi: 'थोड़ा-थोड़ा कई बार खाएँ और अगली जाँच में यह रीडिंग डॉक्टर को दिखाएँ।',
      },
    },
    sharedActions: [
      {
        en: 'Eat your sabzi and dal before the rice or roti, and skip the sugar in your tea.',
        hi: 'चावल या रोटी से पहले सब्ज़ी और दाल खाएँ, और चाय बिना चीनी की लें।',
      },
    ],
  },
  lowSugar: {
    title: {
      en: 'Do not miss a meal today',
      hi: 'आज खाना न छोड़ें',
    },
    goal: 'rest',
    actions: {
      vata: {
        en: 'Set a reminder for your next meal. If you feel shaky, eat something and measure again.',
        hi: 'अगले खाने का अलार्म लगा लें। कँपकँपी या घबराहट हो तो कुछ खाकर दोबारा नापें।',
      },
      pitta: {
        en: 'Carry a fruit for the gap between meals. If you feel shaky, eat something and measure again.',
        hi: 'दो खानों के बीच के लिए एक फल साथ रखें। कँपकँपी या घबराहट हो तो कुछ खाकर दोबारा नापें।',
      },
      kapha: {
        en: 'Keep roasted chana at hand. If you feel shaky, eat something and measure again.',
        hi: 'भुने चने पास रखें। कँपकँपी या घबराहट हो तो कुछ खाकर दोबारा नापें।',
      },
      pregnant: {
        en: 'Eat a little every three hours. If you feel shaky, eat something and measure again.',
        hi: 'हर तीन घंटे में थोड़ा कुछ खाएँ। कँपकँपी या घबराहट हो तो कुछ खाकर दोबारा नापें।',
      },
      postpartum: {
        en: 'Keep a snack where you feed the baby. If you feel shaky, eat something and measure again.',
        hi: 'जहाँ बच्चे को दूध पिलाती हैं, वहाँ कुछ खाने का रखें। कँपकँपी या घबराहट हो तो कुछ खाकर दोबारा नापें।',
      },
    },
  },
  easedReading: {
    title: {
      en: 'Keep up your routine',
      hi: 'अपनी दिनचर्या बनाए रखें',
    },
    goal: 'calm',
    actions: {},
    sharedActions: [
      {
        en: 'Your earlier readings ran high, so a lower one like this is usually welcome. Keep taking any medicine as your doctor advised. If you feel dizzy or shaky, see a doctor.',
        hi: 'आपकी पिछली रीडिंग ऊँची रही हैं, इसलिए इतना घटना आम तौर पर अच्छी बात है। कोई दवा चल रही हो तो डॉक्टर के बताए अनुसार लेती रहें। चक्कर या कँपकँपी लगे तो डॉक्टर को दिखाएँ।',
      },
    ],
  },
  lowFitness: {
    title: {
      en: 'Build back your stamina',
      hi: 'दमखम फिर से बढ़ाएँ',
    },
    goal: 'energy',
    actions: {
      vata: {
        en: 'Walk for 20 minutes at a steady pace, at the same hour each day.',
        hi: 'रोज़ एक ही समय पर 20 मिनट एक-सी चाल से टहलें।',
        exertion: 'easyWalk',
      },
      pitta: {
        en: 'Walk briskly for 25 minutes in the cool part of the day.',
        hi: 'दिन के ठंडे पहर में 25 मिनट तेज़ टहलें।',
        exertion: 'brisk',
      },
      kapha: {
        en: 'Walk briskly for 30 minutes, and take the stairs once.',
        hi: '30 मिनट तेज़ टहलें और एक बार सीढ़ियाँ चढ़ें।',
        exertion: 'brisk',
      },
      pregnant: {
        en: 'A dip is common in pregnancy. Walk at a pace at which you can still talk.',
        hi: 'गर्भावस्था में यह कमी आम है। उतनी ही चाल से टहलें जिसमें बात कर सकें।',
        exertion: 'easyWalk',
      },
      postpartum: {
        en: 'Stamina returns slowly after birth. Start with ten easy minutes of walking.',
        hi: 'डिलीवरी के बाद दमखम धीरे-धीरे लौटता है। दस मिनट आराम से टहलने से शुरू करें।',
        exertion: 'easyWalk',
      },
    },
    sharedActions: [
      {
        en: 'Stamina comes back in small steps. Sit less today, and move only as much as feels comfortable.',
        hi: 'दमखम थोड़ा-थोड़ा करके लौटता है। आज देर तक न बैठें, और उतना ही हिलें-डुलें जितना आराम से हो सके।',
      },
    ],
  },
};
