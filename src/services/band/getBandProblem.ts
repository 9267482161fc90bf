import type { LinkProblem, StorageProblem } from '../../domain/band/types';
import { BandLinkError } from '../devices/bandLink';

/** SQLite's message for SQLITE_FULL. */
const DISK_FULL_PATTERN = /database or disk is full/;

/** Classifies the failure of a band task, which only talks to the link and stores. */
export function getBandProblem(error: unknown): LinkProblem | StorageProblem {
  if (error instanceof BandLinkError) {
    return error.problem;
  }
  return DISK_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'saveFailed';
}
