import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates';
import type { DayProgress } from '../../domain/plan/dayProgress';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors, radii } from '../../theme';

const CELL_WIDTH = 54;
const CELL_GAP = 6;
const LEADING_DAY_COUNT = 2;

const STATE_ICONS = {
  missed: IconMinus,
  partial: IconCircleCheck,
  complete: IconCircleCheckFilled,
  future: IconLock,
};

interface DayCellProps {
  day: DayProgress;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({
  day: { dayNumber, state },
  width,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const idleColor =
    state === 'future' || state === 'missed'
      ? colors.secondary
      : colors.primary;
  const color = isSelected ? colors.white : idleColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${t('plan.day', { day: dayNumber })}, ${t(`plan.dayStates.${state}`)}`}
      onPress={onPress}
      style={[
        styles.cell,
        { width },
        state === 'future' && styles.future,
        state === 'today' && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="cardTitle" color={color}>
        {dayNumber}
      </AppText>
      {state === 'today' ? (
        <AppText variant="caption" weight="medium" color={color}>
          {t('common.today')}
        </AppText>
      ) : (
        <Icon
          icon={STATE_ICONS[state]}
          size={18}
          strokeWidth={1.7}
          color={color}
        />
      )}
    </Touchable>
  );
}

interface DayStripProps {
  days: readonly DayProgress[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayStrip({
  days,
  selectedDate,
  onSelect,
}: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useScreenPadding();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = CELL_WIDTH * Math.max(fontScale, 1);
  const length = width + CELL_GAP;
  const listRef = useRef<FlatList<DayProgress>>(null);
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const firstVisibleIndex = Math.max(selectedIndex - LEADING_DAY_COUNT, 0);
  const [initialIndex] = useState(firstVisibleIndex);

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: firstVisibleIndex });
  }, [firstVisibleIndex, windowWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('plan.days')}
      showsHorizontalScrollIndicator={false}
      data={days}
      keyExtractor={day => day.date}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      initialNumToRender={7}
      windowSize={3}
      initialScrollIndex={initialIndex}
      renderItem={({ item: day }) => (
        <DayCell
          day={day}
          width={width}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      )}
      style={[styles.strip, { marginHorizontal: -gutter }]}
      contentContainerStyle={{
        paddingLeft: gutter,
        paddingRight: gutter - CELL_GAP,
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: CELL_GAP,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  future: { borderColor: colors.field, backgroundColor: colors.field },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
