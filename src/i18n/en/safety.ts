export const safety = {
  bloodPressureSevere: {
    title: 'Your blood pressure is very high',
    message:
      'Sit quietly for 5 minutes and measure again. If it is still this high, contact a doctor now. With chest pain, breathlessness, weakness, or trouble seeing or speaking, call 112.',
  },
  bloodPressureMaternalSevere: {
    title: 'Please go to a hospital now',
    message:
      'In pregnancy and after birth, blood pressure this high needs care at once, even if you feel well. Take someone with you.',
  },
  bloodPressureMaternalHigh: {
    title: 'Please see a doctor today',
    message:
      'In pregnancy and after birth, this blood pressure needs a check the same day. With a bad headache, blurred sight or sudden swelling, go to a hospital now.',
  },
  bloodPressureHigh: {
    title: 'Your blood pressure is high',
    message:
      'Sit quietly for 5 minutes and measure again. If it is this high again, see a doctor.',
  },
  bloodPressureLow: {
    title: 'Your blood pressure is low',
    message:
      'Sit down, drink some water and measure again. If you feel dizzy or faint, see a doctor.',
  },
  glucoseVeryLow: {
    title: 'Your sugar is very low',
    message:
      'Take 3 teaspoons of sugar or half a glass of juice now, and do not stay alone. Measure again in 15 minutes. If it stays low, or you feel confused or drowsy, call 112.',
  },
  glucoseLow: {
    title: 'Your sugar is low',
    message:
      'Take 3 teaspoons of sugar or half a glass of juice, and measure again in 15 minutes. If it stays low or happens again, see a doctor.',
  },
  glucoseHigh: {
    title: 'Your sugar is high',
    message:
      'Show this reading to a doctor in the next few days. One reading does not tell the whole story.',
  },
  glucoseVeryHigh: {
    title: 'Your sugar is very high',
    message:
      'Drink water and contact a doctor now. With vomiting, fast breathing or drowsiness, call 112.',
  },
  spo2Low: {
    title: 'Your oxygen reading is low',
    message:
      'Warm your hands, sit upright and measure again. If it stays below 92, see a doctor today. If you are breathless, call 112.',
  },
  spo2VeryLow: {
    title: 'Your oxygen reading is very low',
    message:
      'Sit upright and measure again on another finger. If it is still this low, or you are breathless, get medical help now.',
  },
  pulseOutOfRange: {
    title: 'This pulse is unusual at rest',
    message:
      'Rest for 10 minutes and count again. If it stays like this, see a doctor today. With chest pain or fainting, call 112.',
  },
  breathingOutOfRange: {
    title: 'This breathing rate is unusual at rest',
    message:
      'Rest for 10 minutes and count again. If it stays like this, see a doctor today. If you are struggling to breathe, call 112.',
  },
  bleedingInPregnancy: {
    title: 'Please contact your doctor now',
    message:
      'Any bleeding or spotting in pregnancy needs a check straight away. If it is heavy, or comes with pain or dizziness, go to a hospital.',
  },
  bleedingAfterMenopause: {
    title: 'Please see a doctor soon',
    message:
      'Bleeding or spotting after menopause should always be checked, even if it is a little and happens once.',
  },
  heavyFlow: {
    title: 'Please get medical help now',
    message:
      'Soaking a pad an hour for 2 hours, or feeling dizzy while bleeding, needs care at once. Do not travel alone.',
  },
  longPeriod: {
    title: 'This period has lasted over 8 days',
    message:
      'A period this long is worth showing to a doctor. If you feel weak or dizzy, go today.',
  },
  absentPeriod: {
    title: 'No period logged for 90 days or more',
    message:
      'If you had one, add it in Cycle. If not, please see a doctor to find out why.',
  },
} as const;
