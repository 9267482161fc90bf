import type { KnowledgeEntry } from './types';

export const REPRODUCTIVE_HEALTH_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'pcos',
    title: { en: 'What is PCOS?', hi: 'पीसीओएस क्या है?' },
    answer: {
      en: "PCOS, also called PCOD, is a common hormone condition in which eggs are not released regularly. It can bring irregular periods, acne, extra facial hair and weight gain. It is not your fault, and it can be managed well with movement, balanced meals, sleep and a doctor's care.",
      hi: 'पीसीओएस, जिसे पीसीओडी भी कहते हैं, हार्मोन से जुड़ी एक आम स्थिति है जिसमें अंडा समय पर नहीं निकलता। इसमें पीरियड अनियमित हो सकते हैं, मुँहासे, चेहरे पर बाल या वज़न बढ़ सकता है। इसमें आपकी कोई गलती नहीं है। व्यायाम, संतुलित खाने, नींद और डॉक्टर की सलाह से यह अच्छी तरह सँभल जाता है।',
    },
    doctorAdvice: {
      en: 'Only a doctor can tell whether you have it. See a gynaecologist if these signs sound familiar.',
      hi: 'यह है या नहीं, डॉक्टर ही बता सकती हैं। ऐसे लक्षण हों तो स्त्री रोग विशेषज्ञ से मिलें।',
    },
    practiceIds: ['baddhaKonasana', 'anulomVilom'],
    patterns: [
      'pcos',
      'pcos period|acne|hair|symptom',
      'pcos period irregular|late|missed|notCome',
      'pcos hormone',
    ],
  },
  {
    id: 'pcos-food',
    title: { en: 'Eating well with PCOS', hi: 'पीसीओएस में खान-पान' },
    answer: {
      en: 'There is no special PCOS diet. Fill half the plate with vegetables, add dal, chana or another protein, and choose whole grains such as jowar or bajra. Keep sweets, maida and sugary drinks occasional. Rice and milk need not be given up, and skipping meals does not help.',
      hi: 'पीसीओएस की कोई अलग डाइट नहीं होती। आधी थाली सब्ज़ी रखें, साथ में दाल, चना या कोई और प्रोटीन लें, और ज्वार-बाजरा जैसे साबुत अनाज चुनें। मिठाई, मैदा और मीठे पेय कभी-कभार ही लें। चावल या दूध छोड़ने की ज़रूरत नहीं, और भूखे रहने से फ़ायदा नहीं होता।',
    },
    doctorAdvice: {
      en: 'A doctor or dietitian can fit this to you, especially if you are pregnant or have high sugar.',
      hi: 'आप गर्भवती हों या शुगर बढ़ी हो, तो खाना डॉक्टर या डाइटीशियन से तय कराएँ।',
    },
    patterns: [
      'pcos food|tea|coffee|sweet',
      'pcos food weight|period|weightLoss',
      'pcos milk|drink',
      'pcos breakfast|dinner|junkFood|spice',
      'pcos protein|nutrition',
    ],
  },
  {
    id: 'pcos-exercise',
    title: {
      en: 'Movement and weight with PCOS',
      hi: 'पीसीओएस में योग, व्यायाम और वज़न',
    },
    answer: {
      en: 'Regular movement helps the body use insulin better, even when weight does not change. Aim for a brisk half-hour walk on most days and some strength work twice a week. Yoga and slow breathing ease stress. No pose cures PCOS, but steady habits add up. If pregnant, ask your doctor first.',
      hi: 'नियमित व्यायाम से शरीर इंसुलिन का बेहतर इस्तेमाल करता है, चाहे वज़न न भी बदले। ज़्यादातर दिन आधा घंटा तेज़ चलें और हफ़्ते में दो बार ताकत वाले व्यायाम करें। योग और धीमी साँस से तनाव घटता है। कोई आसन पीसीओएस को खत्म नहीं करता, पर रोज़ की आदतें असर करती हैं। गर्भवती हों तो पहले डॉक्टर से पूछें।',
    },
    practiceIds: ['baddhaKonasana', 'setuBandhasana', 'anulomVilom'],
    patterns: [
      'pcos activity|weight|weightLoss',
      'pcos activity period|weight|weightLoss',
    ],
  },
  {
    id: 'pcos-pregnancy',
    title: { en: 'PCOS and having a baby', hi: 'पीसीओएस और माँ बनना' },
    answer: {
      en: "Many women with PCOS become mothers, some naturally and some with a doctor's help. It may take longer because ovulation is less regular. Movement, balanced meals and sleep all help. Irregular periods do not protect against pregnancy.",
      hi: 'पीसीओएस वाली बहुत-सी महिलाएँ माँ बनती हैं, कुछ अपने आप और कुछ डॉक्टर की मदद से। अंडा समय पर न निकलने से थोड़ा ज़्यादा वक्त लग सकता है। व्यायाम, संतुलित खाना और नींद मदद करते हैं। ध्यान रहे, पीरियड अनियमित हों तब भी गर्भ ठहर सकता है।',
    },
    doctorAdvice: {
      en: 'See a gynaecologist when you begin planning; there is no need to wait a year.',
      hi: 'बच्चे की योजना बनाते ही स्त्री रोग विशेषज्ञ से मिल लें, साल भर इंतज़ार की ज़रूरत नहीं।',
    },
    patterns: ['pcos conceive|pregnancy', 'pcos conceive pregnancy'],
  },
  {
    id: 'hormones',
    title: { en: 'Hormones and everyday habits', hi: 'हार्मोन और रोज़ की आदतें' },
    answer: {
      en: 'Hormones such as oestrogen and progesterone rise and fall through each cycle and stage of life, shaping periods, mood, sleep and skin. No single food or pose balances them. Enough sleep, regular meals, daily movement and less stress give them the best support.',
      hi: 'एस्ट्रोजन और प्रोजेस्टेरोन जैसे हार्मोन हर महीने और उम्र के हर पड़ाव पर घटते-बढ़ते हैं। इनका असर पीरियड, मन, नींद और त्वचा पर पड़ता है। कोई एक खाना या आसन इन्हें संतुलित नहीं करता। पूरी नींद, समय पर खाना, रोज़ चलना-फिरना और कम तनाव सबसे ज़्यादा काम आते हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor for lasting changes in your periods, weight, hair or mood.',
      hi: 'पीरियड, वज़न, बालों या मन में बदलाव लंबे समय तक रहे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['anulomVilom'],
    patterns: ['hormone', 'hormone balance|food|activity'],
  },
  {
    id: 'white-discharge',
    title: { en: 'White discharge', hi: 'सफ़ेद पानी आना' },
    answer: {
      en: 'Clear or milky discharge without a strong smell is normal; it is how the vagina cleans itself. It increases around ovulation, before a period and in pregnancy. It does not drain your strength or weaken your bones. Wear cotton underwear and wash only the outside, with plain water.',
      hi: 'बिना बदबू का साफ़ या दूधिया पानी आना सामान्य है, इसी से योनि अपनी सफ़ाई करती है। ओव्यूलेशन के आसपास, पीरियड से पहले और गर्भावस्था में यह बढ़ जाता है। इससे न कमज़ोरी आती है, न हड्डियाँ गलती हैं। सूती अंडरवियर पहनें और सिर्फ़ बाहर से सादे पानी से धोएँ।',
    },
    doctorAdvice: {
      en: 'See a doctor if it is yellow, green, curd-like, smelly or itchy. In pregnancy, a watery leak needs care at once.',
      hi: 'पानी पीला, हरा, दही जैसा या बदबूदार हो, या खुजली हो, तो डॉक्टर को दिखाएँ। गर्भावस्था में पतला पानी बहने लगे तो तुरंत अस्पताल जाएँ।',
    },
    patterns: [
      'discharge',
      'discharge period|pregnancy|tired|itch|smell|intimateArea|back',
      'discharge period before|after',
      'discharge back pain',
    ],
  },
  {
    id: 'intimate-care',
    title: { en: 'Intimate hygiene and itching', hi: 'गुप्तांग की सफ़ाई और खुजली' },
    answer: {
      en: 'Plain water on the outside is enough. Soap, scented washes and cleaning inside upset the natural balance and can cause itching. Wipe front to back, wear loose cotton underwear and change out of damp clothes. Infections are common and nothing to be ashamed of.',
      hi: 'बाहर से सादे पानी से धोना काफ़ी है। साबुन, खुशबू वाले वॉश या अंदर की सफ़ाई से कुदरती संतुलन बिगड़ता है और खुजली हो सकती है। आगे से पीछे की ओर पोंछें, ढीला सूती अंडरवियर पहनें और गीले कपड़े बदल लें। इन्फ़ेक्शन होना आम है, इसमें शर्म की कोई बात नहीं।',
    },
    doctorAdvice: {
      en: 'See a doctor if itching or smell lasts more than a few days, or there are sores, or you are pregnant.',
      hi: 'खुजली या बदबू कुछ दिन में न जाए, छाले हों, या आप गर्भवती हों, तो डॉक्टर को दिखाएँ।',
    },
    patterns: [
      'intimateArea',
      'intimateArea itch|hygiene|smell|burning|rash|hair|infection',
      'below itch|smell|hygiene',
      'hygiene',
    ],
  },
  {
    id: 'urine-infection',
    title: {
      en: 'Burning urine and urine infections',
      hi: 'पेशाब में जलन और इन्फ़ेक्शन',
    },
    answer: {
      en: 'Burning or needing to go very often can come from too little water or from a urine infection, which is common in women. Drink enough to keep urine pale, do not hold it for long, wipe front to back and pass urine after sex. Home care does not clear an infection.',
      hi: 'पेशाब में जलन या बार-बार पेशाब आना पानी की कमी से भी हो सकता है और इन्फ़ेक्शन से भी, जो महिलाओं में आम है। इतना पानी पिएँ कि पेशाब हल्के रंग का रहे। पेशाब देर तक न रोकें, आगे से पीछे की ओर पोंछें और संबंध के बाद पेशाब कर लें। इन्फ़ेक्शन घरेलू उपाय से नहीं जाता।',
    },
    doctorAdvice: {
      en: 'See a doctor if it lasts over a day, and the same day if you have fever, back pain or blood in the urine, or are pregnant.',
      hi: 'एक दिन में आराम न हो तो डॉक्टर को दिखाएँ। बुखार, कमर दर्द या पेशाब में खून हो, या आप गर्भवती हों, तो उसी दिन जाएँ।',
    },
    patterns: [
      'urineInfection',
      'urine',
      'urine burning|infection|pain|often',
      'urine burning|infection pregnancy',
      'urineInfection pregnancy|water',
      'toilet burning|often',
    ],
  },
  {
    id: 'pelvic-floor',
    title: {
      en: 'Urine leaks and Kegel exercises',
      hi: 'पेशाब छूटना और कीगल व्यायाम',
    },
    answer: {
      en: 'Leaking a little when you cough or laugh is common after childbirth and menopause, and it can improve. Squeeze the muscles that stop urine, hold for 3 to 5 seconds while breathing normally, then relax fully. Do ten, three times a day, but not while passing urine. Give it about three months.',
      hi: 'डिलीवरी या मेनोपॉज़ के बाद खाँसने-हँसने पर थोड़ा पेशाब छूटना आम है, और इसमें सुधार हो सकता है। जिन मांसपेशियों से पेशाब रोकती हैं, उन्हें 3 से 5 सेकंड सिकोड़ें, साँस चलती रहे, फिर पूरा ढीला छोड़ दें। दिन में तीन बार दस-दस बार करें, पर पेशाब करते समय नहीं। असर में लगभग तीन महीने लगते हैं।',
    },
    doctorAdvice: {
      en: 'See a doctor if it does not improve, or you feel heaviness or a bulge below.',
      hi: 'फ़र्क न पड़े, या नीचे भारीपन या कुछ बाहर आता लगे, तो डॉक्टर को दिखाएँ।',
    },
    practiceIds: ['setuBandhasana', 'baddhaKonasana'],
    patterns: [
      'kegel',
      'kegel activity|postpartum|pregnancy',
      'kegel activity postpartum|pregnancy',
      'urine leak',
      'urine leak|cough|laugh postpartum|menopause|cough|laugh',
      'urine cough|laugh',
      'urine leak cough|laugh postpartum',
    ],
  },
  {
    id: 'not-contraception',
    title: {
      en: 'This app is not birth control',
      hi: 'यह ऐप गर्भनिरोध का तरीका नहीं है',
    },
    answer: {
      en: 'Please do not use this app, its calendar or day counting to avoid pregnancy. No day is safe for sex without protection. Ovulation shifts from month to month and sperm can live for five days, so pregnancy is possible on any day of the cycle, even during a period. Use a reliable method every time.',
      hi: 'गर्भ से बचने के लिए इस ऐप, इसके कैलेंडर या दिन गिनने पर भरोसा न करें। बिना सुरक्षा संबंध के लिए कोई भी दिन सुरक्षित नहीं है। ओव्यूलेशन का दिन हर महीने बदल सकता है और शुक्राणु पाँच दिन तक ज़िंदा रहते हैं। इसलिए गर्भ किसी भी दिन ठहर सकता है, पीरियड के दौरान भी। हर बार कोई भरोसेमंद तरीका अपनाएँ।',
    },
    doctorAdvice: {
      en: 'A doctor, nurse or ASHA worker can help you choose a method.',
      hi: 'सही तरीका चुनने में डॉक्टर, नर्स या आशा दीदी आपकी मदद कर सकती हैं।',
    },
    patterns: [
      'safeDay',
      'safeDay period|contraception|sex|pregnancy',
      'safeDay period sex|contraception|pregnancy',
      'contraception app|calendar|band|ovulation|period',
      'contraception app|band calendar|period|ovulation',
      'period sex pregnancy|conceive',
      'period pregnancy duration not',
      'safeDay sex',
    ],
  },
  {
    id: 'emergency-contraception',
    title: { hi: 'बिना सुरक्षा संबंध के बाद क्या करें', en: 'After unprotected sex' },
    answer: {
      hi: 'आज ही डॉक्टर, स्वास्थ्य केंद्र या दवा की दुकान पर जाएँ। आपातकालीन गर्भनिरोधक तीन दिन के अंदर लेना होता है, और जितनी जल्दी लें उतना अच्छा काम करता है। डॉक्टर पाँच दिन तक भी मदद कर सकती हैं। चक्र का कोई भी दिन हो, यही करें। तीन हफ़्ते बाद प्रेगनेंसी टेस्ट कर लें।',
      en: 'Go to a doctor, health centre or chemist today. Emergency contraception is taken within three days, and the sooner the better. A doctor can still help up to five days. This holds on any day of your cycle. Take a pregnancy test after three weeks.',
    },
    doctorAdvice: {
      hi: 'डॉक्टर से इन्फ़ेक्शन की जाँच के बारे में भी पूछें। यह आपकी मर्ज़ी के बिना हुआ हो, तो महिला हेल्पलाइन 181 पर बात करें।',
      en: 'Ask a doctor about a check for infections too. If it was not your choice, call the women’s helpline on 181.',
    },
    patterns: [
      'unprotected',
      'unprotected sex|contraception|pregnancy|period',
      'unprotected sex contraception|pregnancy|period|ovulation|safeDay',
    ],
  },
  {
    id: 'contraception',
    title: { en: 'Ways to prevent pregnancy', hi: 'गर्भ से बचने के तरीके' },
    answer: {
      en: 'Choices include condoms, the copper-T, pills, injections and, when your family is complete, an operation for either partner. Only condoms also protect against infections. Breastfeeding and withdrawal are not dependable. Government health centres offer advice and most methods free.',
      hi: 'कंडोम, कॉपर-टी, गोलियाँ, इंजेक्शन, और परिवार पूरा होने पर पति या पत्नी की नसबंदी, ये सब विकल्प हैं। इन्फ़ेक्शन से सिर्फ़ कंडोम बचाता है। स्तनपान या बीच में हट जाने पर भरोसा नहीं किया जा सकता। सरकारी स्वास्थ्य केंद्र पर सलाह और ज़्यादातर साधन मुफ़्त मिलते हैं।',
    },
    doctorAdvice: {
      en: 'Ask a doctor which suits you. After unprotected sex, ask as soon as you can, within three days.',
      hi: 'आपके लिए क्या ठीक है, डॉक्टर से पूछें। बिना सुरक्षा संबंध बना हो तो जल्द से जल्द, तीन दिन के अंदर सलाह लें।',
    },
    patterns: [
      'contraception',
      'contraception pregnancy|sex|postpartum|breastfeeding|conceive',
      'contraception postpartum pregnancy',
      'baby gap',
      'postpartum baby gap',
    ],
  },
  {
    id: 'conceiving',
    title: { en: 'Planning a pregnancy', hi: 'गर्भधारण की तैयारी' },
    answer: {
      en: 'Most couples conceive within a year of having sex every two or three days. Eat well, stay active, sleep enough, and both avoid tobacco and alcohol. When it takes longer, the cause lies with the man about as often as with the woman, so go for checks together.',
      hi: 'हर दो-तीन दिन में संबंध बनाने पर ज़्यादातर जोड़ों को साल भर में गर्भ ठहर जाता है। अच्छा खाएँ, सक्रिय रहें, पूरी नींद लें, और आप दोनों तंबाकू-शराब से दूर रहें। देर होने की वजह पुरुष में भी उतनी ही बार होती है जितनी महिला में, इसलिए जाँच दोनों कराएँ।',
    },
    doctorAdvice: {
      en: 'See a doctor before you start, to ask about folic acid. Go again after a year of trying, or six months if you are over 35.',
      hi: 'कोशिश शुरू करने से पहले डॉक्टर से फ़ोलिक एसिड के बारे में पूछें। साल भर में, या 35 के बाद छह महीने में, गर्भ न ठहरे तो फिर मिलें।',
    },
    practiceIds: ['anulomVilom', 'baddhaKonasana'],
    patterns: [
      'conceive',
      'conceive pregnancy|period|food|activity|ovulation|sex|age',
      'conceive period after|when|duration',
      'conceive pregnancy food|activity',
      'pregnancy plan|try',
      'baby plan|try',
    ],
  },
  {
    id: 'intimacy',
    title: { en: 'Comfort and desire in intimacy', hi: 'संबंध में सहजता और इच्छा' },
    answer: {
      en: 'Desire rises and falls with tiredness, stress, childbirth and hormones, and that is normal. Sex should not hurt, and should always be your choice. Taking time and talking openly help. Pregnancy is possible on any day, even during a period, so use protection if you do not want to conceive. After a birth, wait until you have healed and feel ready.',
      hi: 'थकान, तनाव, डिलीवरी और हार्मोन के साथ इच्छा का घटना-बढ़ना सामान्य है। संबंध में दर्द नहीं होना चाहिए, और यह हमेशा आपकी मर्ज़ी से होना चाहिए। समय लेने और खुलकर बात करने से मदद मिलती है। गर्भ किसी भी दिन ठहर सकता है, पीरियड में भी, इसलिए बच्चा न चाहें तो सुरक्षा अपनाएँ। डिलीवरी के बाद शरीर और मन तैयार होने तक रुकें।',
    },
    doctorAdvice: {
      en: 'See a gynaecologist for pain or bleeding with sex. In pregnancy, ask at your check-up what is right for you.',
      hi: 'संबंध के समय दर्द हो या खून आए तो स्त्री रोग विशेषज्ञ को दिखाएँ। गर्भावस्था में अपनी डॉक्टर से पूछ लें।',
    },
    patterns: [
      'sex',
      'sex pain|period|desire|postpartum|menopause',
      'libido',
      'libido sex|postpartum|menopause',
    ],
  },
  {
    id: 'breast-care',
    stageVariants: { postpartum: 'breastfeeding-soreness' },
    title: {
      en: 'Breast tenderness and self-checks',
      hi: 'स्तनों में भारीपन और घर पर जाँच',
    },
    answer: {
      en: 'Tender, heavy breasts are common before a period and in early pregnancy; a well-fitting bra helps. Once a month, a few days after your period, look in a mirror and feel each breast and armpit with flat fingers, so that you know what is usual for you.',
      hi: 'पीरियड से पहले और गर्भावस्था की शुरुआत में स्तनों में भारीपन या हल्का दर्द आम है। सही नाप की ब्रा से आराम मिलता है। महीने में एक बार, पीरियड के कुछ दिन बाद, शीशे में देखें और उँगलियों से दोनों स्तन और बगल टटोलें, ताकि कोई बदलाव हो तो आप पहचान सकें।',
    },
    doctorAdvice: {
      en: 'See a doctor soon for any new lump, dimpled skin or nipple discharge. Most are harmless, but each needs a check.',
      hi: 'नई गाँठ, त्वचा में गड्ढा या निप्पल से रिसाव दिखे तो जल्दी डॉक्टर को दिखाएँ। ज़्यादातर गाँठें मामूली होती हैं, पर जाँच ज़रूरी है।',
    },
    patterns: ['breast', 'breast pain|check|lump', 'breast cancer check'],
  },
  {
    id: 'health-checkups',
    title: { en: 'Regular check-ups for women', hi: 'महिलाओं के लिए नियमित जाँच' },
    answer: {
      en: 'From about 30, have your blood pressure, sugar and haemoglobin checked regularly, and ask about screening of the cervix and breasts. Government health centres do these free. Take your period dates and a list of questions along.',
      hi: 'लगभग 30 की उम्र से ब्लड प्रेशर, शुगर और हीमोग्लोबिन की जाँच नियमित कराएँ, और बच्चेदानी के मुँह और स्तनों की जाँच के बारे में पूछें। सरकारी स्वास्थ्य केंद्र पर ये मुफ़्त होती हैं। जाते समय पीरियड की तारीखें और अपने सवाल लिखकर ले जाएँ।',
    },
    doctorAdvice: {
      en: 'Do not wait for a check-up if something is new, getting worse or has lasted two weeks.',
      hi: 'कोई तकलीफ़ नई हो, बढ़ रही हो या दो हफ़्ते से बनी हो, तो जाँच की तारीख का इंतज़ार न करें।',
    },
    patterns: ['checkup', 'checkup age|menopause', 'doctor when'],
  },
];
