export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    night: 'Namaste',
    anyTime: 'Namaste',
  },
  alertsUnread: 'Alerts, {{count}} new',
  settings: 'Settings',
  snapshot: 'Today’s snapshot',
  learning: {
    day: 'Day {{day}} of {{total}}',
    title: 'Getting to know your rhythm',
    message:
      'Wear the band for at least 12 hours a day, and while you sleep. Then every score is measured against your own normal.',
    worn: 'Worn {{duration}} today',
    notWorn: 'No band readings yet today',
    uncounted:
      'Yesterday did not count: the band was worn for {{duration}}, and a day needs 12 hours.',
    uncountedUnworn:
      'Yesterday did not count, because the band has no readings from it.',
  },
  dailyAdvice: 'One thing for today',
  carriedOver:
    'These scores are from your last full sleep. New ones appear about an hour after you wake.',
  waitingForSleep:
    'Today’s scores appear once you have slept with the band on and it has sent its readings.',
  noBand: {
    message:
      'Pair a band to see your heart, sleep, recovery, breathing and temperature against your own normal. Everything else works without one.',
    pair: 'Pair a band',
  },
  steps: {
    count: '{{steps}} steps today',
    usual: 'Your usual full day: {{steps}}',
  },
  addReading: {
    title: 'Add a reading',
    subtitle: 'Blood pressure, sugar, pulse and more',
  },
  recheck: 'Add a new reading',
  recheckReminder: {
    title: 'Time to measure again',
    message: '{{kind}} was {{value}} on {{date}}, and needed attention.',
  },
  doctorSeen: 'I have seen a doctor',
  doctorSeenNote: {
    title: 'Follow what your doctor advised',
    message:
      'If anything gets worse, get help at once. Tap to read the notice again.',
  },
  detail: {
    outOf: 'of 100',
    usualRange: 'Your usual: {{low}} to {{high}}',
    earlierRange: 'Your earlier readings: about {{low}} to {{high}}',
    enteredOn: 'Added by you · {{date}}',
    fromYesterday: 'From the sleep that ended yesterday',
    notCompared: 'Too few earlier readings to compare with yet',
    noValue: 'No reading yet today',
    noEntry: 'No reading in the last 7 days',
    unsupported: 'Your band does not measure this',
    help: 'What can help',
    lastDays: 'Last 7 days',
    noScore: 'No score',
    meaning:
      'A score shows how close you are to your own usual. It does not say whether you are healthy.',
    about: {
      cardiac:
        'Heartbeat flexibility is the tiny change in time between one beat and the next. It is higher when your body is rested.',
      sleep:
        'Deep sleep restores the body, and dream sleep refreshes the mind. Naps count towards your time asleep.',
      recovery:
        'Recovery joins your pulse, your sleep and how well your body relaxed, to show how ready you are for the day.',
      respiratory:
        'A band measures these while you sleep. A loose fit or cold hands can lower the oxygen reading.',
      temperature:
        'Skin is cooler than the inside of the body, so this is not a fever reading. The room and your blanket change it too.',
      circulatory:
        'These come from readings that you add yourself, from a home meter or a clinic.',
    },
  },
} as const;
