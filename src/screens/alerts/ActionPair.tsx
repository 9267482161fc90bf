import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';

interface Action {
  label: string;
  onPress: () => void;
}

/** Two buttons side by side; they stack when their labels do not fit. */
export function ActionPair({
  primary,
  secondary,
}: {
  primary: Action;
  secondary: Action;
}): ReactNode {
  return (
    <Row gap={8} isWrapping>
      <Button {...primary} isCompact style={styles.button} />
      <Button
        {...secondary}
        variant="secondary"
        isCompact
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
