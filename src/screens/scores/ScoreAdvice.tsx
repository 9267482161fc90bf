import IconBulb from '@tabler/icons-react-native/IconBulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { SuggestedPractice } from '../../components/SuggestedPractice';
import { getAdvice } from '../../content/advice';
import type { Finding } from '../../domain/advice/findings';
import {
  findDailyFinding,
  type DailyReport,
} from '../../domain/advice/scoreState';
import { useLanguage } from '../../hooks/useLanguage';
import { tones } from '../../theme';

interface ScoreAdviceProps {
  report: DailyReport;
  finding: Finding | null;
}

/** A usual score repeats the day's advice, so that two screens never disagree. */
export function ScoreAdvice({ report, finding }: ScoreAdviceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { action, goal } = getAdvice(
    report,
    finding ?? findDailyFinding(report),
  );
  return (
    <>
      <SectionHeader
        title={t(finding ? 'home.detail.help' : 'home.detail.keepGoing')}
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
