import type { CycleStatus } from '../../domain/cycle/summarizeCycle';
import type { Localized } from '../../domain/language';
import type { PracticeGoal } from '../../domain/practice/types';
import type { Dosha, LifeStage } from '../../domain/profile/types';

export type GuidanceTopic = CycleStatus | Exclude<LifeStage, 'menstruating'>;

/** Every food suits all five diets, so none is dairy, honey, egg, meat or a root vegetable. */
interface Guidance {
  meaning: Localized;
  tradition: Localized;
  food: Localized;
  movement: Localized;
  rest: Localized;
  doshaTips?: Record<Dosha, Localized>;
  practiceGoal: PracticeGoal;
}

export const CYCLE_GUIDANCE: Record<GuidanceTopic, Guidance> = {
  menstruation: {
    meaning: {
      en: 'The lining of your womb is shedding. Cramps and lower energy are common in the first two days. Pain that keeps you from work or school is worth showing to a doctor.',
      hi: 'इन दिनों बच्चेदानी की परत बाहर निकलती है। पहले दो दिन ऐंठन और थकान होना आम है। दर्द से काम या पढ़ाई छूटे, तो डॉक्टर को दिखाएँ।',
    },
    tradition: {
      en: 'Ayurveda sees these as Vata days, and suggests warmth and a slower pace.',
      hi: 'आयुर्वेद इन्हें वात के दिन मानता है, और गरमाहट व धीमी रफ़्तार की सलाह देता है।',
    },
    food: {
      en: 'Warm, soft meals such as moong khichdi. Chana, sesame and dates add iron.',
      hi: 'मूँग की खिचड़ी जैसा गरम, नरम खाना खाएँ। चना, तिल और खजूर से आयरन मिलता है।',
    },
    movement: {
      en: 'An easy walk or gentle stretching. Leave forceful breathing for later.',
      hi: 'हल्की सैर या आराम से स्ट्रेचिंग करें। ज़ोर वाले प्राणायाम अभी रहने दें।',
    },
    rest: {
      en: 'A warm water bottle on the belly eases cramps. Go to bed a little earlier.',
      hi: 'पेट पर गरम पानी की बोतल से ऐंठन में आराम मिलता है। थोड़ा जल्दी सो जाएँ।',
    },
    doshaTips: {
      vata: {
        en: 'Keep your feet and lower back warm, and eat on time.',
        hi: 'पैर और कमर गरम रखें, और खाना समय पर खाएँ।',
      },
      pitta: {
        en: 'Go easy on chilli and pickle, and keep out of the midday sun.',
        hi: 'मिर्च और अचार कम लें, और दोपहर की धूप से बचें।',
      },
      kapha: {
        en: 'A short walk after meals lifts the heavy feeling.',
        hi: 'खाने के बाद थोड़ा टहलने से भारीपन कम लगता है।',
      },
    },
    practiceGoal: 'periodComfort',
  },
  follicular: {
    meaning: {
      en: 'Your period is over and an egg is maturing. Energy and mood often rise through these days.',
      hi: 'पीरियड खत्म हो चुका है और नया अंडाणु तैयार हो रहा है। इन दिनों अक्सर ताकत और मन दोनों बेहतर होते हैं।',
    },
    tradition: {
      en: 'Ayurveda sees these as Kapha days, a time to rebuild strength.',
      hi: 'आयुर्वेद इन्हें कफ के दिन मानता है, जब शरीर फिर से ताकत बनाता है।',
    },
    food: {
      en: 'Dal at both meals, with greens and a seasonal fruit such as guava or amla.',
      hi: 'दोनों समय दाल लें, साथ में हरी सब्ज़ी और अमरूद या आँवले जैसा मौसमी फल।',
    },
    movement: {
      en: 'A good time for brisker walks or a new asana, if you feel up to it.',
      hi: 'मन करे तो तेज़ सैर या कोई नया आसन शुरू करने का यह अच्छा समय है।',
    },
    rest: {
      en: 'Wake at the same time each day and step into the morning light.',
      hi: 'रोज़ एक ही समय पर उठें और सुबह की रोशनी में कुछ देर रहें।',
    },
    doshaTips: {
      vata: {
        en: 'Build up slowly, so that the new energy lasts.',
        hi: 'काम धीरे-धीरे बढ़ाएँ, ताकि यह ताकत बनी रहे।',
      },
      pitta: {
        en: 'Exercise in the cool of the morning, and stop before you are spent.',
        hi: 'सुबह की ठंडक में कसरत करें, और पूरी तरह थकने से पहले रुक जाएँ।',
      },
      kapha: {
        en: 'Move a little every day, and nap only after a short night.',
        hi: 'रोज़ थोड़ा चलें-फिरें, और दिन में तभी सोएँ जब रात की नींद पूरी न हुई हो।',
      },
    },
    practiceGoal: 'energy',
  },
  ovulation: {
    meaning: {
      en: 'An egg is probably released around now. Some women notice clear, stretchy discharge or a twinge on one side.',
      hi: 'इन्हीं दिनों अंडाणु निकलने की संभावना है। कुछ महिलाओं को साफ़, लसदार पानी या पेट में एक तरफ़ हल्का दर्द होता है।',
    },
    tradition: {
      en: 'Ayurveda sees this as the turn from Kapha to Pitta, when the body starts to warm.',
      hi: 'आयुर्वेद इसे कफ से पित्त की ओर मोड़ मानता है, जब शरीर में गर्मी बढ़ने लगती है।',
    },
    food: {
      en: 'Fresh, light meals with cucumber or lauki, and plenty of water.',
      hi: 'खीरा या लौकी के साथ ताज़ा, हल्का खाना खाएँ और खूब पानी पिएँ।',
    },
    movement: {
      en: 'Enjoy your usual exercise, with a few minutes to warm up first.',
      hi: 'रोज़ की कसरत जारी रखें, बस पहले कुछ मिनट शरीर को खोल लें।',
    },
    rest: {
      en: 'The next few nights may feel warmer. Sleep in light cotton.',
      hi: 'अगली कुछ रातें थोड़ी गरम लग सकती हैं। हल्के सूती कपड़ों में सोएँ।',
    },
    doshaTips: {
      vata: {
        en: 'Busy days feel easy now. Still sit down for your meals.',
        hi: 'अभी भागदौड़ आसान लगेगी। फिर भी खाना बैठकर, आराम से खाएँ।',
      },
      pitta: {
        en: 'Start cooling early, with coconut water or sweet fruit.',
        hi: 'नारियल पानी या मीठे फल से अभी से ठंडक देना शुरू करें।',
      },
      kapha: {
        en: 'Use the lift in energy for a longer walk.',
        hi: 'इस फुर्ती में थोड़ी लंबी सैर कर लें।',
      },
    },
    practiceGoal: 'circulation',
  },
  luteal: {
    meaning: {
      en: 'After ovulation your body runs a little warmer and your pulse a little faster. Bloating or mood changes are common near the end.',
      hi: 'ओव्यूलेशन के बाद शरीर थोड़ा गरम और धड़कन थोड़ी तेज़ रहती है। आखिरी दिनों में पेट फूलना या मूड बदलना आम है।',
    },
    tradition: {
      en: 'Ayurveda sees these as Pitta days, and suggests cooling food and calm evenings.',
      hi: 'आयुर्वेद इन्हें पित्त के दिन मानता है, और ठंडी तासीर के खाने व शांत शामों की सलाह देता है।',
    },
    food: {
      en: 'Regular meals with ragi, dal and banana. Less salt and chai can ease bloating and sleep.',
      hi: 'रागी, दाल और केले के साथ समय पर खाएँ। नमक और चाय कम लेने से पेट और नींद दोनों को आराम मिलता है।',
    },
    movement: {
      en: 'Steady walks and slow yoga. Ease off as your period comes closer.',
      hi: 'रोज़ सैर और धीमा योग करें। पीरियड पास आए तो मेहनत थोड़ी कम कर दें।',
    },
    rest: {
      en: 'Sleep can be lighter now. Keep the room cool and dim the lights early.',
      hi: 'इन दिनों नींद कच्ची हो सकती है। कमरा ठंडा रखें और रोशनी जल्दी धीमी कर दें।',
    },
    doshaTips: {
      vata: {
        en: 'If worry keeps you up, rub a little oil on your feet at bedtime.',
        hi: 'चिंता से नींद न आए तो सोते समय तलवों पर थोड़ा तेल मलें।',
      },
      pitta: {
        en: 'Hunger can turn into irritation now, so do not skip lunch.',
        hi: 'इन दिनों भूख से चिड़चिड़ाहट बढ़ सकती है, इसलिए दोपहर का खाना न छोड़ें।',
      },
      kapha: {
        en: 'When you crave sweets, try fruit or roasted chana first.',
        hi: 'मीठे का मन करे तो पहले फल या भुना चना लेकर देखें।',
      },
    },
    practiceGoal: 'cooling',
  },
  between: {
    meaning: {
      en: 'A steady routine supports you on every day of the month. Your logs will show your own pattern over time.',
      hi: 'बँधी हुई दिनचर्या महीने के हर दिन काम आती है। आप दर्ज करती रहेंगी तो अपना पैटर्न दिखने लगेगा।',
    },
    tradition: {
      en: 'Ayurveda calls this dinacharya: waking, eating and sleeping at regular hours.',
      hi: 'आयुर्वेद में दिनचर्या का यही मतलब है: उठना, खाना और सोना तय समय पर।',
    },
    food: {
      en: 'Make lunch your main meal, with dal, a grain and a seasonal vegetable.',
      hi: 'दोपहर का खाना भरपूर लें, जिसमें दाल, अनाज और मौसमी सब्ज़ी हो।',
    },
    movement: {
      en: 'Half an hour of walking or yoga on most days.',
      hi: 'हफ़्ते के ज़्यादातर दिन आधा घंटा सैर या योग करें।',
    },
    rest: {
      en: 'Keep the same bedtime, on holidays too.',
      hi: 'छुट्टी के दिन भी सोने का समय वही रखें।',
    },
    practiceGoal: 'calm',
  },
  late: {
    meaning: {
      en: 'A late period now and then is common. Stress, travel, illness, a change in weight or pregnancy can each delay it.',
      hi: 'कभी-कभी पीरियड देर से आना आम है। तनाव, सफ़र, बीमारी, वज़न बदलना या गर्भ ठहरना इसकी वजह हो सकते हैं।',
    },
    tradition: {
      en: 'Ayurveda links an unsettled rhythm with Vata, and suggests regular, unhurried days.',
      hi: 'आयुर्वेद बिगड़ी लय को वात से जोड़ता है, और बिना हड़बड़ी की नियमित दिनचर्या सुझाता है।',
    },
    food: {
      en: 'Eat full, warm meals on time. Do not take anything to bring on a period without a doctor.',
      hi: 'समय पर गरम खाना पेट भर खाएँ। पीरियड लाने के लिए डॉक्टर से पूछे बिना कुछ न लें।',
    },
    movement: {
      en: 'Keep to walks and gentle yoga while you wait.',
      hi: 'तब तक सैर और हल्का योग ही करें।',
    },
    rest: {
      en: 'Waiting can be worrying. A few slow breaths before bed help you settle.',
      hi: 'इंतज़ार में चिंता होना स्वाभाविक है। सोने से पहले कुछ धीमी साँसें मन को शांत करती हैं।',
    },
    practiceGoal: 'rest',
  },
  perimenopause: {
    meaning: {
      en: 'In the years before menopause, cycles can shorten, lengthen or skip, so dates are less certain. Pregnancy is still possible.',
      hi: 'मेनोपॉज़ से पहले के सालों में पीरियड जल्दी, देर से या छूटकर आ सकते हैं, इसलिए तारीखें पक्की नहीं रहतीं। गर्भ अब भी ठहर सकता है।',
    },
    tradition: {
      en: 'Ayurveda sees this as the passage from the Pitta years to the Vata years.',
      hi: 'आयुर्वेद इसे पित्त की उम्र से वात की उम्र में जाने का समय मानता है।',
    },
    food: {
      en: 'Ragi, sesame and dal support your bones. Chilli and hot chai can set off a flush.',
      hi: 'रागी, तिल और दाल हड्डियों के लिए अच्छे हैं। मिर्च और गरम चाय से अचानक गर्मी लग सकती है।',
    },
    movement: {
      en: 'Walk daily, and add standing poses twice a week for strength.',
      hi: 'रोज़ सैर करें, और ताकत के लिए हफ़्ते में दो बार खड़े होकर करने वाले आसन करें।',
    },
    rest: {
      en: 'Sleep in light cotton, with water by the bed.',
      hi: 'हल्के सूती कपड़ों में सोएँ और पास में पानी रखें।',
    },
    practiceGoal: 'sleep',
  },
  pregnant: {
    meaning: {
      en: 'Your pulse rises and you may feel warmer and more tired as the months pass. Keep every check-up, even when you feel well.',
      hi: 'महीने बढ़ने के साथ धड़कन तेज़ होती है, और गर्मी व थकान ज़्यादा लग सकती है। ठीक लगे तब भी कोई जाँच न छोड़ें।',
    },
    tradition: {
      en: 'Ayurveda’s care for these months, garbhini paricharya, rests on nourishing food, rest and a calm mind.',
      hi: 'आयुर्वेद की गर्भिणी परिचर्या पोषक खाने, आराम और शांत मन पर टिकी है।',
    },
    food: {
      en: 'Small, freshly cooked meals with dal, greens and washed fruit. Ask your doctor before any herb or remedy.',
      hi: 'दाल, हरी सब्ज़ी और धुले फल के साथ थोड़ा-थोड़ा ताज़ा खाना खाएँ। कोई भी जड़ी-बूटी या नुस्खा डॉक्टर से पूछकर ही लें।',
    },
    movement: {
      en: 'Easy walks, if your doctor agrees. Never hold your breath or press on your belly.',
      hi: 'डॉक्टर हाँ कहें तो हल्की सैर करें। साँस न रोकें और पेट पर दबाव न डालें।',
    },
    rest: {
      en: 'Rest in the afternoon, and sleep on your side in the later months.',
      hi: 'दोपहर में आराम करें, और बाद के महीनों में करवट लेकर सोएँ।',
    },
    practiceGoal: 'calm',
  },
  postpartum: {
    meaning: {
      en: 'Bleeding after birth usually fades over about six weeks, and is not a period. You can become pregnant again before periods return.',
      hi: 'डिलीवरी के बाद का खून करीब छह हफ़्तों में धीरे-धीरे बंद होता है, यह पीरियड नहीं है। पीरियड लौटने से पहले भी गर्भ ठहर सकता है।',
    },
    tradition: {
      en: 'Ayurveda calls this sutika, a Vata time that asks for warmth, rest and help from others.',
      hi: 'आयुर्वेद इसे सूतिका काल कहता है। वात के इस समय में गरमाहट, आराम और अपनों की मदद चाहिए।',
    },
    food: {
      en: 'Warm, filling meals such as daliya, dal and khichdi. Drink whenever you are thirsty.',
      hi: 'दलिया, दाल और खिचड़ी जैसा गरम खाना पेट भर खाएँ। जब भी प्यास लगे, पानी पिएँ।',
    },
    movement: {
      en: 'Start with short walks. Wait for your check-up before belly exercises. After a caesarean, avoid heavy lifting for six weeks.',
      hi: 'छोटी सैर से शुरू करें। पेट की कसरत डॉक्टर की जाँच के बाद ही करें। सिज़ेरियन हुआ हो, तो छह हफ़्ते भारी सामान न उठाएँ।',
    },
    rest: {
      en: 'Lie down whenever you can, and let others take over the housework.',
      hi: 'जब मौका मिले लेट जाएँ, और घर का काम दूसरों को सँभालने दें।',
    },
    practiceGoal: 'rest',
  },
  menopause: {
    meaning: {
      en: 'Hot flushes, lighter sleep and dryness are common, and a doctor can help with each. Bones and heart need more care now.',
      hi: 'अचानक गर्मी लगना, कच्ची नींद और सूखापन आम हैं, और डॉक्टर इनमें मदद कर सकते हैं। अब हड्डियों और दिल का ज़्यादा ध्यान रखना है।',
    },
    tradition: {
      en: 'Ayurveda sees this as the start of the Vata years, and suggests warmth, oil and routine.',
      hi: 'आयुर्वेद इसे वात की उम्र की शुरुआत मानता है, और गरमाहट, तेल मालिश व नियमित दिनचर्या सुझाता है।',
    },
    food: {
      en: 'Ragi, sesame, soya and dal give calcium and protein.',
      hi: 'रागी, तिल, सोया और दाल से कैल्शियम और प्रोटीन मिलता है।',
    },
    movement: {
      en: 'Walk in the morning sun, and practise balance poses near a wall.',
      hi: 'सुबह की धूप में टहलें, और दीवार के पास संतुलन वाले आसन करें।',
    },
    rest: {
      en: 'Keep the bedroom cool, and have your last chai by late afternoon.',
      hi: 'सोने का कमरा ठंडा रखें, और शाम होने के बाद चाय न लें।',
    },
    practiceGoal: 'cooling',
  },
};
