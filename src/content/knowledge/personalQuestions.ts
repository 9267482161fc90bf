import type { PersonalIntent } from '../../domain/ask/matchTypes';

interface PersonalQuestion {
  intent: PersonalIntent;
  /** The entry that explains the same topic in general. */
  entryId: string;
  patterns: readonly string[];
}

/** Each of `subjects` with one or two words that make it about her own figures. */
function listOwnDataPatterns(...subjects: string[]): string[] {
  return subjects.flatMap(subject => [
    `${subject} my|today|howWas|lastNight !calculate|meaning|improve|increase|notShowing|normal|should|age`,
    `${subject} today|lastNight my|low|high|amount !calculate|meaning|improve|increase|notShowing|should`,
  ]);
}

export const PERSONAL_QUESTIONS: readonly PersonalQuestion[] = [
  {
    intent: 'cardiacScore',
    entryId: 'cardiac-score',
    patterns: [...listOwnDataPatterns('cardiac|heart score'), 'heart my today'],
  },
  {
    intent: 'cardiacScore',
    entryId: 'hrv',
    patterns: listOwnDataPatterns('hrv'),
  },
  {
    intent: 'cardiacScore',
    entryId: 'resting-pulse',
    patterns: [
      ...listOwnDataPatterns('restingPulse|pulse !why|activity'),
      'restingPulse|pulse my high|low why !activity|period|pregnancy',
    ],
  },
  {
    intent: 'sleepScore',
    entryId: 'sleep-score',
    patterns: listOwnDataPatterns('sleep score'),
  },
  {
    intent: 'recoveryScore',
    entryId: 'recovery-score',
    patterns: [
      ...listOwnDataPatterns('recovery !postpartum', 'recovery score'),
      'recovery my today exercise|enough',
      'readyBody today',
      'readyBody today exercise',
    ],
  },
  {
    intent: 'respiratoryScore',
    entryId: 'respiratory-score',
    patterns: listOwnDataPatterns(
      'respiratory|breath score',
      'oxygen',
      'breathingRate',
    ),
  },
  {
    intent: 'temperatureScore',
    entryId: 'temperature-score',
    patterns: [
      ...listOwnDataPatterns('temperature score', 'temperature my'),
      'temperature skin|body my today',
      'warmSkin lastNight|today',
    ],
  },
  {
    intent: 'circulatoryScore',
    entryId: 'circulatory-score',
    patterns: listOwnDataPatterns('circulatory score'),
  },
  {
    intent: 'circulatoryScore',
    entryId: 'manual-readings',
    patterns: ['ownReading'],
  },
  {
    intent: 'todaySummary',
    entryId: 'scores',
    patterns: [
      ...listOwnDataPatterns('score'),
      'healthy today my|howWas',
      'healthy my howWas',
      'howWas today',
      'body my today !pain|stiff|heavy|heat|tired|activity|food',
    ],
  },
  {
    intent: 'lastNightSleep',
    entryId: 'sleep-duration',
    patterns: [
      'sleep howWas !score|calculate|not|should|food|milk|activity',
      'sleep today|lastNight hours|amount !not|should',
      'sleep my night amount hours !not|should|enough',
      'howWas amount lastNight',
      'sleepStage howWas|lastNight|today !not',
      'sleepStage sleep howWas|lastNight|today !not',
      'sleep lastNight !why|should|tired|insomnia|brokenSleep|score',
    ],
  },
  {
    intent: 'steps',
    entryId: 'walking',
    patterns: [
      ...listOwnDataPatterns('steps'),
      'steps walk today|howWas amount !should',
      'walk today amount|howWas !should',
    ],
  },
  {
    intent: 'nextPeriod',
    entryId: 'cycle-predictions',
    patterns: [
      'period next !irregular',
      'nextPeriod period next !irregular|late|postpartum|breastfeeding',
      'period my duration after !postpartum|breastfeeding|pain|should',
      'period my thisWeek !pain|cramp|activity|food',
      'period my when !pain|cramp|stop|before|after|should|normal',
    ],
  },
  {
    intent: 'lastPeriod',
    entryId: 'logging-periods',
    patterns: [
      'period previous when|howWas|my !late|not|missed|irregular|pain|flow|duration|activity|food',
    ],
  },
  {
    intent: 'cycleDay',
    entryId: 'cycle-phases',
    patterns: [
      'whichDay period my|today',
      'whichDay my|today',
      'phase my|today !meaning|calculate',
      'phase period my|today !meaning|calculate',
      'luteal|follicular phase my today',
      'period my today howWas !pain|cramp|flow',
      'period howWas today !pain|cramp|flow',
      'ovulation period howWas',
      'ovulation my|today|next !know|symptom|pain',
    ],
  },
  {
    intent: 'todayTasks',
    entryId: 'plans',
    patterns: [
      'task|plan today',
      'whatToDo',
      'whatToDo plan|task|today',
      'task my !missed|change',
      'task today my|plan',
      'plan whichDay',
    ],
  },
  {
    intent: 'coinsAndStreak',
    entryId: 'coins-streaks',
    patterns: [
      'coins|streak my|amount|duration|today',
      'coins streak my|amount',
    ],
  },
  {
    intent: 'bandBattery',
    entryId: 'band-wearing',
    patterns: [
      'band battery amount|my|today|howWas !when|duration|often',
      'battery amount !screen',
    ],
  },
  {
    intent: 'dosha',
    entryId: 'find-dosha',
    patterns: ['dosha my', 'dosha quiz howWas'],
  },
];
