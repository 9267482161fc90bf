import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardGrid } from '../../components/CardGrid';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { MANUAL_KINDS, type ManualKind } from '../../domain/manual/types';
import { colors } from '../../theme';
import { KIND_ICONS } from './kindIcons';

const ICON_SIZE = 36;
const GAP = 8;
const CARD_PADDING = 10;

/** The commonest kind takes a full row, which leaves an even number for the grid. */
export function KindGrid({
  onSelect,
}: {
  onSelect: (kind: ManualKind) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [firstCell, ...cells] = MANUAL_KINDS.map(kind => {
    const title = t(`manual.kinds.${kind}`);
    const card = (
      <Card onPress={() => onSelect(kind)} style={styles.card}>
        <IconTile icon={KIND_ICONS[kind]} size={ICON_SIZE} />
        <AppText variant="small" weight="semiBold" color={colors.text}>
          {title}
        </AppText>
      </Card>
    );
    return { title, card };
  });
  return (
    <Column gap={GAP}>
      {firstCell?.card}
      <CardGrid
        cells={cells}
        titleVariant="small"
        titleInset={ICON_SIZE + GAP + 2 * (CARD_PADDING + 1)}
        gap={GAP}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: CARD_PADDING,
  },
});
