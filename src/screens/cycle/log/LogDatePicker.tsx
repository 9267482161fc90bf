import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DatePicker } from '../../../components/DatePicker';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { addDays, type IsoDate } from '../../../domain/dates';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { colors, radii } from '../../../theme';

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
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const dateText = formatRelativeDate(date, today);

  function selectDate(selectedDate: IsoDate): void {
    setIsExpanded(false);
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
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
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
      {isExpanded && <DatePicker selectedDate={date} onSelect={selectDate} />}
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
