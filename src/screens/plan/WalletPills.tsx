import IconCoins from '@tabler/icons-react-native/IconCoins';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import type { Wallet } from '../../domain/plan/wallet';
import { useFormats } from '../../hooks/useFormats';
import { tones } from '../../theme';
import { useCountUp } from './useCountUp';

export function WalletPills({
  wallet: { coins, streakDays },
}: {
  wallet: Wallet;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const shownCoins = useCountUp(coins);
  return (
    <Row gap={6} justify="flex-end" isWrapping style={styles.pills}>
      <Pill
        accessible
        role="img"
        aria-label={t('plan.coins', { coins: formatNumber(coins) })}
        icon={IconCoins}
        tone={tones.coins}
        label={formatNumber(shownCoins)}
      />
      <Pill
        accessible
        role="img"
        aria-label={t('plan.streak', { count: streakDays })}
        icon={IconFlame}
        tone={streakDays > 0 ? tones.streak : tones.neutral}
        label={t('common.days', { count: streakDays })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text the pills stack, so that the title beside them stays whole.
  pills: { maxWidth: '65%' },
});
