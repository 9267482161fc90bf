export const manual = {
  title: 'Your readings',
  subtitle: 'From a home meter or a clinic',
  add: 'Add a reading',
  history: 'History',
  empty: {
    title: 'No readings yet',
    message:
      'Choose one above. After three of the same kind, each new one is compared with your own usual.',
  },
  kinds: {
    bloodPressure: 'Blood pressure',
    glucoseFasting: 'Sugar, fasting',
    glucoseAfterMeal: 'Sugar, after a meal',
    rhr: 'Resting pulse',
    spo2: 'Blood oxygen',
    respRate: 'Breathing rate',
    vo2max: 'Stamina (VO2 max)',
  },
  units: {
    bloodPressure: 'mmHg',
    glucoseFasting: 'mg/dL',
    glucoseAfterMeal: 'mg/dL',
    rhr: 'a minute',
    spo2: '%',
    respRate: 'a minute',
    vo2max: 'mL/kg/min',
  },
  instructions: {
    bloodPressure:
      'Sit quietly for 5 minutes first, with your arm resting at heart level.',
    glucoseFasting: 'Measured after 8 hours with nothing but water.',
    glucoseAfterMeal: 'Measured about 2 hours after you began eating.',
    rhr: 'Sit for 5 minutes, then count the beats at your wrist for a full minute.',
    spo2: 'Use a finger oximeter on a warm finger without nail polish.',
    respRate: 'At rest, count how often your chest rises in one minute.',
    vo2max: 'Copy it from a fitness test or a fitness watch.',
  },
  fields: {
    value: 'Reading',
    systolic: 'Upper number',
    diastolic: 'Lower number',
  },
  errors: {
    missing: 'Please write the reading.',
    notANumber: 'Please write digits only, without a unit.',
    outOfRange:
      'A reading can be from {{min}} to {{max}}. Check the number. If the meter really shows this, contact a doctor now.',
    fitnessOutOfRange:
      'A reading can be from {{min}} to {{max}}. Please check the number.',
    glucoseUnit: 'This looks like mmol/L. Multiply it by 18 and write that.',
    notBelowSystolic: 'The lower number must be smaller than the upper one.',
  },
  saved: 'Reading saved.',
  deleteLabel: 'Delete {{reading}}',
  deleteTitle: 'Delete this reading?',
  deleteMessage:
    '{{reading}} will be removed, and your scores will be worked out without it.',
} as const;
