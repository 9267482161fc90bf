import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the row, or below the title when it does not fit. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <Row gap={4} justify="space-between" isWrapping style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8 },
});
