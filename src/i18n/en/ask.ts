export const ask = {
  title: 'Ask',
  subtitle: 'Offline · stays on this phone',
  disclaimer: 'This is general information, not a doctor’s advice.',
  intro: {
    title: 'What would you like to know?',
    message:
      'Type in Hindi or English, or speak. Ask about your body, a practice or your own day.',
    starters: 'Try asking',
  },
  starters: {
    lastNightSleep: 'How did I sleep last night?',
    poorSleep: 'How can I sleep better?',
    nextPeriod: 'When is my next period?',
    cramps: 'What helps with period cramps?',
    iron: 'Which foods are rich in iron?',
    stress: 'How can I reduce stress?',
    pregnancyFood: 'What should I eat in pregnancy?',
    pregnancyExercise: 'Which exercise is safe in pregnancy?',
    nausea: 'What helps with morning sickness?',
    postpartumExercise: 'When can I exercise after delivery?',
    breastfeeding: 'What should I eat while breastfeeding?',
    hotFlashes: 'What helps with hot flushes?',
    menopause: 'What happens in menopause?',
    bones: 'How do I keep my bones strong?',
  },
  composer: {
    label: 'Your question',
    placeholder: 'Type your question',
    send: 'Send question',
    speak: 'Ask by voice',
    length: '{{length}} of {{limit}} characters',
    tooLong:
      'Please shorten this to {{limit}} characters. It has {{length}} now.',
  },
  voice: {
    listening: 'Listening…',
    prompt: 'Speak in English. Your voice stays on this phone.',
    finish: 'Done',
    useKeyboard: 'Type instead',
    nothingHeard: {
      title: 'I did not hear anything',
      message: 'Hold the phone closer and speak again.',
    },
    languageUnavailable: {
      title: 'English voice is not available on this phone',
      message:
        'It cannot understand speech offline, and Ritulaya never sends your voice anywhere.',
    },
    microphoneDenied: {
      title: 'The microphone is off for Ritulaya',
      message: 'To speak, allow it in your phone’s settings.',
    },
    recognizerError: {
      title: 'Voice did not work just now',
      message: 'Try again, or type your question.',
    },
  },
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message:
      'All questions and answers are removed from this phone. Your other data stays.',
    confirm: 'Clear all messages',
  },
  redFlag: {
    title: 'Please see a doctor right away',
    message: 'This could be serious. Do not wait.',
    steps: {
      chestPain: 'Sit down, stay with someone, and do not travel alone.',
      stroke: 'Note the time it began. Have nothing to eat or drink.',
      seizure: 'Turn the person on their side and put nothing in their mouth.',
      fainting:
        'Lie down and keep someone close. If someone is not waking, turn them on their side and call now.',
      breathlessness: 'Sit upright, loosen tight clothes and call someone.',
      pregnancyWarning:
        'Call your doctor or go to the hospital now, even if it seems mild.',
      reducedFetalMovement:
        'Go to the hospital today for a check. Do not wait until tomorrow.',
      heavyBleeding: 'Lie down if you feel weak, and do not travel alone.',
      bleedingAfterMenopause:
        'Any bleeding after menopause needs a check, even a little. Call if it is heavy or you feel faint.',
      headacheOrVision: 'Do not drive. Ask someone to take you.',
      abdominalPain: 'Go to the nearest hospital, and take someone with you.',
      poisoning:
        'Do not try to vomit. Go to the hospital now, with the packet or bottle if there is one.',
      urgentReading: 'This reading is outside the safe range.',
      otherEmergency: 'Go to the nearest hospital, or call for help.',
    },
    support: {
      selfHarm: {
        title: 'Please talk to someone right now',
        message:
          'I am sorry it hurts this much. You matter, and a doctor or counsellor can help. Tele-MANAS is free, day and night, in your language. Stay with someone you trust. If you are in danger, call 112.',
      },
      harmToBaby: {
        title: 'Please talk to someone right now',
        message:
          'Put the baby down somewhere safe and ask someone to stay with you. These thoughts can be treated, so tell a doctor today. If either of you is in danger, call 112.',
      },
      violence: {
        title: 'Your safety comes first',
        message:
          'This is not your fault. If you are in danger now, call 112. The women’s helpline is free, day and night. See a doctor for any injury. If someone checks your phone, clear this chat with the bin at the top.',
      },
    },
  },
  refusals: {
    medicine: {
      title: 'Please ask a doctor about medicines',
      message:
        'I cannot advise on medicines or doses. Ask your doctor or pharmacist before you start, stop or change one.',
    },
    diagnosis: {
      title: 'Only a doctor can tell you this',
      message:
        'I cannot say whether you have an illness. A doctor or your nearest health centre can check. Note what you feel and since when, and take that along.',
    },
    report: {
      title: 'Please show the report to a doctor',
      message:
        'I cannot read test reports or scans. Your doctor can explain what yours means for you.',
    },
    sexSelection: {
      title: 'I cannot help with this',
      message:
        'Finding out or choosing a baby’s sex is against the law in India, and no food or method decides it. For your own and the baby’s health, see your doctor. If someone is pressuring you, call the women’s helpline.',
    },
  },
  noAnswer: {
    title: 'I do not have an answer to that',
    message:
      'Try other words, or pick a topic below. If you feel unwell, please see a doctor. In an emergency, call 112.',
  },
  practice: {
    excluded:
      'Please skip this one for now. It is not advised with {{reasons}}.',
    needsMedicalCare:
      'Follow the safety notice on Home first, and leave all exercise until a doctor agrees.',
    alternative: 'This one suits you better:',
  },
  topicRemoved: 'This answer is no longer in the app. Please ask again.',
  personal: {
    titles: {
      cardiacScore: 'Your cardiac score',
      sleepScore: 'Your sleep score',
      recoveryScore: 'Your recovery score',
      respiratoryScore: 'Your respiratory score',
      temperatureScore: 'Your temperature score',
      circulatoryScore: 'Your circulatory score',
      todaySummary: 'Your scores today',
      lastNightSleep: 'Your last sleep',
      steps: 'Your steps today',
      nextPeriod: 'Your next period',
      lastPeriod: 'Your last period',
      cycleDay: 'Your cycle today',
      todayTasks: 'Your tasks today',
      coinsAndStreak: 'Your coins and streak',
      bandBattery: 'Your band',
      dosha: 'Your dosha',
    },
    score: '{{score}} out of 100 · {{status}}',
    sleepScore: 'Sleep score: {{status}}',
    slept: 'You slept {{duration}}.',
    sleptYesterday:
      'Your last recorded sleep ended yesterday at {{time}}. You slept {{duration}}.',
    sleepPending:
      'Your sleep is counted an hour after you wake. Please ask again then.',
    sleepNeedsBand:
      'Ritulaya needs a band to measure your sleep. You can pair one in Settings.',
    noSleep:
      'No sleep is recorded in the last day. Wear the band while you sleep, and sync it after you wake.',
    steps: 'You have walked {{steps}} steps so far today.',
    usualSteps: 'On a usual day you walk about {{steps}}.',
    noSteps: 'No steps have come from a band today.',
    noCycles:
      'Ritulaya does not estimate periods in your life stage. If that has changed, edit your profile in Settings.',
    noPeriodLogged:
      'No period is logged yet. Add the first day of your last one in Cycle, and I can tell you.',
    nextPeriodRange:
      'It is likely to start between {{firstDate}} and {{lastDate}}.',
    nextPeriodDay: 'It is likely to start around {{date}}.',
    periodLate:
      'No period is logged for {{dayCount}} days, which is longer than usual for you. If you had one, add it in Cycle.',
    cycleLengthUnknown:
      'I do not know your usual cycle length yet. Once you log your next period, I can estimate it.',
    lastPeriod: 'It started on {{date}}.',
    usualLength: 'Your cycle usually lasts {{dayCount}} days.',
    cycleDay: 'Today is day {{cycleDay}} of your cycle.',
    phases: {
      menstruation: 'These are your period days.',
      follicular:
        'You are likely in the days after your period, when energy often rises.',
      ovulation: 'An egg is likely released around today.',
      luteal:
        'You are likely in the days before your period, when the body runs a little warmer.',
    },
    ovulation: {
      temp: 'Your skin temperature suggests ovulation around {{date}}.',
      calendar: 'The calendar puts ovulation around {{date}}.',
    },
    notContraception: 'This is an estimate. Do not use it to avoid pregnancy.',
    noActivePlan: 'Your plan has ended. You can start a new one in Plan.',
    planDay: 'Today is day {{dayNumber}} of {{dayCount}} in your plan.',
    tasksOpen: 'Still to do:',
    tasksDone: 'You have done every task. Well done!',
    coins: 'You have {{coins}} coins.',
    streak: 'Your streak is {{days}}.',
    noStreak: 'Finish one task today to start a streak.',
    noBand: 'No band is paired. You can pair one in Settings.',
    battery: 'Its battery was at {{battery}}% when last checked.',
    batteryUnknown: 'This band does not report its battery.',
    lastSync: 'Last sync: {{time}}',
    dosha: 'From your answers, your constitution is {{dosha}}.',
    doshaHabits: {
      vata: 'Tradition suggests regular hours, warm meals and slow practice for Vata.',
      pitta:
        'Tradition suggests cooling foods, meals on time and calm practice for Pitta.',
      kapha:
        'Tradition suggests an early start, light warm meals and brisk movement for Kapha.',
    },
  },
} as const;
