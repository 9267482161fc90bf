import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tones } from '../theme';
import { InfoNote } from './InfoNote';

/** Explains the `error` of a mutation, and renders nothing without one. */
export function SaveError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (error === undefined) {
    return null;
  }
  return (
    <InfoNote
      role="alert"
      icon={IconAlertTriangle}
      tone={tones.danger}
      text={t(error === 'diskFull' ? 'common.diskFull' : 'common.saveFailed')}
    />
  );
}
