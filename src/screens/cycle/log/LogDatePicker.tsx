import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { addDays, getMonthStart, type IsoDate } from '../../../domain/dates';
import { useFormats } from '../../../hooks/useFormats';
import { useScreenPadding } from '../../../hooks/useScreenPadding';
import { useToday } from '../../../hooks/useToday';
import { colors, radii } from '../../../theme';
import { CycleMonthGrid, useGridOverhang } from '../CycleMonthGrid';

interface LogDatePickerProps {
  date: IsoDate;
  isInitiallyExpanded: boolean;
  onChange: (date: IsoDate) => void;
}

/** Steps through the days, or opens a month. Neither reaches a future date. */
export function LogDatePicker({
  date,
  isInitiallyExpanded,
  onChange,
}: LogDatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormats();
  const today = useToday();
  const overhang = useGridOverhang(useScreenPadding().gutter);
  const [expandedMonth, setExpandedMonth] = useState(
    isInitiallyExpanded ? getMonthStart(date) : null,
  );
  const dateText = formatRelativeDate(date, today);

  function selectDate(selectedDate: IsoDate): void {
    setExpandedMonth(null);
    onChange(selectedDate);
  }

  return (
    <>
      <Row gap={8}>
        <IconButton
          icon={IconChevronLeft}
          label={t('cycle.log.previousDay')}
          onPress={() => selectDate(addDays(date, -1))}
        />
        <Touchable
          aria-label={`${dateText}, ${t('cycle.log.chooseDate')}`}
          aria-expanded={expandedMonth !== null}
          onPress={() =>
            setExpandedMonth(expandedMonth ? null : getMonthStart(date))
          }
          style={styles.date}
        >
          <Icon icon={IconCalendar} size={18} />
          <AppText variant="cardTitle" color={colors.primary} align="center">
            {dateText}
          </AppText>
        </Touchable>
        <IconButton
          icon={IconChevronRight}
          label={t('cycle.log.nextDay')}
          isDisabled={date >= today}
          onPress={() => selectDate(addDays(date, 1))}
        />
      </Row>
      {expandedMonth && (
        <View style={{ marginHorizontal: -overhang }}>
          <CycleMonthGrid
            month={expandedMonth}
            lastMonth={getMonthStart(today)}
            highlightedDate={date}
            onMonthChange={setExpandedMonth}
            onDayPress={selectDate}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: radii.tile,
    backgroundColor: colors.iconTile,
  },
});
