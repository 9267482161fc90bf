export const band = {
  title: 'Pair your band',
  skip: 'Skip for now',
  privacy: 'Readings go from the band to this phone, and nowhere else.',
  intro: {
    title: 'Let’s find your band',
    message:
      'Your scores come from what the band measures while you sleep and move.',
    charge: 'Charge it and keep it close',
    chargeDetail: 'If it came with its own app, close that app first.',
    allow: 'Allow Bluetooth when asked',
    allowDetail:
      'Older Android phones ask for location instead. Ritulaya never reads where you are.',
    action: 'Find my band',
  },
  scanning: {
    title: 'Looking for your band',
    message: 'Keep it charged and close to this phone.',
  },
  found: {
    title: 'Which one is yours?',
    message: 'The one beside this phone has the strongest signal.',
  },
  notFound: {
    title: 'No band found',
    message:
      'Charge the band for a few minutes, hold it next to this phone and close its own app.',
  },
  searchAgain: 'Search again',
  nearby: 'Nearby',
  otherDevices: 'Show other devices ({{count}})',
  signal: {
    strong: 'Strong signal',
    good: 'Good signal',
    weak: 'Weak signal',
    connected: 'Connected to this phone',
  },
  compatible:
    'Works with rings and bands that use the QRing or QWatch Pro app, such as the Colmi R09, and with standard Bluetooth heart-rate straps, thermometers and oximeters.',
  connecting: {
    title: 'Connecting to {{name}}',
    message: 'Keep the band close. This takes a few seconds.',
    retrying: 'No answer yet. Attempt {{attempt}} of {{attemptCount}}…',
  },
  reading: {
    title: 'Reading your band',
    message: 'Checking what it has recorded so far.',
  },
  history: {
    title: 'Were you the one wearing it?',
    message: 'This band holds readings from {{date}} onwards.',
    messageUndated: 'This band may hold readings from before today.',
    explanation:
      'If they are yours, your scores can start sooner. Someone else’s readings would teach Ritulaya the wrong normal.',
    yes: 'Yes, they are mine',
    no: 'No, start from now',
  },
  saving: {
    title: 'Setting things up',
    message: 'This takes only a moment.',
  },
  paired: {
    title: '{{name}} is paired',
    message:
      'Wear it for at least 12 hours a day, and at night too. It syncs by itself.',
    messageStreaming:
      'This device keeps no history, so keep this phone nearby while you wear it, at night too.',
    measures: 'What it measures',
  },
  series: {
    hr: 'Pulse',
    hrv: 'Heartbeat flexibility',
    rhr: 'Resting pulse',
    spo2: 'Blood oxygen',
    skinTemp: 'Skin temperature',
    respRate: 'Breathing',
    steps: 'Steps',
    sleep: 'Sleep',
  },
  problems: {
    permissionDenied: {
      title: 'Bluetooth permission is off',
      message:
        'Ritulaya needs it only to reach your band. In the phone’s settings, allow Bluetooth or Nearby devices (Location on older Android phones).',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message:
        'Switch Bluetooth on to reach your band. It works in flight mode too.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This phone finds Bluetooth devices only while Location is on, so please switch it on. Ritulaya never reads where you are.',
    },
    bluetoothUnsupported: {
      title: 'This phone cannot connect to a band',
      message:
        'It lacks the kind of Bluetooth that bands use. Your plan, cycle log, library and typed readings all work without one.',
    },
    scanFailed: {
      title: 'The search did not start',
      message:
        'The phone’s Bluetooth is busy. Wait half a minute and try again.',
    },
    unknownId: {
      title: 'This phone has lost track of your band',
      message: 'Hold the band next to this phone and search again.',
    },
    connectionFailed: {
      title: 'Could not connect',
      message:
        'Hold the band next to this phone, check that it is charged, and close its own app on every phone.',
    },
    unsupportedDevice: {
      title: 'This device is not supported',
      message:
        'It connected, but does not share readings in a way that Ritulaya understands.',
    },
    storageFull: {
      title: 'Your phone’s storage is full',
      message:
        'New readings could not be saved. Free some space and try again. What is already saved is safe.',
    },
    saveFailed: {
      title: 'New readings could not be saved',
      message: 'What is already saved is safe. Please try again.',
    },
  },
  notices: {
    disconnected: {
      title: 'Your band is not connected',
      message: 'Bring it close, with Bluetooth on, and it syncs by itself.',
    },
    partialSync: {
      title: 'Some readings did not arrive',
      message: 'They are still on the band. The next sync asks for them again.',
    },
    wrongDate: {
      title: 'Your band had the wrong date',
      message:
        'This can happen after its battery runs out. Readings with a wrong date were left out.',
    },
    awaitingData: {
      title: 'No readings from your band yet',
      message:
        'Check that it sits snugly, with the sensor on your skin. The first ones take a few minutes.',
    },
    noData: {
      title: 'Your band is not recording',
      message:
        'It connects, but has nothing new. Check that it is charged and sits snugly, with the sensor on your skin.',
    },
    memoryFilling: {
      titleToday: 'Sync today to keep every day',
      title_one: 'Sync by tomorrow to keep every day',
      title_other: 'Sync within {{count}} days to keep every day',
      message: 'The band holds one week, then replaces its oldest day.',
    },
    memoryFull: {
      title: 'Your band is replacing unsynced days',
      message: 'It holds one week. Sync now to keep what is left.',
    },
    lowBattery: {
      title: 'Band battery is at {{percent}}%',
      message: 'Charge it before bed, so that it records the whole night.',
    },
  },
  sync: {
    action: 'Sync now',
    connecting: 'Connecting…',
    progress: 'Syncing {{percent}}%',
    last: 'Synced {{time}}',
  },
  monitor: {
    channelName: 'Band connection',
    title: 'Staying in touch with your band',
    body: 'Ritulaya keeps syncing while the app is closed.',
  },
} as const;
