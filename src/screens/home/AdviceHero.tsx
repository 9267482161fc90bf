import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import { SuggestedPractice } from '../../components/SuggestedPractice';
import { getAdvice } from '../../content/advice';
import { findDailyFocus } from '../../domain/advice/dailyFocus';
import { lacksBand, type DailyReport } from '../../domain/advice/scoreState';
import { useLanguage } from '../../hooks/useLanguage';
import { describeDay } from '../../i18n/describeDay';
import { colors } from '../../theme';
import { CycleStatusPill } from '../cycle/CycleStatusPill';
import { HeroText } from './HeroText';

/** The day's one piece of advice. */
export function AdviceHero({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, action, goal } = getAdvice(report, findDailyFocus(report));
  // Without a band her cycle and tasks follow directly, so the panel repeats neither.
  const isCompact = lacksBand(report);

  return (
    <HeroPanel>
      {!isCompact && <CycleStatusPill />}
      <HeroText
        eyebrow={isCompact ? t('home.dailyAdvice') : null}
        title={title[language]}
        message={describeDay(language, report)}
      />
      <AppText weight="medium" color={colors.white}>
        {action[language]}
      </AppText>
      {!isCompact && <SuggestedPractice goal={goal} variant="hero" />}
    </HeroPanel>
  );
}
