export const plan = {
  title: 'Your plan',
  names: { reversal42: 'Reversal Plan', enhancement21: 'Enhancement Plan' },
  descriptions: {
    reversal42:
      '42 days to steady your sleep, energy and routine, one theme a week.',
    enhancement21: '21 days of fuller practice, for rhythm, stamina and focus.',
  },
  disclaimer: 'This plan is a set of daily habits, not a treatment.',
  dayOfTotal: 'Day {{day}} of {{total}}',
  day: 'Day {{day}}',
  days: 'Days of your plan',
  week: 'Week {{week}}: {{title}}',
  aboutWeek: 'About week {{week}}',
  weekThought: 'Here is a thought to carry with you:',
  todayTasks: 'Today’s tasks',
  doneCount: '{{done}} of {{total}} done',
  coins: '{{coins}} coins',
  streak_one: '{{count}} day streak',
  streak_other: '{{count}} day streak',
  dayStates: {
    missed: 'nothing done',
    partial: 'partly done',
    complete: 'all done',
    today: 'today',
    future: 'still to come',
  },
  categories: {
    yoga: 'Yoga',
    pranayama: 'Pranayama',
    nutrition: 'Nutrition',
    breathing: 'Breathing',
    sleep: 'Sleep habit',
  },
  reasons: {
    safetyNotice: 'Kept gentle',
    lowRecovery: 'Kept gentle',
    chair: 'On a chair, for your knee',
    theme: 'This week’s focus',
    menstruating: 'For your life stage',
    pregnant: 'For pregnancy',
    postpartum: 'For after childbirth',
    perimenopause: 'For midlife',
    menopause: 'For menopause',
    menstruation: 'For your period',
    follicular: 'For this part of your cycle',
    ovulation: 'For mid-cycle',
    luteal: 'For before your period',
    poorSleep: 'For better sleep',
    lowEnergy: 'For low energy',
    irregularPeriods: 'For a steady routine',
    cramps: 'For cramps',
    stress: 'For stress',
    moodSwings: 'For your mood',
    bloating: 'For bloating',
    headache: 'For headaches',
    backPain: 'For your back',
    nausea: 'For nausea',
    hotFlashes: 'For hot flushes',
    winter: 'For winter',
    spring: 'For spring',
    summer: 'For summer',
    monsoon: 'For the monsoon',
    autumn: 'For autumn',
    vata: 'Traditional for Vata',
    pitta: 'Traditional for Pitta',
    kapha: 'Traditional for Kapha',
  },
  task: {
    markDone: 'Mark as done',
    checkbox: 'Done: {{title}}',
    anyTime: 'Any time of day',
    aroundTime: 'Around {{time}}, to fit your own routine',
    foodNote:
      'Skip any food that you are allergic to, or that your doctor has asked you to avoid.',
    coinsEarned: 'Well done! +{{coins}} coins',
    openPractice: 'See practice',
    openDetails: 'See details',
    locked: 'That day has ended, so its tasks are locked.',
  },
  daySleeperNote:
    'Tasks change at midnight, while you are awake. The times are only suggestions, so do and tick them whenever your shift allows.',
  afterSurgery:
    'After surgery or a caesarean, leave out the yoga task until your doctor agrees. Any other task keeps your streak.',
  askDoctor:
    'Ask your doctor before you start these practices, and stop if anything hurts.',
  exercisePaused:
    'Yoga and breathing are paused because of your safety notice. Follow that notice first; everything here can wait.',
  gentle: {
    lowRecovery:
      'Your recovery is lower than usual, so today’s tasks are gentler. Resting counts as progress too.',
    safetyNotice:
      'Today’s tasks are gentler because of your safety notice. Follow that notice first, and skip any practice if you feel unwell.',
  },
  allDone: {
    title: 'All done for today',
    message:
      'You earned {{coins}} coins. Come back tomorrow to keep your streak going.',
  },
  pastNote:
    'This day has ended, so its tasks are locked. You can still open and practise them.',
  futureNote:
    'A preview. You can tick these on {{date}}, and they may change to suit how you are that day.',
  missed: {
    title: 'A day off',
    message:
      'You did not open your plan on this day. There is nothing to catch up on.',
    action: 'Go to today',
  },
  clockBehind: {
    title: 'Check your phone’s date',
    message:
      'Your plan has reached {{planDate}}, but this phone says {{phoneDate}}. Tasks are locked until the date is corrected.',
    action: 'The phone’s date is right',
  },
  switch: {
    title: 'Your sleep has been restless',
    message:
      'On {{count}} of the last 7 nights you lay awake for more than a fifth of your time in bed. The Reversal Plan goes more slowly and gives sleep more care. You keep your coins and streak.',
    accept: 'Switch to the Reversal Plan',
    decline: 'Keep my plan',
  },
  summary: {
    eyebrow: '{{total}} days complete',
    dates: '{{firstDate}} to {{lastDate}}',
    activeDays: 'days active',
    longestStreak: 'days in a row',
    coins: 'coins earned',
    habitsTitle: 'Your habits',
    habitCount: '{{done}} of {{total}} days',
    strongestHabit:
      'Your steadiest habit: {{category}}. That is a good one to keep.',
    noHabits:
      'These weeks did not leave room for the plan, and that is all right. One small task a day is enough to begin again.',
    changesTitle: 'What changed',
    changesNote:
      'Your first 7 days with the band against the plan’s last week. Many things besides the plan can move these.',
    alertNote:
      'You had an alert in the last week. Days like those can hide what the plan did for you, so do not judge it by these figures.',
    noChanges:
      'Wear a band through your next plan to also see how your sleep and resting pulse change.',
    vitals: {
      sleepMin: 'Time asleep',
      sleepEfficiency: 'Asleep while in bed',
      rhr: 'Resting pulse',
      hrv: 'Heartbeat flexibility',
    },
    changed: 'From {{before}} to {{value}}',
    unchanged: '{{value}}, as before',
    values: {
      sleepMin: '{{value}}',
      sleepEfficiency: '{{value}}%',
      rhr: '{{value}} beats a minute',
      hrv: '{{value}} milliseconds',
    },
    trends: {
      better: 'Better',
      steady: 'About the same',
      worse: 'Was better before',
    },
  },
  next: {
    title: 'What would you like next?',
    suggested: 'Suggested for you',
    start: 'Start the {{name}}',
    homeTitle: 'You have finished your plan',
    homeMessage: 'See how it went and choose what comes next.',
    homeAction: 'See your summary',
  },
} as const;
