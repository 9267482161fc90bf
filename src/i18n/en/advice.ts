export const advice = {
  inputs: {
    rhr: 'Resting pulse',
    sleepingHr: 'Pulse while asleep',
    hrv: 'Heartbeat flexibility',
    spo2: 'Blood oxygen',
    respRate: 'Breaths a minute',
    skinTemp: 'Skin temperature',
    sleepMin: 'Time asleep',
    sleepEfficiency: 'Asleep while in bed',
    deepMin: 'Deep sleep',
    remMin: 'Dream sleep',
    systolic: 'Blood pressure, upper',
    diastolic: 'Blood pressure, lower',
    glucoseFasting: 'Sugar, fasting',
    glucoseAfterMeal: 'Sugar, after a meal',
    vo2max: 'Stamina',
  },
  findings: {
    rhrHigh: {
      short: 'Your resting pulse is faster than usual.',
      full: 'Your resting pulse is {{value}} beats a minute, and it is usually {{usual}}.',
    },
    sleepingHrHigh: {
      short: 'Your heart worked harder in your sleep.',
      full: 'Your heart beat {{value}} times a minute as you slept, and it is usually {{usual}}.',
    },
    sleepingHrLow: {
      short: 'Your pulse was slower in your sleep.',
      full: 'Your pulse slowed to {{value}} beats a minute as you slept, from your usual {{usual}}.',
    },
    hrvLow: {
      short: 'Your body relaxed less than usual.',
      full: 'Your body relaxed less in your sleep: heartbeat flexibility, a sign of rest, was {{value}}, and it is usually {{usual}}.',
    },
    spo2Low: {
      short: 'Your oxygen was {{value}}, below your usual.',
      full: 'Your blood oxygen was {{value}}, and it is usually {{usual}}.',
    },
    respRateHigh: {
      short: 'You breathed faster than usual.',
      full: 'You took {{value}} breaths a minute at rest, and you usually take {{usual}}.',
    },
    respRateLow: {
      short: 'You breathed slower than usual.',
      full: 'Your breathing slowed to {{value}} breaths a minute, from your usual {{usual}}.',
    },
    skinTempHigh: {
      short: 'Your skin was warmer than usual.',
      full: 'Your skin was {{difference}} warmer than usual as you slept.',
    },
    skinTempLow: {
      short: 'Your skin was cooler than usual.',
      full: 'Your skin was {{difference}} cooler than usual as you slept.',
    },
    sleepMinLow: {
      short: 'You slept {{difference}} less than usual.',
      full: 'You slept {{value}}, which is {{difference}} less than usual.',
    },
    sleepEfficiencyLow: {
      short: 'You lay awake more than usual.',
      full: 'Your sleep was broken: you were asleep for {{value}} of your time in bed, and it is usually {{usual}}.',
    },
    deepMinLow: {
      short: 'You had less deep sleep.',
      full: 'You had {{value}} of deep sleep, and you usually get {{usual}}.',
    },
    remMinLow: {
      short: 'You had less dream sleep.',
      full: 'You had {{value}} of dream sleep, which refreshes the mind. You usually get {{usual}}.',
    },
    systolicHigh: {
      short: 'Your blood pressure is above your usual.',
      full: 'Your upper blood pressure number was up at {{value}}, and it is usually {{usual}}.',
    },
    systolicLow: {
      short: 'Your blood pressure is below your usual.',
      full: 'Your upper blood pressure number was down at {{value}}, and it is usually {{usual}}.',
    },
    diastolicHigh: {
      short: 'Your blood pressure is above your usual.',
      full: 'Your lower blood pressure number was up at {{value}}, and it is usually {{usual}}.',
    },
    diastolicLow: {
      short: 'Your blood pressure is below your usual.',
      full: 'Your lower blood pressure number was down at {{value}}, and it is usually {{usual}}.',
    },
    glucoseFastingHigh: {
      short: 'Your sugar is above your usual.',
      full: 'Your fasting sugar was up at {{value}}, and it is usually {{usual}}.',
    },
    glucoseFastingLow: {
      short: 'Your sugar is below your usual.',
      full: 'Your fasting sugar was down at {{value}}, and it is usually {{usual}}.',
    },
    glucoseAfterMealHigh: {
      short: 'Your sugar is above your usual.',
      full: 'Your sugar after a meal was up at {{value}}, and it is usually {{usual}}.',
    },
    glucoseAfterMealLow: {
      short: 'Your sugar is below your usual.',
      full: 'Your sugar after a meal was down at {{value}}, and it is usually {{usual}}.',
    },
    vo2maxLow: {
      short: 'Your stamina is below your usual.',
      full: 'Your stamina reading was {{value}}, and it is usually {{usual}}.',
    },
  },
  usual: {
    cardiac: 'Your heart rested as it usually does.',
    sleep: 'Your sleep was close to your usual.',
    recovery: 'You recovered as you usually do.',
    respiratory: 'You breathed as you usually do.',
    temperature: 'Your skin was as warm as usual.',
    circulatory: 'Close to your earlier readings.',
  },
  lowRecovery: 'Not fully recharged. Keep exercise light.',
  mostlyRecovered: 'Mostly recharged. Keep exercise light.',
  easedReading: 'Down from your earlier, higher readings.',
  usualShortSleep: 'Usual for you, but short. Rest whenever you can.',
  usualWithLowOxygen: 'Usual overall, but your oxygen read low for a while.',
  usualLutealWarmth: 'Warmth like this is usual before a period.',
  lutealNote:
    'After ovulation the body runs a little warmer and the pulse a little faster. Your usual range allows for that.',
  steadyDay: 'Today’s scores are in your usual range.',
  mostlySteadyDay: 'Today’s scores are mostly in your usual range.',
  openAlerts: {
    rhrHigh:
      'Your resting pulse has been above your usual in the last few days.',
    multipleVitals: 'Your body has been working harder in the last few days.',
    sleepLow: 'You have slept less well than usual in the last few days.',
    spo2Low:
      'Your band read low oxygen recently. If it reads low again, see a doctor the same day.',
  },
  followUp:
    'This has gone on for a week or more. It is worth talking to a doctor.',
  mostlyUsual: 'Mostly usual',
  needsAttention: 'Needs attention',
  states: {
    needsBand: {
      status: 'Scores need band data',
      message: 'Pair a band and wear it for a week.',
    },
    learning: {
      status: 'Learning your normal',
      message: 'This score appears once there are enough days to compare with.',
    },
    needsMoreEntries: {
      status: 'Learning your normal',
      message: 'A score appears from your fourth reading of the same kind.',
    },
    needsEntry: {
      status: 'Not enough data',
      message: 'Add a blood pressure or sugar reading.',
    },
    sleepPending: {
      status: 'Almost ready',
      message: 'It appears an hour after you wake.',
    },
    unsupported: {
      status: 'Not enough data',
      message: 'Your band does not measure this.',
    },
    noData: {
      status: 'Not enough data',
      message: 'No reading from your sleep yet today.',
    },
  },
} as const;
