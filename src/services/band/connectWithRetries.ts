import type { ServiceContext } from '../context';
import { BandLinkError, type BandInfo } from '../devices/bandLink';
import { getBandProblem } from './getBandProblem';

export const MAX_RETRY_COUNT = 2;

/** Retries only failures that another attempt can cure. */
export async function connectWithRetries(
  { bandLink }: ServiceContext,
  id: string,
  signal: AbortSignal,
  onRetry?: (retryCount: number) => void,
): Promise<BandInfo> {
  for (let retryCount = 0; !signal.aborted; retryCount += 1) {
    try {
      return await bandLink.connect(id, retryCount);
    } catch (error) {
      const isTransient = getBandProblem(error) === 'connectionFailed';
      if (!isTransient || retryCount === MAX_RETRY_COUNT || signal.aborted) {
        throw error;
      }
      onRetry?.(retryCount + 1);
    }
  }
  throw new BandLinkError('connectionFailed');
}
