export const onboarding = {
  welcome: {
    eyebrow: 'Ayurveda, made personal',
    title: 'Know your body’s own rhythm',
    message:
      'Simple daily advice from your own normal. It works without internet, and everything stays on this phone.',
    consent:
      'I understand that this app is for general wellness. It is not a medical device and gives no diagnosis or treatment.',
    consentRequired: 'Please tick the box above to continue.',
    start: 'Get started',
  },
  title: 'About you',
  editTitle: 'Edit profile',
  progress: 'Question {{number}} of {{total}}',
  greeting:
    'Namaste. A few short questions help me fit the advice to you. Your answers stay on this phone.',
  editGreeting:
    'Your earlier answers are filled in. Change what is different now. Your history and coins stay.',
  questions: {
    ageYears: 'How old are you?',
    lifeStage: 'Which of these fits you now?',
    dosha: 'Do you know your Ayurvedic constitution?',
    tiedDosha: 'It is a tie. Which sounds most like you?',
    wakeTime: 'When do you usually wake up?',
    sleepTime: 'And when do you go to sleep?',
    diet: 'What kind of food do you eat?',
    sleepQuality: 'How have you been sleeping lately?',
    lastPeriodStart: 'When did your last period start?',
    cycleLengthDays: 'How many days is your cycle, usually?',
    isIrregular: 'Do your periods come on time?',
    conditions: 'Do any of these apply to you?',
    symptoms: 'Last one. Have any of these troubled you lately?',
  },
  hints: {
    dosha: 'Ayurveda describes three natures, called doshas.',
    wakeTime: 'If you work nights, give the end of your longest sleep.',
    cycleLengthDays:
      'Count from the first day of one period to the first day of the next.',
    conditions: 'This keeps practices that do not suit you out of your plan.',
    symptoms: 'Choose all that apply.',
  },
  lifeStageHints: {
    menstruating: 'Regular or not',
    pregnant: 'In any month',
    postpartum: 'Periods have not returned yet',
    perimenopause: 'Periods are changing, often after 40',
    menopause: 'No period for a year or more',
  },
  doshaHints: {
    vata: 'Light, quick, feels the cold',
    pitta: 'Warm, focused, strong appetite',
    kapha: 'Steady, calm, sleeps deeply',
  },
  findDosha: 'Help me find out',
  findDoshaHint: '10 quick questions',
  quiz: {
    build: {
      question: 'What has your build been like, most of your life?',
      vata: 'Slim; I gain weight slowly',
      pitta: 'Medium and fairly firm',
      kapha: 'Broad; I gain weight easily',
    },
    skin: {
      question: 'How is your skin?',
      vata: 'Dry, sometimes rough',
      pitta: 'Warm, quick to redden or break out',
      kapha: 'Smooth, cool and a little oily',
    },
    hair: {
      question: 'And your hair?',
      vata: 'Dry or frizzy',
      pitta: 'Fine, or greying early',
      kapha: 'Thick and glossy',
    },
    appetite: {
      question: 'How is your hunger?',
      vata: 'It comes and goes',
      pitta: 'Strong; a late meal makes me cross',
      kapha: 'Mild; I can wait easily',
    },
    digestion: {
      question: 'When your stomach is upset, what is it usually?',
      vata: 'Gas or constipation',
      pitta: 'Acidity or loose motions',
      kapha: 'Heaviness after meals',
    },
    sleep: {
      question: 'What kind of sleeper are you?',
      vata: 'Light; I wake easily',
      pitta: 'Sound, but not very long',
      kapha: 'Deep; getting up is hard',
    },
    weather: {
      question: 'Which weather bothers you most?',
      vata: 'Cold and windy',
      pitta: 'Hot sun',
      kapha: 'Damp and cloudy',
    },
    pace: {
      question: 'How do you go about your work?',
      vata: 'Fast, many things at once',
      pitta: 'With a plan, and exactly right',
      kapha: 'Slowly and steadily',
    },
    stress: {
      question: 'Under stress, what happens first?',
      vata: 'I worry',
      pitta: 'I get irritated',
      kapha: 'I go quiet',
    },
    memory: {
      question: 'How do you learn new things?',
      vata: 'Quick to learn, quick to forget',
      pitta: 'Sharp, with every detail',
      kapha: 'Slowly, and I never forget',
    },
  },
  ageLabel: 'Age in years',
  years: '{{count}} years',
  cycleLengthLabel: 'Cycle length in days',
  cycleLengthUnknown: 'Longer, or not sure',
  periodDateUnknown: 'I do not remember',
  regular: 'Mostly on time',
  irregular: 'Irregular',
  none: 'None of these',
  sleepQualities: {
    veryPoor: 'Very poorly',
    poor: 'Poorly',
    fair: 'So-so',
    good: 'Well',
    veryGood: 'Very well',
  },
  time: {
    hour: 'Hour',
    minutes: 'Minutes',
    hourEarlier: 'One hour earlier',
    hourLater: 'One hour later',
    minutesEarlier: '15 minutes earlier',
    minutesLater: '15 minutes later',
  },
  errors: {
    wholeNumber: 'Please write a whole number in digits, such as {{example}}.',
    ageYears: 'Ritulaya is made for ages {{minimum}} to {{maximum}}.',
    cycleLengthDays:
      'Write {{minimum}} to {{maximum}}: the days from one period to the next, not the days of bleeding. Otherwise choose “Longer, or not sure”.',
    sleepWindow:
      'You wake at {{wakeTime}}, so that would be {{duration}} of sleep. Please check the time.',
  },
  finish: 'See my plan',
  saveChanges: 'Save changes',
  saved: 'Your profile is updated.',
  leaveEdit: 'Stop editing',
  discard: {
    title: 'Leave without saving?',
    message: 'The answers that you changed will go back to what they were.',
    confirm: 'Leave',
  },
  replacePlan: {
    title: 'Change your plan too?',
    message:
      'Your new answers fit the {{plan}}. It would start today at day 1. Your coins and streak stay either way.',
    confirm: 'Start the new plan',
    keep: 'Keep my current plan',
  },
  result: {
    eyebrow: 'Your constitution',
    elements: {
      vata: 'Air and space',
      pitta: 'Fire and water',
      kapha: 'Earth and water',
    },
    descriptions: {
      vata: 'Ayurveda sees Vata as quick and creative, and easily unsettled. Warm food, regular hours and slow movement keep you steady.',
      pitta:
        'Ayurveda sees Pitta as sharp and determined, and quick to heat up. Meals on time, cooling food and real breaks keep you at ease.',
      kapha:
        'Ayurveda sees Kapha as calm and strong, and slow to get going. Daily movement, light warm meals and something new keep you lively.',
    },
    tradition:
      'Dosha is a traditional way to describe your nature. It is not a medical finding.',
    yourPlan: 'Your plan',
    planLength: '{{count}} days · 5 small tasks a day',
    reversalReason:
      'You told us about: {{reasons}}. This plan builds steadier days, one gentle week at a time.',
    enhancementReason:
      'Your sleep and energy are steady, so this plan builds on what already works for you.',
  },
} as const;
