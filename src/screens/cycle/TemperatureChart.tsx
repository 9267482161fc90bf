import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import type { Night } from '../../domain/cycle/ovulation/selectNights';
import { addDays, type IsoDate } from '../../domain/dates';
import { computeMean } from '../../domain/statistics';
import { useFormats } from '../../hooks/useFormats';
import { colors, tones, type Tone } from '../../theme';

const HEIGHT = 96;
const MARGIN = 8;

/** Steady nights must look steady, so the scale never magnifies less than this span. */
const MIN_SPAN_C = 0.8;

interface TemperatureChartProps {
  /** Two or more nights. */
  nights: readonly Night[];
  startDate: IsoDate;
  /** The cycle day of a confirmed ovulation. */
  ovulationDay: number | null;
}

/** One dot per night, with a line at the mean before and after a confirmed ovulation. */
export function TemperatureChart({
  nights,
  startDate,
  ovulationDay,
}: TemperatureChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const temperatures = nights.map(night => night.skinTemp);
  const middle = (Math.min(...temperatures) + Math.max(...temperatures)) / 2;
  const span = Math.max(
    MIN_SPAN_C,
    Math.max(...temperatures) - Math.min(...temperatures),
  );
  const [firstDay, lastDay] = getDayRange(nights);
  const getX = (cycleDay: number): string =>
    `${3 + (94 * (cycleDay - firstDay)) / (lastDay - firstDay)}%`;
  const getY = (skinTemp: number): number =>
    HEIGHT / 2 - ((HEIGHT - 2 * MARGIN) * (skinTemp - middle)) / span;

  function renderLevel(levelNights: readonly Night[], tone: Tone): ReactNode {
    if (levelNights.length === 0) {
      return null;
    }
    const [levelFirstDay, levelLastDay] = getDayRange(levelNights);
    const y = getY(computeMean(levelNights.map(night => night.skinTemp)));
    return (
      <>
        <Line
          x1={getX(levelFirstDay)}
          x2={getX(levelLastDay)}
          y1={y}
          y2={y}
          stroke={tone.border}
          strokeWidth={10}
          strokeLinecap="round"
        />
        {levelNights.map(({ cycleDay, skinTemp }) => (
          <Circle
            key={cycleDay}
            cx={getX(cycleDay)}
            cy={getY(skinTemp)}
            r={4}
            fill={tone.mark}
            stroke={colors.white}
          />
        ))}
      </>
    );
  }

  const lastLowDay = ovulationDay ?? lastDay;
  return (
    <Column gap={4}>
      <View aria-hidden>
        <Svg width="100%" height={HEIGHT}>
          {renderLevel(
            nights.filter(night => night.cycleDay <= lastLowDay),
            tones.follicular,
          )}
          {renderLevel(
            nights.filter(night => night.cycleDay > lastLowDay),
            tones.luteal,
          )}
        </Svg>
      </View>
      <Row justify="space-between">
        {[firstDay, lastDay].map(cycleDay => (
          <AppText key={cycleDay} variant="caption">
            {formatDate(addDays(startDate, cycleDay - 1), 'dayMonthShort')}
          </AppText>
        ))}
      </Row>
      <AppText variant="caption" align="center">
        {t('cycle.evidence.chart')}
      </AppText>
    </Column>
  );
}

function getDayRange(nights: readonly Night[]): [number, number] {
  const days = nights.map(night => night.cycleDay);
  return [Math.min(...days), Math.max(...days)];
}
