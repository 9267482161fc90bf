import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { colors, radii, type Tone } from '../../theme';
import type { DepartureText } from './describeAlert';

interface DepartureListProps {
  departures: readonly DepartureText[];
  tone: Tone;
}

export function DepartureList({
  departures,
  tone,
}: DepartureListProps): ReactNode {
  return (
    <Column gap={8} style={[styles.list, { borderColor: tone.border }]}>
      {departures.map(({ name, value, usual, isRaised }) => (
        <Row key={name} gap={8} accessible>
          <Column gap={0} isFlexible>
            <AppText variant="small" weight="medium" color={colors.text}>
              {name}
            </AppText>
            <AppText variant="caption">{usual}</AppText>
          </Column>
          <AppText variant="cardTitle" color={tone.text}>
            {value}
          </AppText>
          <Icon
            icon={isRaised ? IconArrowUp : IconArrowDown}
            size={16}
            color={tone.text}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {
    padding: 12,
    borderWidth: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
});
