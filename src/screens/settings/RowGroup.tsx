import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { colors } from '../../theme';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** One card with a line between its rows. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <Column gap={8}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="small"
          weight="semiBold"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4 },
  card: { gap: 0, paddingHorizontal: 14, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
