import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { isCarriedOver } from '../../domain/advice/carryOver';
import {
  isManualInput,
  isUnsupportedInput,
  type DailyReport,
} from '../../domain/advice/scoreState';
import type { InputKey, ScoreProfile } from '../../domain/scores/types';
import { useFormats } from '../../hooks/useFormats';
import { formatInputValue } from '../../i18n/formatInputValue';
import { colors, tones } from '../../theme';
import { RangeBar } from './RangeBar';

interface InputRowProps {
  report: DailyReport;
  profile: ScoreProfile;
  inputKey: InputKey;
}

/** One input against her usual range, or the reason why it has no value. */
export function InputRow({
  report,
  profile,
  inputKey,
}: InputRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { snapshot } = report;
  const input = snapshot.scores[profile].inputs.find(
    ({ key }) => key === inputKey,
  );
  const formatValue = (value: number): string =>
    formatInputValue(formats, inputKey, value);
  const name = (
    <AppText weight="medium" color={colors.text}>
      {t(`advice.inputs.${inputKey}`)}
    </AppText>
  );

  if (!input) {
    const absence = isManualInput(inputKey) ? 'noEntry' : 'noValue';
    return (
      <Column gap={0}>
        {name}
        <AppText variant="caption">
          {t(
            `home.detail.${isUnsupportedInput(report, inputKey) ? 'unsupported' : absence}`,
          )}
        </AppText>
      </Column>
    );
  }

  const { value, comparison, source, date } = input;
  const isOff = comparison !== null && comparison.level !== 'usual';
  return (
    <Column gap={2}>
      <Row gap={4} justify="space-between" isWrapping>
        {name}
        <AppText
          variant="cardTitle"
          color={isOff ? tones[comparison.level].text : colors.text}
        >
          {formatValue(value)}
        </AppText>
      </Row>
      {comparison && <RangeBar value={value} comparison={comparison} />}
      <AppText variant="caption">
        {comparison
          ? t(
              source === 'manual'
                ? 'home.detail.earlierRange'
                : 'home.detail.usualRange',
              {
                low: formatValue(comparison.usualLow),
                high: formatValue(comparison.usualHigh),
              },
            )
          : t('home.detail.notCompared')}
      </AppText>
      {isCarriedOver(input, snapshot) && (
        <AppText variant="caption">{t('home.detail.fromYesterday')}</AppText>
      )}
      {source === 'manual' && (
        <AppText variant="caption">
          {t('home.detail.enteredOn', {
            date: formats.formatRelativeDate(date, snapshot.date),
          })}
        </AppText>
      )}
    </Column>
  );
}
