import { chromium, type Browser } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Language } from '../../src/domain/language';
import { SCREEN_STATES } from '../screens';
import type { ScreenState } from '../screens/types';
import { AppPage } from '../support/AppPage';
import { LAUNCH_OPTIONS } from '../support/launchOptions';
import { listTextFaults } from '../support/layoutFaults';
import { servePreview } from '../support/servePreview';
import { captureScreen } from './captureScreen';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'hi,en' },
    widths: { type: 'string', default: '320,360,412' },
    'text-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    'viewport-only': { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function captureState(
  browser: Browser,
  baseURL: string,
  state: ScreenState,
  language: Language,
) {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(options['pixel-ratio']),
    reducedMotion: 'reduce',
  });
  const app = new AppPage(page, language, baseURL);
  try {
    await app.loadScenario(state.scenario);
    await state.open?.(app);
  } catch (error) {
    app.problems.push(String(error));
  }
  for (const width of options.widths.split(',').map(Number)) {
    const image = await captureScreen(page, {
      width,
      height: Math.round(width * 2.1),
      textScale: Number(options['text-scale']),
      isFullHeight: !options['viewport-only'],
    });
    app.problems.push(
      ...(await listTextFaults(page)).map(fault => `${width} wide: ${fault}`),
    );
    writeFileSync(
      path.join(options.output, `${state.name}.${language}.${width}.png`),
      image,
    );
  }
  await page.close();
  if (app.problems.length > 0) {
    console.error(`${state.name} (${language}):\n${app.problems.join('\n')}`);
    process.exitCode = 1;
  }
}

async function captureAllStates() {
  mkdirSync(options.output, { recursive: true });
  const states = SCREEN_STATES.filter(({ name }) =>
    new RegExp(options.only).test(name),
  );
  const languages = options.languages.split(',') as Language[];
  const { url = '', stop } = await servePreview();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const state of states) {
    await Promise.all(
      languages.map(language => captureState(browser, url, state, language)),
    );
  }
  await browser.close();
  await stop();
  console.log(`Captured ${states.length} states into ${options.output}`);
}

void captureAllStates();
