import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteDataPage } from './DeleteDataPage';

export function DeleteDataScreen({
  navigation,
}: StackScreenProps<'DeleteData'>): ReactNode {
  return <DeleteDataPage onBack={navigation.goBack} />;
}
