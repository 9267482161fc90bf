import type { Localized } from '../../domain/language';
import type { PlanType, TaskLevel, WeekTheme } from '../../domain/plan/types';
import type { PracticeId } from '../../domain/practice/types';

export interface PlanWeek {
  theme: WeekTheme;
  level: TaskLevel;
  title: Localized;
  introduction: Localized;
  /** The yama or niyama that accompanies the week. */
  reflectionId: PracticeId;
}

export const PROGRAMMES: Record<PlanType, readonly PlanWeek[]> = {
  reversal42: [
    {
      theme: 'rhythm',
      level: 1,
      reflectionId: 'ahimsa',
      title: { hi: 'सहज शुरुआत', en: 'a gentle start' },
      introduction: {
        hi: 'इस हफ़्ते बस उठने, खाने और सोने का समय बाँधना है। दिन में एक काम भी हो जाए तो काफ़ी है।',
        en: 'This week is only about regular times to wake, eat and sleep. Even one task a day is enough.',
      },
    },
    {
      theme: 'rest',
      level: 1,
      reflectionId: 'ishvaraPranidhana',
      title: { hi: 'चैन की नींद', en: 'deeper rest' },
      introduction: {
        hi: 'अब ध्यान सोने से पहले के घंटों पर है: हल्का खाना, धीमी रोशनी और लंबी साँसें।',
        en: 'Now for the hours before bed: a lighter meal, softer light and longer breaths.',
      },
    },
    {
      theme: 'nourishment',
      level: 2,
      reflectionId: 'brahmacharya',
      title: { hi: 'भरपूर पोषण', en: 'food that sustains' },
      introduction: {
        hi: 'घर के खाने में छोटे बदलाव, जिनसे ताकत देर तक टिके। अभ्यास भी एक कदम आगे बढ़ता है।',
        en: 'Small changes to home food, so that your energy lasts. Your practice also moves up a step.',
      },
    },
    {
      theme: 'calm',
      level: 2,
      reflectionId: 'santosha',
      title: { hi: 'शांत मन', en: 'a calmer mind' },
      introduction: {
        hi: 'आधा रास्ता तय हो गया। इस हफ़्ते भागदौड़ के बीच अपने लिए छोटे-छोटे विराम निकालें।',
        en: 'You are halfway. This week makes room for short pauses in a busy day.',
      },
    },
    {
      theme: 'strength',
      level: 3,
      reflectionId: 'tapas',
      title: { hi: 'ताकत और फुर्ती', en: 'strength and energy' },
      introduction: {
        hi: 'चार हफ़्ते की नींव पर अब थोड़ी और मेहनत। उतना ही करें जितने में साँस सहज रहे।',
        en: 'With four weeks behind you, you can ask a little more of your body. Go only as far as your breath stays easy.',
      },
    },
    {
      theme: 'reflection',
      level: 3,
      reflectionId: 'svadhyaya',
      title: { hi: 'अपनी लय', en: 'making it yours' },
      introduction: {
        hi: 'देखें कि किन आदतों से आपको सबसे ज़्यादा फ़र्क पड़ा, और चुनें कि आगे किन्हें साथ रखना है।',
        en: 'Notice which habits made the most difference, and choose the ones that you will keep.',
      },
    },
  ],
  enhancement21: [
    {
      theme: 'rhythm',
      level: 1,
      reflectionId: 'satya',
      title: { hi: 'दिनचर्या की लय', en: 'your daily rhythm' },
      introduction: {
        hi: 'जो पहले से अच्छा चल रहा है, उसी में कुछ मिनट का अभ्यास जोड़ें और उसका समय तय कर लें।',
        en: 'Add a few minutes of practice to what already works, and give it a regular place in your day.',
      },
    },
    {
      theme: 'strength',
      level: 2,
      reflectionId: 'asteya',
      title: { hi: 'दमखम और संतुलन', en: 'stamina and balance' },
      introduction: {
        hi: 'इस हफ़्ते अभ्यास एक कदम आगे बढ़ता है और थाली में ताकत देने वाली चीज़ें आती हैं।',
        en: 'Your practice moves up a step, with food that gives you the strength for it.',
      },
    },
    {
      theme: 'calm',
      level: 3,
      reflectionId: 'aparigraha',
      title: { hi: 'ठहराव और एकाग्रता', en: 'focus and ease' },
      introduction: {
        hi: 'आखिरी हफ़्ते में साँसें सबसे धीमी और अभ्यास सबसे गहरा है। जल्दी न करें, ध्यान से करें।',
        en: 'The last week has the slowest breathing and the fullest practice. Give it attention, not speed.',
      },
    },
  ],
};
