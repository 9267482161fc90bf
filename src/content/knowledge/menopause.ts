import type { KnowledgeEntry } from './types';

export const MENOPAUSE_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'menopause-basics',
    title: { en: 'What is menopause?', hi: 'मेनोपॉज़ क्या है?' },
    answer: {
      en: 'Menopause is reached after twelve months in a row without a period, for most Indian women between 45 and 50. It is a natural stage, not an illness. Hot flushes, lighter sleep, mood changes and dryness are common and usually ease with time. Bones and heart now need more care.',
      hi: 'लगातार बारह महीने पीरियड न आए तो उसे मेनोपॉज़ या रजोनिवृत्ति कहते हैं। भारत में यह अक्सर 45 से 50 की उम्र में होता है। यह बीमारी नहीं, जीवन का एक पड़ाव है। अचानक गर्मी लगना, कच्ची नींद, मूड बदलना और सूखापन आम हैं और समय के साथ घटते हैं। अब हड्डियों और दिल का ज़्यादा ध्यान रखें।',
    },
    doctorAdvice: {
      en: 'See a doctor if periods stop before 40, symptoms trouble you, or there is any bleeding after menopause.',
      hi: 'पीरियड 40 से पहले बंद हो जाए, लक्षण परेशान करें, या मेनोपॉज़ के बाद ज़रा भी खून आए, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom', 'vrikshasana'],
    patterns: [
      'menopause',
      'menopause period|age|symptom',
      'menopause period stop|age',
      'period stop age',
      'period notCome age',
      'menopause care',
      'menopause period stop',
      'latePeriod menopause',
      'menopause period previous',
      'menopause previous my',
      'menopause selfCare',
    ],
  },
  {
    id: 'perimenopause',
    title: { en: 'The years before menopause', hi: 'मेनोपॉज़ से पहले के साल' },
    answer: {
      en: 'Perimenopause usually begins in the forties and lasts several years. Hormones swing, so periods may come early, late, lighter or heavier, and sleep and mood may change. Pregnancy is still possible. Logging periods and symptoms helps you and your doctor see the pattern.',
      hi: 'पेरिमेनोपॉज़ अक्सर चालीस के बाद शुरू होता है और कई साल चलता है। हार्मोन ऊपर-नीचे होते हैं, इसलिए पीरियड जल्दी, देर से, कम या ज़्यादा आ सकता है, और नींद व मूड बदल सकते हैं। इस समय भी गर्भ ठहर सकता है। पीरियड और लक्षण दर्ज करने से आपको और डॉक्टर को बदलाव समझ आते हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor for very heavy periods, ones that last over 8 days, or bleeding in between.',
      hi: 'पीरियड बहुत ज़्यादा हो, 8 दिन से लंबा चले या बीच में खून आए, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom', 'baddhaKonasana'],
    patterns: [
      'perimenopause',
      'perimenopause period|symptom|age',
      'menopause period irregular|late|missed',
      'perimenopause period irregular|late|missed',
      'menopause before',
      'period irregular age',
      'period age change',
      'period missed age',
      'period missed|late age begin',
      'menopause early symptom',
      'irregular period age',
      'age body change',
      'irregular age',
    ],
  },
  {
    id: 'hot-flashes',
    title: {
      en: 'Hot flushes and night sweats',
      hi: 'अचानक गर्मी लगना और रात का पसीना',
    },
    answer: {
      en: 'A sudden wave of heat with sweating is the most common sign of the menopause years, and passes in minutes. Wear light cotton, keep the room airy and have cool water nearby. Notice whether chilli, hot tea or stress sets it off. Slow breathing can make it easier to ride out.',
      hi: 'अचानक गर्मी की लहर और पसीना आना मेनोपॉज़ के सालों का सबसे आम लक्षण है, और कुछ मिनट में उतर जाता है। हल्के सूती कपड़े पहनें, कमरा हवादार रखें और ठंडा पानी पास रखें। देखें कि मिर्च, गरम चाय या तनाव से यह बढ़ता तो नहीं। धीमी साँस लेने से इसे सहना आसान होता है।',
    },
    doctorAdvice: {
      en: 'Treatment exists, so see a doctor if it spoils your sleep. Also go for night sweats with fever, cough or weight loss.',
      hi: 'इससे नींद बिगड़े तो डॉक्टर से मिलें, इसका इलाज है। रात के पसीने के साथ बुखार, खाँसी हो या वज़न घटे, तब भी दिखाएँ।',
    },
    practiceIds: ['sheetali', 'sheetkari', 'udarShvasan'],
    patterns: [
      'hotFlash',
      'hotFlash menopause|sleep|activity|food',
      'hotFlash menopause sleep|activity',
      'menopause heat|sweat',
      'sweat night|sudden',
      'heat sudden',
      'heat sudden sweat|age',
      'period stop heat sweat',
      'heat age|often',
    ],
  },
  {
    id: 'menopause-sleep',
    title: { en: 'Sleep around menopause', hi: 'मेनोपॉज़ में नींद' },
    answer: {
      en: 'Changing hormones and night sweats make sleep lighter and the days more tiring. Keep the bedroom cool, wake at the same time daily and get some morning light. Have your last tea by mid-afternoon and a light, early dinner. If you wake, breathe slowly rather than check the time.',
      hi: 'हार्मोन के बदलाव और रात के पसीने से नींद कच्ची हो जाती है और दिन में थकान रहती है। कमरा ठंडा रखें, रोज़ एक ही समय उठें और सुबह की रोशनी लें। आखिरी चाय दोपहर तक पी लें और रात का खाना हल्का व जल्दी खाएँ। नींद खुले तो घड़ी देखने की जगह धीमी साँस लें।',
    },
    doctorAdvice: {
      en: 'See a doctor if poor sleep lasts a month, or you snore loudly.',
      hi: 'महीने भर नींद खराब रहे या तेज़ खर्राटे आएँ, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['chandraBhedana', 'bhramari'],
    patterns: [
      'menopause sleep|insomnia|tired',
      'menopause sleep|insomnia period',
    ],
  },
  {
    id: 'menopause-mood',
    title: {
      en: 'Mood and memory around menopause',
      hi: 'मेनोपॉज़ में मन और याददाश्त',
    },
    answer: {
      en: 'Irritability, worry and forgetfulness are common while hormones shift, more so after poor nights. They usually settle. A daily walk, time with friends, slow breathing and telling your family what you are going through all help.',
      hi: 'हार्मोन बदलते समय चिड़चिड़ापन, घबराहट और भूलना आम है, खासकर जब नींद पूरी न हो। यह अक्सर समय के साथ ठीक हो जाता है। रोज़ टहलना, सहेलियों से मिलना, धीमी साँस और घरवालों को अपनी हालत बताना मदद करता है।',
    },
    doctorAdvice: {
      en: 'See a doctor if low mood lasts two weeks or forgetfulness affects daily life.',
      hi: 'उदासी दो हफ़्ते बनी रहे या भूलने से रोज़ का काम बिगड़े, तो डॉक्टर से मिलें।',
    },
    practiceIds: ['anulomVilom', 'bhramari'],
    patterns: [
      'menopause mood|anger|sad|anxiety|stress|focus',
      'menopause mind|troubled|listless',
      'menopause period mood|anger|sad|anxiety',
    ],
  },
  {
    id: 'menopause-food',
    title: {
      en: 'Food and weight after menopause',
      hi: 'मेनोपॉज़ में खान-पान और वज़न',
    },
    answer: {
      en: 'With age, muscle lessens and weight tends to settle at the waist. Have a protein such as dal, chana or soya at each meal, and calcium from curd, ragi, sesame or greens. Keep sweets, salt and fried snacks small. Walking and strength work matter as much as food.',
      hi: 'उम्र के साथ मांसपेशियाँ घटती हैं और वज़न कमर पर जमने लगता है। हर भोजन में दाल, चना या सोया जैसा प्रोटीन लें, और कैल्शियम के लिए दही, रागी, तिल या साग। मीठा, नमक और तला हुआ कम रखें। टहलना और ताकत वाले व्यायाम भी खाने जितने ही ज़रूरी हैं।',
    },
    practiceIds: ['virabhadrasana', 'tadasana'],
    patterns: [
      'menopause food|weight|weightLoss|weightGain',
      'menopause food period',
      'menopause milk|tea|coffee|protein|sweet|junkFood|breakfast|nutrition',
      'perimenopause food|weight|nutrition',
      'menopause period stop food',
    ],
  },
  {
    id: 'menopause-exercise',
    title: {
      en: 'Yoga and exercise around menopause',
      hi: 'मेनोपॉज़ में योग और व्यायाम',
    },
    answer: {
      en: 'Movement now protects bones, heart, sleep and mood. Walk briskly on most days, add strength work twice a week and practise balance near a wall. Standing poses and cooling breaths suit this stage. If your bones are thin, avoid deep forward bends and twists.',
      hi: 'इस उम्र में व्यायाम हड्डियों, दिल, नींद और मन, सबका साथ देता है। ज़्यादातर दिन तेज़ चलें, हफ़्ते में दो बार ताकत वाले व्यायाम करें और दीवार के पास संतुलन का अभ्यास करें। खड़े होकर किए जाने वाले आसन और ठंडक देने वाले प्राणायाम अच्छे हैं। हड्डियाँ कमज़ोर हों तो गहरा झुकने और मुड़ने से बचें।',
    },
    practiceIds: ['vrikshasana', 'virabhadrasana', 'sheetali'],
    patterns: [
      'menopause activity',
      'menopause activity period',
      'perimenopause activity',
    ],
  },
  {
    id: 'vaginal-dryness',
    title: { en: 'Vaginal dryness', hi: 'योनि में सूखापन' },
    answer: {
      en: 'Lower oestrogen after menopause, and while breastfeeding, can leave the vagina dry, itchy or sore during sex. It is common and treatable. Wash with plain water only, avoid scented products, and use a water-based lubricant for comfort.',
      hi: 'मेनोपॉज़ के बाद और स्तनपान के दौरान एस्ट्रोजन घटने से योनि में सूखापन, खुजली या संबंध में दर्द हो सकता है। यह आम है और इसका इलाज है। सिर्फ़ सादे पानी से धोएँ, खुशबू वाली चीज़ों से बचें और आराम के लिए पानी से बना लुब्रिकेंट इस्तेमाल करें।',
    },
    doctorAdvice: {
      en: 'Tell a gynaecologist without hesitation, and soon if there is any bleeding.',
      hi: 'स्त्री रोग विशेषज्ञ को बेझिझक बताएँ। ज़रा भी खून आए तो जल्दी दिखाएँ।',
    },
    patterns: [
      'intimateArea|menopause|sex|below dry',
      'intimateArea dry menopause|sex|postpartum',
    ],
  },
  {
    id: 'bone-health',
    title: { en: 'Keeping bones strong', hi: 'हड्डियाँ मज़बूत कैसे रखें' },
    answer: {
      en: 'Bones thin faster after menopause, often without any sign. They need calcium from curd, ragi, sesame and greens, enough protein, some sunshine, and work: walking, stairs and standing poses. Avoid tobacco, and keep floors dry and well lit to prevent falls.',
      hi: 'मेनोपॉज़ के बाद हड्डियाँ तेज़ी से कमज़ोर होती हैं, और अक्सर पता भी नहीं चलता। इन्हें दही, रागी, तिल और साग का कैल्शियम, पूरा प्रोटीन, थोड़ी धूप और मेहनत चाहिए, जैसे चलना, सीढ़ियाँ और खड़े होकर आसन। तंबाकू से बचें। फ़र्श सूखा और घर में रोशनी रखें, ताकि गिरने का डर न रहे।',
    },
    doctorAdvice: {
      en: 'Ask a doctor about a bone test if you had an early menopause, lost height or broke a bone in a small fall.',
      hi: 'मेनोपॉज़ जल्दी हुआ हो, कद घटा हो या हल्की चोट से हड्डी टूटी हो, तो डॉक्टर से हड्डियों की जाँच के बारे में पूछें।',
    },
    practiceIds: ['vrikshasana', 'tadasana'],
    patterns: [
      'bone',
      'bone menopause|food|activity|calcium|tired|pain',
      'bone menopause food|activity|calcium|tired',
    ],
  },
];
