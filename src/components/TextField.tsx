import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './Stack';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  error?: string;
}

export function TextField({
  label,
  unit,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={6}>
      <AppText variant="small" weight="medium" color={colors.body}>
        {label}
      </AppText>
      <Row
        gap={8}
        style={[
          styles.field,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.hint}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {unit !== undefined && <AppText variant="small">{unit}</AppText>}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.text,
  },
});
