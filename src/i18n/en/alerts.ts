export const alerts = {
  title: 'Alerts',
  subtitle: 'Only when something really changes',
  new: 'New',
  earlier: 'Earlier',
  dismiss: 'Dismiss',
  showAll: 'See all alerts',
  footnote:
    'Readings are checked each time your band syncs. If you feel unwell, see a doctor even without an alert.',
  empty: {
    title: 'No alerts',
    body: 'When your pulse, sleep or oxygen moves away from what is usual for you, it shows here. Most alerts need 7 days with your band first.',
    action: 'Back to Home',
  },
  open: {
    cardiac: 'See heart',
    recovery: 'See recovery',
    sleep: 'See sleep',
    respiratory: 'See breathing',
  },
  lutealNote: 'This already allows for the usual rise before a period.',
  rhrHigh: {
    title: 'Resting pulse was raised',
    figures:
      'For 3 days your resting pulse was about {{value}} beats a minute. Your usual is {{usual}}.',
    causes: 'Stress, short sleep, heat or too little water can do this.',
    action: 'Keep exercise light and rest more for a day or two.',
  },
  multipleVitals: {
    title: 'Your body was working harder',
    figures: 'For two days or more, these changed together as you slept:',
    causes: 'Hard exercise, stress, travel or feeling run down can do this.',
    action: 'Go slowly for a day or two. If you feel unwell, see a doctor.',
    usual: 'usually {{usual}}',
  },
  sleepMin: {
    title: 'Shorter sleep than usual',
    figures:
      'On 2 days out of 3 you slept about {{value}}. You usually get {{usual}}.',
    causes: 'A late bedtime, worry or screens in bed can do this.',
    action: 'Try going to bed half an hour earlier.',
  },
  sleepEfficiency: {
    title: 'More broken sleep than usual',
    figures:
      'On 2 days out of 3 you were asleep for {{value}} of your time in bed. Your usual is {{usual}}.',
    causes: 'A warm room, worry or late tea can do this.',
    action: 'Try skipping tea and coffee in the 6 hours before bed.',
  },
  postpartumSleep: {
    causes: 'Feeds and a restless baby often do this.',
    action: 'Ask someone to look after the baby for a few hours, and sleep.',
  },
  spo2Low: {
    title: 'Oxygen reading was low',
    figures:
      'Your band read about {{value}} oxygen for {{minutes}} minutes. Your usual is {{usual}}.',
    figuresWithoutUsual:
      'Your band read about {{value}} oxygen for {{minutes}} minutes, which is below 92%.',
    causes: 'A loose band, cold hands or lying on that arm can do this.',
    action:
      'Sit up and measure again. If it stays low, see a doctor the same day. If you are short of breath, call 112.',
  },
  followUp: {
    vitalsTitle: 'Still not back to your usual',
    sleepTitle: 'Sleep is still below your usual',
    action: 'This has gone on for a week. It is worth talking to a doctor.',
  },
  notification: {
    rhrHigh: {
      title: 'Your resting pulse is up',
      body: 'It has been above your usual for a few days. Tap to see what can help.',
    },
    multipleVitals: {
      title: 'Your body may need rest',
      body: 'A few readings moved away from your usual. Tap to see what can help.',
    },
    sleepLow: {
      title: 'You have slept less well lately',
      body: 'Tap to see what can help.',
    },
    spo2Low: {
      title: 'Please check on yourself now',
      body: 'Your band read low oxygen. Tap to see what to do.',
    },
    followUp: {
      title: 'A change has lasted a week',
      body: 'It is worth talking to a doctor. Tap to see more.',
    },
    discreet: {
      title: 'You have a new message',
      body: 'Open Ritulaya to read it.',
    },
    discreetUrgent: {
      title: 'Please check on yourself now',
      body: 'Open Ritulaya to see what to do.',
    },
  },
  prompt: {
    title: 'Hear when something changes',
    body: 'Ritulaya can tell you when your pulse, sleep or oxygen moves away from your usual. It happens rarely, and your numbers never show on the lock screen.',
    allow: 'Turn on',
    decline: 'Not now',
  },
} as const;
