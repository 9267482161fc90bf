import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { ErrorLogPage } from './ErrorLogPage';

export function ErrorLogScreen({
  navigation,
}: StackScreenProps<'ErrorLog'>): ReactNode {
  return <ErrorLogPage onBack={navigation.goBack} />;
}
