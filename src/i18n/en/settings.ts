export const settings = {
  title: 'Settings',
  groups: { you: 'You', privacy: 'Privacy' },
  editProfile: 'Edit profile',
  language: 'Language',
  band: {
    connected: 'Connected',
    disconnected: 'Not connected',
    battery: 'battery {{percent}}%',
    lastSync: 'Last sync: {{time}}',
    none: 'No band paired',
    noneDetail: 'Pair one to see your daily scores.',
    pair: 'Pair a band',
    unpair: 'Unpair',
    unpairTitle: 'Unpair your band?',
    unpairMessage:
      'New readings and alerts will stop. Everything recorded so far stays on this phone, and you can pair again at any time.',
    unpairConfirm: 'Yes, unpair',
  },
  notifications: {
    title: 'Notifications',
    on: 'Alerts from your band',
    off: 'Alerts show only in the app',
    blocked: 'Blocked in phone settings',
    blockedTitle: 'Notifications are blocked',
    blockedMessage:
      'Allow notifications for Ritulaya in the phone’s settings. Until then, you will find your alerts under the bell on Home.',
  },
  pin: {
    title: 'App PIN',
    off: 'For a phone that you share',
    on: 'Asked each time you open the app',
    change: 'Change PIN',
    intro: {
      title: 'Before you set a PIN',
      message:
        'Ritulaya will ask for 4 digits each time you open it. Your band keeps syncing, and notifications no longer say what they are about.',
      warning:
        'A forgotten PIN cannot be recovered. The only way back in is to delete all your data.',
      limit:
        'The PIN keeps others out of the app. It does not encrypt your data, so keep the phone’s own screen lock on too.',
      action: 'I understand, set a PIN',
    },
    choose: {
      title: 'Choose a PIN',
      message: '4 digits that you will remember and others will not guess.',
    },
    repeat: {
      title: 'Enter it once more',
      message: 'To be sure that it is the one you meant.',
    },
    verify: {
      title: 'Enter your current PIN',
      toRemove: 'This turns the PIN off.',
      toChange: 'Then you can choose a new one.',
    },
    unlock: { title: 'Enter your PIN', message: 'Ritulaya is locked.' },
    done: {
      set: 'Your PIN is on.',
      change: 'Your PIN is changed.',
      remove: 'Your PIN is off.',
    },
    mismatch: 'The two did not match. Choose your PIN again.',
    wrong: 'That is not your PIN. Try again.',
    tooManyTries: 'Too many wrong tries. Please wait.',
    checkFailed: 'The PIN could not be checked. Try again.',
    progress: '{{digitCount}} of {{length}} digits entered',
    backspace: 'Remove the last digit',
    forgotten: 'Forgot your PIN?',
    forgottenNote:
      'Nobody can recover your PIN, because it never left this phone. You can only delete everything and start again.',
  },
  data: {
    title: 'Your data',
    subtitle: 'What is stored on this phone',
    onThisPhone: 'On this phone only',
    size: '{{size}} MB',
    promise:
      'Ritulaya has no account and never goes online. Nothing here is sent to anyone, not even to us.',
    stored: 'What is stored',
    profile: 'Your profile',
    profileDetail: 'Your answers and settings',
    nothing: 'Nothing yet',
    kinds: {
      bandDays: {
        title: 'Band readings and sleep',
        amount_one: '{{number}} day, {{date}}',
        amount_other: '{{number}} days since {{date}}',
      },
      manualReadings: {
        title: 'Readings you typed',
        amount_one: '{{number}} reading',
        amount_other: '{{number}} readings',
      },
      cycleDays: {
        title: 'Cycle and symptom log',
        amount_one: '{{number}} day logged',
        amount_other: '{{number}} days logged',
      },
      completedTasks: {
        title: 'Plan progress',
        amount_one: '{{number}} task done',
        amount_other: '{{number}} tasks done',
      },
      alerts: {
        title: 'Alerts',
        amount_one: '{{number}} alert',
        amount_other: '{{number}} alerts',
      },
      questions: {
        title: 'Questions you asked',
        amount_one: '{{number}} question, as text only',
        amount_other: '{{number}} questions, as text only',
      },
    },
    noBackup:
      'Your data is left out of phone backups. If you change your phone or remove the app, it does not come back.',
  },
  errorLog: {
    title: 'Error log',
    empty: 'Empty',
    entries_one: '{{count}} entry',
    entries_other: '{{count}} entries',
    emptyTitle: 'No errors',
    emptyMessage: 'If something goes wrong in the app, it is noted here.',
    note: 'The last {{length}} errors stay on this phone and are sent nowhere. They hold no readings and nothing that you typed.',
    repeated: '{{time}} · {{occurrenceCount}} times',
    clear: 'Clear the log',
    kinds: {
      operation: 'A step did not finish',
      storage: 'The phone’s storage was full',
      database: 'Data could not be read or saved',
      band: 'The band could not be reached',
      screen: 'A screen did not open',
      crash: 'The app closed by itself',
    },
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'This screen could not be shown. Everything that you saved is safe on this phone.',
  },
  about: {
    title: 'About Ritulaya',
    meaning: 'The rhythm of the seasons, and of your cycle',
    version: 'Version {{version}}',
    notDoctor: 'Not a doctor',
    seeDoctor:
      'If you feel unwell, see a doctor, whatever your scores say. Cycle dates are estimates, so do not use them to avoid pregnancy.',
    tradition: 'Rooted in Ayurveda',
    traditionDetail:
      'Doshas and daily routines come from Ayurvedic tradition. Your scores compare your readings with your own usual ones.',
  },
  licences: {
    title: 'Licences',
    subtitle: 'Free software and font in this app',
    noText: 'Its authors publish it under the {{type}} licence.',
  },
  deletion: {
    title: 'Delete all data',
    warning: 'This cannot be undone',
    explanation: 'There is no copy anywhere else. You will lose:',
    items: {
      profile: 'Your profile and cycle log',
      health: 'All readings, scores and alerts',
      plan: 'Your plan, coins and questions',
      settings: 'Your settings, PIN and any paired band',
    },
    bandMemory:
      'If you use a band, it keeps its last few days in its own memory. Ritulaya does not clear those.',
    prompt: 'Type DELETE to confirm',
    mismatch: 'Nothing was deleted. Type the word DELETE first.',
    confirm: 'Delete everything',
    running: {
      title: 'Deleting your data',
      message: 'This takes only a moment.',
    },
    failed: {
      title: 'Deleting did not finish',
      message:
        'Some of your data may still be on this phone. Try again, or restart the phone and open Ritulaya to finish.',
    },
    finished: {
      title: 'Everything is deleted',
      message: 'Ritulaya now holds nothing about you.',
    },
  },
} as const;
