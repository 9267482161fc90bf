import type { Advice, Audience } from '../../domain/advice/selectAdvice';

/** For days on which nothing stands out. */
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
        en: 'Let good enough be enough',
        hi: 'जितना हो गया, उतना काफ़ी है',
      },
      goal: 'sleep',
      action: {
        en: 'Choose a time to stop work today, and keep to it.',
        hi: 'आज काम बंद करने का समय तय करें और उसी पर रुकें।',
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
      },
    },
    {
      title: {
        en: 'Keep it light',
        hi: 'आज हल्का रखें',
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
  ],
  pregnant: [
    {
      title: {
        en: 'A steady day',
        hi: 'आज सब ठहरा हुआ है',
      },
      goal: 'circulation',
      action: {
        en: 'If your doctor agrees, walk for 20 minutes at a pace at which you can talk.',
        hi: 'डॉक्टर ने मना न किया हो तो 20 मिनट ऐसी चाल से टहलें जिसमें बात कर सकें।',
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
        en: 'Eat a little, and often',
        hi: 'थोड़ा-थोड़ा, कई बार खाएँ',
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
  ],
  postpartum: [
    {
      title: {
        en: 'A steady day',
        hi: 'आज सब ठहरा हुआ है',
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
        hi: 'घर का एक काम किसी और को दें, और एक वक़्त का खाना चैन से बैठकर खाएँ।',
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
  ],
};
