import IconDropletFilled from '@tabler/icons-react-native/IconDropletFilled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { CalendarDay } from '../../domain/cycle/calendarDays';
import type { IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { colors, radii, tones } from '../../theme';
import { getDayOfMonth } from './useDateRangeFormat';

/** Seven days must fit in a row at any text size. */
const MAX_FONT_SCALE = 1.3;

interface CalendarDayCellProps {
  day: CalendarDay;
  today: IsoDate;
  onPress: (date: IsoDate) => void;
}

interface CellColors {
  fill: string;
  border: string;
  text: string;
}

function getCellColors(
  { phase, isEstimate }: CalendarDay,
  isFuture: boolean,
  isToday: boolean,
): CellColors {
  const tone = tones[phase ?? 'primary'];
  if (isToday) {
    return {
      fill: tone.text,
      border: isEstimate ? colors.white : tone.text,
      text: colors.white,
    };
  }
  if (phase === null) {
    return {
      fill: colors.transparent,
      border: colors.transparent,
      text: isFuture ? colors.hint : colors.text,
    };
  }
  // The days that she plans around stand out from the rest of the future.
  const isLandmark = phase === 'menstruation' || phase === 'ovulation';
  const dashColor = isLandmark || !isFuture ? tone.mark : tone.border;
  return {
    fill: isFuture && !isLandmark ? colors.transparent : tone.fill,
    border: isEstimate ? dashColor : tone.fill,
    text: tone.text,
  };
}

export function CalendarDayCell({
  day,
  today,
  onPress,
}: CalendarDayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { date, phase, isEstimate, log } = day;
  const isToday = date === today;
  const isFuture = date > today;
  const { fill, border, text } = getCellColors(day, isFuture, isToday);
  const label = [
    formatDate(date),
    isToday && t('common.today'),
    phase && t(`cycle.phases.${phase}`),
    isEstimate && t('cycle.calendar.estimated'),
    log && t(`cycle.flows.${log.flow}`),
    ...(log?.symptoms ?? []).map(symptom => t(`common.symptoms.${symptom}`)),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isFuture}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: fill, borderColor: border },
          isEstimate && styles.estimate,
        ]}
      >
        <AppText
          weight={isToday ? 'semiBold' : 'medium'}
          color={text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
        {log && (
          <View style={styles.mark}>
            <LogMark
              hasBleeding={log.flow !== 'none'}
              color={isToday ? colors.white : undefined}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function LogMark({
  hasBleeding,
  color,
}: {
  hasBleeding: boolean;
  color?: string;
}): ReactNode {
  return hasBleeding ? (
    <Icon
      icon={IconDropletFilled}
      size={10}
      color={color ?? tones.menstruation.mark}
    />
  ) : (
    <View
      style={[styles.dot, { backgroundColor: color ?? colors.secondary }]}
    />
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  cell: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  estimate: { borderStyle: 'dashed' },
  mark: { position: 'absolute', bottom: 1 },
  dot: { width: 5, height: 5, margin: 2.5, borderRadius: radii.pill },
});
