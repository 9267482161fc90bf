export const cycle = {
  title: 'Your cycle',
  logTitle: 'Your log',
  logToday: 'Log today',
  logPeriod: 'Log a period',
  updateStage: 'Update life stage',
  day: 'Day',
  cycleDay: 'Cycle day {{day}}',
  dateRange: '{{first}} to {{last}}',
  estimateNote:
    'Dashed days are estimates. Do not use this calendar to avoid pregnancy.',
  logNote:
    'Tap a day to log it. At any stage of life, do not use this app to avoid pregnancy.',
  phases: {
    menstruation: 'Period',
    follicular: 'Follicular',
    ovulation: 'Ovulation',
    luteal: 'Luteal',
  },
  status: {
    menstruation: {
      title: 'Period',
      hint: 'Days to slow down',
      pill: 'period',
    },
    follicular: {
      title: 'Follicular phase',
      hint: 'Before ovulation',
      pill: 'before ovulation',
    },
    ovulation: {
      title: 'Around ovulation',
      hint: 'When an egg is released',
      pill: 'around ovulation',
    },
    luteal: {
      title: 'Luteal phase',
      hint: 'After ovulation',
      pill: 'after ovulation',
    },
    between: {
      title: 'Between periods',
      hint: 'Ovulation is not shown',
      pill: 'between periods',
    },
    late: {
      title: 'Later than usual',
      hint: 'Past the likely dates',
      pill: 'period is late',
    },
  },
  outlook: {
    nextPeriod: 'Period likely to start',
    lastPeriod: 'Last period started',
    notLogged: 'No period logged for {{days}} days',
    started: 'Period began {{date}}',
    lastStarted: 'Last began {{date}}',
    anyDay: 'Any day now',
    warmerSince: 'Skin warmer since {{date}}',
    estimated: 'Calendar estimate',
  },
  noPeriod: {
    title: 'When did your last period start?',
    message:
      'Log its first day to see your phases and when the next one is likely.',
    summary: 'Log it to see your phases',
  },
  prompts: {
    missedLog: {
      title: 'Has your period started?',
      message:
        'It would usually have come by now. If it did, log its first day and your dates will update.',
    },
    pregnancyTest: {
      title: 'Did you miss logging a period?',
      message:
        'If it came, add it here. If it has not and you could be pregnant, a home pregnancy test can tell you.',
    },
    menopause: {
      title: 'A year without a period',
      message:
        'Twelve months without a period often marks menopause. Talk it over with a doctor, then update your life stage.',
    },
    doubleCycle: {
      title: 'Did you have a period around {{date}}?',
      message:
        'One cycle lasted {{days}} days, about twice your usual. It is left out of your usual length.',
      add: 'Yes, add it',
      dismiss: 'No, I did not',
    },
  },
  patterns: {
    irregular: {
      title: 'Your cycles vary',
      message:
        'So the dates here are a wider guess. If they keep varying by more than a week, show this history to a doctor.',
    },
    long: {
      title: 'Your cycles run long',
      message:
        'The dates here follow your own length. Cycles that are often over 38 days are worth mentioning to a doctor.',
    },
    adolescent: {
      title: 'Your cycle is still settling',
      message:
        'In the first years of periods, cycles of 21 to 45 days that keep changing are common. If yours are often longer, tell an adult you trust and see a doctor.',
    },
    short: {
      title: 'Your cycles run short',
      message:
        'Periods that often come less than 21 days apart are worth mentioning to a doctor.',
    },
  },
  calendar: {
    estimated: 'estimated',
    bleeding: 'Bleeding',
    otherLog: 'Logged, no bleeding',
  },
  guidance: {
    phaseTitle: 'What this phase means',
    generalTitle: 'Care for these days',
    stageTitle: 'Care for this stage',
    perimenopauseTitle: 'Nearing menopause',
    food: 'Eat',
    movement: 'Move',
    rest: 'Rest',
    dosha: 'For your {{dosha}} nature',
  },
  evidence: {
    title: 'How the app knows',
    confirmed: {
      title: 'From your skin temperature',
      message:
        'Your skin has been warmer at night since {{warmDate}}, by more than its usual ups and downs. That points to ovulation around {{date}}.',
    },
    watching: {
      title: 'An estimate for now',
      message:
        'Skin warms slightly after ovulation. No clear rise has shown in this cycle so far. A wrist can miss it, so that alone is no cause for worry.',
    },
    tooEarly: {
      title: 'Following your temperature',
      message:
        'Skin warms slightly after ovulation, which is likely around {{date}}. Until three warmer nights show it, the date is an estimate.',
    },
    fewNights: {
      title: 'From your dates, for now',
      message:
        'In each cycle it takes about nine nights with the band to show the slight warming that follows ovulation.',
    },
    noBand: {
      title: 'From your dates',
      message:
        'Ovulation is placed about 14 days before your next period. A band can check this from your skin temperature at night.',
    },
    noSensor: {
      title: 'From your dates',
      message:
        'Your band does not measure skin temperature, so ovulation is placed about 14 days before your next period.',
    },
    unknownLength: {
      title: 'Still learning your cycle',
      message:
        'Once you log your next period, the app knows your cycle length and can estimate phases and dates.',
    },
    contraception: {
      title: 'With hormonal contraception',
      message:
        'It often stops ovulation and changes skin temperature, so only bleeding days are shown. Lighter or missed bleeding is common with it.',
    },
    pairBand: 'Pair a band',
    chart: 'Each dot is one night. Higher is warmer.',
  },
  history: {
    title: 'Past cycles',
    usualLength: 'Usual length',
    range: 'Recent range',
    rangeDays: '{{shortest}} to {{longest}} days',
    fromProfile:
      'This is the length that you told us. Your own cycles replace it once you log your next period.',
    empty: 'A cycle appears here once you have logged two periods.',
    show: 'See past cycles',
    confirmed: 'Ovulation around {{date}}, from skin temperature',
    estimated: 'Ovulation estimated around {{date}}',
    double: 'Not counted: about twice your usual length',
    stageChange: 'Not counted: your life stage or contraception changed',
  },
  stages: {
    pregnant: {
      label: 'Pregnancy',
      title: 'Growing, day by day',
      message:
        'Period dates are paused. Log how you feel, and take the log to your check-ups.',
      warningTitle: 'Get care straight away for',
      warnings: {
        first: 'Any bleeding, spotting or leaking fluid',
        second:
          'Severe headache or belly pain, blurred vision or sudden swelling',
        third: 'Fever, a fit, or the baby moving less than usual',
        fourth: 'Chest pain, breathlessness or a swollen, painful leg',
      },
      change:
        'After the birth, or if the pregnancy ends, update your life stage whenever you are ready.',
    },
    postpartum: {
      label: 'After birth',
      title: 'Time to recover',
      message:
        'Periods can take months to return, and longer if you breastfeed. Log bleeding and how you feel.',
      warningTitle: 'Get care straight away for',
      warnings: {
        first: 'Soaking a pad in an hour, or large clots',
        second: 'Fever, bad-smelling discharge or stitches that ooze',
        third:
          'Severe headache, chest pain, breathlessness or a swollen, painful leg',
        fourth: 'Sadness that does not lift, or thoughts of harm',
      },
      bleeding:
        'Bleeding in the first six weeks is from the birth. If it had stopped for weeks and is back, your periods may have returned. The first few cycles often vary.',
      change:
        'Have your periods returned? Update your life stage to see phases and dates again.',
    },
    menopause: {
      label: 'Menopause',
      title: 'A new rhythm',
      message:
        'There are no periods to predict. Log hot flushes, sleep and mood to see what helps.',
      warningTitle: 'See a doctor soon for',
      warnings: {
        first: 'Any bleeding or spotting, even once',
        second: 'A lump or other change in a breast',
        third: 'Bloating or low belly pain that lasts for weeks',
        fourth: 'Hot flushes, dryness or low mood that disturb your days',
      },
      change:
        'Had a period in the last 12 months? Then “Nearing menopause” may fit you better.',
    },
    summary: 'Your log and care for this stage',
  },
  monthSymptoms: 'Logged this month',
  flows: {
    none: 'No flow',
    spotting: 'Spotting',
    light: 'Light',
    medium: 'Medium',
    heavy: 'Heavy',
  },
  log: {
    addTitle: 'Log a day',
    editTitle: 'Edit this day',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    chooseDate: 'Change the date',
    flow: 'Flow',
    symptoms: 'How do you feel?',
    flowRequired: 'Choose a flow for this day.',
    heavyQuestion:
      'Are you soaking a pad every hour for 2 hours, or feeling dizzy?',
    saved: 'Saved for {{date}}',
    delete: 'Delete this log',
    deleteTitle: 'Delete this log?',
    deleteMessage:
      'The flow and symptoms for {{date}} will be removed, and your cycle dates will update.',
    deleted: 'Log deleted',
  },
} as const;
