import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';

interface MultipleChoiceAnswerProps<Value> {
  options: readonly Value[];
  getLabel: (value: Value) => string;
  /** Undefined until she has chosen an option or "None of these". */
  selectedValues: readonly Value[] | undefined;
  onChange: (values: Value[]) => void;
}

export function MultipleChoiceAnswer<Value extends string>({
  options,
  getLabel,
  selectedValues,
  onChange,
}: MultipleChoiceAnswerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isSelected = (value: Value): boolean =>
    selectedValues?.includes(value) ?? false;
  const toggleValue = (value: Value): void =>
    onChange(
      options.filter(option =>
        option === value ? !isSelected(option) : isSelected(option),
      ),
    );

  return (
    <Row gap={8} isWrapping>
      {options.map(value => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          isSelected={isSelected(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
      <Chip
        role="checkbox"
        label={t('onboarding.none')}
        isSelected={selectedValues?.length === 0}
        onPress={() => onChange([])}
      />
    </Row>
  );
}
