import { findPairedBand } from '../../database/bandRepository';
import {
  selectBandNotices,
  type BandNotice,
} from '../../domain/band/selectBandNotices';
import type { PairedBand } from '../../domain/band/types';
import type { ServiceContext } from '../context';
import { getBandRuntime } from './bandRuntime';

export interface BandStatus {
  device: PairedBand | null;
  isConnected: boolean;
  isSyncing: boolean;
  /** A fraction of 1 while `isSyncing`. */
  syncProgress: number;
  notices: BandNotice[];
}

export async function loadBandStatus(
  context: ServiceContext,
): Promise<BandStatus> {
  const device = await context.database.read(findPairedBand);
  const { connection, progress, problem } = getBandRuntime(context);
  return {
    device,
    isConnected: device !== null && connection !== null,
    isSyncing: progress !== null,
    syncProgress: progress ?? 0,
    notices: device
      ? selectBandNotices(device, problem, context.clock.getTime())
      : [],
  };
}
