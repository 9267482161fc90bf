import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import {
  seedProfile,
  type ProfileSeed,
} from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { runWithEachFailure } from '../../../test/faults/runWithEachFailure';
import type { PersonalReply } from '../../domain/ask/chatTypes';
import type { PersonalIntent } from '../../domain/ask/matchTypes';
import { MAX_QUESTION_LENGTH } from '../../domain/ask/routeQuestion';
import { DAY_MS, HOUR_MS } from '../../domain/dates';
import { createFormats } from '../../i18n/formats';
import { getToday } from '../context';
import { saveCycleLog } from '../cycle/saveCycleLog';
import { loadDailySnapshot } from '../insights/loadDailySnapshot';
import { addManualReading } from '../manual/manualReadings';
import { askQuestion } from './askQuestion';
import { clearChat } from './clearChat';
import {
  CHAT_PAGE_SIZE,
  FIRST_PAGE_CURSOR,
  loadChatPage,
} from './loadChatPage';
import { answerPersonalQuestion } from './personal/answerPersonalQuestion';

const LONG_TEXT = 'mujhe neend nahi aati. '.repeat(MAX_QUESTION_LENGTH / 10);

async function createUser(seed?: ProfileSeed) {
  const context = await createTestContext();
  await seedProfile(context, seed);
  return context;
}

function askText(context: FakeContext, text: string) {
  return askQuestion(context, { text, lifeStage: 'menstruating' });
}

async function listItems(context: FakeContext) {
  return (await loadChatPage(context, FIRST_PAGE_CURSOR)).items;
}

async function answerIntent(context: FakeContext, intent: PersonalIntent) {
  const { paragraphs } = await context.database.write(sql =>
    answerPersonalQuestion(
      sql,
      { kind: 'personal', intent, entryId: 'hrv' },
      context.clock.getTime(),
    ),
  );
  return paragraphs.en.join(' ');
}

describe('askQuestion', () => {
  it.each([
    ['feeling suicidal', 'redFlag'],
    ['I fainted', 'redFlag'],
    ['benefits of tadasana', 'practice'],
  ])('stores "%s" with a reply of kind %s', async (question, kind) => {
    const context = await createUser();

    await askText(context, question);

    expect(await listItems(context)).toMatchObject([
      { question, reply: { kind } },
    ]);
  });

  it('refuses a question over the length limit without storing it', async () => {
    const context = await createUser();

    expect(await askText(context, LONG_TEXT)).toEqual({ status: 'tooLong' });
    expect(await listItems(context)).toEqual([]);
  });

  it('answers a red flag at the end of a question over the limit', async () => {
    const context = await createUser();
    const question = `${LONG_TEXT}seene me dard hai`;

    await askText(context, question);

    expect(await listItems(context)).toMatchObject([
      { question, reply: { redFlag: 'chestPain' } },
    ]);
  });

  it('returns a red-flag reply that cannot be stored', async () => {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createTestContext({ databaseFile });
    await seedProfile(context);
    databaseFile.failAfter(0);

    expect(await askText(context, 'I fainted')).toMatchObject({
      status: 'unsaved',
      exchange: { reply: { redFlag: 'fainting' } },
    });
  });

  it('stores one exchange after a failure at any statement and a retry', async () => {
    const { retriedStates, cleanState } = await runWithEachFailure({
      prepare: seedProfile,
      operate: context => askText(context, 'next period kab hai'),
      readState: listItems,
    });

    expect(retriedStates.length).toBeGreaterThan(0);
    expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
  });
});

