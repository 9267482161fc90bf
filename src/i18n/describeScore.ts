import { i18n } from '.';
import { getDirection, type Finding } from '../domain/advice/findings';
import { getScoreState, type DailyReport } from '../domain/advice/scoreState';
import type { Language } from '../domain/language';
import type { ScoreProfile } from '../domain/scores/types';
import type { advice } from './en/advice';
import { formatInputValue } from './formatInputValue';
import { createFormats } from './formats';

/** Sleep below this is called short even when it is usual for her. */
const SHORT_SLEEP_MINUTES = 6 * 60;

interface FindingText {
  /** Fits a Home card. */
  summary: string;
  /** Gives her figure beside her usual one. */
  explanation: string;
}

interface ScoreText extends FindingText {
  status: string;
}

export function describeFinding(
  language: Language,
  { topic, input, comparison }: Finding,
): FindingText {
  const t = i18n.getFixedT(language);
  const formats = createFormats(language);
  const { key, value } = input;
  const direction = getDirection(value, comparison) === 'high' ? 'High' : 'Low';
  // A finding exists only for the directions that have a text.
  const textKey = `${key}${direction}` as keyof typeof advice.findings;
  const figures = {
    value: formatInputValue(formats, key, value),
    usual: formatInputValue(formats, key, comparison.usualValue),
    difference: formatInputValue(
      formats,
      key,
      Math.abs(value - comparison.usualValue),
    ),
  };
  return {
    summary:
      topic === 'easedReading'
        ? t('advice.easedReading')
        : t(`advice.findings.${textKey}.short`, figures),
    explanation: t(`advice.findings.${textKey}.full`, figures),
  };
}

function getUsualTextKey(
  { snapshot, openAlerts }: DailyReport,
  profile: ScoreProfile,
): `advice.${'usualLutealWarmth' | 'usualShortSleep' | 'usualWithLowOxygen' | `usual.${ScoreProfile}`}` {
  const { inputs } = snapshot.scores[profile];
  const isLuteal = inputs.some(
    ({ comparison }) => comparison?.isLutealBaseline,
  );
  const isShortSleep = inputs.some(
    ({ key, value }) => key === 'sleepMin' && value < SHORT_SLEEP_MINUTES,
  );
  if (
    profile === 'respiratory' &&
    openAlerts.some(({ kind }) => kind === 'spo2')
  ) {
    return 'advice.usualWithLowOxygen';
  }
  if (profile === 'temperature' && isLuteal) {
    return 'advice.usualLutealWarmth';
  }
  return profile === 'sleep' && isShortSleep
    ? 'advice.usualShortSleep'
    : `advice.usual.${profile}`;
}

export function describeScore(
  language: Language,
  report: DailyReport,
  profile: ScoreProfile,
): ScoreText {
  const t = i18n.getFixedT(language);
  const state = getScoreState(report, profile);
  const buildText = (status: string, sentence: string): ScoreText => ({
    status,
    summary: sentence,
    explanation: sentence,
  });

  if (state.kind === 'notice') {
    return buildText(
      t('advice.needsAttention'),
      t(`safety.${state.notice.kind}.title`),
    );
  }
  if (state.kind !== 'scored') {
    return buildText(
      t(`advice.states.${state.kind}.status`),
      t(`advice.states.${state.kind}.message`),
    );
  }
  if (state.finding) {
    const isMostlyUsual = state.level === 'usual';
    const status = isMostlyUsual
      ? t('advice.mostlyUsual')
      : t(`common.scoreLevels.${state.level}`);
    const { summary, explanation } = describeFinding(language, state.finding);
    // Recovery shares its inputs with two other cards, and would repeat their sentence.
    return {
      status,
      summary:
        profile === 'recovery'
          ? t(isMostlyUsual ? 'advice.mostlyRecovered' : 'advice.lowRecovery')
          : summary,
      explanation,
    };
  }
  return buildText(
    t('common.scoreLevels.usual'),
    t(getUsualTextKey(report, profile)),
  );
}
