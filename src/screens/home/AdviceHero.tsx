import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import { SuggestedPractice } from '../../components/SuggestedPractice';
import { getAdvice } from '../../content/advice';
import {
  findDailyFinding,
  hasBandScore,
  type DailyReport,
} from '../../domain/advice/scoreState';
import { useLanguage } from '../../hooks/useLanguage';
import { describeFinding } from '../../i18n/describeScore';
import { colors } from '../../theme';
import { CycleStatusPill } from '../cycle/CycleStatusPill';
import { HeroText } from './HeroText';

/** The day's one piece of advice. */
export function AdviceHero({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const finding = findDailyFinding(report);
  const { title, action, goal } = getAdvice(report, finding);

  if (!finding && !hasBandScore(report.snapshot)) {
    return (
      <HeroPanel>
        <CycleStatusPill />
        <HeroText
          title={t('home.waiting.title')}
          message={t('home.waiting.message')}
        />
        <SuggestedPractice goal="calm" variant="hero" />
      </HeroPanel>
    );
  }
  return (
    <HeroPanel>
      <CycleStatusPill />
      <HeroText
        title={title[language]}
        message={
          finding
            ? describeFinding(language, finding).explanation
            : t('advice.steadyDay')
        }
      />
      <AppText weight="medium" color={colors.white}>
        {action[language]}
      </AppText>
      <SuggestedPractice goal={goal} variant="hero" />
    </HeroPanel>
  );
}
