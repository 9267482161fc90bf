import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { SaveError } from './SaveError';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The state of the mutation that `onConfirm` starts. */
  mutation?: { isLoading: boolean; error?: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={mutation?.isLoading}
            onPress={onConfirm}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText>{message}</AppText>
      <SaveError error={mutation?.error} />
    </Sheet>
  );
}
