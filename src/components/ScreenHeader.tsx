import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Present on a pushed screen; a tab has a larger title instead. */
  onBack?: () => void;
  isOnGreen?: boolean;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  isOnGreen = false,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      {onBack && (
        <IconButton
          icon={IconChevronLeft}
          label={t('common.back')}
          variant={isOnGreen ? 'onGreen' : 'outlined'}
          onPress={onBack}
        />
      )}
      <Column gap={0} isFlexible>
        <AppText
          role="heading"
          variant={onBack ? 'section' : 'page'}
          color={isOnGreen ? colors.white : colors.text}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isOnGreen ? colors.onGreen : colors.secondary}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
