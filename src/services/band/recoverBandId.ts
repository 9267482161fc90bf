import { replaceBandId } from '../../database/bandRepository';
import type { PairedBand } from '../../domain/band/types';
import type { ServiceContext } from '../context';
import { scanUntilTimeout } from './scanForBands';

/**
 * Scans for the one device with the band's name, stores its id and returns it;
 * without one, it returns the stored id. Call it only after `unknownId`: while
 * her band is merely out of range, a device with its name is someone else's.
 */
export async function recoverBandId(
  context: ServiceContext,
  { id, name }: PairedBand,
  signal: AbortSignal,
): Promise<string> {
  const bands = await scanUntilTimeout(context, signal);
  const [match, secondMatch] = bands.filter(band => band.name === name);
  if (!match || secondMatch) {
    return id;
  }
  await context.database.write(sql => replaceBandId(sql, id, match.id));
  return match.id;
}
