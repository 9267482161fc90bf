import IconBulb from '@tabler/icons-react-native/IconBulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAdvice } from '../content/advice';
import { findDailyFocus } from '../domain/advice/dailyFocus';
import type { Finding } from '../domain/advice/findings';
import type { DailyReport } from '../domain/advice/scoreState';
import { useLanguage } from '../hooks/useLanguage';
import { tones } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { SectionHeader } from './SectionHeader';
import { Row } from './Stack';
import { SuggestedPractice } from './SuggestedPractice';

interface AdviceSectionProps {
  report: DailyReport;
  /** Without one the section gives the day's advice, so that two screens never disagree. */
  finding: Finding | null;
}

export function AdviceSection({
  report,
  finding,
}: AdviceSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { action, goal } = getAdvice(report, finding ?? findDailyFocus(report));
  return (
    <>
      <SectionHeader
        title={t(finding ? 'home.detail.help' : 'home.dailyAdvice')}
      />
      <Card>
        <Row>
          <IconTile icon={IconBulb} tone={tones.coins} />
          <AppText>{action[language]}</AppText>
        </Row>
      </Card>
      <SuggestedPractice goal={goal} variant="card" />
    </>
  );
}
