import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Stack';
import { MANUAL_KINDS, type ManualKind } from '../../domain/manual/types';
import { colors } from '../../theme';
import { KIND_ICONS } from './kindIcons';

export function KindGrid({
  onSelect,
}: {
  onSelect: (kind: ManualKind) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={8} align="stretch" isWrapping>
      {MANUAL_KINDS.map((kind, index) => (
        <Card
          key={kind}
          onPress={() => onSelect(kind)}
          style={[styles.kind, index === 0 && styles.firstKind]}
        >
          <IconTile icon={KIND_ICONS[kind]} size={36} />
          <AppText variant="small" weight="semiBold" color={colors.text}>
            {t(`manual.kinds.${kind}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  kind: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
  },
  firstKind: { flexBasis: '100%' },
});
