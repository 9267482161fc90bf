import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPoint from '@tabler/icons-react-native/IconPoint';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import type { Localized } from '../../domain/language';
import {
  isPhysicalPractice,
  type LibraryItem,
} from '../../domain/practice/types';
import { DOSHAS } from '../../domain/profile/types';
import { useLanguage } from '../../hooks/useLanguage';
import { tones, type Tone } from '../../theme';

// Both are memoised, because the screen renders on every progress report of the voice guide.

export const PracticeBenefits = memo(function PracticeBenefits({
  item,
}: {
  item: LibraryItem;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('library.practice.benefits')} />
      <Card>
        <BulletList
          lines={item.benefits}
          icon={IconCheck}
          tone={tones.primary}
        />
        <Column gap={6}>
          <AppText variant="caption">{t('library.practice.tradition')}</AppText>
          <Row gap={6} isWrapping>
            {DOSHAS.filter(dosha => item.doshaTags.includes(dosha)).map(
              dosha => (
                <Pill
                  key={dosha}
                  label={t(`common.doshas.${dosha}`)}
                  tone={tones[dosha]}
                />
              ),
            )}
          </Row>
        </Column>
      </Card>
    </>
  );
});

export const PracticeCautions = memo(function PracticeCautions({
  item,
}: {
  item: LibraryItem;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('library.practice.cautions')} />
      <Card>
        <BulletList
          lines={item.cautions}
          icon={IconPoint}
          tone={tones.warning}
        />
      </Card>
      {isPhysicalPractice(item) && (
        <InfoNote text={t('library.practice.stopAdvice')} />
      )}
    </>
  );
});

interface BulletListProps {
  lines: readonly Localized[];
  icon: IconGlyph;
  tone: Tone;
}

function BulletList({ lines, icon, tone }: BulletListProps): ReactNode {
  const language = useLanguage();
  return lines.map(line => (
    <Row key={line.en} gap={10} align="flex-start">
      <Icon icon={icon} color={tone.mark} />
      <AppText>{line[language]}</AppText>
    </Row>
  ));
}
