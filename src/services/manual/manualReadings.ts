import {
  deleteManualReading,
  insertManualReading,
  listLatestManualReadings,
} from '../../database/manualReadingRepository';
import type {
  ManualMeasurement,
  ManualReading,
} from '../../domain/manual/types';
import type { ServiceContext } from '../context';

export function loadManualReadings(
  { database }: ServiceContext,
  limit: number,
): Promise<ManualReading[]> {
  return database.read(sql => listLatestManualReadings(sql, limit));
}

export async function addManualReading(
  { database, clock, events }: ServiceContext,
  measurement: ManualMeasurement,
): Promise<void> {
  await database.write(sql =>
    insertManualReading(sql, measurement, clock.getTime()),
  );
  events.emit('change', ['manualReadings']);
}

export async function removeManualReading(
  { database, events }: ServiceContext,
  id: number,
): Promise<void> {
  await database.write(sql => deleteManualReading(sql, id));
  events.emit('change', ['manualReadings']);
}
