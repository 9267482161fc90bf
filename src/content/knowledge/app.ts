import type { KnowledgeEntry } from './types';

export const APP_ENTRIES: readonly KnowledgeEntry[] = [
  {
    id: 'band-pairing',
    title: { en: 'Connecting your band', hi: 'बैंड कैसे जोड़ें' },
    answer: {
      en: 'Charge the band, keep it near the phone and switch Bluetooth on. Open Settings, tap “Pair a band”, allow the permission and tap its name. If it is not found, close any other app that uses it and search again. You can unpair in Settings too; your history stays.',
      hi: 'बैंड चार्ज करके फ़ोन के पास रखें और ब्लूटूथ चालू करें। सेटिंग में “बैंड जोड़ें” दबाएँ, अनुमति दें और बैंड के नाम को छुएँ। बैंड न मिले तो उसे इस्तेमाल करने वाला दूसरा ऐप बंद करके फिर खोजें। सेटिंग से ही बैंड हटा भी सकती हैं, आपका पुराना डेटा बना रहेगा।',
    },
    patterns: [
      'band connect',
      'bluetooth',
      'band bluetooth',
      'band connect bluetooth|app|screen|not',
      'band change',
      'band bluetooth not',
      'band new',
      'wear screen connect',
    ],
  },
  {
    id: 'band-sync',
    title: { en: 'When the band does not sync', hi: 'बैंड का डेटा न आए तो' },
    answer: {
      en: 'Bring the band close, check its charge and Bluetooth, then pull down on Home to sync. Most supported bands keep about a week of readings while they are away, and the app fills in the gap when they reconnect, without duplicates.',
      hi: 'बैंड को फ़ोन के पास लाएँ, उसकी बैटरी और ब्लूटूथ देखें, फिर होम स्क्रीन को नीचे खींचें। फ़ोन से दूर रहने पर ज़्यादातर बैंड लगभग हफ़्ते भर की रीडिंग सँभालकर रखते हैं। दोबारा जुड़ते ही ऐप छूटा हुआ डेटा ले लेता है और कुछ भी दो बार नहीं गिनता।',
    },
    patterns: [
      'sync',
      'sync band|data',
      'sync band data|not|app|screen',
      'band notShowing',
      'band data notShowing|notCome',
      'band disconnect',
      'band disconnect data|often',
      'band data not',
      'sleep|steps|pulse data notShowing|notCome',
      'band sleep|steps|pulse notShowing',
      'band data',
      'steps|pulse|sleep my notShowing',
      'data app notCome|notShowing',
      'band screen notCome|notShowing',
    ],
  },
  {
    id: 'band-wearing',
    title: {
      en: 'Wearing and caring for the band',
      hi: 'बैंड पहनना और उसकी देखभाल',
    },
    answer: {
      en: "Wear it snug but comfortable, for at least 12 hours a day and always in sleep. Charge it while you bathe, and check the maker's guide before getting it wet. Keep the skin under it clean and dry, and take it off if it irritates. Settings shows its battery.",
      hi: 'बैंड ऐसे पहनें कि त्वचा से लगा रहे पर कसे नहीं। दिन में कम से कम 12 घंटे पहनें, और सोते समय ज़रूर। नहाते समय उसे चार्ज कर लें, और भिगोने से पहले कंपनी के निर्देश देख लें। नीचे की त्वचा साफ़ और सूखी रखें, खुजली हो तो उतार दें। बैटरी सेटिंग में दिखती है।',
    },
    patterns: [
      'band wear|bath|water|battery|rash|itch|safe|night|hygiene',
      'band wear sleep|night|hours|duration|bath|pregnancy|safe',
      'band battery duration|when|often',
      'band care',
      'battery duration|often',
      'band wear hours amount',
      'wear hygiene|bath|water should !pad|period',
    ],
  },
  {
    id: 'band-measures',
    title: { en: 'What the band measures', hi: 'बैंड क्या-क्या नापता है' },
    answer: {
      en: 'Depending on the model, it records pulse, heartbeat flexibility, blood oxygen, skin temperature, sleep and steps. These are estimates, good for noticing changes from your own usual. The band is not a medical device and cannot find an illness or a pregnancy.',
      hi: 'मॉडल के हिसाब से बैंड धड़कन, धड़कन का लचीलापन, ऑक्सीजन, त्वचा का तापमान, नींद और कदम नापता है। ये अंदाज़े हैं, जो आपके सामान्य से बदलाव पकड़ने के लिए अच्छे हैं। बैंड कोई मेडिकल उपकरण नहीं है, और न बीमारी बता सकता है, न गर्भ।',
    },
    patterns: [
      'band',
      'band accurate|measure|app',
      'accurate score|app|data',
      'band accurate measure',
      'band measure bloodPressure|bloodSugar|sleep|pulse',
      'band pregnancy predict|know',
      'band disease',
    ],
  },
  {
    id: 'without-band',
    title: { en: 'Using the app without a band', hi: 'बिना बैंड के ऐप' },
    answer: {
      en: 'You can follow your plan, log your cycle, use the Library, ask questions and enter readings such as blood pressure without a band. Most daily scores and the alerts need one, and cycle phases are then estimated from the calendar. You can pair one later in Settings.',
      hi: 'बिना बैंड के भी आप योजना पर चल सकती हैं, पीरियड दर्ज कर सकती हैं, योग सीख सकती हैं, सवाल पूछ सकती हैं और बीपी जैसी रीडिंग लिख सकती हैं। ज़्यादातर स्कोर और अलर्ट के लिए बैंड चाहिए, और उसके बिना चक्र के चरण कैलेंडर से आँके जाते हैं। बैंड बाद में सेटिंग से जोड़ सकती हैं।',
    },
    patterns: ['withoutBand', 'withoutBand app|score|period|band'],
  },
  {
    id: 'manual-readings',
    title: { en: 'Entering your own readings', hi: 'अपनी रीडिंग खुद दर्ज करना' },
    answer: {
      en: 'Tap “Add a reading” on Home. You can enter blood pressure, sugar, VO2 max, resting pulse, oxygen and breathing rate, see earlier entries and delete a wrong one. If a value needs attention, the app tells you as you save it.',
      hi: 'होम पर “रीडिंग जोड़ें” दबाएँ। आप बीपी, शुगर, वीओ2 मैक्स, धड़कन, ऑक्सीजन और साँस की गति दर्ज कर सकती हैं, पुरानी रीडिंग देख सकती हैं और गलत रीडिंग हटा सकती हैं। किसी रीडिंग पर ध्यान देना ज़रूरी हो तो ऐप उसी समय बता देता है।',
    },
    patterns: [
      'log bloodPressure|bloodSugar|oxygen|pulse|vo2max|measure',
      'log bloodPressure|bloodSugar app',
    ],
  },
  {
    id: 'logging-periods',
    title: { en: 'Logging your period', hi: 'पीरियड कैसे दर्ज करें' },
    answer: {
      en: 'Open the Cycle tab, pick the date, and choose your flow and any symptoms. You can add, change or delete past days, and the predictions follow. Spotting does not start a new cycle. The more periods you log, the better the estimate.',
      hi: 'चक्र वाले टैब में तारीख चुनें, फिर बहाव और लक्षण चुनें। पिछले दिनों की जानकारी भी जोड़, बदल या हटा सकती हैं, अनुमान उसी हिसाब से बदल जाएगा। हल्के धब्बों से नया चक्र शुरू नहीं माना जाता। जितने ज़्यादा पीरियड दर्ज होंगे, अनुमान उतना अच्छा होगा।',
    },
    patterns: [
      'log period|symptom|flow',
      'log period app|calendar|flow|symptom|change|delete|accurate',
      'period app|calendar change|delete',
      'period measure',
      'log period focus|previous|missed my',
      'log period focus previous my',
    ],
  },
  {
    id: 'cycle-predictions',
    title: {
      en: 'How the app estimates your cycle',
      hi: 'ऐप चक्र का अनुमान कैसे लगाता है',
    },
    answer: {
      en: 'Your next period is estimated from your last six cycles and shown as a range. With a band, a lasting rise in night-time skin temperature confirms ovulation a few days after it happens. Otherwise the app estimates it from the calendar. Never use either to avoid pregnancy.',
      hi: 'अगले पीरियड का अनुमान आपके पिछले छह चक्रों से लगता है और कुछ दिनों के दायरे में दिखता है। बैंड हो तो रात में त्वचा के तापमान की टिकी हुई बढ़त से, कुछ दिन बाद, ओव्यूलेशन की पुष्टि होती है। नहीं तो ऐप कैलेंडर से अंदाज़ा लगाता है। गर्भ से बचने के लिए इन पर कभी भरोसा न करें।',
    },
    patterns: [
      'period|ovulation|phase app|band|calendar|predict',
      'period|ovulation|phase app|band know|predict|accurate|calculate',
      'temperature ovulation|phase|period',
      'temperature ovulation|phase|period band|app|skin',
      'period predict accurate',
      'nextPeriod period next app know|calculate|predict',
    ],
  },
  {
    id: 'plans',
    title: {
      en: 'Your 21-day or 42-day plan',
      hi: 'आपकी 21 या 42 दिन की योजना',
    },
    answer: {
      en: 'The 42-day Reversal Plan is for poor sleep, low energy or irregular periods; otherwise you get the 21-day Enhancement Plan. Both are daily habits, not treatment: small tasks in yoga, pranayama, food, breathing and sleep. After a missed day, just carry on. At the end you are offered a new plan.',
      hi: 'खराब नींद, कम ऊर्जा या अनियमित पीरियड में 42 दिन की संतुलन योजना मिलती है, नहीं तो 21 दिन की निखार योजना। दोनों रोज़ की आदतें हैं, इलाज नहीं। इनमें योग, प्राणायाम, खाने, साँस और नींद के छोटे-छोटे काम होते हैं। कोई दिन छूट जाए तो आगे बढ़ती रहें। योजना पूरी होने पर नई शुरू कर सकती हैं।',
    },
    patterns: [
      'wellnessPlan',
      'wellnessPlan plan',
      'plan',
      'task',
      'plan task|change|app|after|stop|duration',
      'task missed|change',
    ],
  },
  {
    id: 'coins-streaks',
    title: { en: 'Coins and streaks', hi: 'सिक्के और लगातार दिन' },
    answer: {
      en: 'Each task that you tick earns 10 coins, and unticking it the same day takes them back. Your streak grows on each day with at least one task done, and restarts after a whole day is missed. Past days are locked. Coins mark your effort and have no money value.',
      hi: 'हर काम पूरा करने पर 10 सिक्के मिलते हैं, और उसी दिन निशान हटाने पर वापस हो जाते हैं। जिस दिन कम से कम एक काम हो, लगातार दिनों की गिनती बढ़ती है। पूरा दिन छूटने पर यह फिर से शुरू होती है। बीते दिन बदले नहीं जा सकते। सिक्के आपकी मेहनत की निशानी हैं, इनके पैसे नहीं मिलते।',
    },
    patterns: [
      'coins',
      'streak',
      'coins|streak task|app|missed|plan|meaning|calculate',
      'coins streak',
      'coins|streak my why|stop|missed|meaning',
    ],
  },
  {
    id: 'privacy',
    title: { en: 'Your privacy', hi: 'आपकी निजता' },
    answer: {
      en: 'Everything stays on this phone. There is no account, and the app sends nothing to the internet or to a cloud backup, not even your voice. So your history cannot move to a new phone. If others use this phone, set an app PIN in Settings.',
      hi: 'आपकी सारी जानकारी इसी फ़ोन में रहती है। कोई खाता नहीं बनता, और ऐप इंटरनेट या क्लाउड बैकअप पर कुछ नहीं भेजता, आपकी आवाज़ भी नहीं। इसीलिए पुराना डेटा नए फ़ोन में नहीं जा सकता। फ़ोन दूसरे लोग भी चलाते हों तो सेटिंग में ऐप का पिन लगा लें।',
    },
    patterns: [
      'privacy',
      'data privacy|safe|app|screen',
      'data app safe|privacy',
      'app privacy|safe',
      'data app',
      'data offline my',
      'data my',
      'privacy my',
      'privacy period|data|app',
      'privacy period data',
      'exposure ownWords|outsider|data|my|app',
      'ownWords outsider',
      'exposure ownWords outsider|period|screen',
      'exposure my period',
      'outsider data|app|chat',
    ],
  },
  {
    id: 'delete-data',
    title: { en: 'Deleting your data', hi: 'अपना डेटा कैसे हटाएँ' },
    answer: {
      en: 'In Settings, tap “Delete all data” and type the word shown to confirm. This erases your profile, readings, cycle logs, chat and PIN, and forgets the band. It cannot be undone. To remove only this conversation, tap the bin at the top of this screen.',
      hi: 'सेटिंग में “सारा डेटा हटाएँ” दबाएँ और पुष्टि के लिए दिखाया गया शब्द लिखें। इससे प्रोफ़ाइल, रीडिंग, पीरियड की जानकारी, बातचीत और पिन मिट जाते हैं और बैंड हट जाता है। यह वापस नहीं आ सकता। सिर्फ़ यह बातचीत मिटानी हो तो इसी स्क्रीन के ऊपर कूड़ेदान का निशान दबाएँ।',
    },
    patterns: [
      'delete data|app|chat',
      'delete data app|chat|period',
      'delete log|ownWords|begin',
    ],
  },
  {
    id: 'app-pin',
    title: { en: 'Locking the app with a PIN', hi: 'ऐप पर पिन लगाना' },
    answer: {
      en: 'You can set a PIN in Settings, and the app will ask for it each time you open it. Choose one that you will remember: a forgotten PIN cannot be recovered, and the only way back in is to erase all your data.',
      hi: 'सेटिंग में पिन लगा सकती हैं, फिर ऐप हर बार खुलने पर उसे पूछेगा। ऐसा पिन चुनें जो याद रहे। भूला हुआ पिन वापस नहीं मिल सकता, और तब सारा डेटा मिटाकर ही ऐप खुलेगा।',
    },
    patterns: [
      'pin',
      'pin app',
      'pin app focus|change',
      'pin focus',
      'openApp outsider|baby|stop|not',
    ],
  },
  {
    id: 'offline',
    title: { en: 'Using the app without internet', hi: 'बिना इंटरनेट के ऐप' },
    answer: {
      en: 'The app needs no internet at all. Scores, plans, cycle logs, voice guidance and these answers all work in airplane mode. Only Bluetooth must be on, for the band.',
      hi: 'इस ऐप को इंटरनेट की बिल्कुल ज़रूरत नहीं। स्कोर, योजना, पीरियड की जानकारी, आवाज़ में निर्देश और ये जवाब, सब फ़्लाइट मोड में भी चलते हैं। बस बैंड के लिए ब्लूटूथ चालू होना चाहिए।',
    },
    patterns: [
      'offline !not',
      'offline app|band|data|score|plan',
      'offline notCome',
    ],
  },
  {
    id: 'settings',
    title: { en: 'Changing language or profile', hi: 'भाषा या प्रोफ़ाइल बदलना' },
    answer: {
      en: 'Open Settings from the top of Home. There you can switch between Hindi and English, or edit your profile when your life stage, diet or routine changes. Editing keeps your history and coins, and asks before replacing your plan.',
      hi: 'होम स्क्रीन के ऊपर से सेटिंग खोलें। वहाँ हिंदी या अंग्रेज़ी चुन सकती हैं, और जीवन का पड़ाव, खान-पान या दिनचर्या बदलने पर प्रोफ़ाइल बदल सकती हैं। इससे पुराना डेटा और सिक्के बने रहते हैं, और योजना बदलने से पहले आपसे पूछा जाता है।',
    },
    patterns: [
      'language change|app',
      'language change app',
      'profile',
      'profile change|app',
      'profile change pregnancy|postpartum|menopause|period',
      'language want|app',
    ],
  },
  {
    id: 'voice',
    title: {
      en: 'Asking by voice and voice guidance',
      hi: 'बोलकर पूछना और आवाज़ में निर्देश',
    },
    answer: {
      en: 'Tap the microphone and speak your question. It is recognised on the phone itself, so it works only if your phone has offline speech for your language; otherwise please type. In the Library, the play button reads each practice aloud in Hindi.',
      hi: 'माइक छूकर अपना सवाल बोलें। आवाज़ फ़ोन में ही पहचानी जाती है, इसलिए यह तभी चलेगा जब आपके फ़ोन में आपकी भाषा की ऑफ़लाइन सुविधा हो। न हो तो लिखकर पूछें। हर अभ्यास के पन्ने पर प्ले बटन से उसकी विधि हिंदी में सुन सकती हैं।',
    },
    patterns: ['voice', 'voice app|language|yoga|not'],
  },
  {
    id: 'about',
    title: { en: 'What I can help with', hi: 'मैं किसमें मदद कर सकती हूँ' },
    answer: {
      en: 'Namaste! Ask me about periods, pregnancy, menopause, sleep, stress, food, yoga, Ayurveda or your own scores, in Hindi or English. My answers are general wellness information stored on your phone. I am not a doctor and cannot diagnose or suggest medicines.',
      hi: 'नमस्ते! मुझसे पीरियड, गर्भावस्था, मेनोपॉज़, नींद, तनाव, खान-पान, योग, आयुर्वेद या अपने स्कोर के बारे में हिंदी या अंग्रेज़ी में पूछें। मेरे जवाब सेहत की सामान्य जानकारी हैं, जो आपके फ़ोन में ही रखी है। मैं डॉक्टर नहीं हूँ, इसलिए न बीमारी बता सकती हूँ, न दवा।',
    },
    patterns: ['greeting', 'app', 'help', 'app help|doctor|meaning|benefit'],
  },
  {
    id: 'thanks',
    title: { en: 'You are welcome', hi: 'आपका भी धन्यवाद' },
    answer: {
      en: 'I am glad to help. Ask again whenever you like, and take good care of yourself.',
      hi: 'आपके काम आकर अच्छा लगा। जब चाहें फिर पूछें, और अपना ध्यान रखें।',
    },
    patterns: ['thanks'],
  },
  {
    id: 'library',
    title: { en: 'What is in the Library?', hi: 'अभ्यास वाले टैब में क्या है?' },
    answer: {
      en: 'The Library has 15 asanas, 15 pranayama and the five yamas and five niyamas, each with steps, a picture and Hindi voice guidance. “For my symptoms” shows the ones that suit you. A practice that is not right for you at present carries a warning.',
      hi: 'अभ्यास वाले टैब में 15 आसन, 15 प्राणायाम, पाँच यम और पाँच नियम हैं। हर एक के साथ विधि, चित्र और हिंदी में बोलकर दिए गए निर्देश हैं। “मेरे लक्षणों के लिए” चुनने पर वही अभ्यास दिखते हैं जो आपके काम के हैं। जो अभ्यास अभी आपके लिए ठीक नहीं, उस पर चेतावनी दिखती है।',
    },
    patterns: [
      'library',
      'library yoga|pranayama|symptom',
      'yoga|pranayama app',
      'yoga|pranayama symptom my',
    ],
  },
];
