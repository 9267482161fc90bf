import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import IconWalk from '@tabler/icons-react-native/IconWalk';
import IconZzz from '@tabler/icons-react-native/IconZzz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { InfoNote } from '../../components/InfoNote';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { SuggestedPractice } from '../../components/SuggestedPractice';
import {
  CYCLE_GUIDANCE,
  type GuidanceTopic,
} from '../../content/cycle/guidance';
import type { Dosha } from '../../domain/profile/types';
import { useLanguage } from '../../hooks/useLanguage';
import { usePractitionerStateQuery } from '../../store/slices/practiceSlice';
import { colors, tones, type Tone } from '../../theme';

interface GuidanceSectionProps {
  title: string;
  topic: GuidanceTopic;
  dosha: Dosha;
}

export function GuidanceSection({
  title,
  topic,
  dosha,
}: GuidanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: practitioner } = usePractitionerStateQuery();
  const { meaning, tradition, food, movement, rest, doshaTips, practiceGoal } =
    CYCLE_GUIDANCE[topic];
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <AppText>{meaning[language]}</AppText>
        <InfoNote icon={IconLeaf} text={tradition[language]} />
        <Tip
          icon={IconSoup}
          tone={tones.pitta}
          title={t('cycle.guidance.food')}
          text={food[language]}
        />
        {!practitioner?.needsMedicalCare && (
          <Tip
            icon={IconWalk}
            tone={tones.primary}
            title={t('cycle.guidance.movement')}
            text={movement[language]}
          />
        )}
        <Tip
          icon={IconZzz}
          tone={tones.luteal}
          title={t('cycle.guidance.rest')}
          text={rest[language]}
        />
        {doshaTips && (
          <Tip
            icon={IconSparkles}
            tone={tones[dosha]}
            title={t('cycle.guidance.dosha', {
              dosha: t(`common.doshas.${dosha}`),
            })}
            text={doshaTips[dosha][language]}
          />
        )}
      </Card>
      <SuggestedPractice goal={practiceGoal} variant="card" />
    </>
  );
}

interface TipProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  text: string;
}

function Tip({ icon, tone, title, text }: TipProps): ReactNode {
  return (
    <Row align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap={0} isFlexible>
        <AppText weight="semiBold" color={colors.text}>
          {title}
        </AppText>
        <AppText variant="small">{text}</AppText>
      </Column>
    </Row>
  );
}
