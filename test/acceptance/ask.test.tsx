import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedProfile, type ProfileSeed } from '../../dev/scenarios/seedProfile';
import { findKnowledgeEntry } from '../../src/content/knowledge';
import { LIBRARY_ITEMS } from '../../src/content/library';
import type { Language } from '../../src/domain/language';
import { i18n } from '../../src/i18n';
import { LANGUAGE_SETTING, writeSetting } from '../../src/services/settings';
import { createTestContext } from '../createTestContext';
import { createTestDatabaseFile } from '../createTestDatabase';
import { createFaultyFile } from '../faults/createFaultyFile';
import { pressControl, renderApp, typeInto } from '../renderApp';

const SLEEP_ENTRY = findKnowledgeEntry('poor-sleep')!;

async function openAsk(language: Language = 'en', seed?: ProfileSeed) {
  const databaseFile = createFaultyFile(await createTestDatabaseFile());
  const context = await createTestContext({ databaseFile });
  const t = i18n.getFixedT(language);
  await writeSetting(context, LANGUAGE_SETTING, language);
  await seedProfile(context, seed);
  renderApp(context);
  await pressControl(t('common.tabs.Ask'), 'tab');
  await screen.findByText(t('ask.intro.title'));
  return { context, databaseFile };
}

async function sendQuestion(question: string) {
  await typeInto(i18n.t('ask.composer.label'), question);
  await pressControl(i18n.t('ask.composer.send'));
}

afterEach(() => jest.restoreAllMocks());

describe('Ask by text', () => {
  it('check 12: chest pain in Hindi shows the fixed seek-a-doctor reply', async () => {
    await openAsk('hi');

    await sendQuestion('मेरे सीने में दर्द है');

    expect(await screen.findByText('कृपया तुरंत डॉक्टर से मिलें')).toBeOnTheScreen();
  });

  it('check 7: answers without the network and ends with the disclaimer', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Network request failed'));
    await openAsk();

    await sendQuestion('raat ko neend nahi aati');

    expect(await screen.findByText(SLEEP_ENTRY.answer.en)).toBeOnTheScreen();
    expect(screen.getByText(/not a doctor’s advice/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('dials Tele-MANAS from the reply to self-harm', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAsk();
    await sendQuestion('feeling suicidal');

    await pressControl('Tele-MANAS 14416');

    expect(openUrl).toHaveBeenCalledWith('tel:14416');
  });

  it('flags any bleeding while she is pregnant', async () => {
    await openAsk('en', { lifeStage: 'pregnant' });

    await sendQuestion('thodi spotting hui');

    expect(
      await screen.findByText('Please see a doctor right away'),
    ).toBeOnTheScreen();
  });

  it('gives a typed urgent reading only the steps of its safety notice', async () => {
    await openAsk();

    await sendQuestion('my BP is 184/112');

    await screen.findByText(i18n.t('safety.bloodPressureSevere.message'));
    expect(screen.queryByText(/Do not wait/)).toBeNull();
  });

  it('gives the reason for an excluded practice instead of its benefits', async () => {
    await openAsk('en', { conditions: ['highBloodPressure'] });

    await sendQuestion('kapalbhati kaise kare');

    await screen.findByText(/not advised with high blood pressure/);
    expect(
      screen.queryByText(LIBRARY_ITEMS.kapalbhati.benefits[0]!.en),
    ).toBeNull();
  });

  it('shows a stored reply in the new language', async () => {
    const { context } = await openAsk();
    await sendQuestion('raat ko neend nahi aati');
    await screen.findByText(SLEEP_ENTRY.answer.en);

    await act(() => writeSetting(context, LANGUAGE_SETTING, 'hi'));

    expect(await screen.findByText(SLEEP_ENTRY.answer.hi)).toBeOnTheScreen();
  });

  it('keeps a question over the limit in the field and states the limit', async () => {
    const question = 'sleep '.repeat(60).trim();
    await openAsk();

    await sendQuestion(question);

    await screen.findByRole('button', {
      name: 'Send question',
      disabled: false,
    });
    expect(
      screen.getByText(/shorten this to 300 characters/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue(question)).toBeOnTheScreen();
  });

  it('keeps the question in the field when it cannot be saved', async () => {
    const { databaseFile } = await openAsk();
    databaseFile.failAfter(0);

    await sendQuestion('what is pcos');

    expect(
      await screen.findByText(/Nothing was lost|storage is full/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('what is pcos')).toBeOnTheScreen();
  });

  it('shows a red-flag reply that cannot be saved', async () => {
    const { databaseFile } = await openAsk();
    databaseFile.failAfter(0);

    await sendQuestion('I fainted');

    expect(
      await screen.findByRole('button', { name: 'Call 112' }),
    ).toBeOnTheScreen();
  });

  it('returns to the starter questions after the chat is cleared', async () => {
    await openAsk();
    await pressControl('What helps with period cramps?');

    await pressControl('Clear chat');
    await pressControl('Clear all messages');

    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });
});

describe('Ask by voice', () => {
  it('shows partial text, then answers the spoken question', async () => {
    await openAsk('hi');

    await pressControl('बोलकर पूछें');
    expect(await screen.findByText('रात को नींद नहीं आती')).toBeOnTheScreen();
    await pressControl('हो गया');

    expect(await screen.findByText(SLEEP_ENTRY.answer.hi)).toBeOnTheScreen();
  });

  it('says that Hindi voice is unavailable and offers the keyboard', async () => {
    const { context } = await openAsk('hi');
    context.speechRecognizer.setFailure('languageUnavailable');

    await pressControl('बोलकर पूछें');

    expect(
      await screen.findByText('इस फ़ोन पर हिंदी में बोलकर पूछने की सुविधा नहीं है'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'लिखकर पूछें' })).toBeOnTheScreen();
  });

  it('offers only text after the microphone is denied', async () => {
    const { context } = await openAsk();
    context.speechRecognizer.setFailure('microphoneDenied');

    await pressControl('Ask by voice');
    await pressControl('Type instead');

    expect(screen.queryByRole('button', { name: 'Ask by voice' })).toBeNull();
    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });

  it('listens again after nothing was heard', async () => {
    const { context } = await openAsk();
    context.speechRecognizer.setUtterance('');
    await pressControl('Ask by voice');
    await pressControl('Done');

    await pressControl('Try again');

    expect(context.speechRecognizer.getActiveLanguage()).toBe('en');
  });

  it('releases the microphone when she leaves the tab', async () => {
    const { context } = await openAsk();
    await pressControl('Ask by voice');
    await screen.findByText('Listening…');

    await pressControl('Library', 'tab');
    await waitFor(() => expect(screen.queryByText('Listening…')).toBeNull());

    expect(context.speechRecognizer.getActiveLanguage()).toBeNull();
  });
});
