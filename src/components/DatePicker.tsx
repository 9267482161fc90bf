import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getMonthStart, type IsoDate } from '../domain/dates';
import { useFormats } from '../hooks/useFormats';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { useToday } from '../hooks/useToday';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { MonthGrid } from './MonthGrid';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface DatePickerProps {
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
}

/** Picks today or an earlier date. It reaches into the gutters to keep its days 44 wide. */
export function DatePicker({
  selectedDate,
  onSelect,
}: DatePickerProps): ReactNode {
  const today = useToday();
  const { formatDate } = useFormats();
  const { gutter } = useScreenPadding();
  const [month, setMonth] = useState(getMonthStart(selectedDate ?? today));

  function renderDay(date: IsoDate): ReactNode {
    const isSelected = date === selectedDate;
    const isFuture = date > today;
    const color = isFuture ? colors.hint : colors.text;
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date)}
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          weight={isFuture ? 'regular' : 'semiBold'}
          color={isSelected ? colors.white : color}
        >
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column style={{ marginHorizontal: 5 - gutter }}>
      <MonthGrid
        month={month}
        lastMonth={getMonthStart(today)}
        onMonthChange={setMonth}
        renderDay={renderDay}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.iconTile },
  selected: { backgroundColor: colors.primary },
});
