import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../theme';
import type { Choice } from '../questionText';

interface ChoiceAnswerProps {
  choices: readonly Choice[];
  selectedValue: unknown;
  onAnswer: (value: Choice['value']) => void;
}

export function ChoiceAnswer({
  choices,
  selectedValue,
  onAnswer,
}: ChoiceAnswerProps): ReactNode {
  return (
    <Column role="radiogroup" gap={8}>
      {choices.map(({ value, label, hint }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onAnswer(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Column gap={0} isFlexible>
              <AppText variant="cardTitle" weight="medium">
                {label}
              </AppText>
              {hint !== undefined && (
                <AppText variant="caption">{hint}</AppText>
              )}
            </Column>
            {isSelected && <Icon icon={IconCheck} />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.button,
    paddingHorizontal: 16,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.parchmentBorder,
    borderRadius: radii.button,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.iconTile },
});
