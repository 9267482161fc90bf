import IconPhone from '@tabler/icons-react-native/IconPhone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { HELPLINE_NUMBERS, type Helpline } from '../domain/safety/helplines';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface CallButtonProps {
  helpline: Helpline;
  variant?: 'danger' | 'secondary';
}

/** Opens the dialler with the helpline's number. */
export function CallButton({
  helpline,
  variant = 'danger',
}: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const number = HELPLINE_NUMBERS[helpline];
  return (
    <>
      <Button
        icon={IconPhone}
        label={t(`common.helplines.${helpline}`, { number })}
        variant={variant}
        isCompact
        onPress={() =>
          Linking.openURL(`tel:${number}`).catch(() => setHasFailed(true))
        }
      />
      {hasFailed && <FieldError message={t('common.dialFailed', { number })} />}
    </>
  );
}