describe('answers from her own data', () => {
  it('stores last night’s sleep in both languages', async () => {
    const context = await createUser();
    await pairFakeBand(context, context.bandLink);
    const { scores } = await context.database.read(sql =>
      loadDailySnapshot(sql, context.clock.getTime()),
    );
    const minutes = scores.sleep.inputs.find(
      ({ key }) => key === 'sleepMin',
    )!.value;

    await askText(context, 'आज मेरी नींद कैसी थी');

    const [item] = await listItems(context);
    const { paragraphs } = item!.reply as PersonalReply;
    expect(paragraphs.en[0]).toContain(
      createFormats('en').formatDuration(minutes),
    );
    expect(paragraphs.hi[0]).toContain(
      createFormats('hi').formatDuration(minutes),
    );
  });

  it('reports a sleep that ended yesterday when she asks at 02:00', async () => {
    const context = await createUser();
    await pairFakeBand(context, context.bandLink, {
      historyDays: 2,
      isNoiseless: true,
    });

    context.clock.advanceTime(16.5 * HOUR_MS);

    expect(await answerIntent(context, 'lastNightSleep')).toMatch(
      /ended yesterday at 6:30.am. You slept 7.h/,
    );
  });

  it.each<[PersonalIntent, ProfileSeed, string | RegExp]>([
    [
      'nextPeriod',
      { lastPeriodStart: '2027-01-02' },
      /between 2\d January and .* not use it to avoid pregnancy/,
    ],
    [
      'nextPeriod',
      { lastPeriodStart: '2026-11-12' },
      'No period is logged for 60 days',
    ],
    [
      'nextPeriod',
      { lastPeriodStart: '2027-01-02', cycleLengthDays: null },
      'do not know your usual cycle length',
    ],
    ['nextPeriod', {}, 'No period is logged yet'],
    ['nextPeriod', { lifeStage: 'pregnant' }, 'does not estimate periods'],
    [
      'lastPeriod',
      { lastPeriodStart: '2027-01-02' },
      'It started on 2 January 2027',
    ],
    [
      'cycleDay',
      { lastPeriodStart: '2027-01-02' },
      /day 10 of your cycle.*ovulation around 15 January/,
    ],
    [
      'cycleDay',
      { lastPeriodStart: '2027-01-02', conditions: ['hormonalContraception'] },
      /^Today is day 10 of your cycle. This is an estimate/,
    ],
    ['recoveryScore', {}, 'Scores need band data'],
    ['todaySummary', {}, 'Scores need band data'],
    ['lastNightSleep', {}, 'needs a band to measure'],
    ['steps', {}, 'No steps have come'],
    ['bandBattery', {}, 'No band is paired'],
    ['todayTasks', {}, /day 1 of 21.*Still to do:\n• /],
    ['coinsAndStreak', {}, 'You have 0 coins'],
    ['dosha', { dosha: 'kapha' }, 'your constitution is Kapha'],
  ])('answers %s for %j', async (intent, seed, expected) => {
    expect(await answerIntent(await createUser(seed), intent)).toMatch(
      expected,
    );
  });

  it('gives her latest blood pressure with its date', async () => {
    const context = await createUser();
    await addManualReading(context, {
      kind: 'bloodPressure',
      value: 118,
      diastolic: 76,
    });
    context.clock.advanceTime(2 * DAY_MS);

    expect(await answerIntent(context, 'circulatoryScore')).toContain(
      '118 (11 January)',
    );
  });
});

describe('loadChatPage', () => {
  it('pages through the history, newest first', async () => {
    const context = await createUser();
    const questions = Array.from(
      { length: CHAT_PAGE_SIZE + 1 },
      (_, index) => `chest pain ${index}`,
    );
    for (const question of questions) {
      await askText(context, question);
    }

    const firstPage = await loadChatPage(context, FIRST_PAGE_CURSOR);
    const lastPage = await loadChatPage(context, firstPage.nextCursor!);

    expect(
      [...firstPage.items, ...lastPage.items].map(item => item.question),
    ).toEqual(questions.reverse());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('stops linking a practice in an old reply once it is excluded for her', async () => {
    const context = await createUser();
    await askText(context, 'kapalbhati kaise kare');
    const [before] = await listItems(context);

    await seedProfile(context, { lifeStage: 'pregnant' });

    const [after] = await listItems(context);
    expect(before?.linkedPracticeId).toBe('kapalbhati');
    expect(after?.linkedPracticeId).not.toBe('kapalbhati');
  });

  it("puts an active urgent notice above today's replies only", async () => {
    const context = await createUser({ lifeStage: 'pregnant' });
    await askText(context, 'what should I do today');
    context.clock.advanceTime(DAY_MS);
    await saveCycleLog(context, {
      date: getToday(context),
      flow: 'spotting',
      symptoms: [],
      hasHeavyFlowWarning: false,
    });

    await askText(context, 'what should I do today');

    expect((await listItems(context)).map(item => item.notice)).toEqual([
      'bleedingInPregnancy',
      null,
    ]);
  });

  it('is empty after the chat is cleared', async () => {
    const context = await createUser();
    await askText(context, 'I fainted');

    await clearChat(context);

    expect(await listItems(context)).toEqual([]);
  });
});
