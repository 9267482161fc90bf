import { getDataSummary } from '../../database/dataSummaryRepository';
import type { DataSummary } from '../../domain/privacy/types';
import type { ServiceContext } from '../context';

export function loadDataSummary(context: ServiceContext): Promise<DataSummary> {
  return context.database.read(getDataSummary);
}
